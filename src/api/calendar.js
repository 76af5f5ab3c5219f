import { createCalendarAdapter } from './calendarAdapter';
import { STORES } from './stores';

export const calendar = createCalendarAdapter(STORES.event);
