import { deriveEvents, entryKey } from './events';
import { memberAliases } from '../family/members';

const MEMBERS = [
  { id: 'a' },
  { id: 'b' },
  { id: 'old', deleted: true, mergedInto: 'b' },
  { id: 'gone', deleted: true },
];

function derive(entries, tags = {}) {
  const filled = entries
    .map((fields, index) => ({
      id: `e${index}`,
      calendarId: 'free',
      title: 'Swim',
      notes: '',
      start: 10,
      end: 11,
      allDay: false,
      ...fields,
    }))
    .map((entry) => ({ ...entry, key: entryKey(entry) }));
  return deriveEvents(filled, {
    owners: new Map([
      ['a1', ['a']],
      ['a2', ['a']],
      ['b1', ['b']],
    ]),
    aliases: memberAliases(MEMBERS),
    writableIds: new Set(['free', 'a1', 'a2', 'b1']),
    tags,
  });
}

test('members come from the calendar’s link and the marker; unknown ones are ignored', () => {
  expect(derive([{ calendarId: 'a1', notes: '[family: old, gone, who]' }])).toMatchObject([
    { memberIds: ['a', 'b'], notes: '' },
  ]);
});

test('the marker outranks the tag, except on a read-only event', () => {
  const tags = { e0: { memberIds: ['b'] } };
  expect(derive([{}], tags)[0].memberIds).toEqual(['b']);
  expect(derive([{ notes: '[family: ]' }], tags)[0].memberIds).toEqual([]);
  expect(derive([{ notes: '[family: a]', calendarId: 'school' }], tags)[0].memberIds).toEqual([
    'b',
  ]);
});

test('a tag does not follow its id into another calendar', () => {
  expect(derive([{}], { e0: { calendarId: 'other', memberIds: ['b'] } })[0].memberIds).toEqual([]);
});

test('copies in two calendars are one event that does not conflict with itself', () => {
  expect(derive([{ calendarId: 'a1' }, { calendarId: 'a2', notes: '[family: a]' }])).toMatchObject([
    { memberIds: ['a'], conflict: false },
  ]);
  expect(
    derive([{ calendarId: 'school' }, { calendarId: 'a1' }, { calendarId: 'b1' }]),
  ).toMatchObject([{ memberIds: ['a', 'b'], calendarId: 'a1', copyCalendarIds: ['school', 'b1'] }]);
});

test('lookalikes in one calendar, or with other notes, are two events', () => {
  const twins = [{ conflict: true }, { conflict: true }];
  expect(derive([{ calendarId: 'a1' }, { calendarId: 'a1' }])).toMatchObject(twins);
  expect(derive([{ calendarId: 'a1' }, { calendarId: 'a2', notes: 'Pool B' }])).toMatchObject(
    twins,
  );
});

test('Everyone’s events never conflict, and a missing title is Untitled', () => {
  expect(derive([{}, { title: ' ' }])).toMatchObject([
    { conflict: false },
    { conflict: false, title: 'Untitled' },
  ]);
});

test('meals and carriers are not events', () => {
  expect(derive([{ notes: '[meal: 2027-06-14 dinner]' }, { notes: '[sync: 1]\nabc' }])).toEqual([]);
});
