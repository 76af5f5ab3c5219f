import { createRemindersAdapter } from './remindersAdapter';
import { STORES } from './stores';

export const reminders = createRemindersAdapter(STORES.reminder);
