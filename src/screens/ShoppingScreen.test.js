import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openKitchen, pass, press, restartApp, setAppState, type } from '../../test/app';
import { device, isIos } from '../../test/device';
import { disk } from '../../test/disk';
import { CALENDARS, FAMILY } from '../../test/household';
import { KITCHEN, list, recipe, reminder } from '../../test/kitchen';
import { TOAST_MS } from '../config/messages';

const onIos = isIos ? test : test.skip;

/** Reminders on iOS, and the built-in store on Android. */
const held = () => (isIos ? device.reminders : disk.records('reminders'));
const box = (name) => screen.getByRole('checkbox', { name });

async function add(title) {
  type('Add an item', title);
  await press('Add');
}

test('check 6: an added item that is checked off is completed in the store', async () => {
  await openKitchen('Shopping');
  expect(screen.getByText('List is empty')).toBeOnTheScreen();
  expect(screen.queryAllByText('This list stays on this device.')).toHaveLength(isIos ? 0 : 1);
  await add('x'.repeat(201));
  expect(screen.getByText('An item can have at most 200 characters.')).toBeOnTheScreen();
  await add(' milk ');
  await press('milk', 'checkbox');
  expect(held()).toMatchObject([{ title: 'milk', notes: '[dairy]', completed: true }]);
});

test('check 12: with the helpers off, nothing is suggested and adding works', async () => {
  await openKitchen('Shopping', { settings: [{ ...KITCHEN.settings[0], aiEnabled: false }] });
  expect(screen.queryByText('Paste note')).toBeNull();
  await add('milk');
  expect(held()).toMatchObject([{ title: 'milk', notes: '[other]' }]);
});

test('a change of category or of amount keeps the rest of the reminder', async () => {
  const fields = { notes: 'the big bag\nnot smoked', dueDate: '2027-06-18T10:00:00.000Z' };
  await openKitchen('Shopping', { reminders: [reminder('Prawns', fields)] });
  await press('Edit Prawns');
  await press('Frozen', 'radio');
  await press('Save');
  expect(held()).toMatchObject([{ ...fields, notes: `[frozen] ${fields.notes}` }]);
  await press('Edit Prawns');
  type('Amount or note', '250 g');
  await press('Save');
  expect(held()).toMatchObject([{ ...fields, notes: '[frozen] 250 g' }]);
  expect(box('Prawns, 250 g')).toBeOnTheScreen();
});

describe('a deleted item', () => {
  const MILK = reminder('Milk', {
    alarms: [{ relativeOffset: -10 }],
    recurrenceRule: { frequency: 'weekly' },
  });
  const letUndoLapse = () => pass(TOAST_MS + 1000);

  async function deleteMilk() {
    await press('Edit Milk');
    await press('Delete item');
    expect(screen.queryByText('Milk')).toBeNull();
  }

  beforeEach(async () => {
    await openKitchen('Shopping', { reminders: [MILK] });
    await deleteMilk();
  });

  test('comes back whole with Undo, alarm and repeat rule included', async () => {
    await press('Undo');
    await letUndoLapse();
    expect(box('Milk')).toBeOnTheScreen();
    expect(held()).toEqual([MILK]);
  });

  test('leaves its list only when its latest Undo has lapsed', async () => {
    await pass(TOAST_MS - 2000);
    await press('Undo');
    await deleteMilk();
    await pass(TOAST_MS - 2000);
    expect(held()).toEqual([MILK]);
    await letUndoLapse();
    expect(held()).toEqual([]);
    expect(disk.records('deletedItems')).toEqual([]);
  });

  test('leaves its list at a restart that comes sooner', async () => {
    jest.clearAllTimers();
    await restartApp();
    expect(held()).toEqual([]);
    expect(disk.records('deletedItems')).toEqual([]);
  });

  onIos('comes back, with the cause, if the store refuses', async () => {
    device.refuses = (name) => name === 'reminder.delete';
    await letUndoLapse();
    expect(box('Milk')).toBeOnTheScreen();
    expect(screen.getByText(/^An item could not be deleted.*refused/)).toBeOnTheScreen();
  });
});

describe('a swipe', () => {
  async function swipe(name, distance, state = State.END) {
    fireEvent(box(name), 'startShouldSetResponderCapture');
    const at = { translationX: -distance, velocityX: 0 };
    const events = [{ ...at, state: State.ACTIVE }, at, { ...at, state }];
    await act(async () => fireGestureHandler(getByGestureTestId('swipe'), events));
    await pass();
  }

  const ITEMS = ['Eggs', 'Jam', 'Milk'].map((title) => reminder(title));
  beforeEach(() => openKitchen('Shopping', { reminders: ITEMS }));

  test('deletes nothing if it is short or the system cancels it', async () => {
    await swipe('Milk', 60);
    await swipe('Milk', 200, State.CANCELLED);
    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  test('shares its Undo with those just before it', async () => {
    await swipe('Milk', 200);
    await pass(TOAST_MS - 2000);
    await swipe('Eggs', 200);
    await pass(TOAST_MS - 2000);
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
    expect(screen.getByText('Deleted “Milk” and “Eggs”')).toBeOnTheScreen();
    await press('Undo');
    await pass(TOAST_MS);
    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
    expect(held()).toEqual(ITEMS);
  });

  test('has an Undo of its own once the earlier one has lapsed', async () => {
    await swipe('Milk', 200);
    await pass(TOAST_MS + 1000);
    await swipe('Eggs', 200);
    expect(screen.getByText('Deleted “Eggs”')).toBeOnTheScreen();
    await press('Undo');
    expect(box('Eggs')).toBeOnTheScreen();
    expect(held()).toEqual(ITEMS.slice(0, 2));
  });
});

test('a row mounts few components, and a check-off redraws only its checkbox', async () => {
  const reminders = Array.from({ length: 12 }, (_, index) => reminder(`Item ${index}`));
  await openKitchen('Shopping', { reminders });
  const components = () => screen.UNSAFE_root.findAll(() => true);
  const propsBefore = new Map(components().map((one) => [one, one.props]));
  await press('Item 3', 'checkbox');
  const redrawn = components().filter((one) => propsBefore.get(one) !== one.props);
  expect(box('Item 3')).toBeChecked();
  expect(redrawn.length).toBeLessThanOrEqual(16);

  await add('Item 12');
  expect(box('Item 12')).toBeOnTheScreen();
  expect(components().length - propsBefore.size).toBeLessThanOrEqual(50);
});

test('half-typed text outlasts a visit to another tab, and the list is up to date', async () => {
  await openKitchen('Shopping');
  type('Add an item', 'Oat m');
  await press('Meals', 'tab');
  await press('Recipes');
  await press(/^Pancakes/);
  await press('Add ingredients to shopping');
  await press('Close');
  await press('Close');
  await press('Shopping', 'tab');
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Oat m');
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

test('the chosen list outlasts a restart, and Paste note names it', async () => {
  await openKitchen('Shopping', {
    calendars: [...KITCHEN.calendars, list('market', 'Market')],
    settings: [{ ...KITCHEN.settings[0], linkedListIds: ['groceries', 'market'] }],
  });
  await press('Market', 'radio');
  await restartApp();
  await press('Shopping', 'tab');
  await press('Paste note');
  expect(screen.getByText(/The ticked rows go to “Market”/)).toBeOnTheScreen();
  type('Note', 'can you get leeks');
  await pass();
  await press('Add 1 item');
  expect(held()).toMatchObject([{ title: 'leeks', calendarId: 'market' }]);
});

test('a favourite follows its item to another category', async () => {
  await openKitchen('Shopping', { reminders: [reminder('Milk', { notes: '[dairy]' })] });
  await press('Star Milk');
  await press('Edit Milk');
  await press('Drinks', 'radio');
  await press('Save');
  await press('Milk', 'checkbox');
  await press('Add Milk');
  expect(held()).toMatchObject([{ completed: true }, { title: 'Milk', notes: '[drinks]' }]);
});

test('Delete all removes the checked items alone, from the built-in store in one write', async () => {
  const checked = ['Jam', 'Oats', 'Rice'].map((title) => reminder(title, { completed: true }));
  await openKitchen('Shopping', { reminders: [reminder('Milk'), ...checked] });
  await press('Delete all');
  const write = jest.spyOn(AsyncStorage, 'setItem');
  await press('Delete');
  expect(held()).toEqual([reminder('Milk')]);
  expect(screen.getAllByRole('checkbox')).toEqual([box('Milk')]);
  expect(write).toHaveBeenCalledTimes(isIos ? 0 : 1);
  write.mockRestore();
});

test('only Reminders needs a permission, and revoking it keeps the link', async () => {
  await openKitchen('Shopping', { reminders: [reminder('Milk')] });
  device.access.reminder = 'denied';
  await setAppState('active');
  expect(screen.queryAllByText('Reminders access is needed')).toHaveLength(isIos ? 1 : 0);
  device.access.reminder = 'granted';
  await setAppState('active');
  expect(box('Milk')).toBeOnTheScreen();
});

onIos('taps show before a slow store answers, and roll back if it refuses', async () => {
  await openKitchen('Shopping', { reminders: [reminder('Milk')] });
  device.delay = () => 1000;
  device.refuses = (name) => name === 'reminder.update' || name === 'createReminder';
  await press('Milk', 'checkbox');
  await add('Rice');
  expect(box('Milk')).toBeChecked();
  expect(box('Rice')).toBeOnTheScreen();
  device.delay = () => 0;
  await pass(4000);
  expect(box('Milk')).not.toBeChecked();
  expect(screen.getByText('The store refused reminder.update.')).toBeOnTheScreen();
  expect(screen.getByText(/“Rice” was not added/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Rice');
});

onIos('linked lists alone are read each minute, and a failed read keeps the items', async () => {
  await openKitchen('Shopping', { calendars: [...KITCHEN.calendars, list('gifts', 'Gifts')] });
  device.reminders = [reminder('Tea'), reminder('Bike', { calendarId: 'gifts' })];
  await pass(60_000);
  device.refuses = (name) => name === 'listReminders';
  await pass(60_000);
  expect(screen.getByText(/^The lists could not be read, so/)).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toEqual([box('Tea')]);
});

onIos('a pasted note that fails part-way says how far it got, and can be finished', async () => {
  await openKitchen('Shopping');
  await press('Paste note');
  type('Note', 'apples\nmilk\nrice');
  await pass();
  device.refuses = (name, details) => name === 'createReminder' && details.title === 'milk';
  await press('Add 3 items');
  expect(screen.getByText(/^Added 1 item to Groceries. The rest could not/)).toBeOnTheScreen();
  device.refuses = () => false;
  await press('Add 2 items');
  expect(held().map(({ title }) => title)).toEqual(['apples', 'milk', 'rice']);
});

describe('a recipe’s ingredients', () => {
  async function addIngredients(stored) {
    await openKitchen('Meals', stored);
    await press('Recipes');
    await press(/^Pancakes/);
    await press('Add ingredients to shopping');
  }

  test('check 5: one that is open is skipped, and the toast reports 2', async () => {
    await addIngredients({ reminders: [reminder('Milk')] });
    expect(
      screen.getByText('Added 2 items to Groceries. Skipped milk: already on the list.'),
    ).toBeOnTheScreen();
    expect(held().map(({ title }) => title)).toEqual(['Milk', 'Flour', 'Eggs']);
  });

  test('are compared with open items and each other, and a second tap adds none', async () => {
    await addIngredients({
      reminders: [reminder('Milk'), reminder('Eggs', { completed: true })],
      recipes: [recipe('Pancakes', [' milk ', 'eggs', 'Rice', 'rice'])],
    });
    expect(screen.getByText(/^Added 2 items to Groceries/)).toBeOnTheScreen();
    await press('Add ingredients to shopping');
    expect(screen.getByText(/^Added 0 items/)).toBeOnTheScreen();
    expect(held().map(({ title }) => title)).toEqual(['Milk', 'Eggs', 'eggs', 'Rice']);
  });

  test('listed twice become one item with both amounts', async () => {
    const ingredients = ['100 g', '50 g'].map((qty) => ({ name: 'Sugar', qty }));
    await addIngredients({ recipes: [recipe('Pancakes', [], { ingredients })] });
    expect(held()).toMatchObject([{ title: 'Sugar', notes: '[pantry] 100 g + 50 g' }]);
  });

  test('are added to a list that is made for them, and not if none is', async () => {
    await addIngredients({ calendars: CALENDARS, settings: FAMILY.settings });
    await press('Close');
    expect(screen.getByText(/^Nothing was added/)).toBeOnTheScreen();
    await press('Add ingredients to shopping');
    await press('Create');
    await press('Close');
    expect(screen.getByText('Added 3 items to Groceries.')).toBeOnTheScreen();
    expect(held()).toHaveLength(3);
  });

  onIos('are counted truly if the store refuses one', async () => {
    device.refuses = (name, details) => name === 'createReminder' && details.title === 'Eggs';
    await addIngredients();
    expect(screen.getByText(/^Added 1 item to Groceries.*refused/)).toBeOnTheScreen();
    expect(held()).toHaveLength(1);
  });
});
