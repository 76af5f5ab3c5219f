// Two families that merge may each have entered the same task, recipe or favourite.
import { comparable } from '../../utils/text';
import { living } from '../records/everything';

/** What two records must agree on to be one. Recipes that share only their name are two. */
const ESSENTIALS = {
  routineTasks: ({ ownerId, section, title, weekdays = [] }, aliases) => [
    aliases.get(ownerId) ?? ownerId,
    section,
    comparable(title),
    [...weekdays].sort(),
  ],
  recipes: ({ name, ingredients, steps }) =>
    [name, steps, ...ingredients.map((one) => `${one.qty ?? ''} ${one.name}`)].map(comparable),
  favorites: ({ kind, label, payload }) => [kind, comparable(label), payload],
};

const isLater = (a, b) => Date.parse(a.updatedAt) > Date.parse(b.updatedAt);

/** A Map from the id of each `own` record that the `invited` family has too, to its id there. */
export function findDuplicates(own, invited, aliases) {
  const duplicates = new Map();
  for (const [type, essentialsOf] of Object.entries(ESSENTIALS)) {
    const keyOf = (record) => JSON.stringify(essentialsOf(record, aliases));
    const invitedIds = new Map(living(invited[type]).map((record) => [keyOf(record), record.id]));
    const invitedById = new Map(invited[type].map((record) => [record.id, record]));
    for (const record of living(own[type])) {
      // If that family knows the id, another device of this one has merged before.
      const known = invitedById.get(record.id);
      const id = known ? known.mergedInto : invitedIds.get(keyOf(record));
      if (id && !(known && isLater(record, known))) duplicates.set(record.id, id);
    }
  }
  return duplicates;
}
