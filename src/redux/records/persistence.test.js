import { screen } from '@testing-library/react-native';
import { openApp, openStore, pass, press, reopenStore, restartApp, type } from '../../../test/app';
import { disk } from '../../../test/disk';
import { FAMILY } from '../../../test/household';
import { MINUTE } from '../../utils/days';
import { clockTicked } from '../slices/clock/clockSlice';
import { records } from '.';
import { deleteMember, saveMember, selectMembers } from '../slices/family/family';
import { settingsChanged } from '../slices/settings/settings';
import { selectReadProblems, selectSaveError } from './storageSlice';

const [ANA, BEN] = FAMILY.members;
const names = (members) => members.map((member) => member.name);
const copiesAside = () =>
  [...disk.values].filter(([key]) => key.includes('.damaged-')).map(([, text]) => text);

async function storeOn(type, text) {
  await openStore();
  disk.values.set(`fcc/${type}`, text);
  return reopenStore();
}

async function dispatched(store, action) {
  store.dispatch(action);
  await pass();
}

test('fields left out get defaults, and unknown fields survive a save', async () => {
  const store = await openStore({
    stored: { members: [{ id: 'ana', name: 'Ana', nickname: 'A' }] },
  });
  expect(selectMembers(store.getState())).toMatchObject([{ isChild: false, calendarIds: [] }]);
  await dispatched(store, saveMember({ id: 'ana', name: 'Anna' }));
  expect(disk.records('members')).toMatchObject([{ name: 'Anna', nickname: 'A' }]);
});

test('a bad record hides no other and is written back as it was', async () => {
  const bad = [{ id: 'odd', name: 7 }, null];
  const store = await openStore({ stored: { members: [ANA, ...bad] } });
  expect(names(selectMembers(store.getState()))).toEqual(['Ana']);
  expect(selectReadProblems(store.getState())).toEqual({ members: 'partial' });
  await dispatched(store, saveMember({ name: 'Eli' }));
  expect(disk.records('members')).toEqual([ANA, ...bad, expect.objectContaining({ name: 'Eli' })]);
});

test.each(['{"v":1,"records":[{"id":', '', '[]', '{"v":1}'])(
  'the value %p is copied aside before a write',
  async (text) => {
    const store = await storeOn('members', text);
    expect(disk.values.get('fcc/members')).toBe(text);
    await dispatched(store, saveMember({ name: 'Eli' }));
    expect(copiesAside()).toEqual([text]);
    expect(names(disk.records('members'))).toEqual(['Eli']);
  },
);

test('a damaged value stays if it cannot be copied aside', async () => {
  const store = await storeOn('members', 'rubble');
  disk.refuses = (call, key) => key.includes('.damaged-');
  await dispatched(store, saveMember({ name: 'Eli' }));
  expect(disk.values.get('fcc/members')).toBe('rubble');
});

test('a newer version is never written over', async () => {
  const text = '{"v":2,"people":[]}';
  const store = await storeOn('members', text);
  await dispatched(store, saveMember({ name: 'Eli' }));
  expect(disk.values.get('fcc/members')).toBe(text);
  expect(selectSaveError(store.getState())).toMatch(/newer version/);
});

test('a change made while a key cannot be read joins what the key holds', async () => {
  disk.refuses = (call, key) => call === 'getItem' && key === 'fcc/settings';
  const store = await openStore();
  await dispatched(store, settingsChanged({ theme: 'dark' }));
  disk.refuses = () => false;
  await dispatched(store, clockTicked());
  expect(disk.records('settings')).toMatchObject([{ theme: 'dark', linkedCalendarIds: ['home'] }]);
  expect(selectReadProblems(store.getState())).toEqual({});
});

test('two copies of the app do not undo each other', async () => {
  const [one, other] = [await openStore({ stored: { members: [ANA, BEN] } }), await reopenStore()];
  await dispatched(one, saveMember({ id: 'ana', name: 'Anna' }));
  await dispatched(other, saveMember({ id: 'ana', isChild: true }));
  await dispatched(other, deleteMember('ben'));
  expect(disk.records('members')).toEqual([
    expect.objectContaining({ name: 'Anna', isChild: true }),
    { id: 'ben', updatedAt: expect.any(String), deleted: true },
  ]);
});

test('a key is not written past its limit', async () => {
  const store = await openStore();
  await dispatched(
    store,
    records.recipes.saved({ id: 'big', name: 'Big', steps: 'é'.repeat(800_000) }),
  );
  expect(selectSaveError(store.getState())).toMatch('limit of 1.5 MB');
  expect(disk.records('recipes')).toEqual([]);
});

test('a key that grows save by save stops at its limit', async () => {
  const store = await openStore();
  for (let id = 0; id < 16; id++) {
    await dispatched(
      store,
      records.recipes.saved({ id: `${id}`, name: 'Big', steps: 'é'.repeat(49_900) }),
    );
  }
  expect(disk.records('recipes')).toHaveLength(15);
});

test('a failed save is shown, and retried by itself', async () => {
  await openApp();
  await press('Settings', 'tab');
  disk.refuses = (call) => call === 'setItem';
  await press('Dark', 'radio');
  expect(screen.getByText('Not saved. The disk is full.')).toBeOnTheScreen();
  disk.refuses = () => false;
  await pass(MINUTE);
  expect(screen.queryByText(/Not saved/)).toBeNull();
  expect(disk.records('settings')).toMatchObject([{ theme: 'dark' }]);
});

test('a family that cannot be read leads to recovery, which keeps the members', async () => {
  await openApp();
  disk.values.set('fcc/family', 'rubble');
  await restartApp();
  expect(screen.getByText('Your family could not be opened')).toBeOnTheScreen();
  type('Family name', 'The Testers');
  await press('Carry on');
  expect(disk.records('family')).toMatchObject([{ id: 'family', name: 'The Testers' }]);
  expect(disk.records('members')).toEqual(FAMILY.members);
  expect(copiesAside()).toEqual(['rubble']);
});
