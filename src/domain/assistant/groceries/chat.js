// Tells the things to buy from the words of a message around them.
import { anyOf } from '../../../utils/patterns';
import { namesItem } from './lookup';

const ASKING = anyOf(`get(?!_well) grab(?!_bag) buy pick_up don't_forget needs? out_of low_on
  have_no`);
const REFUSING = anyOf(`(?:don't|do_not)_(?:get|buy|need) no_need not_needed
  (?:already|we|we've)_(?:have|got|bought)(?!_no_|_run_)`);
const SUBJECT = anyOf(`i i'm i've we we're we've you they it's there's`);
const COURTESY = anyOf('hi hey hello love ok please pls thanks thank_you cheers x+');

/** Apostrophes may be curly or left out. */
const pattern = (source) => new RegExp(source.replace(/'/g, "['’]?"), 'i');
// What follows a bracket or a dash is a remark on an item, as in "milk - get two".
const REQUEST = pattern(`^(?:[^(-]* )?${ASKING}(?: me| us)?(?: |$)`);
const REFUSAL = pattern(`^[^(-]*\\b${REFUSING}\\b`);
const OPENING = /^(?:(?:oh|and|also|maybe|just|some|any|more) )+/i;
const CLOSING = pattern(`(?: (?:${COURTESY}|too|as well|on (?:the|your) way(?: home)?)){1,4}$`);
const TALK = pattern(`^${SUBJECT} |^(?:${COURTESY}(?: |$))+$`);

/** The "can you get " of "can you get milk". In "tea if you can get it" the item has come already. */
function requestOf(text) {
  const request = REQUEST.exec(text)?.[0] ?? '';
  return namesItem(request) ? '' : request;
}

export const refuses = (text) => REFUSAL.test(text);
export const asks = (text) => requestOf(text) !== '' && !refuses(text);
export const isChatty = (text) => asks(text) || refuses(text) || / please$/i.test(text);
export const isCookingStep = (text) => /^(?:(?:pre)?heat|mix|whisk|stir|bake|fry) the /i.test(text);

/** A clause in three: "can you get some ", "milk" and " please". */
function splitRequest({ text, isDone }) {
  const rest = text.slice(requestOf(text).length).replace(OPENING, '');
  const item = rest.replace(CLOSING, '');
  const [before, after] = [text.slice(0, text.length - rest.length), rest.slice(item.length)];
  return [{ text: before }, { text: item, isItem: !TALK.test(item), isDone }, { text: after }];
}

/** A sentence's clauses as pieces of `{ text, isItem }`. A refusal lasts until a request. */
export function readSentence(clauses, isMessage) {
  if (!isMessage) return clauses.map((clause) => ({ ...clause, isItem: !TALK.test(clause.text) }));
  let intent;
  return clauses.flatMap((clause) => {
    if (refuses(clause.text) || /^no /i.test(clause.text)) intent = 'refusing';
    else if (asks(clause.text) || OPENING.test(clause.text)) intent = 'asking';
    const isWanted = intent ? intent === 'asking' : namesItem(clause.text);
    return isWanted ? splitRequest(clause) : { text: clause.text };
  });
}
