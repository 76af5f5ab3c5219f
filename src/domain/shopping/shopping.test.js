import fc from 'fast-check';
import { CATEGORIES } from '../../config/categories';
import { categorizeItems } from '../assistant/categorizeItems';
import { combineDuplicates, openAmong } from './duplicates';
import { describeAdded, toItem, toReminderChanges, withCategory } from './items';
import { describeRow, previewNote, startsTicked } from './notePreview';

const item = (title, fields) =>
  toItem({ id: title, title, notes: '', completed: false, ...fields });

test.each([
  ['[dairy]', 'dairy', ''],
  [' [Frozen]\nthe big bag', 'frozen', 'the big bag'],
  ['[urgent] today', 'other', '[urgent] today'],
  ['ask for [dairy] free', 'other', 'ask for [dairy] free'],
])('the notes %p are in %s', (notes, category, note) => {
  expect(item('x', { notes })).toMatchObject({ category, note });
});

test('changing the category keeps the rest of the notes', () => {
  const category = fc.constantFrom(...CATEGORIES);
  fc.assert(
    fc.property(fc.string(), category, category, (text, first, second) => {
      const notes = withCategory(withCategory(text, first), second);
      expect(item('x', { notes })).toMatchObject({ category: second, note: text.trim() });
    }),
  );
});

test('a changed note reads back as typed, in the same category', () => {
  const note = fc.oneof(fc.string(), fc.constant('[frozen] is fine too'));
  fc.assert(
    fc.property(fc.constantFrom('', '[dairy] 1 l', 'the big one'), note, (notes, text) => {
      const changes = toReminderChanges({ title: 'x', notes }, { note: text });
      expect(item('x', changes)).toEqual({ ...item('x', { notes }), note: text.trim() });
    }),
  );
});

test.each([
  ['2 pints of Milk', 'milk', true],
  ['milk x2', ' MILK ', true],
  ['Flour (500 g)', 'flour', true],
  ['Crème fraîche', 'creme fraiche', true],
  ['2 lemons', 'lemons', true],
  ['Bananas', 'Banana', true],
  ['1 tomato', '6 Tomatoes', true],
  ['Bay leaves', 'bay leaf', true],
  ['cherries', 'Cherry', true],
  ['flour', '1 1/2 cups flour', true],
  ['Eggs 12', 'eggs', true],
  ['Nappies size 3', 'nappies size 3 x2', true],
  ['Nappies size 3', 'Nappies size 5', false],
  ['Pampers 4', 'Pampers 5', false],
  ['5 spice', '7 spice', false],
  ['flour', '00 flour', false],
  ['Peppers, red', 'Peppers, green', false],
  ['2% milk', '1% milk', false],
  ['Oat milk', 'milk', false],
  ['Pepper', 'Peppers', false],
  ['Pepper', '2 peppers', false],
  ['2 tins tomatoes', 'Tomatoes', false],
  ['2 tins tomatoes', '1 tin of tomatoes', true],
])('with %p open, %p is a duplicate: %p', (open, title, isDuplicate) => {
  expect(openAmong([item(open)])({ title })).toBe(isDuplicate);
  expect(openAmong([item(title)])({ title: open })).toBe(isDuplicate);
});

test.each([
  ['Pepper', { title: 'Peppers', note: '2' }, false],
  ['2 tins tomatoes', { title: 'Tomatoes', note: '6' }, false],
  ['2 tins tomatoes', { title: 'Tomatoes', note: '1 tin' }, true],
  ['tomatoes', { title: 'Tomatoes', note: '1 tin' }, true],
  ['Bananas', { title: 'Banana', note: '' }, true],
])('with %p open in any category, the ingredient %j is skipped: %p', (open, wanted, isSkipped) => {
  expect(openAmong([item(open, { notes: '[frozen]' })])(wanted)).toBe(isSkipped);
});

test.each([
  ['Pepper|; Peppers|2', 'Pepper|; Peppers|2'],
  ['Tomatoes|1 tin; tomatoes|6', 'Tomatoes|1 tin + 6'],
  ['Sugar|100 g; Eggs|2; sugar|50 g', 'Sugar|100 g + 50 g; Eggs|2'],
  ['100 g sugar|; sugar|50 g', 'sugar|100 g + 50 g'],
  ['Egg|1; Eggs|1', 'Egg|1 + 1'],
  ['Rice|; rice|', 'Rice|'],
  ['Pampers 4|; Pampers 5|', 'Pampers 4|; Pampers 5|'],
])('the titles and amounts %p combine to %p', (listed, combined) => {
  const read = (text) =>
    text.split('; ').map((one) => ({ title: one.split('|')[0], note: one.split('|')[1] }));
  expect(combineDuplicates(read(listed))).toEqual(read(combined));
});

test('a long list of skipped items is cut short, with a count', () => {
  const skipped = [...'ABCDEF'].map((title) => ({ title }));
  expect(describeAdded({ count: 1, skipped }, { title: 'Shop' })).toBe(
    'Added 1 item to Shop. Skipped A, B, C, D and 2 more: already on the list.',
  );
});

test.each([
  ['rice, milk, rice', ['☐ milk (Dairy · already listed)', '☑ rice (Pantry)']],
  ['100 g sugar\n50 g sugar', ['☑ sugar (Pantry · 100 g + 50 g)']],
  ['Nappies size 5', ['☑ Nappies size 5 (Household)']],
  ['Frozen: berries, peas', ['☑ berries (Frozen)', '☑ peas (Frozen)']],
  [
    'can you get milk',
    ['☐ milk (Dairy · already listed)', '☐ can you get (Other · may not be wanted)'],
  ],
  ['Dairy\nmilk', ['☐ milk (Dairy · already listed)', '☐ Dairy (Dairy · may not be wanted)']],
  ['2 - 3 onions', ['☑ 2 - 3 onions (Produce)']],
  ['apples, 6', ['☑ apples, 6 (Produce)']],
  ['garlic bulb', ['☑ garlic bulb (Produce)']],
  ['2 cloves garlic, minced', ['☑ 2 cloves garlic, minced (Produce)']],
  ['[x] coffee', ['☐ coffee (Drinks · done in the note)']],
  ['[x] rice\n[ ] rice', ['☑ rice (Pantry)', '☐ rice (Pantry · done in the note)']],
])('the note %p is previewed as %p', (note, rows) => {
  const preview = previewNote(note, categorizeItems, [item('Milk'), item('Nappies size 3')]);
  const rowOf = (one) => `${startsTicked(one) ? '☑' : '☐'} ${one.title} (${describeRow(one)})`;
  expect(preview.rows.map(rowOf)).toEqual(rows);
  expect(new Set(preview.rows.map(({ key }) => key)).size).toBe(rows.length);
});

test.each([
  ['- , ;', "Couldn't understand, please fill in manually"],
  ['x'.repeat(20_001), 'A note can have at most 20,000 characters.'],
])('note %# has no preview', (text, problem) => {
  expect(previewNote(text, categorizeItems, [])).toEqual({ rows: [], problem });
});
