import { LIMITS } from '../../config/limits';
import { dayOf } from '../../utils/days';
import { keepTitleWords } from './event/keepTitleWords';
import { readMembers } from './event/readMembers';
import { readWhen } from './event/readWhen';
import { sentenceOf } from './event/sentence';
import { titleOf } from './event/titleOf';

// Room for the longest title, and as much again for its day, time and names.
const LONGEST_SENTENCE = LIMITS.title * 2;

/**
 * Reads a sentence such as "Zoe's dentist tues 3.30" as `{ title, start, end, allDay, memberIds }`,
 * or gives null where that would take a guess. An all-day event ends at the midnight after its
 * last day. `dayFirst` reads 3/4 as 3 April, and defaults to the device's date order.
 */
export function parseEvent(text, { now, members = [], dayFirst, weekStartsOn = 1 }) {
  if (text.trim().length > LONGEST_SENTENCE) return null;
  const sentence = sentenceOf(text);
  keepTitleWords(sentence);
  const when = readWhen(sentence, { now, today: dayOf(now), members, dayFirst, weekStartsOn });
  if (!when) return null;
  const memberIds = readMembers(sentence, members);
  const title = titleOf(sentence);
  return title ? { title, ...when, memberIds } : null;
}
