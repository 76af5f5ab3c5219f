import fc from 'fast-check';
import { dayOf, daysBetween, daysFrom, instantOf, minutesOf, shiftDay, weekStartOf } from './days';

test('a week across a clock change has each day once', () => {
  setTimeZone('America/New_York');
  expect(
    daysFrom('2027-11-07', 7)
      .map((day) => day.slice(8))
      .join(' '),
  ).toBe('07 08 09 10 11 12 13');
});

test('9:00 is 9:00 on the wall clock on the days that the clocks change', () => {
  setTimeZone('America/New_York');
  expect(new Date(instantOf('2027-03-14', 540)).toISOString()).toBe('2027-03-14T13:00:00.000Z');
  expect(new Date(instantOf('2027-11-07', 540)).toISOString()).toBe('2027-11-07T14:00:00.000Z');
  expect(minutesOf(instantOf('2027-11-07', 540))).toBe(540);
});

test('a Sunday ends a Monday week and starts a Sunday week', () => {
  expect(weekStartOf('2027-06-20', 1)).toBe('2027-06-14');
  expect(weekStartOf('2027-06-20', 0)).toBe('2027-06-20');
});

test.each(['America/Santiago', 'Asia/Tokyo', 'Europe/Berlin'])('days step evenly in %s', (zone) => {
  setTimeZone(zone);
  fc.assert(
    fc.property(fc.integer({ min: -400, max: 400 }), (count) => {
      const day = shiftDay('2027-06-14', count);
      expect(daysBetween('2027-06-14', day)).toBe(count);
      expect(dayOf(instantOf(day))).toBe(day);
    }),
  );
});
