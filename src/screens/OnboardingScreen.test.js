import { act, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { openApp, press, restartApp, setAppState, type } from '../../test/app';
import { device, isIos } from '../../test/device';
import { disk } from '../../test/disk';
import { calendar, storedEvent } from '../../test/household';

const calendars = [calendar('own', 'Personal', { isPrimary: true }), calendar('work', 'Work')];

async function reachPermissions(options) {
  device.access = { event: 'undetermined', reminder: 'undetermined' };
  await openApp({ stored: null, calendars, ...options });
  type('Family name', '  The   Parkers ');
  await press('Continue');
  type('Name', 'Maya');
  await press('Continue');
}

async function grantAccess() {
  await press('Allow calendar access');
  if (isIos) await press('Allow reminders access');
}

test('check 1: onboarding with one member leads to an empty Today', async () => {
  await reachPermissions();
  await grantAccess();
  expect(disk.records('family')).toEqual([]);
  await press('Finish');

  expect(screen.getByText('Nothing planned today')).toBeOnTheScreen();
  expect(disk.records('family')).toMatchObject([{ name: 'The Parkers' }]);
  expect(disk.records('members')).toMatchObject([{ name: 'Maya', calendarIds: ['own'] }]);

  await restartApp();
  expect(screen.getByText('Nothing planned today')).toBeOnTheScreen();
});

test('clashes in the default calendar are flagged at once, and a work calendar stays off', async () => {
  await reachPermissions({
    events: [
      storedEvent('Dentist', '2027-06-15T10:00', '2027-06-15T11:00', { calendarId: 'own' }),
      storedEvent('Call', '2027-06-15T10:30', '2027-06-15T11:30', { calendarId: 'own' }),
      storedEvent('Layoffs', '2027-06-15T14:00', '2027-06-15T15:00', { calendarId: 'work' }),
    ],
  });
  await grantAccess();
  expect(device.calls.map(([name]) => name)).not.toContain('listEvents');
  await press('Finish');

  expect(screen.getAllByTestId('conflict-mark')).toHaveLength(2);
  expect(screen.queryByText('Layoffs')).toBeNull();
});

test('a refusal is explained, and access granted later is picked up', async () => {
  device.answers = { event: 'denied', reminder: 'denied' };
  await reachPermissions();
  await press('Allow calendar access');
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Continue without it');
  if (isIos) {
    await press('Allow reminders access');
    await press('Continue without it');
  }
  await press('Finish');
  expect(screen.getByText('Calendar access is needed')).toBeOnTheScreen();

  device.access.event = 'granted';
  await setAppState('active');
  expect(screen.getByText('No calendar is shown yet.')).toBeOnTheScreen();
});

test('a calendar can be created where none is writable', async () => {
  await reachPermissions({
    calendars: [calendar('days', 'Holidays', { allowsModifications: false })],
  });
  await grantAccess();
  expect(screen.getByText(/No calendar here can take new events/)).toBeOnTheScreen();
  type('New calendar', 'Family');
  await press('Create');
  await press('Finish');

  const created = device.calendars.find(({ title }) => title === 'Family');
  expect(disk.records('settings')[0].shownCalendarIds).toEqual([created.id]);
});

test.each([
  ['  ', 'The family name cannot be empty.'],
  ['x'.repeat(41), 'The family name can have at most 40 characters.'],
])('the family name %p is refused', async (name, message) => {
  await openApp({ stored: null });
  type('Family name', name);
  await press('Continue');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('Android’s Back leads to the step before, and leaves the app only from the first', async () => {
  const handlers = new Set();
  const listening = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((name, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  const isHandled = () => act(async () => [...handlers].reverse().some((handler) => handler()));

  await reachPermissions();
  expect(await isHandled()).toBe(true);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
  expect(await isHandled()).toBe(true);
  expect(screen.getByText('Welcome')).toBeOnTheScreen();
  expect(await isHandled()).toBe(false);
  listening.mockRestore();
});

test('a whole family is entered on the members’ step, and the calendar choices survive Back', async () => {
  device.access = { event: 'undetermined', reminder: 'undetermined' };
  await openApp({ stored: null, calendars });
  type('Family name', 'The Parkers');
  await press('Continue');
  for (const name of ['Maya', 'Tom', 'Rex', 'Zoe', 'Leo', 'Lily', ' zoë']) {
    type('Name', name);
    if (name === 'Leo') await press(/^Child/, 'switch');
    await press('Add another');
  }
  expect(screen.getByText(/Zoe is already in the family/)).toBeOnTheScreen();
  type('Name', '');
  await press('Remove Rex');
  await press('Continue');
  await grantAccess();

  await press(/^Work/, 'checkbox');
  await press('Work belongs to Tom', 'checkbox');
  await press('Back');
  await press(/^Allow/);
  await press('Finish');
  expect(disk.records('settings')[0].shownCalendarIds).toEqual(['own', 'work']);
  expect(disk.records('members')).toMatchObject([
    { name: 'Maya', calendarIds: ['own'] },
    { name: 'Tom', calendarIds: ['work'] },
    { name: 'Zoe', isChild: false },
    { name: 'Leo', isChild: true },
    { name: 'Lily' },
  ]);
  expect(new Set(disk.records('members').map(({ color }) => color)).size).toBe(5);
});
