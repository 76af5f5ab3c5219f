import { shiftMonth } from '../../../utils/days';
import { anyOf } from '../../../utils/patterns';
import { dateClue, dateInMonthOf, dayClue, dayOfMonthClue, monthClue } from './clues';
import { END, fold, MARK, take } from './sentence';
import {
  DATE_NUMBER,
  dateNumberOf,
  MONTH,
  monthOf,
  NOT_AN_HOUR,
  NUMBER_START,
  ORDINAL,
  ORDINAL_WORD,
  RANGE_SIGN,
  RANKED_THING,
  UNTIL,
  WEEKDAY,
} from './words';

const DATE = `${NUMBER_START}(${DATE_NUMBER})`;
const YEAR = `(?:(?:, ?|[ -])(20\\d\\d)${END})?`;
const JOIN = `(?:${RANGE_SIGN}| and | ?& ?)`;
const NOT_HOURS = `${END}${NOT_AN_HOUR}(?!(?:-| to )\\d{1,2}(?!\\d)(?!${NOT_AN_HOUR}))`;
const AFTER_A_DATE = anyOf(`at from between around for with in all @ \\d (?:of_)?${MARK.day}
  ${WEEKDAY}${END}`);

const deviceIsDayFirst = () => {
  const sample = new Intl.DateTimeFormat(undefined, {
    day: 'numeric',
    month: 'numeric',
    numberingSystem: 'latn',
  }).format(new Date(2000, 10, 22));
  return sample.indexOf('22') < sample.indexOf('11');
};

const yearOf = (digits) => digits && Number(digits.padStart(4, '20'));

function readNumericDates(sentence, dayFirst) {
  const read = (first, second, year) => {
    // 25/12 and 12/25 have one reading only, whatever the device's order.
    const isDayFirst = first > 12 || (second <= 12 && (dayFirst ?? deviceIsDayFirst()));
    const [date, month] = (isDayFirst ? [first, second] : [second, first]).map(Number);
    return dateClue(month, date, yearOf(year));
  };
  const takeDates = (pattern, reader) => take(sentence, MARK.day, NUMBER_START + pattern, reader);
  return [
    ...takeDates('(\\d{4})[-/.](\\d\\d?)[-/.](\\d\\d?)', (year, month, date) =>
      dateClue(Number(month), Number(date), yearOf(year)),
    ),
    ...takeDates('(?!1/2 h(?:ou)?r)(\\d\\d?)/(\\d\\d?)(?:/(\\d{4}|\\d\\d))?', read),
    ...takeDates('(\\d\\d?)\\.(\\d\\d?)\\.(\\d{4}|\\d\\d)', read),
    ...takeDates('(\\d\\d?)-(\\d\\d?)-(\\d{4}|\\d\\d)(?![.:]\\d)', read),
  ];
}

function readMonthNames(sentence, members) {
  const clueOf = (month, date, year) => dateClue(monthOf(month), dateNumberOf(date), yearOf(year));
  const isName = (word) => members.some(({ name }) => fold(name) === word);
  const dateThenMonth = take(
    sentence,
    MARK.day,
    `(?<!(?:\\bat|@) )${DATE}(?: of |[ -])?(${MONTH})${END}(?!'s| \\d\\d?${ORDINAL})\\.?${YEAR}`,
    (date, month, year) => clueOf(month, date, year),
  );
  const monthThenDate = take(
    sentence,
    MARK.day,
    `(?<!\\bin (?=\\w+ \\d+-))(${MONTH})\\.? ?(?:the )?(${DATE_NUMBER})${NOT_HOURS}` +
      `(?=( ${RANKED_THING}${END})|)` +
      `(?:${RANGE_SIGN}(\\d{1,2})${ORDINAL}?${NOT_HOURS}(?!-\\d))?${YEAR}`,
    (month, date, rankedThing, lastDate, year) =>
      !(rankedThing && isName(month)) && {
        ...clueOf(month, date, year),
        last: lastDate && dayOfMonthClue(Number(lastDate)),
      },
  );
  return [...dateThenMonth, ...monthThenDate];
}

function readDaysOfMonth(sentence, today) {
  const ordinal = `(\\d{1,2})${ORDINAL}`;
  const inNamedMonth = take(
    sentence,
    MARK.day,
    `${ordinal} (?:of )?(this|next) month|(this|next) month (?:on )?(?:the )?${ordinal}`,
    (date, which, whichBefore, dateAfter) => {
      const month = shiftMonth(today, (which ?? whichBefore) === 'next' ? 1 : 0);
      return dayClue(dateInMonthOf(month, Number(date ?? dateAfter)));
    },
  );
  const patterns = [
    // The 14 of "14-16 June" and of "Mon 14 to Wed 16 June".
    `(?<!\\bat )(?!\\d+ (?:un)?til)${DATE}(?=${JOIN}(?:the )?(?:${WEEKDAY} )?${MARK.day})`,
    `(?<=\\b(?:the|on|${WEEKDAY},?) )${ordinal}(?! ${RANKED_THING}${END})`,
    `(?<!'s )${ordinal}(?=$|[,.]|${JOIN}| ${AFTER_A_DATE})`,
    `(?<=\\b(?:on|${WEEKDAY}) the )(${ORDINAL_WORD})(?=$|[,.]| (?:at |from |\\d|${MARK.day}))`,
    `(?<=\\b${WEEKDAY} )(1[3-9]|2\\d|3[01])${NOT_HOURS}(?=$|,| at | \\d)`,
  ];
  const read = (date) => dayOfMonthClue(dateNumberOf(date));
  return [
    ...inNamedMonth,
    ...patterns.flatMap((pattern) => take(sentence, MARK.day, pattern, read)),
  ];
}

const FIXED_DAYS = [
  ['(?:christmas|xmas) eve', 12, 24],
  ['(?:christmas|xmas) day|(?<=til |till )(?:christmas|xmas)', 12, 25],
  ['boxing day', 12, 26],
  ["new year'?s eve", 12, 31],
  ["new year'?s day", 1, 1],
];

/** Before another word, as in "Christmas Eve boxes", the name belongs to the title. */
const readFixedDays = (sentence) =>
  FIXED_DAYS.flatMap(([name, month, date]) =>
    take(sentence, MARK.day, `(?<!^|for )(?:${name})(?! (?!at |from )[a-z])`, () =>
      dateClue(month, date),
    ),
  );

/** Clues from dates: "2027-06-14", "3/4", "Sept 3rd", "Boxing Day", "the 14th". */
export const readDates = (sentence, { today, dayFirst, members }) => [
  ...readNumericDates(sentence, dayFirst),
  ...readMonthNames(sentence, members),
  ...readFixedDays(sentence),
  ...readDaysOfMonth(sentence, today),
];

/** Clues from the months that bound a repeat: "from September", "until the end of March". */
export const readMonths = (sentence, { today }) =>
  take(
    sentence,
    MARK.day,
    `(?:(?<=\\b${UNTIL} )(?:the )?end of |in |(?<=\\b(?:from|starting|${UNTIL}) ))(${MONTH})(?!'| \\d{4})`,
    (month) => monthClue(monthOf(month), today),
  );
