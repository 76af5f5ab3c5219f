import fc from 'fast-check';
import { editRecord } from '../records/stamps';
import { mealEventDetails, reconcile } from './mealEvents';
import { mealEventsById, toPlannedMeal } from './plan';

const ID = '2027-06-15:dinner';

const planned = (text, second) =>
  toPlannedMeal(
    {
      id: ID,
      slot: 'dinner',
      text,
      deleted: text === null,
      updatedAt: new Date(second * 1000).toISOString(),
    },
    new Map(),
  );

const eventsOf = (entries) => mealEventsById(entries).get(ID) ?? [];

/** Devices on one calendar. Each decides on what it last saw, as when syncing is slow. */
function share(meals) {
  const world = { entries: [], writes: 0 };
  world.round = (indexes) => {
    const seen = eventsOf(world.entries);
    for (const index of indexes) {
      const meal = meals[index];
      const { create, kept, update, toDelete } = reconcile(meal, seen);
      const id = create ? `t${((world.writes += 1) * 7) % 101}` : kept?.entry.id;
      if (create) world.entries.push({ id, ...mealEventDetails(meal, id) });
      world.writes += toDelete.length + (update ? 1 : 0);
      world.entries = world.entries
        .filter((one) => !toDelete.some(({ entry }) => entry.id === one.id))
        .map((one) => (update && one.id === id ? { id, ...mealEventDetails(meal, id) } : one));
      if (id && meal.title) meals[index] = { ...meal, eventId: id };
    }
  };
  return world;
}

const turns = fc.array(fc.subarray([0, 1, 2]), { maxLength: 8 });

function settle(meals, rounds) {
  const world = share(meals);
  for (const indexes of [...rounds, [0], [1], [2], [0], [1], [2]]) world.round(indexes);
  const { writes } = world;
  world.round([0, 1, 2]);
  expect(world.writes).toBe(writes);
  return world.entries.map((entry) => entry.title);
}

test('devices whose plans differ come to rest on one event, the newest', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2), { minLength: 3, maxLength: 3 }), turns, (ages, rounds) => {
      const meals = ages.map((age) => planned(`Meal ${age}`, age));
      expect(settle(meals, rounds)).toEqual([`Meal ${Math.max(...ages)}`]);
    }),
  );
});

test('a slot cleared on one device stays empty while the others have yet to hear of it', () => {
  fc.assert(
    fc.property(turns, (rounds) => {
      expect(settle([planned('Soup', 1), planned(null, 3), planned('Pie', 2)], rounds)).toEqual([]);
    }),
  );
});

test('every device keeps the same twin, whatever its ids and order', () => {
  const meal = planned('Soup', 1);
  const twins = eventsOf(['a', 'b'].map((token) => mealEventDetails(meal, token)));
  expect(reconcile(meal, twins).kept.token).toBe('b');
  expect(reconcile(meal, [...twins].reverse()).kept.token).toBe('b');
});

test('twins that nothing tells apart are replaced, so that no two devices leave none', () => {
  const twin = { title: 'Soup', notes: '<p>[meal: 2027-06-15 dinner]</p>' };
  const twins = eventsOf([twin, twin]);
  expect(reconcile(planned('Soup', 1), twins)).toEqual({ create: true, toDelete: twins });
});

test('a later star does not put a recipe’s old name back on its event', () => {
  const soup = editRecord('recipes', undefined, { id: 'soup', name: 'Soup' }, 1000);
  const mealAfter = (edit, now) =>
    toPlannedMeal(
      { id: ID, slot: 'dinner', recipeId: 'soup', updatedAt: soup.updatedAt },
      new Map([['soup', editRecord('recipes', soup, edit, now)]]),
    );
  const events = eventsOf([mealEventDetails(mealAfter({ name: 'Broth' }, 2000), 'a')]);
  expect(reconcile(mealAfter({ favorite: true }, 3000), events)).toEqual({
    kept: events[0],
    toDelete: [],
  });
});

test('a device in another time zone leaves the event where it is', () => {
  const meal = planned('Soup', 1);
  const events = eventsOf([mealEventDetails(meal, 'a')]);
  setTimeZone('Asia/Tokyo');
  expect(reconcile(meal, events)).toMatchObject({ update: false, toDelete: [] });
});
