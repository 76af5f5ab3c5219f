// Whatever the readers leave becomes the title. If part of it still looks like a date, a time or a
// repeat, then the sentence says more about when than was understood.
import { RANK } from './clues';
import { NAMED_DAY } from './keepTitleWords';
import { isMisspeltDay, isMisspeltMonth } from './misspellings';
import { contains, END, fold, MARK, START, TAKEN } from './sentence';
import {
  anyOf,
  COUNT,
  DATE_NUMBER,
  MONTH,
  NUMBER_START,
  NUMBER_WORD,
  ORDINAL,
  RANKED_THING,
  UNTIL,
} from './words';

const DAY = `${MARK.day}+`;
const TIME = `${MARK.time}+`;
const WHEN = `[${MARK.day}${MARK.time}]+`;
const UNIT = `${anyOf('day night week wk weekend fortnight month year term')}s?`;
const NUMBER = `(?<!\\b(?:for|of) )${NUMBER_START}(?:\\d[\\d.:/-]*|${NUMBER_WORD})`;

const REPEAT =
  anyOf(`every(?:day)? each_(?:other_|${COUNT}_)?${UNIT} alternat(?:e|ing) weekdays? weeknights?
  (?:bi-?)?(?:week|month)ly daily yearly quarterly repeat(?:s|ing) recurring school_(?:days|nights)
  (?:once|twice|times|\\d_?x|x_?\\d)_(?:an?_|per_)${UNIT} per_${UNIT} term[-_]?time`);
// Limits to a repeat that a rule cannot hold.
const REPEAT_LIMIT =
  anyOf(`except excl(?:uding)? apart but not unless only during skip(?:ping)? most some
  untill? till? through ending ends start(?:s|ing) term holidays (?:in|over|this|all|for)_(?:the_)?(?:summer|winter|spring|autumn|fall|season)
  (?:${COUNT}|this|next|odd|even|other)_(?:more_)?(?:${UNIT}|times|sessions|lessons|classes) x_?\\d+ \\d+_?x
  (?:day|end|start|beginning|middle|first|last)_${DAY} week_[ab]`);

// Words that change the meaning of the day or time beside them.
const MODIFIER =
  anyOf(`${UNIT}_(?:before|after|from|of|following|commencing|beginning)_(?:the_)?${DAY}
  (?:after|w/c|following|last|next|first|second|third|fourth|other|\\d${ORDINAL})_(?:the_)?${DAY}
  (?:or|not|except|instead_of)_(?:on_|at_|the_|maybe_)?${WHEN} ${WHEN},?_or
  ${DAY}_(?:before|after)(?!_(?:school|nursery|work|breakfast|lunch|tea|dinner|bed|${TIME}))
  ${UNIT}_(?:ago|later|earlier)
  (?:hours?|mins?|minutes)_(?:before|after|to|past)_${TIME}
  (?:moved?|changed?|rescheduled?|postponed?|swap(?:ped)?)_(?:.*_)?from_${WHEN}
  ${TIME}_(?:[ecmp][sd]?t|gmt|utc|bst|ces?t|eastern|central|pacific|(?:uk|us|their)_time)`);
// A number that belongs to no word: "Friday at 3 30", "12 3pm".
const STRAY_NUMBER = `${WHEN},? ${NUMBER}(?=$|[,.]| ${TAKEN})|${NUMBER}[ -]+${TIME}|${WHEN}[-/:.]\\d+`;

// With no time read, these may be one.
const UNREAD_TIME = `${NUMBER} (?:on )?${TAKEN}|${DAY},? ${NUMBER}|(?:at|${UNTIL}) ${NUMBER}|${NUMBER_START}\\d\\d?(?:[-:.;]\\d\\d?[a-z]*| ?[ap][mn]\\w?)`;
// With no full date read, these may say which week or month is meant.
const UNREAD_PERIOD = anyOf(`(?<!\\b(?:for|about)_)(?:next|last)_(?:week|month|year|term)
  (?:in|of|early|mid|late|next|to|through)_${MONTH} (?:in|during|over)_(?:the_)?(?:half[-_]term|holidays)
  ${DAY},?_(?!may)${MONTH}`);
// With no day read, these may be one.
const UNREAD_DAY =
  anyOf(`this_(?:week|month|year|term) next end_of_(?:the_)?(?:week|month|term) weekend
  some_?(?:time|day) soon (?:christmas|xmas)_(?:day|eve) boxing_day new_year'?s_(?:day|eve)
  (?:mother|father|valentine)'?s_day bank_holiday half[-_]term (?:first|last)_day
  (?:on|at|after|before)_(?:christmas|xmas|easter|halloween|thanksgiving|\\S+_birthday)`);
const UNREAD_DATE = `\\d\\d?${ORDINAL}(?! ${RANKED_THING})|(?!may|mar)${MONTH}|in (?:\\S+ ){1,3}${UNIT}`;
// An end that no reader could place: "until Christmas".
const UNREAD_END = anyOf(`(?:untill?|till?)_\\w+ for_(?:a_few|several)_${UNIT}
  (?:all|for_the(?:_rest_of_the)?)_(?:week|weekend|month|term|summer|year)`);

const BESIDE_DATE = new RegExp(
  `(?<=${START}${DATE_NUMBER} (?:of )?)[a-z]+|[a-z]+(?= ${DATE_NUMBER}${END}(?![.:-]\\d))`,
  'g',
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
  return (
    [REPEAT, MODIFIER, STRAY_NUMBER, UNREAD_END].some((pattern) => contains(rest, pattern)) ||
    (repeats && contains(rest, REPEAT_LIMIT)) ||
    (!hasTime && contains(rest, UNREAD_TIME)) ||
    (!hasDate && contains(rest, UNREAD_PERIOD)) ||
    (!hasDay && contains(nameless, `${UNREAD_DAY}|${UNREAD_DATE}`)) ||
    (!hasDay && contains(folded, NAMED_DAY)) ||
    hasMisspelling(nameless, folded)
  );
}
