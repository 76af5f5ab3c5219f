// Holds the helpers against labelled sets. Each file's head says how its labels are written.
import { categorizeItems } from '../../src/domain/assistant/categorizeItems';
import { parseEvent } from '../../src/domain/assistant/parseEvent';
import { startsTicked } from '../../src/domain/shopping/notePreview';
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

/** Each sentence of a set as `{ isClear, verdict }`. */
const scoreSentences = (set) =>
  table(withoutComments(set)).map(([text, label]) => {
    const options = { now: new Date(2027, 5, 16, 9), members: MEMBERS, dayFirst: true };
    const got = describeDraft(parseEvent(text, options));
    return { isClear: label !== UNCLEAR, verdict: judgeSentence(label, got) };
  });

const phraseOf = (text) => ` ${wordsOf(text).join(' ')} `;

function labelledItem(label) {
  const [, tick, title, more, category] = /^(✓ )?(.+?)(…)? @(\w+)$/.exec(label);
  return { phrase: phraseOf(title), mayGoOn: Boolean(more), isWanted: !tick, category };
}

/** A note's labelled `items`, each with the row that holds it, and the `rows` of its preview. */
function scoreNote(text, labels) {
  const rows = categorizeItems(text).map((row) => ({ ...row, phrase: phraseOf(row.title) }));
  const items = labels.split('; ').map(labelledItem);
  const holds = (row, item) => row.phrase.includes(item.phrase);
  const isExactly = (row, { phrase, mayGoOn }) =>
    mayGoOn ? row.phrase.startsWith(phrase) : row.phrase === phrase;
  return {
    items: items.map((item) => {
      const ownRow = rows.find((row) => isExactly(row, item));
      return { ...item, ownRow, row: ownRow ?? rows.find((row) => holds(row, item)) };
    }),
    rows: rows.map((row) => ({
      isRight: startsTicked(row) === items.some((item) => item.isWanted && holds(row, item)),
    })),
  };
}

const share = (figure, all, counts) => ({
  figure,
  of: all.length,
  percent: Number(((100 * all.filter(counts).length) / all.length).toFixed(1)),
});

/** The figures that docs/helpers.md states, each as `{ figure, of, percent }`. */
export function scoreHelpers(sentenceSet, noteSet) {
  const sentences = scoreSentences(sentenceSet);
  const clear = sentences.filter(({ isClear }) => isClear);
  const notes = [...withoutComments(noteSet).matchAll(/(.+?)\n=> ([^\n]+)\n+/gs)].map(
    ([, text, labels]) => scoreNote(text, labels),
  );
  const items = notes.flatMap((note) => note.items);
  const rows = notes.flatMap((note) => note.rows);
  return [
    share('Sentences misread', sentences, ({ verdict }) => verdict === 'misread'),
    share('Clear sentences understood', clear, ({ verdict }) => verdict === 'understood'),
    share('Items within some row', items, (item) => item.row),
    share('Items alone in a row, word for word', items, (item) => item.ownRow),
    share('Items in the labelled category', items, (item) => item.row?.category === item.category),
    share('Rows ticked or unticked rightly', rows, (row) => row.isRight),
    share('Notes with every tick right', notes, (note) => note.rows.every((row) => row.isRight)),
  ];
}
