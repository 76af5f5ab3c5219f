// Holds the helpers against labelled sets. Each file's head says how its labels are written.
import { categorizeItems } from '../../src/domain/assistant/categorizeItems';
import { parseEvent } from '../../src/domain/assistant/parseEvent';
import { comparable } from '../../src/utils/text';
import { describeDraft, table } from './drafts';

const MEMBERS = ['Mum', 'Dad', 'Zoe', 'Leo', 'Mia'].map((name) => ({ id: name, name }));
const UNCLEAR = '?';
const IGNORED_IN_TITLES = new Set([
  ...MEMBERS.map(({ name }) => comparable(name)),
  ...'s a an the and for has is to'.split(' '),
]);

const withoutComments = (text) => text.replace(/^\/\/.*\n/gm, '');

const wordsOf = (text) => comparable(text).match(/[a-z\d]+/g) ?? [];

function judgeSentence(label, got) {
  if (!got) return label === UNCLEAR ? 'rightly refused' : 'refused';
  const [wanted, found] = [label, got].map((line) => {
    const [title, ...facts] = line.split(' | ');
    const words = wordsOf(title).filter((word) => !IGNORED_IN_TITLES.has(word));
    return [...words, ...facts].join();
  });
  return wanted === found ? 'understood' : 'misread';
}

/** Each sentence of a set as `{ text, label, got, isClear, verdict }`. */
export const scoreSentences = (set) =>
  table(withoutComments(set)).map(([text, label]) => {
    const options = { now: new Date(2027, 5, 16, 9), members: MEMBERS, dayFirst: true };
    const got = describeDraft(parseEvent(text, options));
    return { text, label, got, isClear: label !== UNCLEAR, verdict: judgeSentence(label, got) };
  });

function labelledItem(label) {
  const [, tick, title, more, category] = /^(✓ )?(.+?)(…)? @(\w+)$/.exec(label);
  return { title, mayGoOn: Boolean(more), isDone: Boolean(tick), category };
}

const withoutVagueAmount = (title) => title.replace(/^an? (few |couple of )?/, '');

/** Each labelled item that was found, with whether it `isPlacedRightly`. */
function findItems(got, wanted, asCompared = (title) => title) {
  return wanted.flatMap((label) => {
    const words = wordsOf(asCompared(label.title));
    const item = got.find(({ title, isDone }) => {
      const own = wordsOf(asCompared(title)).slice(0, label.mayGoOn ? words.length : undefined);
      return own.join() === words.join() && isDone === label.isDone;
    });
    return item ? [{ ...item, isPlacedRightly: item.category === label.category }] : [];
  });
}

/**
 * Each note of a set as `{ text, got, found, isSplitRightly, isExact }`. "A few sage leaves" and
 * "sage leaves" are the same item, but not the same words.
 */
export const scoreNotes = (set) =>
  [...withoutComments(set).matchAll(/(.+?)\n=> ([^\n]+)\n+/gs)].map(([, text, labels]) => {
    const wanted = labels.split('; ').map(labelledItem);
    const got = categorizeItems(text);
    const isAll = (items) => got.length === wanted.length && items.length === wanted.length;
    const found = findItems(got, wanted, withoutVagueAmount);
    return {
      text,
      got,
      found,
      isSplitRightly: isAll(found),
      isExact: isAll(findItems(got, wanted)),
    };
  });
