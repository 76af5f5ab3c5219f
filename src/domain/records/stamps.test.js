import { editRecord } from './stamps';

const NOW = Date.parse('2027-06-15T09:00Z');
const ana = editRecord('members', undefined, { id: 'a', name: 'Ana' }, NOW);

test('a clock that is behind still stamps later than before', () => {
  expect(editRecord('members', ana, { name: 'Anna' }, 0).updatedAt).toBe(
    '2027-06-15T09:00:00.001Z',
  );
});

test('an edit that changes nothing, or only this device’s fields, is not stamped', () => {
  expect(editRecord('members', ana, { name: 'Ana' }, NOW + 5)).toBe(ana);
  expect(editRecord('members', ana, { calendarIds: ['1'] }, NOW + 5).updatedAt).toBe(ana.updatedAt);
});

test('a record that is put back is later than its tombstone, and its fields are not', () => {
  const tombstone = { id: 'a', updatedAt: '2030-01-01T00:00:00.000Z', deleted: true };
  expect(editRecord('members', tombstone, ana, NOW)).toEqual({
    ...ana,
    updatedAt: '2030-01-01T00:00:00.001Z',
    stamps: { all: ana.updatedAt, return: '2030-01-01T00:00:00.001Z' },
  });
});

test('an edit stamps only the parts that it changes', () => {
  expect(editRecord('members', ana, { ...ana, name: 'Anna' }, NOW + 5).stamps).toEqual({
    all: ana.updatedAt,
    name: '2027-06-15T09:00:00.005Z',
  });
});

test('an edit can outdo a version that this device does not hold', () => {
  const updatedAt = '2030-01-01T00:00:00.000Z';
  expect(editRecord('members', ana, { updatedAt }, NOW)).toEqual({ ...ana, updatedAt });
});

test('a record that could not be read back is refused', () => {
  expect(() => editRecord('members', ana, { color: 'red' }, NOW)).toThrow('members is not valid');
});
