// A wall time is what a zone's clocks show, as the epoch milliseconds of that reading in UTC.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { DAY_MINUTES, MINUTE, rememberedByDay } from './days';

/** The length of a day in UTC, and in wall time. */
export const DAY_MS = DAY_MINUTES * MINUTE;

const PARTS = ['year', 'month', 'day', 'hour', 'minute'];

/** Intl is slow, so the name is kept until `refreshTimeZone`. */
export const deviceZone = weakMapMemoize(
  () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
);

/** Whether this is a zone's name. Intl is slow, and says no by throwing. */
export const isZone = weakMapMemoize((timeZone) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en-GB', { timeZone }));
  } catch {
    return false;
  }
});

const utcDayByNumber = rememberedByDay((days) =>
  new Date(days * DAY_MS).toISOString().slice(0, 10),
);

export const utcDayOf = (instant) => utcDayByNumber(Math.floor(instant / DAY_MS));

/** A function from an instant to the milliseconds by which the zone is then ahead of UTC. */
function offsetsIn(timeZone, onDevice) {
  if (timeZone === 'UTC') return () => 0;
  // Date is many times faster than Intl, but knows only the device's zone.
  if (timeZone === onDevice) {
    return (instant) => -new Date(instant).getTimezoneOffset() * MINUTE;
  }
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hourCycle: 'h23',
    ...Object.fromEntries(PARTS.map((name) => [name, 'numeric'])),
  });
  return (instant) => {
    const [day, month, year, hour, minute] = format.format(instant).match(/\d+/g).map(Number);
    return Date.UTC(year, month - 1, day, hour, minute) - Math.floor(instant / MINUTE) * MINUTE;
  };
}

const clockIn = weakMapMemoize((timeZone, onDevice) => {
  const offsetAt = offsetsIn(timeZone, onDevice);
  return {
    toWall: (instant) => instant + offsetAt(instant),
    /** A time that a clock change skips or repeats is read by the clock before the change. */
    toInstant(wall) {
      const [before, after] = [offsetAt(wall - DAY_MS), offsetAt(wall + DAY_MS)];
      const holds = (offset) => offsetAt(wall - offset) === offset;
      return wall - (before === after || holds(before) || !holds(after) ? before : after);
    },
  };
});

/** Converts between instants and wall times in a zone; without one, in the device's. */
export const wallClock = (timeZone, onDevice = deviceZone()) =>
  clockIn(timeZone || onDevice, onDevice);

/** Hermes remembers the offsets of 32 stretches of time. */
const MONTHS_PAST_CACHE = 36;

/**
 * Makes dates follow the device's zone as it is now. Hermes keeps the offsets that it has worked
 * out and looks at the zone again only for a new date, so this asks for more than it can keep.
 */
export function refreshTimeZone() {
  deviceZone.clearCache();
  const year = new Date().getUTCFullYear();
  for (let month = 0; month < MONTHS_PAST_CACHE; month++) {
    new Date(Date.UTC(year + 2, month)).getTimezoneOffset();
  }
}
