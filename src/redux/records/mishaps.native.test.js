// Random user actions while the stores refuse, lag or fill up, with power cuts between writes.
import fc from 'fast-check';
import { openStore, pass, reopenStore } from '../../../test/app';
import { device, isIos } from '../../../test/device';
import { disk } from '../../../test/disk';
import { KITCHEN } from '../../../test/kitchen';
import { newForm } from '../../domain/calendar/eventForm';
import { shiftDay } from '../../utils/days';
import { records } from '.';
import { clockTicked } from '../slices/clock/clockSlice';
import { saveEvent } from '../slices/calendar/eventEditing';
import { selectEvents } from '../slices/calendar/eventSelectors';
import { saveMember, selectMembers } from '../slices/family/family';
import { planMeal } from '../slices/meals/mealsSlice';
import { saveRecipe, selectRecipes } from '../slices/meals/recipes';
import { addTask } from '../slices/routines/routineTasks';
import { addItem } from '../slices/shopping/shoppingItems';
import { selectItems } from '../slices/shopping/shoppingSlice';
import { selectSaveError } from './storageSlice';

const TODAY = '2027-06-15';

/** What a user can add by name, and the names of that kind that the app then shows. */
const ADDITIONS = {
  member: [(name) => saveMember({ name }), (state) => selectMembers(state).map((one) => one.name)],
  recipe: [(name) => saveRecipe({ name }), (state) => selectRecipes(state).map((one) => one.name)],
  task: [
    (title) => addTask({ title, icon: '⭐', section: 'morning', ownerIds: ['shared'] }),
    (state) => records.routineTasks.selectAll(state).map((one) => one.title),
  ],
  meal: [
    (text, step) => planMeal({ date: shiftDay(TODAY, step), slot: 'dinner', text }),
    (state) => records.mealPlan.selectAll(state).map((one) => one.text),
  ],
  event: [
    (title) =>
      saveEvent(
        null,
        { form: { ...newForm({ day: TODAY }, Date.now()), title, calendarId: 'home' } },
        {},
      ),
    (state) => selectEvents(state).map((one) => one.title),
  ],
  item: [
    (title) => addItem('groceries', { title, category: 'other' }),
    (state) => selectItems(state).map((one) => one.title),
  ],
};

function repair() {
  Object.assign(device, { refuses: () => false, delay: () => 0 });
  disk.refuses = () => false;
}

const MISHAPS = {
  repair,
  fullDisk: () => (disk.refuses = (call) => call === 'setItem'),
  unreadableDisk: () => (disk.refuses = (call) => call === 'getItem'),
  refusingStore: () => (device.refuses = (name) => /create|update|list/.test(name)),
  slowStore: () => (device.delay = () => 40),
  diskDiesAfterOneWrite() {
    let writes = 0;
    disk.refuses = (call) => call === 'setItem' && writes++ > 0;
  },
};

const anySteps = fc.array(
  fc.constantFrom(
    ...Object.keys(ADDITIONS),
    ...Object.keys(MISHAPS),
    'repair',
    'minute',
    'restart',
  ),
  { minLength: 20, maxLength: 40 },
);

async function live(steps) {
  device.reset();
  disk.reset();
  const { calendars, ...stored } = KITCHEN;
  let store = await openStore(isIos ? { stored, calendars } : { stored: KITCHEN });
  const saved = [];
  let flaggedUnsaved = [];

  for (const [index, step] of [...steps, 'restart'].entries()) {
    MISHAPS[step]?.();
    if (step === 'minute') store.dispatch(clockTicked());
    if (step in ADDITIONS) {
      const name = `${step} ${index}`;
      const isInStore = step === 'event' || step === 'item';
      // A refusal is shown to the user, so nothing was promised.
      Promise.resolve(store.dispatch(ADDITIONS[step][0](name, index))).then(
        () => (isInStore ? saved : flaggedUnsaved).push(name),
        () => {},
      );
    }
    await pass(5000);
    if (selectSaveError(store.getState()) === null) saved.push(...flaggedUnsaved.splice(0));

    if (step === 'restart') {
      flaggedUnsaved = [];
      repair();
      store = await reopenStore();
      const shown = Object.values(ADDITIONS).flatMap(([, namesIn]) => namesIn(store.getState()));
      expect(shown).toEqual(expect.arrayContaining(['Ana', 'Pancakes', ...saved]));
      expect(new Set(shown).size).toBe(shown.length);
    }
  }
  return saved.length;
}

test('nothing that was shown as saved is lost or doubled', async () => {
  let savedCount = 0;
  await fc.assert(
    fc.asyncProperty(anySteps, async (steps) => void (savedCount += await live(steps))),
    { numRuns: 40 },
  );
  expect(savedCount).toBeGreaterThan(200);
});
