// Items with no comma between them, which only the word lists can tell apart.
import { isPlural } from '../../../utils/plurals';
import { isListed, namesItem, stemsOf } from './lookup';
import { lacksItem } from './remarks';

const AND = /( (?:and|&|\+|n|plus) (?![^(]*\))| ?\/ ?(?=[a-z]{3})(?![^(]*\)))/i;
const STARTS_ITEM = /^(?:an? |the |\d)/i;
const PARTS_OF_A_FRUIT = /^(?:zest|juice) \S+ (?:zest|juice)\b/i;
const LONGEST_RUN = 40;

// Products that are named after what is in them: "cheese and onion crisps".
const FLAVOURED = new Set(
  stemsOf(`crisps chips pizza soup squash juice smoothie pie pasty quiche sauce sausages tortellini
    ravioli stuffing dip dressing yogurt yoghurt cookies bagels chocolate bars tea vinegar cake
    pringles crackers porridge muffins pasta`),
);
const NO_FLAVOUR = new Set(stemsOf('milk bread butter pasta rice coffee wine beer'));

const endsFlavoured = (text) => FLAVOURED.has(stemsOf(text.split(' for ')[0]).at(-1));

function areOneItem(left, sign, right) {
  const [last, words] = [left.toLowerCase().split(' ').at(-1), right.split(' ')];
  if (isListed(`${last}${sign}${words[0]}`)) return true;
  if (PARTS_OF_A_FRUIT.test(last + sign + right)) return true;
  if (isPlural(last)) return false;
  const isFlavour =
    words.length > 1 &&
    !STARTS_ITEM.test(right) &&
    endsFlavoured(right) &&
    !NO_FLAVOUR.has(stemsOf(last)[0]);
  return isFlavour || lacksItem(left);
}

/** "eggs and bread" is two items; "salt and pepper" and "red and green apples" are one. */
export function splitAtAnd(text) {
  const [first, ...rest] = text.split(AND);
  const items = [first];
  for (let at = 0; at < rest.length; at += 2) {
    const [left = first, sign, right] = [rest[at - 1], rest[at], rest[at + 1]];
    items.push(areOneItem(left, sign, right) ? items.pop() + sign + right : right);
  }
  return items;
}

/** "milk eggs orange juice bread" is four items; "chicken noodle soup" is one. */
export function splitAtSpaces(text) {
  const words = text.split(' ');
  if (words.length > LONGEST_RUN) return [text];
  const items = [];
  while (words.length > 0) {
    const size = [3, 2, 1].find((count) => isOneName(words.slice(0, count)));
    if (!size) return [text];
    items.push(words.splice(0, size).join(' '));
  }
  return items.length > 2 ? items : [text];
}

function isOneName(words) {
  if (/^\d/.test(words.at(-1))) return false;
  if (isListed(words.join(' '))) return true;
  const [first, second] = words;
  if (words.length !== 2 || isPlural(first.toLowerCase()) || !isListed(second)) return false;
  if (!namesItem(first)) return true;
  const isPart = endsFlavoured(second) || !namesItem(second, { isSure: true });
  return isPart && !NO_FLAVOUR.has(stemsOf(first)[0]);
}
