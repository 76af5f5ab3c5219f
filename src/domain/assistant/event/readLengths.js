import { END, MARK, take } from './sentence';
import { COUNT, HOURS, MINUTES, NUMBER_START, numberOf } from './words';

const AMOUNT = `(?:\\d{1,2}[.,]\\d\\d?|${COUNT})`;
const AND_A_HALF = '( and a half| 1/2| ?½)?';

const MINUTE_RULES = [
  ['(?:half an|(?:a )?half|1/2|½)[ -](?:hour|hr)', () => 30],
  ['(?:a )?quarter of an hour', () => 15],
  [
    `(${AMOUNT})${AND_A_HALF}[ -]?${HOURS}${AND_A_HALF}` +
      `(?:(?: and | )?(\\d\\d?) ?(?:${MINUTES}|m)|(\\d\\d))?`,
    (hours, half, halfAfter, minutes, bareMinutes) =>
      numberOf(hours) * 60 + (half || halfAfter ? 30 : 0) + Number(minutes ?? bareMinutes ?? 0),
  ],
  [`(${COUNT})[ -]?${MINUTES}`, numberOf],
  // Elsewhere "25m" is a distance.
  [`(?<=(?:for|${MARK.time},?) )(\\d{1,3})m(?! [a-z])`, Number],
];

const readMinutes = (sentence, lead, tail) =>
  MINUTE_RULES.flatMap(([pattern, read]) =>
    take(
      sentence,
      MARK.other,
      `${lead}${NUMBER_START}(?!ah${END})${pattern}${tail}`,
      (...groups) => ({
        minutes: Math.round(read(...groups)),
      }),
    ),
  )[0]?.minutes;

/** The minutes of "in half an hour". */
export const readDelay = (sentence) => readMinutes(sentence, 'in ', "(?:'? time)?");

/** The minutes of "for 45 mins" or "1h30". */
export const readDuration = (sentence) =>
  readMinutes(
    sentence,
    '(?:(?:for|lasts|lasting) (?:about )?)?',
    `(?: long)?(?! (?:early|before|late|after)${END})`,
  );

const LENGTHS = {
  day: (count) => ({ days: count }),
  night: (count) => ({ days: count + 1 }),
  week: (count) => ({ weeks: count }),
  fortnight: (count) => ({ weeks: count * 2 }),
  month: (count) => ({ months: count }),
};

/** The calendar days that "for a week" or "for 2 nights" touches, as a date-fns duration. */
export const readLength = (sentence) =>
  take(
    sentence,
    MARK.other,
    `for (?:the next )?(${COUNT}) (${Object.keys(LENGTHS).join('|')})s?`,
    (count, unit) => ({ duration: LENGTHS[unit](numberOf(count)) }),
  )[0]?.duration;
