// The same event is often in several calendars: an invitation that both parents accepted, or a
// school date that somebody copied. The family sees it once.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { unique } from '../../utils/collections';
import { byStart } from '../../utils/intervals';

/** One event for each calendar that holds this one. */
export const copiesOf = (event) => event.copies ?? [event];

/** Two lookalikes in one calendar are two events. */
const areCopies = (reading, earlier) =>
  reading.title === earlier.title &&
  reading.event.allDay === earlier.event.allDay &&
  copiesOf(earlier.event).every(({ calendarId }) => calendarId !== reading.event.calendarId) &&
  (reading.notes === earlier.notes ||
    reading.event.memberIds.some((id) => earlier.event.memberIds.includes(id)));

/** One private copy makes the event private. Otherwise a copy that can be changed leads. */
function eventOfCopies(copies) {
  const leading =
    copies.find((copy) => copy.isPrivate) ?? copies.find((copy) => copy.isWritable) ?? copies[0];
  const readable = leading.isPrivate ? [] : [leading, ...copies];
  return {
    ...leading,
    notes: readable.find((copy) => copy.notes)?.notes ?? '',
    location: readable.find((copy) => copy.location)?.location ?? '',
    namedIds: unique(copies.flatMap((copy) => copy.namedIds)),
    memberIds: unique(copies.flatMap((copy) => copy.memberIds)),
    copies,
  };
}

const unite = weakMapMemoize((earlier, reading) => ({
  ...earlier,
  event: eventOfCopies([...copiesOf(earlier.event), reading.event]),
}));

function indexOfOriginal(readings, reading) {
  for (let at = readings.length - 1; at >= 0; at--) {
    if (byStart(readings[at].event, reading.event) !== 0) break;
    if (areCopies(reading, readings[at])) return at;
  }
  return -1;
}

/**
 * The events of `readings`, which are sorted by start, with copies made one. A reading is an `event`
 * with the `title` and `notes` to compare it by, since a private event does not show its own.
 */
export function uniteCopies(readings) {
  const united = [];
  for (const reading of readings) {
    const at = indexOfOriginal(united, reading);
    if (at < 0) united.push(reading);
    else united[at] = unite(united[at], reading);
  }
  return united.map(({ event }) => event);
}
