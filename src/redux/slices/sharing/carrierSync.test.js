import { calendar } from '../../../../test/household';
import { fullMealPlan, invitationText, recipe, recipes } from '../../../../test/invitations';
import { asHtml, createPhone, deliver, formFamily, goOnline, wait } from '../../../../test/phones';
import { SAMPLE_FAMILY } from '../../../domain/sample/family';
import { readInvitation } from '../../../domain/sharing/invitation';
import { describeParticipant } from '../../../domain/sharing/participants';
import { DAY_MINUTES, MINUTE } from '../../../utils/days';

const phones = [createPhone('ios', 'A1-F3'), createPhone('android', '3'), createPhone('ios', '77')];
const [ana, ben, wall] = phones;

const problemOf = (phone) => phone.select(phone.selectSyncProblem);
const silenceOf = (phone) => phone.select(phone.selectSilence);
const idOf = (phone) => phone.select(phone.selectDeviceId);

test('sharing: a later star and later drags leave another phone’s edits standing', async () => {
  const routineTasks = ['wash', 'dress'].map((id) => ({ id, title: id, ownerId: 'cleo' }));
  await formFamily([ana, ben], { recipes: recipes(1), routineTasks });
  await ana.run(ana.saveRecipe({ id: 'recipe-0', steps: 'Stir' }));
  await ana.run(ana.records.routineTasks.saved({ id: 'wash', title: 'Shower' }));
  await ana.run(ana.records.routineTasks.removed('dress'));
  await wait([ana, ben], 1);
  await ben.run(ben.saveRecipe({ id: 'recipe-0', favorite: true }));
  await ben.run(
    ben.records.routineTasks.saved(routineTasks.map(({ id }) => ({ id, ownerId: 'dev' }))),
  );
  await goOnline([ana, ben]);

  expect(ben.saved()).toEqual(ana.saved());
  expect(ben.saved()).toMatchObject({
    recipes: [{ steps: 'Stir', favorite: true }],
    routineTasks: [
      { id: 'dress', deleted: true },
      { title: 'Shower', ownerId: 'dev' },
    ],
  });
});

test('sharing: deleting a renamed recipe does not bring back a cleared meal', async () => {
  await formFamily([ana, ben], { recipes: recipes(1) });
  for (const slot of ['lunch', 'dinner']) {
    await ana.run(ana.planMeal({ date: '2027-06-16', slot, text: 'Soup', recipeId: 'recipe-0' }));
  }
  await ana.run(ana.saveRecipe({ id: 'recipe-0', name: 'Broth' }));
  await goOnline([ana, ben]);
  await ben.run(ben.clearMeal('2027-06-16', 'dinner'));
  await ana.run(ana.deleteRecipe({ id: 'recipe-0', name: 'Broth' }));
  await goOnline([ana, ben]);
  for (const phone of [ana, ben]) {
    const meals = phone.select((state) => phone.selectMealsOfDay(state, '2027-06-16'));
    expect(meals).toEqual([{ slot: 'lunch', title: 'Broth' }]);
  }
});

test('sharing: a cleared past meal goes everywhere, also from a phone that was off', async () => {
  await formFamily(phones);
  await wall.run(wall.chooseMealCalendar(wall.calendarId));
  await ana.run(ana.planMeal({ date: '2027-06-15', slot: 'dinner', text: 'Soup' }));
  await goOnline(phones);
  const soups = () => wall.device.events.filter(({ title }) => title === 'Soup');
  expect(soups()).toHaveLength(1);

  await wait([ana, ben], DAY_MINUTES);
  await ben.run(ben.clearMeal('2027-06-15', 'dinner'));
  await goOnline([ana, ben]);
  await wait([], 3 * DAY_MINUTES);
  await goOnline(phones);
  for (const phone of phones) expect(phone.saved().mealPlan).toMatchObject([{ deleted: true }]);
  expect(soups()).toEqual([]);
});

test('sharing: a deleted record returns only if someone edited it later', async () => {
  await formFamily(phones);
  await ben.rename('cleo', 'Edited before');
  await wait(phones);
  for (const id of ['ben', 'cleo', 'dev']) await ana.run(ana.deleteMember(id));
  await wait(phones);
  await ben.rename('dev', 'Edited after');
  await goOnline(phones);
  for (const phone of phones) {
    expect(phone.select(phone.selectMembers).map(({ name }) => name)).toEqual([
      'Ana',
      'Edited after',
    ]);
  }
});

test('sharing: undoing a deletion keeps another phone’s unheard edit', async () => {
  await formFamily([ana, ben], { routineTasks: [{ id: 'wash', title: 'Wash', ownerId: 'cleo' }] });
  await ben.run(ben.records.routineTasks.saved({ id: 'wash', title: 'Shower' }));
  const task = ana.select((state) => ana.records.routineTasks.selectOne(state, 'wash'));
  await wait([ana], 1);
  await ana.run(ana.records.routineTasks.removed('wash'));
  await ana.run(ana.records.routineTasks.saved(task));
  await goOnline([ana, ben]);
  expect(ben.saved()).toEqual(ana.saved());
  expect(ana.find('routineTasks', 'wash').title).toBe('Shower');
});

test('sharing: a task that was given to a deleted child goes too', async () => {
  await formFamily([ana, ben]);
  await ana.run(ana.deleteMember('dev'));
  await ben.run(ben.records.routineTasks.saved({ id: 'new', title: 'Wash', ownerId: 'dev' }));
  await goOnline([ana, ben]);
  expect(ben.saved()).toEqual(ana.saved());
  expect(ana.saved().routineTasks).toMatchObject([{ deleted: true }]);
});

test('sharing: a full meal plan holds up no other edit, and asks for room', async () => {
  await formFamily([ana, wall]);
  wall.disk.fill({ mealPlan: fullMealPlan() });
  await wall.restart();
  await ana.run(ana.planMeal({ date: '2027-06-16', slot: 'dinner', text: 'Soup' }));
  await ana.rename('ben', 'Benny');
  await goOnline([ana, wall], { rounds: 2 });
  expect(wall.find('members', 'ben').name).toBe('Benny');
  expect(wall.select(wall.selectIsFull)).toBe(true);

  await wall.run(wall.clearBefore('2021-01-01', await wall.select(wall.readEverything)));
  expect(wall.disk.records('mealPlan')).toMatchObject([{ text: 'Soup' }]);
});

test.each([
  [14, 'short', 'at once', 0],
  [30, 'short', 'at once', 0],
  [30, 'long', 'an opening later', 1],
])(
  'sharing: a phone that is opened for a moment every %i days gets %s recipes %s',
  async (days, length, when, openingsLate) => {
    const steps = 'Stir. '.repeat(length === 'long' ? 400 : 100);
    await formFamily([wall, ben]);
    const added = [0];
    for (let day = 1; day <= 2 * days; day++) {
      await wait([], DAY_MINUTES);
      if (day % 3 === 0) await wall.run(wall.saveRecipe(recipe(day, { steps })));
      await wait([wall]);
      if (day % days > 0) continue;
      deliver(wall, ben);
      await wait([ben]);
      deliver(ben, wall);
      added.unshift(wall.saved().recipes.length);
      expect(ben.saved().recipes.length).toBeGreaterThanOrEqual(added[openingsLate]);
    }
    expect(ben.saved().recipes.length).toBeGreaterThanOrEqual(9);
  },
);

test('sharing: linking a calendar never undoes another device’s rename', async () => {
  await formFamily(phones);
  await ana.rename('ana', 'Annie');
  await ana.run(ana.changeFamily({ name: 'The Renamed' }));
  await wait(phones);
  await ben.run(ben.toggleOwner('3', ben.find('members', 'ana')));
  await ben.run(ben.changeFamily({ mealCalendarId: '3' }));
  await ben.run(ben.stopSync());
  await ben.startSyncing();
  await ben.run(ben.invite());
  await goOnline(phones);

  expect(ben.find('members', 'ana')).toMatchObject({ name: 'Annie', calendarIds: ['3'] });
  expect(ana.find('members', 'ana').calendarIds).toEqual(['ana-calendar']);
  expect(ben.disk.records('family')).toMatchObject([{ name: 'The Renamed', mealCalendarId: '3' }]);
  expect(ana.select(ana.selectFamily).mealCalendarId).toBeNull();
});

test.each([
  ['cut at 8,192 characters', (text) => text.slice(0, 8192)],
  ['wrapped in HTML', asHtml],
  ['wrapped in HTML and cut', (text) => asHtml(text).slice(0, 8192)],
])('sharing: notes that are %s lose nothing', async (name, alter) => {
  await formFamily(phones);
  await ana.run(ana.records.recipes.saved(recipes(40)));
  await wait([ana]);
  expect(ana.ownCarriers().length).toBeGreaterThan(5);
  await goOnline(phones, { alter: (notes) => notes.map(alter) });
  expect(ben.saved().recipes).toHaveLength(40);
  expect(ben.saved()).toEqual(ana.saved());
});

test('sharing: notes that arrive late, in part or damaged lose nothing and never show', async () => {
  await formFamily(phones);
  await ben.run(ben.showCalendar('3'));
  const [before, oldNotes] = [ben.saved(), ana.ownCarriers().map(({ notes }) => notes)];
  await ana.run(ana.records.recipes.saved(recipes(20)));
  await ana.rename('ana', 'Annie');
  await wait([ana]);

  for (const alter of [
    () => [],
    (notes) => notes.slice(1),
    (notes) => [...oldNotes, ...notes.slice(1)],
    (notes) => notes.map((text) => text.slice(0, 500)),
    (notes) => notes.map((text) => `${text.slice(0, 300)}!${text.slice(301)}`),
    (notes) => notes.map((text) => text.slice(0, 300) + text.slice(304)),
  ]) {
    deliver(ana, ben, alter);
    await wait([ben]);
    expect(ben.saved()).toEqual(before);
    expect(ben.select(ben.selectEvents)).toEqual([]);
  }
  deliver(ana, ben, (notes) => notes.reverse());
  await wait([ben]);
  expect(ben.find('members', 'ana').name).toBe('Annie');
  deliver(ana, ben, () => oldNotes);
  await wait([ben]);
  expect(ben.find('members', 'ana').name).toBe('Annie');
});

test('sharing: an idle family writes nothing but the occasional move of its carriers', async () => {
  await formFamily(phones);
  for (const phone of phones) phone.device.calls = [];
  for (let day = 1; day <= 30; day++) {
    await wait(phones, DAY_MINUTES);
    await goOnline(phones, { rounds: 1 });
    if (day % 10 === 0) await ben.restart();
  }
  for (const phone of phones) {
    expect(phone.writes()).toEqual(Array(3).fill('event.update'));
    expect(Date.parse(phone.ownCarriers()[0].startDate)).toBeGreaterThan(Date.now());
  }
});

test('sharing: edits are batched, and hearing one makes nobody write', async () => {
  await formFamily(phones);
  for (const phone of phones) phone.device.calls = [];
  for (let minute = 1; minute <= 6; minute++) {
    await ana.rename('ana', `Ana ${minute}`);
    await wait([ana], 1);
  }
  expect(ana.writes()).toHaveLength(2);
  await goOnline(phones);
  expect(ben.find('members', 'ana').name).toBe('Ana 6');
  expect([...ben.writes(), ...wall.writes()]).toEqual([]);
});

const clearCache = ({ files }) => files.texts.delete(`${files.api.Paths.cache}/device-id`);

test('sharing: a phone whose cache was cleared is still the same phone', async () => {
  await formFamily([ana, ben]);
  clearCache(ben);
  await ben.restart();
  await ben.rename('ben', 'Benny');
  await goOnline([ana, ben]);
  expect(ana.select(ana.selectParticipants)).toHaveLength(2);
  await ben.run(ben.stopSync());
  expect(ben.device.events.map(({ origin }) => origin)).toEqual([idOf(ana)]);
});

async function restoreBackup(from, to) {
  await to.install();
  [to.disk.values, to.files.texts] = [new Map(from.disk.values), new Map(from.files.texts)];
  clearCache(to);
  to.device.calendars = from.device.calendars;
  to.device.events = from.device.events;
}

test('sharing: a restored phone that edits first also gets its own id, and keeps the edit', async () => {
  await formFamily([ana]);
  await restoreBackup(ana, wall);
  await wall.restart();
  await wall.rename('ben', 'Benny');
  for (let round = 0; round < 3; round++) {
    await wait([wall]);
    ana.device.events = wall.device.events;
    await wait([ana], 60);
    wall.device.events = ana.device.events;
  }
  expect(idOf(wall)).not.toBe(idOf(ana));
  expect(ana.find('members', 'ben').name).toBe('Benny');
  expect(wall.saved()).toEqual(ana.saved());
});

test.each(['before', 'after'])(
  'sharing: a restored phone takes a new id if the original writes %s the restore',
  async (when) => {
    await formFamily([ana, ben]);
    await restoreBackup(ana, wall);
    const anasId = idOf(ana);

    if (when === 'after') await wall.restart();
    await ana.rename('ana', 'Annie');
    await wait([ana]);
    wall.device.events = ana.device.events;
    await (when === 'after' ? wait([wall]) : wall.restart());

    expect(idOf(ana)).toBe(anasId);
    expect(idOf(wall)).not.toBe(anasId);
    expect(wall.writes()).toEqual(['createEvent']);
    expect(wall.select(wall.selectParticipants)).toHaveLength(3);
  },
);

test('sharing: nothing is written to another calendar that took the chosen one’s id', async () => {
  await formFamily(phones);
  Object.assign(ben.device, { calendars: [calendar('3', 'Work')], events: [], calls: [] });
  await ben.rename('ben', 'Benny');
  await wait([ben]);
  expect(ben.writes()).toEqual([]);
  expect(problemOf(ben)).toMatch(/missing, renamed/);
});

test('sharing: stopping removes only this phone’s carriers, also after a refusal', async () => {
  await formFamily(phones);
  const before = ben.saved();
  ben.device.refuses = (name) => name === 'event.delete';
  await ben.run(ben.stopSync());
  expect(problemOf(ben)).toMatch(/refused/);

  ben.device.refuses = () => false;
  await ben.restart();
  expect(ben.device.events.map(({ origin }) => Boolean(origin))).toEqual([true, true]);
  expect(ben.select(ben.selectSharing).channel).toBeNull();
  expect(ben.saved()).toEqual(before);
});

test('sharing: stopping removes the carriers from a calendar that was renamed', async () => {
  await formFamily([ana, ben]);
  ben.device.calendars = [calendar('3', 'Ours')];
  await ben.run(ben.stopSync());
  expect(ben.device.events.map(({ origin }) => origin)).toEqual([idOf(ana)]);
  expect(problemOf(ben)).toBeNull();
});

test('sharing: stopping says so where the carriers cannot be removed', async () => {
  await formFamily([ana, ben]);
  ben.device.calendars = [calendar('3', 'Shared', { allowsModifications: false })];
  await ben.run(ben.stopSync());
  await wait([ben]);
  expect(ben.select(ben.selectSharing).channel).toBeNull();
  expect(problemOf(ben)).toMatch(/Delete any sync events/);
});

test('sharing: joining another family stops syncing, and nothing crosses over', async () => {
  await formFamily(phones);
  const invitation = readInvitation(invitationText());
  await ben.run(ben.acceptInvitation(invitation, { way: 'replace', namesakes: [] }));
  expect(ben.ownCarriers()).toEqual([]);
  await ben.startSyncing();
  await goOnline(phones);
  expect(ben.saved().members.map(({ id }) => id)).toEqual(['r-ana', 'r-kit']);
  expect(ana.saved().recipes).toEqual([]);
  expect(silenceOf(ben)).toMatch(/different family.*Invite/);
});

test('sharing: clearing the sample family takes its carriers out of the calendar', async () => {
  await formFamily([ana], { family: [SAMPLE_FAMILY] });
  expect(ana.device.events).toHaveLength(1);
  await ana.run(ana.clearSampleFamily());
  expect(ana.device.events).toEqual([]);
});

test('sharing: a service that keeps damaging notes is reported and tried only hourly', async () => {
  await formFamily([ana]);
  ana.device.calls = [];
  for (let turn = 0; turn < 14; turn++) {
    ana.device.events = ana.device.events.map((one) => ({
      ...one,
      notes: one.notes.slice(0, 500),
    }));
    await wait([ana]);
  }
  expect(ana.writes()).toEqual(['event.update']);
  expect(problemOf(ana)).toMatch(/changed or removed/);
});

test('sharing: carriers of a newer app are reported and left unread', async () => {
  await formFamily(phones);
  await ana.rename('ana', 'Annie');
  await wait([ana]);
  deliver(ana, ben, (notes) => notes.map((text) => text.replace('[sync: 2', '[sync: 3')));
  await wait([ben]);
  expect(ben.find('members', 'ana').name).toBe('Ana');
  expect(silenceOf(ben)).toMatch(/newer version/);
});

test('sharing: an updated phone removes its old carriers, and names another’s as too old', async () => {
  await formFamily([ana, ben]);
  const asVersion1 = (event, id) => ({
    ...event,
    id,
    notes: event.notes.replace('[sync: 2', '[sync: 1'),
  });
  ana.device.events = ana.device.events.flatMap((event) =>
    [1, 2, 3].map((part) => asVersion1(event, `${event.id}-${part}`)),
  );
  await ana.restart();
  expect(ana.ownCarriers()).toMatchObject([{ notes: expect.stringMatching(/^\[sync: 2 /) }]);
  expect(ana.device.events).toHaveLength(4);
  expect(silenceOf(ana)).toMatch(/older version/);
});

test('sharing: carriers that arrive damaged are reported', async () => {
  await formFamily([ana, ben]);
  deliver(ana, ben, (notes) => notes.map((text) => text.slice(0, 200)));
  await wait([ben]);
  expect(silenceOf(ben)).toMatch(/arrive damaged/);
});

test('sharing: a clock that is a year ahead is noticed, and leaves no harm once right', async () => {
  await formFamily([ana, ben]);
  ben.clockError = 365 * DAY_MINUTES * MINUTE;
  await ben.rename('ben', 'From Ben');
  await ana.rename('ben', 'From Ana');
  await goOnline([ana, ben]);
  for (const phone of [ana, ben]) expect(silenceOf(phone)).toMatch(/Nothing is heard from “.*date/);

  ben.clockError = 0;
  await goOnline([ana, ben]);
  expect(ben.saved()).toEqual(ana.saved());
  expect([silenceOf(ana), silenceOf(ben)]).toEqual([null, null]);
  expect(ben.ownCarriers()).toHaveLength(1);
  for (const [phone, other, name] of [
    [ana, ben, 'Benny'],
    [ben, ana, 'Benjamin'],
  ]) {
    await phone.rename('ben', name);
    await goOnline([ana, ben]);
    expect(other.find('members', 'ben').name).toBe(name);
  }
});

test('sharing: an answer closes the invitation, and a silent phone keeps its last time', async () => {
  await formFamily([ana, ben]);
  await wait([], DAY_MINUTES);
  await ben.rename('ben', 'Benny');
  await wait([ben]);
  deliver(ben, ana);
  await wait([ana], DAY_MINUTES);

  const { heardAt } = ana.select(ana.selectSharing);
  const [, guest, ...others] = ana.select(ana.selectParticipants);
  expect(others).toEqual([]);
  expect(describeParticipant(guest, { heardAt: heardAt[guest.id], hour12: false })).toBe(
    'Joined 15 Jun 2027 · Last heard from 16 Jun 2027, 9:20',
  );
});
