// Estimates how text wraps, since measuring every title on screen would cost a second layout.

const LINE_HEIGHT = 1.12;
const SPACE_WIDTH = 0.27;

/** Nunito Bold's letter widths in ems, near enough. */
function emsOf(word) {
  let ems = 0;
  for (const letter of word) {
    if ("iljtfrI.,:'’·".includes(letter)) ems += 0.33;
    else if ('mwMW'.includes(letter) || letter > '\u2e80') ems += 0.92;
    else ems += letter >= 'A' && letter <= 'Z' ? 0.66 : 0.56;
  }
  return ems;
}

/** The lines that words of these widths take; Infinity if one is wider than a line. */
function countLines(wordWidths, lineWidth) {
  let lines = 1;
  let used = 0;
  for (const width of wordWidths) {
    if (width > lineWidth) return Infinity;
    if (used + width > lineWidth) [lines, used] = [lines + 1, 0];
    used += width + SPACE_WIDTH;
  }
  return lines;
}

/**
 * The largest of `sizes` at which a text fits a box whole, as `{ size, lineHeight, lines, isWhole }`.
 * If none does, the smallest, on as many lines as help.
 */
export function fitText(text, width, height, sizes) {
  const wordWidths = text.split(' ').map(emsOf);
  let fit;
  for (const wanted of sizes) {
    const size = Math.min(wanted, height);
    const lineHeight = Math.min(size * LINE_HEIGHT, height);
    const room = Math.floor(height / lineHeight);
    const needed = countLines(wordWidths, width / size);
    fit = {
      size,
      lineHeight,
      lines: Math.min(needed, room, wordWidths.length),
      isWhole: needed <= room,
    };
    if (fit.isWhole) break;
  }
  return fit;
}
