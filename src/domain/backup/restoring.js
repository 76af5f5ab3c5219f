// What a backup becomes on this device, where its links may lead to other calendars and lists.
import { linkedCalendarIds, shownCalendarIdsOf } from '../calendar/calendarLinks';
import { mergeData } from '../sharing/merge';
import { familyOf, isSameFamily, living, singleOf, withEventsOwed } from '../records/everything';

/** The backup with only the links that `keepsCalendar(id)` and `keepsList(id)` allow. */
function withLinks(backup, keepsCalendar, keepsList) {
  const settings = singleOf(backup, 'settings');
  const family = familyOf(backup);
  return {
    ...backup,
    family: [keepsCalendar(family.mealCalendarId) ? family : { ...family, mealCalendarId: null }],
    members: backup.members.map((member) =>
      member.deleted
        ? member
        : { ...member, calendarIds: member.calendarIds.filter(keepsCalendar) },
    ),
    settings: [
      {
        ...settings,
        shownCalendarIds: shownCalendarIdsOf(settings, living(backup.members), family).filter(
          keepsCalendar,
        ),
        linkedListIds: settings.linkedListIds.filter(keepsList),
      },
    ],
  };
}

const linksOf = (records) =>
  linkedCalendarIds(singleOf(records, 'settings'), living(records.members), familyOf(records));

/** A link that was not confirmed here gets no identity, so it is not read until it is. */
function awaitingConfirmation(records, held) {
  const settings = singleOf(records, 'settings');
  const { knownCalendars: confirmed, formerMealCalendars } = singleOf(held, 'settings');
  const identityFor = (id) =>
    (confirmed[id] === settings.knownCalendars[id] && confirmed[id]) || null;
  const knownCalendars = Object.fromEntries(linksOf(records).map((id) => [id, identityFor(id)]));
  return {
    ...records,
    settings: [{ ...settings, knownCalendars, formerMealCalendars }],
    mealPlan: withEventsOwed(held.mealPlan, records.mealPlan),
  };
}

/** Android numbers events on each device anew, so a backup's number may be another event's here. */
function tagsFor(held, backup) {
  const isNumbered = ({ eventId }) => /^\d+$/.test(eventId);
  return [
    ...backup.eventTags.filter((tag) => !isNumbered(tag)),
    ...held.eventTags.filter(isNumbered),
  ];
}

/** The records that restore a backup. `isBuiltIn(kind)` says which store this device uses. */
export function restoredRecords(held, backup, isBuiltIn) {
  const isInBackup = (id) => backup.calendars.some((calendar) => calendar.id === id);
  const isLinkedHere = (id) => singleOf(held, 'settings').linkedListIds.includes(id);
  const linked = withLinks(
    backup,
    (id) => isInBackup(id) === isBuiltIn('event'),
    isBuiltIn('reminder') ? isInBackup : isLinkedHere,
  );
  const records = isBuiltIn('event') ? linked : awaitingConfirmation(linked, held);

  const links = linksOf(records);
  const { knownCalendars } = singleOf(records, 'settings');
  const isJoining = links.length === 0 || links.some((id) => knownCalendars[id] === null);
  const staying = isSameFamily(held, backup) ? held.participants : [];
  return {
    ...records,
    participants: mergeData({ participants: [...backup.participants, ...staying] }).participants,
    sharing: [{ ...singleOf(held, 'sharing'), isJoining, isRestored: true }],
    eventTags: tagsFor(held, backup),
    deletedItems: [],
  };
}
