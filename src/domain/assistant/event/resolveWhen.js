import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import {
  DAY_MINUTES,
  dayOf,
  daysBetween,
  instantOf,
  minutesOf,
  shiftDay,
} from '../../../utils/days';
import { anyOf } from '../../../utils/patterns';
import { RANK } from './clues';
import { resolveDays } from './resolveDays';
import { resolveRepeat } from './resolveRepeat';
import { resolveLastTime, resolveTimes } from './resolveTimes';
import { contains, fold } from './sentence';

const USUAL_MINUTES = 60;
// Over fewer days, "Friday 6pm until 27 June" could as well be one trip.
const SHORTEST_IMPLIED_REPEAT = 14;
const STAY = anyOf('away holiday vacation trip stay(?:s|ing)? visiting closed');

const dateAt = (day, minutes) => new Date(instantOf(day, minutes));

const timed = (start, end, rule = null) =>
  end > start ? { start, end, allDay: false, rule } : null;

/** `soonest` is the first day on which the event's time of day is still ahead. */
function daysOf(said, { today, day }, soonest = today) {
  const context = { today, soonest, unnamedDay: day === today ? soonest : day };
  return said.repeat.length > 0 ? resolveRepeat(said, context) : resolveDays(said, context);
}

function afterDelay({ delay, duration = USUAL_MINUTES, clues, ...said }, { now, today }) {
  const saysMore = [said.times, said.repeat, said.lastClues].some((list) => list.length > 0);
  if (saysMore || said.lasts || !clues.every((clue) => clue.fits(today))) return null;
  const start = addMinutes(startOfMinute(now), delay);
  return timed(start, addMinutes(start, duration));
}

function allDay(said, context) {
  const namesDay = [said.clues, said.lastClues, said.repeat].some((list) => list.length > 0);
  const days = namesDay && daysOf(said, context);
  if (!days) return null;
  const { first, last, rule = null } = days;
  return { start: dateAt(first), end: dateAt(shiftDay(last, 1)), allDay: true, rule };
}

/** The end of an event over several days needs a time of its own: "Fri 6pm to Sun 4pm". */
function endOnLastDay(day, { times: [first, second], isList, lasts }) {
  if (isList || lasts || !second || first.endReadings) return undefined;
  const minutes = resolveLastTime({ readings: second.readings ?? second.endReadings });
  return minutes === undefined ? undefined : dateAt(day, minutes);
}

function endOnFirstDay(day, clock, { times, duration }) {
  if (times[1]?.readings) return undefined;
  if (clock.end === undefined) {
    return addMinutes(dateAt(day, clock.start), duration ?? USUAL_MINUTES);
  }
  const agrees = duration === undefined || duration === clock.end - clock.start;
  return agrees ? dateAt(day, clock.end) : undefined;
}

/** "26-30 July 9-3" keeps those hours on each day. A bare "Mon-Fri" may as well mean every week. */
function isHeldDaily({ clues, lastClues, times }, { first, last }, clock) {
  const count = daysBetween(first, last) + 1;
  const isDated = [...clues, ...lastClues].some((clue) => clue.rank !== RANK.weekday);
  const saysHours = times.length === 1 && clock.end <= DAY_MINUTES;
  return saysHours && count > 1 && count <= (isDated ? 7 : 2);
}

function atTime(said, context) {
  const { clues, lastClues, times, dayPart } = said;
  const { now, today } = context;
  const tomorrow = shiftDay(today, 1);
  const isToday = clues.length > 0 && clues.every((clue) => clue.next(tomorrow) === today);
  const clock = resolveTimes(
    { endReadings: times[1]?.endReadings, ...times[0] },
    { ...context, dayPart, earliest: isToday && said.repeat.length === 0 ? minutesOf(now) : 0 },
  );
  const days = clock && daysOf(said, context, clock.start < minutesOf(now) ? tomorrow : today);
  if (!days || times.length > 2) return null;

  const { first, last, rule } = days;
  const start = dateAt(first, clock.start);
  const isSkippedByClocks = minutesOf(start) !== clock.start % DAY_MINUTES;
  // "Every Friday at midnight" would start on a Saturday.
  const missesItsRule = rule && rule.frequency !== 'daily' && dayOf(start) !== first;
  const hasOnlyAnEnd = !rule && clues.length === 0 && lastClues.length > 0 && times.length < 2;
  if (isSkippedByClocks || missesItsRule || hasOnlyAnEnd) return null;
  if (isHeldDaily(said, days, clock)) {
    return timed(start, endOnFirstDay(first, clock, said), {
      frequency: 'daily',
      interval: 1,
      until: last,
    });
  }
  const end = last === first ? endOnFirstDay(first, clock, said) : endOnLastDay(last, said);
  return timed(start, end, rule);
}

const isLongRepeat = ({ start, rule }) =>
  rule?.until && daysBetween(dayOf(start), rule.until) >= SHORTEST_IMPLIED_REPEAT;

/** Makes `{ start, end, allDay, rule }` of what `readWhen` gave, or null if it is unclear. */
export function resolveWhen(said, context) {
  if (said.delay !== undefined) return afterDelay(said, context);
  const when = said.times.length > 0 ? atTime(said, context) : allDay(said, context);
  if (!when || !context.isRepeatImplied) return when;
  const saysEnd = said.lasts || (said.lastClues.length > 0 && !said.isDashed);
  const isOneStay = when.allDay || contains(fold(context.title), STAY);
  return saysEnd && !isOneStay && isLongRepeat(when) ? when : null;
}
