import { comparable } from '../../utils/text';

const UNIT =
  '(?:x|k?g|[mc]?l|lbs?|oz|tsp|tbsp|dozen|(?:pint|litre|liter|gallon|cup|pack|tin|can|jar|bag|bottle)s?)';
const AMOUNT = `(?:[x×] ?)?[\\d½¼¾][\\d.,/]{0,8}(?: ?${UNIT})?`;
const LEADING = new RegExp(`^${AMOUNT} (?:of )?`);
const TRAILING = new RegExp(`(?: \\(${AMOUNT}\\)|,? ${AMOUNT})$`);

/** A form in which "Milk", "2 pints of milk" and "milk x2" are equal. */
const productOf = (title) => comparable(title).replace(LEADING, '').replace(TRAILING, '');

/** Those of the `wanted` items that are neither open among `items` nor wanted twice. */
export function withoutDuplicates(wanted, items) {
  const taken = new Set(items.filter((item) => !item.completed).map((one) => productOf(one.title)));
  return wanted.filter(({ title }) => !taken.has(productOf(title)) && taken.add(productOf(title)));
}
