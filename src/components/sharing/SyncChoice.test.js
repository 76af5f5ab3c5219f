import { screen } from '@testing-library/react-native';
import { openApp, press } from '../../../test/app';
import { device } from '../../../test/device';

test('the Family screen says that nobody is heard, and that carriers had to stay', async () => {
  await openApp();
  await press('Settings', 'tab');
  await press(/^Family/);
  await press(/^Sync through Home/);
  await press('Use this calendar');
  expect(screen.getByText(/^Nothing is heard from another device yet/)).toBeOnTheScreen();

  device.calendars = device.calendars.map((one) => ({ ...one, allowsModifications: false }));
  await press('Stop syncing');
  await press('Stop');
  expect(screen.queryByText(/^Nothing is heard/)).toBeNull();
  expect(screen.getByText(/^Syncing has stopped, but/)).toBeOnTheScreen();
});
