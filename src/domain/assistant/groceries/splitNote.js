import { tidy } from '../../../utils/text';
import { isListed } from './lookup';

const LINE_END = /[\n\r\v\f\u0085\u2028\u2029]/;
// An item runs over brackets and decimal commas, up to a comma, a semicolon or a bullet.
const ITEM = /(?:\([^()]*\)|\[[^[\]]*\]|\d,(?=\d)|[^,;•，])+/g;
const MARKERS =
  /^(?:[ *+>·‣⁃‐-―■-◿☐-☒✅✓-✘❌➔-➿→⬜\ufe0f\uf0a7\uf0b7-]|\[[ x✓✔]?\]|\([ x]?\)|\(?\d{1,3}[.)](?!\d)|\d{1,3} - |[a-z]\) )+/i;
const HEADING =
  /^(?:#+ )?(?:shopping(?: list)?|grocer(?:ies|y list)|to buy|produce|fruit(?: (?:and|&) veg)?|veg(?:etables)?|dairy|bakery|meat|pantry|frozen|drinks|household|other): ?/i;
const QUANTITY =
  /^(?:x ?\d+|\d[\d.,]* ?(?:x|k?g|m?l|lbs?|oz|pints?|lit(?:re|er)s?|gallons?|packs?|tins?|cans?|dozen))$/i;
const CONTENT = /[^ .,:;_=~#!?()[\]"']/;

const withoutMarkers = (text) => text.replace(MARKERS, '').trim();

/** "eggs and bread" closes a list with two items; "salt and pepper" is one. */
function closingItems(text) {
  const item = text.replace(/^(?:and|&) /i, '');
  const parts = item.split(/ (?:and|&) /i);
  const arePair = parts.length === 2 && parts.every(isListed) && !isListed(item);
  return arePair ? parts : [item];
}

function itemsOf(line) {
  const items = [];
  for (const part of withoutMarkers(tidy(line)).replace(HEADING, '').match(ITEM) ?? []) {
    const item = withoutMarkers(part);
    // "milk, 2 pints" is one item.
    if (items.length > 0 && QUANTITY.test(item)) items.push(`${items.pop()}, ${item}`);
    else if (CONTENT.test(item)) items.push(item);
  }
  return items.length > 1 ? [...items.slice(0, -1), ...closingItems(items.at(-1))] : items;
}

/** The items of a pasted note, without bullets, checkboxes, numbering or aisle headings. */
export const splitNote = (text) =>
  text
    .replace(/[\0\u200b\u200e\u200f\u2060]/g, '')
    .split(LINE_END)
    .flatMap(itemsOf);
