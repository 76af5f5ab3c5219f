// The sample family as stored records.
import { toEventRecord } from '../calendar/storedEvents';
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

const placedIn =
  ({ id }) =>
  (details, index) => ({ ...details, id: `${id}-${index}`, calendarId: id });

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
