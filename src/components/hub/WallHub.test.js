import { fireEvent, screen } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openApp, openKitchen, openWeek, pass, press, setAppState, type } from '../../../test/app';
import { isIos } from '../../../test/device';
import { disk } from '../../../test/disk';
import { hubRecords } from '../../../test/household';
import { KITCHEN, recipe } from '../../../test/kitchen';

/** The screen's level, and on Android the window's override of it. */
let system;
let override;
const level = () => override ?? system;

beforeEach(() => {
  [system, override] = [0.8, null];
  Brightness.getSystemBrightnessModeAsync.mockResolvedValue(
    Brightness.BrightnessMode[isIos ? 'UNKNOWN' : 'MANUAL'],
  );
  Brightness.getBrightnessAsync.mockImplementation(async () => level());
  Brightness.setBrightnessAsync.mockImplementation(async (value) =>
    isIos ? (system = value) : (override = value),
  );
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => (override = null));
});

// By now the app is unmounted, in whatever state the test left it.
afterEach(async () => {
  await pass();
  expect([system, override]).toEqual([0.8, null]);
});

const openHub = (options) => openApp({ stored: hubRecords(), ...options });
const cover = () => screen.queryByRole('button', { name: 'Wake the screen' });

test('check 9: untouched for the delay, the screen dims to 30%, and a touch restores it', async () => {
  await openHub();
  await pass(29_000);
  expect(level()).toBe(0.8);
  await pass(1000);
  expect(level()).toBeCloseTo(0.24);
  await press('Wake the screen');
  expect(level()).toBe(0.8);
  await pass(350);
  expect(cover()).toBeNull();
});

test('touches and typing in a sheet put the dimming off', async () => {
  await openHub();
  await press('Add event');
  for (const input of ['touchStart', 'change']) {
    await pass(20_000);
    fireEvent(screen.getByLabelText('Title'), input, { nativeEvent: {} });
  }
  await pass(20_000);
  expect(level()).toBe(0.8);
  await pass(10_000);
  expect(level()).toBeCloseTo(0.24);
});

test('leaving the foreground restores the brightness and lets the screen sleep', async () => {
  await openHub();
  await pass(30_000);
  await setAppState('inactive');
  expect(level()).toBe(0.8);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  await setAppState('active');
  expect(level()).toBe(0.8);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
});

test('a touch while dimming is still under way leaves the screen bright', async () => {
  Brightness.getBrightnessAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 500, level())),
  );
  await openHub();
  await pass(30_000);
  await press('Wake the screen');
  await pass(1000);
  expect(Brightness.setBrightnessAsync).toHaveBeenCalled();
  expect(level()).toBe(0.8);
});

test.each([
  [
    'adaptive',
    () =>
      Brightness.getSystemBrightnessModeAsync.mockResolvedValue(
        Brightness.BrightnessMode.AUTOMATIC,
      ),
  ],
  ['refused', () => Brightness.getBrightnessAsync.mockRejectedValue(new Error('No activity'))],
])('where the brightness is %s, an overlay dims', async (name, arrange) => {
  arrange();
  await openHub();
  await pass(30_000);
  await pass();
  expect(cover()).toHaveStyle({ backgroundColor: 'rgba(0, 0, 0, 0.7)' });
  expect(Brightness.setBrightnessAsync).not.toHaveBeenCalled();
});

test('hub mode is off at first, and holds the screen on only while it is on', async () => {
  await openApp();
  await press('Settings', 'tab');
  await pass(600_000);
  expect(cover()).toBeNull();
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  await press(/^Wall hub mode/, 'switch');
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('wall-hub');
  await press(/^Wall hub mode/, 'switch');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('wall-hub');
});

test('check 10: at night a tap wakes the hub for two minutes, and morning ends the night', async () => {
  await openHub({ now: '2027-06-15T21:05' });
  expect(screen.getByTestId('night-screen')).toHaveAccessibleName('21:05, Tuesday 15 June');
  await press('Wake the screen');
  await pass(119_000);
  expect(screen.queryByTestId('night-screen')).toBeNull();
  await pass(1000);
  expect(screen.getByTestId('night-screen')).toBeOnTheScreen();

  jest.setSystemTime(new Date('2027-06-16T06:59:30'));
  await pass(60_000);
  expect(screen.queryByTestId('night-screen')).toBeNull();
});

test('a hub that is switched on at night stays awake for two minutes', async () => {
  await openApp({ now: '2027-06-15T23:00' });
  await press('Settings', 'tab');
  await press(/^Wall hub mode/, 'switch');
  await pass(119_000);
  expect(screen.queryByTestId('night-screen')).toBeNull();
  await pass(1000);
  expect(screen.getByTestId('night-screen')).toBeOnTheScreen();
});

test('an idle hub goes back to the current week', async () => {
  await openHub();
  await openWeek();
  await press('Next week');
  await pass(30_000);
  expect(screen.getByRole('heading', { name: '14 – 20 June' })).toBeOnTheScreen();
});

test('an idle hub leaves Settings and its sheets for Today', async () => {
  await openHub();
  await press('Settings', 'tab');
  await press(/^Calendars/);
  await pass(30_000);
  await pass(1000);
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('an idle hub keeps a form that is open over Settings', async () => {
  await openHub();
  await press('Settings', 'tab');
  await press(/^Family/);
  await press('Add member');
  type('Name', 'El');
  await pass(30_000);
  await pass(1000);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('El');
});

describe('left alone', () => {
  async function goIdle() {
    await pass(30_000);
    await pass(1000);
  }
  const isShown = (name) => screen.queryByRole('tab', { name, selected: true }) !== null;

  test.each([
    ['Shopping', 'Today'],
    ['Meals', 'Today'],
    ['Routines', 'Routines'],
  ])('the wall goes from %s to %s', async (from, to) => {
    await openHub();
    await press(from, 'tab');
    await goIdle();
    expect(isShown(to)).toBe(true);
  });

  test('the wall cancels a question, and closes the unchanged form under it', async () => {
    await openHub();
    await press('Settings', 'tab');
    await press(/^Family/);
    await press(/^Cleo/);
    await press('Delete member');
    await goIdle();
    expect(isShown('Today')).toBe(true);
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
    expect(disk.records('members').filter(({ deleted }) => deleted)).toEqual([]);
  });

  test('the wall keeps a changed form, even one that was asked about', async () => {
    await openHub();
    await press('Add event');
    type('Title', 'Swi');
    await press('Close');
    await goIdle();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Swi');
  });

  test('the wall keeps a half-typed item', async () => {
    await openKitchen('Shopping', {
      ...hubRecords(),
      settings: [{ ...KITCHEN.settings[0], hubMode: true }],
    });
    type('Add an item', 'Mil');
    await goIdle();
    expect(isShown('Shopping')).toBe(true);
  });

  test('the wall keeps an open recipe', async () => {
    await openKitchen('Meals', { ...hubRecords(), recipes: [recipe('Toast', ['Bread'])] });
    await press('Recipes');
    await press(/^Toast/);
    await goIdle();
    expect(screen.getByRole('button', { name: 'Add ingredients to shopping' })).toBeOnTheScreen();
  });
});
