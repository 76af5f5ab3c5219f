import { tidy } from '../../../utils/text';

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// A heading starts a line, even where the line end is lost: "Veg: leeks. Meat: ham".
const NEXT_HEADING = /[.;,] (?=[A-Z][\w &]{1,20}: )/;
const INVISIBLE = /[\0\u200e\u200f]/g;
const LINK = /https?:\/\/\S+/g;
// What a chat app puts before a copied message: "[16/06/2027, 09:12] Sam: ".
const SENDER = /^(?:\[[\d/.:, apm-]{4,25}\]|[\d/.]{6,10},? [\d: apm]{4,11} -) [^:]{1,40}: /i;
const SYMBOL = /[ *+>·•‣⁃‐-―■-◿☐-☒✅✓-✘❌➔-➿→⬜\ufe0f\uf0a7\uf0b7-]/.source;
const CHECKBOX = /\[ ?[x✓✔]? ?\]|\([ x]?\)|[xo] (?=[a-z]{2})/.source;
const NUMBERING = /\(?\d{1,3}[.)](?!\d)|\d{1,3} - (?!\d)|[a-z]\) /.source;
const BULLET = new RegExp(`^(?:${SYMBOL}|${CHECKBOX}|${NUMBERING})+`, 'i');
const TICK = /[✓✔✅☑☒]|[[(] ?x|^x /i;
const SAID_DONE =
  / ?(?:[✓✔✅☑]\ufe0f?|(?:\(|- )(?:done|bought|(?:already )?(?:got|have)(?: it| some)?)\)?)$/i;
const STRUCK = /^~+([^~]+)~+$/;

/** A line or an item without its bullet, number or tick, and whether those mark it as done. */
export function readMarks(typed) {
  const bullet = BULLET.exec(typed)?.[0] ?? '';
  const rest = typed.slice(bullet.length).trim();
  const text = rest.replace(STRUCK, '$1').replace(SAID_DONE, '');
  return { text, hasBullet: bullet !== '', isDone: TICK.test(bullet) || text !== rest };
}

/** "1. tea 2. sugar" is two lines that have lost their line end. */
const splitNumbered = (line) =>
  /^\d+[.)] /.test(line) ? line.split(/[ ,;](?=\d{1,3}[.)] )/) : [line];

/** The lines of a note that hold something: as `typed`, with their layout and their marks. */
export function linesOf(note) {
  const lines = note
    .replace(INVISIBLE, '')
    .replace(LINK, '')
    .split(LINE_END)
    .flatMap((line) => line.split(NEXT_HEADING))
    .flatMap(splitNumbered);
  return lines.flatMap((line, index) => {
    const typed = tidy(line).replace(SENDER, '');
    const marks = readMarks(typed);
    const layout = { indent: line.search(/\S/), isAfterGap: lines[index - 1]?.trim() === '' };
    return marks.text ? [{ ...marks, ...layout, typed }] : [];
  });
}
