import { screen } from '@testing-library/react-native';
import { openApp, pick, press } from '../../test/app';
import { disk } from '../../test/disk';
import { files } from '../../test/files';
import { dinner } from '../../test/invitations';

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const mealPlan = [dinner(10, 'Soup'), dinner(11, 'Pie'), dinner(14, 'Rice')];

async function fillUp() {
  await openApp({ stored: { mealPlan } });
  await press('Settings', 'tab');
  disk.capacity = disk.used();
  await press('Dark', 'radio');
  await press('Today', 'tab');
  await press('Make room');
}

test('a full disk offers to save a copy and clear, after which the waiting edit is saved', async () => {
  await fillUp();
  await pick('Clear what is older than', '2027-06-14T00:00');
  shows(/removes 2 planned meals/);
  await press('Save a copy and clear');
  await press('Yes, clear');

  expect(JSON.parse(files.shared[0]).records).toMatchObject({
    mealPlan,
    settings: [{ theme: 'dark' }],
  });
  expect(disk.records('mealPlan')).toEqual([mealPlan[2]]);
  expect(disk.records('settings')).toMatchObject([{ theme: 'dark' }]);
  expect(screen.queryByText(/Not saved/)).toBeNull();
});

test('nothing is cleared if the copy was not saved, or from today on', async () => {
  await fillUp();
  await pick('Clear what is older than', '2027-06-16T00:00');
  expect(screen.getByRole('button', { name: 'Save a copy and clear' })).toBeDisabled();
  await pick('Clear what is older than', '2027-06-15T00:00');
  await press('Save a copy and clear');
  await press('Cancel');
  expect(disk.records('mealPlan')).toEqual(mealPlan);
});
