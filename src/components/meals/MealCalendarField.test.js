import { screen } from '@testing-library/react-native';
import { openApp, press } from '../../../test/app';
import { device } from '../../../test/device';
import { disk } from '../../../test/disk';
import { KITCHEN } from '../../../test/kitchen';

const SOUP = { id: '2027-06-16:dinner', date: '2027-06-16', slot: 'dinner', text: 'Soup' };

test.each([
  ['Cancel', ['Soup'], 'home'],
  ['Leave them', ['Soup'], null],
  ['Remove them', [], null],
])('choosing None asks about the meals that others may share: %s', async (answer, titles, id) => {
  await openApp({ stored: { family: KITCHEN.family, mealPlan: [SOUP] } });
  await press('Settings', 'tab');
  await press('None', 'radio');
  expect(screen.getByText('Remove the meals from “Home”?')).toBeOnTheScreen();
  await press(answer);
  expect(device.events.map(({ title }) => title)).toEqual(titles);
  expect(disk.records('family')).toMatchObject([{ mealCalendarId: id }]);
});
