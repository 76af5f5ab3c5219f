import { unique } from '../../../utils/collections';
import { anyOf } from '../../../utils/patterns';
import { SUNDAY_THING } from './readDayWords';
import { contains, END, MARK, take } from './sentence';
import { DATE_NUMBER, DAY_PART, MONTH, RANGE_SIGN, WEEKDAY, weekdayOf } from './words';

const EVERY = anyOf('every each');
const EVERY_OTHER = anyOf('every_other alternate alternating');
const WORKING_WEEK = 'week ?day|m-f';
const DAY = `(?:${WEEKDAY}|${WORKING_WEEK}|weekend)(?:'?s)?${END}`;
const DAYS = `${DAY}(?:\\.?(?:,? (?:and |& )?|,| ?[&+/] ?|${RANGE_SIGN})(?:every )?${DAY})*`;
const PLURAL = '[a-z]*(?:days|ends)';
// "Monday's" is a plural too, where no word follows that it could own.
const AFTER_STRAY_APOSTROPHE = "(?<='s)(?! (?!at |from )[a-z])";

/** The days of "Mon, Wed-Fri" or "weekends", from 1 for Monday. */
function weekdaysOf(text) {
  const ranges = text
    .replace(new RegExp(WORKING_WEEK, 'g'), 'mon-fri')
    .replace(/weekend/g, 'sat-sun')
    .matchAll(new RegExp(`(${WEEKDAY})(?:s?\\.?${RANGE_SIGN}(${WEEKDAY}))?`, 'g'));
  const weekdays = [...ranges].flatMap(([, from, to = from]) => {
    const length = ((weekdayOf(to) - weekdayOf(from) + 7) % 7) + 1;
    return Array.from({ length }, (_, index) => (weekdayOf(from) + index) % 7 || 7);
  });
  return unique(weekdays).sort();
}

const every = (unit) => `(?:${EVERY}|once a) ${unit}`;

const FREQUENCIES = [
  [`${EVERY} ?day|daily|nightly|${EVERY}(?= ${DAY_PART})`, 'daily'],
  [
    `${every('(?:fortnight|(?:2|two) (?:weeks|wks))')}|${EVERY_OTHER} weeks?|fortnightly`,
    'weekly',
    2,
  ],
  [`${EVERY_OTHER}(?= ${DAY})`, 'weekly', 2],
  [`${every('(?:week|wk)')}|weekly|${EVERY}(?= ${DAY})`, 'weekly'],
  [`${every('month')}|monthly`, 'monthly'],
  [`${every('year')}|yearly|annually`, 'yearly'],
  [`${EVERY}(?= ${MONTH} ${DATE_NUMBER}| ${DATE_NUMBER} (?:of )?${MONTH}${END})`, 'yearly'],
];
const LEAD = '(?:(?:repeat(?:s|ing|ed)?|recurring) )?';
// "Twice daily" and "bi-weekly" are other repeats, which stay unread.
const NOT_MULTIPLIED = `(?<!\\b${anyOf('twice times bi semi half \\d_?x')}[ -])`;

const readFrequencies = (sentence) =>
  FREQUENCIES.flatMap(([pattern, frequency, interval = 1]) =>
    take(sentence, MARK.day, `${NOT_MULTIPLIED}${LEAD}(?:${pattern})`, () => ({
      frequency,
      interval,
    })),
  );

// After these, a weekday says when a repeat starts or ends.
const BOUND_LEAD = anyOf('from start(?:s|ing)?(?:_on)? beginning until till? to this next');

/**
 * Takes the words of a repeat, and lists what each phrase says: a `frequency` with its `interval`,
 * or `weekdays`. The list is empty for a single event.
 */
export function readRepeat(sentence, { isRepeatImplied }) {
  const frequencies = readFrequencies(sentence);
  const repeats = frequencies.length > 0 || isRepeatImplied;
  const days = take(
    sentence,
    MARK.day,
    `(?<!\\b${BOUND_LEAD} )(?!${SUNDAY_THING})(${DAYS})` +
      `(?=( ${DAY_PART}s${END}|${AFTER_STRAY_APOSTROPHE})|)`,
    (text, pluralSign) =>
      (repeats || pluralSign !== undefined || contains(text, PLURAL)) && {
        weekdays: weekdaysOf(text),
      },
  );
  return [...frequencies, ...days];
}
