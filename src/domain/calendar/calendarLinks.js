import { addToGroup, unique } from '../../utils/collections';

/** Every calendar that the user asked for: ticked, linked to a member, or receiving meals. */
export const linkedCalendarIds = (settings, members, family) =>
  unique([
    ...settings.linkedCalendarIds,
    ...members.flatMap((member) => member.calendarIds),
    ...(family?.mealCalendarId ? [family.mealCalendarId] : []),
  ]);

/** A Map from a calendar's id to the ids of the members whose calendar it is. */
export function ownersByCalendar(members) {
  const owners = new Map();
  for (const member of members) {
    for (const calendarId of member.calendarIds) addToGroup(owners, calendarId, member.id);
  }
  return owners;
}

export const identityOf = (calendar) => `${calendar.account}/${calendar.title}`;

/** After a restore or a resync, an id can name another calendar than the one that was linked. */
export const hasChangedIdentity = (calendar, known) =>
  calendar.id in known && known[calendar.id] !== identityOf(calendar);

/** The identities to remember: kept for standing links, added for new ones, dropped otherwise. */
export function rememberIdentities(known, linkedIds, calendars) {
  const current = Object.fromEntries(
    calendars.map((calendar) => [calendar.id, identityOf(calendar)]),
  );
  return Object.fromEntries(
    Object.entries({ ...current, ...known }).filter(([id]) => linkedIds.includes(id)),
  );
}

/**
 * Where a new event for these members goes: the calendar that covers most of them without
 * bringing in anybody else, and failing that the first.
 */
export function suggestCalendar(calendars, owners, memberIds) {
  const fit = (calendar) => {
    const own = owners.get(calendar.id) ?? [];
    return own.every((id) => memberIds.includes(id)) ? own.length : -1;
  };
  return [...calendars].sort((a, b) => fit(b) - fit(a))[0];
}
