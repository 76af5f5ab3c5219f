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
  return { words: wordsOf(title), mayGoOn: Boolean(more), isDone: Boolean(tick), category };
}

function isSameItem({ title, isDone }, wanted) {
  const words = wordsOf(title).slice(0, wanted.mayGoOn ? wanted.words.length : undefined);
  return words.join() === wanted.words.join() && isDone === wanted.isDone;
}

/** Each note of a set as `{ text, got, isSplitRightly, found }`, where `found` pairs up items. */
export const scoreNotes = (set) =>
  [...withoutComments(set).matchAll(/(.+?)\n=> ([^\n]+)\n+/gs)].map(([, text, labels]) => {
    const wanted = labels.split('; ').map(labelledItem);
    const got = categorizeItems(text);
    const found = wanted.flatMap((label) => {
      const item = got.find((one) => isSameItem(one, label));
      return item ? [{ ...item, isPlacedRightly: item.category === label.category }] : [];
    });
    const isSplitRightly = got.length === wanted.length && found.length === wanted.length;
    return { text, got, isSplitRightly, found };
  });
