// An event's times as the editor holds them. Days and clock times are apart, so that switching
// all-day off brings the times back.
import {
  DAY_MINUTES,
  dayOf,
  daysBetween,
  instantOf,
  lastDayOf,
  minutesOf,
  shiftDay,
} from '../../utils/days';

const HOUR = 60;
const USUAL_START = 9 * HOUR;

/** A slip of am for pm always makes an event longer than this. */
const LONGEST_NIGHT = 12 * HOUR;

/** An event that is over by then belongs to the evening before. */
const LAST_SMALL_HOUR = 5 * HOUR;

export const START_FIELDS = ['allDay', 'startDay', 'startMinutes'];
export const END_FIELDS = ['allDay', 'endDay', 'endMinutes'];
export const TIME_FIELDS = [...START_FIELDS, ...END_FIELDS];

/** The wall-clock minutes from a form's start to its end. */
export const lengthOf = (form) =>
  daysBetween(form.startDay, form.endDay) * DAY_MINUTES + form.endMinutes - form.startMinutes;

/** The fields for a start and a length in wall-clock minutes. */
export function spanFields(startDay, startMinutes, length) {
  const days = Math.floor((startMinutes + length) / DAY_MINUTES);
  const endMinutes = startMinutes + length - days * DAY_MINUTES;
  return { startDay, startMinutes, endDay: shiftDay(startDay, days), endMinutes };
}

/** Marks an end on a later day as meant, as a sleepover's is, unless it is only a late evening's. */
export const withEndDaySettled = (times) => ({
  ...times,
  isEndDaySet: times.endDay > times.startDay && times.endMinutes > LAST_SMALL_HOUR,
});

/** The fields for an event's or a draft's times. */
export function timeFields({ start, end, allDay }) {
  const startDay = dayOf(start);
  if (allDay) {
    const endDay = lastDayOf({ start: +start, end: +end });
    return withEndDaySettled({ allDay, ...spanFields(startDay, USUAL_START, HOUR), endDay });
  }
  return withEndDaySettled({
    allDay,
    startDay,
    startMinutes: minutesOf(start),
    endDay: dayOf(end),
    endMinutes: minutesOf(end),
  });
}

/** Without `minutes`, a new event starts at the next full hour today and at 9:00 on another day. */
export function newTimeFields({ day, minutes }, now) {
  const nextHour = Math.min(23, Math.floor(minutesOf(now) / HOUR) + 1) * HOUR;
  const startMinutes = minutes ?? (day === dayOf(now) ? nextHour : USUAL_START);
  return { allDay: false, ...spanFields(day, startMinutes, HOUR) };
}

export const timesOf = (form) => ({
  allDay: form.allDay,
  start: instantOf(form.startDay, form.allDay ? 0 : form.startMinutes),
  end: form.allDay ? instantOf(shiftDay(form.endDay, 1)) : instantOf(form.endDay, form.endMinutes),
});

/** Moving the start keeps the length. */
export const withStart = (
  form,
  { startDay = form.startDay, startMinutes = form.startMinutes },
) => ({
  ...form,
  ...spanFields(startDay, startMinutes, lengthOf(form)),
});

/** Until the end's day is set, it follows the end's time: 20:00 to 01:00 ends tomorrow. */
export function withEndTime(form, endMinutes) {
  const timed = { ...form, endMinutes };
  if (form.isEndDaySet || lengthOf(form) >= DAY_MINUTES) return timed;
  if (endMinutes > form.startMinutes) return { ...timed, endDay: form.startDay };
  const overnight = { ...timed, endDay: shiftDay(form.startDay, 1) };
  return endMinutes === 0 || lengthOf(overnight) <= LONGEST_NIGHT ? overnight : timed;
}

/** An event that ends at midnight does not become all-day on the following day too. */
export function withAllDay(form, allDay) {
  const endsAtMidnight = allDay && form.endMinutes === 0 && form.endDay > form.startDay;
  return endsAtMidnight
    ? { ...form, allDay, endDay: shiftDay(form.endDay, -1), endMinutes: DAY_MINUTES - 1 }
    : { ...form, allDay };
}
