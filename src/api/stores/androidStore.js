import { Linking } from 'react-native';
import { FIXED_COLORS } from '../../config/theme';
import { ALL_DAY_ENCODINGS } from '../../domain/calendar/allDay';
import { toFields } from '../../domain/calendar/storedEvents';
import { deviceZone } from '../../utils/zones';
import { entryReader, inspectEntry } from './androidEntries';
import { createSeries, endSeries } from './androidSeries';
import { plainStore } from './plainStore';

const ACCOUNT = 'Family Command Center';

const TRAITS = {
  isBuiltIn: false,
  managesCollections: false,
  movesEvents: false,
  movesSeries: false,
  editsOneOccurrence: false,
  rewritesRules: false,
  repeatsAllDay: false,
  seriesPerWeekday: true,
};

/** An all-day event must be in UTC, so the zones change whenever `allDay` does. */
function toAndroidFields(changes, before = { allDay: false }) {
  const fields = toFields(changes, ALL_DAY_ENCODINGS.utc);
  if ((fields.allDay ?? before.allDay) === before.allDay) return fields;
  const timeZone = fields.allDay ? 'UTC' : deviceZone();
  return { timeZone, endTimeZone: timeZone, ...fields };
}

const isOwners = (address, { ownerAccount }) =>
  address?.toLowerCase() === ownerAccount?.toLowerCase();

/** An event without guests names the calendar's owner as its organiser. */
const isInvited = ({ event: { organizerEmail }, calendar }) =>
  Boolean(organizerEmail && calendar.ownerAccount) && !isOwners(organizerEmail, calendar);

const attendeesOf = async ({ event, calendar }) =>
  (await event.getAttendees()).map(({ email, status }) => ({
    isOwner: isOwners(email, calendar),
    status,
  }));

const zonesOf = ({ timeZone, endTimeZone }) =>
  timeZone ? { timeZone, endTimeZone: endTimeZone ?? null } : {};

/** Android's calendar provider, through `api`, which is expo-calendar. */
export function androidStore(api) {
  const plain = plainStore(api, TRAITS, toAndroidFields);
  return {
    ...plain,
    entryReader,
    isInvited,
    attendeesOf,
    zonesOf,
    inspectEntry: (found) => inspectEntry(api, found),

    createEvent: (calendar, details) =>
      details.rule ? createSeries(calendar, details) : plain.createEvent(calendar, details),

    deleteEvent: (found, scope) =>
      scope === 'following' ? endSeries(api, found) : found.event.delete(),

    /** `editInCalendar` can name only a whole series, so an occurrence opens as its day. */
    openInCalendarApp: ({ event, entry }) =>
      entry.repeats
        ? Linking.openURL(`content://com.android.calendar/time/${entry.start}`)
        : event.editInCalendar(null),

    defaultCalendarId: (calendars) => calendars.find((calendar) => calendar.isPrimary)?.id ?? null,

    createCollection: (details) =>
      api.createCalendar({
        ...details,
        name: details.title,
        color: FIXED_COLORS.accentFill,
        ownerAccount: ACCOUNT,
        accessLevel: 'owner',
        source: { name: ACCOUNT, isLocalAccount: true },
        isVisible: true,
        isSynced: true,
        // A list left out here is stored as null, after which listing any calendar fails.
        allowedReminders: ['default', 'alert'],
        allowedAvailabilities: ['busy', 'free'],
        allowedAttendeeTypes: ['none'],
      }),
  };
}
