import { screen, within } from '@testing-library/react-native';
import { openApp, press } from '../../test/app';
import { disk } from '../../test/disk';
import { storedTasks } from '../../test/routines';

const storedCleo = () => disk.records('members').find(({ id }) => id === 'cleo');

async function editCleo() {
  await openApp({ stored: { routineTasks: storedTasks('cleo', ['Wash', 'Dress']) } });
  await press('Settings', 'tab');
  await press(/^Family/);
  await press(/^Cleo/);
}

test('a picture takes the place of the initial, and can be taken away again', async () => {
  const shows = (text) =>
    within(screen.getByRole('button', { name: /^Cleo/ })).queryByText(text, {
      includeHiddenElements: true,
    }) !== null;
  await editCleo();
  await press('Fox', 'radio');
  await press('Save');
  expect(storedCleo().picture).toBe('🦊');
  expect([shows('🦊'), shows('C')]).toEqual([true, false]);

  await press(/^Cleo/);
  await press('No picture', 'radio');
  await press('Save');
  expect(storedCleo().picture).toBeNull();
  expect([shows('🦊'), shows('C')]).toEqual([false, true]);
});

test('turning Child off says that the tasks will be hidden, and keeps them', async () => {
  await editCleo();
  await press(/^Child/, 'switch');
  expect(
    screen.getByText('Their 2 routine tasks will be hidden while this is off'),
  ).toBeOnTheScreen();
  await press('Save');
  expect(disk.records('routineTasks').map(({ title }) => title)).toEqual(['Wash', 'Dress']);
});
