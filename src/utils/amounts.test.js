import fc from 'fast-check';
import { tidy } from './text';
import { isAmount, splitAmount } from './amounts';

test.each([
  '6',
  'x2',
  '2 X',
  '2 pints',
  '1 1/2 cups',
  '1½ tsp',
  '2 - 3',
  '500g',
  'a dozen',
  '0,5 l',
])('%p is an amount', (text) => expect(isAmount(text)).toBe(true));

test.each(['', 'a', '00', '2%', '7up', 'size 5', '2 onions', 'bags'])('%p is no amount', (text) =>
  expect(isAmount(text)).toBe(false),
);

test.each([
  ['2 pints of Milk', 'Milk', '2 pints'],
  ['1 1/2 cups flour', 'flour', '1 1/2 cups'],
  ['2 x 400g tins tomatoes', 'tomatoes', '2 x 400g tins'],
  ['2 cloves garlic, minced', 'garlic, minced', '2 cloves'],
  ['half a dozen eggs', 'eggs', 'half a dozen'],
  ['2 - 3 onions', 'onions', '2 - 3'],
  ['1 red onion', 'red onion', '1'],
  ['6 rolls', 'rolls', '6'],
  ['2 milk', 'milk', '2'],
  ['500 g 00 flour', '00 flour', '500 g'],
  [' Flour\u00a0(500 G) ', 'Flour', '500 G'],
  ['apples, 6', 'apples', '6'],
  ['Eggs 12', 'Eggs', '12'],
  ['Nappies size 5 x2', 'Nappies size 5', 'x2'],
])('%p is %p in the amount %p', (title, name, amount) => {
  expect(splitAmount(title)).toMatchObject({ name, amount });
});

test.each([
  '00 flour',
  'Nappies size 5',
  'Omega 3',
  '2% milk',
  '4 cheese pizza',
  '9 volt batteries',
  '2 in 1 tablets',
])('the number in %p is part of the name', (title) => {
  expect(splitAmount(title)).toMatchObject({ name: title, amount: '' });
});

test('a name is never empty, and both parts are the title’s own text', () => {
  const word = fc.constantFrom(...'2 1/2 ½ 00 x g cups of a - , (6) eggs milk size'.split(' '));
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 6 }), (words) => {
      const title = tidy(words.join(' '));
      const { name, amount } = splitAmount(title);
      expect(name).not.toBe('');
      expect(title.startsWith(name) || title.endsWith(name)).toBe(true);
      expect(title).toContain(amount);
    }),
  );
});
