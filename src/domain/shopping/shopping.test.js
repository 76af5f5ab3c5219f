import fc from 'fast-check';
import { CATEGORIES } from '../../config/categories';
import { categorizeItems } from '../assistant/categorizeItems';
import { withoutDuplicates } from './duplicates';
import { toItem, withCategory } from './items';
import { previewNote } from './notePreview';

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

test.each([
  ['2 pints of Milk', 'milk', true],
  ['milk x2', ' MILK ', true],
  ['Flour (500 g)', 'flour', true],
  ['Crème fraîche', 'creme fraiche', true],
  ['2 lemons', 'lemons', true],
  ['2% milk', '1% milk', false],
  ['Oat milk', 'milk', false],
])('with %p open, %p is a duplicate: %p', (open, title, isDuplicate) => {
  expect(withoutDuplicates([{ title }], [item(open)])).toHaveLength(isDuplicate ? 0 : 1);
});

test('a preview keeps every item of a note, and marks repeats', () => {
  const { items } = previewNote('rice, milk, rice', categorizeItems, [item('Milk')]);
  expect(items.map(({ title, isRepeat }) => [title, isRepeat])).toEqual([
    ['milk', true],
    ['rice', false],
    ['rice', true],
  ]);
  expect(new Set(items.map(({ key }) => key)).size).toBe(3);
});

test.each([
  ['- , ;', "Couldn't understand, please fill in manually"],
  ['x'.repeat(20_001), 'A note can have at most 20,000 characters.'],
])('note %# has no preview', (text, problem) => {
  expect(previewNote(text, categorizeItems, [])).toEqual({ items: [], problem });
});
