import fc from 'fast-check';
import { editRecord, tombstoneOf } from '../records/stamps';
import { addsTo, mergeData } from './merge';
import { withLocalFields } from './sharedData';

const START = Date.parse('2027-06-01T10:00Z');

const FIRST = {
  routineTasks: { id: 'x', title: 'Wash', ownerId: 'zoe', sortIndex: 1, weekdays: [1] },
  recipes: { id: 'x', name: 'Soup', steps: 'Boil' },
  mealPlan: { id: 'x', date: '2027-06-01', slot: 'lunch', text: 'Soup' },
};

const DELETE = 'delete';
const DELETE_AND_UNDO = 'delete and undo';

/** The record of a device that made these edits, each `[fields or DELETE, ms after the start]`. */
const after = (type, ...edits) =>
  edits.reduce(
    (record, [edit, ms]) => {
      if (edit === DELETE) return tombstoneOf(record, START + ms);
      if (edit === DELETE_AND_UNDO) {
        return editRecord(type, tombstoneOf(record, START + ms), record, START + ms);
      }
      const restored = record.deleted ? FIRST[type] : {};
      return editRecord(type, record, { ...restored, ...edit }, START + ms);
    },
    editRecord(type, undefined, FIRST[type], START),
  );

const merge = (type, ...versions) => mergeData({ [type]: versions })[type][0];

/** What a device saves once it has heard of devices that made one edit each. */
function kept(type, ...edits) {
  const merged = mergeData({ [type]: edits.map((edit) => after(type, edit)) });
  return withLocalFields(merged, mergeData())[type][0];
}

describe.each([
  [
    'routineTasks',
    [
      { title: 'Brush' },
      { title: 'Comb', icon: '🪥' },
      { weekdays: undefined },
      { ownerId: 'leo' },
      { section: 'evening', sortIndex: 2 },
      { unknownField: [1] },
      { deleted: true, mergedInto: 'y' },
    ],
  ],
  ['recipes', [{ name: 'Pie' }, { steps: 'Bake' }, { steps: 'Fry' }, { favorite: true }]],
  ['mealPlan', [{ text: 'Pie' }, { recipeId: 'stew' }]],
])('sharing: the merge of %s', (type, edits) => {
  // Few times, in any order, so that ties and clocks that run behind are common.
  const version = fc
    .array(fc.tuple(fc.constantFrom(DELETE, DELETE_AND_UNDO, ...edits), fc.nat(5)), {
      maxLength: 4,
    })
    .map((history) => after(type, ...history));
  const join = (...versions) => merge(type, ...versions);
  const holds = (law) => fc.assert(fc.property(version, version, version, law), { numRuns: 300 });

  test('is commutative', () => holds((a, b) => expect(join(a, b)).toEqual(join(b, a))));

  test('is associative', () =>
    holds((a, b, c) => expect(join(join(a, b), c)).toEqual(join(a, join(b, c)))));

  test('is idempotent', () =>
    holds((a, b) => {
      expect(join(a, a)).toEqual(a);
      expect(join(join(a, b), b)).toEqual(join(a, b));
    }));

  test('brings devices level in any order, though each drops deleted content as it saves', () => {
    const save = (...versions) =>
      withLocalFields(mergeData({ [type]: versions }), mergeData())[type][0];
    const sendings = fc.array(fc.tuple(fc.nat(2), fc.nat(2)), { maxLength: 6 });
    const round = [
      [0, 1],
      [1, 2],
      [2, 0],
    ];
    const law = (versions, first) => {
      const held = versions.map((one) => save(one));
      for (const [from, to] of [...first, ...round, ...round, ...round]) {
        held[to] = save(held[to], held[from]);
      }
      expect(held).toEqual([held[0], held[0], held[0]]);
      expect(held[0].deleted).toBe(join(...versions).deleted);
    };
    fc.assert(fc.property(fc.tuple(version, version, version), sendings, law), { numRuns: 300 });
  });

  test('leaves a device nothing to learn from what it has saved', () =>
    holds((a, b) => {
      const saved = withLocalFields(mergeData({ [type]: [a, b] }), mergeData());
      expect(addsTo(mergeData({ [type]: [b] }), saved)).toBe(false);
    }));
});

test('sharing: a later star or move leaves an edit standing', () => {
  expect(kept('recipes', [{ steps: 'Bake' }, 1], [{ favorite: true }, 2])).toMatchObject({
    steps: 'Bake',
    favorite: true,
  });
  expect(kept('routineTasks', [{ title: 'Brush' }, 1], [{ ownerId: 'leo' }, 2])).toMatchObject({
    title: 'Brush',
    ownerId: 'leo',
  });
});

test('sharing: a field that was removed stays removed', () => {
  const task = kept('routineTasks', [{ weekdays: undefined }, 1], [{ title: 'Brush' }, 2]);
  expect([task.title, task.weekdays]).toEqual(['Brush', undefined]);
});

test('sharing: owner, section and order are one field, and a meal stays whole', () => {
  expect(
    kept('routineTasks', [{ ownerId: 'leo', section: 'evening' }, 1], [{ sortIndex: 9 }, 2]),
  ).toMatchObject({ ownerId: 'zoe', section: 'morning', sortIndex: 9 });
  expect(kept('mealPlan', [{ recipeId: 'stew' }, 1], [{ text: 'Pie' }, 2])).toMatchObject({
    recipeId: null,
    text: 'Pie',
  });
});

test('sharing: a deletion beats a later star or move, and keeps none of the content', () => {
  const recipe = kept('recipes', [DELETE, 1], [{ favorite: true }, 2]);
  expect(recipe.deleted).toBe(true);
  expect(JSON.stringify(recipe)).not.toMatch(/Soup|Boil/);
  expect(kept('routineTasks', [DELETE, 1], [{ ownerId: 'leo' }, 2]).deleted).toBe(true);
});

test('sharing: a deletion loses only to a later edit of the content', () => {
  expect(kept('recipes', [DELETE, 2], [{ name: 'Pie' }, 2])).toEqual(after('recipes', [DELETE, 2]));
  const edit = [{ name: 'Pie' }, 3];
  expect(kept('recipes', [DELETE, 2], edit)).toEqual(after('recipes', edit));
});

test('sharing: undoing a deletion leaves an edit standing that was not heard of', () => {
  const task = kept('routineTasks', [{ title: 'Brush' }, 1], [DELETE, 2], [DELETE_AND_UNDO, 2]);
  expect([task.title, task.deleted]).toEqual(['Brush', undefined]);
});

test('sharing: a record whose stamps do not fit it counts as written whole', () => {
  const starred = after('recipes', [{ favorite: true }, 1]);
  const renamed = { ...starred, name: 'Pie', updatedAt: '2027-06-02T00:00:00.000Z' };
  expect(merge('recipes', renamed, starred).name).toBe('Pie');
});

test('sharing: a tie depends neither on the order of fields nor on a stamp’s spelling', () => {
  const pie = { updatedAt: '2027-06-01T11:00:00+01:00', id: 'a', name: 'Pie' };
  const soup = { id: 'a', name: 'Soup', updatedAt: '2027-06-01T10:00:00.000Z' };
  expect([merge('recipes', pie, soup), merge('recipes', soup, pie)]).toEqual([soup, soup]);
});
