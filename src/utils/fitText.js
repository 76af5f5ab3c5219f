// Works out how text wraps, since measuring every title on screen would cost a second layout.
import { LETTERS_BY_WIDTH } from '../config/fontWidths';

const LINE_HEIGHT = 1.16;

/** Points left over on each line, for platforms that round their letters' widths up. */
const SLACK = 2;

const EMS = new Map(
  Object.entries(LETTERS_BY_WIDTH).flatMap(([width, letters]) =>
    [...letters].map((letter) => [letter, width / 100]),
  ),
);

/** Generous widths for other alphabets, and for ideographs and emoji. */
const unlistedEms = (letter) => (letter < '\u2190' ? 0.7 : 1.25);

function emsOf(text) {
  let ems = 0;
  for (const letter of text) {
    ems += EMS.get(letter) ?? EMS.get(letter.normalize('NFD')[0]) ?? unlistedEms(letter);
  }
  return ems;
}

/** The width that a text needs on one line. */
export const textWidth = (text, size) => Math.ceil(emsOf(text) * size) + SLACK;

export const wordsOf = (text) => text.split(/\s+/);

/** The words' widths. One that is longer than a line is parted after its hyphens. */
const partWidths = (words, lineEms) =>
  words.flatMap((word) => {
    const ems = emsOf(word);
    return ems > lineEms ? word.match(/[^-]*-+|[^-]+|^$/g).map(emsOf) : ems;
  });

function wrap(words, lineEms) {
  const wrapped = { lines: 0, widest: 0, breaksWord: false };
  let used = Infinity;
  for (const ems of partWidths(words, lineEms)) {
    used += EMS.get(' ') + ems;
    if (used > lineEms) {
      // Where a word is broken, up to a letter's width of each line stays empty.
      wrapped.lines += ems > lineEms ? Math.ceil(ems / Math.max(1, lineEms - 1)) : 1;
      wrapped.breaksWord ||= ems > lineEms;
      used = ems;
    }
    wrapped.widest = Math.max(wrapped.widest, used);
  }
  return wrapped;
}

/**
 * A text at the first of `sizes` at which it `isWhole` in the room: on the lines that there are,
 * with no word broken. Failing that, at the last. Gives its `size`, `lineHeight` and `lines`, and
 * the `width` and `height` that it takes.
 */
export function fitText(text, { width, height = Infinity, mostLines = Infinity }, sizes) {
  const words = wordsOf(text);
  let fit;
  for (const size of sizes) {
    const lineHeight = Math.round(size * LINE_HEIGHT);
    const wrapped = wrap(words, (width - SLACK) / size);
    const room = Math.min(mostLines, Math.floor(height / lineHeight));
    const lines = Math.max(1, Math.min(wrapped.lines, room));
    fit = {
      text: words.join(' '),
      size,
      lineHeight,
      lines,
      width: Math.min(width, Math.ceil(wrapped.widest * size) + SLACK),
      height: lines * lineHeight,
      isWhole: !wrapped.breaksWord && wrapped.lines <= room,
    };
    if (fit.isWhole) break;
  }
  return fit;
}
