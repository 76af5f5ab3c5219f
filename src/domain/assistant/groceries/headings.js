import { categoryOf } from './categoryOf';
import { aisleOf, isHeadingText } from './headingWords';
import { isListed, namesItem } from './lookup';
import { isBareAmount, isRemark } from './remarks';

const STYLED = /^#+ |^[*_=-]+ ?[^*_=]+[*_=]+$|^--.*--$|:$/;
const LABELLED = /^([^:,]{1,40}?)(:| [-–—] ) ?(.+)/;
const PURPOSE = /^(?:for [^,:]{1,30}|to serve)$/i;

const isCapitalised = ({ text }) => /^[A-Z]/.test(text);
const isCapitals = ({ text }) => /[A-Z]{3}/.test(text) && !/[a-z\d]/.test(text);
const isLouder = (line, next) => isCapitals(line) && !isCapitals(next);
const leadsBullets = (line, next) =>
  next.hasBullet && (!line.hasBullet || next.indent > line.indent);

/** "Fruit" or "Boots" may as well be something to buy, so its place must agree. */
function isKnownHeading(line, next, { startsGroup, heading }) {
  const { text } = line;
  if (leadsBullets(line, next)) return true;
  if (line.hasBullet || /^\d/.test(text)) return false;
  if (isLouder(line, next)) return true;
  const aisle = aisleOf(text);
  const fitsNext = aisle && categoryOf(next.text, aisle) === aisle;
  if (!namesItem(text)) return startsGroup || heading !== '' || fitsNext;
  return (startsGroup || aisleOf(heading)) && (aisle ? fitsNext : !isListed(text));
}

/** Any words can head a group, such as a meal's name, if the layout sets them apart. */
function isSetApart(line, next, { isFirst, hasGroups, isSpacedOut }) {
  if (line.hasBullet) return leadsBullets(line, next) && !namesItem(line.text);
  const looksDifferent = isCapitalised(line) && !isCapitalised(next);
  // Copying a list often loses its first bullet.
  if (next.hasBullet) return hasGroups || looksDifferent || !isListed(line.text);
  if (isLouder(line, next)) return !isListed(line.text);
  const isTitle = isFirst && next.isAfterGap && !isSpacedOut;
  return !namesItem(line.text) && (isTitle || hasGroups || (looksDifferent && !isFirst));
}

function isHeading(lines, index, { heading, hasGroups }) {
  const [previous, line, next] = [lines[index - 1], lines[index], lines[index + 1]];
  const { typed, text } = line;
  if (STYLED.test(typed)) return true;
  if (!next || line.isDone || text.includes(',')) return false;
  const startsGroup = !previous || line.isAfterGap || (previous.hasBullet && !previous.isDone);
  if (isHeadingText(text) && !splitLabel(text).label) {
    return isKnownHeading(line, next, { startsGroup, heading });
  }
  if (LABELLED.test(text)) return false;
  const layout = { isFirst: !previous, hasGroups, isSpacedOut: lines[2]?.isAfterGap ?? true };
  const isInPlace = startsGroup || (isLouder(line, next) && isLouder(lines[0], lines[1]));
  return PURPOSE.test(text) || (isInPlace && isSetApart(line, next, layout));
}

/** The "Frozen" of "Frozen: berries, peas", but not the "Milk" of "Milk: 2 pints". */
function splitLabel(text) {
  const [, label, sign, rest] = LABELLED.exec(text) ?? [];
  if (!label || isBareAmount(rest) || !/[a-z]/i.test(rest)) return { text };
  const itemCount = rest
    .split(',')
    .filter((part) => namesItem(part) && !isRemark(part.trim(), label)).length;
  const isSpeaker = sign === ':' && itemCount === 1 && !namesItem(label);
  const isLabel = isHeadingText(label) || itemCount > 1 || isSpeaker;
  return isLabel ? { label, text: rest } : { text };
}

/** Whether a later group of lines plainly starts with a heading. */
const isGrouped = (lines) =>
  lines
    .slice(1, -1)
    .some(
      (line, index) =>
        line.isAfterGap && (isHeadingText(line.text) || leadsBullets(line, lines[index + 2])),
    );

/** The lines that are no headings, each with the category of the `aisle` that it stands under. */
export function underHeadings(lines) {
  const hasGroups = isGrouped(lines);
  let heading = '';
  let isAfterHeading = false;
  return lines.flatMap((line, index) => {
    if (line.isAfterGap && !isAfterHeading) heading = '';
    isAfterHeading = isHeading(lines, index, { heading, hasGroups });
    if (isAfterHeading) {
      heading = line.text;
      return [];
    }
    const { label = heading, text } = splitLabel(line.text);
    // A meal plan has two labels: "Mon - fajitas: chicken, wraps".
    return [{ ...line, text: splitLabel(text).text, aisle: label ? aisleOf(label) : undefined }];
  });
}
