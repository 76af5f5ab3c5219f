import { collectionOptions } from '../../common/collectionOptions';

/** What one of these calendars is called, told apart from any namesake. */
export const calendarName = (calendars, id) =>
  collectionOptions(calendars).find(({ value }) => value === id)?.label ?? 'another calendar';
