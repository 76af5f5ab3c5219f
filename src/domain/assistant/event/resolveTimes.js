import { DAY_MINUTES } from '../../../utils/days';
import { NOON } from './clock';
import { TONIGHT } from './readDayWords';
import { contains } from './sentence';
import { anyOf } from './words';

const MORNING = anyOf('morning morn am');
const NIGHT = `(?:night|${TONIGHT})`;
const LATER = `(?:afternoon|arvo|evening|eve|pm|${NIGHT})`;
const EARLY_THING = anyOf('breakfast wake alarm sunrise school_run before_school');
const LATE_THING = anyOf(`dinner supper drinks pub bed bedtime cinema movies? film concert gig
  theat(?:re|er) babysit(?:ter|ting)? sleepover quiz fireworks curry book_club disco till?_late`);

// With no other hint, 8 to 11 are in the morning and 12 to 7 after noon.
const USUAL_START = 8 * 60;
const LAST_SMALL_HOUR = 5 * 60;

/** The minute from which the next twelve hours are the likely ones. */
function likelyFrom(words) {
  if (contains(words, NIGHT)) return NOON + 60;
  if (contains(words, LATER)) return NOON;
  if (contains(words, MORNING) || contains(words, EARLY_THING)) return 60;
  return contains(words, LATE_THING) ? NOON : undefined;
}

const firstFrom = (readings, from) =>
  Math.min(...readings.map((minutes) => (minutes < from ? minutes + DAY_MINUTES : minutes)));

function contradicts(dayPart, start) {
  if (contains(dayPart, MORNING)) return start > NOON + 59;
  return contains(dayPart, LATER) && start < NOON;
}

function startOf({ readings, endReadings }, words, dayPart, earliest) {
  if (readings.length === 1) {
    // "Friday night at 1am" is on Saturday.
    const isAfterMidnight = contains(dayPart, NIGHT) && readings[0] <= LAST_SMALL_HOUR;
    return readings[0] + (isAfterMidnight ? DAY_MINUTES : 0);
  }
  if (endReadings?.length === 1) {
    // "4-5:30pm" and "11-1pm" start at the reading that is closest before their end.
    const lengthFrom = (start) => firstFrom(endReadings, start + 1) - start;
    return lengthFrom(readings[0]) < lengthFrom(readings[1]) ? readings[0] : readings[1];
  }
  const hinted = likelyFrom(dayPart) ?? likelyFrom(words);
  return firstFrom(readings, hinted ?? Math.max(USUAL_START, Math.min(earliest, readings[1])));
}

/** A time on the last of several days, which its start says nothing about. */
export const resolveLastTime = ({ readings }) =>
  readings.length > 1 ? firstFrom(readings, USUAL_START) : readings[0];

/**
 * Settles am or pm, and gives `start` and perhaps `end` in minutes from the first midnight; null
 * for an impossible time. `earliest` is the present minute for an event that is said to be today.
 */
export function resolveTimes(time, { words, dayPart = '', earliest = 0 }) {
  const { readings, endReadings } = time;
  if (!readings?.length || endReadings?.length === 0) return null;
  const saidPart = contains(words, TONIGHT) ? 'night' : dayPart;
  const start = startOf(time, words, saidPart, earliest);
  if (contradicts(saidPart, start)) return null;
  if (!endReadings) return { start };

  const startOfDay = start - (start % DAY_MINUTES);
  const end = startOfDay + firstFrom(endReadings, (start % DAY_MINUTES) + 1);
  // "5pm-4pm" is a slip, not 23 hours.
  return end - start > 22 * 60 ? null : { start, end };
}
