import fc from 'fast-check';
import { LIFTS_WEEK, SCHOOL_WEEK, weekWithLifts } from '../../../test/weekPlans';
import { anyEvents, eventAt, MEMBERS, viewWith } from '../../../test/weekRules';
import { MEAL_SLOTS } from '../../config/meals';
import { textWidth } from '../../utils/fitText';
import { byStart } from '../../utils/intervals';
import { flagConflicts } from '../calendar/conflicts';
import { agendaOf } from '../calendar/events';
import { bottomOf, covers, rightOf, sum } from './boxes';
import { badgeRise, wordsBoxOf } from './cards';
import { anchorOf } from './dayLayout';
import { placeDay } from './placeDay';

const DAY = '2027-06-15';
const WIDE = { left: 0, width: 444, form: 'wide' };
const CAPTIONED = { left: 444, width: 111, form: 'captioned' };
const PHONE = { ...WIDE, width: 210 };
const HOUR = 60 * viewWith().minuteHeight;

function place(events, column, { day = DAY, meals = [], ...view } = {}) {
  const agenda = { ...agendaOf(flagConflicts(events), day, 1), meals };
  return placeDay(agenda, column, viewWith(view));
}

const at = (from, to, fields) => eventAt(`${DAY}T${from}`, `${DAY}T${to}`, fields);
const eventsOf = ({ cards }) => cards.filter(({ kind }) => kind === 'event');
const barsOf = (day) => (day.form === 'wide' ? eventsOf(day) : day.rails);

/** What a card shows, with each avatar as its member's name in brackets. */
const wordsOf = ({ title, note, place }) =>
  [
    title.text,
    note.text,
    ...note.avatars.map(({ name }) => `(${name})`),
    note.others && `+${note.others}`,
    place?.text,
  ]
    .filter(Boolean)
    .join(' ');

describe.each([
  ['wide', WIDE],
  ['captioned', CAPTIONED],
])('a %s day', (form, column) => {
  /** Each bar's hours, the share of its lane that lies left of it, and its conflict flag. */
  function drawn(events, day) {
    const placed = place(events, column, { day });
    expect(placed.form).toBe(form);
    const bars = barsOf(placed);
    return bars.map(({ piece, left }) => [
      piece.start / 60,
      piece.end / 60,
      Number(((left - bars[0].left) / placed.lanes[0].width).toFixed(2)),
      placed.cards.find((card) => card.piece === piece).hasConflict,
    ]);
  }

  test('each bar of a chain gets the column divided by the chain’s size', () => {
    const chain = [at('09:00', '10:30'), at('10:00', '11:30'), at('11:00', '12:30')];
    expect(drawn(chain).map((bar) => bar[2])).toEqual([0, 0.33, 0.67]);
    const placed = place(chain, column);
    const gap = form === 'wide' ? 3 : 1.5;
    for (const bar of barsOf(placed))
      expect(Math.abs(bar.width + gap - placed.lanes[0].width / 3)).toBeLessThanOrEqual(0.5);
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
    const [early, late] = place([at('04:00', '12:00'), at('21:55', '23:00')], column).cards;
    expect(wordsBoxOf(early).top / HOUR).toBeCloseTo(6);
    expect(bottomOf(wordsBoxOf(late)) / HOUR).toBeCloseTo(22.25);
  });
});

describe('who takes whom', () => {
  const swim = at('16:00', '16:45', { title: 'Swim', memberIds: ['b', 'c'] });
  const shown = (...how) => place(...how).cards.map((card) => [card.person.name, wordsOf(card)]);

  test('a child’s column shows the adult, and an adult’s the child', () => {
    expect(shown([swim], WIDE)).toEqual([
      ['Ben', 'Swim 16:00 (Cleo)'],
      ['Cleo', 'Swim 16:00 (Ben)'],
    ]);
  });

  test('elsewhere a card has its first child’s colour, and names a single member', () => {
    const everyones = at('19:00', '20:00', { title: 'Film', memberIds: [] });
    expect(shown([at('09:00', '10:00'), swim, everyones], CAPTIONED)).toEqual([
      ['Ana', 'Gym 9:00 Ana'],
      ['Cleo', 'Swim 16:00 (Cleo) (Ben)'],
      ['Everyone', 'Film 19:00'],
    ]);
  });

  test('with room, it is said in words', () => {
    expect(shown([swim], PHONE, { hasColumns: false })).toEqual([
      ['Cleo', 'Swim 16:00 Cleo with Ben'],
    ]);
    expect(shown([swim], PHONE, { chosen: MEMBERS[2] })).toEqual([['Cleo', 'Swim 16:00 with Ben']]);
  });

  test('avatars that do not fit are counted', () => {
    const all = at('09:00', '10:00', { memberIds: MEMBERS.map(({ id }) => id) });
    expect(shown([all], CAPTIONED, { members: MEMBERS })).toEqual([
      ['Cleo', 'Gym 9:00 (Cleo) (Dev) +6'],
    ]);
  });
});

describe('a wide day', () => {
  test('a badge stands only in the column of whoever is double-booked', () => {
    const events = [at('16:00', '17:00', { memberIds: ['a', 'c'] }), at('16:00', '17:00')];
    const badges = place(events, WIDE).cards.map((card) => [card.person.id, card.hasConflict]);
    expect(badges.sort()).toEqual([
      ['a', true],
      ['a', true],
      ['c', false],
    ]);
  });

  test('a card is as tall as its time or its words, and its bar keeps the true time', () => {
    const { cards } = place(
      [
        at('09:00', '12:00', { title: 'Swim', location: 'Lido' }),
        at('15:00', '15:15', { title: 'Pick-up', location: 'Nursery' }),
        at('15:15', '15:45', { title: 'Call' }),
      ],
      WIDE,
    );
    expect(cards.map(wordsOf)).toEqual(['Swim 9:00 – 12:00 Lido', 'Pick-up 15:00', 'Call 15:15']);
    const [long, short, pushed] = cards;
    expect(long.height + 1).toBeCloseTo(3 * HOUR);
    expect([short.top, short.height]).toEqual([15 * HOUR, short.wordsHeight]);
    expect(pushed.top).toBe(bottomOf(short) + 1);
    expect(pushed.top + pushed.bar.top).toBeCloseTo(15.25 * HOUR);
    expect(pushed.bar.height + 1).toBeCloseTo(HOUR / 2);
  });

  test('a clash widens its column, and an empty one shrinks to its avatar', () => {
    const long = (id) => at('16:00', '17:00', { title: 'Trampolining', memberIds: [id] });
    const widths = place(['a', 'a', 'b', 'c'].map(long), { ...WIDE, width: 410 }).lanes.map(
      ({ width }) => width,
    );
    expect(widths[0]).toBeCloseTo(2 * widths[1], -1);
    expect(Math.max(widths[3], widths[4])).toBeLessThan(widths[1] / 2);
  });

  test('an event that is cut in one column is read out from the one where it is whole', () => {
    const lift = at('16:00', '17:00', { title: 'Trampolining', memberIds: ['a', 'c'] });
    const { cards } = place([lift, ...[1, 2, 3, 4].map(() => at('16:00', '17:00'))], WIDE);
    const lifts = cards.filter(({ event }) => event.title === lift.title);
    expect(lifts.map((card) => [card.person.id, card.title.isWhole, card.isSpoken]).sort()).toEqual(
      [
        ['a', false, undefined],
        ['c', true, true],
      ],
    );
  });

  test('events under a long shift share a slot only if they could not be read otherwise', () => {
    const under = (count) => [
      at('08:00', '18:00', { title: 'Shift' }),
      ...['10', '12', '14', '16', '17']
        .slice(0, count)
        .map((hour) => at(`${hour}:00`, `${hour}:30`, { title: 'Trampolining' })),
    ];
    const slotsOf = ({ cards }) => new Set(cards.map(({ left }) => left)).size;
    const [few, many] = [2, 5].map((count) => place(under(count), WIDE));
    expect([few, many].map(slotsOf)).toEqual([3, 2]);
    expect(many.cards.map(({ title }) => title.isWhole)).toEqual(Array(6).fill(true));
  });

  test('a meal keeps clear of the cards, or in a single column of their words', () => {
    const shift = [at('08:00', '17:00')];
    const meals = [{ slot: 'lunch', title: 'Soup' }];
    const [card, meal] = place(shift, WIDE, { meals }).cards;
    expect([meal.top, covers(meal, card)]).toEqual([12.5 * HOUR, false]);
    const [, over] = place(shift, PHONE, { meals, hasColumns: false }).cards;
    expect([over.kind, over.top]).toEqual(['meal', 12.5 * HOUR]);
  });

  test('on a phone, a 20-minute event shows its time', () => {
    const { cards } = place([at('10:00', '10:20')], PHONE, { hasColumns: false });
    expect(cards.map((card) => [wordsOf(card), card.isOneLine])).toEqual([['Gym 10:00 Ana', true]]);
  });

  test('a phone has captions where overlaps would cut the titles, and a tablet never', () => {
    const crowd = (count) =>
      Array.from({ length: count }, () => at('16:00', '17:00', { title: 'Trampolining' }));
    const onPhone = (count) => place(crowd(count), PHONE, { hasColumns: false });
    expect([2, 3, 5].map((count) => onPhone(count).form)).toEqual([
      'wide',
      'captioned',
      'captioned',
    ]);
    expect(onPhone(5).cards.map(wordsOf)).toEqual(Array(5).fill('Trampolining 16:00 Ana'));
    expect(place(crowd(30), WIDE).form).toBe('wide');
  });
});

test.each([1, 1.33125, 2.625])(
  'at %d pixels a point, lines fit as Android rounds their size',
  (pixelRatio) => {
    let lines = 0;
    for (let width = 100; width < 200; width++) {
      const view = { pixelRatio, textScale: 1.15 };
      const events = [at('16:00', '17:00', { title: 'Reading with Dad' })];
      const [card] = place(events, { ...CAPTIONED, width }, view).cards;
      if (card.title.lines > 1) continue;
      const size = Math.ceil(viewWith(view).cardSizes.title.fontSize * pixelRatio) / pixelRatio;
      expect(textWidth(card.title.text, size)).toBeLessThan(card.width - card.inset + 1);
      lines++;
    }
    expect(lines).toBeGreaterThan(20);
  },
);

describe('whichever day is the wide one on a tablet', () => {
  const weekOf = ({ members, children, events }) => ({
    members: members.map((name) => ({ id: name, name, isChild: children.includes(name) })),
    days: [0, 1, 2, 3, 4, 5, 6].map((day) =>
      events
        .filter(([on]) => on === day)
        .map(([, from, to, title, memberIds]) => at(from, to, { title, memberIds }))
        .sort(byStart),
    ),
  });

  /** The share of a week's titles that are whole, with each day in turn as the wide one. */
  function sharesWhole(plan) {
    const { members, days } = weekOf(plan);
    const meals = [{ slot: 'dinner', title: 'Sausages and mash' }];
    const wholeIn = (column) =>
      days.map(
        (day) =>
          place(day, column, { members, meals }).cards.filter(
            (card) => card.isSpoken && card.title.isWhole,
          ).length,
      );
    const captioned = wholeIn(CAPTIONED);
    return wholeIn(WIDE).map(
      (wide, day) => (sum(captioned) - captioned[day] + wide) / plan.events.length,
    );
  }

  test('every title of the school week and the week of lifts is whole', () => {
    expect([SCHOOL_WEEK, LIFTS_WEEK].flatMap(sharesWhole)).toEqual(Array(14).fill(1));
  });

  test('two overlapping events that are added for any member sit side by side, with badges', () => {
    const plans = [SCHOOL_WEEK, LIFTS_WEEK, ...[1, 2, 3, 4].map(weekWithLifts)];
    for (const { members, days } of plans.map(weekOf)) {
      for (const [day, { id }] of days.flatMap((one) => members.map((member) => [one, member]))) {
        const added = [at('10:00', '11:00'), at('10:30', '11:30')].map((event) => ({
          ...event,
          title: 'Added',
          memberIds: [id],
        }));
        const placed = place([...day, ...added].sort(byStart), WIDE, { members });
        const [first, second] = eventsOf(placed).filter(({ event }) => event.title === 'Added');
        expect([first.hasConflict, second.hasConflict]).toEqual([true, true]);
        expect(Math.abs(first.left - second.left)).toBeGreaterThan(first.width);
      }
    }
  });

  test('95% of the titles of seeded weeks with lifts and shifts are whole', () => {
    const shares = Array.from({ length: 40 }, (_, seed) => sharesWhole(weekWithLifts(seed))).flat();
    expect(sum(shares) / shares.length).toBeGreaterThan(0.95);
  });
});

describe.each(['2027-06-15', '2027-03-14', '2027-11-07'])('any day like %s', (day) => {
  const anyDay = () =>
    fc
      .record({
        events: fc.oneof(anyEvents(day, 200, 6), anyEvents(day, 200, 16), anyEvents(day, 400, 90)),
        meals: fc.subarray(MEAL_SLOTS.map(({ id }) => ({ slot: id, title: 'Baked potatoes' }))),
        column: fc.oneof(
          fc.record({ form: fc.constant('wide'), width: fc.integer({ min: 100, max: 740 }) }),
          fc.record({ form: fc.constant('captioned'), width: fc.integer({ min: 92, max: 300 }) }),
          fc.record({ form: fc.constant('slim'), width: fc.integer({ min: 18, max: 90 }) }),
        ),
        who: fc.constantFrom({}, {}, { hasColumns: false }, { chosen: MEMBERS[2] }),
        textScale: fc.constantFrom(1, 1.35, 2),
        hour12: fc.boolean(),
      })
      .map(({ events, column, meals, who, ...choices }) => {
        const minuteHeight = 0.55 * choices.textScale;
        const view = { ...who, ...choices, members: MEMBERS, minuteHeight };
        return { ...place(events, column, { ...view, day, meals }), view: viewWith(view) };
      });

  /** `check` gives the number of things that it looked at, so that it cannot pass on nothing. */
  function always(check) {
    setTimeZone('America/New_York');
    let checked = 0;
    const property = fc.property(anyDay(), (placed) => void (checked += check(placed)));
    fc.assert(property, { numRuns: 150, seed: Number(process.env.SEED ?? 1) });
    expect(checked).toBeGreaterThan(50);
  }

  const barOf = ({ left, top, bar }, sizes) => ({
    ...bar,
    left,
    top: top + bar.top,
    width: sizes.bar,
  });

  test('no card, bar or badge hides another card’s words', () =>
    always(({ cards, rails, view: { cardSizes: sizes } }) => {
      const badgeOf = (card) => ({
        left: rightOf(card) - sizes.badge,
        top: card.top - badgeRise(sizes),
        width: sizes.badge,
        height: sizes.badge,
      });
      const hidden = cards.filter((card) => {
        const { left, top, width, height } = wordsBoxOf(card);
        const inset = card.inset ?? 0;
        const words = {
          left: left + inset,
          top: top + sizes.paddingY,
          width: width - inset,
          height: height - 2 * sizes.paddingY,
        };
        // A meal or a count may lie on the wordless part of an event's card.
        const boxesOf = (other) => [
          card.kind === 'event' ? other : wordsBoxOf(other),
          ...(other.bar && card.kind === 'event' ? [barOf(other, sizes)] : []),
          ...(other.kind === 'event' && other.hasConflict ? [badgeOf(other)] : []),
        ];
        const others = cards.filter((other) => other !== card).flatMap(boxesOf);
        return [...others, ...rails].some((box) => box.height > 0 && covers(box, words));
      });
      expect(hidden).toEqual([]);
      return cards.length;
    }));

  test('no card leaves the day, and no event its column', () =>
    always(({ cards, lanes, column, form, view }) => {
      const isWithin = (card, { left = 0, width }) =>
        card.left >= left && rightOf(card) <= left + width + 0.01;
      const laneOf = ({ person }) => lanes.find((lane) => lane.person === person) ?? lanes[0];
      const strays = cards.filter(
        (card) =>
          !isWithin(card, form === 'wide' && card.kind === 'event' ? laneOf(card) : column) ||
          card.top < 0 ||
          bottomOf(card) > 24 * 60 * view.minuteHeight + 0.01,
      );
      expect(strays).toEqual([]);
      return cards.length;
    }));

  test('no bar covers another', () =>
    always((placed) => {
      const bars = barsOf(placed);
      expect(bars.filter((a) => bars.some((b) => a !== b && covers(a, b)))).toEqual([]);
      return bars.length;
    }));

  test('each event is read out once or counted, and a counted one has no rail', () =>
    always(({ pieces, cards, rails }) => {
      const counted = cards.flatMap((card) => card.pieces ?? []);
      const spoken = [...cards, ...rails].filter((one) => one.isSpoken).map(({ piece }) => piece);
      expect(new Set(spoken).size).toBe(spoken.length);
      expect(pieces.filter((one) => !spoken.includes(one) && !counted.includes(one))).toEqual([]);
      expect(rails.filter(({ piece }) => counted.includes(piece))).toEqual([]);
      return pieces.length;
    }));

  test('each column of a wide day names or counts each of its events, and the day each meal', () =>
    always(({ form, agenda, lanes, cards }) => {
      if (form !== 'wide') return 0;
      const piecesIn = (some) => some.flatMap((card) => card.pieces ?? card.piece);
      const keysOf = (pieces) => pieces.flatMap(({ event }) => event?.key ?? []).sort();
      for (const lane of lanes) {
        const inLane = cards.filter(({ left }) => left >= lane.left && left < rightOf(lane));
        expect(keysOf(piecesIn(inLane))).toEqual(keysOf(lane.clusters.flat()));
      }
      expect(piecesIn(cards).filter(({ meal }) => meal)).toHaveLength(agenda.meals.length);
      return cards.length;
    }));

  test('a title is at least 12 pt, and whole wherever its card is wide enough for its words', () =>
    always((placed) => {
      const { fontSize, drawn } = placed.view.cardSizes.title;
      const roomy = eventsOf(placed).filter(({ event, width, inset }) =>
        event.title.split(' ').every((word) => textWidth(word, drawn) <= width - inset),
      );
      for (const { title, event } of roomy)
        expect([title.text, title.isWhole, fontSize >= 12]).toEqual([event.title, true, true]);
      return roomy.length;
    }));

  test('words stay near their time, and captions keep its order', () =>
    always((placed) => {
      const cards = eventsOf(placed).sort((a, b) => a.top - b.top);
      const starts = cards.map(({ piece }) => anchorOf(piece));
      if (placed.form === 'captioned') expect(starts).toEqual([...starts].sort((a, b) => a - b));
      cards.forEach((card, index) => {
        const drift = wordsBoxOf(card).top / placed.view.minuteHeight - starts[index];
        expect(Math.abs(drift)).toBeLessThan(4 * 60 + 1);
      });
      return cards.length;
    }));
});
