import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { clashesOf } from '../../../domain/calendar/conflicts';
import { describeClashes } from '../../../domain/calendar/eventText';
import { draftRangeChanged } from '../../../redux/slices/calendar/calendarSlice';
import { selectEvents } from '../../../redux/slices/calendar/eventSelectors';
import { selectMembers } from '../../../redux/slices/family/family';
import { selectHour12 } from '../../../redux/slices/settings/settings';
import { rangeOfDays } from '../../../utils/days';
import Notice from '../../common/Notice';

/** Clashes of a longer draft are looked for in its first month. */
const DAYS_READ = 31;

/** Names what a draft, `{ start, end, allDay, memberIds }` from `startDay` on, would clash with. */
const ClashLine = ({ draft, startDay, ownKey }) => {
  const dispatch = useDispatch();
  const members = useSelector(selectMembers);
  const hour12 = useSelector(selectHour12);
  const { end } = draft;

  useEffect(() => {
    const month = rangeOfDays(startDay, DAYS_READ);
    dispatch(draftRangeChanged({ ...month, end: Math.max(month.start, Math.min(month.end, end)) }));
    return () => dispatch(draftRangeChanged(null));
  }, [startDay, end, dispatch]);

  const clashes = useSelector(
    (state) => clashesOf(draft, selectEvents(state)).filter((event) => event.key !== ownKey),
    shallowEqual,
  );
  if (clashes.length === 0) return null;
  return <Notice message={describeClashes(clashes, draft.memberIds, members, hour12)} />;
};

export default ClashLine;
