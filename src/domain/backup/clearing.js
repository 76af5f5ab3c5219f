import { instantOf, shiftDay } from '../../utils/days';
import { counted } from '../../utils/text';
import { endsBefore } from '../calendar/series';
import { oldestSyncedDay } from '../sharing/syncDigest';
import { singleOf } from '../records/everything';
import { describeContents } from '../records/familyFiles';

/**
 * What clearing everything before `day` removes, by type. A series that goes on stays, and so do
 * tombstones, and meals that other devices would only send back.
 */
export function recordsBefore(day, everything, today) {
  const isSyncing = singleOf(everything, 'sharing').channel !== null;
  const [mealsFrom] = isSyncing ? [day, oldestSyncedDay(today)].sort() : [day];
  const instant = instantOf(day);
  return {
    events: everything.events.filter((event) => endsBefore(event, instant)),
    mealPlan: everything.mealPlan.filter((meal) => !meal.deleted && meal.date < mealsFrom),
    routineCompletions: everything.routineCompletions.filter((tick) => tick.date < day),
  };
}

/** "12 events", "3 routine ticks" and so on, for what `recordsBefore` found. */
export function describeOld(old) {
  const ticks = old.routineCompletions.length;
  return [...describeContents(old), ...(ticks > 0 ? [counted(ticks, 'routine tick')] : [])];
}

const USUAL_AGES_IN_DAYS = [365, 90, 30, 7];

/** The earliest of a year, three months, a month and a week ago that has anything before it. */
export function suggestedDay(everything, today) {
  const days = USUAL_AGES_IN_DAYS.map((age) => shiftDay(today, -age));
  const hasOld = (day) => describeOld(recordsBefore(day, everything, today)).length > 0;
  return days.find(hasOld) ?? days.at(-1);
}
