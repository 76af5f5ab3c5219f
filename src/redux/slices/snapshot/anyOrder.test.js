// One phone saves, fills up, makes room, restores, merges, replaces and undoes, in any order.
import fc from 'fast-check';
import { FAMILY } from '../../../../test/household';
import { dinner, invitationText, recipe } from '../../../../test/invitations';
import { createPhone, startClock } from '../../../../test/phones';
import { readBackup } from '../../../domain/backup/backupFile';
import { recordsBefore } from '../../../domain/backup/clearing';
import { living } from '../../../domain/records/everything';
import { readInvitation } from '../../../domain/sharing/invitation';
import { joinFamily } from '../../../domain/sharing/joining';
import { describeOverwrites } from '../../../domain/sharing/overwrites';
import { shiftDay } from '../../../utils/days';

// Limits that a few records reach.
jest.mock('../../../config/limits', () => ({
  LIMITS: {
    ...jest.requireActual('../../../config/limits').LIMITS,
    storedBytes: 3000,
    restoredBytes: 6000,
  },
}));

const TODAY = '2027-06-15';

const [phone, spare] = [createPhone('android', 'home'), createPhone('android', 'home')];

/** Every record gets a name of its own, so these say what a phone has. */
const namesIn = ({ family, members, recipes, mealPlan }) =>
  living([...family, ...members, ...recipes, ...mealPlan])
    .map(({ name, text }) => name ?? text)
    .sort();

const everythingOn = (one) => one.select(one.readEverything);
const namesOn = async (one) => namesIn(await everythingOn(one));
const isUnsaved = () => phone.select(phone.selectSaveError) !== null;

const planMeal = (n, age) =>
  phone.planMeal({ date: shiftDay(TODAY, -age), slot: 'dinner', text: `Meal ${n}.${age}.` });

const invitationFor = (n) =>
  readInvitation(
    invitationText({
      family: [{ id: `family-${n}`, name: `Family ${n}.` }],
      members: [{ id: `guest-${n}`, name: `Guest ${n}.` }],
      recipes: [recipe(`of-${n}`, { name: `Their dish ${n}.`, ingredients: [], steps: '' })],
      mealPlan: [dinner(14, `Their meal ${n}.`, { updatedAt: new Date().toISOString() })],
    }),
  );

/** Saves a backup, and checks that a new phone restores it with all that was stored. */
async function saveBackup(world) {
  const backedUp = await phone.store.dispatch(phone.saveBackup());
  const backup = readBackup(phone.files.shared.at(-1));
  await spare.install();
  await spare.run(spare.restoreBackup(backup));
  expect(await namesOn(spare)).toEqual(namesIn(backedUp));
  if (!isUnsaved()) expect(namesIn(backedUp)).toEqual(await namesOn(phone));
  world.backups.push(backup);
  world.count(isUnsaved() ? 'backup while full' : 'backup');
  return backedUp;
}

const succeeds = (action) =>
  phone.run(action).then(
    () => true,
    () => false,
  );

/** Does as the sheets do. Resolves with whether the change was made. */
async function change(world, makeAction) {
  const before = await namesOn(phone);
  if (await succeeds(makeAction())) {
    world.beforeChange = before;
    return true;
  }
  expect(await namesOn(phone)).toEqual(before);
  await saveBackup(world);
  if (!(await succeeds(makeAction({ withoutUndo: true })))) {
    expect(await namesOn(phone)).toEqual(before);
    return false;
  }
  world.beforeChange = null;
  world.count('change without Undo');
  return true;
}

async function accept(world, n, way) {
  const [held, invitation] = [await everythingOn(phone), invitationFor(n)];
  const choices = { way, namesakes: [], now: Date.now() };
  const joined = joinFamily(held, invitation.data, choices);
  const named = describeOverwrites(held, invitation.data, joined, false).join('\n');
  if (!(await change(world, (options) => phone.acceptInvitation(invitation, choices, options))))
    return [];
  world.count(way);
  if (way === 'merge') return namesIn(held).filter((name) => named.includes(name));
  expect(await namesOn(phone)).toEqual(namesIn(invitation.data));
  return namesIn(held);
}

/** Each resolves with the names that it may remove, since its question names them. */
const STEPS = {
  add: (world, n) => phone.run(phone.saveRecipe({ name: `Dish ${n}.` })),
  async remove() {
    const [first] = phone.select(phone.selectRecipes);
    if (first) await phone.run(phone.deleteRecipe(first));
    return [first?.name];
  },
  async fillPlan(world, n) {
    for (let age = 100 * n + 2; !isUnsaved(); age++) await phone.run(planMeal(n, age));
  },
  fillDisk: async () => void (phone.disk.capacity = phone.disk.used()),
  freeDisk: async () => void (phone.disk.capacity = Infinity),
  save: async (world) => void (await saveBackup(world)),
  async makeRoom(world) {
    const backedUp = await saveBackup(world);
    await phone.run(phone.clearBefore(TODAY, backedUp));
    return recordsBefore(TODAY, backedUp, TODAY).mealPlan.map(({ text }) => text);
  },
  async restore(world, n) {
    const [before, backup] = [await namesOn(phone), world.backups[n % world.backups.length]];
    if (!backup || !(await change(world, (options) => phone.restoreBackup(backup, options))))
      return [];
    expect(await namesOn(phone)).toEqual(namesIn(backup.records));
    world.count('restore');
    return before;
  },
  merge: (world, n) => accept(world, n, 'merge'),
  replace: (world, n) => accept(world, n, 'replace'),
  async undo(world) {
    const before = await namesOn(phone);
    expect(Boolean(phone.select(phone.selectSnapshot))).toBe(Boolean(world.beforeChange));
    if (!world.beforeChange) return [];
    world.count(isUnsaved() || phone.disk.capacity < Infinity ? 'Undo while full' : 'Undo');
    await phone.run(phone.restoreSnapshot());
    expect(await namesOn(phone)).toEqual(world.beforeChange);
    world.beforeChange = null;
    return before;
  },
};

test('every backup restores, every Undo works, and nothing goes that was not named', async () => {
  const counts = {};
  const count = (name) => (counts[name] = (counts[name] ?? 0) + 1);
  const anyStep = fc.constantFrom(...Object.keys(STEPS), 'undo', 'restore');
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 12, maxLength: 16 }),
    async (steps) => {
      startClock();
      await phone.install(FAMILY);
      const world = { backups: [], beforeChange: null, count };
      for (const [n, step] of steps.entries()) {
        const before = await namesOn(phone);
        const named = (await STEPS[step](world, n)) ?? [];
        await phone.run(phone.saveRequested());
        const after = await namesOn(phone);
        expect(before.filter((name) => !after.includes(name) && !named.includes(name))).toEqual([]);
        if (isUnsaved()) continue;
        await phone.restart();
        expect(await namesOn(phone)).toEqual(after);
      }
    },
  );
  await fc.assert(property, { numRuns: 30 });
  const kinds = [
    'backup',
    'backup while full',
    'restore',
    'merge',
    'replace',
    'change without Undo',
    'Undo',
    'Undo while full',
  ];
  for (const kind of kinds) expect([kind, counts[kind] >= 3]).toEqual([kind, true]);
});
