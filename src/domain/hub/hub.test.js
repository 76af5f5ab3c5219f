import fc from 'fast-check';
import { MINUTE } from '../../utils/days';
import { driftAt, isWakingTime } from './hub';

test.each([
  ['07:00', '21:00', '06:59', false],
  ['07:00', '21:00', '07:00', true],
  ['07:00', '21:00', '21:00', false],
  ['18:00', '02:00', '01:59', true],
  ['18:00', '02:00', '12:00', false],
  ['18:00', '02:00', '23:00', true],
  ['09:00', '09:00', '03:00', true],
  ['09:00', '09:00', '09:00', true],
])('waking from %s to %s, at %s: %p', (wakeStart, wakeEnd, time, isAwake) => {
  expect(isWakingTime(new Date(`2027-06-15T${time}`), { wakeStart, wakeEnd })).toBe(isAwake);
});

test('the night clock shifts every minute, by no more than 8 pt', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2e12 }), (now) => {
      const [from, to] = [driftAt(now), driftAt(now + MINUTE)];
      const shift = Math.hypot(to.x - from.x, to.y - from.y);
      expect(shift).toBeGreaterThan(1);
      expect(shift).toBeLessThanOrEqual(8);
    }),
  );
});
