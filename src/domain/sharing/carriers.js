// Where carriers stand in a calendar. Phones sync only the weeks around today, so a carrier is dated
// a week ahead, and replaced once that day has passed.
import { dayOf, daysBetween, instantOf, rangeOfDays, shiftDay } from '../../utils/days';
import { readNotes, writeNotes } from './carrierNotes';

const DAYS_AHEAD = 7;
const START_MINUTES = 4 * 60;
const LENGTH_MINUTES = 5;

/** How long after its day a carrier still shows that its device is in use. */
const DAYS_OF_GRACE = 3;

/** How long after its day a carrier is still read, and answered. */
const DAYS_READ = 28;

/** The most days for which other devices go by what a device last wrote. */
export const DAYS_HEARD = DAYS_AHEAD + DAYS_READ;

const DAYS_AROUND = DAYS_AHEAD + DAYS_OF_GRACE;

/** Where to look: around today, and where this device last left carriers, whatever its clock did. */
export const carrierRanges = (today, carrierDay) => [
  rangeOfDays(shiftDay(today, -DAYS_READ), DAYS_READ + 2 * DAYS_AHEAD),
  ...(carrierDay ? [rangeOfDays(shiftDay(carrierDay, -DAYS_AROUND), 2 * DAYS_AROUND)] : []),
];

/** The entries that are carriers, each with its `day` and what its notes say. */
export const findCarriers = (entries) =>
  entries.flatMap((entry) => {
    const notes = readNotes(entry.notes);
    return notes ? { entry, day: dayOf(entry.start), ...notes } : [];
  });

export const isRecent = ({ day }, today) => daysBetween(day, today) <= DAYS_OF_GRACE;

/** Whether its device has not been in use lately, but may be one that is seldom opened. */
export const isDormant = (carrier, today) =>
  !isRecent(carrier, today) && daysBetween(carrier.day, today) <= DAYS_READ;

/** The extra day allows for a journey to another time zone. */
export function isWellDated({ day }, today) {
  const daysAhead = daysBetween(today, day);
  return daysAhead >= 0 && daysAhead <= DAYS_AHEAD + 1;
}

/** The day and the entries of a message's carriers. `header` is as `writeNotes` takes it. */
export function carrierEntries(payload, header) {
  const day = shiftDay(dayOf(header.sentAt), DAYS_AHEAD);
  const entries = writeNotes(payload, header).map((notes) => ({
    title: 'Family Command Center sync (please keep)',
    notes,
    start: instantOf(day, START_MINUTES),
    end: instantOf(day, START_MINUTES + LENGTH_MINUTES),
    allDay: false,
  }));
  return { day, entries };
}

/** A calendar that Android hides never returns its events. */
export const canCarry = (calendar) => calendar.isWritable && !calendar.isHidden;
