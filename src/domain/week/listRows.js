// What the list and the planner show of a day.
import { instantOf } from '../../utils/days';
import { conflictsFor } from '../calendar/conflicts';
import { EVERYONE } from '../family/members';
import { slotById } from '../meals/plan';
import { eventsFor, isBanner } from './dayLayout';

/** A day with more events than this shows only its first few, and counts the rest. */
const MOST_EVENTS_IN_FULL = 30;
const FIRST_FEW = { list: 8, cell: 3 };

/** A day's rows, each with an `event` or a `meal`: all-day events first, then the rest by time. */
export function rowsOfDay(agenda, person) {
  const events = eventsFor(agenda.events, person).map((event) => ({
    key: event.key,
    event,
    hasConflict: conflictsFor(event, person),
    start: isBanner(event) ? Number.MIN_SAFE_INTEGER : event.start,
  }));
  const meals = agenda.meals.map((meal) => ({
    key: meal.slot,
    meal,
    start: instantOf(agenda.day, slotById(meal.slot).minutes),
  }));
  return [...events, ...meals].sort((a, b) => a.start - b.start);
}

/** The `rows` to draw and those that are only `counted`. A count never stands for a single row. */
function shortened(rows, eventCount, few) {
  const most = eventCount > MOST_EVENTS_IN_FULL && rows.length > few + 1 ? few : rows.length;
  return { rows: rows.slice(0, most), counted: rows.slice(most) };
}

/** A day of the list, for the chosen member or for all. */
export function listOfDay(agenda, chosen) {
  const rows = rowsOfDay(agenda, chosen);
  return shortened(rows, rows.length - agenda.meals.length, FIRST_FEW.list);
}

/**
 * A day of the planner: a cell for each member, and one for Everyone that also holds the meals.
 * An event is in the cell of each of its members, and `isSpoken` in the first that draws it.
 */
export function cellsOfDay(agenda, members) {
  const spoken = new Set();
  return [...members, EVERYONE].map((person) => {
    const own = rowsOfDay({ ...agenda, meals: person === EVERYONE ? agenda.meals : [] }, person);
    const { rows, counted } = shortened(own, agenda.events.length, FIRST_FEW.cell);
    const marked = rows.map((row) => ({ ...row, isSpoken: !spoken.has(row.key) }));
    for (const { key } of rows) spoken.add(key);
    return { person, rows: marked, counted };
  });
}
