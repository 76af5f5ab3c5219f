import { add } from 'date-fns/add';
import { dayOf, daysBetween, midnightOf, shiftDay } from '../../../utils/days';
import { agreedDay, laterOf, RANK, strongestOf } from './clues';

// How long before a dated last day a span can start: "14-16 June", "Mon to Fri 16 July".
const LONGEST_LEAD = { [RANK.weekday]: 6, [RANK.dayOfMonth]: 27 };
// "16 June to 14 June" is a slip, not a year away.
const LONGEST_SPAN = 330;

const isWeekday = (clue) => clue.rank === RANK.weekday;

/** The last day of something that starts on `first` and has a length such as `{ days: 3 }`. */
export const lastDayAfter = (first, lasts) => shiftDay(dayOf(add(midnightOf(first), lasts)), -1);

function spanOf({ clues, lastClues, isList }, today) {
  const lead = LONGEST_LEAD[strongestOf(clues).rank];
  const isLedByLast = lead && strongestOf(lastClues).rank === RANK.date;
  const datedLast = isLedByLast && agreedDay(lastClues, today);
  // In "Monday to Friday next week" the week belongs to both ends.
  const weeks = lead ? lastClues.filter((clue) => clue.rank === RANK.period) : [];
  const from = datedLast ? laterOf(today, shiftDay(datedLast, -lead)) : today;
  const first = agreedDay([...clues, ...weeks], from);
  const last = first && (datedLast || agreedDay(lastClues, shiftDay(first, 1)));
  if (!last || last <= first) return null;

  // "Thursday until 20 July" does not say which Thursday, unless it is the coming one.
  const isLooseWeekday = datedLast && clues.every(isWeekday) && !lastClues.some(isWeekday);
  if (isLooseWeekday && daysBetween(today, first) > 6) return null;
  // "Saturday and Sunday" is one event; "Monday and Thursday" is two.
  return daysBetween(first, last) <= (isList ? 1 : LONGEST_SPAN) ? { first, last } : null;
}

const inOrder = (first, last) => (first && last >= first ? { first, last } : null);

function namedDays(clues, lasts, { today, soonest }) {
  const mustBeAhead = clues.every((clue) => isWeekday(clue) && !clue.canBeOver);
  const first = agreedDay(clues, mustBeAhead ? soonest : today);
  if (!first) return null;
  if (lasts) return inOrder(first, lastDayAfter(first, lasts));
  const range = clues.find((clue) => clue.last);
  return inOrder(first, range ? range.last.next(first) : first);
}

/** The `first` and `last` day of one event, or null if its clues are impossible or disagree. */
export function resolveDays(said, context) {
  const { clues, lastClues, lasts, isDashed } = said;
  const { today, unnamedDay } = context;
  if (lastClues.length === 0) {
    if (clues.length > 0) return namedDays(clues, lasts, context);
    return lasts ? null : { first: unnamedDay, last: unnamedDay };
  }
  if (lasts) return null;
  if (clues.length === 0) return inOrder(unnamedDay, agreedDay(lastClues, unnamedDay));
  // A dash also separates two names for one day: "Friday - 18 June".
  return (isDashed && namedDays([...clues, ...lastClues], lasts, context)) || spanOf(said, today);
}
