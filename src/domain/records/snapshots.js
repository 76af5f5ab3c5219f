// A snapshot is what Undo keeps from before a "merge", a "replace", a "restore" or the "sample".
import { isSame, unique } from '../../utils/collections';
import { shownCalendarIdsOf } from '../calendar/calendarLinks';
import { bySharedType, familyOf, living, singleOf, withEventsOwed } from './everything';
import { withNewIds } from './newIds';
import { readRecord } from './recordTypes';
import { tombstoneOf } from './stamps';

/** The app makes records of these types by itself, so they alone are not worth going back to. */
const SET_UP_TYPES = ['settings', 'sharing', 'calendars'];

/** Whether writing these `records` takes the place of anything that Undo should keep. */
export const needsSnapshot = (held, records) =>
  Object.keys(records).some((type) => !SET_UP_TYPES.includes(type) && held[type].length > 0);

export const cameByInvitation = ({ way }) => way === 'merge' || way === 'replace';

/** An invitation leaves a device's events, lists and settings alone, unless it replaced the sample. */
export const holdsOnlyFamily = (replaced) =>
  cameByInvitation(replaced) && !replaced.snapshot?.types.includes('calendars');

/** Version 1.0.0 kept the replaced records and links inside `replacedFamily`, with no snapshot. */
export const recordsKeptInline = ({ records, links }) => ({
  ...bySharedType((type) => (records[type] ?? []).flatMap((one) => readRecord(type, one) ?? [])),
  settings: [readRecord('settings', { ...links })],
});

/** The present settings. What was linked before the invitation shows beside what is linked now. */
function withLinksOfBoth(held, kept) {
  const [now, before] = [held, kept].map((records) => singleOf(records, 'settings'));
  const shownIn = (records) =>
    shownCalendarIdsOf(singleOf(records, 'settings'), living(records.members), familyOf(records));
  return {
    ...now,
    shownCalendarIds: unique([...shownIn(kept), ...shownIn(held)]),
    linkedListIds: unique([...before.linkedListIds, ...now.linkedListIds]),
    knownCalendars: { ...before.knownCalendars, ...now.knownCalendars },
  };
}

/** The events and tags as they are now, but naming members by the ids that they had before. */
const withFormerIds = ({ events, eventTags }, formerIds) =>
  withNewIds({ events, eventTags }, new Map(Object.entries(formerIds)));

/** Other devices may have heard that these records are back, so they are deleted anew. */
const deletedAgain = (held, kept, broughtBack, now) =>
  Object.fromEntries(
    Object.entries(broughtBack).map(([type, ids]) => {
      const present = new Map(held[type].map((record) => [record.id, record]));
      const renewed = ({ stamps, ...tombstone }) => ({
        ...tombstone,
        ...tombstoneOf(present.get(tombstone.id) ?? tombstone, now),
      });
      return [
        type,
        kept[type].map((record) => (ids.includes(record.id) ? renewed(record) : record)),
      ];
    }),
  );

/**
 * The sharing settings after going back from `current` to those that were `kept`. A channel that
 * was chosen in between is left first, so that this device's carriers go from it.
 */
function resumeSharing(current, kept) {
  if (!current.channel) return { ...kept, lastMessageNumber: current.lastMessageNumber };
  const wanted = kept.isStopping ? kept.nextChannel : kept.channel;
  const isStopping = !isSame(current.channel, wanted);
  const { isJoining, heardAt } = kept;
  return { ...current, isJoining, heardAt, isStopping, nextChannel: isStopping ? wanted : null };
}

/** The record types that Undo does not bring back exactly as they were `kept`, as they become. */
export function changesForUndo(held, kept, now) {
  const [replaced] = held.replacedFamily;
  const deletions = deletedAgain(held, kept, replaced.broughtBack ?? {}, now);
  return {
    ...deletions,
    ...(holdsOnlyFamily(replaced) && { settings: [withLinksOfBoth(held, kept)] }),
    ...(replaced.formerIds && withFormerIds(held, replaced.formerIds)),
    mealPlan: withEventsOwed(held.mealPlan, deletions.mealPlan ?? kept.mealPlan),
    sharing: [resumeSharing(singleOf(held, 'sharing'), singleOf(kept, 'sharing'))],
    replacedFamily: [],
  };
}
