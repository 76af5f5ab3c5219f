import { openStore, pass, reopenStore } from '../../../../test/app';
import { device } from '../../../../test/device';
import { disk } from '../../../../test/disk';
import { CALENDARS, FAMILY, storedEvent } from '../../../../test/household';
import { KITCHEN } from '../../../../test/kitchen';
import { daysFrom, shiftDay } from '../../../utils/days';
import { records } from '../../records';
import { recordsReplaced } from '../../records/recordSlice';
import { saveRequested, selectSaveError } from '../../records/storageSlice';
import { hideCalendar, showCalendar } from '../calendar/calendarLinks';
import { clockTicked } from '../clock/clockSlice';
import { selectEvents } from '../calendar/eventSelectors';
import { selectMealsOfDay } from './mealSelectors';
import { chooseMealCalendar, clearMeal, planMeal, selectMealCalendarError } from './mealsSlice';
import { deleteRecipe, saveRecipe } from './recipes';

const DAY = '2027-06-15';
const { family, recipes } = KITCHEN;

const open = ({ stored, ...options } = {}) =>
  openStore({ stored: { family, recipes, ...stored }, ...options });

async function run(store, action) {
  store.dispatch(action);
  await pass();
}

const dinner = (text, fields) => planMeal({ date: DAY, slot: 'dinner', text, ...fields });
const titles = () => device.events.map((event) => event.title);
const shown = (store, day = DAY) => selectMealsOfDay(store.getState(), day).map((one) => one.title);
const writes = () => device.calls.filter(([name]) => /^(createEvent|event\.)/.test(name));

/** Some minutes go by on these devices, in which nothing may be written. */
async function expectRest(...stores) {
  for (const store of stores) await run(store, clockTicked());
  device.calls = [];
  for (const store of [...stores, ...stores]) await run(store, clockTicked());
  expect(writes()).toEqual([]);
}

test.each([
  ['America/Denver', '2027-06-15T00:30:00.000Z'],
  ['Europe/Vienna', '2027-06-14T16:30:00.000Z'],
])('in %s, Monday’s dinner planned on Sunday evening stays on Monday', async (zone, startDate) => {
  setTimeZone(zone);
  const store = await open({ now: '2027-06-13T20:00' });
  for (const text of ['Soup', 'Soup', 'Pie']) {
    await run(store, dinner(text, { date: '2027-06-14' }));
    expect(device.events).toMatchObject([{ title: text, startDate, calendarId: 'home' }]);
  }
  const [{ id, endDate }] = device.events;
  expect(Date.parse(endDate) - Date.parse(startDate)).toBe(30 * 60_000);
  expect(disk.records('mealPlan')).toMatchObject([{ date: '2027-06-14', calendarEventId: id }]);
  expect(shown(store, '2027-06-14')).toEqual(['Pie']);
  expect(selectEvents(store.getState())).toEqual([]);
});

test('clearing deletes the meal’s event and no other, also on a past day', async () => {
  const own = storedEvent('Soup', '2027-06-14T18:30', '2027-06-14T19:00', { calendarId: 'home' });
  const store = await open({ events: [own] });
  await run(store, dinner('Soup', { date: '2027-06-14' }));
  expect(device.events).toHaveLength(2);
  await run(store, clearMeal('2027-06-14', 'dinner'));
  expect(device.events).toEqual([own]);
  expect(shown(store, '2027-06-14')).toEqual([]);
});

test('without a meal calendar nothing is written, and other days keep their identity', async () => {
  const store = await open({ stored: { family: FAMILY.family } });
  await run(store, dinner('Soup'));
  await run(store, dinner('Eggs', { slot: 'breakfast' }));
  const meals = selectMealsOfDay(store.getState(), DAY);
  await run(store, dinner('Pie', { date: '2027-06-16' }));
  expect(selectMealsOfDay(store.getState(), DAY)).toBe(meals);
  expect(shown(store)).toEqual(['Eggs', 'Soup']);
  expect(writes()).toEqual([]);
});

test('saves that overtake a slow calendar leave one event, the last', async () => {
  const store = await open();
  device.delay = () => 300;
  for (const text of ['Soup', 'Pie', 'Stew']) {
    store.dispatch(dinner(text));
    await pass(700);
  }
  await pass(30_000);
  expect(titles()).toEqual(['Stew']);
});

test('a failed write is made up for after a restart', async () => {
  device.refuses = (name) => name === 'createEvent';
  const store = await open();
  await run(store, dinner('Soup'));
  expect(selectMealCalendarError(store.getState())).toMatch(/refused createEvent/);
  device.refuses = () => false;
  await reopenStore();
  expect(titles()).toEqual(['Soup']);
});

test('a renamed recipe renames its event, and a deleted one leaves its name', async () => {
  const store = await open();
  await run(store, dinner('Pancakes', { recipeId: 'Pancakes' }));
  device.events[0].notes = `Bring syrup\n${device.events[0].notes}`;
  await run(store, saveRecipe({ id: 'Pancakes', name: 'Crêpes' }));
  expect(device.events).toMatchObject([
    { title: 'Crêpes', notes: expect.stringMatching(/^Bring/) },
  ]);
  await run(store, deleteRecipe({ id: 'Pancakes', name: 'Crêpes' }));
  expect([shown(store), titles()]).toEqual([['Crêpes'], ['Crêpes']]);
});

test('changing the meal calendar moves the meals from today on, also after a refusal', async () => {
  const store = await open();
  await run(store, dinner('Past', { date: '2027-06-14' }));
  await run(store, dinner('Soup'));
  device.refuses = (name) => name === 'event.delete';
  await run(store, chooseMealCalendar('ana-calendar'));
  expect(shown(store)).toEqual(['Soup']);
  device.refuses = () => false;
  await expectRest(store);
  expect(device.events).toMatchObject([
    { title: 'Past', calendarId: 'home' },
    { title: 'Soup', calendarId: 'ana-calendar' },
  ]);
  await run(store, chooseMealCalendar(null));
  expect([shown(store), titles()]).toEqual([['Soup'], ['Past']]);
});

test('a meal calendar whose id now names another calendar is not written to', async () => {
  const store = await open();
  device.calendars = CALENDARS.map((one) => (one.id === 'home' ? { ...one, title: 'Work' } : one));
  await run(store, dinner('Soup'));
  expect(selectMealCalendarError(store.getState())).toMatch(/missing or has changed/);
  await run(store, chooseMealCalendar(null));
  expect(writes()).toEqual([]);
});

test('renaming or deleting a recipe writes no event for a past meal', async () => {
  const mealPlan = Array.from({ length: 52 }, (_, week) => {
    const date = shiftDay('2027-06-14', -7 * week);
    return { id: `${date}:lunch`, date, slot: 'lunch', text: 'Pancakes', recipeId: 'Pancakes' };
  });
  const store = await open({ stored: { family: FAMILY.family, mealPlan } });
  await run(store, chooseMealCalendar('home'));
  await run(store, dinner('Pancakes', { date: '2027-06-13', recipeId: 'Pancakes' }));
  await run(store, saveRecipe({ id: 'Pancakes', name: 'Crêpes' }));
  await run(store, deleteRecipe({ id: 'Pancakes', name: 'Crêpes' }));
  expect(writes()).toHaveLength(1);
  expect(shown(store, '2027-06-14')).toEqual(['Crêpes']);
});

test('an unticked meal calendar is left alone, and catches up once it is ticked', async () => {
  const store = await open();
  await run(store, dinner('Soup'));
  await run(store, hideCalendar('home'));
  await run(store, clearMeal(DAY, 'dinner'));
  expect([titles(), selectMealCalendarError(store.getState())]).toEqual([['Soup'], null]);
  await run(store, showCalendar('home'));
  expect(titles()).toEqual([]);
});

test('a meal that could not be saved gets no event and no second notice', async () => {
  const store = await open();
  disk.refuses = (call) => call === 'setItem';
  await run(store, dinner('Soup'));
  expect(selectSaveError(store.getState())).not.toBeNull();
  expect([titles(), selectMealCalendarError(store.getState())]).toEqual([[], null]);
  disk.refuses = () => false;
  await run(store, saveRequested());
  expect(titles()).toEqual(['Soup']);
});

describe('two devices on one calendar', () => {
  const openBoth = async () => [await open(), await reopenStore()];

  /** The plan arrives as sharing delivers it: whole, with the receiver's own event ids. */
  function sendPlan(from, to) {
    const mealPlan = records.mealPlan.selectWithDeleted(from.getState()).map((meal) => ({
      ...meal,
      calendarEventId: records.mealPlan.selectOne(to.getState(), meal.id)?.calendarEventId ?? null,
    }));
    return run(to, recordsReplaced({ mealPlan }));
  }

  test('saving on both leaves one event, which both show', async () => {
    const [wall, phone] = await openBoth();
    await run(wall, dinner('Soup'));
    await run(phone, dinner('Pie'));
    await expectRest(wall, phone);
    expect([titles(), shown(wall), shown(phone)]).toEqual([['Pie'], ['Pie'], ['Pie']]);
  });

  test('twins that were made offline become one', async () => {
    const [wall, phone] = await openBoth();
    await run(wall, dinner('Soup'));
    const unsynced = device.events.splice(0);
    await sendPlan(wall, phone);
    device.events.push(...unsynced);
    expect(titles()).toEqual(['Soup', 'Soup']);
    await expectRest(wall, phone);
    expect(titles()).toEqual(['Soup']);
  });

  test('a meal known only by its event can be cleared, though its clock ran ahead', async () => {
    const [wall, phone] = await openBoth();
    jest.setSystemTime(new Date('2027-06-15T15:00'));
    await run(wall, dinner('Soup'));
    jest.setSystemTime(new Date('2027-06-15T09:00'));
    await run(phone, clockTicked());
    expect(shown(phone)).toEqual(['Soup']);
    await run(phone, clearMeal(DAY, 'dinner'));
    await expectRest(wall, phone);
    expect(titles()).toEqual([]);
  });

  test('a plan from a device without a meal calendar is written, and cleared', async () => {
    const [wall, phone] = await openBoth();
    await run(phone, chooseMealCalendar(null));
    await run(wall, dinner('Soup'));
    device.events = [];
    await run(phone, dinner('Pie'));
    await sendPlan(phone, wall);
    expect(titles()).toEqual(['Pie']);
    await run(phone, clearMeal(DAY, 'dinner'));
    await sendPlan(phone, wall);
    expect(titles()).toEqual([]);
  });
});

test('a long plan keeps its oldest days', async () => {
  const days = daysFrom('2020-01-01', 2001);
  const mealPlan = days.map((date) => ({ id: `${date}:lunch`, date, slot: 'lunch', text: 'Soup' }));
  await run(await open({ stored: { mealPlan } }), clockTicked());
  expect(disk.records('mealPlan').map(({ date }) => date)).toEqual(days);
  expect(writes()).toEqual([]);
});
