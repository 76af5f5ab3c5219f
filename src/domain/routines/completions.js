import { unique } from '../../utils/collections';
import { RECORD_TYPES } from '../records/recordTypes';

const KEPT_DATES = 60;

const { keyOf } = RECORD_TYPES.routineCompletions;

export const completionKey = (taskId, date) => keyOf({ taskId, date });

/** The keys of completions older than the latest dates. Today's stay, whatever the clock did. */
export function expiredKeys(completions, today) {
  const dates = unique(completions.map(({ date }) => date)).sort();
  const expired = new Set(dates.slice(0, -KEPT_DATES));
  expired.delete(today);
  return completions.filter(({ date }) => expired.has(date)).map(keyOf);
}

export const isAllDone = (done, total) => total > 0 && done === total;

export function progressText(done, total) {
  if (total === 0) return 'Nothing today';
  return isAllDone(done, total) ? 'All done!' : `${done} of ${total}`;
}
