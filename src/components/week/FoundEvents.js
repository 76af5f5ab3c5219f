import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { SPACE } from '../../config/theme';
import { findEvents, indexEvents, rangesToSearch } from '../../domain/week/findEvents';
import { readEvents } from '../../redux/slices/calendar/calendarReading';
import { selectNow, selectToday } from '../../redux/slices/clock/clockSlice';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { afterPaint } from '../../utils/async';
import { dayOf, lastDayOf } from '../../utils/days';
import { formatDay, formatTime } from '../../utils/format';
import { counted } from '../../utils/text';
import Label from '../common/Label';
import ListArea from '../common/ListArea';
import Notice from '../common/Notice';
import EventRow from './EventRow';

const DATE_WIDTH = 84;

const NOTHING_READ = { index: [], rangesRead: 0 };

/** Reads the year that Find looks in, once `isWanted` holds. Each month is shown before the next is read. */
function useEventIndex(isWanted) {
  const { dispatch, getState } = useStore();
  const [ranges] = useState(() => rangesToSearch(selectToday(getState())));
  const [reading, setReading] = useState(null);
  if (isWanted && !reading) setReading(NOTHING_READ);
  const { index, rangesRead, error } = reading ?? NOTHING_READ;
  const range = reading && !error ? ranges[rangesRead] : undefined;

  useEffect(() => {
    if (!range) return undefined;
    async function readRange() {
      const events = await dispatch(readEvents([range]));
      return {
        index: indexEvents(events, selectNow(getState()), index),
        rangesRead: rangesRead + 1,
      };
    }
    const fail = (cause) => setReading({ ...NOTHING_READ, error: cause });
    return afterPaint(() => readRange().then(setReading, fail));
  }, [range, index, rangesRead, dispatch, getState]);

  return { index, error, isReading: range !== undefined, retry: () => setReading(null) };
}

const Result = ({ event, startsThePast, onOpen }) => {
  const hour12 = useSelector(selectHour12);
  const day = dayOf(event.start);
  const isThisYear = useSelector(selectToday).slice(0, 4) === day.slice(0, 4);
  return (
    <View style={styles.result}>
      {startsThePast && (
        <Label heading={2} size="small" tone="quiet" style={styles.past}>
          Earlier
        </Label>
      )}
      <EventRow
        event={event}
        when={formatDay(day, isThisYear ? 'EEE d MMM' : 'd MMM yyyy')}
        whenBelow={event.allDay ? 'All day' : formatTime(event.start, hour12)}
        whenWidth={DATE_WIDTH}
        hasConflict={event.conflict}
        onOpen={onOpen}
      />
    </View>
  );
};

function describeSearch(isReading, count) {
  if (isReading) return 'Reading the calendar…';
  return count > 0 ? counted(count, 'event') : 'Nothing found, from a month ago to a year ahead';
}

/** The events whose title or place holds the `query`. Without one, it shows its children. */
const FoundEvents = ({ query, onChoose, children }) => {
  const today = useSelector(selectToday);
  const words = useDeferredValue(query.trim());
  const { index, isReading, error, retry } = useEventIndex(words !== '');
  const results = useMemo(() => (words ? findEvents(index, words) : []), [index, words]);

  // One that began earlier and still runs is shown on today.
  const open = useCallback(
    (event) => {
      const [first, last] = [dayOf(event.start), lastDayOf(event)];
      onChoose(first < today && today <= last ? today : first);
    },
    [onChoose, today],
  );

  if (!words) return children;
  return (
    <ListArea
      data={results}
      keyExtractor={({ event }) => event.key}
      renderItem={({ item: { event, isOver }, index: at }) => (
        <Result event={event} startsThePast={isOver && !results[at - 1]?.isOver} onOpen={open} />
      )}
      initialNumToRender={8}
      windowSize={3}
      header={
        error ? (
          <Notice message={error.message} action={{ label: 'Try again', onPress: retry }} />
        ) : (
          <Label role="status" size="small" tone="quiet">
            {describeSearch(isReading, results.length)}
          </Label>
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  result: { marginBottom: SPACE.xs },
  past: { marginVertical: SPACE.s },
});

export default FoundEvents;
