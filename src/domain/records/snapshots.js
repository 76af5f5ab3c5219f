// A snapshot is what Undo keeps from before a "merge", a "replace", a "restore" or the "sample".
import { isSame } from '../../utils/collections';
import { shownCalendarIdsOf } from '../calendar/calendarLinks';
import { bySharedType, familyOf, living, singleOf, withEventsOwed } from './everything';
import { readRecord } from './recordTypes';

/** The app makes records of these types by itself, so they alone are not worth going back to. */
const SET_UP_TYPES = ['settings', 'sharing', 'calendars'];

/** The transaction that writes these records, with an Undo if they take the place of anything. */
export function undoable(way, held, records) {
  const isWorthKeeping = (type) => !SET_UP_TYPES.includes(type) && held[type].length > 0;
  if (!Object.keys(records).some(isWorthKeeping)) return { records };
  return { records, undo: { way, name: familyOf(held)?.name ?? 'The earlier family' } };
}

export const cameByInvitation = ({ way }) => way === 'merge' || way === 'replace';

/** Version 1.0.0 kept the replaced records and links inside `replacedFamily`, with no snapshot. */
export const recordsKeptInline = ({ records, links }, held) => ({
  ...bySharedType((type) => (records[type] ?? []).flatMap((one) => readRecord(type, one) ?? [])),
  settings: [{ ...singleOf(held, 'settings'), shownCalendarIds: undefined, ...links }],
});

/** An invitation changes only the links among the settings, so the others stay as they are now. */
function settingsWithLinksOf(kept, held) {
  const settings = singleOf(kept, 'settings');
  const links = {
    shownCalendarIds: shownCalendarIdsOf(settings, living(kept.members), familyOf(kept)),
    linkedListIds: settings.linkedListIds,
    knownCalendars: settings.knownCalendars,
  };
  return [{ ...singleOf(held, 'settings'), ...links }];
}

/** The built-in calendars and lists that went with the sample return beside those made since. */
function builtInWithRemovedOf(kept, held) {
  const isGone = (id) => !held.calendars.some((calendar) => calendar.id === id);
  const entries = (type) => [...held[type], ...kept[type].filter((one) => isGone(one.calendarId))];
  return {
    calendars: [...held.calendars, ...kept.calendars.filter(({ id }) => isGone(id))],
    events: entries('events'),
    reminders: entries('reminders'),
  };
}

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

/** The records that lead back from what is `held` to what was `kept` before the last change. */
export const undoneRecords = (held, kept) => ({
  ...kept,
  ...(cameByInvitation(held.replacedFamily[0]) && {
    settings: settingsWithLinksOf(kept, held),
    ...(kept.calendars && builtInWithRemovedOf(kept, held)),
  }),
  mealPlan: withEventsOwed(held.mealPlan, kept.mealPlan),
  sharing: [resumeSharing(singleOf(held, 'sharing'), singleOf(kept, 'sharing'))],
  replacedFamily: [],
});
