import { createSelector } from '@reduxjs/toolkit';
import { agendaOf, deriveEvents } from '../../../domain/calendar/events';
import { BY_CONTENT, perDate } from '../../memoize';
import { records } from '../../records';
import { selectOwners, selectShownCalendars } from './calendarLinks';
import { selectZoneOffset } from '../clock/clockSlice';
import { selectMemberAliases } from '../family/family';

/** Every entry of the shown calendars that has been read, meals and carriers included. */
export const selectEntries = createSelector(
  [(state) => state.calendar.entries, selectShownCalendars],
  (entries, calendars) => {
    const shownIds = new Set(calendars.map((one) => one.id));
    return entries.filter((entry) => shownIds.has(entry.calendarId));
  },
);

const selectWritableIds = createSelector(
  selectShownCalendars,
  (calendars) => new Set(calendars.filter((one) => one.isWritable).map((one) => one.id)),
);

export const selectLinks = createSelector(
  [selectOwners, selectMemberAliases, records.eventTags.selectMap, selectWritableIds],
  (owners, aliases, tags, writableIds) => ({ owners, aliases, tags, writableIds }),
);

/** The family's events by start. */
export const selectEvents = createSelector(selectEntries, selectLinks, deriveEvents);

export const selectEvent = (state, key) => selectEvents(state).find((event) => event.key === key);

/** The agenda of `count` days from `day` on. It keeps its identity until one of its events changes. */
export const selectAgenda = perDate((day, count = 1) =>
  createSelector(
    [selectEvents, selectZoneOffset],
    (events) => agendaOf(events, day, count),
    BY_CONTENT,
  ),
);
