import fc from 'fast-check';
import { MESSAGE_ROOM } from '../../config/messages';
import { TOUCH_SIZE } from '../../config/theme';
import {
  cardAt,
  columnNamedAt,
  layOut,
  scrollToShow,
  sparePerCard,
  spotOf,
  spotsOf,
} from './boardLayout';
import { boardMetrics } from './boardMetrics';
import { landingSlot } from './carrying';

const metricsFor = (width, columnCount, fields) =>
  boardMetrics({ width, fontScale: 1, columnCount, isTablet: width >= 700, ...fields });

test('on any board, a card is found where it is drawn and lands where it is held', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 320, max: 1920 }),
      fc.array(fc.nat(6), { minLength: 1, maxLength: 9 }),
      fc.record({ isEditing: fc.boolean(), fontScale: fc.constantFrom(1, 1.3, 2) }),
      fc.nat(),
      fc.nat(),
      (width, counts, fields, pickColumn, pickIndex) => {
        const order = counts.map((count, at) => [...Array(count).keys()].map((n) => `${at}.${n}`));
        const column = pickColumn % order.length;
        const slot = { column, index: pickIndex % (counts[column] + 1) };
        order[0].push('held');
        const metrics = metricsFor(width, order.length, fields);
        const layout = layOut(order, metrics, { viewHeight: 700 });
        const grip = { x: 30, y: 30 };
        const view = { layout, scrolled: 0, drawn: spotsOf(layout) };
        for (const [taskId, { x, y }] of Object.entries(view.drawn)) {
          expect(cardAt({ x: x + 30, y: y + 30 }, view)).toEqual({ taskId, grip });
          expect(cardAt({ x: x + metrics.faceWidth + 1, y: y + 30 }, view)).toBeNull();
          expect(x + metrics.cardWidth).toBeLessThan(width);
        }

        const to = spotsOf(layout, { ...slot, taskId: 'held' }).held;
        const finger = {
          taskId: 'held',
          grip,
          start: { scrolled: 0 },
          at: { x: to.x + 30, y: 330 },
        };
        expect(landingSlot(finger, { layout, scrolled: to.y - 300 })).toEqual(slot);
      },
    ),
  );
});

test.each([
  [1180, 6, 1, 6],
  [1024, 6, 1, 6],
  [1024, 9, 1, 6],
  [820, 4, 1, 4],
  [700, 4, 1, 4],
  [820, 6, 1, 4],
  [1180, 4, 2, 3],
  [690, 3, 1, 1],
])(
  'at %i pt, of %i columns at text size %i, %i are side by side',
  (width, count, fontScale, across) => {
    expect(metricsFor(width, count, { fontScale })).toMatchObject({ across });
  },
);

const idsOf = (count, prefix = '') =>
  Array.from({ length: count }, (_, index) => `${prefix}${index}`);

test('six tasks and "Add task" are in view on a tablet, and seven are not', () => {
  function bottomWith(count) {
    const layout = layOut([idsOf(count), []], metricsFor(1180, 2), { viewHeight: 690 });
    return spotOf({ column: 0, index: count }, layout).y + TOUCH_SIZE;
  }
  expect(bottomWith(6)).toBeLessThanOrEqual(690);
  expect(bottomWith(7)).toBeGreaterThan(690);
});

test('any board can be scrolled clear of a message, and to any of its tasks', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 320, max: 1400 }),
      fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 6 }),
      fc.nat(400),
      (width, counts, scrolled) => {
        const order = counts.map((count, column) => idsOf(count, `${column}.`));
        const metrics = metricsFor(width, order.length);
        const layout = layOut(order, metrics, { viewHeight: 600 });
        const lastButton = spotOf({ column: order.length - 1, index: counts.at(-1) }, layout);
        expect(layout.height - lastButton.y - TOUCH_SIZE).toBeGreaterThanOrEqual(MESSAGE_ROOM);

        for (const [id, { y }] of Object.entries(spotsOf(layout))) {
          const top = y - (scrollToShow(id, { layout, scrolled }) ?? scrolled);
          expect(top).toBeGreaterThanOrEqual(metrics.headerHeight);
          expect(top + metrics.cardHeight).toBeLessThanOrEqual(600);
        }
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

test.each([
  [3, 148, true],
  [7, 112, true],
  [12, 72, undefined],
])(
  'upright, %i tasks get cards %i pt tall, which add no scrolling',
  (count, faceHeight, isStacked) => {
    const options = { width: 820, fontScale: 1, columnCount: 4, isTablet: true };
    const layoutOf = (metrics) => layOut([idsOf(count), [], [], []], metrics, { viewHeight: 1050 });
    const usual = layoutOf(boardMetrics(options));
    const grown = boardMetrics(options, sparePerCard(usual));
    expect([grown.faceHeight, grown.isStacked]).toEqual([faceHeight, isStacked]);
    expect(layoutOf(grown).height).toBe(usual.height);
  },
);

test('a pinned row of two lines names the column under a point', () => {
  const order = Array(9).fill([]);
  const layout = layOut(order, metricsFor(390, 9), { viewHeight: 600 });
  const points = [
    [20, -90],
    [370, -90],
    [20, -20],
    [370, -20],
    [20, -110],
    [20, 5],
  ];
  expect(points.map(([x, y]) => columnNamedAt({ x, y }, layout))).toEqual([
    0,
    4,
    5,
    null,
    null,
    null,
  ]);
});
