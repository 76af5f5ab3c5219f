// Decides which writes bring a calendar in line with the plan. Several devices may write to one
// calendar, each from its own plan, so the rules must never make them undo each other's writes.
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { MEAL_MINUTES } from '../../config/meals';
import { instantOf, MINUTE, rangeOfDays, shiftDay } from '../../utils/days';
import { byStart, clustersOf, spanOf } from '../../utils/intervals';
import { dateOfMeal, mealNotes, slotById } from './plan';

/** How far from its day an event is looked for, in case it was moved in a calendar app. */
const DAYS_AROUND = 7;

/** For how many days the write of a past meal is retried. */
const RETRY_DAYS = 14;

/**
 * Makes the test for the plan's records that a calendar should reflect: those from today on, and
 * those of past days that changed lately, after the calendar was chosen at `chosenAt`.
 */
export function isDue(today, chosenAt) {
  const since = Math.max(instantOf(shiftDay(today, -RETRY_DAYS)), Date.parse(chosenAt) || 0);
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

/** Of a slot's duplicate events, every device keeps the one with the highest token. A tie keeps none. */
function chooseKept(events) {
  const [first, second] = [...events].sort((a, b) => (a.token < b.token ? 1 : -1));
  return first.token === second?.token ? undefined : first;
}

/** A past meal's event follows an edit of its slot, but not a new name of its recipe. */
const isOutdated = (event, meal) =>
  event.stamp < meal.stamp ||
  (!meal.isPast && event.version < meal.version && event.title !== meal.title);

/**
 * The writes for a planned meal, given its slot's events: whether to `create` one, which one is
 * `kept` and whether to `update` it, and those `toDelete`.
 */
export function reconcile(meal, events = []) {
  const newer = events.find((event) => event.version > meal.version);
  if (newer) return { kept: newer, toDelete: [] };
  if (meal.title === null) return { toDelete: events };
  // If its event has gone, another device cleared the meal and its plan has not arrived yet.
  if (events.length === 0) return { create: meal.eventId === null, toDelete: [] };

  const kept = chooseKept(events);
  const toDelete = events.filter((event) => event !== kept);
  return kept ? { kept, update: isOutdated(kept, meal), toDelete } : { create: true, toDelete };
}
