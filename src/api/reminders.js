import { createCollectionsAdapter } from './collections';
import { STORES } from './stores';

export const reminders = createCollectionsAdapter(STORES.reminder, 'reminder');
