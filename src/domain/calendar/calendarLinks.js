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

/** Whether an event for these members can go in a calendar without bringing in anybody else. */
export const suitsMembers = (calendar, owners, memberIds) =>
  (owners.get(calendar.id) ?? []).every((id) => memberIds.includes(id));

/** Where a new event goes: to its one member's calendar, or else to one that is nobody's. */
export function suggestCalendar(calendars, owners, memberIds) {
  const suitable = calendars.filter((calendar) => suitsMembers(calendar, owners, memberIds));
  const wantsOwn = memberIds.length === 1;
  return suitable.find(({ id }) => owners.has(id) === wantsOwn) ?? suitable[0] ?? calendars[0];
}
