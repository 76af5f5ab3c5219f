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

/**
 * Generous widths for what the device draws in a font of its own: Greek, Hebrew and Arabic, then
 * the scripts of South and East Asia, and emoji.
 */
function unlistedEms(letter) {
  if (/[\u0300-\u036f\u200d\ufe0f]/.test(letter)) return 0;
  if (letter >= '\u0900') return 1.3;
  return letter === letter.toLowerCase() ? 0.8 : 1;
}

function emsOf(text) {
  let ems = 0;
  for (const letter of text) {
    ems += EMS.get(letter) ?? EMS.get(letter.normalize('NFD')[0]) ?? unlistedEms(letter);
  }
  return ems;
}

/** The width that a text needs on one line. */
export const textWidth = (text, size) => Math.ceil(emsOf(text) * size) + SLACK;

/** Android rounds a font size up to whole pixels, so text must be measured at this size. */
export const drawnSize = (size, pixelRatio) => Math.ceil(size * pixelRatio) / pixelRatio;

export const lineHeightOf = (size) => Math.round(size * LINE_HEIGHT);

/** iOS takes all of a short line's height from its top. This style gives accents and emoji their room back. */
export const accentRoom = (size) => ({ paddingTop: size / 4, marginTop: -size / 4 });

const wordsOf = (text) => text.trim().split(/\s+/);

/** A line may break after a hyphen, and after each ideograph or kana. */
const partsOf = (word) => word.match(/[^-\u3040-\u9fff]*(?:-+|[\u3040-\u9fff])|.+|^$/g);

/** The narrowest line on which no word of a text is broken. */
export const longestWordWidth = (text, size) =>
  Math.max(
    ...wordsOf(text)
      .flatMap(partsOf)
      .map((part) => textWidth(part, size)),
  );

/** The words' widths. One that is longer than a line is taken in parts. */
const partWidths = (words, lineEms) =>
  words.flatMap((word) => {
    const ems = emsOf(word);
    return ems > lineEms ? partsOf(word).map(emsOf) : ems;
  });

/** The number of `lines`, the ems of the `widest`, and the first line on which a word is `broken`. */
function wrap(words, lineEms) {
  const wrapped = { lines: 0, widest: 0, broken: Infinity };
  let used = Infinity;
  for (const ems of partWidths(words, lineEms)) {
    used += EMS.get(' ') + ems;
    if (used > lineEms) {
      if (ems > lineEms) wrapped.broken = Math.min(wrapped.broken, wrapped.lines + 1);
      // Where a word is broken, up to a letter's width of each line stays empty.
      wrapped.lines += ems > lineEms ? Math.ceil(ems / Math.max(1, lineEms - 1)) : 1;
      used = ems;
    }
    wrapped.widest = Math.max(wrapped.widest, used);
  }
  return wrapped;
}

/**
 * A text at the first of `sizes` at which it `isWhole` in the room: on the lines that there are,
 * with no word broken. Failing that, at the last. Gives its `size`, `lineHeight` and `lines`, and
 * the `width` and `height` that it takes. With `cutsLongWords` the lines end at a word that is too
 * long for one, so that `numberOfLines` cuts it with an ellipsis.
 */
export function fitText(text, room, sizes) {
  const { width, height = Infinity, mostLines = Infinity, cutsLongWords } = room;
  const words = wordsOf(text);
  let fit;
  for (const size of sizes) {
    const lineHeight = lineHeightOf(size);
    const wrapped = wrap(words, (width - SLACK) / size);
    const linesFree = Math.min(mostLines, Math.floor(height / lineHeight));
    const linesWanted = cutsLongWords ? Math.min(wrapped.lines, wrapped.broken) : wrapped.lines;
    const lines = Math.max(1, Math.min(linesWanted, linesFree));
    fit = {
      text: words.join(' '),
      size,
      lineHeight,
      lines,
      width: Math.min(width, Math.ceil(wrapped.widest * size) + SLACK),
      height: lines * lineHeight,
      isWhole: wrapped.broken === Infinity && wrapped.lines <= linesFree,
    };
    if (fit.isWhole) break;
  }
  return fit;
}
