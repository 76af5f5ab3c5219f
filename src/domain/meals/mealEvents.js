// How a calendar is brought in line with the plan. Several devices may do so to one calendar, each
// with its own plan, so every rule here has to leave them nothing to undo of each other's work.
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { MEAL_MINUTES } from '../../config/meals';
import { instantOf, MINUTE, rangeOfDays, shiftDay } from '../../utils/days';
import { byStart, clustersOf, spanOf } from '../../utils/intervals';
import { dateOfMeal, mealNotes, slotById } from './plan';

/** How far from its day an event is looked for, in case it was moved in a calendar app. */
const DAYS_AROUND = 7;

/** How long a change to a past day keeps being tried. */
const DAYS_TRIED = 14;

/**
 * Makes the test for the plan's records that a calendar should reflect: those from today on, and
 * those of past days that changed lately, after the calendar was chosen at `chosenAt`.
 */
export function isDue(today, chosenAt) {
  const since = Math.max(instantOf(shiftDay(today, -DAYS_TRIED)), Date.parse(chosenAt) || 0);
  return (record) =>
    (dateOfMeal(record) >= today || Date.parse(record.updatedAt) >= since) &&
    isValid(parseISO(dateOfMeal(record)));
}

export const rangesAround = (meals) =>
  clustersOf(
    meals
      .map(({ date }) => rangeOfDays(shiftDay(date, -DAYS_AROUND), 2 * DAYS_AROUND + 1))
      .sort(byStart),
  ).map(spanOf);

/** The event for a meal. `text` is what its notes say besides the marker. */
export function mealEventDetails(meal, token, text = '') {
  const start = instantOf(meal.date, slotById(meal.slot).minutes);
  return {
    title: meal.title,
    notes: mealNotes(text, meal, token),
    start,
    end: start + MEAL_MINUTES * MINUTE,
    allDay: false,
  };
}

/** Every device keeps the twin with the highest token. If two have it, all are replaced. */
function chooseKept(events) {
  const [first, second] = [...events].sort((a, b) => (a.token < b.token ? 1 : -1));
  return first.token === second?.token ? undefined : first;
}

/** A past meal's event follows an edit of its slot, but not a new name of its recipe. */
const isOutdated = (event, meal) =>
  event.stamp < meal.stamp ||
  (!meal.isPast && event.version < meal.version && event.title !== meal.title);

/**
 * What to do about a planned meal, given its slot's events: `create` one, or have the `kept` one
 * and maybe `update` it, and delete the `unwanted`.
 */
export function reconcile(meal, events = []) {
  const newer = events.find((event) => event.version > meal.version);
  if (newer) return { kept: newer, unwanted: [] };
  if (meal.title === null) return { unwanted: events };
  // A meal that had its event and lost it was cleared by somebody whose plan has yet to arrive.
  if (events.length === 0) return { create: meal.eventId === null, unwanted: [] };

  const kept = chooseKept(events);
  const unwanted = events.filter((event) => event !== kept);
  return kept ? { kept, update: isOutdated(kept, meal), unwanted } : { create: true, unwanted };
}
