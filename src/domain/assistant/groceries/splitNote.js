import { isAmount } from '../../../utils/amounts';
import { anyOf } from '../../../utils/patterns';
import { tidy } from '../../../utils/text';
import { isCookingStep, NEXT_CLAUSE, readSentences } from './chat';
import { underHeadings } from './headings';
import { isRemark, refersBack, splitAtAnd, splitAtSpaces } from './itemBounds';
import { namesItem } from './lookup';
import { linesOf, readMarks } from './noteLines';

const ABBREVIATION = anyOf('[a-z] oz lbs? tsp tbsp pkg? pt qt fl doz approx dr mr st no');
const BRACKETS = '\\([^()]*\\)|\\[[^[\\]]*\\]';
// Neither a sentence nor a clause ends within brackets, a number or an abbreviation.
const SENTENCE = new RegExp(
  `(?:${BRACKETS}|\\.(?=\\d)|\\.(?<=(?:^|[ \\d.])${ABBREVIATION}\\.)(?<!\\d[gl]\\.)|[^.!?…])+`,
  'gi',
);
const CLAUSE = new RegExp(`(?:${BRACKETS}|\\d,(?=\\d)|[^,;•，|])+`, 'g');
const JOINING_AND = /^(?:and|&) /i;
const MORE_THAN_PUNCTUATION = /[^\p{P}\s=~+]/u;

const clausesOf = (sentence) =>
  (sentence.match(CLAUSE) ?? [])
    .flatMap((clause) => clause.split(NEXT_CLAUSE))
    .map((clause) => readMarks(clause.trim().replace(JOINING_AND, '')));

/**
 * Joins an amount on a line of its own to its item, on the side where the first one stands. One
 * that could be an item, such as "20 cups", is joined only where every other line is an amount.
 */
function joinAmounts(lines) {
  const amountCount = lines.filter(({ text }) => isAmount(text)).length;
  const isTable = amountCount > 1 && amountCount * 2 === lines.length;
  const isLoose = (text = '') => isAmount(text) && (isTable || !namesItem(text));
  const comeFirst = isLoose(lines[0]?.text);
  const joined = lines.map((line) => ({ ...line }));
  joined.forEach((line, index) => {
    const item = joined[comeFirst ? index + 1 : index - 1];
    if (!item?.text || !isLoose(line.text) || isLoose(item.text)) return;
    item.text = comeFirst ? `${line.text} ${item.text}` : `${item.text}, ${line.text}`;
    line.text = '';
  });
  return joined;
}

/** The pieces of a line, each of the kind "item", "chat" or "aside". */
function piecesOf({ heading = '', text, section, attachments }) {
  const isStep = section?.isSteps || isCookingStep(text);
  const sentences = isStep ? [] : (text.match(SENTENCE) ?? []).map(clausesOf);
  const asides = (texts) => texts.map((one) => ({ kind: 'aside', text: one }));
  return [
    ...asides([heading, isStep ? text : '']),
    ...readSentences(sentences),
    ...asides(attachments),
  ]
    .map((piece) => ({ ...piece, text: tidy(piece.text) }))
    .filter((piece) => MORE_THAN_PUNCTUATION.test(piece.text));
}

/** Whether a piece goes on from the row before it: more chat, or a remark on an item. */
function continues(row, { kind, text }, line, hasOneItemALine) {
  if (row?.kind !== kind || kind === 'aside') return false;
  if (kind === 'chat') return row.line === line;
  if (refersBack(text)) return true;
  const staysWithLine = hasOneItemALine && !namesItem(text, { isSure: true });
  return row.line === line && (staysWithLine || isRemark(text, row.title));
}

const listsSeveral = ({ text }) =>
  text.split(',').filter((part) => namesItem(part, { isSure: true })).length > 1;

/**
 * All of a note as rows of `{ title, aisle, isDone, isDoubtful }`. `aisle` is the category that a
 * row's heading names. A row `isDoubtful` if it looks like chat, a heading, a step or a refusal.
 */
export function splitNote(note) {
  const lines = joinAmounts(underHeadings(linesOf(note)));
  const itemLines = lines.filter(({ text, section }) => text && !section?.isSteps);
  const hasOneItemALine = itemLines.length > 2 && !itemLines.some(listsSeveral);
  const rows = [];
  for (const line of lines) {
    for (const piece of piecesOf(line)) {
      const { kind, text, isDone } = piece;
      if (continues(rows.at(-1), piece, line, hasOneItemALine)) rows.at(-1).title += `, ${text}`;
      else if (kind !== 'item') rows.push({ kind, line, title: text });
      else for (const title of splitAtAnd(text)) rows.push({ kind, line, title, isDone });
    }
  }
  // Only someone who typed no separator at all has separated by spaces.
  const isOneRun = rows.filter(({ kind }) => kind === 'item').length === 1;
  return rows.flatMap(({ kind, title, isDone, line: { section, ...line } }) => {
    const isItem = kind === 'item';
    const marks = {
      aisle: section?.aisle,
      isDone: isItem && Boolean(isDone || line.isDone || section?.isBought),
      ...((!isItem || section?.isRefused) && { isDoubtful: true }),
    };
    const titles = isItem && isOneRun ? splitAtSpaces(title) : [title];
    return titles.map((one) => ({ ...marks, title: one }));
  });
}
