import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACE } from '../../../config/theme';
import {
  datesToCheck,
  daysToCheck,
  describeClashes,
  entriesToCheck,
} from '../../../domain/calendar/clashes';
import { TIME_FIELDS } from '../../../domain/calendar/eventTimes';
import { readDays } from '../../../redux/slices/calendar/calendarReading';
import { selectHasRead } from '../../../redux/slices/calendar/calendarSlice';
import { selectEntries, selectEventsOf } from '../../../redux/slices/calendar/eventSelectors';
import { selectToday } from '../../../redux/slices/clock/clockSlice';
import { selectMembers } from '../../../redux/slices/family/family';
import { selectHour12 } from '../../../redux/slices/settings/settings';
import { isSame } from '../../../utils/collections';
import { rangeOfDays } from '../../../utils/days';
import Notice from '../../common/Notice';

const NOTHING_READ = { days: [], entries: [], error: null };

/** Reads those of the `days` that the slice does not hold, and keeps them while the form is open. */
function useOtherDays(days) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const [kept, setKept] = useState(NOTHING_READ);
  const others = useMemo(
    () => days.filter((day) => !kept.days.includes(day)).map((day) => [day, rangeOfDays(day)]),
    [days, kept],
  );
  const unread = useSelector(
    (state) => others.filter(([, range]) => !selectHasRead(state, range)).map(([day]) => day),
    isSame,
  );

  useEffect(() => {
    if (unread.length === 0 || !isFocused) return undefined;
    const reading = new AbortController();
    dispatch(readDays(unread, reading.signal)).then(({ entries, error }) => {
      if (reading.signal.aborted) return;
      setKept((before) => ({
        days: [...before.days, ...unread],
        entries: [...before.entries, ...entries],
        error: error ?? before.error,
      }));
    });
    return () => reading.abort();
  }, [unread, isFocused, dispatch]);

  return { ...kept, isComplete: unread.length === 0 };
}

/** Names what a `draft` would clash with. `event` is the one being edited, if any. */
const ClashLine = ({ draft, event }) => {
  const members = useSelector(selectMembers);
  const hour12 = useSelector(selectHour12);
  const today = useSelector(selectToday);
  const eventsOf = useSelector(selectEventsOf);
  // Deferred, so that a save does not look through a year of dates again before the form closes.
  const held = useDeferredValue(useSelector(selectEntries));
  const checked = useMemo(() => datesToCheck(draft, event), [draft, event]);
  const { entries, isComplete, error } = useOtherDays(
    useMemo(() => daysToCheck(checked), [checked]),
  );

  const clashes = useMemo(() => {
    // Until every date of a series has been read, its count would be too low.
    const known = isComplete ? checked : { ...checked, series: checked.series && { dates: [] } };
    const events = eventsOf(entriesToCheck(known, [...entries, ...held]));
    return describeClashes(known, events, {
      memberIds: draft.memberIds,
      event,
      members,
      hour12,
      today,
    });
  }, [isComplete, checked, eventsOf, entries, held, draft, event, members, hour12, today]);

  const message = [clashes, error].filter(Boolean).join(' ');
  if (!message) return null;
  // Under large text the message scrolls, so that it leaves room for the form.
  return (
    <ScrollView style={styles.place}>
      <Notice message={message} style={styles.notice} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  place: { flexGrow: 0, flexShrink: 0, maxHeight: 160 },
  notice: { marginHorizontal: SPACE.l, marginVertical: SPACE.m },
});

const CHECKED_FIELDS = [...TIME_FIELDS, 'rule', 'memberIds'];

// A year of dates is not looked through again for each letter of the title.
export default memo(
  ClashLine,
  (a, b) =>
    a.event === b.event && CHECKED_FIELDS.every((name) => isSame(a.draft[name], b.draft[name])),
);
