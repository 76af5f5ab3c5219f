import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { openApp, openKitchen, pass, press } from '../../test/app';
import { SHEETS } from './screens';

test('a hidden tab draws nothing, and is up to date as soon as it shows again', async () => {
  await openApp({ now: '2027-06-15T23:58' });
  await press('Settings', 'tab');
  await pass(3 * 60_000);
  expect(screen.getByText('Tuesday 15 June', { includeHiddenElements: true })).toBeTruthy();

  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
  expect(screen.getByText('Wednesday 16 June')).toBeOnTheScreen();
});

test('the editor is loaded while the first screen is being read', async () => {
  const load = jest.spyOn(SHEETS, 'EventEditor');
  await openApp();
  expect(load).not.toHaveBeenCalled();
  await pass(3000);
  expect(load).toHaveBeenCalledTimes(1);
  load.mockRestore();
});

test('a tab keeps its half-typed text while it sleeps', async () => {
  await openKitchen('Shopping');
  fireEvent.changeText(screen.getByLabelText('Add an item'), 'Oat mi');
  await press('Today', 'tab');
  await press('Shopping', 'tab');
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Oat mi');
});

test('a tab scrolls back to where it was, since iOS makes its views anew', async () => {
  const { scrollTo, getScrollResponder } = ScrollView.prototype;
  getScrollResponder.mockReturnThis();
  await openApp();
  await press('Settings', 'tab');
  const contentOffset = { x: 0, y: 320 };
  fireEvent.scroll(screen.getByRole('heading', { name: 'Settings' }), {
    nativeEvent: { contentOffset },
  });
  await press('Today', 'tab');
  expect(scrollTo).not.toHaveBeenCalled();

  await press('Settings', 'tab');
  expect(scrollTo.mock.calls).toEqual([[{ ...contentOffset, animated: false }]]);
});
