/** A Map from each key to the items that have it, in their order. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) addToGroup(groups, keyOf(item), item);
  return groups;
}

export function addToGroup(groups, key, item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export const unique = (items) => [...new Set(items)];

export const without = (items, item) => items.filter((other) => other !== item);

/** The list without the item if it was there, and with it if it was not. */
export const toggled = (items, item) =>
  items.includes(item) ? without(items, item) : [...items, item];

/** Compares plain data by content. */
export function isSame(a, b) {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  if (Array.isArray(a)) return a.length === b.length && a.every((item, at) => isSame(item, b[at]));
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => isSame(a[key], b[key]));
}

/** The fields in which `after` differs from `before`; a dropped field is undefined. */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.keys({ ...before, ...after })
      .filter((name) => !isSame(before[name], after[name]))
      .map((name) => [name, after[name]]),
  );

/**
 * `next`, with every item whose content is unchanged taken from `previous`, or `previous` itself
 * if nothing changed. What keeps its identity is not drawn again.
 */
export function keepUnchanged(previous, next, keyOf) {
  const known = new Map(previous.map((item) => [keyOf(item), item]));
  const kept = next.map((item) => {
    const twin = known.get(keyOf(item));
    return isSame(twin, item) ? twin : item;
  });
  const isUnchanged =
    kept.length === previous.length && kept.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : kept;
}
