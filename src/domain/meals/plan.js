// A slot's meal is told by this device's plan and by the events that any device wrote for it.
// Each carries a `version`, and versions compare as text: the plan's stamp, then that of the
// recipe's name.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { LIMITS } from '../../config/limits';
import { MEAL_SLOTS } from '../../config/meals';
import { groupBy } from '../../utils/collections';
import { lineProblem } from '../../utils/text';
import { UNTITLED } from '../calendar/events';
import { joinMarker, splitMarker } from '../calendar/markers';
import { readPart } from '../records/stampsByPart';

const NEVER = new Date(0).toISOString();

export const mealIdOf = (date, slot) => `${date}:${slot}`;

/** A cleared slot's record keeps nothing but its id to tell its date by. */
export const dateOfMeal = ({ id }) => id.slice(0, 10);

export const slotById = (id) => MEAL_SLOTS.find((slot) => slot.id === id);

export const mealTextProblem = (text) => lineProblem('The meal', text, LIMITS.title);

function toStamp(text) {
  const time = /^\d{4}-/.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(time) ? NEVER : new Date(time).toISOString();
}

function versioned(planStamp, recipeStamp) {
  const stamp = toStamp(planStamp);
  return { stamp, version: `${stamp} ${toStamp(recipeStamp)}` };
}

/** A deleted recipe leaves its `lastName` where the plan has it under an earlier one. */
function namingOf(recipe) {
  if (!recipe || recipe.deleted) return { name: recipe?.lastName, namedAt: recipe?.updatedAt };
  const { time } = readPart('recipes', recipe, 'name');
  return { name: recipe.name, namedAt: new Date(time).toISOString() };
}

/** The meal that a plan's record stands for. A cleared slot has no `title`. */
export function toPlannedMeal(record, recipesById) {
  const recipe = recipesById.get(record.recipeId);
  const { name, namedAt } = namingOf(recipe);
  return {
    id: record.id,
    date: dateOfMeal(record),
    slot: record.slot,
    title: record.deleted ? null : name || record.text || UNTITLED,
    recipeId: recipe && !recipe.deleted ? recipe.id : null,
    eventId: record.calendarEventId ?? null,
    ...versioned(record.updatedAt, namedAt),
  };
}

/** The notes of a meal's event. `token` tells twins apart on every device, which ids cannot. */
export const mealNotes = (text, { date, slot, version }, token) =>
  joinMarker(text, 'meal', `${date} ${slot} ${version} ${token}`);

export const isMealEntry = weakMapMemoize((entry) => splitMarker(entry.notes).name === 'meal');

function toMealEvent(entry) {
  const marker = splitMarker(entry.notes);
  const [date, slot, planStamp, recipeStamp, token = ''] = marker.value.split(/\s+/);
  const title = entry.title.trim() || UNTITLED;
  return { id: mealIdOf(date, slot), title, token, entry, ...versioned(planStamp, recipeStamp) };
}

/** A Map from a meal's id to the events, among these entries, that are marked as that meal. */
export const mealEventsById = (entries) =>
  groupBy(entries.filter(isMealEntry).map(toMealEvent), (event) => event.id);

/** What is known last of a slot: `planned`, unless an event is newer. Either can be absent. */
export const latestMeal = (planned, events = []) =>
  events.reduce(
    (latest, event) => (!latest || event.version > latest.version ? event : latest),
    planned,
  );
