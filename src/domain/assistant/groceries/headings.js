// A heading gives the lines under it a category, or says that they are not to be bought.
import { anyOf } from '../../../utils/patterns';
import { categoryOf } from './categoryOf';
import { asks, refuses } from './chat';
import { isListed, listsSeveral, namesItem } from './lookup';

// Of two aisles in one heading, as in "Frozen veg", the first here wins.
const AISLES = {
  frozen: 'frozen freezer',
  produce: 'produce fruit fruits veg veggies vegetables',
  dairy: 'dairy',
  bakery: 'bakery',
  meat: 'meat butcher',
  pantry: 'pantry cupboard tins tinned canned baking snacks',
  drinks: 'drinks beverages',
  household: 'household cleaning laundry toiletries pharmacy',
};
const HEADING_WORD = anyOf(`${Object.values(AISLES).join(' ')} fridge chilled deli fish pets other
  tesco sainsbury asda aldi lidl boots costco walmart target market s \\w+day week weekly party
  shop shopping grocery groceries list to buy for this and fresh goods food`);
const KNOWN_HEADING = new RegExp(`^\\W*(?:${HEADING_WORD}\\b\\W*)+$`, 'i');
const ALWAYS_HEADING = /^#+ |^[*=-]{2}.+[*=-]{2}$|^(?:ingredients|serves \d|for the )/i;
const STEPS = /^(?:method|instructions|directions|steps)$/i;
const ALSO_NEED = /^(?:we |i )?(?:also )?need\b/i;
const BOUGHT = /^(?:already )?(?:have|got|bought|done)$/i;

const aisleOf = (heading) =>
  Object.keys(AISLES).find((aisle) =>
    new RegExp(`\\b${anyOf(AISLES[aisle])}\\b`, 'i').test(heading),
  );

const leadsBullets = (line, next) =>
  next?.hasBullet && (!line.hasBullet || next.indent > line.indent);

/** Whether a line without a colon is a heading. "Fruit" and "Tacos" may be things to buy. */
function isBareHeading(line, next, sectionAbove, hasBulletGroups) {
  const { text, typed, startsGroup } = line;
  if (ALWAYS_HEADING.test(typed) || STEPS.test(text)) return true;
  if (!next || line.isDone || asks(text) || /^\d|,/.test(text)) return false;
  const isKnown = KNOWN_HEADING.test(text);
  if (leadsBullets(line, next)) return hasBulletGroups || isKnown || !isListed(text);
  if (!isKnown || line.hasBullet || !(startsGroup || sectionAbove)) return false;
  const fitsNext = aisleOf(text) === categoryOf(next.text, aisleOf(text));
  return fitsNext || !namesItem(text) || (startsGroup && sectionAbove);
}

/** The two parts of "Frozen: berries, peas" or "Veg - leeks". "Milk: 2 pints" has no label. */
function splitLabel(text) {
  const [, label, sign, rest] = /^([^:,]+?)(:(?!\d)| - ) ?(.*)/.exec(text) ?? [];
  if (!label) return undefined;
  const leadsItems = !rest || listsSeveral(rest) || (namesItem(rest) && !namesItem(label));
  return KNOWN_HEADING.test(label) || (sign === ':' && leadsItems) ? [label, rest] : undefined;
}

/**
 * The lines, each with its own `heading` taken out of its `text`, and the `section` that it is in.
 * A section lasts until an empty line, and a recipe's steps until "Also need" or a heading.
 */
export function underHeadings(lines) {
  const hasBulletGroups = lines.filter((line, at) => leadsBullets(line, lines[at + 1])).length > 1;
  let section;
  let isAfterHeading = false;
  return lines.map((line, at) => {
    const endsSteps = ALSO_NEED.test(line.text) || KNOWN_HEADING.test(line.text.split(':')[0]);
    if (section?.isSteps && !endsSteps) return { ...line, section };
    const isBare = isBareHeading(line, lines[at + 1], section, hasBulletGroups);
    const [label, rest] = splitLabel(line.text) ?? (isBare ? [line.text, ''] : []);
    if (section?.isSteps || (line.startsGroup && !isAfterHeading)) section = undefined;
    isAfterHeading = rest === '';
    if (!label) return { ...line, section };

    const heading = label.replace(/^[#*= ]+|[*= -]{1,9}$/g, '');
    const [isSteps, isBought] = [STEPS.test(heading), BOUGHT.test(heading)];
    const isRefused = refuses(heading) && !isBought;
    const own = { aisle: aisleOf(heading), isSteps, isBought, isRefused };
    section = isAfterHeading || isSteps ? own : undefined;
    // A heading with a colon needs no row, unless it heads nothing or may be a thing to buy.
    const hasColon = line.text.startsWith(`${label}:`);
    const isLeftOut = hasColon && (rest || lines[at + 1]) && (own.aisle || !namesItem(label));
    return { ...line, section: own, heading: isLeftOut ? '' : heading, text: rest };
  });
}
