// The helpers' interface. The engine behind it is the app's own rules, which know English only.
import { categorizeItems, categoryOf } from '../domain/assistant/categorizeItems';
import { causeOfRefusal, parseEvent } from '../domain/assistant/parseEvent';
import { summarizeWeek } from '../domain/assistant/summarizeWeek';
import { deviceSpeaksEnglish } from './locale';

// Each call is wrapped, so that the rules are loaded by their first use and not by `isSupported`.
export const assistant = {
  isSupported: deviceSpeaksEnglish,
  parseEvent: (...input) => parseEvent(...input),
  causeOfRefusal: (...input) => causeOfRefusal(...input),
  categorizeItems: (...input) => categorizeItems(...input),
  categoryOf: (...input) => categoryOf(...input),
  summarizeWeek: (...input) => summarizeWeek(...input),
};
