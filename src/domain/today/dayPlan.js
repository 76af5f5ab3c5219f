// What Today shows of the events, at a given time and in a given room.
import { textWidth } from '../../utils/fitText';
import { formatTime } from '../../utils/format';
import { listConflicts } from '../calendar/conflicts';
import { fillsDay, timesOnDay } from '../calendar/eventText';
import { companionsOf } from '../family/company';
import { belongsTo, EVERYONE, namesOf } from '../family/members';

const startsWithin = (event, day) => !fillsDay(event, day) && event.start >= day.start;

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

/**
 * The `note` under a chip's title, such as "16:30 – 17:15 with Leo", and the `briefNote` that only
 * gives the start. What is over needs no more than that.
 */
export function notesOf(event, stage, { person, members, day, hour12 }) {
  const times = timesOnDay(event, day, hour12);
  const briefNote = startsWithin(event, day) ? formatTime(event.start, hour12) : times;
  const others = othersIn(event, person, members);
  const note = others.length > 0 ? `${times} with ${namesOf(others)}` : times;
  return { note: stage === 'over' ? briefNote : note, briefNote };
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

/**
 * Of chips, each an `event` with its `stage` and notes, those `shown` on the room's `lines`, and
 * how many `more` are still to come. Until they fit, what is over goes, then later events' notes
 * turn brief, and then the last events are counted. Room that is left over adds the places.
 */
export function fitChips(chips, room) {
  const shown = new Map();
  let more = 0;

  function show(chip, note) {
    shown.set(chip, { ...chip, note, width: widthOf({ ...chip, note }, room) });
  }

  function fits() {
    const widths = [...shown.values()].map(({ width }) => width);
    if (more > 0) widths.push(room.sizes.count * room.fontScale);
    return linesFor(widths, room) <= room.lines;
  }

  const mustGiveWay = () => shown.size > 1 && !fits();
  const at = (stage) => chips.filter((chip) => chip.stage === stage);
  const ahead = [...at('current'), ...at('allDay'), ...at('later')];

  for (const chip of chips) show(chip, chip.note);
  for (const chip of at('over')) if (mustGiveWay()) shown.delete(chip);
  for (const chip of at('later').reverse()) if (mustGiveWay()) show(chip, chip.briefNote);
  for (const chip of [...ahead].reverse()) if (mustGiveWay() && shown.delete(chip)) more += 1;

  const isAllSaid = ahead.every((chip) => shown.get(chip)?.note === chip.note);
  for (const chip of ahead.filter(({ event }) => isAllSaid && event.location)) {
    show(chip, `${chip.note} · ${chip.event.location}`);
    if (shown.get(chip).width > room.width || !fits()) show(chip, chip.note);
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
    const time = startsWithin(event, agenda) ? formatTime(event.start, hour12) : '';
    line += `${time} ${event.title}${SEPARATOR}`;
    if (named.length > 0 && textWidth(line + restAfter(named.length + 1), size) > width) break;
    named.push({ event, time });
  }
  return { named, rest: events.length === 0 ? 'No events' : restAfter(named.length) };
}
