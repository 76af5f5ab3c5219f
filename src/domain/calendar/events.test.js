import { deriveEvents } from './events';
import { memberAliases } from '../family/members';

const MEMBERS = [
  { id: 'a' },
  { id: 'b' },
  { id: 'old', deleted: true, mergedInto: 'b' },
  { id: 'gone', deleted: true },
];

const LINKS = {
  owners: new Map([
    ['a1', ['a']],
    ['a2', ['a']],
    ['b1', ['b']],
  ]),
  aliases: memberAliases(MEMBERS),
  writableIds: new Set(['free', 'a1', 'a2', 'b1']),
  tags: new Map(),
};

function entryOf(fields, index) {
  const entry = {
    id: `e${index}`,
    calendarId: 'free',
    title: 'Swim',
    notes: '',
    location: '',
    start: 10,
    end: 11,
    allDay: false,
    ...fields,
  };
  return { ...entry, key: `${entry.calendarId}|${entry.id}|${entry.start}` };
}

const derive = (entries, tags = new Map()) =>
  deriveEvents(entries.map(entryOf), { ...LINKS, tags });

test('members come from the calendar’s link and the marker; unknown ones are ignored', () => {
  expect(derive([{ calendarId: 'a1', notes: '[family: old, gone, who]' }])).toMatchObject([
    { memberIds: ['a', 'b'], notes: '' },
  ]);
});

test('the marker outranks the tag, except on a read-only event', () => {
  const tags = new Map([['e0', { memberIds: ['b'] }]]);
  expect(derive([{}], tags)[0].memberIds).toEqual(['b']);
  expect(derive([{ notes: '[family: ]' }], tags)[0].memberIds).toEqual([]);
  expect(derive([{ notes: '[family: a]', calendarId: 'school' }], tags)[0].memberIds).toEqual([
    'b',
  ]);
});

test('a tag does not follow its id into another calendar', () => {
  expect(
    derive([{}], new Map([['e0', { calendarId: 'other', memberIds: ['b'] }]]))[0].memberIds,
  ).toEqual([]);
});

test('copies in two calendars are one event that does not conflict with itself', () => {
  expect(derive([{ calendarId: 'a1' }, { calendarId: 'a2', notes: '[family: a]' }])).toMatchObject([
    { memberIds: ['a'], conflict: false },
  ]);
  expect(
    derive([{ calendarId: 'school' }, { calendarId: 'a1' }, { calendarId: 'b1' }]),
  ).toMatchObject([
    { memberIds: ['a', 'b'], calendarId: 'a1', copies: [{ id: 'e0' }, { id: 'e1' }, { id: 'e2' }] },
  ]);
});

test.each([
  [{ calendarId: 'a2', title: ' swim ' }, ''],
  [{ calendarId: 'a2', notes: 'Pool B' }, 'Pool B'],
  [{ calendarId: 'b1', title: 'SWIM', notes: '<p></p>' }, ''],
])('%j is a copy of A’s Swim', (fields, notes) => {
  expect(derive([{ calendarId: 'a1' }, fields])).toMatchObject([
    { title: 'Swim', notes, conflict: false },
  ]);
});

test('lookalikes in one calendar, or of other people with other notes, are two events', () => {
  expect(derive([{ calendarId: 'a1' }, { calendarId: 'a1' }])).toMatchObject([
    { conflict: true },
    { conflict: true },
  ]);
  expect(derive([{ calendarId: 'a1' }, { calendarId: 'b1', notes: 'Pool B' }])).toHaveLength(2);
});

describe('a private entry', () => {
  const therapy = {
    calendarId: 'a1',
    title: 'Therapy',
    notes: 'Dr Low\n[family: b]',
    location: 'Clinic',
    isPrivate: true,
  };

  test('keeps its time, members and conflicts, and none of its words', () => {
    const events = derive([therapy, { calendarId: 'a1' }]);
    expect(events[0]).toMatchObject({ title: 'Private', memberIds: ['a', 'b'], conflict: true });
    expect(JSON.stringify(events)).not.toMatch(/Therapy|Low|Clinic/i);
  });

  test('is told from another private one, and makes its copies private', () => {
    expect(derive([therapy, { ...therapy, calendarId: 'a2', title: 'Bank' }])).toHaveLength(2);
    expect(derive([{ ...therapy, calendarId: 'a2', isPrivate: false }, therapy])).toMatchObject([
      { title: 'Private', notes: '', location: '' },
    ]);
  });
});

test('notes in HTML show as their text, and a location as one line', () => {
  expect(
    derive([{ notes: 'Hat &amp; towel<br>[family:&nbsp;a]', location: 'Lido\r\n1 Park Road\n' }]),
  ).toMatchObject([{ notes: 'Hat & towel', location: 'Lido, 1 Park Road', memberIds: ['a'] }]);
});

test('unchanged entries give the very same events, united and conflicting ones too', () => {
  const entries = ['a1', 'a2', 'a1', 'free'].map((calendarId, at) => entryOf({ calendarId }, at));
  const before = deriveEvents(entries, LINKS);
  const [, ...after] = deriveEvents([entryOf({ start: 1, end: 2 }, 9), ...entries], {
    ...LINKS,
    tags: new Map([['e9', { memberIds: ['b'] }]]),
  });
  expect(after.map((event) => before.indexOf(event))).toEqual([0, 1]);
});

test('Everyone’s events never conflict, and a missing title is Untitled', () => {
  expect(derive([{}, { title: ' ' }])).toMatchObject([
    { conflict: false },
    { conflict: false, title: 'Untitled' },
  ]);
});

test('meals and carriers are not events', () => {
  expect(
    derive([{ notes: '[meal: 2027-06-14 dinner]' }, { notes: '[sync: 1 family V1StGXR8_Z]\nabc' }]),
  ).toEqual([]);
});
