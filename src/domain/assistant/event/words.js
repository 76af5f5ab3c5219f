// Patterns that several readers share. They match folded text, and none of them captures.
import { anyOf } from '../../../utils/patterns';
import { END } from './sentence';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const OTHER_NUMBERS = { a: 1, an: 1, 'a couple of': 2, fifteen: 15, twenty: 20, thirty: 30 };

export const NUMBER_WORD = anyOf(NUMBER_WORDS.join(' '));
export const COUNT = `(?:\\d{1,3}|${NUMBER_WORD}|${anyOf('an? a_couple_of fifteen twenty thirty')})`;

export const numberOf = (word) =>
  OTHER_NUMBERS[word] ?? (NUMBER_WORDS.indexOf(word) + 1 || Number(word.replace(',', '.')));

export const MONTH = anyOf(`jan(?:uary)? feb(?:r?uary)? mar(?:ch)? apr(?:il)? may june? july?
  aug(?:ust)? sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?`);

/** 1 for January. */
export const monthOf = (word) =>
  'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ').indexOf(word.slice(0, 3)) + 1;

export const WEEKDAY = anyOf(`sun(?:day)? mon(?:day)? tue(?:s|s?day)? wed(?:s|nesday|ensday|nsday)?
  wensday thu(?:r|rs|r?s?day)? thrs fri(?:day)? sat(?:[ue]rday)?`);

/** 0 for Sunday. */
export const weekdayOf = (word) => 'su mo tu we th fr sa'.split(' ').indexOf(word.slice(0, 2));

export const TONIGHT = anyOf('tonight tonite 2nite');
export const DAY_PART = anyOf('morning morn afternoon arvo evening eve night lunchtime');

const ORDINAL_WORDS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`.split(/\s+/);

export const ORDINAL = '(?:st|nd|rd|th)';
export const ORDINAL_WORD = anyOf(`twentieth thirtieth
  (?:(?:twenty|thirty)[-_]?)?${anyOf(ORDINAL_WORDS.join(' '))}`);

/** A day of the month: "24", "24th" or "twenty-fourth". */
export const DATE_NUMBER = `(?:\\d{1,2}${ORDINAL}?|${ORDINAL_WORD})`;

export function dateNumberOf(text) {
  const [, tens, units] = /^(?:(twent|thirt)(?:y[- ]?|ieth))?(.*)/.exec(text);
  return (
    parseInt(text, 10) || ({ twent: 20, thirt: 30 }[tens] ?? 0) + ORDINAL_WORDS.indexOf(units) + 1
  );
}

/** Before these an ordinal is no date: "7th birthday". */
export const RANKED_THING = anyOf(`birthday bday anniversary floor grade form annual round avenue
  street hole time lesson session dose brownies scouts cubs team aid`);

export const UNTIL = anyOf("to until untill '?till? through thru");
export const RANGE_SIGN = `(?: ?- ?| ${UNTIL} )`;
export const MERIDIEM = '(?:[ap]\\.m\\.?|[ap]m)';
export const HOURS = '(?:hours?|hrs?|h)';
export const MINUTES = '(?:minutes?|mins?)';

/** Before a number: it is not the tail of a price, a time or another number. */
export const NUMBER_START = '(?<![£$€#]|\\d[.:/])';

/** After a number: it is not the hour of a time. */
export const NOT_AN_HOUR = `(?![.:]\\d| ?(?:${MERIDIEM}|noon|o'? ?clock)${END})`;
