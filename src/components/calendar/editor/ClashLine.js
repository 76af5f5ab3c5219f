import { memo, useEffect, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACE } from '../../../config/theme';
import { datesWithClashes, rangeToCheck } from '../../../domain/calendar/clashes';
import { describeClashes, describeSeriesClashes } from '../../../domain/calendar/eventText';
import { firstYearOf } from '../../../domain/calendar/repeatForm';
import { draftRangeChanged, selectHasRead } from '../../../redux/slices/calendar/calendarSlice';
import { selectEvents } from '../../../redux/slices/calendar/eventSelectors';
import { selectToday } from '../../../redux/slices/clock/clockSlice';
import { selectMembers } from '../../../redux/slices/family/family';
import { selectHour12 } from '../../../redux/slices/settings/settings';
import { isSame } from '../../../utils/collections';
import Notice from '../../common/Notice';

/** Names what a `draft` would clash with. `event` is the one being edited, if any. */
const ClashLine = ({ draft, event }) => {
  const dispatch = useDispatch();
  const events = useSelector(selectEvents);
  const members = useSelector(selectMembers);
  const hour12 = useSelector(selectHour12);
  const today = useSelector(selectToday);
  const year = useMemo(() => firstYearOf(draft), [draft]);
  const { start, end } = rangeToCheck(year.dates);
  const hasRead = useSelector((state) => selectHasRead(state, { start, end }));

  useEffect(() => {
    dispatch(draftRangeChanged({ start, end }));
    return () => dispatch(draftRangeChanged(null));
  }, [start, end, dispatch]);

  const dates = datesWithClashes(year.dates, draft.memberIds, events, event);
  const isSeries = dates.length > 1;
  // Until every date of a series has been read, its count would be too low.
  if ((isSeries && !hasRead) || dates.every(({ clashes }) => clashes.length === 0)) return null;
  const message = isSeries
    ? describeSeriesClashes({ ...year, dates }, today)
    : describeClashes(dates[0].clashes, draft.memberIds, members, hour12);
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

// A year of dates is not looked through again for each letter of the title.
export default memo(ClashLine, isSame);
