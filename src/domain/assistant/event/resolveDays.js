import { daysBetween, shiftDay } from '../../../utils/days';
import { RANK } from './clues';
import { cover, MARK } from './sentence';
import { UNTIL } from './words';

const DAY_JOIN = new RegExp(
  `(${MARK.day}(?:[ ,${MARK.time}${MARK.other}]|\\bat\\b)*)(-|${UNTIL}|and|&)` +
    `(?=(?:[ ${MARK.time}]|\\b(?:the|on)\\b)*${MARK.day})`,
);
const OPEN_START = new RegExp(`\\b(?:until|till?) (?:the )?${MARK.day}`);

// How long before a dated last day a span can start: "14-16 June", "Friday to 16 June".
const LONGEST_LEAD = { [RANK.weekday]: 6, [RANK.dayOfMonth]: 27 };

const laterOf = (day, other) => (other > day ? other : day);

const strongestOf = (clues) => clues.reduce((best, clue) => (clue.rank > best.rank ? clue : best));

/** The one day on which all the clues agree, if there is one. */
function agreedDay(clues, from) {
  const day = strongestOf(clues).next(clues.map((clue) => clue.notBefore).reduce(laterOf, from));
  return day && clues.every((clue) => clue.fits(day)) ? day : undefined;
}

function spanOf(firstClues, lastClues, today) {
  const lead = LONGEST_LEAD[strongestOf(firstClues).rank];
  const isLedByLast = lead && strongestOf(lastClues).rank === RANK.date;
  const datedLast = isLedByLast && agreedDay(lastClues, today);
  // In "Monday to Friday next week" the week belongs to both ends.
  const weeks = lead ? lastClues.filter((clue) => clue.rank === RANK.week) : [];
  const from = datedLast ? laterOf(today, shiftDay(datedLast, -lead)) : today;
  const first = agreedDay([...firstClues, ...weeks], from);
  const last = first && (datedLast || agreedDay(lastClues, shiftDay(first, 1)));
  // "16 June to 14 June" is a slip, not a year away.
  const isBackwards = last && (last <= first || daysBetween(first, last) > 330);
  return last && !isBackwards ? { first, last } : null;
}

function singleDayOf(sentence, clues, today, hasPassedToday) {
  const mustBeAhead = hasPassedToday && clues.every((c) => c.rank === RANK.weekday && !c.canBeOver);
  const first = agreedDay(clues, mustBeAhead ? shiftDay(today, 1) : today);
  if (!first) return null;
  if (OPEN_START.test(sentence.rest)) return first < today ? null : { first: today, last: first };
  const lastClue = clues.find((clue) => clue.last)?.last;
  const last = lastClue ? lastClue.next(first) : first;
  return last ? { first, last } : null;
}

/**
 * The `first` and `last` day that the clues describe, or null if they are impossible or disagree.
 * `hasPassedToday` says that the event's time of day is already behind us.
 */
export function resolveDays(sentence, clues, { today, hasPassedToday }) {
  const join = DAY_JOIN.exec(sentence.rest);
  const single = singleDayOf(sentence, clues, today, hasPassedToday);
  // A dash also separates two names for one day: "Friday - 18 June".
  if (!join || (join[2] === '-' && single)) return single;

  const [, before, sign] = join;
  const at = join.index + before.length;
  const firstClues = clues.filter((clue) => clue.at < at);
  const lastClues = clues.filter((clue) => clue.at > at);
  if (firstClues.length === 0 || lastClues.length === 0) return single;
  cover(sentence, at, at + sign.length, MARK.other);

  const span = spanOf(firstClues, lastClues, today);
  if (!span || (sign !== 'and' && sign !== '&')) return span;
  // "Saturday and Sunday" is one event; "Monday and Thursday" is two.
  return daysBetween(span.first, span.last) === 1 ? { ...span, isList: true } : null;
}
