import fc from 'fast-check';
import { MEAL_SLOTS } from '../../config/meals';
import { MINUTE, rangeOfDays } from '../../utils/days';
import { overlaps, touches } from '../../utils/intervals';
import { findConflicting } from '../calendar/conflicts';
import { layoutBanners } from './banners';
import { countOutside, placeDay, slotAt } from './dayGeometry';
import { ALL_LANE, isBanner, layoutDay } from './dayLayout';

const event = (start, end) => ({
  start: +new Date(start),
  end: +new Date(end),
  memberIds: ['a'],
});

function agendaOf(day, events, count) {
  const range = rangeOfDays(day, count);
  return { day, ...range, events: events.filter((one) => touches(one, range)) };
}

const boxesOf = (lanes) =>
  lanes.flatMap((lane) =>
    lane.clusters.flatMap(({ pieces, blockWidth }) =>
      pieces.map((piece, index) => ({
        ...piece,
        left: lane.left + index * blockWidth,
        width: blockWidth,
      })),
    ),
  );

const lanesOn = (day, events) =>
  placeDay(layoutDay(agendaOf(day, events), ['a']), [], 120, true).lanes;

/** Each block's start, end, width and conflict flag in one member's 120 pt column. */
const drawn = (day, events) =>
  boxesOf(lanesOn(day, events)).map((box) => [
    box.start / 60,
    box.end / 60,
    box.width,
    findConflicting(events).has(box.event),
  ]);

test('each block of a chain gets the column divided by the chain’s size', () => {
  const chain = [9, 10, 11].map((hour) =>
    event(new Date(2027, 5, 15, hour), new Date(2027, 5, 15, hour + 1, 30)),
  );
  expect(drawn('2027-06-15', chain).map((block) => block[2])).toEqual([40, 40, 40]);
});

test('an overnight event is a piece on each day, and does not conflict with itself', () => {
  setTimeZone('America/Chicago');
  const events = [event('2027-06-18T18:00', '2027-06-19T10:00')];
  expect(drawn('2027-06-18', events)).toEqual([[18, 24, 120, false]]);
  expect(drawn('2027-06-19', events)).toEqual([[0, 10, 120, false]]);
});

test('an event that ends at midnight stays on its day', () => {
  setTimeZone('Europe/Berlin');
  const events = [
    event('2027-06-15T20:00', '2027-06-16T00:00'),
    event('2027-06-16T00:00', '2027-06-16T00:30'),
  ];
  expect(drawn('2027-06-15', events)).toEqual([[20, 24, 120, false]]);
  expect(drawn('2027-06-16', events)).toEqual([[0, 0.5, 120, false]]);
});

test('touching events are both full width, without a badge', () => {
  const events = [
    event('2027-06-15T09:15', '2027-06-15T09:35'),
    event('2027-06-15T09:35', '2027-06-15T10:05'),
  ];
  expect(drawn('2027-06-15', events).map((block) => block.slice(2))).toEqual([
    [120, false],
    [120, false],
  ]);
});

test('very short events are drawn 15 minutes tall and side by side, without a badge', () => {
  const events = [
    event('2027-06-15T14:00', '2027-06-15T14:05'),
    event('2027-06-15T14:05', '2027-06-15T14:10'),
  ];
  expect(drawn('2027-06-15', events)).toEqual([
    [14, 14.25, 60, false],
    [845 / 60, 860 / 60, 60, false],
  ]);
});

test('a tap means its half hour, and events out of view are counted', () => {
  const lanes = lanesOn('2027-06-15', [
    event('2027-06-15T05:00', '2027-06-15T06:00'),
    event('2027-06-15T21:00', '2027-06-15T23:00'),
  ]);
  const days = [0, 100].map((left) => ({ agenda: { day: `at ${left}` }, column: { left }, lanes }));
  expect(slotAt(days, 150, 10 * 60 + 47)).toMatchObject({
    day: 'at 100',
    lane: { id: 'a' },
    left: 100,
    start: 10 * 60 + 30,
  });
  expect(countOutside(lanes, { start: 6 * 60, end: 22 * 60 })).toEqual({ earlier: 1, later: 0 });
});

const anyEvents = (day, longestMinutes) =>
  fc.array(
    fc
      .tuple(fc.integer({ min: -300, max: 1500 }), fc.nat(longestMinutes), fc.subarray(['a', 'b']))
      .map(([from, length, memberIds]) => {
        const start = rangeOfDays(day).start + from * MINUTE;
        return { start, end: start + length * MINUTE, memberIds };
      }),
    { maxLength: 30 },
  );

test.each(['2027-06-15', '2027-03-14', '2027-11-07'])(
  'on %s no block covers another or a meal',
  (day) => {
    setTimeZone('America/New_York');
    const meals = MEAL_SLOTS.map(({ id }) => ({ slot: id }));
    const across = ({ left, width }) => ({ start: left + 1e-6, end: left + width });
    const laneIds = fc.constantFrom([ALL_LANE], ['a', 'b', 'everyone']);
    fc.assert(
      fc.property(
        anyEvents(day, 400),
        laneIds,
        fc.integer({ min: 25, max: 500 }),
        fc.boolean(),
        (events, ids, width, isWide) => {
          const agenda = agendaOf(day, events);
          const placed = placeDay(layoutDay(agenda, ids), meals, width, isWide);
          const blocks = boxesOf(placed.lanes);
          const boxes = [...blocks, ...placed.meals];
          expect(new Set(blocks.map((block) => block.event))).toEqual(new Set(agenda.events));
          expect(
            boxes.filter((a) =>
              boxes.some((b) => a !== b && overlaps(a, b) && overlaps(across(a), across(b))),
            ),
          ).toEqual([]);
          expect(boxes.filter((box) => box.start < 0 || box.end > 1440 || box.width <= 0)).toEqual(
            [],
          );
        },
      ),
      { numRuns: 100 },
    );
  },
);

test('no banner covers another', () => {
  fc.assert(
    fc.property(anyEvents('2027-06-16', 9000), (events) => {
      const agenda = agendaOf('2027-06-14', events, 7);
      const banners = layoutBanners(agenda);
      const covers = (a, b) => a !== b && a.row === b.row && a.first <= b.last && b.first <= a.last;
      expect(banners).toHaveLength(agenda.events.filter(isBanner).length);
      expect(banners.filter((a) => banners.some((b) => covers(a, b)))).toEqual([]);
    }),
  );
});
