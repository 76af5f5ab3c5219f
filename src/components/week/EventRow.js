import { useSelector } from 'react-redux';
import { LIST_ROW } from '../../config/week';
import { daysAndTimes, describeEvent, timesOnDay } from '../../domain/calendar/eventText';
import { peopleOf } from '../../domain/family/members';
import { whoAndWhere } from '../../domain/week/spoken';
import { namesOn } from '../../domain/week/tiles';
import { useTheme } from '../../hooks/useTheme';
import { selectMembers } from '../../redux/slices/family/family';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { inkOf, lineOf } from '../../utils/color';
import Icon from '../common/Icon';
import ConflictBadge from './ConflictBadge';
import TimedRow from './TimedRow';

/** "10:00 – 11:00" and "From 18:00" each take two lines. */
const inLines = (times) => times.replace(/^(From|Until) /, '$1 – ').split(' – ');

/** An event in a list, with its times as seen from the interval `range`. */
const EventRow = ({ event, range, hasConflict, onOpen }) => {
  const theme = useTheme();
  const members = useSelector(selectMembers);
  const hour12 = useSelector(selectHour12);
  const [{ color }] = peopleOf(event.memberIds, members);
  return (
    <TimedRow
      testID="event-row"
      aria-label={describeEvent(event, daysAndTimes(event, hour12), ...whoAndWhere(event, members))}
      times={inLines(timesOnDay(event, range, hour12))}
      title={event.title}
      place={event.location}
      aside={namesOn(event, { members })}
      colors={{ bar: lineOf(color, theme), aside: inkOf(color, theme) }}
      onPress={() => onOpen(event)}
    >
      {event.repeats && <Icon name="repeat" size={16} tone="quiet" />}
      {hasConflict && <ConflictBadge size={LIST_ROW.markWidth} />}
    </TimedRow>
  );
};

export default EventRow;
