// "Everything" is all that a device stores: lists of records by type, tombstones included.
import { readRecord } from './recordTypes';

/** The one record of a type such as the settings, or its defaults. */
export const singleOf = (everything, type) => everything[type]?.[0] ?? readRecord(type, {});

export const familyOf = (everything) => everything.family.at(-1);

export const isSameFamily = (one, other) => familyOf(one)?.id === familyOf(other)?.id;

/** The meals of `plan` that `other` does not have in the same version. */
export function mealsNotIn(other, plan) {
  const stamps = new Map(other.map((meal) => [meal.id, meal.updatedAt]));
  return plan.filter((meal) => !meal.deleted && stamps.get(meal.id) !== meal.updatedAt);
}

/** The `plan` that takes the place of `before`. Each meal that differs is owed an event. */
export function withEventsOwed(before, plan) {
  const owed = new Set(mealsNotIn(before, plan));
  return plan.map((meal) => (owed.has(meal) ? { ...meal, calendarEventId: null } : meal));
}
