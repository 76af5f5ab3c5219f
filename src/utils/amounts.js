// Amounts as people write them beside an item: "2 pints of milk", "flour (500 g)", "eggs x6".
import { anyOf } from './patterns';
import { tidy } from './text';
import { isPlural } from './plurals';

const UNIT = `${anyOf(`
  g gr gram gramme kg kilo kilogram ml cl dl l ltr litre liter millilitre milliliter
  lb pound oz fl\\.?\\soz ounce pt pint qt quart gal gallon tsp teaspoon tbs tbsp tablespoon cup
  dozen doz pack pk packet tin can jar bag bottle box carton tub pot punnet sachet roll block bar
  bunch head clove stick stalk sprig slice rasher piece pc loaf loaves pinch dash splash handful
`)}(?:e?s)?\\.?`;

/** After a number, these give a product's size or kind: "9 volt batteries", "2 in 1 shampoo". */
const SIZE = anyOf('% percent in inch cm mm v volt w watt ply month year');

const NUMBER_WORD = anyOf('one two three four five six seven eight nine ten eleven twelve');
const FRACTION = '(?:[¼-¾⅐-⅞]|\\d[/⁄]\\d)';
// A count never starts with a zero, as "00 flour" does.
const DIGITS = `(?:(?:\\d{1,2} ?)?${FRACTION}|\\d{1,4}[.,]\\d{1,3}|[1-9]\\d{0,3})`;
const NUMBER = `(?:${DIGITS}(?: ?(?:[-–—]|to|or) ?${DIGITS})?|${NUMBER_WORD}\\b|half(?: an?)?\\b)`;
const MEASURE = `(?:${NUMBER} ?[x×] ?)?(?:${NUMBER} ?|an? )${UNIT}(?: ${UNIT})?`;

/** More than a bare number, so that it cannot be part of a name. */
const CLEAR_AMOUNT = `(?:${MEASURE}|${NUMBER} ?[x×]|[x×] ?${NUMBER})`;
const AMOUNT = `(?:${CLEAR_AMOUNT}|${NUMBER})`;

const pattern = (source) => new RegExp(source, 'i');
const WHOLE_AMOUNT = pattern(`^${AMOUNT}$`);
const ONE_OR_LESS = pattern(`^(?:1|one|an?|half.*|${FRACTION})$`);
const LEADING_NUMBER = pattern(`^(${NUMBER}|an?) (?!${SIZE} )`);

const hasPlural = (name) => name.toLowerCase().split(/[ ,]/).some(isPlural);

/** Where an amount can stand. A bare number is one only if it `fits` the rest of the title. */
const PLACES = [
  { at: pattern(`^(${CLEAR_AMOUNT}) (?:of )?`) },
  { at: pattern(` \\((${AMOUNT})\\)$`) },
  { at: pattern(`(?:[,:]| [-–—]) (${AMOUNT})$`) },
  { at: pattern(` (${CLEAR_AMOUNT})$`) },
  { at: LEADING_NUMBER, fits: (name, amount) => hasPlural(name) || ONE_OR_LESS.test(amount) },
  // "2 milk" and "eggs 6" look just like "5 spice" and "Pampers 4".
  { at: LEADING_NUMBER, fits: (name) => !name.includes(' '), isDoubtful: true },
  { at: pattern(` (${DIGITS})$`), fits: (name) => isPlural(name.toLowerCase()), isDoubtful: true },
];

/** Whether the whole text is an amount, such as "6", "x2", "2 - 3" or "1 1/2 cups". */
export const isAmount = (text) => WHOLE_AMOUNT.test(tidy(text));

/**
 * A title's `name`, and the `amount` before or after it, which is "" if there is none. The amount
 * `isDoubtful` if it may as well be part of the name.
 */
export function splitAmount(title) {
  const text = tidy(title);
  for (const { at, fits = () => true, isDoubtful = false } of PLACES) {
    const amount = text.match(at)?.[1];
    const name = amount && text.replace(at, '');
    if (name && fits(name, amount)) return { name, amount, isDoubtful };
  }
  return { name: text, amount: '', isDoubtful: false };
}
