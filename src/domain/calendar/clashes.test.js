import { datesToCheck, daysToCheck, describeClashes, entriesToCheck } from './clashes';
import { timeFields } from './eventTimes';
import { ruleAfterMove } from './recurrence';

const RULE = { frequency: 'weekly', interval: 1, weekdays: [2], until: '2027-06-29' };
const WORDING = { members: [{ id: 'zoe', name: 'Zoe' }], hour12: false, today: '2027-06-01' };

const times = (day, from, to) => ({
  start: Date.parse(`2027-${day}T${from}`),
  end: Date.parse(`2027-${day}T${to}`),
  allDay: false,
});
const event = (title, when, fields) => ({
  ...{ key: `${title} ${when.start}`, seriesId: title, calendarId: 'home', memberIds: ['zoe'] },
  ...{ title, ...when, ...fields },
});
const lessons = ['06-08', '06-15', '06-22', '06-29'].map((day) =>
  event('Piano', times(day, '16:00', '16:30'), { rule: RULE }),
);
const [, lesson] = lessons;

function checkedFor(when, rule) {
  const fields = timeFields(when);
  const movedRule = ruleAfterMove(RULE, '2027-06-15', fields.startDay);
  return datesToCheck({ ...fields, rule: rule ?? movedRule, memberIds: ['zoe'] }, lesson);
}
const lineFor = (checked, ...others) =>
  describeClashes(checked, [...lessons, ...others], {
    ...WORDING,
    memberIds: ['zoe'],
    event: lesson,
  });

test('opening one date of a series looks at that day alone', () => {
  expect(daysToCheck(checkedFor(lesson))).toEqual(['2027-06-15']);
  expect(lineFor(checkedFor(lesson))).toBe('');
});

test('a moved date has its clashes told from those of the following', () => {
  const dentist = event('Dentist', times('06-15', '16:30', '17:00'));
  const swim = event('Swim', times('06-29', '16:30', '17:00'));
  expect(lineFor(checkedFor(times('06-15', '16:15', '16:45')), dentist, swim)).toBe(
    'This date clashes with Dentist (Zoe, Tue 15 Jun, 16:30 – 17:00). ' +
      'The following dates clash with Swim on 1 of 2 dates, first on 29 June.',
  );
});

test.each([
  ['06-22', 'Tue 22 Jun'],
  ['06-08', 'Tue 8 Jun'],
])('a date that is moved onto %s clashes with its own series', (day, words) => {
  expect(lineFor(checkedFor(times(day, '16:00', '16:30')))).toBe(
    `This date clashes with Piano (Zoe, ${words}, 16:00 – 16:30).`,
  );
});

test('a new rule is for all the following dates, which do not clash with those that they replace', () => {
  const checked = checkedFor(lesson, { ...RULE, weekdays: [2, 5] });
  expect(lineFor(checked, event('Swim', times('06-18', '16:00', '17:00')))).toBe(
    'Clashes with Swim on 1 of 5 dates, first on 18 June.',
  );
});

test('only entries at the draft’s times are made into events', () => {
  const lunch = event('Lunch', times('06-22', '12:00', '13:00'));
  const checked = checkedFor(times('06-15', '16:15', '16:45'));
  expect(entriesToCheck(checked, [...lessons, lunch])).toEqual(lessons.slice(1));
});
