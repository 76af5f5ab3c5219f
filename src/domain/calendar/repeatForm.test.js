import fc from 'fast-check';
import { dayOf, isoWeekdayOf, minutesOf, shiftDay } from '../../utils/days';
import { editedFields, formProblems, newEntryOf, newForm, withField } from './eventForm';
import { firstYearOf, inWeeksOf } from './repeatForm';
import { describeReplaced, describeRule, ruleHint } from './repeatText';

const TUESDAY = '2027-06-15';

const every = (frequency, fields) => ({ frequency, interval: 1, until: null, ...fields });
const weekly = (weekdays, fields) => every('weekly', { weekdays, ...fields });
const formWith = (rule, day = TUESDAY) => ({
  ...newForm({ day, minutes: 16 * 60 }, 0),
  title: 'Swim',
  rule,
});

test.each([
  ['Never', null],
  ['Every day', every('daily')],
  ['Every Tuesday', weekly([2])],
  ['Every Mon and Thu until 20 July', weekly([1, 4], { until: '2027-07-20' })],
  ['Every weekday', weekly([1, 2, 3, 4, 5])],
  ['Every other Friday until 3 March 2028', weekly([5], { interval: 2, until: '2028-03-03' })],
  ['Every month on the 15th', every('monthly')],
  ['Every year on 15 June', every('yearly')],
  ['Every 3 weeks, as set in the calendar app', every('weekly', { interval: 3, isCustom: true })],
  ['As set in the calendar app', every(null, { isCustom: true })],
])('a rule reads "%s"', (words, rule) => {
  expect(describeRule(formWith(rule), TUESDAY)).toBe(words);
});

test('monthly from 31 January skips the shorter months, and says so', () => {
  const form = formWith(every('monthly', { until: '2027-06-30' }), '2027-01-31');
  const days = firstYearOf(form).dates.map(({ start }) => dayOf(start));
  expect(days).toEqual(['2027-01-31', '2027-03-31', '2027-05-31']);
  expect(ruleHint(form)).toBe('Shorter months are skipped.');
  expect(ruleHint(formWith(every('monthly'), '2027-01-28'))).toBeUndefined();
  expect(ruleHint(formWith(every('yearly'), '2028-02-29'))).toBe('In leap years only.');
});

test('a series starts on the first of its weekdays', () => {
  const form = formWith(weekly([1, 4]));
  expect(ruleHint(form)).toBe('The first is on Thursday 17 June.');
  expect(newEntryOf(form).start).toBe(Date.parse('2027-06-17T16:00'));
});

test.each([
  [7, 'It begins with Sun 13 Jun, Thu 17 Jun and Sun 27 Jun.'],
  [1, 'It begins with Sun 13 Jun, Thu 24 Jun and Sun 27 Jun.'],
])('a fortnight of weeks that begin on day %i names its dates', (weekStart, hint) => {
  const rule = inWeeksOf(weekly([4, 7], { interval: 2 }), weekly([7]), weekStart);
  expect(ruleHint(formWith(rule, '2027-06-13'))).toBe(hint);
});

test('a fortnight keeps its weeks when it gains a day', () => {
  const [saved, more] = [
    [4, 7],
    [4, 5, 7],
  ].map((days) => weekly(days, { interval: 2 }));
  expect(inWeeksOf(more, saved, 7)).toEqual(more);
});

test('what an edit replaces is named by its dates, in order', () => {
  const on = (day, andFollowing = false) => ({ day: `2027-${day}`, andFollowing });
  expect(describeReplaced([on('08-10'), on('08-03', true), on('07-01')], TUESDAY)).toBe(
    '“This and following” replaces what was changed for 1 July, and from 3 August on.',
  );
});

test('a new rule’s weekday moves with the start, unless the rule has that day already', () => {
  const form = formWith(weekly([2, 4]));
  expect(withField(form, { startDay: '2027-06-18' }).rule.weekdays).toEqual([4, 5]);
  expect(withField(form, { startDay: '2027-06-17' }).rule.weekdays).toEqual([2, 4]);
});

test('a saved rule follows the start too, but that is no change of the rule', () => {
  const saved = formWith(weekly([2, 4]));
  const onThursday = withField(saved, { startDay: '2027-06-17' }, saved);
  const onFriday = withField(onThursday, { startDay: '2027-06-18' }, saved);
  expect(onFriday.rule.weekdays).toEqual([4, 5]);
  expect(editedFields(onFriday, saved)).toEqual(['startDay', 'endDay']);
});

test.each([
  ['Choose at least one day.', formWith(weekly([]))],
  ['The repeat cannot end before it starts.', formWith(weekly([4], { until: '2027-06-16' }))],
  ['The event must end before it repeats.', { ...formWith(weekly([2, 3])), endDay: '2027-06-16' }],
  [undefined, { ...formWith(every('daily')), allDay: true }],
])('a rule’s problem is %j', (problem, form) => {
  expect(formProblems(form)).toEqual({ rule: problem });
});

test('a year of any weekly series is on its weekdays, at its wall-clock time', () => {
  const weekdaySets = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
  fc.assert(
    fc.property(weekdaySets, fc.nat(730), (weekdays, offset) => {
      const { dates, goesOn } = firstYearOf(formWith(weekly(weekdays), shiftDay(TUESDAY, offset)));
      expect(goesOn).toBe(true);
      expect([0, 1, 2]).toContain(dates.length - 52 * weekdays.length);
      expect(new Set(dates.map(({ start }) => isoWeekdayOf(dayOf(start))))).toEqual(
        new Set(weekdays),
      );
      expect(new Set(dates.map(({ start }) => minutesOf(start)))).toEqual(new Set([16 * 60]));
    }),
    { numRuns: 30 },
  );
});
