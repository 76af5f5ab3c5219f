const ZERO_WIDTH_SPACE = /[\u200b\u2060]/g;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** One line with single spaces, and accents in their composed form. */
export const tidy = (text) =>
  text.normalize('NFC').replace(ZERO_WIDTH_SPACE, '').replace(/\s+/g, ' ').trim();

/** A form in which texts that differ only in case, spacing or accents are equal. */
export const comparable = (text) =>
  tidy(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** "1 event", "2 events". */
export const counted = (count, noun, plural = `${noun}s`) =>
  `${count < 1000 ? count : count.toLocaleString('en')} ${count === 1 ? noun : plural}`;

/** "A", "A and B", "A, B and C". */
export const listed = (names) =>
  names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** The message for a text that is longer than `limit` characters, if it is. */
export function lengthProblem(label, text, limit) {
  // An emoji counts once, though it takes two code units.
  const isTooLong = text.length > limit * 2 || [...text].length > limit;
  return isTooLong ? `${label} can have at most ${counted(limit, 'character')}.` : undefined;
}

/** The message for a one-line text that is empty or too long, if it is. */
export const lineProblem = (label, text, limit) =>
  VISIBLE.test(text) ? lengthProblem(label, tidy(text), limit) : `${label} cannot be empty.`;

export const byteLength = (text) => new TextEncoder().encode(text).length;
