// What syncing costs the family's calendar, in events that stand there and in writes.
import { recipe, recipes } from '../../../../test/invitations';
import { createPhone, formFamily, goOnline, wait } from '../../../../test/phones';
import { findCarriers } from '../../../domain/sharing/carriers';
import { readMessages } from '../../../domain/sharing/syncMessages';
import { DAY_MINUTES } from '../../../utils/days';

const phones = ['ios', 'android', 'ios', 'android'].map((flavour) =>
  createPhone(flavour, 'shared'),
);
const [ana, ben] = phones;

/** Makes a recipe 1.3 KB. */
const steps = 'Whisk, bake and leave to cool. '.repeat(28);

const tasks = (count) =>
  Array.from({ length: count }, (_, at) => ({ id: `task-${at}`, title: `Task ${at}` }));

const formLargeFamily = () =>
  formFamily(phones, { recipes: recipes(50, { steps }), routineTasks: tasks(20) });

const standing = () => phones.flatMap((phone) => phone.ownCarriers()).length;
const writes = () => phones.flatMap((phone) => phone.writes()).length;

function expectInStep(group) {
  for (const phone of group) expect(phone.saved()).toEqual(ana.saved());
}

/** The editors change a recipe a day, in turn. Resolves with the most carriers that ever stood. */
async function editFor60Days(online, editors) {
  let most = 0;
  for (const phone of phones) phone.device.calls = [];
  for (let day = 0; day < 60; day++) {
    const editor = editors[day % editors.length];
    const edit = { id: `recipe-${day % 50}`, steps: `${steps}Day ${day}.` };
    await wait(online, DAY_MINUTES - 10);
    await editor.run(editor.saveRecipe(edit));
    await wait([editor]);
    most = Math.max(most, standing());
    await goOnline(online, { rounds: 1 });
    most = Math.max(most, standing());
    for (const phone of online) expect(phone.find('recipes', edit.id)).toMatchObject(edit);
  }
  return most;
}

test.each([
  ['in turn', phones],
  ['always on the same one', [ana]],
])(
  'sharing: 60 daily edits on four phones, %s, take at most 8 carriers and 120 writes',
  async (name, editors) => {
    await formLargeFamily();
    const most = await editFor60Days(phones, editors);
    expect(most).toBeLessThanOrEqual(8);
    expect(writes()).toBeLessThanOrEqual(120);
    expectInStep(phones);
  },
);

test('sharing: a phone that was off for two months catches up, and its own edit arrives', async () => {
  await formLargeFamily();
  const online = phones.filter((phone) => phone !== ben);
  await ben.run(ben.saveRecipe({ id: 'recipe-7', name: 'Ben’s pudding' }));
  const most = await editFor60Days(online, online);
  expect(most).toBeLessThanOrEqual(8);
  expect(ana.select(ana.selectSilence)).toMatch(/Nothing is heard from/);

  await goOnline(phones, { rounds: 1 });
  expect(ben.select(ben.selectSilence)).toMatch(/yet to arrive/);
  await goOnline(phones, { rounds: 7 });
  expect(ben.select(ben.selectSilence)).toBeNull();
  expectInStep(phones);
  expect(ana.find('recipes', 'recipe-7').name).toBe('Ben’s pudding');
  expect(standing()).toBeLessThanOrEqual(8);
});

test('sharing: 300 recipes sync, and the last one takes one write', async () => {
  await formLargeFamily();
  await ana.run(ana.records.recipes.saved(recipes(299, { steps })));
  await goOnline(phones, { rounds: 16 });
  const before = writes();
  await ana.run(ana.saveRecipe(recipe(299, { steps })));
  await goOnline(phones);

  expect(ben.saved().recipes).toHaveLength(300);
  expectInStep(phones);
  expect(writes() - before).toBe(1);
  expect(standing()).toBeLessThanOrEqual(8);
});

test('sharing: 1,200 tombstones neither stop syncing nor stay in the calendar', async () => {
  await formFamily([ana, ben], { routineTasks: tasks(1200) });
  await ana.run(ana.records.routineTasks.removed(tasks(1200).map(({ id }) => id)));
  await goOnline([ana, ben], { rounds: 6 });
  await wait([ana, ben], 3 * 365 * DAY_MINUTES);
  await ana.rename('ana', 'Annie');
  await goOnline([ana, ben]);

  expect(ben.find('members', 'ana').name).toBe('Annie');
  expect(ben.saved().routineTasks.filter(({ deleted }) => deleted)).toHaveLength(1200);
  expect([...ana.ownCarriers(), ...ben.ownCarriers()]).toHaveLength(2);
});

test('sharing: a deleted recipe leaves the calendar as soon as its carrier hears', async () => {
  const carried = () => {
    const entries = ana.device.events.map(({ notes }) => ({ notes, start: Date.now() }));
    return JSON.stringify(readMessages(findCarriers(entries), 'family').map(({ data }) => data));
  };
  await formFamily(phones);
  await ana.run(ana.saveRecipe({ id: 'x', name: 'Secret' }));
  await goOnline(phones);
  expect(carried()).toContain('Secret');
  await ben.run(ben.deleteRecipe({ id: 'x', name: 'Secret' }));
  await goOnline(phones);
  expect(carried()).not.toContain('Secret');
});
