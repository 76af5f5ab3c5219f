// The stored format: every record type, its fields and their defaults.
import { LIMITS } from '../../config/limits';
import { MEAL_SLOTS } from '../../config/meals';
import { EVERYONE_COLOR } from '../../config/theme';
import { isZone } from '../../utils/zones';
import { FREQUENCIES } from '../calendar/recurrence';
import {
  clockText,
  day,
  flag,
  having,
  ifGiven,
  instant,
  isObject,
  listOf,
  mapOf,
  matching,
  number,
  oneOf,
  optional,
  orNull,
  text,
  whole,
  within,
} from './fieldChecks';
import { toStamp } from './stampsByPart';

export const FORMAT_VERSION = 1;

const ingredient = (value) => isObject(value) && text(value.name) && text(value.qty ?? '');
const snapshot = (value) => isObject(value) && text(value.id) && listOf(text)(value.types);
const channel = (value) =>
  isObject(value) && [value.familyId, value.calendarId, value.identity].every(text);
const recurrenceRule = having({
  frequency: oneOf(FREQUENCIES),
  interval: ifGiven(whole(1, 999)),
  endDate: ifGiven(instant),
  // From 1 (Sunday) to 7.
  daysOfTheWeek: ifGiven(listOf(having({ dayOfTheWeek: whole(1, 7) }))),
  firstDayOfTheWeek: ifGiven(whole(1, 7)),
});
const changedOccurrence = having({
  startDate: optional(instant),
  endDate: optional(instant),
  title: ifGiven(text),
  notes: ifGiven(text),
  location: ifGiven(text),
});
const exceptions = (value) =>
  mapOf(orNull(changedOccurrence))(value) && Object.keys(value).every(day);

const NEVER = toStamp(0);
const STAMPED = { id: [text], updatedAt: [instant, NEVER], stamps: [optional(mapOf(instant))] };
const TOMBSTONE = { ...STAMPED, deleted: [flag], lastName: [optional(text)] };

/**
 * A field is `[check]`, or `[check, default]` if it may be left out. A shared record is stamped
 * with `updatedAt` and leaves a tombstone; its `localFields` mean something on this device only.
 */
const local = (label, fields, keyOf = (record) => record.id) => ({
  label,
  fields: Object.entries(fields),
  keyOf,
  isShared: false,
  localFields: [],
});

const shared = (label, fields, localFields = []) => ({
  ...local(label, { ...STAMPED, ...fields }),
  isShared: true,
  localFields,
});

/** The types that the app holds in memory, in the order in which they are saved. */
export const FAMILY_TYPES = {
  // Names the snapshot that Undo goes back to.
  replacedFamily: local(
    'replaced family',
    {
      name: [text],
      way: [oneOf(['merge', 'replace', 'restore', 'sample']), 'replace'],
      snapshot: [orNull(snapshot), null],
      // The ids, by type, of the deleted records that a restore brought back.
      broughtBack: [optional(mapOf(listOf(text)))],
      // From the new ids that joining gave members to their former ones.
      formerIds: [optional(mapOf(text))],
      // Version 1.0.0 has these instead of a snapshot.
      records: [isObject, {}],
    },
    () => 'replacedFamily',
  ),
  sharing: local(
    'sharing settings',
    {
      // Between accepting an invitation, or restoring a backup, and choosing this device's calendars.
      isJoining: [flag, false],
      isRestored: [flag, false],
      channel: [orNull(channel), null],
      isStopping: [flag, false],
      // Takes over once this device's carriers have left `channel`.
      nextChannel: [orNull(channel), null],
      lastMessageNumber: [number, 0],
      carrierDay: [orNull(day), null],
      heardAt: [mapOf(instant), {}],
    },
    () => 'sharing',
  ),
  settings: local(
    'settings',
    {
      theme: [oneOf(['light', 'dark', 'system']), 'system'],
      weekStartsOn: [oneOf([0, 1]), 1],
      hour12: [orNull(flag), null],
      weekAsList: [flag, false],
      hubMode: [flag, false],
      aiEnabled: [flag, true],
      shownCalendarIds: [optional(listOf(text))],
      // Versions before 1.2.0 have these two instead; see shownCalendarIdsOf.
      linkedCalendarIds: [optional(listOf(text))],
      untickedCalendarIds: [optional(listOf(text))],
      linkedListIds: [listOf(text), []],
      chosenListId: [orNull(text), null],
      knownCalendars: [isObject, {}],
      mealCalendarChosenAt: [orNull(instant), null],
      formerMealCalendars: [isObject, {}],
    },
    () => 'settings',
  ),
  members: shared(
    'members',
    {
      name: [text],
      color: [matching(/^#[0-9a-f]{6}$/i), EVERYONE_COLOR],
      isChild: [flag, false],
      // One emoji. Without it, the initial shows.
      picture: [ifGiven(text)],
      calendarIds: [listOf(text), []],
      sortIndex: [number, 0],
    },
    ['calendarIds'],
  ),
  eventTags: local(
    'event members',
    {
      eventId: [text],
      memberIds: [listOf(text), []],
      // From the text of the event's marker to its members, where those have new ids.
      markers: [optional(mapOf(listOf(text)))],
    },
    (tag) => tag.eventId,
  ),
  routineTasks: shared('routines', {
    title: [text],
    section: [oneOf(['morning', 'evening']), 'morning'],
    ownerId: [text, 'shared'],
    icon: [text, '⭐'],
    // From 1 (Monday) to 7. Left out, it means every day.
    weekdays: [optional(listOf(oneOf([1, 2, 3, 4, 5, 6, 7])))],
    sortIndex: [number, 0],
  }),
  routineCompletions: local(
    'routine ticks',
    { taskId: [text], date: [day], memberId: [text, 'shared'] },
    (completion) => `${completion.date}:${completion.taskId}`,
  ),
  // Hidden already, and deleted from their lists once their Undo has lapsed.
  deletedItems: local('deleted items', { id: [text], listId: [text] }),
  recipes: shared('recipes', {
    name: [text],
    servings: [within(LIMITS.servings), 4],
    ingredients: [listOf(ingredient), []],
    steps: [text, ''],
    favorite: [flag, false],
  }),
  mealPlan: shared(
    'meal plan',
    {
      date: [day],
      slot: [oneOf(MEAL_SLOTS.map((slot) => slot.id))],
      recipeId: [orNull(text), null],
      text: [orNull(text), null],
      calendarEventId: [orNull(text), null],
    },
    ['calendarEventId'],
  ),
  favorites: shared('favourites', {
    kind: [oneOf(['item', 'event'])],
    label: [text],
    payload: [text, ''],
  }),
  // A device, or an invitation that has had no answer.
  participants: shared('participants', {
    name: [text, ''],
    status: [oneOf(['invited', 'joined']), 'joined'],
    since: [instant, NEVER],
  }),
  // Last, because a stored family means that onboarding is complete.
  family: shared(
    'family',
    {
      name: [text],
      wakeStart: [clockText, '06:30'],
      wakeEnd: [clockText, '22:00'],
      dimAfterSec: [within(LIMITS.dimAfterSec), 120],
      mealCalendarId: [orNull(text), null],
      // The families that were merged into this one.
      formerIds: [optional(listOf(text))],
      shareStatus: [oneOf(['private', 'shared']), 'private'],
    },
    ['mealCalendarId'],
  ),
};

/** The built-in calendar and reminders store, in expo-calendar's field names. */
export const BUILT_IN_TYPES = {
  calendars: local('calendars', {
    id: [text],
    title: [text, ''],
    entityType: [oneOf(['event', 'reminder']), 'event'],
    allowsModifications: [flag, true],
  }),
  events: local('events', {
    id: [text],
    calendarId: [text],
    startDate: [instant],
    endDate: [instant],
    title: [orNull(text), null],
    notes: [orNull(text), null],
    allDay: [flag, false],
    location: [ifGiven(text)],
    // A series; see domain/calendar/series.js.
    recurrenceRule: [ifGiven(recurrenceRule)],
    timeZone: [ifGiven(isZone)],
    wallTimes: [optional(listOf(instant))],
    exceptions: [optional(exceptions)],
    nextId: [optional(text)],
  }),
  reminders: local('shopping lists', {
    id: [text],
    calendarId: [text],
    title: [orNull(text), null],
    notes: [orNull(text), null],
    completed: [flag, false],
  }),
};

/** The series that this device made in Android's calendar, which cannot tell their whole rule. */
const madeSeries = local('repeating events', {
  id: [text],
  calendarId: [text],
  startDate: [instant],
  frequency: [oneOf(FREQUENCIES)],
  interval: [whole(1, 999), 1],
  otherWeekdays: [listOf(whole(1, 7)), []],
});

export const RECORD_TYPES = { ...FAMILY_TYPES, ...BUILT_IN_TYPES, madeSeries };

/** The record with its defaults filled in and unknown fields kept, or null if it is not valid. */
export function readRecord(type, stored) {
  if (!isObject(stored)) return null;
  const { fields, isShared } = RECORD_TYPES[type];
  const record = { ...stored };
  for (const [name, [check, fallback]] of isShared && stored.deleted
    ? Object.entries(TOMBSTONE)
    : fields) {
    if (record[name] === undefined && fallback !== undefined) record[name] = fallback;
    if (!check(record[name])) return null;
  }
  return record;
}
