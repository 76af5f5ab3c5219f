// The sample family as stored records, and the ways out of it.
import { toEventRecord } from '../calendar/storedEvents';
import { bySharedType, familyOf, singleOf } from '../records/everything';
import { editRecord } from '../records/stamps';
import { toStamp } from '../records/stampsByPart';
import { toReminderDetails } from '../shopping/items';
import { SAMPLE_FAMILY, SAMPLE_MEMBERS, sampleEvents } from './family';
import { SAMPLE_FAVORITES, SAMPLE_LISTS, SAMPLE_RECIPES, sampleMeals } from './kitchen';
import { sampleRoutines } from './routines';

const CALENDAR = { id: 'sample-calendar', title: 'Sample family', entityType: 'event' };

const LISTS = Object.keys(SAMPLE_LISTS).map((title, index) => ({
  id: `sample-list-${index}`,
  title,
  entityType: 'reminder',
}));

export const isSample = (records) => familyOf(records)?.id === SAMPLE_FAMILY.id;

const placedIn =
  ({ id }) =>
  (details, index) => ({ ...details, id: `${id}-${index}`, calendarId: id });

/** The sharing settings stay, so that this device's carriers can still be found and removed. */
export const emptied = ({ sharing, ...held }) =>
  Object.fromEntries(Object.keys(held).map((type) => [type, []]));

export function sampleRecords({ weekStart, today, now }) {
  const routines = sampleRoutines();
  const doneAt = toStamp(now);
  const drafts = {
    family: [SAMPLE_FAMILY],
    members: SAMPLE_MEMBERS,
    settings: [{ shownCalendarIds: [CALENDAR.id], linkedListIds: LISTS.map(({ id }) => id) }],
    calendars: [CALENDAR, ...LISTS],
    events: sampleEvents(weekStart).map(placedIn(CALENDAR)).map(toEventRecord),
    reminders: LISTS.flatMap((list) =>
      SAMPLE_LISTS[list.title].map(toReminderDetails).map(placedIn(list)),
    ),
    routineTasks: routines.map(({ task }) => task),
    routineCompletions: routines
      .filter(({ isDone }) => isDone)
      .map(({ task }) => ({ taskId: task.id, date: today, memberId: task.ownerId, doneAt })),
    recipes: SAMPLE_RECIPES,
    mealPlan: sampleMeals(weekStart),
    favorites: SAMPLE_FAVORITES,
    participants: [],
  };
  return Object.fromEntries(
    Object.entries(drafts).map(([type, list]) => [
      type,
      list.map((draft) => editRecord(type, undefined, draft, now)),
    ]),
  );
}

function sampleCollectionIds(calendars) {
  const ids = [CALENDAR, ...LISTS].map(({ id }) => id);
  if (calendars.some(({ id }) => ids.includes(id))) return ids;

  // Version 1.0.0 gave them random ids, so its sample is known by the titles.
  const [calendar, ...lists] = [CALENDAR, ...LISTS].map(({ title, entityType }) =>
    calendars.find((one) => one.title === title && one.entityType === entityType),
  );
  return calendar ? [calendar, ...lists].flatMap((one) => one?.id ?? []) : [];
}

/** The built-in store and the links without the sample's calendar and lists. */
export function withoutSampleCollections(held) {
  const ids = sampleCollectionIds(held.calendars);
  const stays = (id) => !ids.includes(id);
  const settings = singleOf(held, 'settings');
  return {
    calendars: held.calendars.filter(({ id }) => stays(id)),
    events: held.events.filter(({ calendarId }) => stays(calendarId)),
    reminders: held.reminders.filter(({ calendarId }) => stays(calendarId)),
    eventTags: held.eventTags.filter(({ calendarId }) => stays(calendarId)),
    routineCompletions: [],
    settings: [
      {
        ...settings,
        shownCalendarIds: settings.shownCalendarIds?.filter(stays),
        linkedListIds: settings.linkedListIds.filter(stays),
      },
    ],
  };
}

/** The shared records under a family id of their own, which makes them a real family's. */
export const asOwnFamily = (held, familyId) => ({
  ...bySharedType((type) => held[type].map((one) => (one.familyId ? { ...one, familyId } : one))),
  family: [{ ...familyOf(held), id: familyId }],
});
