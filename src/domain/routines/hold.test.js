import fc from 'fast-check';
import { layOut, withTaskAt } from './boardLayout';
import { boardMetrics, fitTitle } from './boardMetrics';
import { hasMoved, holdAt, landingSlot, movedTo, scrollSpeed } from './hold';

const metricsFor = (width, columnCount, fields) =>
  boardMetrics({
    width,
    height: 700,
    fontScale: 1,
    columnCount,
    isTablet: width >= 700,
    fills: true,
    ...fields,
  });

/** A touch at a point of the board, which is `scrolled` under a header of 100 points. */
const touchAt = ({ x, y }, scrolled = 0) => ({ x, y, absoluteX: x, absoluteY: y - scrolled + 100 });
const inside = ({ x, y }) => ({ x: x + 30, y: y + 30 });

test('a card held over a place lands in that place, on any board and at any scroll', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 320, max: 1920 }),
      fc.array(fc.nat(6), { minLength: 1, maxLength: 9 }),
      fc.nat(),
      fc.nat(),
      (width, counts, pickColumn, pickIndex) => {
        const order = counts.map((count, at) => [...Array(count).keys()].map((n) => `${at}.${n}`));
        const column = pickColumn % order.length;
        const slot = { column, index: pickIndex % (counts[column] + 1) };
        order[0].push('held');
        const metrics = metricsFor(width, order.length);
        const from = inside(layOut(order, metrics).tasks.held);
        const to = inside(layOut(withTaskAt(order, 'held', slot), metrics).tasks.held);

        const hold = holdAt(touchAt(from, from.y - 200), from.y - 200, order, metrics);
        const moved = movedTo(hold, touchAt(to, to.y - 300));
        expect(landingSlot(moved, to.y - 300, order, metrics)).toEqual(slot);
      },
    ),
  );
});

describe('a hold', () => {
  const order = [['a', 'b', 'c', 'd', 'e', 'f', 'g'], []];
  const metrics = metricsFor(1180, 2);
  const { tasks, footers } = layOut(order, metrics);
  const holdOn = (id) => holdAt(touchAt(inside(tasks[id])), 0, order, metrics);
  const moved = (hold, y, x = hold.finger.x) => movedTo(hold, touchAt({ x, y }));

  test('begins on a card only, and not on its arrows', () => {
    expect(holdOn('b')).toMatchObject({ id: 'b', home: { column: 0, index: 1 } });
    expect(holdAt(touchAt(inside(footers[0])), 0, order, metrics)).toBeNull();
    const onArrow = { x: tasks.a.x + metrics.cardWidth - 20, y: tasks.a.y + 30 };
    expect(holdAt(touchAt(onArrow), 0, order, metricsFor(1180, 2, { isEditing: true }))).toBeNull();
  });

  test('has moved once it strayed, even if it came back', () => {
    const hold = holdOn('a');
    const { y } = hold.finger;
    expect(hasMoved(moved(hold, y + 5))).toBe(false);
    expect(hasMoved(moved(moved(hold, y + 40), y))).toBe(true);
  });

  test('lands at home from outside the board', () => {
    for (const y of [-20, 720]) {
      expect(landingSlot(moved(holdOn('b'), y, 900), 0, order, metrics)).toEqual(holdOn('b').home);
    }
  });

  test('scrolls faster nearer an edge, but not by the edge that it began at', () => {
    const speedAt = (id, y) => scrollSpeed(moved(holdOn(id), y), 700);
    expect(speedAt('a', 350)).toBe(0);
    expect(speedAt('a', 10)).toBeLessThan(0);
    expect(speedAt('a', 695)).toBeGreaterThan(speedAt('a', 650));
    expect(holdOn('g').finger.y).toBeGreaterThan(640);
    expect(speedAt('g', 650)).toBe(0);
  });
});

test('columns share rows evenly, and stack on a phone', () => {
  const across = ([width, count, fontScale = 1]) => metricsFor(width, count, { fontScale }).across;
  expect(
    [
      [1180, 5],
      [1180, 6],
      [1180, 9],
      [1180, 3, 2],
      [690, 3],
    ].map(across),
  ).toEqual([5, 3, 5, 2, 1]);
});

test('a long title takes smaller text before it is cut', () => {
  expect(fitTitle('Brush teeth', 200)).toMatchObject({ fontSize: 20, lines: undefined });
  const long = fitTitle('Put the reading book back in the red bag', 120);
  expect(long).toMatchObject({ fontSize: 14, lines: undefined });
  expect(fitTitle('W'.repeat(40), 100)).toMatchObject({ fontSize: 12, lines: 4 });
});
