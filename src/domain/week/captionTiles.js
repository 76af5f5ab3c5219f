// The tiles whose height follows from their words. Each is made at the origin.
import { BADGE_SIZE } from '../../config/week';
import { conflictsFor } from '../calendar/conflicts';
import { leadOf } from './bars';
import { fitText } from '../../utils/fitText';
import {
  around,
  fitNote,
  fitTitle,
  inColumn,
  inRow,
  namesOn,
  textRoomIn,
  timeOn,
  WORD_GAP,
} from './tiles';

const MOST_TITLE_LINES = 5;
const ICON_SIZE = 11;
const SLIM_COUNT_SIZES = [14, 11, 8];

/** The time and the members: by name if there is room, and otherwise in short. */
function noteOf(event, agenda, { width, isTight }, view) {
  const isEveryones = event.memberIds.length === 0;
  const fit = (names, mostLines) =>
    fitNote(`${timeOn(event, agenda, view)} ${names}`, { width, mostLines }, view);
  const named = fit(namesOn(event, view), isTight || isEveryones ? 1 : 2);
  return named.isWhole
    ? named
    : fit(isEveryones ? 'All' : namesOn(event, view, view.initialsOf), 2);
}

/** The time and members over the title. On a wide day they share a line if both fit. */
export function captionTile(piece, agenda, { width, isWide, isTight }, view) {
  const { event } = piece;
  const hasConflict = conflictsFor(event, view.chosen);
  const room = textRoomIn(width);
  const firstLine = room - (hasConflict ? BADGE_SIZE - 1 : 0);
  const note = noteOf(event, agenda, { width: firstLine, isTight }, view);
  const title = fitTitle(event.title, { width: room, mostLines: MOST_TITLE_LINES, isTight }, view);
  const isOneLine = isWide && title.lines === 1 && note.width + WORD_GAP + title.width <= firstLine;
  return {
    ...around(isOneLine ? inRow(note, title) : inColumn([note, title])),
    kind: 'caption',
    piece,
    person: leadOf(event, view),
    width,
    badge: hasConflict
      ? { left: width - BADGE_SIZE + 1, top: -2, width: BADGE_SIZE, height: BADGE_SIZE }
      : undefined,
  };
}

/** A meal's name after a knife and fork, which give way to a long word. It is at most `width` wide. */
export function mealTile(piece, width, view) {
  const size = ICON_SIZE * view.textScale;
  const fit = (room) => ({
    ...fitTitle(piece.meal.title, { width: room, mostLines: 3, isTight: true }, view),
    role: 'meal',
  });
  const title = fit(textRoomIn(width) - size - WORD_GAP);
  const { lineHeight } = title;
  const icon = { role: 'icon', size, lineHeight, width: size, height: lineHeight, isWhole: true };
  const tile = around(title.isWhole ? inRow(icon, title) : inColumn([fit(textRoomIn(width))]));
  return { ...tile, kind: 'meal', piece };
}

/** "+N", for the pieces that there is no room to name. */
export function countTile(pieces, width, view) {
  const room = { width, mostLines: 1 };
  const count = `+${pieces.length}`;
  const worded = fitTitle(`${count} more`, room, view);
  // A slim day does not grow with the text size, so neither does its count.
  const [text] = inColumn([worded.isWhole ? worded : fitText(count, room, SLIM_COUNT_SIZES)]);
  return {
    ...around([{ ...text, role: 'count', left: 0, width }]),
    kind: 'count',
    pieces,
    hasConflict: pieces.some(({ event }) => event && conflictsFor(event, view.chosen)),
  };
}
