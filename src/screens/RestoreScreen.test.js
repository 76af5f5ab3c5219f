import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, pass, press, restartApp } from '../../test/app';
import { device, isIos } from '../../test/device';
import { disk } from '../../test/disk';
import { files } from '../../test/files';
import { FAMILY, storedEvent } from '../../test/household';
import { dinner, recipe } from '../../test/invitations';
import { KITCHEN, reminder } from '../../test/kitchen';
import { readDeviceId } from '../api/thisDevice';
import { MINUTE } from '../utils/days';

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function saveBackup(stored) {
  await openApp({ stored });
  await press('Settings', 'tab');
  await press('Save a copy');
  return files.shared.at(-1);
}

async function restore(text) {
  files.offer(text);
  await press('Restore a copy');
  await press('Restore');
}

test('a copy has neither the sync id nor the channel', async () => {
  const channel = { familyId: 'family', calendarId: 'home', identity: '/Home' };
  const copy = await saveBackup({ sharing: [{ channel }] });
  expect(disk.records('participants')).toMatchObject([{ id: readDeviceId() }]);
  expect(copy).not.toContain(readDeviceId());
  expect(copy).not.toContain('channel');
});

test('on another phone, no calendar is read or written until its link is confirmed', async () => {
  const builtIn = { calendars: KITCHEN.calendars.slice(-1), reminders: [reminder('Milk')] };
  const copy = await saveBackup({
    ...KITCHEN,
    calendars: [],
    mealPlan: [dinner(16, 'Soup')],
    ...(!isIos && builtIn),
  });
  screen.unmount();
  disk.reset();
  device.reset();
  const events = [storedEvent('Layoffs', '2027-06-15T10:00', '2027-06-15T11:00')];
  await openApp({ stored: null, events });
  await restore(copy);

  shows('You have restored The Testers.');
  expect(disk.records('members')).toEqual(FAMILY.members);
  expect(disk.records('settings')[0].linkedListIds).toEqual(isIos ? [] : ['groceries']);
  expect(
    device.calls.filter(([name]) => /listEvents|createEvent|listReminders/.test(name)),
  ).toEqual([]);

  fireEvent.press(screen.getAllByRole('button', { name: 'Show it' })[0]);
  await pass(MINUTE);
  expect(device.events.map(({ title }) => title)).toEqual(['Layoffs', 'Soup']);
});

test('on the same phone a restore keeps the confirmed links, and can be undone', async () => {
  const copy = await saveBackup();
  await press('Dark', 'radio');
  await restore(copy);
  expect(screen.getByRole('radio', { name: 'Dark' })).not.toBeChecked();
  expect(disk.records('settings')[0].knownCalendars).toMatchObject({ home: '/Home' });

  await press('Undo the restore');
  await press('Go back');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('the sheet names what was deleted since and comes back', async () => {
  const family = [{ ...FAMILY.family[0], shareStatus: 'shared' }];
  const copy = await saveBackup({ family, recipes: [recipe(1, { name: 'Flan' })] });
  disk.fill({ recipes: [{ id: 'recipe-1', deleted: true, updatedAt: '2027-06-14' }] });
  await restartApp();
  await press('Settings', 'tab');
  files.offer(copy);
  await press('Restore a copy');
  shows('Deleted since, and coming back on every device');
  shows('• The recipe Flan');
});

test('a second restore takes the room of the first one’s snapshot', async () => {
  const copy = await saveBackup({ recipes: [recipe(1, { steps: 'x'.repeat(9000) })] });
  await restore(copy);
  disk.capacity = disk.used() + 2000;
  await restore(copy);
  await press('Delete and continue');
  expect(screen.queryByText(/no room/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Undo the restore' })).toBeOnTheScreen();
});

test('a damaged or oversized copy changes nothing', async () => {
  const copy = await saveBackup();
  const before = new Map(disk.values);
  files.offer(copy.slice(0, -9));
  await press('Restore a copy');
  shows(/cut short/);
  files.offer(copy.padEnd(20_000_001));
  await press('Choose another file');
  shows(/at most 20 MB/);
  expect(disk.values).toEqual(before);
});

test('a family that cannot be read is restored from a copy', async () => {
  const copy = await saveBackup();
  disk.values.set('fcc/family', 'rubble');
  await restartApp();
  await restore(copy);
  shows('The Testers');
  expect(screen.queryByText(/could not be/)).toBeNull();
});
