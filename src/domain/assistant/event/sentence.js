import { comparable, tidy } from '../../../utils/text';

/** What stands in `rest` for each character that a reader has taken. */
export const MARK = { day: '\x01', time: '\x02', other: '\x03', titleWord: '\x04' };
export const TAKEN = '[\x01-\x03]';

// Ranges, since Babel expands Unicode property escapes into tables of many kilobytes.
const WORD_CHARACTER = '[a-z0-9\\u00df-\\u1fff\\u3040-\\ud7ff]';
export const START = `(?<!${WORD_CHARACTER})`;
export const END = `(?!${WORD_CHARACTER})`;

// Invisible characters, the T that joins an ISO date to its time, and the join in "sat10am".
const WORD_BREAK = /[\x00-\x1f\u200b]|(?<=\d-\d\d)t(?=\d\d:)|(?<=[a-z]{3})(?=\d[\d.:]{0,4}[ap]m)/gi;

export const hasWord = (text) => new RegExp(WORD_CHARACTER, 'i').test(text);

/** Lower case, with plain letters, apostrophes and dashes. Every character keeps its position. */
export const fold = (text) =>
  text
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/[‐-―−]/g, '-')
    .replace(/(?<=\d);(?=\d\d)/g, ':')
    .replace(/[A-Z\u00c0-\u1fff]/g, (letter) => {
      const plain = comparable(letter);
      return plain.length === 1 ? plain : letter;
    });

/**
 * A sentence being read: `typed` as the user spelt it, `folded` for matching, and `rest`, in which
 * marks cover what readers have taken, so that no word is read twice.
 */
export function sentenceOf(text) {
  const typed = tidy(text.replace(WORD_BREAK, ' '));
  const folded = fold(typed);
  return { typed, folded, rest: folded };
}

export function cover(sentence, from, to, mark) {
  sentence.rest = sentence.rest.slice(0, from) + mark.repeat(to - from) + sentence.rest.slice(to);
}

/** Whether the pattern occurs as whole words. */
export const contains = (text, pattern) => new RegExp(`${START}(?:${pattern})${END}`).test(text);

/**
 * Covers each whole-word match and lists what `read` makes of its groups, with its position `at`.
 * A match for which `read` gives nothing stays in the sentence.
 */
export function take(sentence, mark, pattern, read = () => ({})) {
  const matches = [...sentence.rest.matchAll(new RegExp(`${START}(?:${pattern})${END}`, 'g'))];
  return matches.flatMap((match) => {
    const [text, ...groups] = match;
    const found = read(...groups);
    if (!found) return [];
    cover(sentence, match.index, match.index + text.length, mark);
    return [{ ...found, at: match.index }];
  });
}
