// Where one item ends and the next begins, when a comma or an "and" could mean either.
import { isAmount, splitAmount } from '../../../utils/amounts';
import { anyOf } from '../../../utils/patterns';
import { isPlural } from '../../../utils/plurals';
import { categoryOf } from './categoryOf';
import { isListed, namesItem } from './lookup';

const QUALITY =
  anyOf(`[a-z]{2,20}[^e\\W]ed (?:fine|rough|thin|thick|coarse|fresh|light)ly very extra
  beaten torn ground optional large medium small big ripe red green yellow black blue pink white brown
  whole(?:meal)? semi organic fresh frozen cold soft plain mild mature lean greek any urgent lots
  (?:bone|skin|seed)(?:less|[-_](?:in|on)) (?:full|low)[-_]fat [a-z]+[-_]free free[-_]range non[-_]\\w+`);
const REMARK_WORD =
  anyOf(`for to or not if at in with without about like cut plus preferably ideally
  size age zest_and_juice$ room_temperature`);
const FLAVOURED = anyOf(`crisps chips pizza soup squash juice pie quiche sauce sausages dip dressing
  yogh?urts? cookies bagels bars tea vinegar cake muffins pasta tortellini`);

const pattern = (source) => new RegExp(source, 'i');
const ONLY_QUALITIES = pattern(`^${QUALITY}(?:(?: and | or |[ /-])${QUALITY}){0,5}$`);
const STARTS_WITH_QUALITY = pattern(`^(?:the |an? )?${QUALITY} (?:${QUALITY}|and|or|into|in)\\b`);
const ENDS_WITH_QUALITY = pattern(`\\b${QUALITY}$`);
const REMARK = pattern(`^${REMARK_WORD}\\b| (?:removed|only)$`);
const REFERS_BACK = /^(?:(?:not )?the|any) .*\b(?:ones?|kind|sort|brand)\b|^\(.*\)$/i;
const ENDS_FLAVOURED = pattern(` ${FLAVOURED}$`);
const NO_FLAVOUR = /^(?:milk|bread|butter|pasta|rice|coffee|wine|beer)$/i;
const AND = /( (?:and|&|\+) | ?\/ ?(?=[a-z]{3}))(?![^(]*\))/i;
const LONGEST_RUN = 40;

/** Whether the text can only be about an earlier item, even on a line of its own: "the big one". */
export const refersBack = (text) => REFERS_BACK.test(text);

/** Whether the text stops before its item: "2 lbs boneless", the "red" of "red and green". */
function lacksItem(text) {
  const before = text.replace(ENDS_WITH_QUALITY, '');
  return before !== text && !namesItem(before, { isSure: true });
}

/** Whether the text after a comma says more about that item: "2 large", "finely chopped". */
export function isRemark(text, item) {
  if (REMARK.test(text) || (/^\d[^,]*$/.test(item) && lacksItem(item))) return true;
  // "2 cups" is an amount of flour, but an item after paper plates or after "2 cloves garlic".
  if (isAmount(text.replace(ENDS_WITH_QUALITY, ''))) {
    const isItem = splitAmount(item).amount || categoryOf(text) === categoryOf(item);
    return !namesItem(text) || !(isItem || /(?:loaf|loaves|rolls?)$/i.test(text));
  }
  // "Semi skimmed" describes milk, but after bread it is an item.
  if (ONLY_QUALITIES.test(text)) return !isListed(text) || categoryOf(text) === categoryOf(item);
  const isPackSize = isAmount(text.replace(/^(?:the |an? )?(?:big|large|small) /i, '1 '));
  return isPackSize || (STARTS_WITH_QUALITY.test(text) && !namesItem(text, { isSure: true }));
}

function areOneItem(left, sign, right) {
  const last = left.toLowerCase().split(' ').at(-1);
  if (isListed(last + sign + right.split(' ')[0]) || lacksItem(left)) return true;
  if (last === 'zest' || /^zest\b/i.test(right)) return true;
  const isFlavour = !isPlural(last) && !NO_FLAVOUR.test(last) && !/^(?:an? |the |\d)/i.test(right);
  return isFlavour && ENDS_FLAVOURED.test(right);
}

/** "eggs and bread" is two items; "salt and pepper" and "cheese and onion crisps" are one. */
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
  if (words.length > LONGEST_RUN || /\d/.test(text)) return [text];
  const items = [];
  while (words.length > 0) {
    const size = [3, 2, 1].find((count) => isOneName(words.slice(0, count)));
    if (!size) return [text];
    items.push(words.splice(0, size).join(' '));
  }
  return items.length > 2 ? items : [text];
}

function isOneName(words) {
  const name = words.join(' ');
  if (isListed(name)) return true;
  const [first, second] = words;
  if (words.length !== 2 || isPlural(first.toLowerCase()) || !isListed(second)) return false;
  const isPart = ENDS_FLAVOURED.test(name) || !namesItem(second, { isSure: true });
  return !namesItem(first) || (isPart && !NO_FLAVOUR.test(first));
}
