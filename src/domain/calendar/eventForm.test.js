import fc from 'fast-check';
import { fromClockText } from '../../utils/days';
import { entryChanges, formOf, formProblems, newEntryOf, newForm, withField } from './eventForm';
import { deriveEvents } from './events';
import { isHtml } from './htmlNotes';
import { timesOf, withAllDay, withStart } from './eventTimes';

const at = (text) => new Date(text).getTime();
const formFor = (start, end, fields) =>
  formOf({
    title: 'Swim',
    notes: '',
    location: '',
    rule: null,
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
  expect(timesOf(withAllDay(form, true))).toEqual({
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

test.each([
  ['15T20:00', '15T21:00', '00:00', '16'],
  ['15T09:00', '15T10:00', '00:00', '16'],
  ['15T20:00', '15T21:00', '01:30', '16'],
  ['15T23:00', '16T00:00', '23:30', '15'],
  ['15T22:00', '16T06:00', '11:00', '16'],
  ['15T16:00', '15T17:00', '04:30', '15'],
  ['15T10:00', '17T09:00', '11:00', '17'],
  ['18T16:00', '19T10:00', '17:00', '19'],
  ['18T20:00', '19T01:00', '23:00', '18'],
])('from %s to %s, the end time %s is on the %sth', (start, end, time, date) => {
  const form = formFor(`2027-06-${start}`, `2027-06-${end}`);
  const edited = withField(form, { endMinutes: fromClockText(time) });
  expect(timesOf(edited).end).toBe(at(`2027-06-${date}T${time}`));
});

test('the times that pass while an end time is typed do not move its day', () => {
  const endAfter = (form, ...fields) => fields.reduce((now, field) => withField(now, field), form);
  const typing = ['01:00', '17:00'].map((time) => ({ endMinutes: fromClockText(time) }));
  const afternoon = formFor('2027-06-18T16:00', '2027-06-18T18:00');
  const sleepover = formFor('2027-06-18T16:00', '2027-06-19T10:00');
  expect(endAfter(afternoon, ...typing).endDay).toBe('2027-06-18');
  expect(endAfter(sleepover, ...typing).endDay).toBe('2027-06-19');
  expect(endAfter(afternoon, { endDay: '2027-06-19' }, ...typing).endDay).toBe('2027-06-19');
  expect(endAfter(sleepover, { endDay: '2027-06-18' }, typing[0]).endDay).toBe('2027-06-18');
});

test('a change of members is made to each copy’s own, so none gains another copy’s', () => {
  const original = formFor('2027-06-15T10:00', '2027-06-15T11:00', { namedIds: ['a', 'b'] });
  const edit = { original, form: { ...original, memberIds: ['b', 'c'] } };
  const aliases = new Map([
    ['old-a', 'a'],
    ['b', 'b'],
    ['c', 'c'],
  ]);
  const changed = (notes) => entryChanges({ notes }, edit, { aliases, tags: new Map() });
  expect(changed('[family: old-a, who]')).toEqual({ notes: '[family: c, who]' });
  expect(changed('Hat\n[family: b]')).toEqual({ notes: 'Hat\n[family: c, b]' });
});

test('any typed notes read back as typed, in a new event and in a changed one', () => {
  const links = {
    owners: new Map(),
    aliases: new Map([['a', 'a']]),
    tags: new Map(),
    writableIds: new Set(['home']),
  };
  const shown = (entry) => deriveEvents([{ ...entry, calendarId: 'home' }], links)[0].notes;
  const pieces = [
    '<br>',
    '</p>',
    '<!--',
    '-->',
    '<',
    '\u2060',
    '&amp;',
    '\n',
    ' ',
    '[family: a]',
    'é',
  ];
  let likeHtml = 0;
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...pieces) }),
      fc.subarray(['a']),
      (notes, memberIds) => {
        const original = formFor('2027-06-15T10:00', '2027-06-15T11:00', { notes: 'Old' });
        const form = { ...original, notes, memberIds };
        const stored = newEntryOf(original);
        expect(shown(newEntryOf(form))).toBe(notes);
        expect(shown({ ...stored, ...entryChanges(stored, { form, original }, links) })).toBe(
          notes,
        );
        if (isHtml(notes)) likeHtml += 1;
      },
    ),
    { seed: 1, numRuns: 300, examples: [['Use <br> here. <!-- gate code 4711', []]] },
  );
  expect(likeHtml).toBeGreaterThan(100);
});
