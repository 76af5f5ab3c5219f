import { placeBlocks } from './blocks';
import { placeCaptions } from './captions';
import { hasRoomForCaptions } from './columns';
import { lanesOf, mealPiecesOf, piecesOf } from './dayLayout';
import { placeSlim } from './rails';

/** The line between two days, and a gap after it. */
export const DAY_INSET = 2;

function inBestForm(day, column, view) {
  if (!column.isWide && !hasRoomForCaptions(column.width, view)) return placeSlim(day, view);
  const blocks = column.isWide || view.chosen ? placeBlocks(day, view) : null;
  return blocks ?? placeCaptions(day, view);
}

/**
 * A day in its column: its `form` (blocks, captioned or slim), and its `lanes`, `rails` and `tiles`.
 * `view` says who is shown (`members`, `people`, `chosen`, `initialsOf`), whether blocks stand in
 * their members' columns (`hasColumns`), and gives `minuteHeight`, `textScale` and `hour12`.
 */
export function placeDay(agenda, column, view) {
  const pieces = piecesOf(agenda, view.chosen);
  const day = {
    agenda,
    pieces,
    meals: mealPiecesOf(agenda),
    lanes: lanesOf(pieces, view.people),
    width: column.width - DAY_INSET,
    isWide: column.isWide,
  };
  return { agenda, column, pieces, ...inBestForm(day, column, view) };
}
