import { comparable } from '../../../utils/text';
import { phraseAt, stemsOf } from './lookup';

const setOf = (words) => new Set(stemsOf(words));

// What follows these describes the item: "tuna in olive oil", "carrots for the soup".
const REMARK_LEAD = setOf(', for with without in from not or if to');
const TAIL_LEAD = setOf(', a');
const FROZEN = setOf('frozen');
const PRESERVED = setOf('tinned canned jarred dried pickled');
// These say less: a tin can hold paint as well as peaches.
const PACKED = setOf('tin can jar instant powder powdered granules');
const GROUND = setOf('ground crushed');
const MIX = setOf('mix');
const FRESH = setOf('fresh');
const FRESH_KINDS = { tuna: 'meat', sardine: 'meat', oregano: 'produce', pea: 'produce' };
const BRACKETED_AMOUNT = /\(\d[^()]*\)/g;
// "Pepper" is the spice, unless it is counted or described: "2 peppers", "red pepper".
const SPICE_PEPPER = /(?:^|tsp |tbsp |spoons? |pinch (?:of )?)pepper(?:$|,| to taste)/;
const PERISHABLE = ['produce', 'dairy', 'bakery', 'meat', 'frozen'];

/**
 * The phrase that names the item. English puts it last ("chocolate milk", "milk chocolate"), and
 * of the phrases that end there the longest counts ("almond butter").
 */
function headOf(stems) {
  let head;
  let from = 0;
  for (; from < stems.length; from += 1) {
    if (head && from >= head.to && REMARK_LEAD.has(stems[from])) break;
    const phrase = phraseAt(stems, from);
    const isBetter = phrase && (!head || (phrase.to > head.to && (head.isWeak || !phrase.isWeak)));
    if (isBetter) head = phrase;
  }
  return { head, naming: stems.slice(0, from) };
}

function categoryByName(title) {
  if (SPICE_PEPPER.test(comparable(title))) return 'pantry';
  const stems = stemsOf(title.replace(BRACKETED_AMOUNT, ''));
  const { head, naming } = headOf(stems);
  const category = head?.category ?? 'other';
  if (category === 'household') return category;

  // In a remark, only a plain last word counts: "(frozen)" or "in a jar", but not "(not frozen)".
  const isSaid = (words) =>
    stems.some(
      (stem, at) =>
        words.has(stem) &&
        (at < naming.length || (at === stems.length - 1 && TAIL_LEAD.has(stems[at - 1]))),
    );
  if (isSaid(FROZEN)) return 'frozen';
  if (isSaid(PRESERVED) && category !== 'drinks') return 'pantry';
  if (isSaid(PACKED) && PERISHABLE.includes(category)) return 'pantry';
  // "Garlic, crushed" is bought whole.
  if (category === 'produce' && naming.some((stem) => GROUND.has(stem))) return 'pantry';
  if (category === 'bakery' && isSaid(MIX)) return 'pantry';
  return (head && isSaid(FRESH) && FRESH_KINDS[stems[head.to - 1]]) || category;
}

/**
 * The shopping category of one item; "other" if the word lists do not know it. The `aisle` that it
 * was listed under places an unknown item, and "frozen" places any.
 */
export function categoryOf(title, aisle) {
  const category = categoryByName(title);
  return aisle && (category === 'other' || aisle === 'frozen') ? aisle : category;
}
