import { openStore, pass, reopenStore } from '../../../test/app';
import { disk } from '../../../test/disk';
import { recordsIn, released, releasedText } from '../../../test/released';
import { createCalendarAdapter } from '../../api/calendarAdapter';
import { SAVED_STORE } from '../../api/stores/savedStore';
import { readBackup } from '../../domain/backup/backupFile';
import { readInvitation } from '../../domain/sharing/invitation';
import { dayOf, rangeOfDays } from '../../utils/days';
import { formatTime } from '../../utils/format';
import { selectEvents } from '../slices/calendar/eventSelectors';
import { selectMembers } from '../slices/family/family';
import { restoreSnapshot } from '../slices/snapshot/snapshot';
import { readEverything } from './everything';
import { selectReadProblems } from './storageSlice';

async function openReleased(name) {
  await openStore({ stored: null, calendars: [] });
  disk.values = new Map(Object.entries(released(name).storage));
  return reopenStore();
}

test.each([
  ...['browser', 'iphone', 'replaced', 'sample'],
  ...['browser', 'restored', 'iphone', 'android', 'sample', 'keptSample'].map(
    (name) => `1.1.0/${name}`,
  ),
])('released storage opens whole: %s', async (name) => {
  const state = (await openReleased(name)).getState();
  expect(selectReadProblems(state)).toEqual({});
  const { sharing, ...expected } = recordsIn(released(name));
  expect(await readEverything(state)).toMatchObject(expected);
  expect(disk.records('sharing')[0]?.channel).toEqual(sharing?.[0].channel);
});

test('the markers that version 1.0.0 wrote still name members, meals and carriers', async () => {
  const iphone = released('iphone');
  const { calendars, events } = iphone;
  const stored = { ...recordsIn(iphone), eventTags: [], sharing: [] };
  const state = (await openStore({ stored, calendars, events })).getState();
  const ofAna = { memberIds: [selectMembers(state)[0].id], notes: 'Bring the form' };
  expect(selectEvents(state)).toMatchObject([
    { title: 'Dentist', ...ofAna },
    { title: 'Call', ...ofAna },
  ]);
});

test('a series that version 1.1.0 split keeps each of its dates', async () => {
  await openReleased('1.1.0/browser');
  const [{ id }] = disk.records('calendars');
  const summer = rangeOfDays('2027-06-01', 180);
  const entries = await createCalendarAdapter(SAVED_STORE).listEntries([id], [summer]);
  const lessons = entries.filter(({ title }) => title === 'Piano');
  expect(lessons.map(({ start }) => `${dayOf(start)} ${formatTime(start, false)}`)).toEqual([
    '2027-06-15 16:00',
    '2027-06-23 16:00',
    '2027-06-29 16:00',
    '2027-07-06 17:00',
    '2027-07-13 17:00',
    '2027-07-27 17:00',
    '2027-08-03 17:00',
  ]);
  expect(lessons.filter(({ notes }) => notes.startsWith('Bring the book'))).toEqual([lessons[4]]);
});

test('a restore made by version 1.1.0 can be undone', async () => {
  const store = await openReleased('1.1.0/restored');
  await store.dispatch(restoreSnapshot());
  await pass();
  expect(selectMembers(store.getState()).map(({ name }) => name)).toEqual(['Ana', 'Benny', 'Zoë']);
});

test.each([
  'family-invitation.fccinvite',
  '1.1.0/family-invitation.fccinvite',
  '1.1.0/kept-sample-invitation.fccinvite',
])('a released invitation opens whole: %s', (name) => {
  const text = releasedText(name);
  expect(readInvitation(text).data).toMatchObject(JSON.parse(text).records);
});

test('a backup of version 1.1.0 opens whole', () => {
  const text = releasedText('1.1.0/family-copy.txt');
  expect(readBackup(text).records).toMatchObject(JSON.parse(text).records);
});
