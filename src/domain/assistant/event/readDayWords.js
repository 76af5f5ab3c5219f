import { shiftDay, shiftMonth, weekStartOf } from '../../../utils/days';
import { anyOf } from '../../../utils/patterns';
import { dayClue, weekClue, weekdayClue } from './clues';
import { contains, END, MARK, take } from './sentence';
import { COUNT, DAY_PART, numberOf, TONIGHT, UNTIL, WEEKDAY, weekdayOf } from './words';

const SATURDAY = 6;
const TOMORROW = anyOf('tomm?orr?ow tmrw? tmw tomo tomoz tomm 2moro 2morrow');
export const PART_OF_TODAY = `(?:${TONIGHT}|this ${DAY_PART})`;
const TODAY = `(?:today|${PART_OF_TODAY})`;
const WEEKS = `(?:(${COUNT}) (?:weeks?|wks?)|(?:a )?(fortnight))`;

// "Sunday lunch" names its day, and is no title without it.
export const SUNDAY_THING = `sunday ${anyOf('school lunch roast dinner league service')}`;
// These short forms are also ordinary words, so what follows them decides.
const AFTER_A_DAY = `(?:at|from|the|and|this|next|all|for|with|am|pm|noon|midday|half|quarter|${UNTIL}|${DAY_PART})`;
const DOUBTFUL = `(?:sun|sat|wed) (?!${AFTER_A_DAY}${END})[a-z]`;

const weeksOf = (count, fortnight) => (fortnight ? 2 : numberOf(count ?? 'a'));

/** Rules as [pattern, reader], longer wordings before the words that they contain. */
function rulesFor({ today, weekStartsOn }) {
  const inDays = (count) => dayClue(shiftDay(today, count));
  const weekStartIn = (weeks) => shiftDay(weekStartOf(today, weekStartsOn), weeks * 7);
  const inWeeks = (weeks) => weekClue(weekStartIn(weeks), shiftDay(today, weeks * 7));
  const coming = (word) => {
    if (contains(word, WEEKDAY)) return weekdayClue(weekdayOf(word)).next(today);
    return shiftDay(today, contains(word, TOMORROW) ? 1 : 0);
  };
  const weeksAfter = (word, weeks) => dayClue(shiftDay(coming(word), weeks * 7));
  const weekend = (next) => {
    const saturday = weekdayClue(SATURDAY).next(shiftDay(today, next ? 6 : -1));
    return { ...dayClue(saturday < today ? today : saturday), last: weekdayClue(0) };
  };

  return [
    [`(?:the )?day after ${TOMORROW}`, () => inDays(2)],
    [
      `(?<!(?:for|twice|times|\\dx) )(?:in )?${WEEKS} (?:on |from )?(today|now|${TOMORROW}|(?<=(?:on|from) )${WEEKDAY})`,
      (count, fortnight, word) => weeksAfter(word, weeksOf(count, fortnight)),
    ],
    [`(${WEEKDAY}|${TOMORROW}) week`, (word) => weeksAfter(word, 1)],
    [`in ${WEEKS}(?:'?s?'? time)?`, (count, fortnight) => inWeeks(weeksOf(count, fortnight))],
    [
      `in (${COUNT}) days?(?:'?s?'? time)?|(${COUNT}) days? from (?:now|today)`,
      (count, countFromNow) => inDays(numberOf(count ?? countFromNow)),
    ],
    [`in (${COUNT}) months?(?:'? time)?`, (count) => dayClue(shiftMonth(today, numberOf(count)))],
    [`(?:the )?week after next`, () => weekClue(weekStartIn(2))],
    [
      'all (?:of )?next week',
      () => ({ ...dayClue(weekStartIn(1)), last: dayClue(shiftDay(weekStartIn(1), 6)) }),
    ],
    ['next (?:week|wk)', () => weekClue(weekStartIn(1))],
    ['(?:(next)|this|(?:at|over|on) the) weekend', weekend],
    [
      `(?:next|nxt) (${WEEKDAY})|(${WEEKDAY}) (after next)`,
      (word, wordBefore, afterNext) => ({
        ...weekdayClue(weekdayOf(word ?? wordBefore)),
        notBefore: weekStartIn(afterNext ? 2 : 1),
      }),
    ],
    [
      `last (${WEEKDAY})(?! of | in )`,
      (word) => dayClue(weekdayClue(weekdayOf(word)).next(shiftDay(today, -7))),
    ],
    [`(?:later )?${TODAY}(?!')`, () => inDays(0)],
    [`${TOMORROW}(?!')`, () => inDays(1)],
    ['yesterday', () => inDays(-1)],
    [`this (?:coming )?(${WEEKDAY})`, (word) => ({ ...readWeekday(word), canBeOver: true })],
    [`(?!${SUNDAY_THING}${END}|(?<!\\bon |-|\\bto )${DOUBTFUL})(${WEEKDAY})(?!')`, readWeekday],
  ];
}

const readWeekday = (word) => weekdayClue(weekdayOf(word));

/** Clues from days in words: "tomorrow", "next Friday", "in two weeks". */
export function readDayWords(sentence, context) {
  const clues = rulesFor(context).flatMap((rule) => take(sentence, MARK.day, ...rule));
  // "This week" adds nothing to a weekday, and alone it is too vague.
  if (clues.length > 0) take(sentence, MARK.day, 'this week');
  return clues;
}

/** For a sentence with no other day: "Sunday lunch", "sat football", "tomorrow's match". */
export const readDoubtfulDays = (sentence, { today }) => [
  ...take(sentence, MARK.titleWord, SUNDAY_THING, () => weekdayClue(0)),
  ...take(sentence, MARK.day, `(${WEEKDAY})(?:'s)?`, readWeekday),
  ...take(sentence, MARK.day, `(?:${TODAY}|(${TOMORROW}))'s`, (tomorrow) =>
    dayClue(shiftDay(today, tomorrow ? 1 : 0)),
  ),
];
