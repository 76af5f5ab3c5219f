import { anyOf } from '../../../utils/patterns';
import { readDates, readMonths } from './readDates';
import { readDayWords, readDoubtfulDays } from './readDayWords';
import { readDelay, readDuration, readLength } from './readLengths';
import { readRepeat } from './readRepeat';
import { readDayPart, readTimes } from './readTimes';
import { cover, MARK, take } from './sentence';
import { UNTIL } from './words';

const DAY_AHEAD = `(?=(?:[ ${MARK.time}]|\\b(?:the|on)\\b)*${MARK.day})`;
const DAY_JOIN = new RegExp(
  `(${MARK.day}(?:[ ,${MARK.time}${MARK.other}]|\\bat\\b)*)(-|${UNTIL}|and|&)${DAY_AHEAD}`,
);
const LAST_DAY_LEAD = new RegExp(`(^| )(${anyOf("untill? '?till? through thru")})${DAY_AHEAD}`);
const FROM = `${anyOf('from start(?:s|ing)? beginning')}(?= (?:on )?${MARK.day})`;

/** Divides the clues at the word between a first and a last day, and takes that word. */
function readSpan(sentence, all) {
  const join = DAY_JOIN.exec(sentence.rest) ?? LAST_DAY_LEAD.exec(sentence.rest);
  if (!join) return { clues: all, lastClues: [] };
  const [, before, sign] = join;
  const at = join.index + before.length;
  cover(sentence, at, at + sign.length, MARK.other);
  return {
    clues: all.filter((clue) => clue.at < at),
    lastClues: all.filter((clue) => clue.at > at),
    isDashed: sign === '-',
    isList: sign === 'and' || sign === '&',
  };
}

function readClues(sentence, context, repeat) {
  const clues = [...readDates(sentence, context), ...readDayWords(sentence, context)];
  if (repeat.length > 0) clues.push(...readMonths(sentence, context));
  const namesDay = clues.length > 0 || repeat.some((phrase) => phrase.weekdays);
  return namesDay ? clues : readDoubtfulDays(sentence, context);
}

/**
 * Takes the words that say when, and gives what they said, which may not agree. The order matters:
 * each reader sees only what those before it have left.
 *
 * `clues` are about the first day and `lastClues` about the last. `lasts` is a length in days or
 * more; `delay` and `duration` are in minutes.
 */
export function readWhen(sentence, context) {
  const repeat = readRepeat(sentence, context);
  const delay = readDelay(sentence);
  const clues = readClues(sentence, context, repeat);
  const lasts = readLength(sentence);
  const saysAllDay = take(sentence, MARK.other, 'all[- ]day').length > 0;
  const dayPart = readDayPart(sentence);
  const times = readTimes(sentence);
  const isTimed = times.length > 0 || delay !== undefined;
  const duration = isTimed ? readDuration(sentence) : undefined;
  const span = readSpan(sentence, clues);
  const saysFrom = repeat.length > 0 && take(sentence, MARK.other, FROM).length > 0;
  return { ...span, saysFrom, saysAllDay, repeat, delay, lasts, dayPart, times, duration };
}
