import { EVERY_DAY, SCHOOL_DAYS, SCHOOL_NIGHTS, WEEKEND } from '../../config/routines';
import { groupBy, isSame } from '../../utils/collections';
import { isoWeekdayOf } from '../../utils/days';
import { shortWeekdayName, weekdayName } from '../../utils/weekdays';

const inWeekOrder = (weekdays) => EVERY_DAY.weekdays.filter((day) => weekdays.includes(day));

export const weekdaysOf = (task) => inWeekOrder(task.weekdays ?? EVERY_DAY.weekdays);

/** A task's `weekdays` field, which a daily task does without. */
export function toWeekdaysField(weekdays) {
  const days = inWeekOrder(weekdays);
  return isSame(days, EVERY_DAY.weekdays) ? undefined : days;
}

export function dueOn(day, tasks) {
  const weekday = isoWeekdayOf(day);
  return tasks.filter((task) => weekdaysOf(task).includes(weekday));
}

export const shareADay = (a, b) => weekdaysOf(a).some((day) => weekdaysOf(b).includes(day));

/** Three or more days in a row are written as a range. */
function listDays(days) {
  const runs = groupBy(days, (day) => day - days.indexOf(day));
  return [...runs.values()]
    .map((run) => run.map(shortWeekdayName))
    .flatMap((names) => (names.length < 3 ? names : `${names[0]}–${names.at(-1)}`))
    .join(', ');
}

/** "School days", or "Mon–Wed, Sat". */
export function describeDays(task) {
  const days = weekdaysOf(task);
  const named = [EVERY_DAY, SCHOOL_DAYS, SCHOOL_NIGHTS, WEEKEND].find(({ weekdays }) =>
    isSame(weekdays, days),
  );
  return named?.label ?? listDays(days);
}

/** "Saturday", or "Mon–Wed, Sat". */
export function spellDays(weekdays) {
  const days = inWeekOrder(weekdays);
  return days.length === 1 ? weekdayName(days[0]) : listDays(days);
}
