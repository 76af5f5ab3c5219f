// A heading gives the lines under it a category, or says that they are not to be bought.
import { isAmount } from '../../../utils/amounts';
import { anyOf } from '../../../utils/patterns';
import { WEEKDAY } from '../event/words';
import { categoryOf } from './categoryOf';
import { asks, refuses } from './chat';
import { isListed, namesItem } from './lookup';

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
}).map(([category, words]) => ({ category, words: new RegExp(`\\b${anyOf(words)}\\b`, 'i') }));

// The other words that headings are made of: shops, places, occasions and the list itself.
const WORD = anyOf(`${AISLES.map(({ words }) => words.source).join(' ')} ${WEEKDAY}
  tesco sainsbury.?s asda aldi lidl waitrose morrisons co-?op costco walmart target (?:super)?market
  fridge chilled deli fish baby kids pets? today tomorrow week(?:ly|end)? lunch(?:es)? dinner party
  shop(?:ping)? grocer(?:y|ies) list to_(?:buy|get) my our the this for from big fresh goods aisle`);
const HEADING_WORDS = new RegExp(`^(?:${WORD}(?: |$))+(?:(?:and|&) \\w+)?$|^\\w+ list\\b`, 'i');
const RECIPE_FACT = anyOf('serves makes yields? (?:prep|cook|total)(?:_time)?');
const RECIPE_PART = new RegExp(
  `^(?:ingredients\\b|for [^,:]+$|to serve$|${RECIPE_FACT}:? \\d)`,
  'i',
);
const SPOONFUL = /[\d¼-¾] ?(?:tsp|tbsp|teaspoon|tablespoon|cup)s?\b/i;
const STEPS = /^(?:method|instructions|directions|steps)$/i;
const ALSO_NEED = /^(?:(?:we|i|also|and|oh) )+need\b/i;
const BOUGHT = /^(?:(?:we|i|already) )*(?:have|got|bought|done|checked|completed)(?: already)?$/i;
const MARKUP = /^#+ |^[*_=-]+ ?[^*_=]+[*_=]+$|^--.*--$/;
const LABELLED = /^(?:([^:]+(?=:$)|[^:,]{1,40}):(?!\d)|([^:,]{1,40}?) [-–—] ) ?(.*)/;

const wordsOf = (text) => text.replace(/^[^\p{L}\d]+|[^\p{L}\d)]{1,20}$/gu, '');
const isKnown = (text) => [HEADING_WORDS, STEPS, BOUGHT].some((one) => one.test(wordsOf(text)));
const leadsBullets = (line, next) =>
  next?.hasBullet && (!line.hasBullet || next.indent > line.indent);

/** Of two aisles, as in "Frozen veg", the later in the table wins. */
const aisleOf = (heading) => AISLES.findLast(({ words }) => words.test(heading))?.category;

/** Whether a line without a colon is a heading. "Fruit" and "Tacos" may be things to buy. */
function isBareHeading(lines, index, { isInSection, hasGroups }) {
  const [line, next] = [lines[index], lines[index + 1]];
  const text = wordsOf(line.text);
  if (MARKUP.test(line.typed) || RECIPE_PART.test(text) || STEPS.test(text)) return true;
  if (!next || line.isDone || /^\d|,/.test(text) || asks(text)) return false;
  if (leadsBullets(line, next)) return hasGroups || isKnown(text) || !isListed(text);
  if (line.hasBullet) return false;
  const startsGroup = index === 0 || line.isAfterGap;
  if (startsGroup && hasGroups) return true;
  if (isKnown(text)) {
    const aisle = aisleOf(text);
    const fitsNext = aisle && !isKnown(next.text) && categoryOf(next.text, aisle) === aisle;
    // Any two of these signs will do.
    return [fitsNext, startsGroup || isInSection, !namesItem(text)].filter(Boolean).length > 1;
  }
  if (index > 0) return false;
  const isRecipe = lines.length > 3 && lines.some((one) => SPOONFUL.test(one.text));
  return RECIPE_PART.test(next.text) || (isRecipe && !isListed(text));
}

/** The "Frozen" of "Frozen: berries, peas", but not the "Milk" of "Milk: 2 pints". */
function splitLabel(text) {
  const [, beforeColon, beforeDash, rest] = LABELLED.exec(text) ?? [];
  const label = beforeColon ?? beforeDash;
  if (!label || isAmount(rest) || (asks(label) && namesItem(label))) return undefined;
  const itemCount = rest.split(',').filter((part) => namesItem(part)).length;
  const leadsItem = !rest || asks(label) || refuses(label) || (itemCount > 0 && !namesItem(label));
  const hasColon = Boolean(beforeColon);
  return isKnown(label) || itemCount > 1 || (hasColon && leadsItem)
    ? { label, rest, hasColon }
    : undefined;
}

/** Whether the note has several groups of lines, and each starts like a heading. */
function isGrouped(lines) {
  const leaders = lines.filter((line, at) => leadsBullets(line, lines[at + 1]));
  const firsts = lines.filter((line, at) => at === 0 || line.isAfterGap);
  const isSpacedOut = firsts.length * 2 > lines.length;
  const isHeaded = firsts.every(({ text }) => isKnown(text) || !namesItem(text));
  return leaders.length > 1 || (firsts.length > 1 && !isSpacedOut && isHeaded);
}

function sectionUnder(heading) {
  const isBought = BOUGHT.test(heading);
  const isRefused = !isBought && refuses(heading);
  return { aisle: aisleOf(heading), isSteps: STEPS.test(heading), isBought, isRefused };
}

/**
 * The lines, each with the `section` that it is in. A line's own `heading` is taken out of its
 * `text`. It is left out altogether if it ends in a colon, heads something and is nothing to buy.
 */
export function underHeadings(lines) {
  const hasGroups = isGrouped(lines);
  let section;
  let isAfterHeading = false;
  return lines.map((line, index) => {
    const hasEnded = section?.isSteps
      ? ALSO_NEED.test(line.text)
      : line.isAfterGap && !isAfterHeading;
    if (hasEnded) section = undefined;
    const layout = { isInSection: Boolean(section), hasGroups };
    const bare = isBareHeading(lines, index, layout) ? line.text : '';
    const { label = bare, rest = '', hasColon } = splitLabel(line.text) ?? {};
    isAfterHeading = Boolean(label) && !rest;
    const isStep = section?.isSteps && !isKnown(label) && !asks(label);
    if (!label || isStep) return { ...line, section };

    const own = sectionUnder(wordsOf(label));
    section = isAfterHeading || own.isSteps ? own : undefined;
    const isLeftOut = hasColon && (rest || lines[index + 1]) && (own.aisle || !namesItem(label));
    const heading = isLeftOut ? '' : label.replace(/^[#*_ ]+|[*_ -]{1,20}$/g, '');
    return { ...line, section: own, heading, text: rest };
  });
}
