import { createSelector } from '@reduxjs/toolkit';
import { calendar } from '../../../api/calendar';
import { withOverlapping } from '../../../domain/calendar/conflicts';
import { agendaOf, deriveEvents } from '../../../domain/calendar/events';
import { meetingIdOf } from '../../../domain/calendar/rsvps';
import { rangeOfDays } from '../../../utils/days';
import { byStart } from '../../../utils/intervals';
import { BY_CONTENT, perDate } from '../../memoize';
import { records } from '../../records';
import { selectOwners, selectShownCalendars } from './calendarLinks';
import { selectZoneOffset } from '../clock/clockSlice';
import { selectMemberAliases } from '../family/family';
import { selectWeekStartsOn } from '../settings/settings';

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

const selectDeclinedIds = createSelector(
  (state) => state.calendar.rsvps,
  (rsvps) =>
    Object.keys(rsvps)
      .filter((id) => rsvps[id].isDeclined)
      .sort(),
  BY_CONTENT,
);

const selectLinks = createSelector(
  [selectOwners, selectMemberAliases, records.eventTags.selectMap, selectWritableIds],
  (owners, aliases, tags, writableIds) => ({ owners, aliases, tags, writableIds }),
);

/** Gives the function from entries sorted by start to the family's events. */
const selectDerive = createSelector(selectLinks, selectDeclinedIds, (links, ids) => {
  const declinedIds = new Set(ids);
  const isAttended = (entry) => !entry.isInvited || !declinedIds.has(meetingIdOf(entry));
  return (entries) => deriveEvents(entries.filter(isAttended), links);
});

/** Gives the function from the entries of several reads, which may repeat, to the family's events. */
export const selectEventsOf = createSelector(selectDerive, (derive) => (entries) => {
  const byKey = new Map(entries.map((entry) => [entry.key, entry]));
  return derive([...byKey.values()].sort(byStart));
});

/** The family's events by start. */
export const selectEvents = createSelector(selectEntries, selectDerive, (entries, derive) =>
  derive(entries),
);

export const selectEvent = (state, key) => selectEvents(state).find((event) => event.key === key);

/**
 * The events of `count` days from `day` on, and those that they may conflict with. They are derived
 * apart from the others, so that an edit or a read in another week costs these days nothing.
 */
export const selectEventsAround = perDate((day, count) => {
  const selectNearby = createSelector(
    [selectEntries, selectZoneOffset],
    (entries) => withOverlapping(entries, rangeOfDays(day, count)),
    BY_CONTENT,
  );
  return createSelector(selectNearby, selectDerive, (entries, derive) => derive(entries));
});

/** The agenda of `count` days from `day` on. It keeps its identity until one of its events changes. */
export const selectAgenda = perDate((day, count = 1) =>
  createSelector(
    [(state) => selectEventsAround(state, day, count), selectZoneOffset],
    (events) => agendaOf(events, day, count),
    BY_CONTENT,
  ),
);

/** The weekday, from 1 (Monday) to 7, on which the weeks of a new rule begin. */
export const selectRuleWeekStart = (state) =>
  calendar.traits.setsWeekStart ? selectWeekStartsOn(state) || 7 : 1;
