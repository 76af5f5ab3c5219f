import fc from 'fast-check';
import { RRule } from 'rrule';
import { instantOf, isoWeekdayOf, minutesOf, rangeOfDays, shiftDay } from '../../utils/days';
import { utcDayOf } from '../../utils/zones';
import { FREQUENCIES, nthRuleDay, ruleDays } from './recurrence';
import { endsBefore, eventsIn } from './series';
import { toEventRecord } from './storedEvents';

const ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Asia/Kolkata',
];

const aDay = fc.oneof(
  fc.nat(3000).map((count) => shiftDay('2020-01-01', count)),
  fc.constantFrom('2024-02-29', '2027-01-29', '2027-01-30', '2027-01-31', '2026-12-31'),
);

const aSeries = fc
  .record({
    firstDay: aDay,
    frequency: fc.constantFrom(...FREQUENCIES),
    interval: fc.integer({ min: 1, max: 3 }),
    others: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
    weekStart: fc.integer({ min: 1, max: 7 }),
    lasts: fc.option(fc.nat(3000), { freq: 2 }),
  })
  .map(({ firstDay, others, lasts, weekStart, ...pattern }) => {
    const weekdays = [...new Set([isoWeekdayOf(firstDay), ...others])].sort();
    const until = lasts === null ? null : shiftDay(firstDay, lasts);
    return {
      firstDay,
      rule: { ...pattern, until, ...(pattern.frequency === 'weekly' && { weekdays, weekStart }) },
    };
  });

/** The same rule in an independent RFC 5545 library, which counts days as UTC midnights. */
const toRRule = ({ frequency, interval, weekdays, weekStart = 1, until }, firstDay, options) =>
  new RRule({
    freq: RRule[frequency.toUpperCase()],
    interval,
    byweekday: weekdays?.map((weekday) => weekday - 1),
    wkst: weekStart - 1,
    dtstart: new Date(firstDay),
    until: until && new Date(until),
    ...options,
  });

const rruleDays = (rule, firstDay, from, to) =>
  toRRule(rule, firstDay).between(new Date(from), new Date(to), true).map(utcDayOf);

const seriesAt = (day, minutes, rule, length = 30) =>
  toEventRecord({
    id: 'series',
    start: instantOf(day, minutes),
    end: instantOf(day, minutes + length),
    rule: rule && { interval: 1, until: null, ...rule },
  });

const datesIn = (record, range, field = 'startDate') =>
  eventsIn([record], range).map(({ event }) => event[field]);

test('a series has the occurrences that RFC 5545 gives it, seen from any zone', () => {
  const aZone = fc.constantFrom(...ZONES);
  const aTime = fc.constantFrom(0, 30, 90, 135, 150, 16 * 60, 23 * 60 + 15);
  fc.assert(
    fc.property(aSeries, aTime, aZone, aZone, fc.nat(1500), (series, minutes, home, away, age) => {
      const { rule, firstDay } = series;
      setTimeZone(home);
      const from = shiftDay(firstDay, age - 30);
      const expected = rruleDays(rule, firstDay, from, shiftDay(from, 365)).map((day) =>
        new Date(instantOf(day, minutes)).toISOString(),
      );
      const [record, range] = [seriesAt(firstDay, minutes, rule), rangeOfDays(from, 366)];
      // A first start that its own day skips is not the time that was asked for.
      fc.pre(minutesOf(record.startDate) === minutes);
      setTimeZone(away);
      expect(datesIn(record, range)).toEqual(expected);
    }),
  );
});

test('a rule’s days, and the day of its nth occurrence, are those of RFC 5545', () => {
  fc.assert(
    fc.property(
      aSeries,
      aDay,
      fc.integer({ min: 1, max: 20 }),
      ({ rule, firstDay }, from, count) => {
        const to = shiftDay(from, count * 7);
        expect(ruleDays(rule, firstDay, from, to)).toEqual(rruleDays(rule, firstDay, from, to));

        const plain = { ...rule, until: null };
        const last = toRRule(plain, firstDay, { count }).all().at(-1);
        expect(nthRuleDay(plain, firstDay, count)).toBe(utcDayOf(last));
      },
    ),
  );
});

test('a night shift ends by the clock on the night of a change, and shows on the day after', () => {
  const shift = seriesAt('2027-10-23', 22 * 60, { frequency: 'weekly', weekdays: [6] }, 8 * 60);
  expect(datesIn(shift, rangeOfDays('2027-10-31'), 'endDate')).toEqual([
    '2027-10-31T06:00:00.000Z',
  ]);
});

test('only the frequency of a stored rule is required', () => {
  const record = { ...seriesAt('2027-10-21', 16 * 60), recurrenceRule: { frequency: 'weekly' } };
  expect(datesIn(record, rangeOfDays('2027-11-01', 7))).toEqual(['2027-11-04T16:00:00.000Z']);
});

describe('endsBefore', () => {
  const until = (day) =>
    seriesAt('2027-06-01', 600, { frequency: 'weekly', weekdays: [2], until: day });
  const july = { startDate: '2027-07-09T09:00:00.000Z', endDate: '2027-07-09T10:00:00.000Z' };

  test.each([
    ['a past event', () => seriesAt('2027-06-30', 600), true],
    ['an event that runs past midnight', () => seriesAt('2027-06-30', 1430), false],
    ['an endless series', () => until(null), false],
    ['a series whose last date has passed', () => until('2027-07-05'), true],
    ['a series with a date to come', () => until('2027-07-06'), false],
    [
      'one with a date put off',
      () => ({ ...until('2027-06-08'), exceptions: { '2027-06-08': july } }),
      false,
    ],
  ])('%s', (name, record, isOver) => {
    expect(endsBefore(record(), instantOf('2027-07-01'))).toBe(isOver);
  });
});
