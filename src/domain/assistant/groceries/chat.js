// The words of a message that are said to the reader, around the things to buy.
import { anyOf } from '../../../utils/patterns';
import { refersBack } from './itemBounds';
import { namesItem } from './lookup';

const SUBJECT = anyOf(`(?:i|we|you|u|he|she|they)(?:'(?:m|s|re|ve|ll|d))? (?:it|that|there)'s`);
const COURTESY = anyOf(`please pls plz thanks?(?:_you)? thx ta cheers xx+ love_(?:you|u)`);
const GREETING = anyOf(
  'hi hey hiya hello morning ok(?:ay)? oh sorry yes no love babe hun mum dad x',
);
const ASKING = anyOf(`(?:can|could|would|will)_(?:you|u|we|someone)(?:_please|_also)?_[a-z]+(?:_up)?
  get(?!_well) grab(?!_bag) buy pick_up fetch add bring(?:_home)? don't_forget forgot remember needs? wants?
  do_with out_of (?:low|short)_on finished the_last(?:_of)? (?:there's|have|got)_no no(?=_.*_left)
  (?:shops?|store)_for if_(?:they|you)_(?:have|see)`);
const REFUSING = anyOf(`(?:don't|do_not)_(?:get|buy|need|want|bother) no_need not_needed
  already_(?:have|got|bought) (?:i|we)(?:'ve)?_(?:still_)?(?:have|got|bought)(?!_(?:no|to|run)_)
  (?:fine|ok|good)_(?:for|on) (?:got|have)_(?:plenty|loads|enough)`);
const COOKING = anyOf(
  `(?:pre)?heat add mix whisk stir pour melt bake cook fry boil simmer chop serve`,
);
const OPENING = anyOf(
  `oh and also plus then maybe otherwise just please some any more the another a_few`,
);
const CLOSING =
  anyOf(`${COURTESY} x too as_well again left today tonight later on_(?:the|y?o?ur)_way.*
  (?:if|when|while)_${SUBJECT}_.* (?:from|at|to|on)_the_(?:shop|store|list).* (?:is|are)_running_\\w+`);

/** Apostrophes may be curly or left out. */
const pattern = (source, flags = 'i') => new RegExp(source.replace(/'/g, "['’]?"), flags);

const NEW_CLAUSE = `(?:${SUBJECT}|${ASKING}|${OPENING}|don't)\\b`;
/** Where a second clause starts within a sentence: "get milk and we need tea". */
export const NEXT_CLAUSE = pattern(
  ` and (?=${NEW_CLAUSE})| (?=oh and |(?:but|so|as|because|cos) ${NEW_CLAUSE})`,
);
const REQUEST = pattern(`(?<!\\S)${ASKING}(?: me| us)?(?::? |$)`, 'gi');
const REFUSAL = pattern(`\\b${REFUSING}\\b`);
const OPENING_WORDS = pattern(`^(?:${OPENING}(?: |$))+`);
const CLOSING_WORDS = pattern(`(?<! for)(?: ${CLOSING}){1,4}[^a-z\\d)]{0,20}$`);
const MESSAGE = pattern(`^(?:also|oh) |\\b${COURTESY}\\W{0,20}$`);
const STATEMENT = pattern(`^(?:(?:but|so|as|because|cos|if|when) )?(?!its |well |ill )${SUBJECT} `);
const PLEASANTRY = pattern(
  `^(?:(?:${GREETING}|${COURTESY}|[😀-🙏👍❤]+\ufe0f?)(?: |$)){1,5}$`,
  'iu',
);
const TALK = pattern(`^(?:hi|hey|thanks) |(?<!\\S|thank )(?:${SUBJECT}|is|are|was|me)(?!\\S)`);
const COOKING_STEP = pattern(
  `^${COOKING} ${anyOf('the it all everything together for until in')} `,
);

/** What follows a bracket or a dash is a remark on an item. */
const beforeRemark = (text) => text.split(/\(| [-–—] /)[0];

/** The "can you get " of "can you get milk". In "milk - get two" the item has come already. */
function requestOf(text) {
  let request = '';
  for (const { 0: words, index } of beforeRemark(text).matchAll(REQUEST)) {
    if (namesItem(text.slice(request.length, index))) break;
    request = text.slice(0, index + words.length);
  }
  return request;
}

export const refuses = (text) => REFUSAL.test(beforeRemark(text));
export const asks = (text) => requestOf(text) !== '' && !refuses(text);
export const isCookingStep = (text) => COOKING_STEP.test(text);

/** Whether the text is mere talk, such as "see you later" or "I'm making curry". */
const isTalk = (text) =>
  STATEMENT.test(text) ||
  PLEASANTRY.test(text) ||
  (TALK.test(beforeRemark(text)) && !namesItem(text));

/** A clause of a message in three: "can you get some ", "milk" and " please". */
function splitRequest(text) {
  const request = requestOf(text);
  const before = request + (OPENING_WORDS.exec(text.slice(request.length))?.[0] ?? '');
  const rest = ` ${text.slice(before.length)}`;
  const after = CLOSING_WORDS.exec(rest)?.[0] ?? '';
  return [before, rest.slice(1, rest.length - after.length), after];
}

function readSentence(clauses, isMessage) {
  let isRefused = false;
  let isAboutShopping = !isMessage;
  return clauses.flatMap(({ text, isDone }, at) => {
    // "No eggs" asks for eggs, unless it goes on "we have plenty".
    const saysNo = refuses(text) || (/^not? /i.test(text) && refuses(clauses[at + 1]?.text ?? ''));
    isRefused = saysNo || (isRefused && !asks(text) && !/^(?:just|only|but) /i.test(text));
    if (isRefused) return { kind: 'aside', text };

    const [before, wanted, after] = isMessage ? splitRequest(text) : ['', text, ''];
    isAboutShopping ||= wanted !== text || namesItem(text);
    if (isTalk(wanted) || (!isAboutShopping && text.includes(' '))) {
      return { kind: namesItem(text) ? 'aside' : 'chat', text };
    }
    if (refersBack(before + wanted)) return { kind: 'item', text };
    const chat = (words) => ({ kind: 'chat', text: words });
    return [chat(before), { kind: 'item', text: wanted, isDone }, chat(after)];
  });
}

/**
 * All the words of a line's sentences as pieces of `{ kind, text }`: an "item", the "chat" around
 * it, or an "aside" that does not ask for what it names. Only a message has its clauses cut.
 */
export function readSentences(sentences) {
  const isMessage = sentences
    .flat()
    .some(({ text }) => asks(text) || refuses(text) || MESSAGE.test(text));
  return sentences.flatMap((clauses) => readSentence(clauses, isMessage));
}
