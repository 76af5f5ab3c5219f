import { TEXT_SIZES } from '../../config/theme';

const { large, body, small, caption } = TEXT_SIZES;
const FONT_SIZES = [20, large, body, small, caption];
const LETTER_WIDTH = 0.56;
const LINE_HEIGHT = 1.2;

/** East Asian characters and emoji are wide, and a line can break after any of them. */
const WORDS = /[\u2e80-\uffff]|[^\s\u2e80-\uffff]+/g;

function countLines(words, lettersPerLine) {
  let lines = 1;
  let used = -1;
  for (const { length } of words) {
    // A letter to spare, since a word of wide letters would be broken.
    if (length + 1 > lettersPerLine) return Infinity;
    used += length + 1;
    if (used > lettersPerLine) [lines, used] = [lines + 1, length];
  }
  return lines;
}

/** Cards are all one size, so a title takes the largest text that fits its box, on so many `lines`. */
export function fitTitle(title, { width, height, largest = Infinity }) {
  const words = title.match(WORDS) ?? [];
  const linesAt = (size) => Math.floor(height / (size * LINE_HEIGHT));
  const fits = (size) => countLines(words, width / (size * LETTER_WIDTH)) <= linesAt(size);
  const fontSize = FONT_SIZES.find((size) => size <= largest && fits(size)) ?? caption;
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT, lines: linesAt(fontSize) };
}
