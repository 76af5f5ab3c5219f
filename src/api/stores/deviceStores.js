import { FIXED_COLORS } from '../../config/theme';

const ACCOUNT = 'Family Command Center';

/** The iOS calendar and Reminders, through `api`, which is expo-calendar. */
export const iosStore = (api) => ({
  api,
  traits: {
    isBuiltIn: false,
    allDayEncoding: 'local',
    editsOneOccurrence: true,
    movesEvents: true,
    needsTimeZones: false,
    // iOS has a default only while some calendar can be written to, and throws otherwise.
    defaultCalendarId: (calendars) =>
      calendars.some((calendar) => calendar.allowsModifications)
        ? api.getDefaultCalendarSync().id
        : null,
    newCalendarDetails: () => ({}),
  },
});

/** Android's calendar provider, through `api`, which is expo-calendar. */
export const androidStore = (api) => ({
  api,
  traits: {
    isBuiltIn: false,
    allDayEncoding: 'utc',
    editsOneOccurrence: false,
    movesEvents: false,
    needsTimeZones: true,
    defaultCalendarId: (calendars) => calendars.find((calendar) => calendar.isPrimary)?.id ?? null,
    // A list left out here is stored as null, after which listing any calendar fails.
    newCalendarDetails: (title) => ({
      name: title,
      color: FIXED_COLORS.accentFill,
      ownerAccount: ACCOUNT,
      accessLevel: 'owner',
      source: { name: ACCOUNT, isLocalAccount: true },
      isVisible: true,
      isSynced: true,
      allowedReminders: ['default', 'alert'],
      allowedAvailabilities: ['busy', 'free'],
      allowedAttendeeTypes: ['none'],
    }),
  },
});
