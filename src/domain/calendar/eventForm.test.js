import { formOf, formProblems, newForm, timesOf, withAllDay, withStart } from './eventForm';

const at = (text) => new Date(text).getTime();
const formFor = (start, end, fields) =>
  formOf({
    title: 'Swim',
    notes: '',
    namedIds: [],
    start: at(start),
    end: at(end),
    allDay: false,
    ...fields,
  });

test('moving the start keeps the length, across midnight too', () => {
  const form = formFor('2027-06-15T10:00', '2027-06-15T11:30');
  expect(withStart(form, { startMinutes: 23 * 60 })).toMatchObject({
    endDay: '2027-06-16',
    endMinutes: 30,
  });
  expect(withStart(form, { startDay: '2027-10-31' })).toMatchObject({
    endDay: '2027-10-31',
    endMinutes: 690,
  });
});

test('a new event starts at the next hour today, and never tomorrow', () => {
  expect(newForm({ day: '2027-06-15' }, at('2027-06-15T13:15')).startMinutes).toBe(14 * 60);
  expect(newForm({ day: '2027-06-15' }, at('2027-06-15T23:15'))).toMatchObject({
    startDay: '2027-06-15',
    endMinutes: 0,
  });
});

test('an event that ends at midnight becomes all-day on its own day only', () => {
  const form = formFor('2027-06-15T20:00', '2027-06-16T00:00');
  expect(timesOf({ ...form, ...withAllDay(form, true) })).toEqual({
    allDay: true,
    start: at('2027-06-15T00:00'),
    end: at('2027-06-16T00:00'),
  });
});

test('an existing entry past the limits can still be saved, but no new one', () => {
  const form = formFor('2027-06-15T10:00', '2027-06-15T10:00', {
    title: 'x'.repeat(201),
    notes: 'x'.repeat(20_001),
  });
  expect(formProblems(form, form)).toEqual({});
  expect(formProblems(form)).toEqual({
    title: 'The title can have at most 200 characters.',
    end: 'The end must be after the start.',
    notes: 'The notes can have at most 20,000 characters.',
  });
});
