// What Today shows of the events, at a given time and in a given room.
import { textWidth } from '../../utils/fitText';
import { formatTime } from '../../utils/format';
import { listConflicts } from '../calendar/conflicts';
import { timesOnDay } from '../calendar/eventText';
import { companionsOf } from '../family/company';
import { belongsTo, EVERYONE, namesOf } from '../family/members';

const fillsDay = (event, day) => event.allDay || (event.start <= day.start && event.end >= day.end);

/** A day's events with those that fill it first. */
const allDayFirst = (events, day) => [
  ...events.filter((event) => fillsDay(event, day)),
  ...events.filter((event) => !fillsDay(event, day)),
];

/**
 * A row for each member, and for Everyone if they have events. `clashing` holds the events that
 * double-book that person within the day: a clash on the day before is none of today's.
 */
export function plansOf(agenda, members) {
  const events = allDayFirst(agenda.events, agenda);
  const conflicts = listConflicts(agenda.events);
  return [...members, EVERYONE]
    .map((person) => ({
      person,
      events: events.filter((event) => belongsTo(event, person.id)),
      clashing: new Set(conflicts.flatMap((one) => (one.memberId === person.id ? one.events : []))),
    }))
    .filter((plan) => plan.person !== EVERYONE || plan.events.length > 0);
}

/**
 * For each of a person's events: 'allDay', 'over', 'current' or 'later'. Those that are running
 * are current, or else the one that is next.
 */
export function stagesOf(events, day, now) {
  const ahead = events.filter((event) => !fillsDay(event, day) && event.end > now);
  return events.map((event) => {
    if (fillsDay(event, day)) return 'allDay';
    if (event.end <= now) return 'over';
    return event.start <= Math.max(now, ahead[0].start) ? 'current' : 'later';
  });
}

/** A child's adults or an adult's children, or failing those whoever else is in the event. */
function othersIn(event, person, members) {
  const companions = companionsOf(event, person, members);
  if (companions.length > 0) return companions;
  return members.filter((member) => member !== person && event.memberIds.includes(member.id));
}

/** The line under a chip's title: "16:30 – 17:15 with Leo", or only the start once it is over. */
export function noteOf(event, stage, { person, members, day, hour12 }) {
  const times = timesOnDay(event, day, hour12);
  if (stage === 'over') return event.start < day.start ? times : formatTime(event.start, hour12);
  const others = othersIn(event, person, members);
  return others.length > 0 ? `${times} with ${namesOf(others)}` : times;
}

function widthOf({ event, stage, note }, { sizes, fontScale }) {
  const title = textWidth(event.title, (stage === 'over' ? sizes.over : sizes.title) * fontScale);
  return Math.max(title, textWidth(note, sizes.note * fontScale)) + 2 * sizes.padding;
}

function linesFor(widths, { width, sizes: { gap } }) {
  let lines = 0;
  let used = Infinity;
  for (const one of widths) {
    used += gap + one;
    if (used > width) [lines, used] = [lines + 1, one];
  }
  return lines;
}

/** What is over goes first, then the evening's events. What is current goes last. */
function inOrderOfGivingWay(chips) {
  const at = (stage) => chips.filter((chip) => chip.stage === stage);
  const [soonest, ...later] = at('later');
  const ahead = [...at('current'), soonest, ...at('allDay'), ...later].filter(Boolean);
  return [...at('over'), ...ahead.reverse()];
}

/**
 * Of chips, each `{ event, stage, note }`, those `shown` on the room's `lines`, and how many `more`
 * are still to come. Room that is left over adds the places to their notes.
 */
export function fitChips(chips, room) {
  const shown = new Map(chips.map((chip) => [chip.event, { ...chip, width: widthOf(chip, room) }]));
  let more = 0;

  function fits() {
    const widths = [...shown.values()].map(({ width }) => width);
    if (more > 0) widths.push(room.sizes.count * room.fontScale);
    return linesFor(widths, room) <= room.lines;
  }

  const order = inOrderOfGivingWay(chips);
  for (const { event, stage } of order) {
    if (shown.size === 1 || fits()) break;
    shown.delete(event);
    if (stage !== 'over') more += 1;
  }
  for (const { event, stage, note } of order.reverse()) {
    const plain = shown.get(event);
    if (!plain || stage === 'over' || !event.location) continue;
    const placed = { ...plain, note: `${note} · ${event.location}` };
    placed.width = widthOf(placed, room);
    shown.set(event, placed);
    if (placed.width > room.width || !fits()) shown.set(event, plain);
  }
  return { shown: [...shown.values()], more };
}

export const SEPARATOR = '  ·  ';

/**
 * A day in one line of this `width` and text `size`: the events that are `named`, each with its
 * `time` if it starts within the day, and words for the `rest`.
 */
export function previewOf(agenda, hour12, { width, size }) {
  const events = allDayFirst(agenda.events, agenda);
  const restAfter = (count) => (count < events.length ? `${events.length - count} more` : '');
  const named = [];
  let line = '';
  for (const event of events) {
    const hasStart = !fillsDay(event, agenda) && event.start >= agenda.start;
    const time = hasStart ? formatTime(event.start, hour12) : '';
    line += `${time} ${event.title}${SEPARATOR}`;
    if (named.length > 0 && textWidth(line + restAfter(named.length + 1), size) > width) break;
    named.push({ event, time });
  }
  return { named, rest: events.length === 0 ? 'No events' : restAfter(named.length) };
}
