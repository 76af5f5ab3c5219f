import { placeCaptionedDay, placeSlimDay } from './captionedDay';
import { laneOf, lanesOf, mealPiecesOf, piecesOf } from './dayLayout';
import { placeWideDay } from './wideDay';

/** Below this width, at the usual text size, a card that shares its column has no room for a word. */
const NARROWEST_SHARE = 50;

/** A day as one column of cards, or as captions where overlaps would cut their titles. */
function placeOneColumn(day, view) {
  const lane = laneOf(day.pieces, view.chosen);
  if (lane.depth * NARROWEST_SHARE * view.textScale > day.width)
    return placeCaptionedDay(day, view);
  const wide = placeWideDay({ ...day, lanes: [lane] }, view);
  const isSqueezed = ({ kind, title, width }) =>
    kind === 'count' || (kind === 'event' && !title.isWhole && width < day.width / 2);
  return wide.cards.some(isSqueezed) ? placeCaptionedDay(day, view) : wide;
}

function placeInForm(day, form, view) {
  if (form === 'slim') return placeSlimDay(day, view);
  if (form === 'captioned') return placeCaptionedDay(day, view);
  return view.hasColumns ? placeWideDay(day, view) : placeOneColumn(day, view);
}

/**
 * A day in its column: its `form` (wide, captioned or slim), and its `lanes`, `rails` and `cards` as
 * boxes, measured from the column's left edge and from midnight. A card's `kind` is an event, a
 * meal or a count.
 */
export function placeDay(agenda, column, view) {
  const pieces = piecesOf(agenda, view.chosen);
  const day = {
    agenda,
    pieces,
    meals: mealPiecesOf(agenda),
    lanes: lanesOf(pieces, view.people),
    width: column.width,
    isWide: column.form === 'wide',
  };
  return { agenda, column, pieces, ...placeInForm(day, column.form, view) };
}
