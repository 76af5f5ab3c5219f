import fc from 'fast-check';
import { joined } from './intervals';

const anyIntervals = fc.array(
  fc.tuple(fc.nat(40), fc.nat(8)).map(([start, length]) => ({ start, end: start + length })),
);

const covers = (intervals, point) =>
  intervals.some(({ start, end }) => start <= point && point < end);

test('joined intervals cover the same points, with a gap between any two', () =>
  fc.assert(
    fc.property(anyIntervals, fc.nat(50), (intervals, point) => {
      const runs = joined(intervals);
      expect(covers(runs, point)).toBe(covers(intervals, point));
      expect(runs.slice(1).every((run, index) => run.start > runs[index].end)).toBe(true);
    }),
  ));
