import { tidy } from '../../../utils/text';
import { namesItem } from './lookup';

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// A heading or a number starts a line, even where the line end is lost: "Veg: leeks. Meat: ham".
const NEXT_HEADING = /[.;,] (?=[A-Z][\w &]{1,20}: )/;
const NEXT_NUMBER = /[ ,;](?=\d{1,3}[.)] )/;
const NUMBERED_RUN = /^1[.)] .* 2[.)] |^\d+[.)] .*[,;] ?\d+[.)] /;
const INVISIBLE = /[\0\ufeff\u200e\u200f]/g;
// A link, or what a chat app puts before a copied message: "[16/06/2027, 09:12] Sam: ".
const ATTACHMENT =
  /https?:\/\/\S+|^(?:\[[\d/.:, apm-]{4,25}\]|[\d/.]{6,10},? [\d: apm]{4,11} -) [^:]{1,40}: /gi;
const SYMBOL = /[ *+>·•‣⁃‐-―■-◿☐-☒✅✓-✘❌➔-➿→⬜\ufe0f\uf0a7\uf0b7-]/.source;
const CHECKBOX = /\[ ?[x✓✔]? ?\]|\([ x]?\)/.source;
const NUMBERING = /\(?\d{1,3}[.)](?!\d)|[a-z]\) /.source;
const BULLET = new RegExp(`^(?:${SYMBOL}|${CHECKBOX}|${NUMBERING})+`, 'i');
// These may be part of an item, as in "X ray film" and "6 - eggs".
const LETTER_BULLET = /^[xo] /i;
const DASHED_NUMBER = /^\d{1,3} - (?!\d)/;
const TICK = /[✓✔✅☑☒x](?!\) )|\(x/i;
const TICK_AT_END = / ?[✓✔✅☑]\ufe0f?$/;
const SAID_DONE =
  /(?:\(|- )(?:done|bought|not needed|don.?t need|(?:already )?(?:got|have)(?: it| some)?)\)?$/i;
const STRUCK = /^~+([^~]+)~+$/;

/** A line or an item without its bullet, number or tick, and whether it is marked as done. */
export function readMarks(typed, bullet = BULLET.exec(typed)?.[0] ?? '') {
  const rest = typed.slice(bullet.length).trim();
  const text = rest.replace(STRUCK, '$1').replace(TICK_AT_END, '');
  const isDone = TICK.test(bullet) || text !== rest || SAID_DONE.test(text);
  return { text, hasBullet: bullet !== '', isDone };
}

/** The lines of a note, with their layout and their marks. Links and senders are `attachments`. */
export function linesOf(note) {
  const lines = note
    .replace(INVISIBLE, '')
    .split(LINE_END)
    .flatMap((line) => line.split(NEXT_HEADING))
    .flatMap((line) => (NUMBERED_RUN.test(line) ? line.split(NEXT_NUMBER) : line));
  const texts = lines.map(tidy);
  const isLettered = texts.filter((text) => LETTER_BULLET.test(text)).length > 1;
  const isDashed = ['1 - ', '2 - '].every((start) => texts.some((text) => text.startsWith(start)));
  return texts.flatMap((text, index) => {
    const attachments = text.match(ATTACHMENT) ?? [];
    const typed = tidy(text.replace(ATTACHMENT, ' '));
    const letter = LETTER_BULLET.exec(typed)?.[0];
    const number = isDashed ? DASHED_NUMBER.exec(typed)?.[0] : undefined;
    const marks = readMarks(typed, letter && (isLettered || namesItem(typed)) ? letter : number);
    const layout = { indent: lines[index].search(/\S/), startsGroup: !texts[index - 1] };
    return marks.text || attachments.length > 0 ? { ...marks, ...layout, typed, attachments } : [];
  });
}
