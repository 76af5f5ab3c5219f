// The helpers' interface. The engine behind it is the app's own rules, which know English only.
import { categorizeItems, categoryOf } from '../domain/assistant/categorizeItems';
import { parseEvent } from '../domain/assistant/parseEvent';
import { summarizeWeek } from '../domain/assistant/summarizeWeek';
import { deviceSpeaksEnglish } from './locale';

export const assistant = {
  isSupported: deviceSpeaksEnglish,
  parseEvent,
  categorizeItems,
  categoryOf,
  summarizeWeek,
};
