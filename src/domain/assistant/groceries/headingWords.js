// The words that lists are sorted by: aisles, shops, days and meals.
import { anyOf } from '../../../utils/patterns';
import { tidy } from '../../../utils/text';
import { MONTH, WEEKDAY } from '../event/words';

const AISLES = Object.entries({
  produce: 'produce fruits? veg veggies vegetables greengrocers?',
  dairy: 'dairy',
  bakery: 'bakery bakers?',
  meat: 'meats? butchers? poultry fishmongers?',
  pantry: 'pantry (?:store_?)?cupboard tins tinned cans canned dry baking snacks spices condiments',
  frozen: 'frozen freezer',
  drinks: 'drinks beverages booze',
  household: 'house(?:hold)? cleaning laundry toiletries bathroom pharmacy chemist',
  other: 'others? misc extras?',
}).map(([category, words]) => ({
  category,
  words: anyOf(words),
  mention: new RegExp(`\\b${anyOf(words)}\\b`),
}));

const SHOP = anyOf(`tesco sainsburys? asda aldi lidl waitrose morrisons co-?op m&s iceland boots b&q
  costco walmart target kroger trader_joes whole_foods woolies coles supermarket market hardware`);
const PLACE = anyOf('fridge chilled deli baby pets? home garden kitchen kids school');
const OCCASION = anyOf(`${WEEKDAY} today tomorrow week(?:ly|end)? breakfast lunch(?:es)? dinners?
  party`);
const LIST = anyOf(`shop(?:ping)? grocer(?:y|ies) list to_(?:buy|get) needed essentials urgent
  optional (?:un)?checked completed`);
const FILLER = anyOf(
  'my our the this next for from big packed fresh food foods goods items aisle section store run',
);

const AISLE = AISLES.map(({ words }) => words).join('|');
const HEADING_WORD = `(?:${AISLE}|${SHOP}|${PLACE}|${OCCASION}|${LIST})`;
const PHRASE = `(?:${FILLER} )*${HEADING_WORD}(?: (?:${FILLER}|${HEADING_WORD}))*`;
// One side of "Dairy & eggs" or "Fish and meat" can be any word.
const PAIR = `(?:\\w+ (?:and|&) )?${PHRASE}(?:(?: and | ?[&/+] ?)\\w+)?`;
const HEADING_WORDS = new RegExp(`^(?:${PAIR}|(?:\\w+ ){1,3}list(?: for .*)?)$`);
const LONGEST_HEADING = 60;
const DATE = new RegExp(`\\d\\S*(?: ${MONTH}\\b)?|\\b${MONTH} \\d\\S*`, 'g');

/** A heading's words alone, without its date or its decoration. */
const wordsOf = (text) =>
  tidy(
    text
      .toLowerCase()
      .replace(DATE, '')
      .replace(/['’]/g, '')
      .replace(/[^a-z&/+-]| -/g, ' '),
  );

export const isHeadingText = (text) =>
  text.length < LONGEST_HEADING && HEADING_WORDS.test(wordsOf(text));

/** The category that a heading names, if any. Of two, as in "Frozen veg", the later aisle wins. */
export function aisleOf(heading) {
  const words = wordsOf(heading);
  return AISLES.findLast(({ mention }) => mention.test(words))?.category;
}
