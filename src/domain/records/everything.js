// "Everything" is all that a device stores: lists of records by type, tombstones included.
import { FAMILY_TYPES, readRecord } from './recordTypes';

export const SHARED_TYPES = Object.keys(FAMILY_TYPES).filter((type) => FAMILY_TYPES[type].isShared);

export const bySharedType = (make) =>
  Object.fromEntries(SHARED_TYPES.map((type) => [type, make(type)]));

/** The records without the tombstones. */
export const living = (records) => records.filter((record) => !record.deleted);

/** The one record of a type such as the settings, or its defaults. */
export const singleOf = (everything, type) => everything[type]?.[0] ?? readRecord(type, {});

export const familyOf = (everything) => everything.family.at(-1);

export const isSameFamily = (one, other) => familyOf(one)?.id === familyOf(other)?.id;

const stampsById = (plan) => new Map(plan.map(({ id, updatedAt }) => [id, updatedAt]));

/** The `plan` that takes the place of `before`. Each meal that differs needs a new event. */
export function withEventsOwed(before, plan) {
  const stamps = stampsById(before);
  const isNew = (meal) => !meal.deleted && stamps.get(meal.id) !== meal.updatedAt;
  return plan.map((meal) => (isNew(meal) ? { ...meal, calendarEventId: null } : meal));
}

/** The meals of `before` for whose slots `plan` has nothing as recent. */
export function droppedMeals(before, plan) {
  const stamps = stampsById(plan);
  const isOutlived = ({ id, updatedAt }) => Date.parse(stamps.get(id)) >= Date.parse(updatedAt);
  return living(before).filter((meal) => !isOutlived(meal));
}
