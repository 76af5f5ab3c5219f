// The whole app with what only a phone has: permissions, and calendars that other apps fill.
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, openWeek, pass, press, setAppState } from '../../test/app';
import { device, isIos } from '../../test/device';
import { CALENDARS, storedEvent } from '../../test/household';
import { MINUTE } from '../utils/days';

const event = (title, fields) => storedEvent(title, '2027-06-15T15:00', '2027-06-15T16:00', fields);
const withAnas = (fields) =>
  CALENDARS.map((one) => (one.id === 'ana-calendar' ? { ...one, ...fields } : one));
const isShown = (text) => screen.queryAllByText(text).length > 0;
const button = (name) => screen.queryByRole('button', { name });

async function whileAway(change) {
  await setAppState('background');
  change();
  await setAppState('active');
}

describe('calendar access', () => {
  const CARD = 'Calendar access is needed';

  async function refuseOnce() {
    device.access.event = 'undetermined';
    device.answers.event = 'denied';
    await openApp({ events: [event('Dentist')] });
    await press('Allow access');
  }

  test('refused for good, it leads to the system’s settings', async () => {
    await refuseOnce();
    if (!isIos) await press('Allow access');
    expect(button('Allow access')).toBeNull();
    await press('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(device.calls.map(([name]) => name)).not.toContain('listEvents');
  });

  if (!isIos) {
    test('refused once, it can be asked for again', async () => {
      await refuseOnce();
      device.answers.event = 'granted';
      await press('Allow access');
      expect([isShown(CARD), isShown('Dentist')]).toEqual([false, true]);
    });
  }

  test('revoked, the events go; restored, they are back with their members', async () => {
    await openApp({ events: [event('Dentist')] });
    await whileAway(() => (device.access.event = 'denied'));
    expect([isShown(CARD), isShown('Dentist')]).toEqual([true, false]);
    await whileAway(() => (device.access.event = 'granted'));
    await openWeek();
    expect(button(/^Dentist.*Ana/)).toBeOnTheScreen();
  });
});

describe('what cannot be read costs only itself', () => {
  const both = () => [event('Dentist'), event('Gym', { calendarId: 'ben-calendar' })];

  test('a calendar is named and keeps its last events, while the others move on', async () => {
    await openApp({ events: both() });
    const odd = event('Odd', { recurrenceRule: { frequency: 'weekly', isMalformed: true } });
    device.events.push(odd, event('Party', { calendarId: 'home' }));
    if (isIos) device.refuses = (name, start, end, id) => id === 'ana-calendar';
    await pass(MINUTE);
    expect(screen.getByRole('alert')).toHaveTextContent(/^“Ana’s calendar” could not be read/);
    expect(['Dentist', 'Gym', 'Party'].map(isShown)).toEqual([true, true, true]);

    Object.assign(device, { events: both(), refuses: () => false });
    await press('Try again');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an event is left out, with a notice', async () => {
    await openApp({ events: [...both(), event('Broken', { lacksDate: true })] });
    expect(screen.getByRole('alert')).toHaveTextContent(/^An event in “Ana’s calendar” could not/);
    expect(['Dentist', 'Gym', 'Broken'].map(isShown)).toEqual([true, true, false]);
  });

  test('a meeting whose RSVP cannot be had is shown, with a notice', async () => {
    device.refuses = (name) => name === 'getAttendees';
    await openApp({ events: [event('Review', { reply: 'declined' })] });
    expect(screen.getByRole('alert')).toHaveTextContent(/may be declined.*refused getAttendees/);
    expect(isShown('Review')).toBe(true);
    device.refuses = () => false;
    await press('Try again');
    expect([isShown('Review'), screen.queryByRole('alert')]).toEqual([false, null]);
  });
});

test('a meeting declined in another app is gone on return, and its conflict too', async () => {
  const review = (reply) => event('Review', { reply });
  await openApp({ events: [event('School run'), review('accepted')] });
  expect(screen.getAllByTestId('conflict-mark')).toHaveLength(2);
  await whileAway(() => (device.events = [event('School run'), review('declined')]));
  expect(['School run', 'Review'].map(isShown)).toEqual([true, false]);
  expect(screen.queryByTestId('conflict-mark')).toBeNull();
});

test('an event in a read-only calendar takes members, but is never written to', async () => {
  const events = [event('Term ends')];
  await openApp({ calendars: withAnas({ allowsModifications: false }), events });
  await openWeek();
  await press(/^Term ends/);
  expect(button(/^Delete/)).toBeNull();
  await press('Cleo', 'checkbox');
  await press('Save');
  await pass(1000);
  expect(screen.getAllByRole('button', { name: /^Term ends.*Cleo/ })[0]).toBeOnTheScreen();
  expect(device.events).toEqual(events);
});

if (!isIos) {
  test.each(['isVisible', 'isSynced'])(
    'a calendar without %s is named until it is turned on',
    async (flag) => {
      await openApp({ calendars: withAnas({ [flag]: false }), events: [event('Dentist')] });
      expect(screen.getByRole('alert')).toHaveTextContent(/^“Ana’s calendar” is turned off/);
      await whileAway(() => (device.calendars = CALENDARS));
      expect([isShown('Dentist'), screen.queryByRole('alert')]).toEqual([true, null]);
    },
  );
}

test('resumed in another zone, times follow and an all-day event keeps its date', async () => {
  const birthday = storedEvent('Birthday', '2020-06-15T00:00Z', '2020-06-16T00:00Z', {
    allDay: true,
    recurrenceRule: { frequency: 'yearly' },
  });
  await openApp({ events: [event('Dentist'), birthday] });
  await openWeek();
  expect(button(/^Dentist, Tue 15 Jun, 15:00/)).toBeOnTheScreen();
  await whileAway(() => setTimeZone('Pacific/Auckland'));
  expect(button(/^Dentist, Wed 16 Jun, 2:00/)).toBeOnTheScreen();
  expect(button(/^Birthday, Tue 15 Jun,/)).toBeOnTheScreen();
});
