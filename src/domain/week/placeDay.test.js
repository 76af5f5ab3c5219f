import fc from 'fast-check';
import { anyEvents, eventAt, MEMBERS, viewWith } from '../../../test/weekRules';
import { MEAL_SLOTS } from '../../config/meals';
import { flagConflicts } from '../calendar/conflicts';
import { agendaOf } from '../calendar/events';
import { covers, isInside } from './boxes';
import { MOST_DRIFT } from './captions';
import { namingRangeOf } from './dayLayout';
import { placeDay } from './placeDay';
import { countOutside, slotAt } from './slots';

const DAY = '2027-06-15';
const WIDE = { left: 0, width: 372, isWide: true };
const CAPTIONED = { left: 372, width: 124, isWide: false };
const HOUR = 60 * viewWith().minuteHeight;

function place(events, column, { day = DAY, meals = [], ...view } = {}) {
  const agenda = { ...agendaOf(flagConflicts(events), day, 1), meals };
  return placeDay(agenda, column, viewWith(view));
}

const at = (from, to, fields) => eventAt(`${DAY}T${from}`, `${DAY}T${to}`, fields);
const barsOf = ({ rails, tiles }) => [...rails, ...tiles.filter(({ kind }) => kind === 'block')];
const wordsOf = (tile) => tile.texts.map(({ text }) => text);

describe.each([
  ['blocks', WIDE],
  ['captioned', CAPTIONED],
])('as %s', (form, column) => {
  /** Each bar's hours, the share of its lane that lies left of it, and its conflict flag. */
  function drawn(events, day) {
    const placed = place(events, column, { day });
    expect(placed.form).toBe(form);
    return barsOf(placed).map(({ piece, left, hasConflict }) => [
      piece.start / 60,
      piece.end / 60,
      Number((left / placed.lanes[0].width).toFixed(2)),
      hasConflict,
    ]);
  }

  test('each bar of a chain gets the column divided by the chain’s size', () => {
    const chain = [at('09:00', '10:30'), at('10:00', '11:30'), at('11:00', '12:30')];
    expect(drawn(chain).map((bar) => bar[2])).toEqual([0, 0.33, 0.67]);
    const placed = place(chain, column);
    for (const bar of barsOf(placed)) expect(bar.width + 1).toBeCloseTo(placed.lanes[0].width / 3);
  });

  test('an overnight event is a piece on each day, and does not conflict with itself', () => {
    setTimeZone('America/Chicago');
    const events = [eventAt('2027-06-18T18:00', '2027-06-19T10:00')];
    expect(drawn(events, '2027-06-18')).toEqual([[18, 24, 0, false]]);
    expect(drawn(events, '2027-06-19')).toEqual([[0, 10, 0, false]]);
  });

  test('an event that ends at midnight stays on its day', () => {
    setTimeZone('Europe/Berlin');
    const events = [
      eventAt('2027-06-15T20:00', '2027-06-16T00:00'),
      eventAt('2027-06-16T00:00', '2027-06-16T00:30'),
    ];
    expect(drawn(events, '2027-06-15')).toEqual([[20, 24, 0, false]]);
    expect(drawn(events, '2027-06-16')).toEqual([[0, 0.5, 0, false]]);
  });

  test('touching events are one below the other, without a badge', () => {
    expect(drawn([at('09:15', '09:35'), at('09:35', '10:05')]).map((bar) => bar.slice(2))).toEqual([
      [0, false],
      [0, false],
    ]);
  });

  test('very short events are drawn 15 minutes tall and side by side, without a badge', () => {
    expect(drawn([at('14:00', '14:05'), at('14:05', '14:10')])).toEqual([
      [14, 14.25, 0, false],
      [845 / 60, 860 / 60, 0.5, false],
    ]);
  });

  test('an event that reaches into the daytime is named there', () => {
    const [tile] = place([at('04:00', '12:00', { title: 'Shift' })], column).tiles;
    const title = tile.texts.find(({ text }) => text === 'Shift');
    expect(Math.floor(title.top / HOUR)).toBe(6);
  });
});

test('a badge stands only in the column of whoever is double-booked', () => {
  const events = [at('16:00', '17:00', { memberIds: ['a', 'c'] }), at('16:00', '17:00')];
  expect(place(events, WIDE).tiles.map(({ person, badge }) => [person.id, Boolean(badge)])).toEqual(
    [
      ['a', true],
      ['a', true],
      ['c', false],
    ],
  );
});

test('a block with room names the place, and a short one puts its title in a tail', () => {
  const { tiles } = place(
    [
      at('09:00', '12:00', { title: 'Swim', location: 'Lido' }),
      at('15:00', '15:15', { title: 'Nursery pick-up' }),
    ],
    WIDE,
  );
  expect(tiles.map(wordsOf)).toEqual([['Swim', '9:00 – 12:00', 'Lido'], ['Nursery pick-up']]);
  expect(tiles.map((tile) => Boolean(tile.tail))).toEqual([false, true]);
});

test('a wide day whose blocks would be too thin for their titles has captions', () => {
  const crowd = Array.from({ length: 5 }, () => at('16:00', '17:00', { title: 'Trampolining' }));
  const placed = place(crowd, { ...WIDE, width: 206 }, { hasColumns: false });
  expect(placed.tiles.map(wordsOf)).toEqual(crowd.map(() => ['16:00 Ana', 'Trampolining']));
});

test('a tap means its half hour and column, and events out of view are counted', () => {
  const events = [at('05:00', '06:00'), at('21:00', '23:00')];
  const days = [place(events, WIDE), place(events, CAPTIONED)];
  const slot = (x, hours) => slotAt(days, x, hours * HOUR, viewWith());
  expect(slot(20, 10.8)).toMatchObject({ index: 0, person: { id: 'a' }, start: 630 });
  expect(slot(450, 10.8)).toMatchObject({ index: 1, person: undefined, rail: undefined });
  expect(slot(376, 22).rail.piece.event).toBe(events[1]);
  expect(countOutside(days[0].pieces, { start: 360, end: 1320 })).toEqual({ earlier: 1, later: 0 });
});

describe.each(['2027-06-15', '2027-03-14', '2027-11-07'])('any day like %s', (day) => {
  const anyDay = () =>
    fc
      .record({
        events: fc.oneof(anyEvents(day, 200, 6), anyEvents(day, 200, 16), anyEvents(day, 400, 90)),
        meals: fc.subarray(MEAL_SLOTS.map(({ id }) => ({ slot: id, title: 'Baked potatoes' }))),
        width: fc.integer({ min: 20, max: 600 }),
        isWide: fc.boolean(),
        hasColumns: fc.boolean(),
        textScale: fc.constantFrom(1, 1.35, 2),
      })
      .map(({ events, width, isWide, ...view }) => {
        const column = { left: 0, width: isWide ? width + 140 : width, isWide };
        const minuteHeight = 0.55 * view.textScale;
        return place(events, column, { ...view, day, members: MEMBERS, minuteHeight });
      });

  function always(check) {
    setTimeZone('America/New_York');
    fc.assert(fc.property(anyDay(), check), { numRuns: 300 });
  }

  test('nothing hides a word, and nothing leaves the day', () =>
    always(({ tiles, rails, column }) => {
      const badges = [...tiles, ...rails].flatMap(({ badge }) => badge ?? []);
      const hidden = tiles.flatMap((tile) => {
        const others = tiles.filter((other) => other !== tile);
        // A meal may lie on a block, but no block on a meal.
        const above = others.filter((other) => !(tile.kind === 'meal' && other.kind === 'block'));
        const boxes = [...above, ...others.flatMap(({ tail }) => tail ?? []), ...badges];
        return tile.texts.filter((text) => boxes.some((box) => covers(box, text)));
      });
      expect(hidden).toEqual([]);
      const frame = { left: 0, top: 0, width: column.width, height: Infinity };
      expect(tiles.flatMap(({ texts }) => texts).filter((box) => !isInside(box, frame))).toEqual(
        [],
      );
    }));

  test('no bar covers another', () =>
    always((placed) => {
      const bars = barsOf(placed);
      expect(bars.filter((a) => bars.some((b) => a !== b && covers(a, b)))).toEqual([]);
    }));

  test('each event is named once or counted, and a counted one is not drawn', () =>
    always(({ agenda, tiles, rails }) => {
      const counted = tiles.flatMap(({ pieces }) => pieces ?? []);
      const named = [
        ...tiles.filter((one) => !one.isRepeat),
        ...rails.filter((one) => one.isSpoken),
      ];
      const keys = [...counted, ...named.flatMap(({ piece }) => piece ?? [])].flatMap(
        ({ event }) => event?.key ?? [],
      );
      expect(keys.sort()).toEqual(agenda.events.map(({ key }) => key).sort());
      expect(rails.filter(({ piece }) => counted.includes(piece))).toEqual([]);
    }));

  test('a block’s title is whole and at least 12 pt', () =>
    always(({ tiles }) => {
      for (const { texts, piece } of tiles.filter(({ kind }) => kind === 'block')) {
        const { text, isWhole, size } = texts.find(({ role }) => role === 'title');
        expect([text, isWhole, size >= 12]).toEqual([piece.event.title, true, true]);
      }
    }));

  test('captions keep the order of time and stay near it', () =>
    always(({ tiles, rails }) => {
      const captions = tiles.filter(({ kind }) => kind === 'caption').sort((a, b) => a.top - b.top);
      const starts = captions.map(({ piece }) => Math.max(piece.start, namingRangeOf(piece).start));
      expect(starts).toEqual([...starts].sort((a, b) => a - b));
      captions.forEach(({ top }, index) => {
        const minuteHeight = (rails[0].height + 1) / (rails[0].piece.end - rails[0].piece.start);
        expect(Math.abs(top / minuteHeight - starts[index])).toBeLessThan(MOST_DRIFT + 1);
      });
    }));
});
