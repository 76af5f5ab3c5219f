// In doubt, two items differ: a double on the list costs less than a gap.
import { groupBy } from '../../utils/collections';
import { comparable } from '../../utils/text';
import { splitAmount } from '../../utils/amounts';
import { ignoringPlural } from '../../utils/plurals';

/** "Banana", "6 bananas" and "bananas x2" have one `name`. A `number` may be a size or a count. */
function productOf(item) {
  const { name, amount, isDoubtful } = splitAmount(comparable(item.title));
  return { name: name.replace(/[a-z]+/g, ignoringPlural), number: isDoubtful ? amount : '' };
}

/** Makes a test of whether an item is open among `items`. "Eggs 6" is "eggs", but not "Eggs 12". */
export function openAmong(items) {
  const open = items.filter((item) => !item.completed).map(productOf);
  const byName = groupBy(open, (product) => product.name);
  return (item) => {
    const { name, number } = productOf(item);
    return (byName.get(name) ?? []).some((one) => !number || !one.number || one.number === number);
  };
}

function withAllAmounts(repeats) {
  const amounts = repeats.flatMap(({ title, note }) => [splitAmount(title).amount, note]);
  const title = splitAmount(repeats[0].title).name;
  return { ...repeats[0], title, note: amounts.filter(Boolean).join(' + ') };
}

/** Items as `{ title, note }`, with each product once. One listed twice notes both amounts. */
export function combineRepeats(items) {
  const groups = groupBy(items, (item) => {
    const { name, number } = productOf(item);
    return number ? item : name;
  });
  return [...groups.values()].map((group) => (group.length > 1 ? withAllAmounts(group) : group[0]));
}
