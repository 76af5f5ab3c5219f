import { dayOf, daysBetween, instantOf, shiftDay } from '../../utils/days';
import { formatDay, formatTime } from '../../utils/format';
import { byStart, overlaps, touches } from '../../utils/intervals';
import { counted, listed } from '../../utils/text';
import { listConflicts } from '../calendar/conflicts';
import { belongsTo, EVERYONE } from '../family/members';

const DAYS_AHEAD = 7;
const MOST_NAMED = 3;

/** "today", "tomorrow" or "on Friday". What began earlier is still on today. */
function dayPhrase(instant, now) {
  const day = dayOf(Math.max(instant, now));
  return ['today', 'tomorrow'][daysBetween(dayOf(now), day)] ?? `on ${formatDay(day, 'EEEE')}`;
}

function eventPhrase({ title, start, allDay }, { now, hour12 }) {
  const showsTime = !allDay && start >= instantOf(dayOf(now));
  return `${title} ${dayPhrase(start, now)}${showsTime ? ` at ${formatTime(start, hour12)}` : ''}`;
}

function conflictPhrase(conflicts, { now }) {
  const [first, ...later] = conflicts[0].events;
  const others = later.filter((event) => overlaps(first, event));
  const day = dayPhrase(later[0].start, now);
  const titles =
    others.length > MOST_NAMED
      ? counted(others.length, 'other')
      : listed(others.map(({ title }) => title));
  const more = conflicts.length - 1;
  const rest = more > 0 ? `, plus ${counted(more, 'more conflict')}` : '';
  return `${first.title} conflicts with ${titles} ${day}${rest}`;
}

function sentenceFor(events, conflicts, context) {
  if (events.length === 0) return 'Nothing scheduled';
  const count = counted(events.length, 'event');
  if (conflicts.length > 0) return `${count}; ${conflictPhrase(conflicts, context)}.`;
  return events.length > MOST_NAMED
    ? `${count}, starting with ${eventPhrase(events[0], context)}.`
    : `${count}: ${listed(events.map((event) => eventPhrase(event, context)))}.`;
}

/**
 * One sentence for each member about what is left of today and the six days after it, and one for
 * Everyone if some events are nobody's in particular.
 */
export function summarizeWeek(events, { now, members, hour12 }) {
  const week = { start: Number(now), end: instantOf(shiftDay(dayOf(now), DAYS_AHEAD)) };
  const coming = events.filter((event) => touches(event, week)).sort(byStart);
  const conflicts = listConflicts(coming);
  const hasShared = coming.some((event) => belongsTo(event, EVERYONE.id));
  return (hasShared ? [...members, EVERYONE] : members).map(({ id }) => ({
    memberId: id,
    sentence: sentenceFor(
      coming.filter((event) => belongsTo(event, id)),
      conflicts.filter((conflict) => conflict.memberId === id),
      { now, hour12 },
    ),
  }));
}
