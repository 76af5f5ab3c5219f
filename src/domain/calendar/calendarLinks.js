import { addToGroup, unique } from '../../utils/collections';

/** The calendars that belong to a member or take the meals. */
const assignedCalendarIds = (members, family) => [
  ...members.flatMap((member) => member.calendarIds),
  ...(family?.mealCalendarId ? [family.mealCalendarId] : []),
];

/** The ticked calendars. Settings from before 1.2.0 have no such list, so theirs is derived. */
export function shownCalendarIdsOf(settings, members, family) {
  const { shownCalendarIds, linkedCalendarIds = [], untickedCalendarIds = [] } = settings;
  if (shownCalendarIds) return shownCalendarIds;
  const isTicked = (id) => !untickedCalendarIds.includes(id);
  return unique([...linkedCalendarIds, ...assignedCalendarIds(members, family).filter(isTicked)]);
}

/** The ticked calendars, and the unticked ones that still have an owner or take the meals. */
export const linkedCalendarIds = (settings, members, family) =>
  unique([
    ...shownCalendarIdsOf(settings, members, family),
    ...assignedCalendarIds(members, family),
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
