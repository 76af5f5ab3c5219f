// Several phones in one test, each with its own modules, disk, files and calendar store, and the
// calendar service between them.
import { readRecord } from '../src/domain/records/recordTypes';
import { bySharedType } from '../src/domain/records/everything';
import { sharedPart } from '../src/domain/sharing/sharedData';
import { MINUTE } from '../src/utils/days';
import { calendar, FAMILY } from './household';

const settle = () => jest.advanceTimersByTimeAsync(10);

function loadModules(flavour) {
  let modules;
  jest.isolateModules(() => {
    const device = require('./standIn').createStandIn(flavour);
    const makeStore = require(`../src/api/stores/${flavour}Store`)[`${flavour}Store`];
    jest.doMock('../src/api/stores', () => ({
      STORES: { event: makeStore(device.api), reminder: makeStore(device.api) },
    }));
    modules = {
      device,
      ...require('./disk'),
      ...require('./files'),
      ...require('../src/redux/records'),
      ...require('../src/redux/records/everything'),
      ...require('../src/redux/store'),
      ...require('../src/redux/slices/backup/backups'),
      ...require('../src/redux/slices/snapshot/snapshot'),
      ...require('../src/redux/slices/calendar/calendarLinks'),
      ...require('../src/redux/slices/clock/clockSlice'),
      ...require('../src/redux/slices/calendar/eventSelectors'),
      ...require('../src/redux/slices/family/family'),
      ...require('../src/redux/slices/meals/mealSelectors'),
      ...require('../src/redux/slices/meals/mealsSlice'),
      ...require('../src/redux/slices/meals/recipes'),
      ...require('../src/redux/slices/routines/routineTasks'),
      ...require('../src/redux/slices/sample/sampleFamily'),
      ...require('../src/redux/slices/settings/settings'),
      ...require('../src/redux/slices/sharing/invitations'),
      ...require('../src/redux/slices/sharing/sharingSlice'),
      ...require('../src/redux/records/storageSlice'),
    };
  });
  return modules;
}

/** `calendarId` is what this phone calls the calendar that the family shares. */
export function createPhone(flavour, calendarId) {
  const phone = {
    ...loadModules(flavour),
    calendarId,

    async install(stored = {}) {
      for (const standIn of [phone.device, phone.disk, phone.files]) standIn.reset();
      phone.clockError = 0;
      phone.disk.fill(stored);
      phone.device.calendars = [calendar(calendarId, 'Shared')];
      await phone.restart();
    },
    restart() {
      phone.store = phone.createAppStore();
      return phone.run(phone.loadRequested());
    },
    /** While it runs, the clock is ahead by `clockError` milliseconds. */
    async run(action) {
      jest.setSystemTime(Date.now() + phone.clockError);
      await phone.store.dispatch(action);
      await settle();
      jest.setSystemTime(Date.now() - phone.clockError);
    },
    select: (selector) => selector(phone.store.getState()),
    startSyncing: () => phone.run(phone.startSync(phone.select(phone.selectCalendars)[0])),

    /** What it has saved of the shared data, in an order that can be compared. */
    saved: () =>
      sharedPart(
        bySharedType((type) =>
          phone.disk
            .records(type)
            .map((stored) => readRecord(type, stored))
            .sort((a, b) => (a.id < b.id ? -1 : 1)),
        ),
      ),
    find: (type, id) => phone.disk.records(type).find((record) => record.id === id),
    rename: (id, name) => phone.run(phone.saveMember({ id, name })),

    /** The carriers in its calendar that it wrote itself. */
    ownCarriers: () =>
      phone.device.events.filter(({ notes }) =>
        notes?.includes(` ${phone.select(phone.selectDeviceId)}]`),
      ),
    writes: () =>
      phone.device.calls
        .map(([name]) => name)
        .filter((name) => /^(createEvent|event\.)/.test(name)),
  };
  return phone;
}

/** Returns a function that takes these phones and the clock back to now, and restarts the phones. */
export function bookmark(phones) {
  const now = Date.now();
  const states = phones.map(({ disk, files, device }) => ({
    values: [...disk.values],
    texts: [...files.texts],
    events: [...device.events],
  }));
  return async () => {
    jest.setSystemTime(now);
    for (const [index, phone] of phones.entries()) {
      const { values, texts, events } = states[index];
      phone.disk.reset();
      phone.disk.values = new Map(values);
      phone.files.texts = new Map(texts);
      Object.assign(phone.device, { events: [...events], refuses: () => false });
      await phone.restart();
    }
  };
}

/** Notes as Google's editor stores them. */
export const asHtml = (text) =>
  `<html-blob><p>${text.replaceAll('\n', '&nbsp;</p>\r\n<p>').replace(/[\w-]{90}/g, '$&<wbr>\r\n')}</p></html-blob>`;

/** Gives `to` the carriers that `from` has, or once had. `alter` gets the list of their notes. */
export function deliver(from, to, alter = (notes) => notes, carriers = from.ownCarriers()) {
  const origin = from.select(from.selectDeviceId);
  const arrived = alter(carriers.map(({ notes }) => notes)).map((notes, index) => ({
    ...carriers[index],
    id: `${origin}-${index}`,
    calendarId: to.calendarId,
    origin,
    notes,
  }));
  to.device.events = [...to.device.events.filter((event) => event.origin !== origin), ...arrived];
}

/** Lets time pass, after which these phones' clocks tick. */
export async function wait(phones, minutes = 5) {
  jest.setSystemTime(Date.now() + minutes * MINUTE);
  for (const phone of phones) await phone.run((dispatch) => dispatch(phone.clockTicked()));
}

/** Keeps these phones online until what one knows has had time to reach the others. */
export async function goOnline(phones, { alter, rounds = 3 } = {}) {
  for (let round = 0; round < rounds; round++) {
    for (const from of phones) {
      for (const to of phones) if (to !== from) deliver(from, to, alter);
    }
    await wait(phones);
  }
}

export const startClock = (now = '2027-06-15T09:00') =>
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });

/** Ids decide which phone carries what, so fixed ones make every run alike. */
const fixDeviceId = ({ files }, index) =>
  files.texts.set(`${files.api.Paths.cache}/device-id`, `phone-000${index}`);

/** The first phone has the test family and invites the others. All then sync, and are in step. */
export async function formFamily(phones, stored) {
  startClock();
  const [host, ...guests] = phones;
  await host.install({ ...FAMILY, ...stored });
  fixDeviceId(host, 0);
  await host.run(host.invite());
  for (const guest of guests) {
    await guest.install();
    fixDeviceId(guest, phones.indexOf(guest));
    const file = new guest.files.api.File(guest.files.offer(host.files.shared[0]));
    const invitation = await guest.readInvitationFile(file);
    await guest.run(guest.acceptInvitation(invitation, { way: 'replace', namesakes: [] }));
  }
  for (const phone of phones) await phone.startSyncing();
  await goOnline(phones);
}
