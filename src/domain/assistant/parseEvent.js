import { LIMITS } from '../../config/limits';
import { dayOf } from '../../utils/days';
import { lengthProblem } from '../../utils/text';
import { keepTitleWords } from './event/keepTitleWords';
import { hasLeftovers } from './event/leftovers';
import { readMembers } from './event/readMembers';
import { readWhen } from './event/readWhen';
import { resolveWhen } from './event/resolveWhen';
import { sentenceOf } from './event/sentence';
import { titleOf } from './event/titleOf';

// Room for the longest title, and as much again for its day, time and names.
const sentenceLengthProblem = (text) => lengthProblem('A sentence', text.trim(), LIMITS.title * 2);

function draftOf(text, context) {
  const sentence = sentenceOf(text);
  keepTitleWords(sentence);
  const said = readWhen(sentence, context);
  if (hasLeftovers(sentence, said, context.members)) return null;
  const memberIds = readMembers(sentence, context.members);
  const title = titleOf(sentence) || context.title;
  const when = title && resolveWhen(said, { ...context, title });
  if (!when) return null;
  // "Thursday afternoon" gives no hour, so the title keeps the word.
  const note = when.allDay && said.dayPart ? ` (${said.dayPart})` : '';
  const saysTime = !when.allDay || said.saysAllDay || Boolean(said.dayPart);
  return { title: title + note, ...when, memberIds, saysTime };
}

/**
 * Reads a sentence such as "Zoe's dentist tues 3.30" as `{ title, start, end, allDay, memberIds,
 * rule, saysTime }`, or gives null where that would take a guess. An all-day event ends at the midnight after
 * its last day. `rule` is null or `{ frequency, interval, weekdays, until }`, and then `start` is
 * the first occurrence.
 *
 * `day` and `title` serve a sentence that has none. `dayFirst` reads 3/4 as 3 April, and defaults to the
 * device's date order.
 */
export function parseEvent(text, { now, day, members = [], weekStartsOn = 1, ...options }) {
  if (sentenceLengthProblem(text)) return null;
  const today = dayOf(now);
  const context = { ...options, now, today, day: day ?? today, members, weekStartsOn };
  // "Thursday 4pm until March" makes no sense as one event, but does as a weekly one.
  return draftOf(text, context) ?? draftOf(text, { ...context, isRepeatImplied: true });
}

/** What would make a refused sentence readable, where one thing would. */
export function causeOfRefusal(text, options) {
  if (parseEvent(text, { ...options, guessesHour: true })) return 'Add am or pm to the time.';
  if (parseEvent(text, { ...options, title: 'Event' })) return 'Say what the event is.';
  return sentenceLengthProblem(text);
}
