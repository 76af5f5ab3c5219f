// The stores that the calendar adapter's contract holds for: the device's, in the flavour of the
// Jest preset, and the built-in one.
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import { calendar as deviceAdapter } from '../src/api/calendar';
import { createCalendarAdapter } from '../src/api/calendarAdapter';
import { SAVED_STORE } from '../src/api/stores/savedStore';
import { rangeOfDays } from '../src/utils/days';
import { device, isIos } from './device';
import { disk } from './disk';
import { calendar, storedEvent } from './household';

const CALENDARS = [
  calendar('a', 'A'),
  calendar('b', 'B'),
  calendar('locked', 'Locked', { allowsModifications: false }),
];

const withList = (store) => ({
  ...store,
  /** The entries of calendar A in `count` days from `day` on. */
  list: (day = '2027-06-15', count = 1) =>
    store.adapter.listEntries(['a'], [rangeOfDays(day, count)]),
});

export const DEVICE_STORE = withList({
  name: Platform.OS,
  adapter: deviceAdapter,
  fill: (events = []) => Object.assign(device, { calendars: CALENDARS, events }),
  stored: () => device.events,
});

export const BUILT_IN_STORE = withList({
  name: 'built-in',
  adapter: createCalendarAdapter(SAVED_STORE),
  fill: (events = []) => disk.fill({ calendars: CALENDARS, events }),
  stored: () => disk.records('events'),
});

/** The built-in store is the same under both presets, so it takes its turn under one. */
export const CALENDAR_STORES = isIos ? [DEVICE_STORE, BUILT_IN_STORE] : [DEVICE_STORE];

/** A stored event in calendar A, on Tuesday 15 June 2027 from 10:00 to 11:00. */
export const eventInA = (title, fields) =>
  storedEvent(title, '2027-06-15T10:00', '2027-06-15T11:00', { calendarId: 'a', ...fields });

/** An entry's times, from two clock times on a day. */
export const timesOn = (day, from, to) => ({
  start: Date.parse(`${day}T${from}`),
  end: Date.parse(`${day}T${to}`),
  allDay: false,
});

export const whenOf = ({ start, end }) => `${format(start, 'd MMM HH:mm')}-${format(end, 'HH:mm')}`;

/** Fails only the `step`th call to the device or the disk. Returns a way to ask whether it came. */
export function failAtStep(step) {
  let count = 0;
  device.refuses = disk.refuses = () => ++count === step;
  return () => {
    device.refuses = disk.refuses = () => false;
    return count >= step;
  };
}
