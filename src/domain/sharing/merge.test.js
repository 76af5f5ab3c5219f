import fc from 'fast-check';
import { addsTo, mergeData } from './merge';
import { bySharedType } from './sharedData';

// Few ids and stamps, so that ties are common. Two of the stamps are the same instant.
const stamped = {
  id: fc.constantFrom('a', 'b', 'c'),
  updatedAt: fc.constantFrom(
    '2027-06-01T10:00:00.000Z',
    '2027-06-01T11:00:00+01:00',
    '2027-06-01T10:00:00.001Z',
  ),
};
const version = fc.oneof(
  fc.record({ ...stamped, name: fc.constantFrom('Ana', 'Ben'), extra: fc.constantFrom(1, [1]) }),
  fc.record({ ...stamped, deleted: fc.constant(true), mergedInto: fc.constantFrom('a', 'b') }),
);
const list = fc.uniqueArray(version, { selector: ({ id }) => id });
const data = fc.record(bySharedType(() => list));

const byId = (set) =>
  bySharedType((type) => Object.fromEntries(set[type].map((one) => [one.id, one])));
const expectSame = (a, b) => expect(byId(a)).toEqual(byId(b));

test('sharing: the merge is commutative', () => {
  fc.assert(fc.property(data, data, (a, b) => expectSame(mergeData(a, b), mergeData(b, a))));
});

test('sharing: the merge is associative', () => {
  fc.assert(
    fc.property(data, data, data, (a, b, c) =>
      expectSame(mergeData(mergeData(a, b), c), mergeData(a, mergeData(b, c))),
    ),
  );
});

test('sharing: the merge is idempotent', () => {
  fc.assert(
    fc.property(data, data, (a, b) => {
      expectSame(mergeData(a, a), a);
      expectSame(mergeData(mergeData(a, b), b), mergeData(a, b));
      expect(addsTo(b, mergeData(a, b))).toBe(false);
    }),
  );
});

test('sharing: a tie goes to a deletion, and never depends on the order of fields', () => {
  const updatedAt = '2027-06-01T10:00:00.000Z';
  const winner = (...recipes) => mergeData({ recipes }).recipes[0];
  const tombstone = { id: 'a', updatedAt, deleted: true };
  expect(winner({ id: 'a', updatedAt, name: 'Soup' }, tombstone)).toBe(tombstone);
  expect(
    winner({ updatedAt, id: 'a', name: 'Pie' }, { id: 'a', name: 'Soup', updatedAt }).name,
  ).toBe('Soup');
});
