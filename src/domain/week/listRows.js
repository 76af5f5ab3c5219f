// The week as a list. Knowing each row's height lets the list open at today without drawing the days before.
import { SPACE, TEXT_SIZES, TOUCH_SIZE } from '../../config/theme';
import { LIST_ROW } from '../../config/week';
import { instantOf } from '../../utils/days';
import { conflictsFor } from '../calendar/conflicts';
import { eventsFor, isBanner, mealPiecesOf } from './dayLayout';
import { fitText } from '../../utils/fitText';
import { namesOn } from './tiles';

/** A day's rows, each with an `event` or a `meal`: banners first, then the rest by time. */
export function rowsOfDay(agenda, chosen) {
  const events = eventsFor(agenda.events, chosen).map((event) => ({
    key: `${agenda.day} ${event.key}`,
    event,
    hasConflict: conflictsFor(event, chosen),
    start: isBanner(event) ? Number.MIN_SAFE_INTEGER : event.start,
  }));
  const meals = mealPiecesOf(agenda).map(({ meal, start }) => ({
    key: `${agenda.day} ${meal.slot}`,
    meal,
    start: instantOf(agenda.day, start),
  }));
  return [...events, ...meals].sort((a, b) => a.start - b.start).map((row) => ({ ...row, agenda }));
}

function heightOf({ event, meal, hasConflict }, view) {
  const { rowWidth, fontScale } = view;
  const { timeWidth, barWidth, markWidth, namesShare, lineHeights } = LIST_ROW;
  const fit = (text, width, size) => fitText(text, { width }, [TEXT_SIZES[size] * fontScale]);
  const names = fit(event ? namesOn(event, view) : 'Breakfast', rowWidth * namesShare, 'small');
  const marks = [hasConflict, event?.repeats, meal].filter(Boolean).length * (markWidth + SPACE.s);
  const taken = timeWidth * fontScale + barWidth + marks + names.width + 3 * SPACE.s;
  const title = fit((event ?? meal).title, rowWidth - taken, 'body');
  const words = title.lines * lineHeights.title + (event?.location ? lineHeights.note : 0);
  const tallest = Math.max(words, Math.max(2, names.lines) * lineHeights.note);
  return Math.max(TOUCH_SIZE, Math.ceil(tallest * fontScale) + 2 * LIST_ROW.paddingY);
}

/** For each day a `heading`, its rows and a `foot`, each with its `top` and `height`. */
export function rowsOfWeek(agendas, view) {
  const rows = agendas.flatMap((agenda) => {
    const own = rowsOfDay(agenda, view.chosen);
    const part = (kind, height) => ({ key: `${agenda.day} ${kind}`, kind, agenda, height });
    return [
      { ...part('heading', Math.ceil(26 * view.fontScale) + SPACE.m), isEmpty: own.length === 0 },
      ...own.map((row) => ({ ...row, kind: 'entry', height: heightOf(row, view) })),
      part('foot', SPACE.m + SPACE.s),
    ];
  });
  let bottom = 0;
  return rows.map((row) => {
    const top = bottom;
    bottom += row.height;
    return { ...row, top };
  });
}

/** The index of today's heading, or of an earlier row if the list cannot scroll that far. */
export function openingIndex(rows, viewHeight) {
  const today = rows.find((row) => row.agenda.isToday) ?? rows[0];
  const furthest = rows.at(-1).top + rows.at(-1).height - viewHeight;
  return rows.findIndex((row) => row.top >= Math.min(today.top, furthest));
}
