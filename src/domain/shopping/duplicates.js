// In doubt, two items differ: a double on the list costs less than a gap.
import { isAmount, splitAmount } from '../../utils/amounts';
import { addToGroup, groupBy } from '../../utils/collections';
import { ignoringPlural } from '../../utils/plurals';
import { comparable } from '../../utils/text';
import { categoryOf } from '../assistant/groceries/categoryOf';

/** An item's title with the amount in its note, which can change what it is: "2 tins tomatoes". */
export const titleWithAmount = ({ title, note = '' }) =>
  isAmount(note) ? `${note} ${title}` : title;

/**
 * "Banana", "6 bananas" and "bananas x2" have one `key`. "Pepper" and "peppers" do not, since the
 * word list puts them in different categories. A `number` may be a size or a count.
 */
function productOf(item) {
  const title = comparable(item.title);
  const { name, amount, isDoubtful } = splitAmount(title);
  const key = `${categoryOf(titleWithAmount(item))} ${name.replace(/[a-z]+/g, ignoringPlural)}`;
  return { title, key, number: isDoubtful ? amount : '' };
}

/** Makes a test of whether an item is open among `items`. "Eggs 6" is "eggs", but not "Eggs 12". */
export function openAmong(items) {
  const open = items.filter((item) => !item.completed).map(productOf);
  const titles = new Set(open.map((product) => product.title));
  const byKey = groupBy(open, (product) => product.key);
  return (item) => {
    const { title, key, number } = productOf(item);
    const hasSameNumber = (other) => !number || !other.number || other.number === number;
    return titles.has(title) || (byKey.get(key) ?? []).some(hasSameNumber);
  };
}

function withAllAmounts(duplicates) {
  const amounts = duplicates.flatMap(({ title, note }) => [splitAmount(title).amount, note]);
  const title = splitAmount(duplicates[0].title).name;
  return { ...duplicates[0], title, note: amounts.filter(Boolean).join(' + ') };
}

/** Items as `{ title, note }`, with each product once. One listed twice notes both amounts. */
export function combineDuplicates(items) {
  const keysByTitle = new Map();
  const groups = new Map();
  for (const item of items) {
    const { title, key, number } = productOf(item);
    if (!keysByTitle.has(title)) keysByTitle.set(title, key);
    addToGroup(groups, number ? item : keysByTitle.get(title), item);
  }
  return [...groups.values()].map((group) => (group.length > 1 ? withAllAmounts(group) : group[0]));
}
