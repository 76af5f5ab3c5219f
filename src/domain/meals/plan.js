// A slot's meal comes from this device's plan, or from an event that any device wrote for it.
// The one with the later `version` wins: the plan's stamp, then the stamp of the recipe's name.
import { LIMITS } from '../../config/limits';
import { MEAL_SLOTS } from '../../config/meals';
import { groupBy } from '../../utils/collections';
import { lineProblem } from '../../utils/text';
import { UNTITLED } from '../calendar/events';
import { joinMarker, splitMarker } from '../calendar/markers';
import { readPart, toStamp } from '../records/stampsByPart';

export const mealIdOf = (date, slot) => `${date}:${slot}`;

/** Read from the id, since a cleared slot's record has no `date`. */
export const dateOfMeal = ({ id }) => id.slice(0, 10);

export const slotById = (id) => MEAL_SLOTS.find((slot) => slot.id === id);

export const mealTextProblem = (text) => lineProblem('The meal', text, LIMITS.title);

/** A stamp in the one form that sorts as text. One that is missing or unreadable sorts first. */
const normalStamp = (text) => toStamp((/^\d{4}-/.test(text) && Date.parse(text)) || 0);

function versioned(planStamp, recipeStamp) {
  const stamp = normalStamp(planStamp);
  return { stamp, version: `${stamp} ${normalStamp(recipeStamp)}` };
}

/** A recipe's name and when it was set. A deleted one has a `lastName` if the plan needs it. */
function nameOf(recipe) {
  if (!recipe || recipe.deleted) return { name: recipe?.lastName, namedAt: recipe?.updatedAt };
  return { name: recipe.name, namedAt: toStamp(readPart('recipes', recipe, 'name').time) };
}

/** The meal that a plan's record stands for. A cleared slot has no `title`. */
export function toPlannedMeal(record, recipesById) {
  const recipe = recipesById.get(record.recipeId);
  const { name, namedAt } = nameOf(recipe);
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

/** The notes of a meal's event. `token` tells duplicates apart, since ids differ between devices. */
export const mealNotes = (text, { date, slot, version }, token) =>
  joinMarker(text, 'meal', `${date} ${slot} ${version} ${token}`);

export const isMealEntry = ({ notes }) =>
  notes.includes('[meal:') && splitMarker(notes).name === 'meal';

function toMealEvent(entry) {
  const marker = splitMarker(entry.notes);
  const [date, slot, planStamp, recipeStamp, token = ''] = marker.value.split(/\s+/);
  const title = entry.title.trim() || UNTITLED;
  return { id: mealIdOf(date, slot), title, token, entry, ...versioned(planStamp, recipeStamp) };
}

/** A Map from a meal's id to the events, among these entries, that are marked as that meal. */
export const mealEventsById = (entries) =>
  groupBy(entries.filter(isMealEntry).map(toMealEvent), (event) => event.id);

/** A slot's newest meal: the `planned` one, or one of its events. Either can be absent. */
export const latestMeal = (planned, events = []) =>
  events.reduce(
    (latest, event) => (!latest || event.version > latest.version ? event : latest),
    planned,
  );
