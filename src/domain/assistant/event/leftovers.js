// Whatever the readers leave becomes the title. If part of it still looks like a date, a time or a
// repeat, then the sentence says more about when than was understood.
import { anyOf } from '../../../utils/patterns';
import { RANK } from './clues';
import { NAMED_DAY } from './keepTitleWords';
import { contains, END, fold, MARK, START, TAKEN } from './sentence';
import {
  COUNT,
  DATE_NUMBER,
  DAY_PART,
  MONTH,
  NUMBER_START,
  NUMBER_WORD,
  ORDINAL,
  ORDINAL_WORD,
  RANKED_THING,
  UNTIL,
} from './words';

const DAY = `${MARK.day}+`;
const TIME = `${MARK.time}+`;
const WHEN = `[${MARK.day}${MARK.time}]+`;
const UNIT = `${anyOf('day night week wk weekend fortnight month year term')}s?`;
const NUMBER = anyOf(`(?<!\\b(?:for|of)_)${NUMBER_START}(?:\\d[\\d.:/-]*|${NUMBER_WORD})`);

const REPEAT = [
  anyOf(`every(?:day)? alternat(?:e|ing) weekdays? weeknights? (?:bi-?)?(?:week|month)ly daily
    yearly quarterly repeat(?:s|ing) recurring school_(?:days|nights) term[-_]?time`),
  `(?:each|per) (?:other |${COUNT} )?${UNIT}`,
  `(?:once|twice|times|\\d ?x|x ?\\d) an? ${UNIT}`,
  `(?:annual|repeat|this term)\\W*$|again ${DAY}`,
  `${WHEN},? (?:x ?\\d+|${COUNT} (?:weeks|times))`,
];

// Limits to a repeat that a rule cannot hold.
const REPEAT_LIMIT = [
  anyOf('except excl(?:uding)? apart but not unless only during skip(?:ping)? most some'),
  anyOf('through ending ends term holidays easter christmas 20\\d\\d week_[ab]'),
  `start(?:s|ing)(?! (?:on |at )?(?:the )?${TAKEN})`,
  `(?:in|over|this|all|for) (?:the )?${anyOf('summer winter spring autumn fall season')}`,
  `(?:${COUNT}|this|next|odd|even|other) (?:more )?(?:${UNIT}|times|sessions|lessons|classes)`,
  'x ?\\d+|\\d+ ?x',
  // "Last day of every month".
  `[a-z]+ of ${DAY}`,
  // Weekdays by their initials.
  'mwf|tth|(?:m|tu?|w)[/-](?:w|th?|f)',
];

// Words that change the meaning of the day or time beside them.
const MODIFIER = [
  `${UNIT} (?:before|after|from|of|following|commencing|beginning) (?:the )?${DAY}`,
  `(?:after|w/c|following|last|next|other|${ORDINAL_WORD}|\\d${ORDINAL}) (?:the )?${DAY}`,
  `(?:or|not|except|instead of) (?:on |at |the |maybe )?${WHEN}|${WHEN},? or`,
  `${DAY} (?:before|after)(?! (?:school|nursery|work|breakfast|lunch|tea|dinner|bed|${TIME}))`,
  `${DAY} fortnight|${UNIT} (?:ago|later|earlier)`,
  `(?:hours?|mins?|minutes) (?:before|after|to|past) ${TIME}`,
  `(?:moved?|changed?|rescheduled?|postponed?|swap(?:ped)?) (?:.* )?from ${WHEN}`,
  `${TIME} (?:[ecmp][sd]?t|gmt|utc|bst|ces?t|eastern|central|pacific|(?:uk|us|their) time)`,
];

// A number that belongs to no word: "Friday at 3 20", "12 3pm".
const STRAY_NUMBER = [
  `${WHEN},? ${NUMBER}(?=$|[,.]| ${TAKEN})`,
  `${NUMBER}[ -]+${TIME}|${WHEN}[-/:.]\\d+`,
];

// An end that no reader could place: "until half term".
const UNREAD_END = [
  `(?:untill?|till?) \\w+|for (?:a few|several) ${UNIT}`,
  '(?:all|for the(?: rest of the)?) (?:week|weekend|month|term|summer|year)',
];

// With no time read, these may be one.
const UNREAD_TIME = [
  `${NUMBER} (?:(?:on )?${TAKEN}|${DAY_PART})`,
  `(?:${DAY},?|at|${UNTIL}) ${NUMBER}`,
  `${NUMBER_START}\\d\\d?(?:[-:.]\\d\\d?[a-z]*| ?[ap]m\\w?|[ap]n)`,
];

// With no full date read, these may say which week or month is meant.
const UNREAD_PERIOD = [
  '(?<!\\b(?:for|about) )(?:next|last) (?:week|month|year|term)',
  `(?:in|of|early|mid|late|next|to|through) ${MONTH}|${DAY},? (?!may)${MONTH}`,
  '(?:in|during|over) (?:the )?(?:\\w+ )?(?:half[- ]term|holidays|hols)',
];

// With no day read, these may be one.
const UNREAD_DAY = [
  anyOf('mond wedn frid satu sund next weekend some_?(?:time|day) soon (?:first|last)_day'),
  `(?:this|end of(?: the)?) ${UNIT}|in (?:\\S+ ){1,3}${UNIT}`,
  anyOf(`(?:christmas|xmas|new_year'?s)_(?:day|eve) (?:mother|father|valentine)'?s_day boxing_day
    bank_holiday half[-_]term`),
  '(?:on|at|after|before) (?:christmas|xmas|easter|halloween|thanksgiving|\\S+ birthday)',
  `\\d\\d?${ORDINAL}(?! ${RANKED_THING})|(?<!with )(?!may|mar)${MONTH}(?!')`,
];

const BESIDE_DATE = new RegExp(
  `(?<=${START}${DATE_NUMBER} (?:of )?)[a-z]+|[a-z]+(?= ${DATE_NUMBER}${END}(?![.:-]\\d))`,
  'g',
);

/** Whether `limit` slips turn one word into the other: a letter added, lost, changed or swapped. */
function isWithin(limit, a, b) {
  if (a === b) return true;
  if (Math.abs(a.length - b.length) > limit) return false;
  if (a[0] === b[0]) return isWithin(limit, a.slice(1), b.slice(1));
  const matchesAfter = (i, j) => limit > 0 && isWithin(limit - 1, a.slice(i), b.slice(j));
  const isSwapped = a[0] === b[1] && a[1] === b[0];
  return (
    matchesAfter(1, 0) ||
    matchesAfter(0, 1) ||
    matchesAfter(1, 1) ||
    (isSwapped && matchesAfter(2, 2))
  );
}

// Ordinary words that are a slip away from a day or a month.
const REAL_WORDS = new Set(
  'sundae sundry sturdy frida match toady weakly ever month months mostly fortnight'.split(' '),
);

const misspells = (names) => (word) =>
  !REAL_WORDS.has(word) &&
  !names.includes(word) &&
  names.some((name) => name[0] === word[0] && isWithin(name.length > 7 ? 2 : 1, word, name));

const isMisspeltDay = misspells(
  `monday tuesday wednesday thursday friday saturday sunday today tonight tomorrow every weekly
  fortnightly monthly weekend weekends weekday weekdays`.split(/\s+/),
);

const isMisspeltMonth = misspells(
  'january february march april june july august september october november december'.split(' '),
);

function hasMisspelling(rest, folded) {
  const words = rest.match(/[a-z]+/g) ?? [];
  const maybeMonths = contains(folded, MONTH) ? [] : (folded.match(BESIDE_DATE) ?? []);
  return words.some(
    (word) => isMisspeltDay(word) || (maybeMonths.includes(word) && isMisspeltMonth(word)),
  );
}

/** A member may be called June, or Avery. */
function withoutNames(text, members) {
  const names = members.flatMap(({ name }) => fold(name).split(' '));
  return text.replace(/[a-z]+/g, (word) => (names.includes(word) ? MARK.titleWord : word));
}

/** Whether words about when are left in a sentence from which `readWhen` took `said`. */
export function hasLeftovers({ rest, folded }, said, members) {
  const clues = [...said.clues, ...said.lastClues];
  const repeats = said.repeat.length > 0;
  const hasDay = repeats || clues.some((clue) => clue.rank > RANK.period);
  const hasDate = clues.some((clue) => clue.rank === RANK.date);
  const hasTime = said.times.length > 0;
  const nameless = withoutNames(rest, members);
  const shows = (patterns, text = rest) => contains(text, patterns.join('|'));
  return (
    shows([...REPEAT, ...MODIFIER, ...STRAY_NUMBER, ...UNREAD_END]) ||
    (repeats && shows(REPEAT_LIMIT)) ||
    (!hasTime && shows(UNREAD_TIME)) ||
    (!hasDate && shows(UNREAD_PERIOD)) ||
    (!hasDay && (shows(UNREAD_DAY, nameless) || contains(folded, NAMED_DAY))) ||
    hasMisspelling(nameless, folded)
  );
}
