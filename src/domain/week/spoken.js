// The names that a screen reader gives to the parts of the week.
import { formatMinutes } from '../../utils/format';
import { describeEvent, timesOnDay } from '../calendar/eventText';
import { namesOf, peopleOf } from '../family/members';
import { slotById } from '../meals/plan';

/** `date` is a day's `name`, `start` and `end`. */
export const describeOnDay = (event, date, { members, hour12 }) =>
  describeEvent(event, date.name, timesOnDay(event, date, hour12), ...whoAndWhere(event, members));

export const whoAndWhere = (event, members) =>
  [namesOf(peopleOf(event.memberIds, members)), event.location].filter(Boolean);

export const describeMeal = ({ title, slot }, dayName, hour12) =>
  [title, slot, dayName, formatMinutes(slotById(slot).minutes, hour12)].join(', ');

export const describeCount = ({ pieces, isAllDay, hasConflict }, dayName) =>
  `+${pieces.length} ${isAllDay ? 'all day' : 'more'}, ${dayName}${hasConflict ? ', conflict' : ''}`;
