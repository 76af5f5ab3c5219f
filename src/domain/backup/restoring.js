// What a backup becomes on this device, where its links may lead to other calendars and lists.
import { linkedCalendarIds, shownCalendarIdsOf } from '../calendar/calendarLinks';
import { memberAliases } from '../family/members';
import {
  familyOf,
  isSameFamily,
  living,
  SHARED_TYPES,
  singleOf,
  withEventsOwed,
} from '../records/everything';
import { editRecord } from '../records/stamps';
import { RETURN, timesOf, withReturnAt } from '../records/stampsByPart';
import { mergeData } from '../sharing/merge';
import { withOwnCalendars } from '../sharing/sharedData';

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

/** The backup's members, where those who were merged into another since stay merged. */
function withMergesKept(held, backup) {
  const aliases = memberAliases(held.members);
  const isInBackup = (id) => living(backup.members).some((member) => member.id === id);
  const merged = held.members.filter(
    ({ id, mergedInto }) => mergedInto && (aliases.has(id) || isInBackup(mergedInto)),
  );
  const missing = living(held.members).filter(
    ({ id }) => !isInBackup(id) && merged.some((one) => aliases.get(one.id) === id),
  );
  const byId = new Map([...backup.members, ...merged, ...missing].map((one) => [one.id, one]));
  return withOwnCalendars([...byId.values()], backup.members);
}

const CONTENT_TYPES = SHARED_TYPES.filter((type) => type !== 'participants');

/**
 * The backup of the family that is `held`, made to last through syncing, and the records that it
 * `bringsBack`, by type. Those count as edited `now`. All others keep the backup's stamps.
 */
export function outlastingDeletions(held, backup, now) {
  if (!isSameFamily(held, backup)) return { records: backup, bringsBack: {} };
  const records = { ...backup, members: withMergesKept(held, backup) };
  const bringsBack = {};
  for (const type of CONTENT_TYPES) {
    const heldById = new Map(held[type].map((record) => [record.id, record]));
    const deletedHere = living(records[type]).filter(({ id }) => heldById.get(id)?.deleted);
    if (deletedHere.length > 0) bringsBack[type] = deletedHere;
    records[type] = records[type].map((record) => {
      const present = heldById.get(record.id);
      if (record.deleted || !present) return record;
      if (present.deleted) return editRecord(type, present, record, now);
      // An earlier restore brought it back, and the deletion may still be on its way.
      const returnedAt = timesOf(present).get(RETURN);
      return returnedAt > Date.parse(record.updatedAt)
        ? withReturnAt(type, record, returnedAt)
        : record;
    });
  }
  return { records, bringsBack };
}

/**
 * The `records` that restoring a backup writes, and the `undo` notes. `isBuiltIn(kind)` says which
 * store this device uses.
 */
export function planRestoring(held, saved, { isBuiltIn, now }) {
  const { records: backup, bringsBack } = outlastingDeletions(held, saved, now);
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
  const ids = Object.entries(bringsBack).map(([type, list]) => [type, list.map(({ id }) => id)]);
  return {
    records: {
      ...records,
      participants: mergeData({ participants: [...backup.participants, ...staying] }).participants,
      sharing: [{ ...singleOf(held, 'sharing'), isJoining, isRestored: true }],
      eventTags: tagsFor(held, backup),
      deletedItems: [],
    },
    undo: { broughtBack: Object.fromEntries(ids) },
  };
}
