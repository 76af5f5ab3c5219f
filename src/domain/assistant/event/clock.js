import { DAY_MINUTES } from '../../../utils/days';
import { END } from './sentence';
import { MERIDIEM, NUMBER_WORD, numberOf } from './words';

export const NOON = 12 * 60;

const HOUR = `(?:\\d{1,2}|${NUMBER_WORD})`;
const SPOKEN_MINUTES = {
  half: 30,
  quarter: 15,
  five: 5,
  ten: 10,
  fifteen: 15,
  twenty: 20,
  'twenty five': 25,
  thirty: 30,
  'forty five': 45,
};
const OFFSET = '(?:(?:a )?quarter|half|twenty[- ]five|twenty|ten|five)';
// With digits, "10 to 4" is a range; so is "from ten to four".
const SPOKEN = `(?:(?:${OFFSET}|\\d\\d?)[ -](?:past|after)|(?<!from )(?:${OFFSET}|2[05]) to|half)[ -]${HOUR}`;
const DIGITS = `\\d{1,2}(?:[.:]\\d\\d(?::00)?|h\\d\\d| [0-5]\\d(?= ?${MERIDIEM}${END})(?<=[05])|(?<=at \\d\\d?) (?:15|30|45))|\\d{3,4}`;
const SUFFIX = `(?: ?o'? ?clock)?(?: ?${MERIDIEM}|(?<=\\d)[ap]|(?<=\\d\\d[.:]?\\d\\d) ?(?:hrs|h))?(?:[ -]?ish)?`;

/** One time of day, in any spelling. It captures nothing. */
export const CLOCK =
  `(?:(?:12(?:[.:]00)? ?)?(?:noon|midday|midnight)|` +
  `(?:${SPOKEN}|${DIGITS}|${HOUR}(?:[ -](?:fifteen|thirty|forty[- ]five))?)${SUFFIX})${END}`;

const spokenMinutes = (words) =>
  SPOKEN_MINUTES[words.replace('a ', '').replace('-', ' ')] ?? Number(words);

function partsOf(text) {
  const spoken = new RegExp(`^(?:(.+?)[ -](past|after|to)|half)[ -](${HOUR})`).exec(text);
  if (spoken) {
    const [, amount = 'half', direction, hour] = spoken;
    const offset = spokenMinutes(amount) * (direction === 'to' ? -1 : 1);
    return { hour: numberOf(hour), minute: 0, offset };
  }
  const digits = /^(\d{1,2})[.:h ]?(\d\d)(?!\d)/.exec(text);
  if (digits) return { hour: Number(digits[1]), minute: Number(digits[2]) };
  const [, hour, words] = new RegExp(`^(${HOUR})(?:[ -](fifteen|thirty|forty.five))?`).exec(text);
  return { hour: numberOf(hour), minute: words ? spokenMinutes(words) : 0 };
}

/**
 * The minutes past midnight that a match of CLOCK can mean: morning and afternoon for "3.30",
 * one reading for "3pm" or "15:30", none for "25:00".
 */
export function readingsOf(text) {
  if (/noon|midday/.test(text)) return [NOON];
  if (text.includes('midnight')) return [DAY_MINUTES];
  const { hour, minute, offset = 0 } = partsOf(text);
  const half = /([ap])(?:\.?m\.?)?(?:[ -]?ish)?$/.exec(text)?.[1];
  const minutesAt = (hours) => hours * 60 + minute + offset;
  const isTwentyFourHour = hour > 12 || hour === 0 || (!half && /^0|\dh/.test(text));

  if (minute > 59 || minutesAt(hour) > DAY_MINUTES || minutesAt(hour) < 0) return [];
  if (isTwentyFourHour) {
    // "15:30pm" is a common way to write it; "13pm" and "15:30am" are slips.
    const agrees = !half || (half === (hour > 12 ? 'p' : 'a') && /^\d+[.:]/.test(text));
    return agrees ? [minutesAt(hour)] : [];
  }
  const morning = (minutesAt(hour) + NOON) % NOON;
  return { a: [morning], p: [morning + NOON] }[half] ?? [morning, morning + NOON];
}

/** Whether a match of CLOCK could as well be a count, a year or a house number. */
export const isPlainNumber = (text) => new RegExp(`^(?:\\d+|${NUMBER_WORD})$`).test(text);
