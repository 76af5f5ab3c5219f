// Where a dragged event would land. Points count from the top left corner of the part of the grid
// that scrolls, as it is on screen.
import { DAY_MINUTES, dayOf, instantOf, MINUTE, minutesOf, shiftDay } from '../../utils/days';
import { formatDay, formatTime } from '../../utils/format';
import { touches } from '../../utils/intervals';
import { clashesOf } from '../calendar/conflicts';
import { handOver } from '../calendar/handOver';
import { belongsTo, EVERYONE, namesOf, peopleOf } from '../family/members';
import { piecesOf } from './dayLayout';
import { cardAt } from './slots';

const STEP_MINUTES = 15;

/** A finger that hands an event over keeps its time unless it also moves this far up or down. */
const HAND_OVER_SLACK_MINUTES = 30;

/** The members' headed columns of a placed day, if it has them. */
const memberLanesOf = ({ form, lanes }) => (form === 'wide' && lanes.length > 1 ? lanes : []);

const wholeSteps = (minutes) => Math.floor(minutes / STEP_MINUTES) * STEP_MINUTES;

/**
 * The event that a finger at a point of the placed days would lift, or null. The `grip` has what
 * `landingAt` needs, as plain numbers that can go to the UI thread.
 */
export function holdAt(days, { x, y }, view, { scrolled, height }) {
  const { gutterWidth, pageWidth, minuteHeight } = view;
  const { day, index, card } = cardAt(days, x - gutterWidth, y + scrolled);
  if (!card?.event) return null;
  const { event, piece, person } = card;
  const lanes = memberLanesOf(day);
  const isCarriedOver = event.start < day.agenda.start;
  const grip = {
    y,
    minuteHeight,
    width: gutterWidth + pageWidth,
    height,
    dayIndex: index,
    dayLefts: days.map(({ column }) => gutterWidth + column.left),
    laneIndex: lanes.findIndex((lane) => lane.person === person),
    laneLefts: lanes.map((lane) => gutterWidth + day.column.left + lane.left),
    // The piece in hand stays on its day.
    mostEarlier: wholeSteps(isCarriedOver ? piece.end - 1 : piece.start),
    mostLater: wholeSteps(DAY_MINUTES - 1 - piece.start),
  };
  return { event, person, days, scrolled, grip };
}

function indexAt(lefts, x) {
  'worklet';
  return Math.max(0, lefts.filter((left) => left <= x).length - 1);
}

/**
 * By how many `days` and `minutes` a finger at a point moves the event, and the index of the lane
 * that it is handed to, or -1. It is null outside the grid.
 */
export function landingAt(grip, { x, y }) {
  'worklet';
  if (x < 0 || x > grip.width || y < 0 || y > grip.height) return null;
  const days = indexAt(grip.dayLefts, x) - grip.dayIndex;
  const laneIndex = days === 0 && grip.laneIndex >= 0 ? indexAt(grip.laneLefts, x) : -1;
  const toLane = laneIndex === grip.laneIndex ? -1 : laneIndex;
  const moved = (y - grip.y) / grip.minuteHeight;
  const keepsTime = toLane >= 0 && Math.abs(moved) < HAND_OVER_SLACK_MINUTES;
  const stepped = keepsTime ? 0 : Math.round(moved / STEP_MINUTES) * STEP_MINUTES;
  // Adding zero turns the -0 of a small move upwards into 0.
  const minutes = Math.max(-grip.mostEarlier, Math.min(grip.mostLater, stepped)) + 0;
  return { days, minutes, toLane };
}

export function isSameLanding(a, b) {
  'worklet';
  return a?.days === b?.days && a?.minutes === b?.minutes && a?.toLane === b?.toLane;
}

const memberIdOf = (person) => (person === EVERYONE ? null : person.id);

/**
 * What a landing changes: `start` and `end` if the event moves, by the wall clock and keeping its
 * length, and `handOver` with the member ids `from` and `to` if it changes lanes.
 */
export function changeOf({ event, person, days: placedDays, grip }, { days, minutes, toLane }) {
  const change = {};
  if (days !== 0 || minutes !== 0) {
    const day = shiftDay(dayOf(event.start), days);
    change.start = instantOf(day, minutesOf(event.start) + minutes) + (event.start % MINUTE);
    change.end = change.start + event.end - event.start;
  }
  if (toLane >= 0) {
    const { person: receiver } = placedDays[grip.dayIndex].lanes[toLane];
    change.handOver = { from: memberIdOf(person), to: memberIdOf(receiver) };
  }
  return change;
}

/** An event as a change would leave it. `owners` are the members of each calendar. */
export const eventAfter = (event, { handOver: between, ...times }, owners) => ({
  ...event,
  ...times,
  memberIds: between ? handOver(event, between, owners).memberIds : event.memberIds,
});

/** The boxes that an event would take on the placed days: in its members' lanes, or a day wide. */
export const outlinesOf = (event, days, { minuteHeight }) =>
  days
    .filter(({ agenda }) => touches(event, agenda))
    .flatMap((day) => {
      const [{ start, end }] = piecesOf({ ...day.agenda, events: [event] });
      const lanes = memberLanesOf(day).filter(({ person }) => belongsTo(event, person.id));
      return (lanes.length > 0 ? lanes : [{ left: 0, width: day.column.width }]).map((lane) => ({
        left: day.column.left + lane.left,
        top: start * minuteHeight,
        width: lane.width,
        height: (end - start) * minuteHeight,
      }));
    });

/** The boxes of an event's cards on the placed days. */
export const cardBoxesOf = (event, days) =>
  days.flatMap(({ column, cards }) =>
    cards
      .filter((card) => card.event?.key === event.key)
      .map(({ left, top, width, height }) => ({ left: column.left + left, top, width, height })),
  );

function describeHandOver(event, between, { owners, members }) {
  const { isChanged, isLinked } = handOver(event, between, owners);
  const [from, to] = [between.from, between.to].map((id) => namesOf(peopleOf([id], members)));
  if (isChanged) return between.from ? `${to} in place of ${from}` : `For ${to}`;
  if (isLinked) return `${from} stays: it is in their calendar`;
  return between.to ? `${to} is already in it` : `${from} stays in it`;
}

function describeClashes([first, ...others], { memberIds }, members) {
  const sharedIds = first.memberIds.filter((id) => memberIds.includes(id));
  const more = others.length > 0 ? ` and ${others.length} more` : '';
  return `Clashes with ${first.title} (${namesOf(peopleOf(sharedIds, members))})${more}`;
}

/** The lines of the label above the finger: `when`, `who` for a hand-over, and any `clash`. */
export function describeChange(event, change, { events, owners, members, hour12 }) {
  const landed = eventAfter(event, change, owners);
  const [start, end] = [landed.start, landed.end].map((instant) => formatTime(instant, hour12));
  const clashes = clashesOf(landed, events).filter(({ key }) => key !== event.key);
  return {
    when: `${formatDay(dayOf(landed.start), 'EEE d')} · ${start} – ${end}`,
    who: change.handOver && describeHandOver(event, change.handOver, { owners, members }),
    clash: clashes.length > 0 ? describeClashes(clashes, landed, members) : undefined,
  };
}
