// Where one item ends and the next begins, when a comma or an "and" could mean either.
import { isAmount } from '../../../utils/amounts';
import { anyOf } from '../../../utils/patterns';
import { categoryOf } from './categoryOf';
import { isListed } from './lookup';

const QUALITY = anyOf(`\\w+[^e]ed finely roughly thinly lightly freshly beaten optional
  large medium small ripe red green white brown whole(?:meal)? semi fresh frozen
  \\w+less full_fat free_range and \\d+ lbs?\\.?`);
const ONLY_QUALITIES = new RegExp(`^${QUALITY}(?:[ -]${QUALITY}){0,4}$`, 'i');
const REMARK = /^(?:for|to|or|not|if|at|in|with|about|cut|plus|zest|the .* ones?)\b| removed$/i;
const FLAVOURED = /^(?!milk|bread)\w*[^s] and \w+ (?:crisps|pizza|soup|pie|juice)$/i;
const AND = /( (?:and|&|\+|\/) )(?![^(]*\))/i;

/** The "red" of "red and green peppers". */
const lacksItem = (text) => ONLY_QUALITIES.test(text) && !isListed(text);

/** Whether the text after a comma says more about that item: "2 pints", "finely chopped". */
export function isRemark(text, item) {
  if (REMARK.test(text) || lacksItem(text) || lacksItem(item)) return true;
  // "Semi skimmed" describes milk and "2 loaves" counts bread, but elsewhere they are items.
  const mayBeItem = ONLY_QUALITIES.test(text) || /^\d+ loa(?:f|ves)$/i.test(text);
  return mayBeItem ? categoryOf(text) === categoryOf(item) : isAmount(text);
}

/** "eggs and bread" is two items; "salt and pepper" and "cheese and onion crisps" are one. */
export function splitAtAnd(text) {
  const [first, ...rest] = text.split(AND);
  const items = [first];
  for (let at = 0; at < rest.length; at += 2) {
    const [sign, right] = [rest[at], rest[at + 1]];
    const word = items.at(-1).split(' ').at(-1);
    const isOneName =
      isListed(word + sign + right.split(' ')[0]) || FLAVOURED.test(`${word} and ${right}`);
    items.push(isOneName || lacksItem(items.at(-1)) ? items.pop() + sign + right : right);
  }
  return items;
}
