import { comparable } from '../../../utils/text';
import { ignoringPlural } from '../../../utils/plurals';
import { FOOD_WORDS, WEAK_WORDS } from './foodWords';
import { OTHER_WORDS } from './otherWords';

const LONGEST_PHRASE = 4;

/** One form for a word's singular and plural, and for "brocoli" and "broccoli". */
const stemOf = (word) => ignoringPlural(word).replace(/([^aeiou])\1(?=..)/g, '$1');

/** The stems of a text's words. A bracket, a comma, a colon or a spaced dash becomes ",". */
export const stemsOf = (text) =>
  (
    comparable(text)
      .replace(/['’]/g, '')
      .replace(/&/g, ' and ')
      .replace(/[([,:–—]| - /g, ',')
      .match(/7up|[a-z]+|,/g) ?? []
  ).map(stemOf);

let index;

function buildIndex() {
  const entries = new Map();
  for (const lists of [WEAK_WORDS, FOOD_WORDS, OTHER_WORDS]) {
    for (const [category, items] of Object.entries(lists)) {
      const entry = { category, isWeak: lists === WEAK_WORDS };
      for (const item of items.split(/\s+/)) {
        entries.set(item.split('-').map(stemOf).join(''), entry);
      }
    }
  }
  return entries;
}

/** The longest listed phrase that starts at `from`, as `{ category, isWeak, to }`. */
export function phraseAt(stems, from) {
  index ??= buildIndex();
  let longest;
  let key = '';
  for (let to = from + 1; to <= Math.min(stems.length, from + LONGEST_PHRASE); to += 1) {
    key += stems[to - 1];
    const entry = index.get(key);
    if (entry) longest = { category: entry.category, isWeak: entry.isWeak, to };
  }
  return longest;
}

/** Whether the whole text is one listed item. */
export function isListed(text) {
  const stems = stemsOf(text);
  return phraseAt(stems, 0)?.to === stems.length;
}

/** Whether a listed item is named anywhere in the text. To be sure, a weak word is not enough. */
export function namesItem(text, { isSure = false } = {}) {
  const stems = stemsOf(text);
  return stems.some((_, from) => {
    const phrase = phraseAt(stems, from);
    return phrase && !(isSure && phrase.isWeak);
  });
}

/** Whether the text names items on both sides of a comma. */
export const listsSeveral = (text) =>
  text.split(',').filter((part) => namesItem(part, { isSure: true })).length > 1;
