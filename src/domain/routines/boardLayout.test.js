import fc from 'fast-check';
import { cardAt, layOut, spotsOf } from './boardLayout';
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
        const layout = layOut(order, metrics, { viewHeight: 700, fills: true });
        const grip = { x: 30, y: 30 };
        for (const [taskId, { x, y }] of Object.entries(spotsOf(layout))) {
          expect(cardAt({ x: x + 30, y: y + 30 }, layout)).toEqual({ taskId, grip });
          expect(cardAt({ x: x + metrics.faceWidth + 1, y: y + 30 }, layout)).toBeNull();
          expect(x + metrics.cardWidth).toBeLessThan(width);
        }

        const to = spotsOf(layout, { ...slot, taskId: 'held' }).held;
        const finger = { taskId: 'held', grip, at: { x: to.x + 30, y: 330 } };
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

test('six tasks fit a tablet without scrolling, and seven do not', () => {
  const heightFor = (ids) =>
    layOut([[...ids], []], metricsFor(1180, 2), { viewHeight: 690, fills: true }).height;
  expect(heightFor('abcdef')).toBe(690);
  expect(heightFor('abcdefg')).toBeGreaterThan(690);
});
