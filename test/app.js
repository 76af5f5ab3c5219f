// Runs the whole app, or only its store, against the stand-ins and a fake clock.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import App from '../App';
import { loadRequested } from '../src/redux/records/storageSlice';
import { createAppStore } from '../src/redux/store';
import { appStateListeners, device, isIos } from './device';
import { disk } from './disk';
import { CALENDARS, FAMILY } from './household';
import { KITCHEN } from './kitchen';

export const TABLET = { width: 1180, height: 820 };
export const PHONE = { width: 390, height: 844 };

/** Lets `ms` pass, with everything that it sets off. */
export const pass = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Fills the device with the test family. `stored` adds or replaces record types; null is none. */
function prepare({ now = '2027-06-15T09:00', stored = {}, calendars = CALENDARS, events = [] }) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllTimers();
  if (stored) disk.fill({ ...FAMILY, ...stored });
  device.calendars = [...calendars];
  device.events = [...events];
}

/** A loaded store on what the device holds now, as after a restart. */
export async function reopenStore() {
  const store = createAppStore();
  store.dispatch(loadRequested());
  await pass();
  return store;
}

export function openStore(options = {}) {
  prepare(options);
  return reopenStore();
}

export async function restartApp() {
  screen.unmount();
  render(<App />);
  await pass();
}

export async function openApp({ size = TABLET, ...options } = {}) {
  prepare(options);
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
  render(<App />);
  await pass();
}

/** Presses the control with this accessible name. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

/** Opens a tab on the test kitchen, with its lists where the platform keeps them. */
export async function openKitchen(tab, { reminders = [], ...changed } = {}) {
  const { calendars, ...stored } = { ...KITCHEN, ...changed };
  if (isIos) device.reminders = reminders;
  await openApp(isIos ? { stored, calendars } : { stored: { ...stored, calendars, reminders } });
  await press(tab, 'tab');
}

/** Opens the Week and gives its board a size, as a phone's layout would. */
export async function openWeek() {
  await press('Week', 'tab');
  const { width, height } = Dimensions.get('window');
  const layout = { width: width - 24, height: height - 140 };
  fireEvent(screen.getByTestId('week-board'), 'layout', { nativeEvent: { layout } });
  await pass();
  await pass();
}

/** The props of the platform's own picker for a field. On Android this opens it. */
export function pickerOf(label) {
  const input = screen.getByLabelText(label);
  if (!isIos) fireEvent.press(input);
  return isIos ? input.props : DateTimePickerAndroid.open.mock.lastCall[0];
}

/** Picks a date or a time, given as local "yyyy-MM-ddTHH:mm". */
export async function pick(label, moment) {
  const picker = pickerOf(label);
  await act(async () => picker.onValueChange({}, new Date(moment)));
  await pass();
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Tells the app that it is now "active" or in the "background". */
export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
  await pass();
}
