import { anyOf } from '../../../utils/patterns';
import { CLOCK, isPlainNumber, readingsOf } from './clock';
import { PART_OF_TODAY } from './readDayWords';
import { contains, END, MARK, take, TAKEN } from './sentence';
import { DAY_PART, HOURS, MINUTES, NUMBER_START, RANGE_SIGN, TONIGHT, UNTIL } from './words';

const UNIT = anyOf(`${HOURS} ${MINUTES} days? nights? weeks? months? years? yrs? k km miles? kg
  pounds? quid dollars? euros? each people kids children guests players`);
const TIME = `${NUMBER_START}(${CLOCK})(?![.:/]\\d|%|(?<![a-z.])[ -]${UNIT}${END})`;
const LEAD = `(?:\\b${anyOf('at around about approx by before from starts? starting')} |@ ?)`;
// With no hour before it, "school finishes at 1" is an event at 1.
const END_LEAD = anyOf(
  "untill? '?till? (?<=(?:\\d|noon|at_\\w).*)(?:ends?|ending|finish(?:es|ing)?)",
);
const AFTER_DAY = `${MARK.day}[ ,${MARK.other}]{1,16}`;
const CLAUSE_LEAD = anyOf('on at in with for from starting untill? till?');
const CLAUSE_END = `(?=$|[,.!;)]| (?:${TAKEN}|${CLAUSE_LEAD}${END}))`;
const PLURAL = `(?:[a-z]+ )?[a-z]+(?<!ic|[isu])s${END}`;

const clockOf = (text) => ({ readings: readingsOf(text) });
const rangeOf = (start, end) => ({ ...clockOf(start), endReadings: readingsOf(end) });

// A fee such as "50p", or a length such as "1h30", is no time of day.
const isLookalike = (text) => /^(?:1[3-9]|[2-9]\d)p$|^[0-6]h/.test(text);
const isClear = (text) => !isPlainNumber(text) && !isLookalike(text);
const isPossible = (text) => readingsOf(text).length > 0 && !isLookalike(text);

function readRanges(sentence) {
  const range = `(?<!\\d-)(?!(?:ten|five|2[05]) to (?<!from \\w+ to ))${TIME}${RANGE_SIGN}${TIME}`;
  const ifPossible = (start, end) => isPossible(start) && isPossible(end) && rangeOf(start, end);
  return [
    [`between ${TIME} (?:and|&) ${TIME}`, rangeOf],
    [range, (start, end) => (isClear(start) || isClear(end)) && rangeOf(start, end)],
    [`(?<=${LEAD}|${AFTER_DAY})${range}`, ifPossible],
    [`${range}${CLAUSE_END}`, ifPossible],
  ].flatMap((rule) => take(sentence, MARK.time, ...rule));
}

/** A number such as "4" is a time only where nothing else is, and its neighbours say so. */
function readPlainHour(sentence) {
  const ifPossible = (text) => isPossible(text) && clockOf(text);
  const beforeDay = `${TIME}(?= (?:on )?${MARK.day})`;
  const namesDayPart = contains(sentence.folded, PART_OF_TODAY);
  const rules = [
    [`(?<=${LEAD})${TIME}`, ifPossible],
    [`(?<=${AFTER_DAY})${TIME}${CLAUSE_END}`, ifPossible],
    // "Friday 4 swimming", but not "Friday 4 cakes".
    [`(?<=${AFTER_DAY})${TIME}(?= (?!${PLURAL})[a-z])`, ifPossible],
    // "8 in the morning", "8 tomorrow morning", "8 till late".
    [`(?<!for )${TIME}(?=(?: (?:on )?${MARK.day}+)? ${MARK.other})`, ifPossible],
    [
      `(?<!for )${beforeDay}`,
      (text) => (namesDayPart || /^0\d{3}$|^\d\d?[03]0$/.test(text)) && ifPossible(text),
    ],
  ];
  const hasTime = () => sentence.rest.includes(MARK.time);
  return rules.flatMap((rule) => (hasTime() ? [] : take(sentence, MARK.time, ...rule)));
}

function readSingleTimes(sentence) {
  const clear = take(sentence, MARK.time, TIME, (text) => isClear(text) && clockOf(text));
  const announced = take(
    sentence,
    MARK.time,
    `(?<=\\bat |@ ?)${TIME}${CLAUSE_END}`,
    (text) => !isLookalike(text) && clockOf(text),
  );
  return [...clear, ...announced, ...readPlainHour(sentence)];
}

/** Takes "morning" from "Friday morning" but not from "coffee morning", and gives that word. */
export function readDayPart(sentence) {
  const [taken] = [
    `(?<=${MARK.day} )(${DAY_PART}|[ap]m)s?`,
    `(?:in the|at) (${DAY_PART})(?=$|[,.!]| ${TAKEN}| (?:at|on|from|for|with) | \\d)`,
    `${UNTIL} (late)`,
  ].flatMap((pattern) => take(sentence, MARK.other, pattern, (word) => ({ word })));
  // These went with the day, or with the repeat.
  const inDay = new RegExp(`\\b(?:${TONIGHT}\\b|(?<=this )${DAY_PART}\\b|night(?=ly))`);
  return taken?.word ?? inDay.exec(sentence.folded)?.[0];
}

/**
 * Each time of day in the sentence, in order, as its possible `readings`. A range also has
 * `endReadings`, and "until 6" has only those.
 */
export function readTimes(sentence) {
  take(sentence, MARK.other, '(?<=[\\dm] )(?:onwards?|sharp|start$)');
  const ranges = readRanges(sentence);
  const ends = take(
    sentence,
    MARK.other,
    `(?:and )?${END_LEAD} (?:at )?${TIME}(?!(?<=\\d) ${MARK.day})`,
    (text) => ({ endReadings: readingsOf(text) }),
  );
  const singles = readSingleTimes(sentence);
  take(sentence, MARK.other, `starts?(?= (?:at )?${MARK.time})`);
  return [...ranges, ...ends, ...singles].sort((a, b) => a.at - b.at);
}
