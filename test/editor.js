import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, openWeek, pass, press } from './app';
import { device } from './device';

/** Opens the app on the Week, and presses the first button with this name there. */
export async function openEditor(name, options) {
  await openApp(options);
  await openWeek();
  await openEvent(name);
}

/** An event of several members can be drawn once for each. */
export async function openEvent(name) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await pass(1000);
}

/** Presses buttons in turn, such as Save and the answer to its question, and lets each finish. */
export async function answer(...names) {
  for (const name of names) {
    await press(name);
    await pass(1000);
  }
}

export const save = (...answers) => answer('Save', ...answers);

/** The fields of each update that reached the device's store. */
export const sentUpdates = () =>
  device.calls.filter(([name]) => name === 'event.update').map(([, fields]) => fields);

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
