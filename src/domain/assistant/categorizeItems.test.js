import fc from 'fast-check';
import fs from 'node:fs';
import { CATEGORIES } from '../../config/categories';
import { LIMITS } from '../../config/limits';
import { categorizeItems, categoryOf } from './categorizeItems';
import { FOOD_WORDS } from './groceries/foodWords';
import { OTHER_WORDS } from './groceries/otherWords';

/** The titles of the rows that are taken for items. */
const titlesOf = (text) =>
  categorizeItems(text).flatMap(({ title, isDoubtful }) => (isDoubtful ? [] : title));

const LISTED = Object.entries({ ...FOOD_WORDS, ...OTHER_WORDS }).flatMap(([category, items]) =>
  items.split(/\s+/).map((item) => ({ title: item.replace(/-/g, ' '), category })),
);

test.each(
  Object.entries({
    produce:
      '2 lbs tomatoes; Jalapeños; brocoli; bag of cherries; carrots for the soup; fresh peas; garlic bulb; 2 Peppers; red pepper',
    dairy: 'chocolate milk; 1,5 l milk; a dozen eggs; crème fraîche; yogurt with honey',
    bakery: '2 loaves; hot dog buns; rolls; carrot cake; quiches',
    meat: 'chicken breasts; ground beef; fresh tuna; salmon (not frozen)',
    pantry: `milk chocolate; almond butter; tinned peaches; 2 cans of corn; dried basil;
      tuna in spring water; red wine vinegar; garlic powder; ground ginger; pancake mix; Pepper; 1 tsp pepper`,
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
  ['bread, wholemeal\nwine, if on offer', ['bread, wholemeal', 'wine, if on offer']],
  ['apples, 6', ['apples, 6']],
  ['2 cloves garlic, minced', ['2 cloves garlic, minced']],
  ['onion, finely chopped, chopped tomatoes', ['onion, finely chopped', 'chopped tomatoes']],
  [
    'cheese and onion crisps, milk and orange juice',
    ['cheese and onion crisps', 'milk', 'orange juice'],
  ],
  ['milk eggs orange juice bread', ['milk eggs orange juice bread']],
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
    ['Pancakes', '2 eggs, beaten', 'oil, for frying'],
  ],
  ['Fruit\nBread\nMilk', ['Fruit', 'Bread', 'Milk']],
  ['milk\n- eggs\n- tea', ['milk', 'eggs', 'tea']],
  ['- Dairy\n  - milk\n- Veg\n  - leeks', ['milk', 'leeks']],
  ['Veg: leeks. Meat: ham', ['leeks', 'ham']],
  ['Birthday candles: blue', ['Birthday candles: blue']],
  ['milk, semi skimmed\nbread, semi skimmed', ['milk, semi skimmed', 'bread', 'semi skimmed']],
  ['bread\nthe seeded one', ['bread', 'the seeded one']],
  ['200g\nflour\n2\neggs', ['200g', 'flour', '2', 'eggs']],
  ['1. tea 2. sugar', ['tea', 'sugar']],
  ['Olive oil\n2 tsp cumin', ['Olive oil', '2 tsp cumin']],
  ['2 lbs. boneless, skinless chicken', ['2 lbs. boneless, skinless chicken']],
  ['Running late. I’m making curry so we need naan', ['naan']],
  ['1 chilli, seeds removed\nsquash, 1 medium', ['1 chilli, seeds removed', 'squash, 1 medium']],
  ['We’ve run out of jam\n👍', ['jam', '👍']],
  ['could you pop to the shop for tea', ['could you pop to the shop for tea']],
  ['tea\ncream, double\njam', ['tea', 'cream, double', 'jam']],
  ['Bread\n500g mince\n1kg leeks\n200g feta', ['Bread', '500g mince', '1kg leeks', '200g feta']],
  [' \n', []],
])('splits %j', (text, titles) => {
  expect(titlesOf(text)).toEqual(titles);
});

// ☑ is a row that starts ticked, ☐ a doubtful one, and ✓ one that is done.
test.each([
  ['Gatorade\n- milk', '☑ Gatorade ☑ milk'],
  ['milk\nIT cable\nOrder of service', '☑ milk ☑ IT cable ☑ Order of service'],
  ['X ray film\nThe Laughing Cow\n6 - eggs', '☑ X ray film ☑ The Laughing Cow ☑ 6 - eggs'],
  ['x milk\no shoelaces', '✓ milk ☑ shoelaces'],
  ['1 - milk\n2 - eggs', '☑ milk ☑ eggs'],
  [
    'Ingredients\n2 eggs\nMethod\n1. Whisk, then fry.\n\nTip: use butter\nAlso need: nappies',
    '☐ Ingredients ☑ 2 eggs ☐ Method ☐ Whisk, then fry. ☐ Tip: use butter ☑ nappies',
  ],
  [
    "Don't need eggs, milk or butter. Just bread",
    "☐ Don't need eggs ☐ milk or butter ☐ Just ☑ bread",
  ],
  ['No eggs, we have plenty, but get ham', '☐ No eggs ☐ we have plenty ☐ but get ☑ ham'],
  ['Already bought: milk, eggs\nStill to get: ham', '✓ milk ✓ eggs ☑ ham'],
  ['Got:\neggs\nNot needed:\nham\nHaven’t got:\ntea', '✓ eggs ☐ ham ☑ tea'],
  ['Paper plates\n20 cups', '☑ Paper plates ☑ 20 cups'],
  ['Paper plates, 20 cups', '☑ Paper plates, 20 cups'],
  ['2 cloves garlic\n1 tsp cloves', '☑ 2 cloves garlic ☑ 1 tsp cloves'],
  ['flour\n2 cups\nsugar\n1 cup', '☑ flour ☑ 2 cups ☑ sugar ☑ 1 cup'],
  ['Hi love, can you get some tea please', '☐ Hi love ☐ can you get some ☑ tea ☐ please'],
  ['Dairy\nmilk\n\nBoots\nplasters', '☐ Dairy ☑ milk ☐ Boots ☑ plasters'],
  ['Tacos: mince, salsa\nShoelaces:', '☐ Tacos ☑ mince ☑ salsa ☐ Shoelaces'],
  ['tea https://shop.example/a,b?c', '☑ tea ☐ https://shop.example/a,b?c'],
  ['Method\nFry it.\nWe also need foil', '☐ Method ☐ Fry it. ☐ We also need ☑ foil'],
  ['milk - not needed\nForget me not seeds', '✓ milk - not needed ☑ Forget me not seeds'],
  ['Dairy\nmilk\n\nSnacks\napples', '☐ Dairy ☑ milk ☐ Snacks ☑ apples'],
  ['Dairy - milk, eggs\nVeg - leeks', '☐ Dairy ☑ milk ☑ eggs ☐ Veg ☑ leeks'],
  ['Shopping list\nmilk\nfruit\nbread', '☐ Shopping list ☑ milk ☑ fruit ☑ bread'],
  ['Method\nFry it.\nDairy:\nmilk', '☐ Method ☐ Fry it. ☑ milk'],
  ['milk, 2 loaves, bread, 2 loaves', '☑ milk ☑ 2 loaves ☑ bread, 2 loaves'],
  ['tea if you can get it', '☑ tea if you can get it'],
  ['coffee (got it)\ntea', '✓ coffee (got it) ☑ tea'],
])('the rows of %j are %s', (text, rows) => {
  const markOf = ({ isDone, isDoubtful }) => (isDone && '✓') || (isDoubtful && '☐') || '☑';
  const marked = categorizeItems(text).map((row) => `${markOf(row)} ${row.title}`);
  expect(marked.join(' ')).toBe(rows);
});

test.each([
  ['Frozen: berries, peas\napples', ['frozen', 'frozen', 'produce']],
  ['Frozen veg\n\nspinach\n\nspinach', ['frozen', 'produce']],
  ['Bakery:\nstotties\nmilk', ['bakery', 'dairy']],
  ['Baking:\nflour\neggs\nbutter', ['pantry', 'dairy', 'dairy']],
])('the headings of %j place their items', (text, categories) => {
  const items = categorizeItems(text).filter(({ isDoubtful }) => !isDoubtful);
  expect(items.map(({ category }) => category)).toEqual(categories);
});

test.each(['[x] coffee', '- [X] coffee', '☑ coffee', 'coffee ✅', '~~coffee~~'])(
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

describe('nothing is lost', () => {
  const wordsOf = (text) => text.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
  const bullet = fc.constantFrom('', '- ', '• ', '[x] ', '12. ', '\t☐ ');

  // The words that the rules look for are the likeliest to go missing, so they come from the source.
  const sourceOf = (file) => fs.readFileSync(require.resolve(`./groceries/${file}`), 'utf8');
  const rules = ['chat', 'headings', 'itemBounds', 'noteLines', 'splitNote'].map(sourceOf).join();
  const word = fc.oneof(
    fc.constantFrom(...rules.match(/[a-z'_]+/g).map((one) => one.replace(/_/g, ' '))),
    fc.constantFrom(...LISTED.map(({ title }) => title)),
    fc.constantFrom('2', '200g', '1 tsp', '20 cups', 'x2', '(got it)', 'https://a.example/b'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 4 }),
  );
  const cased = fc.oneof(
    word,
    word.map((one) => one.toUpperCase()),
  );
  const gap = fc.constantFrom(' ', ' ', ' ', ', ', '. ', '? ', '; ', ' - ', ' and ', ' / ', ': ');
  const text = fc
    .array(fc.tuple(gap, cased), { minLength: 1, maxLength: 6 })
    .map((pairs) => pairs.flat().slice(1).join(''));
  const line = fc.record({ bullet, text, end: fc.constantFrom('\n', '\r\n', '\r', '\n\n', ':\n') });

  const COLON_HEADING = /^.*:(?!\/)/s;
  const MARK = /^[^\p{L}\p{N}]*(?:[xo] |\d+ - |\d+[.)])|(?<![\p{L}\p{N}])(?:\d+[.)] |and )/giu;

  test('every word is in some row, but for marks, a joining "and" and colon headings', () => {
    let checked = 0;
    fc.assert(
      fc.property(fc.array(line, { minLength: 1, maxLength: 6 }), (lines) => {
        const note = lines.map((one) => one.bullet + one.text + one.end).join('');
        const left = categorizeItems(note).flatMap(({ title }) => wordsOf(title));
        const owed = lines.flatMap((one) =>
          wordsOf((one.text + one.end).replace(COLON_HEADING, ' ').replace(MARK, ' ')),
        );
        const lost = owed.filter(
          (one) => !left.includes(one) || !left.splice(left.indexOf(one), 1),
        );
        expect(lost).toEqual([]);
        checked += owed.length;
      }),
      { numRuns: 1000 },
    );
    expect(checked).toBeGreaterThan(5000);
  });

  test('each listed item is a row of its own, whatever its bullet and line end', () => {
    const titles = fc.array(fc.constantFrom(...LISTED.map(({ title }) => title)));
    const ends = fc.constantFrom('\n', '\r\n', '\r', '\n\n', ', ', ';');
    fc.assert(
      fc.property(titles, bullet, ends, (wanted, mark, end) => {
        const rows = categorizeItems(wanted.map((title) => mark + title).join(end));
        expect(rows.map(({ title }) => title)).toEqual(wanted);
      }),
    );
  });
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
    { numRuns: 60 },
  );
});
