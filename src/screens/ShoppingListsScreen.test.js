import { screen } from '@testing-library/react-native';
import { openKitchen, press, type } from '../../test/app';
import { isIos } from '../../test/device';
import { disk } from '../../test/disk';
import { reminder } from '../../test/kitchen';

const onBuiltInStore = isIos ? test.skip : test;
const EDIT = 'Rename or delete Groceries';

beforeEach(async () => {
  await openKitchen('Shopping', { reminders: [reminder('Milk')] });
  await press('Lists');
});

test('a second list of the same name is refused', async () => {
  type('New list', ' groceries');
  await press('Create');
  expect(screen.getByText('“Groceries” already exists. Choose another name.')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { name: /groceries/i })).toHaveLength(1);
});

test('Today’s card opens the list whose items it shows', async () => {
  type('New list', 'Hardware');
  await press('Create');
  await press('Close');
  expect(screen.getByRole('radio', { name: 'Hardware' })).toBeChecked();
  await press('Today', 'tab');
  await press('Shopping: Milk');
  expect(screen.getByRole('radio', { name: 'Groceries' })).toBeChecked();
});

test('the device’s own lists are left to Reminders', () => {
  expect(screen.queryAllByRole('button', { name: EDIT })).toHaveLength(isIos ? 0 : 1);
});

onBuiltInStore('a built-in list is renamed, and keeps its items', async () => {
  await press(EDIT);
  type('Name', 'Food');
  await press('Save');
  await press('Close');
  expect(screen.getByRole('radio', { name: 'Food' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeOnTheScreen();
});

onBuiltInStore('a built-in list is deleted with its items, after a question', async () => {
  await press(EDIT);
  await press('Delete list');
  expect(disk.records('reminders')).toHaveLength(1);
  await press('Delete');
  expect(disk.records('reminders')).toEqual([]);
  expect(disk.records('settings')).toMatchObject([{ linkedListIds: [] }]);
  expect(screen.queryByRole('checkbox', { name: 'Groceries' })).toBeNull();
});

test('an item’s Undo goes when the lists open, where its list could be deleted', async () => {
  for (const name of ['Close', 'Edit Milk', 'Delete item']) await press(name);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await press('Lists');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
