// Text between commas that is no item, but says more about one.
import { anyOf } from '../../../utils/patterns';
import { isAmount } from '../../../utils/amounts';
import { categoryOf } from './categoryOf';
import { isListed, namesItem } from './lookup';

const PARTICIPLE = '[a-z]{2,20}[^e\\W]ed';
const ADVERB = anyOf('finely roughly thinly thickly coarsely freshly lightly very extra');
const QUALITY = anyOf(`${PARTICIPLE} ${ADVERB} beaten torn ground optional large medium small big
  ripe red green yellow black blue navy pink white brown whole semi organic fresh frozen cold soft
  plain mild mature lean greek wholemeal any (?:bone|skin|seed)(?:less|[-_](?:in|on))
  (?:full|low)[-_]fat [a-z]+[-_]free free[-_]range room_temperature urgent(?:ly)? lots loads
  non[-_]\\w+`);

const pattern = (source) => new RegExp(source, 'i');
const ONLY_QUALITIES = pattern(`^${QUALITY}(?:(?: and | or |[ /-])${QUALITY}){0,5}$`);
const DESCRIPTION = pattern(`^${QUALITY} (?:${QUALITY}|and|or|if|into|in|to|for|then)\\b| only$`);
const ENDS_WITH_QUALITY = pattern(`\\b${QUALITY}$`);
const STARTS_REMARK = pattern(
  `^${anyOf(`for to or not at in with without about like such_as cut plus_(?:extra|more) preferably
    ideally whichever whatever size age e\\.?g (?:juice|zest)_(?:and|only)(?!.*_of_)`)}\\b`,
);
const PART_SET_ASIDE = pattern(` ${anyOf('removed discarded picked reserved separated')}\\b`);
const REFERS_BACK = pattern(
  '^(?:(?:not )?the|any) .*\\b(?:ones?|kind|sort|brand|stuff)\\b|^\\(.*\\)$',
);

/** Whether the text can only be about an earlier item, even on a line of its own: "the big one". */
export const refersBack = (text) => REFERS_BACK.test(text);

/** Whether the text says more about that item: "2 large", "finely chopped", "big tub". */
export function isRemark(text, item) {
  if (STARTS_REMARK.test(text) || PART_SET_ASIDE.test(text)) return true;
  if (isBareAmount(text.replace(ENDS_WITH_QUALITY, ''))) return true;
  // "Semi skimmed" describes milk, but after bread it is an item.
  if (ONLY_QUALITIES.test(text)) return !isListed(text) || categoryOf(text) === categoryOf(item);
  if (namesItem(text, { isSure: true })) return false;
  const [first, ...others] = text.replace(/^(?:the|an?) /i, '').split(' ');
  const isPackSize = ONLY_QUALITIES.test(first) && isAmount(`1 ${others.join(' ')}`);
  return isPackSize || DESCRIPTION.test(text);
}

/** "2 loaves" is an amount, and an item as well. */
export const isBareAmount = (text) => isAmount(text) && !/(?:loaf|loaves|rolls?)$/i.test(text);

/** Whether the text stops before its item: "2 lbs boneless", the "red" of "red and green". */
export function lacksItem(text) {
  const before = text.replace(ENDS_WITH_QUALITY, '');
  return isBareAmount(text) || (before !== text && !namesItem(before, { isSure: true }));
}
