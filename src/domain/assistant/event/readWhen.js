import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { DAY_MINUTES, instantOf, minutesOf, shiftDay } from '../../../utils/days';
import { NAMED_DAY } from './keepTitleWords';
import { readDates } from './readDates';
import { DAY_PART, readDayWords, readDoubtfulDays } from './readDayWords';
import { readDayCount, readDelay, readDuration } from './readLengths';
import { readDayPart, readTimes } from './readTimes';
import { resolveDays } from './resolveDays';
import { resolveLastTime, resolveTimes } from './resolveTimes';
import { contains, MARK, take } from './sentence';
import { anyOf, COUNT, MONTH, ORDINAL, WEEKDAY } from './words';

const USUAL_MINUTES = 60;

const PERIOD = `(?:${WEEKDAY}|${DAY_PART}|day|week|weekday|weekend|fortnight|month|year|term)`;
const REPEAT =
  anyOf(`(?:every|each|alternate)_(?:other_|second_|${COUNT}_|\\d${ORDINAL}_)?${PERIOD}s?
  (?:mon|tues|wednes|thurs|fri|satur|sun)days weekdays weekends everyday daily nightly fortnightly
  (?:bi-?)?weekly(?!_(?:food_|big_)?shop) monthly yearly annually (?:once|twice|times)_a_${PERIOD}`);
// Days that take a calendar or a choice to place.
const UNPLACEABLE =
  anyOf(`${WEEKDAY}_or_(?:on_)?${WEEKDAY} ${WEEKDAY}_(?:before|after)_(?:christmas|easter)
  (?:first|second|third|fourth|last|\\d${ORDINAL})_${WEEKDAY}_(?:of|in)_(?:${MONTH}|the_month|next|term)`);
const MISSPELT_WEEKDAY = '(?!midday|today|workday)[mtwfs][a-z]{1,6}(?:day|dya)';
// With these and no clear day, a time does not mean today.
const VAGUE = anyOf(`(?:this|next)_(?:week|month|year|term) (?:in|of|early|mid|late|next)_${MONTH}
  end_of_(?:the_)?(?:week|month) weekend ${MISSPELT_WEEKDAY}
  sometime soon ${NAMED_DAY} christmas_(?:day|eve) boxing_day new_year'?s_(?:day|eve)`);

const dateAt = (day, minutes) => new Date(instantOf(day, minutes));

function timedSpan(start, minutes = USUAL_MINUTES) {
  return minutes > 0 ? { start, end: addMinutes(start, minutes), allDay: false } : null;
}

function allDaySpan(sentence, clues, context) {
  const dayCount = readDayCount(sentence);
  const days = clues.length > 0 && resolveDays(sentence, clues, context);
  if (!days || dayCount === 0) return null;
  const dayAfter = dayCount ? shiftDay(days.first, dayCount) : shiftDay(days.last, 1);
  return { start: dateAt(days.first), end: dateAt(dayAfter), allDay: true };
}

/** The end of an event over several days needs a time of its own: "Fri 6pm to Sun 4pm". */
function endOnLastDay(days, [first, second]) {
  if (days.isList || !second || first.endReadings) return undefined;
  const minutes = resolveLastTime({ readings: second.readings ?? second.endReadings });
  return minutes === undefined ? undefined : dateAt(days.last, minutes);
}

function clockSpan(sentence, clues, times, { now, today, dayPart }) {
  const duration = readDuration(sentence);
  const [first, second] = times;
  const isToday =
    clues.length > 0 && clues.every((clue) => clue.next(shiftDay(today, 1)) === today);
  const clock = resolveTimes(
    { endReadings: second?.endReadings, ...first },
    { words: sentence.folded, dayPart, earliest: isToday ? minutesOf(now) : 0 },
  );
  if (!clock || times.length > 2) return null;

  const hasPassedToday = clock.start < minutesOf(now);
  const soonest = shiftDay(today, hasPassedToday ? 1 : 0);
  const days =
    clues.length > 0
      ? resolveDays(sentence, clues, { today, hasPassedToday })
      : !contains(sentence.folded, VAGUE) && { first: soonest, last: soonest };
  if (!days || readDayCount(sentence)) return null;

  const start = dateAt(days.first, clock.start);
  // The clocks skip this time when they go forward.
  if (minutesOf(start) !== clock.start % DAY_MINUTES) return null;
  if (days.last !== days.first) {
    const end = endOnLastDay(days, times);
    return end > start ? { start, end, allDay: false } : null;
  }
  if (second?.readings) return null;
  if (clock.end === undefined) return timedSpan(start, duration);
  const end = dateAt(days.first, clock.end);
  const agrees = duration === undefined || duration === clock.end - clock.start;
  return agrees && end > start ? { start, end, allDay: false } : null;
}

/** Takes the words that say when, and gives `{ start, end, allDay }`, or null if they are unclear. */
export function readWhen(sentence, context) {
  if (contains(sentence.rest, REPEAT) || contains(sentence.rest, UNPLACEABLE)) return null;
  const delay = readDelay(sentence);
  const clues = [...readDates(sentence, context), ...readDayWords(sentence, context)];
  if (clues.length === 0) clues.push(...readDoubtfulDays(sentence, context));
  take(sentence, MARK.other, 'all[- ]day');
  const dayPart = readDayPart(sentence);
  const times = readTimes(sentence);

  if (delay !== undefined) {
    const start = addMinutes(startOfMinute(context.now), delay);
    const agrees = times.length === 0 && clues.every((clue) => clue.fits(context.today));
    return agrees ? timedSpan(start, readDuration(sentence)) : null;
  }
  return times.length === 0
    ? allDaySpan(sentence, clues, context)
    : clockSpan(sentence, clues, times, { ...context, dayPart });
}
