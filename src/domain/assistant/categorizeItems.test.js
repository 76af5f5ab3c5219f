import fc from 'fast-check';
import { CATEGORIES } from '../../config/categories';
import { LIMITS } from '../../config/limits';
import { categorizeItems, categoryOf } from './categorizeItems';
import { FOOD_WORDS } from './groceries/foodWords';
import { OTHER_WORDS } from './groceries/otherWords';

const titlesOf = (text) => categorizeItems(text).map(({ title }) => title);

const LISTED = Object.entries({ ...FOOD_WORDS, ...OTHER_WORDS }).flatMap(([category, items]) =>
  items.split(/\s+/).map((item) => ({ title: item.replace(/-/g, ' '), category })),
);

test.each(
  Object.entries({
    produce:
      '2 lbs tomatoes; Jalapeños; brocoli; bag of cherries; carrots for the soup; fresh peas; garlic bulb',
    dairy: 'chocolate milk; 1,5 l milk; a dozen eggs; crème fraîche; yogurt with honey',
    bakery: '2 loaves; hot dog buns; rolls; carrot cake; quiches',
    meat: 'chicken breasts; ground beef; fresh tuna; salmon (not frozen)',
    pantry: `milk chocolate; almond butter; tinned peaches; 2 cans of corn; dried basil;
      tuna in spring water; red wine vinegar; garlic powder; ground ginger; pancake mix`,
    frozen: 'frozen berries; spinach (frozen); chocolate ice cream; sweet potato fries',
    drinks: 'orange juice; 6 cans of coke; instant coffee; tea bags',
    household: 'toilet paper rolls; tin foil; washing-up liquid; dog biscuits; AA batteries; bulbs',
    other: 'shoelaces; tin of paint; birthday card; 🦄; 牛乳',
  }).flatMap(([category, items]) => items.split(/;\s+/).map((title) => [title, category])),
)('"%s" is %s', (title, category) => {
  expect(categorizeItems(title)).toEqual([{ title, category, isDone: false }]);
});

test('each of over 900 listed items is in one category only', () => {
  expect(LISTED.length).toBeGreaterThan(900);
  expect(LISTED.filter(({ title, category }) => categoryOf(title) !== category)).toEqual([]);
});

test.each([
  ['milk\r\neggs\rtea\u2028jam\n\n', ['milk', 'eggs', 'tea', 'jam']],
  ['- [ ] milk\n* [x] eggs\n☐ tea\n✔️ jam\n-----', ['milk', 'eggs', 'tea', 'jam']],
  ['1. milk\n2) 6 eggs\n1.5 kg rice', ['milk', '6 eggs', '1.5 kg rice']],
  ['• milk • eggs; tea,jam', ['milk', 'eggs', 'tea', 'jam']],
  ['apples (red, not green), 1,5 l milk', ['apples (red, not green)', '1,5 l milk']],
  ['apples (red, milk', ['apples (red', 'milk']],
  ['milk, 2 pints, eggs', ['milk, 2 pints', 'eggs']],
  ['milk, eggs and bread', ['milk', 'eggs', 'bread']],
  ['milk, and salt and pepper', ['milk', 'salt and pepper']],
  ['Shopping list:\nDairy: milk, milk', ['milk', 'milk']],
  ['2 - 3 onions', ['2 - 3 onions']],
  ['apples, 6', ['apples, 6']],
  ['2 cloves garlic, minced', ['2 cloves garlic, minced']],
  ['onion, finely chopped, chopped tomatoes', ['onion, finely chopped', 'chopped tomatoes']],
  [
    'cheese and onion crisps, milk and orange juice',
    ['cheese and onion crisps', 'milk', 'orange juice'],
  ],
  ['milk eggs orange juice bread', ['milk', 'eggs', 'orange juice', 'bread']],
  ['chicken noodle soup', ['chicken noodle soup']],
  ['can you get milk', ['milk']],
  [
    'Hi love, we’re out of tea. Grab some jam and ham on your way home please xx',
    ['tea', 'jam', 'ham'],
  ],
  ['get rice but don’t buy pasta, we have plenty', ['rice']],
  ['[16/06/2027, 09:12] Sam: need eggs', ['eggs']],
  ['can of beans, get well card', ['can of beans', 'get well card']],
  ['Dairy\nmilk', ['milk']],
  ['milk\nsnacks\ntea', ['milk', 'snacks', 'tea']],
  ['# Saturday\n**Market**\nleeks\n\nTacos\n- mince', ['leeks', 'mince']],
  ['Tacos: mince, salsa\nMilk: 2 pints', ['mince', 'salsa', 'Milk: 2 pints']],
  [
    'Pancakes\nServes 4\nIngredients\n2 eggs, beaten\noil, for frying\nMethod\nWhisk the eggs.',
    ['2 eggs, beaten', 'oil, for frying'],
  ],
  ['Fruit\nBread\nMilk', ['Fruit', 'Bread', 'Milk']],
  ['milk\n- eggs\n- tea', ['milk', 'eggs', 'tea']],
  ['- Dairy\n  - milk\n- Veg\n  - leeks', ['milk', 'leeks']],
  ['Veg: leeks. Meat: ham', ['leeks', 'ham']],
  ['Birthday candles: blue', ['Birthday candles: blue']],
  ['milk, semi skimmed\nbread, semi skimmed', ['milk, semi skimmed', 'bread', 'semi skimmed']],
  ['bread\nthe seeded one', ['bread, the seeded one']],
  ['200g\nflour\n2\neggs', ['200g flour', '2 eggs']],
  ['1. tea 2. sugar', ['tea', 'sugar']],
  ['Olive oil\n2 tsp cumin', ['Olive oil', '2 tsp cumin']],
  ['2 lbs. boneless, skinless chicken', ['2 lbs. boneless, skinless chicken']],
  ['Running late. I’m making curry so we need naan', ['naan']],
  ['1 chilli, seeds removed\nsquash, 1 medium', ['1 chilli, seeds removed', 'squash, 1 medium']],
  ['We’ve run out of jam\n👍', ['jam']],
  ['could you pop to the shop for tea', ['tea']],
  ['tea\ncream, double\njam', ['tea', 'cream, double', 'jam']],
  ['Bread\n500g mince\n1kg leeks\n200g feta', ['Bread', '500g mince', '1kg leeks', '200g feta']],
  [' \n', []],
])('splits %j', (text, titles) => {
  expect(titlesOf(text)).toEqual(titles);
});

test.each([
  ['Frozen: berries, peas\napples', ['frozen', 'frozen', 'produce']],
  ['Frozen veg\n\nspinach\n\nspinach', ['frozen', 'produce']],
  ['Bakery:\nstotties\nmilk', ['bakery', 'dairy']],
])('the headings of %j place their items', (text, categories) => {
  expect(categorizeItems(text).map(({ category }) => category)).toEqual(categories);
});

test.each(['[x] coffee', '- [X] coffee', '☑ coffee', 'coffee ✅', '~~coffee~~', 'coffee (got it)'])(
  '%j is done',
  (line) => {
    expect(categorizeItems(`${line}\n[ ] tea`)).toEqual([
      { title: 'coffee', category: 'drinks', isDone: true },
      { title: 'tea', category: 'drinks', isDone: false },
    ]);
  },
);

test('items that look like headings or talk are kept', () => {
  const titles = [
    'baby food',
    'milk',
    'boots',
    'cleaning stuff',
    'hello kitty stickers',
    'thank you notes',
  ];
  expect(titlesOf(titles.join('\n'))).toEqual(titles);
});

test('a note over the limit is refused with the limit', () => {
  const note = 'milk\n'.repeat(LIMITS.longText / 5);
  expect(categorizeItems(note)).toHaveLength(LIMITS.longText / 5);
  expect(() => categorizeItems(`${note}x`)).toThrow('at most 20,000 characters');
});

test('no item is dropped, whatever its bullet and line end', () => {
  // No word of a message, such as "we" or "hi", begins with z.
  const unknown = fc.stringMatching(/^z[a-zé]{1,8}$/);
  const listed = fc.constantFrom(...LISTED.map(({ title }) => title));
  const bullets = fc.constantFrom('', '- ', '• ', '[x] ', '12. ', '\t☐ ');
  const ends = fc.constantFrom('\n', '\r\n', '\r', '\n\n', ', ', ';');
  fc.assert(
    fc.property(fc.array(fc.oneof(unknown, listed)), bullets, ends, (titles, bullet, end) => {
      expect(titlesOf(titles.map((title) => bullet + title).join(end))).toEqual(titles);
    }),
  );
});

test('letter case and spacing do not change a category', () => {
  const gaps = fc.constantFrom('  ', '\u00a0', '\t');
  fc.assert(
    fc.property(fc.constantFrom(...LISTED), gaps, ({ title, category }, gap) => {
      expect(categoryOf(gap + title.toUpperCase().replace(/ /g, gap))).toBe(category);
    }),
  );
});

test('any text within the limit gives titled items in known categories', () => {
  const stutter = fc
    .string({ minLength: 1, maxLength: 3 })
    .map((text) => text.repeat(LIMITS.longText / 4));
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary', size: 'medium' }), stutter), (text) => {
      const isSound = ({ title, category }) => title !== '' && CATEGORIES.includes(category);
      expect(categorizeItems(text).every(isSound)).toBe(true);
    }),
  );
});
