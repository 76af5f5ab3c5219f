import fc from 'fast-check';
import { anyEvents, eventAt, MEMBERS, viewWith } from '../../../test/weekRules';
import { daysFrom, MINUTE, minutesOf } from '../../utils/days';
import { touches } from '../../utils/intervals';
import { agendaOf } from '../calendar/events';
import { dayColumns } from './columns';
import { changeOf, describeChange, eventAfter, holdAt, landingAt, outlinesOf } from './landing';
import { placeDay } from './placeDay';

const SIZES = { gutterWidth: 44, pageWidth: 1112, textScale: 1, todayIndex: 1, widenedIndex: null };
const VIEW = viewWith({ ...SIZES, columns: dayColumns(SIZES) });
const HOUR = 60 * VIEW.minuteHeight;
const WHOLE_DAY = { scrolled: 0, height: 24 * HOUR };
const OWNERS = new Map([['ana-calendar', ['a']]]);

/** Tuesday is the wide day. */
const placeWeek = (events, monday = '2027-06-14') =>
  daysFrom(monday, 7).map((day, index) =>
    placeDay({ ...agendaOf(events, day, 1), meals: [] }, VIEW.columns[index], VIEW),
  );

const at = (day, from, to, fields) =>
  eventAt(`2027-06-${day}T${from}`, `2027-06-${day}T${to}`, { key: `${day} ${from}`, ...fields });

const xOf = ({ column }, box) => VIEW.gutterWidth + column.left + box.left + box.width / 2;
const pointOn = (day, card) => ({ x: xOf(day, card), y: card.top + card.height / 2 });

/** Lifts the first card of a day, and gives the change at a day or a lane, `minutes` further down. */
function lift(events, dayIndex, monday) {
  const days = placeWeek(events, monday);
  const point = pointOn(days[dayIndex], days[dayIndex].cards[0]);
  const hold = holdAt(days, point, VIEW, WHOLE_DAY);
  return ({ day = dayIndex, lane, minutes = 0 }) => {
    const box = days[day].lanes.find(({ person }) => person.name === lane);
    const x = box
      ? xOf(days[day], box)
      : point.x + days[day].column.left - days[dayIndex].column.left;
    return changeOf(hold, landingAt(hold.grip, { x, y: point.y + minutes * VIEW.minuteHeight }));
  };
}

const times = (start, end) => ({ start: +new Date(start), end: +new Date(end) });

test('an event moves in steps of 15 minutes from its own start', () => {
  const moveTo = lift([at(17, '10:10', '10:50')], 3);
  expect(moveTo({ minutes: -7 })).toEqual({});
  expect(moveTo({ minutes: 8 })).toEqual(times('2027-06-17T10:25', '2027-06-17T11:05'));
  expect(moveTo({ day: 5, minutes: -62 })).toEqual(times('2027-06-19T09:10', '2027-06-19T09:50'));
});

test.each([
  ['2027-03-22', '2027-03-27', '2027-03-28'],
  ['2027-10-25', '2027-10-30', '2027-10-31'],
])('over the clock change in the week of %s it keeps its time', (monday, saturday, sunday) => {
  const moveTo = lift([eventAt(`${saturday}T10:00`, `${saturday}T11:00`)], 5, monday);
  expect(moveTo({ day: 6 })).toEqual(times(`${sunday}T10:00`, `${sunday}T11:00`));
});

test('an overnight event moves whole, by either piece, and is outlined on both days', () => {
  const night = eventAt('2027-06-17T22:00', '2027-06-18T06:00');
  const later = times('2027-06-18T21:00', '2027-06-19T05:00');
  expect(lift([night], 3)({ day: 4, minutes: -60 })).toEqual(later);
  const days = placeWeek([night]);
  const tail = { x: xOf(days[4], days[4].rails[0]), y: 3 * HOUR };
  const hold = holdAt(days, tail, VIEW, WHOLE_DAY);
  const landing = landingAt(hold.grip, { x: tail.x + VIEW.columns[4].width, y: 2 * HOUR });
  expect(changeOf(hold, landing)).toEqual(later);
  expect(outlinesOf({ ...night, ...later }, days, VIEW)).toMatchObject([
    { left: VIEW.columns[4].left, top: 21 * HOUR },
    { left: VIEW.columns[5].left, top: 0, height: 5 * HOUR },
  ]);
});

describe('across the wide day’s columns', () => {
  const swim = at(15, '16:00', '17:00', { title: 'Swim', memberIds: ['a', 'c'] });

  test('it is handed over, and keeps its time unless the finger moved half an hour', () => {
    const moveTo = lift([swim], 1);
    const handOver = { from: 'a', to: 'b' };
    expect(moveTo({ lane: 'Ben', minutes: 29 })).toEqual({ handOver });
    expect(moveTo({ lane: 'Ben', minutes: -31 })).toEqual({
      handOver,
      ...times('2027-06-15T15:30', '2027-06-15T16:30'),
    });
  });

  test('carried in from another day, it keeps its members, and is outlined in their columns', () => {
    const thursdays = at(17, '16:00', '17:00', { memberIds: ['a', 'c'] });
    const change = lift([thursdays], 3)({ day: 1, lane: 'Ben' });
    expect(change).toEqual(times('2027-06-15T16:00', '2027-06-15T17:00'));
    const days = placeWeek([thursdays]);
    const lefts = outlinesOf(eventAfter(thursdays, change, OWNERS), days, VIEW).map(
      ({ left }) => left - days[1].column.left,
    );
    expect(lefts).toEqual([0, 2].map((index) => expect.closeTo(days[1].lanes[index].left)));
  });

  test.each([
    ['Ben', {}, 'Ben in place of Ana', 'Clashes with Gym (Ben)'],
    ['Cleo', {}, 'Cleo is already in it', undefined],
    ['Everyone', {}, 'Ana stays in it', undefined],
    ['Ben', { calendarId: 'ana-calendar' }, 'Ana stays: it is in their calendar', undefined],
    ['Dev', { memberIds: [] }, 'For Dev', undefined],
  ])('over %s’s column, the label of %j says "%s"', (lane, fields, who, clash) => {
    const events = [{ ...swim, ...fields }, at(15, '16:30', '17:30', { memberIds: ['b'] })];
    const change = lift(events, 1)({ lane });
    const family = { events, owners: OWNERS, members: MEMBERS, hour12: false };
    const when = 'Tue 15 · 16:00 – 17:00';
    expect(describeChange(events[0], change, family)).toEqual({ when, who, clash });
  });
});

test('nothing lifts from empty ground, and nothing lands outside the grid', () => {
  const days = placeWeek([at(17, '10:00', '11:00')]);
  const { x, y } = pointOn(days[3], days[3].cards[0]);
  const window = { scrolled: 6 * HOUR, height: 16 * HOUR };
  expect(holdAt(days, { x, y }, VIEW, window)).toBeNull();
  const { grip } = holdAt(days, { x, y: y - window.scrolled }, VIEW, window);
  const outside = [
    { x, y: -1 },
    { x, y: window.height + 1 },
    { x: -1, y },
    { x: 1157, y },
  ];
  expect(outside.map((point) => landingAt(grip, point))).toEqual([null, null, null, null]);
});

test('any drop keeps the length and the steps, and is on the day under the finger', () => {
  let moves = 0;
  const anyPoint = fc.record({ x: fc.nat(1156), y: fc.nat(Math.floor(24 * HOUR)) });
  fc.assert(
    fc.property(anyEvents('2027-06-15', 600, 6), fc.nat(), anyPoint, (events, pick, point) => {
      const days = placeWeek(events);
      const cards = days.flatMap((day) => day.cards.filter((c) => c.event).map((c) => [day, c]));
      fc.pre(cards.length > 0);
      const [day, card] = cards[pick % cards.length];
      const start = pointOn(day, card);
      const hold = holdAt(days, start, VIEW, WHOLE_DAY);
      expect(hold.event).toBe(card.event);
      expect(changeOf(hold, landingAt(hold.grip, start))).toEqual({});

      const moved = eventAfter(hold.event, changeOf(hold, landingAt(hold.grip, point)), OWNERS);
      const x = Math.max(0, point.x - VIEW.gutterWidth);
      expect(touches(moved, days.findLast(({ column }) => column.left <= x).agenda)).toBe(true);
      expect((moved.end - moved.start) / MINUTE).toBe((card.event.end - card.event.start) / MINUTE);
      expect(minutesOf(moved.start) % 15).toBe(minutesOf(card.event.start) % 15);
      if (moved.start !== card.event.start) moves += 1;
    }),
  );
  expect(moves).toBeGreaterThan(100);
});
