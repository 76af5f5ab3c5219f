import { anyOf } from '../../../utils/patterns';
import { tidy } from '../../../utils/text';
import { cover, END, fold, MARK, START, TAKEN } from './sentence';

// Where a name is an ordinary word: "we will be late", "May half term", "St James".
const NOT_BEFORE = anyOf('i we you he she it they st saint aunt auntie aunty uncle');
const NOT_AFTER = anyOf('be have need not half[-_]term bank_holiday');
// "Harry's mum" is not ours.
const PARENT = anyOf('m[uo]m(?:my)? dad(?:dy)?');
const NAME_START = `${START}(?<!\\b${NOT_BEFORE} |'s (?=${PARENT}${END}))`;

const LIST_SIGN = /^(?:, ?| ?[&+/] ?|,? and | )$/;
const BREAK = `(?:${TAKEN}|[,:;()-])`;
const ENDS_AT_BREAK = new RegExp(`(?:^|${BREAK}) ?(?:for )?$`);
const STARTS_AT_BREAK = new RegExp(`^ ?(?:$|[.!]|${BREAK}|(?:on|at|from|this) ${TAKEN})`);

// A title needs the name before these: "Zoe's birthday", "Dad away", "Mum takes Max to judo".
const NEEDS_OWNER = anyOf(`birthday b-?day \\d+(?:st|nd|rd|th) party friends? teacher mum mom dad
  house parents wedding anniversary turn`);
const NEEDS_SUBJECT = anyOf(`to at in on and & is are was will needs? away off out home back
  birthday b-?day turns? go(?:es|ing)? tak(?:es|ing) pick(?:s|ing) drop(?:s|ping) collect(?:s|ing)
  driv(?:es|ing) gets? comes? flies leaves arrives starts works plays visits meets sees`);
// And after these: "pick up Zoe", "lunch with Mum".
const NEEDS_OBJECT = anyOf(`with w/ to from and & of at on in by re about without up off collect
  fetch get take drop pick call ring phone text meet see visit help drive bring wake ask tell remind
  feed bath pickup (?:present|gift|card|cake|flowers|party|wait)s?_for`);

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Each member's full name, and the first name too where it is theirs alone. Longest first. */
function spellingsOf(members) {
  const full = members.map(({ id, name }) => ({ id, name: fold(tidy(name)) }));
  const first = full.map(({ id, name }) => ({ id, name: name.split(' ')[0] }));
  const isUnique = ({ name }) => first.filter((other) => other.name === name).length === 1;
  return [...full, ...first.filter(isUnique)]
    .filter(({ name }) => name)
    .sort((a, b) => b.name.length - a.name.length);
}

function findMentions(text, members) {
  const mentions = [];
  for (const { id, name } of spellingsOf(members)) {
    const pattern = `${NAME_START}${escaped(name)}('s?|s)?${END}(?! ${NOT_AFTER}${END})`;
    for (const { 0: words, 1: ending, index: from } of text.matchAll(new RegExp(pattern, 'g'))) {
      const to = from + words.length;
      const isFree = mentions.every((other) => to <= other.from || from >= other.to);
      if (isFree) mentions.push({ id, from, to, isOwner: Boolean(ending) });
    }
  }
  return mentions.sort((a, b) => a.from - b.from);
}

/** Joins "Zoe, Max and Dad" into one stretch of text. */
function listsOf(text, mentions) {
  const lists = [];
  for (const mention of mentions) {
    const last = lists.at(-1);
    const continues = last && LIST_SIGN.test(text.slice(last.to, mention.from));
    lists.push(continues ? { ...mention, from: lists.pop().from } : mention);
  }
  return lists;
}

/** The stretch that the title can do without, if any. */
function removablePart(text, { from, to, isOwner }) {
  const [before, after] = [text.slice(0, from), text.slice(to)];
  const isLast = STARTS_AT_BREAK.test(after);
  if (new RegExp(`${START}${NEEDS_OBJECT} $`).test(before)) return undefined;
  if (isLast && !isOwner) return [before.endsWith(' for ') ? from - 4 : from, to];
  if (!ENDS_AT_BREAK.test(before) || isLast) return undefined;
  if (isOwner && before.endsWith(' for ')) return undefined;
  if (new RegExp(`^ ${isOwner ? NEEDS_OWNER : NEEDS_SUBJECT}${END}`).test(after)) return undefined;
  return [from, to + (/^ (?:has|have)(?: got)?(?: an?| to)?(?= )/.exec(after)?.[0].length ?? 0)];
}

/** The ids of the members who are named. Takes the names that the title does not need. */
export function readMembers(sentence, members) {
  const text = sentence.rest;
  const mentions = findMentions(text, members);
  for (const list of listsOf(text, mentions)) {
    const part = removablePart(text, list);
    if (part) cover(sentence, ...part, MARK.other);
  }
  return members.map(({ id }) => id).filter((id) => mentions.some((named) => named.id === id));
}
