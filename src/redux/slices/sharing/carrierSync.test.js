import fc from 'fast-check';
import { calendar } from '../../../../test/household';
import { recipe, recipes, invitationText } from '../../../../test/invitations';
import { createPhone, deliver, formFamily, goOnline, wait } from '../../../../test/phones';
import { readRecord } from '../../../domain/records/recordTypes';
import { readInvitation } from '../../../domain/sharing/invitation';
import { describeParticipant } from '../../../domain/sharing/participants';
import { bySharedType, sharedPart } from '../../../domain/sharing/sharedData';
import { DAY_MINUTES } from '../../../utils/days';

const phones = [createPhone('ios', 'A1-F3'), createPhone('android', '3'), createPhone('ios', '77')];
const [ana, ben, wall] = phones;

/** What a phone has saved of the shared data, in an order that can be compared. */
const savedBy = (phone) =>
  sharedPart(
    bySharedType((type) =>
      phone.disk
        .records(type)
        .map((stored) => readRecord(type, stored))
        .sort((a, b) => (a.id < b.id ? -1 : 1)),
    ),
  );

const find = (phone, type, id) => phone.disk.records(type).find((record) => record.id === id);
const rename = (phone, id, name) => phone.run(phone.saveMember({ id, name }));
const problemOf = (phone) => phone.select(phone.selectSyncProblem);

const EDITS = [
  (phone, n) => phone.records.members.saved({ id: `m${n % 3}`, name: `Member ${n}` }),
  (phone, n) => phone.deleteMember(`m${n % 3}`),
  (phone, n) => phone.records.recipes.saved(recipe(n % 3, { servings: 1 + (n % 20) })),
  (phone, n) => phone.records.recipes.removed(`recipe-${n % 3}`),
  (phone, n) => phone.records.routineTasks.saved({ id: `t${n % 3}`, title: `Task ${n}` }),
  (phone, n) => phone.changeFamily({ name: `Family ${n}` }),
  (phone) => phone.toggleOwner(phone.calendarId, phone.select(phone.selectMembers)[0]),
];

const step = fc.record({
  who: fc.nat(2),
  to: fc.nat(2),
  what: fc.nat(EDITS.length + 2),
  n: fc.nat(99),
});

/** Plays edits and stray deliveries. Returns the newest stamp that each record ever had. */
async function play(steps) {
  const newest = new Map();
  for (const { who, to, what, n } of steps) {
    const phone = phones[who];
    if (EDITS[what]) await phone.run(EDITS[what](phone, n));
    else if (who !== to) deliver(phone, phones[to], (notes) => notes.slice(0, n % 3));
    await wait([phone], n % 4);
    for (const { id, updatedAt } of Object.values(savedBy(phone)).flat()) {
      if (!(newest.get(id) > updatedAt)) newest.set(id, updatedAt);
    }
  }
  return newest;
}

test.each([
  ['all come online', async () => {}],
  ['one stops sharing', () => wall.run(wall.stopSync()).then(() => deliver(wall, ana))],
  ['one is never heard from again', () => wait([], 60 * DAY_MINUTES)],
])('sharing: three phones that edit offline converge when %s', async (ending, end) => {
  const remaining = ending === 'all come online' ? phones : [ana, ben];
  const scripts = fc.sample(fc.array(step, { minLength: 25, maxLength: 40 }), 4);
  for (const script of scripts) {
    await formFamily(phones, { recipes: recipes(6) });
    const newest = await play(script);
    // Only Ana hears the wall's last word, so Ben must get it from her.
    await wait([wall]);
    deliver(wall, ana);
    await wait([ana]);
    await end();
    await goOnline(remaining);

    for (const phone of remaining) {
      expect(savedBy(phone)).toEqual(savedBy(ana));
      expect(problemOf(phone)).toBeNull();
    }
    const stamps = Object.values(savedBy(ben)).flatMap((list) =>
      list.map((r) => [r.id, r.updatedAt]),
    );
    expect(new Map(stamps)).toEqual(newest);
  }
});

test('sharing: a deleted record returns only if someone edited it later', async () => {
  await formFamily(phones);
  await rename(ben, 'cleo', 'Edited before');
  await wait(phones);
  for (const id of ['ben', 'cleo', 'dev']) await ana.run(ana.deleteMember(id));
  await wait(phones);
  await rename(ben, 'dev', 'Edited after');
  await goOnline(phones);
  for (const phone of phones) {
    expect(phone.select(phone.selectMembers).map(({ name }) => name)).toEqual([
      'Ana',
      'Edited after',
    ]);
  }
});

test('sharing: linking a calendar never undoes another device’s rename', async () => {
  await formFamily(phones);
  await rename(ana, 'ana', 'Annie');
  await ana.run(ana.changeFamily({ name: 'The Renamed' }));
  await wait(phones);
  await ben.run(ben.toggleOwner('3', find(ben, 'members', 'ana')));
  await ben.run(ben.changeFamily({ mealCalendarId: '3' }));
  await ben.run(ben.stopSync());
  await ben.startSyncing();
  await ben.run(ben.invite());
  await goOnline(phones);

  expect(find(ben, 'members', 'ana')).toMatchObject({ name: 'Annie', calendarIds: ['3'] });
  expect(find(ana, 'members', 'ana').calendarIds).toEqual(['ana-calendar']);
  expect(ben.disk.records('family')).toMatchObject([{ name: 'The Renamed', mealCalendarId: '3' }]);
  expect(ana.select(ana.selectFamily).mealCalendarId).toBeNull();
});

const asHtml = (text) =>
  `<html-blob><p>${text.replaceAll('\n', '&nbsp;</p>\r\n<p>').replace(/[\w-]{90}/g, '$&<wbr>\r\n')}</p></html-blob>`;

test.each([
  ['cut at 8,192 characters', (text) => text.slice(0, 8192)],
  ['wrapped in HTML', asHtml],
  ['wrapped in HTML and cut', (text) => asHtml(text).slice(0, 8192)],
])('sharing: notes that are %s lose nothing', async (name, alter) => {
  await formFamily(phones);
  await ana.run(ana.records.recipes.saved(recipes(40)));
  await goOnline(phones, (notes) => notes.map(alter));
  expect(ana.ownCarriers().length).toBeGreaterThan(5);
  expect(savedBy(ben).recipes).toHaveLength(40);
  expect(savedBy(ben)).toEqual(savedBy(ana));
});

test('sharing: notes that arrive late, in part or damaged lose nothing and never show', async () => {
  await formFamily(phones, { recipes: recipes(20) });
  await ben.run(ben.showCalendar('3'));
  const [before, oldNotes] = [savedBy(ben), ana.ownCarriers().map(({ notes }) => notes)];
  await rename(ana, 'ana', 'Annie');
  await wait([ana]);

  for (const alter of [
    () => [],
    (notes) => notes.slice(1),
    (notes) => [notes[0], ...oldNotes.slice(1)],
    (notes) => notes.map((text) => text.slice(0, 500)),
    (notes) => notes.map((text) => `${text.slice(0, 300)}!${text.slice(301)}`),
    (notes) => notes.map((text) => text.slice(0, 300) + text.slice(304)),
  ]) {
    deliver(ana, ben, alter);
    await wait([ben]);
    expect(savedBy(ben)).toEqual(before);
    expect(ben.select(ben.selectEvents)).toEqual([]);
  }
  deliver(ana, ben, (notes) => notes.reverse());
  await wait([ben]);
  expect(find(ben, 'members', 'ana').name).toBe('Annie');
  deliver(ana, ben, () => oldNotes);
  await wait([ben]);
  expect(find(ben, 'members', 'ana').name).toBe('Annie');
});

test('sharing: an idle family writes nothing but the occasional move of its carriers', async () => {
  await formFamily(phones);
  const contentOf = (phone) => phone.ownCarriers().map(({ notes }) => notes.split('.').at(-2));
  const contents = phones.map(contentOf);
  for (const phone of phones) phone.device.calls = [];
  for (let day = 1; day <= 30; day++) {
    await wait(phones, DAY_MINUTES);
    await goOnline(phones);
    if (day % 10 === 0) await ben.restart();
  }
  for (const phone of phones) {
    expect(phone.writes()).toEqual(Array(3).fill('event.update'));
    expect(Date.parse(phone.ownCarriers()[0].startDate)).toBeGreaterThan(Date.now());
  }
  expect(phones.map(contentOf)).toEqual(contents);
});

test('sharing: edits are batched, and hearing one makes nobody write', async () => {
  await formFamily(phones);
  for (const phone of phones) phone.device.calls = [];
  for (let minute = 1; minute <= 6; minute++) {
    await rename(ana, 'ana', `Ana ${minute}`);
    await wait([ana], 1);
  }
  expect(ana.writes()).toHaveLength(2);
  await goOnline(phones);
  expect(find(ben, 'members', 'ana').name).toBe('Ana 6');
  expect([...ben.writes(), ...wall.writes()]).toEqual([]);
});

test('sharing: past 20 carriers the recipes stay behind and the rest still travels', async () => {
  await formFamily(phones, { recipes: recipes(60) });
  await ana.run(ana.records.recipes.saved(recipes(300)));
  await rename(ana, 'ana', 'Annie');
  await goOnline(phones);
  expect(ana.select(ana.selectOutgoing).leavesRecipesOut).toBe(true);
  for (const phone of phones) expect(phone.ownCarriers().length).toBeLessThanOrEqual(20);
  expect(find(ben, 'members', 'ana').name).toBe('Annie');
  expect(savedBy(ben).recipes).toHaveLength(60);
});

test('sharing: a phone restored from another’s backup takes a new id', async () => {
  await formFamily([ana, ben]);
  await wall.install(
    Object.fromEntries(
      [...ana.disk.values.keys()].map((key) => [key.slice(4), ana.disk.records(key.slice(4))]),
    ),
  );
  wall.device.calendars = ana.device.calendars;
  wall.device.events = ana.device.events;
  await wait([wall]);

  expect(wall.select(wall.selectDeviceId)).not.toBe(ana.select(ana.selectDeviceId));
  expect(wall.writes()).toEqual(['createEvent']);
  expect(wall.select(wall.selectParticipants)).toHaveLength(3);
});

test('sharing: nothing is written to another calendar that took the chosen one’s id', async () => {
  await formFamily(phones);
  Object.assign(ben.device, { calendars: [calendar('3', 'Work')], events: [], calls: [] });
  await rename(ben, 'ben', 'Benny');
  await wait([ben]);
  expect(ben.writes()).toEqual([]);
  expect(problemOf(ben)).toMatch(/missing, renamed/);
});

test('sharing: stopping removes only this phone’s carriers, also after a refusal', async () => {
  await formFamily(phones);
  const before = savedBy(ben);
  ben.device.refuses = (name) => name === 'event.delete';
  await ben.run(ben.stopSync());
  expect(problemOf(ben)).toMatch(/refused/);

  ben.device.refuses = () => false;
  await ben.restart();
  expect(ben.device.events.map(({ origin }) => Boolean(origin))).toEqual([true, true]);
  expect(ben.select(ben.selectSharing).channel).toBeNull();
  expect(savedBy(ben)).toEqual(before);
});

test('sharing: joining another family stops syncing, and nothing crosses over', async () => {
  await formFamily(phones);
  const invitation = readInvitation(invitationText());
  await ben.run(ben.acceptInvitation(invitation, { way: 'replace', namesakes: [] }));
  expect(ben.ownCarriers()).toEqual([]);
  await ben.startSyncing();
  await goOnline(phones);
  expect(savedBy(ben).members.map(({ id }) => id)).toEqual(['r-ana', 'r-kit']);
  expect(savedBy(ana).recipes).toEqual([]);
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
  await rename(ana, 'ana', 'Annie');
  await wait([ana]);
  deliver(ana, ben, (notes) => notes.map((text) => text.replace('[sync: 1', '[sync: 2')));
  await wait([ben]);
  expect(find(ben, 'members', 'ana').name).toBe('Ana');
  expect(problemOf(ben)).toMatch(/newer version/);
});

test('sharing: an answer closes the invitation, and a silent phone keeps its last time', async () => {
  await formFamily([ana, ben]);
  await wait([], DAY_MINUTES);
  await rename(ben, 'ben', 'Benny');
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
