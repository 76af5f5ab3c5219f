import { DAY_MINUTES } from '../../../utils/days';
import { anyOf } from '../../../utils/patterns';
import { NOON } from './clock';
import { contains, fold } from './sentence';
import { TONIGHT } from './words';

const HOUR = 60;

const MORNING = anyOf('morning morn am');
const NIGHT = `(?:night|late|${TONIGHT})`;
const LATER = `(?:afternoon|arvo|evening|eve|pm|${NIGHT})`;

// With no other hint, 8 to 11 are in the morning and 12 to 7 after noon.
const USUAL_START = 8 * HOUR;
const LAST_SMALL_HOUR = 5 * HOUR;

// These titles are about getting ready: "book dinner" is no dinner.
const ERRAND = anyOf(`book buy order pay cancel plan prep(?:are)? defrost pack sort arrange
  organi[sz]e confirm call ring phone email get bring make fix clean deliver collect`);
const DETAILS = new RegExp(` ${anyOf('with w/ at @ in for from to on about after -')} .*| ?[,(].*`);

// Events that leave no doubt, each with the first of the twelve hours in which it can start.
const CERTAIN = [
  [anyOf('breakfast(?:_club)? ^wake.* ^alarm sunrise morning ^morning_.* before_school'), 4 * HOUR],
  [anyOf('school_(?:run|bus) (?:school|nursery|daycare)_drop[-_]?off'), 6 * HOUR],
  [
    anyOf(`(?:dinner|night)(?:_out|_party|_reservation)? supper drinks pub(?:_quiz)? bed_?time
      fireworks evening ^(?:evening|night)_.*`),
    12 * HOUR,
  ],
];

// Events that are often held at the other end of the day, so that the usual reading is a guess.
const OFTEN_LATE = anyOf(`cinema movies? film concert gig theat(?:re|er) babysit(?:ter|ting)? sitter
  sleepover quiz curry meal restaurant book_club disco party date bed`);
const OFTEN_EARLY = anyOf(
  'flight train taxi coach ferry airport drop[-_]?off leaves? departs shift gym run',
);

/** The words that name the event itself: "family dinner" of "Family dinner at Gran's". */
function eventOf(title) {
  const words = fold(title).replace(DETAILS, '');
  return contains(words, `^${ERRAND}(?! club)`) ? '' : words.replace(/^[^a-z]+|[^a-z]+$/g, '');
}

/** The minute from which the event's twelve possible hours run, if its title leaves no doubt. */
const certainFrom = (title) =>
  CERTAIN.find(([pattern]) => contains(eventOf(title), `${pattern}$`))?.[1];

/** Whether the title makes it doubtful that the event starts at that minute of the day. */
function isDoubtful(title, start) {
  const event = eventOf(title);
  if (start < 10 * HOUR)
    return contains(event, `${OFTEN_LATE}$`) && !contains(fold(title), 'school');
  return start >= 17 * HOUR && contains(event, `${OFTEN_EARLY}$`);
}

/** The minute from which a part of the day's twelve possible hours run. */
function saidFrom(dayPart) {
  if (contains(dayPart, NIGHT)) return 16 * HOUR;
  if (contains(dayPart, LATER)) return NOON;
  return contains(dayPart, MORNING) ? 60 : undefined;
}

const firstFrom = (readings, from) =>
  Math.min(...readings.map((minutes) => (minutes < from ? minutes + DAY_MINUTES : minutes)));

function contradicts(dayPart, start) {
  if (contains(dayPart, MORNING)) return start > NOON + 59;
  return contains(dayPart, LATER) && start < NOON;
}

function usualStartOf({ readings, endReadings }, earliest) {
  const start = firstFrom(readings, Math.max(USUAL_START, Math.min(earliest, readings[1])));
  // "7-3" is a day, not a night.
  return endReadings && firstFrom(endReadings, start + 1) > DAY_MINUTES ? readings[0] : start;
}

function startOf(time, { title, dayPart, earliest, guessesHour }) {
  const { readings, endReadings } = time;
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
  const from = saidFrom(dayPart) ?? certainFrom(title);
  if (from) return firstFrom(readings, from);
  const start = usualStartOf(time, earliest);
  return !guessesHour && isDoubtful(title, start) ? undefined : start;
}

/** A time on the last of several days, which its start says nothing about. */
export const resolveLastTime = ({ readings }) =>
  readings.length > 1 ? firstFrom(readings, USUAL_START) : readings[0];

/**
 * Settles am or pm, and gives `start` and perhaps `end` in minutes from the first midnight; null
 * for an impossible or doubtful time. `earliest` is the present minute for an event that is said to
 * be today.
 */
export function resolveTimes(time, { dayPart = '', ...context }) {
  const { readings, endReadings } = time;
  if (!readings?.length || endReadings?.length === 0) return null;
  const start = startOf(time, { ...context, dayPart });
  if (start === undefined || contradicts(dayPart, start)) return null;
  if (!endReadings) return { start };

  const startOfDay = start - (start % DAY_MINUTES);
  const end = startOfDay + firstFrom(endReadings, (start % DAY_MINUTES) + 1);
  // "5pm-4pm" is a slip, not 23 hours.
  return end - start > 22 * HOUR ? null : { start, end };
}
