import { anyOf } from '../../../utils/patterns';
import { NEXT_REQUEST, wantedIn, withoutTalk } from './chat';
import { underHeadings } from './headings';
import { splitAtAnd, splitAtSpaces } from './joinedItems';
import { namesItem } from './lookup';
import { linesOf, readMarks } from './noteLines';
import { ingredientLines, isRecipe, STARTS_WITH_AMOUNT } from './recipeLines';
import { isBareAmount, isRemark, lacksItem, refersBack } from './remarks';

const ABBREVIATION = anyOf('[a-z] oz lbs? tsp tbsp pkg? pt qt fl doz approx dr mr st');
const BRACKETS = '\\([^()]*\\)|\\[[^[\\]]*\\]';
// Neither a sentence nor a part ends within brackets, a number or an abbreviation.
const SENTENCE = new RegExp(
  `(?:${BRACKETS}|\\.(?=\\d)|\\.(?<=(?:^|[ \\d.])${ABBREVIATION}\\.)(?<!\\d[gl]\\.)|[^.!?…])+`,
  'gi',
);
const PART = new RegExp(`(?:${BRACKETS}|\\d,(?=\\d)|[^,;•，|])+`, 'g');
// More than punctuation, a smiley or a thumbs-up.
const CONTENT = /[^\ufe0f :_=~#()[\]"'😀-🙏👍❤]/u;

const partsOf = (sentence) =>
  (sentence.match(PART) ?? []).flatMap((part) => part.split(NEXT_REQUEST)).map(readMarks);

/** Joins an amount on a line of its own to its item, on the side where the first one stands. */
function withAmountsJoined(lines) {
  const amounts = lines.map(({ text }) => isBareAmount(text) && text);
  if (amounts.every(Boolean)) return lines;
  const comeFirst = Boolean(amounts[0]);
  return lines.flatMap((line, index) => {
    if (amounts[index]) return [];
    const amount = amounts[comeFirst ? index - 1 : index + 1];
    if (!amount) return [line];
    return [{ ...line, text: comeFirst ? `${amount} ${line.text}` : `${line.text}, ${amount}` }];
  });
}

const listsSeveral = ({ text }) =>
  text.includes(',') && text.split(',').filter((part) => namesItem(part)).length > 1;

/** Whether the text after a comma still belongs to the item with that title. */
function continues(title, text, { isIngredient }, hasOneItemALine) {
  if (hasOneItemALine && !namesItem(text)) return true;
  if (isIngredient && !STARTS_WITH_AMOUNT.test(text)) return true;
  const isUnfinished = STARTS_WITH_AMOUNT.test(title) && !title.includes(', ') && lacksItem(title);
  return isUnfinished || isRemark(text, title);
}

/** Adds a line's items to those of the lines before it. */
function addItems(items, line, hasOneItemALine) {
  const countBefore = items.length;
  for (const { text, isDone } of withoutTalk((line.text.match(SENTENCE) ?? []).map(partsOf))) {
    const wanted = wantedIn(text);
    if (!CONTENT.test(wanted)) continue;
    const last = items.at(-1);
    const isOnThisLine = items.length > countBefore;
    if (
      (last && refersBack(text)) ||
      (isOnThisLine && continues(last.title, text, line, hasOneItemALine))
    ) {
      last.title += `, ${text}`;
      continue;
    }
    const [first, ...others] = splitAtAnd(wanted);
    for (const title of [first, ...others.map(wantedIn)].filter(Boolean)) {
      items.push({ title, isDone: isDone || line.isDone, aisle: line.aisle });
    }
  }
}

/**
 * The items of a chat message, a checklist, a list under headings or a recipe, as `{ title, isDone,
 * aisle }`. `aisle` is the category that an item's heading names, if any.
 */
export function splitNote(note) {
  const lines = linesOf(note);
  const itemLines = underHeadings(isRecipe(lines) ? ingredientLines(lines) : lines);
  const items = [];
  const hasOneItemALine = itemLines.length > 2 && !itemLines.some(listsSeveral);
  for (const line of withAmountsJoined(itemLines)) addItems(items, line, hasOneItemALine);
  // Only someone who typed no separator at all has separated by spaces.
  if (items.length !== 1) return items;
  return splitAtSpaces(items[0].title).map((title) => ({ ...items[0], title }));
}
