import { unique } from '../../../utils/collections';
import { daysFrom, isoWeekdayOf } from '../../../utils/days';
import { agreedDay, laterOf, RANK, strongestOf } from './clues';
import { lastDayAfter, resolveDays } from './resolveDays';

/** The one pattern that all the phrases describe, if there is one. */
function patternOf(phrases) {
  const lists = phrases.map((phrase) => phrase.weekdays).filter(Boolean);
  const frequencies = unique(phrases.map((phrase) => phrase.frequency).filter(Boolean));
  if (lists.length > 1 || frequencies.length > 1) return undefined;
  const [[weekdays], [frequency]] = [lists, frequencies];
  const interval = Math.max(...phrases.map((phrase) => phrase.interval ?? 1));
  if (!weekdays) return { frequency, interval };
  // "Monthly on Friday" does not say which Friday.
  if (frequency === 'monthly' || frequency === 'yearly') return undefined;
  return { frequency: 'weekly', interval, weekdays };
}

const periodAmong = (clues) => clues.length === 1 && clues[0].rank === RANK.period && clues[0];

/** The day before which nothing occurs. */
function earliestDay({ frequency, weekdays }, said, context) {
  const { clues, lastClues } = said;
  if (clues.length === 0) {
    if (weekdays) return context.soonest;
    return frequency === 'daily' || said.times.length > 0 ? context.unnamedDay : undefined;
  }
  const needsDate = frequency === 'monthly' || frequency === 'yearly';
  if (needsDate && strongestOf(clues).rank < RANK.dayOfMonth) return undefined;
  if (periodAmong(clues)) {
    const needsWeekday = frequency === 'weekly' && !weekdays;
    return needsWeekday ? undefined : laterOf(context.soonest, clues[0].notBefore);
  }
  // The 2 of "2-6 August" takes its month from the end.
  return resolveDays({ clues, lastClues: periodAmong(lastClues) ? [] : lastClues }, context)?.first;
}

/** The last day of a repeat: null if it has none, and undefined if it is impossible. */
function untilOf(first, { clues, lastClues, lasts, saysFrom }) {
  if (lastClues.length > 0) {
    return lasts ? undefined : periodAmong(lastClues).lastDay || agreedDay(lastClues, first);
  }
  if (lasts) return lastDayAfter(first, lasts);
  // "In July" ends with July, and "from July" goes on.
  if (periodAmong(clues)) return saysFrom ? null : clues[0].lastDay;
  const range = clues.find((clue) => clue.last);
  return range ? range.last.next(first) : null;
}

/** A repeat's `rule` with the day of its first occurrence, or null if they are unclear. */
export function resolveRepeat(said, context) {
  const pattern = !said.isList && patternOf(said.repeat);
  const from = pattern && earliestDay(pattern, said, context);
  if (!from) return null;
  const { weekdays = [isoWeekdayOf(from)] } = pattern;
  const first = daysFrom(from, 7).find((day) => weekdays.includes(isoWeekdayOf(day)));
  const until = untilOf(said.lasts ? first : from, said);
  if (until === undefined || (until && until < first)) return null;
  const rule = { ...pattern, ...(pattern.frequency === 'weekly' && { weekdays }), until };
  return { first, last: first, rule };
}
