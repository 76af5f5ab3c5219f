// Cuts a note into lines, sentences and clauses, and makes rows of them.
import { anyOf } from '../../../utils/patterns';
import { isChatty, isCookingStep, readSentence } from './chat';
import { underHeadings } from './headings';
import { isRemark, splitAtAnd } from './itemBounds';
import { listsSeveral, namesItem } from './lookup';
import { linesOf, readMarks } from './noteLines';

const ABBREVIATION = anyOf('[a-z] oz lbs? tsp tbsp pkg? pt qt fl doz approx dr mr st no');
const BRACKETS = '\\([^()]*\\)|\\[[^[\\]]*\\]';
// Neither a sentence nor a clause ends within brackets, a number or an abbreviation.
const SENTENCE = new RegExp(
  `(?:${BRACKETS}|\\.(?=\\d)|\\.(?<=(?:^|[ \\d.])${ABBREVIATION}\\.)(?<!\\d[gl]\\.)|[^.!?…])+`,
  'gi',
);
const CLAUSE = new RegExp(`(?:${BRACKETS}|\\d,(?=\\d)|[^,;•，|])+`, 'g');
const NEXT_CLAUSE = / (?=(?:but|so|and we) )/i;
const JOINING_AND = /^(?:and|&) /i;
const MORE_THAN_PUNCTUATION = /[^\p{P}\s=~+]/u;

const clausesOf = (sentence) =>
  (sentence.match(CLAUSE) ?? [])
    .flatMap((clause) => clause.split(NEXT_CLAUSE))
    .map((clause) => readMarks(clause.trim().replace(JOINING_AND, '')));

/** All the words of a line as pieces of `{ text, isItem, isDone }`. */
function piecesOf({ heading = '', text, section, attachments }) {
  const sentences = (text.match(SENTENCE) ?? []).map(clausesOf);
  const isMessage = sentences.flat().some((clause) => isChatty(clause.text));
  const body =
    section?.isSteps || isCookingStep(text)
      ? [{ text }]
      : sentences.flatMap((clauses) => readSentence(clauses, isMessage));
  return [{ text: heading }, ...body, ...attachments.map((one) => ({ text: one }))]
    .map((piece) => ({ ...piece, text: piece.text.trim() }))
    .filter((piece) => MORE_THAN_PUNCTUATION.test(piece.text));
}

/** The pieces, with each remark joined to its item and each "eggs and bread" split. */
function rowsOf(pieces, hasOneItemALine) {
  const rows = [];
  for (const piece of pieces) {
    const { text, isItem } = piece;
    const last = rows.at(-1);
    const isMore = () => isRemark(text, last.text) || (hasOneItemALine && !namesItem(text));
    if (!isItem) rows.push(piece);
    else if (last?.isItem && isMore()) last.text += `, ${text}`;
    else rows.push(...splitAtAnd(text).map((part) => ({ ...piece, text: part })));
  }
  return rows;
}

/**
 * All of a note as rows of `{ title, aisle, isDone, isDoubtful }`. `aisle` is the category that a
 * row's heading names. A row `isDoubtful` if it looks like chat, a heading, a step or a refusal.
 */
export function splitNote(note) {
  const lines = underHeadings(linesOf(note));
  const itemLines = lines.filter(({ text, section }) => text && !section?.isSteps);
  const hasOneItemALine = itemLines.length > 2 && !itemLines.some(({ text }) => listsSeveral(text));
  return lines.flatMap((line) =>
    rowsOf(piecesOf(line), hasOneItemALine).map(({ text, isItem, isDone }) => ({
      title: text,
      aisle: line.section?.aisle,
      isDone: Boolean(isItem && (isDone || line.isDone || line.section?.isBought)),
      ...((!isItem || line.section?.isRefused) && { isDoubtful: true }),
    })),
  );
}
