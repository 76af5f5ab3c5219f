import { renderHook } from '@testing-library/react-native';
import fc from 'fast-check';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import { openStore, pass } from '../../../test/app';
import { BUILT_IN_STORE } from '../../../test/calendarStores';
import { device, isIos } from '../../../test/device';
import { disk } from '../../../test/disk';
import { sentUpdates } from '../../../test/editor';
import { calendar as storedCalendar, CALENDARS, storedEvent } from '../../../test/household';
import { calendar } from '../../api/calendar';
import { FeedbackContext } from '../../hooks/useFeedback';
import { selectEvents } from '../../redux/slices/calendar/eventSelectors';
import { MINUTE } from '../../utils/days';
import { useRearrange } from './useRearrange';

const DEVICE_ADAPTER = { ...calendar };
const WEEKLY = { recurrenceRule: { frequency: 'weekly' }, timeZone: 'Europe/London' };
const TO_BEN = { handOver: { from: 'ana', to: 'ben' } };

const swim = (fields) =>
  storedEvent('Swim', '2027-06-15T16:00', '2027-06-15T17:00', {
    calendarId: 'home',
    notes: '<p>Towel &amp; goggles</p>[family:&nbsp;cleo, ana, stranger]',
    ...fields,
  });

const later = ({ start, end }, minutes) => ({
  start: start + minutes * MINUTE,
  end: end + minutes * MINUTE,
});

/** The hook on a loaded store, with its questions and messages in view. */
async function open(options) {
  const store = await openStore(options);
  const feedback = { toast: jest.fn(), ask: jest.fn(async () => false) };
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <FeedbackContext value={feedback}>{children}</FeedbackContext>
    </Provider>
  );
  const { rearrange } = renderHook(useRearrange, { wrapper }).result.current;
  return {
    ...feedback,
    rearrange,
    events: () => selectEvents(store.getState()),
    message: () => feedback.toast.mock.lastCall[0],
    action: () => feedback.toast.mock.lastCall[1],
  };
}

afterEach(() => Object.assign(calendar, DEVICE_ADAPTER));

test('an alarm, a place and notes survive a move, a hand-over and the Undo of each', async () => {
  const stored = swim({ alarms: [{ relativeOffset: -30 }], location: 'Lido\n1 High St' });
  const { rearrange, events, message, action, ask } = await open({ events: [stored] });

  expect(await rearrange(events()[0], later(events()[0], 24 * 60 + 15))).toBe(true);
  expect(message()).toBe('Moved “Swim” to Wed 16 Jun, 16:15 – 17:15');
  expect(device.events).toEqual([
    { ...stored, startDate: '2027-06-16T15:15:00.000Z', endDate: '2027-06-16T16:15:00.000Z' },
  ]);
  await action().onPress();
  expect(device.events).toEqual([stored]);

  expect(await rearrange(events()[0], TO_BEN)).toBe(true);
  expect(message()).toBe('Gave “Swim” to Ben');
  expect(device.events).toEqual([
    { ...stored, notes: '<p>Towel &amp; goggles</p>\n[family: ben, cleo, stranger]' },
  ]);
  await action().onPress();
  expect(device.events).toEqual([stored]);
  expect(events()[0].memberIds).toEqual(['cleo', 'ana']);
  expect(ask).not.toHaveBeenCalled();
});

test.each([
  ['in a read-only calendar', { calendarId: 'school' }, /read-only/, false],
  ['that somebody else organises', { reply: 'accepted' }, /someone else’s invitation/, true],
  ...(isIos ? [] : [['of an Android series', WEEKLY, /only the calendar app/, true]]),
])('an event %s is not written to', async (name, fields, reason, offersCalendarApp) => {
  const { rearrange, events, message, action } = await open({
    calendars: [...CALENDARS, storedCalendar('school', 'School', { allowsModifications: false })],
    stored: { settings: [{ linkedCalendarIds: ['home', 'school'] }] },
    events: [swim(fields)],
  });
  const before = events();
  for (const change of [later(before[0], 30), TO_BEN]) {
    expect(await rearrange(before[0], change)).toBe(false);
    expect(message()).toMatch(reason);
  }
  expect(sentUpdates()).toEqual([]);
  expect(events()).toEqual(before);

  if (action()) await action().onPress();
  const opened = device.calls.some(([call]) => call === 'event.editInCalendar');
  expect(opened || Linking.openURL.mock.calls.length > 0).toBe(offersCalendarApp);
});

test('a member stays in an event of their own calendar, and is told so', async () => {
  const { rearrange, events, message } = await open({
    events: [swim({ calendarId: 'ana-calendar' })],
  });
  expect(await rearrange(events()[0], TO_BEN)).toBe(false);
  expect(message()).toBe('Ana stays in “Swim”, because it is in their calendar.');
  expect(sentUpdates()).toEqual([]);
});

test('a refused write says why, and the event stays where it was', async () => {
  const { rearrange, events, message } = await open({ events: [swim()] });
  const before = events();
  device.refuses = (call) => call === 'event.update';
  expect(await rearrange(before[0], later(before[0], 30))).toBe(false);
  expect(message()).toBe('The store refused event.update.');
  expect(events()).toEqual(before);
});

test.each([
  ['start', { startDate: '2027-06-15T15:30:00.000Z' }],
  ['end', { endDate: '2027-06-15T17:00:00.000Z' }],
  ['members', { notes: '[family: cleo, dev]' }],
])('an event whose %s changed elsewhere meanwhile is not overwritten', async (name, fields) => {
  const { rearrange, events, message } = await open({ events: [swim()] });
  const [lifted] = events();
  device.events = [swim(fields)];
  expect(await rearrange(lifted, { ...later(lifted, 60), ...TO_BEN })).toBe(false);
  expect(message()).toMatch(/in another app/);
  expect(sentUpdates()).toEqual([]);
});

test('Undo keeps what was changed since, and is refused if that is what it would write', async () => {
  const { rearrange, events, message, action } = await open({ events: [swim()] });
  await rearrange(events()[0], later(events()[0], 30));
  device.events = [{ ...device.events[0], title: 'Gala' }];
  await action().onPress();
  expect(device.events).toEqual([swim({ title: 'Gala' })]);

  await rearrange(events()[0], TO_BEN);
  device.events = [swim({ notes: 'Rewritten' })];
  await action().onPress();
  expect(message()).toMatch(/changed since/);
  expect(device.events).toEqual([swim({ notes: 'Rewritten' })]);
});

test.each([
  ['on the wall', {}, { asksFirst: true }, ''],
  ['with guests', { guests: true }, {}, 'It has guests, who may be told of the change.'],
])('%s it asks once before saving', async (name, fields, options, warning) => {
  const { rearrange, events, ask } = await open({ events: [swim(fields)] });
  const change = { ...later(events()[0], 30), ...TO_BEN };
  expect(await rearrange(events()[0], change, options)).toBe(false);
  expect(sentUpdates()).toEqual([]);
  expect(ask.mock.calls).toMatchObject([
    [
      {
        title: 'Give “Swim” to Ben, and move it to Tue 15 Jun, 16:30 – 17:30?',
        message: warning,
        choices: [{ label: 'Give' }],
      },
    ],
  ]);
  ask.mockResolvedValue(true);
  expect(await rearrange(events()[0], change, options)).toBe(true);
});

test('of copies it asks which, spares an invitation, and Undo brings all back', async () => {
  const stored = [
    swim(),
    swim({ id: 'ana’s', calendarId: 'ana-calendar' }),
    swim({ id: 'ben’s', calendarId: 'ben-calendar', reply: 'accepted' }),
  ];
  const { rearrange, events, ask, action } = await open({ events: stored });
  ask.mockImplementation(async ({ choices }) => choices.at(-1).value);
  await rearrange(events()[0], later(events()[0], 60), { asksFirst: true });
  expect(ask).toHaveBeenCalledTimes(1);
  expect(ask.mock.lastCall[0].message).toMatch('In Ben’s calendar it cannot be changed from here.');
  expect(sentUpdates()).toHaveLength(2);
  await action().onPress();
  expect(device.events).toEqual(expect.arrayContaining(stored));
});

describe('any moves and hand-overs, followed by their Undos, leave all as it was', () => {
  // The clocks go back on 31 October.
  const now = '2027-10-26T09:00';
  const on = (id, from, to, fields) =>
    storedEvent(id, `2027-10-${from}`, `2027-10-${to}`, { calendarId: 'home', ...fields });
  const stored = [
    on('Bins', '26T07:00:30', '26T07:15', { notes: null }),
    on('Dentist', '27T10:00', '27T11:00', { calendarId: 'ana-calendar', notes: 'Floss\r\n' }),
    on('Cubs', '28T18:00', '28T19:00', { notes: 'Hat<br>[family:&nbsp;dev, ben, stranger]' }),
    on('Tagged', '29T12:00', '29T13:00', {
      notes: 'The marker was removed',
      timeZone: 'Asia/Tokyo',
    }),
    on('Shift', '30T22:00', '31T06:00', { notes: '[family: ben]' }),
    on('Piano', '26T16:00', '26T16:30', {
      ...WEEKLY,
      notes: '[family: cleo, ana]',
      exceptions: { '2027-11-02': { notes: 'Exam\n[family: cleo]' } },
    }),
  ];
  const eventTags = [{ eventId: 'Tagged', calendarId: 'home', memberIds: ['dev'] }];
  const anyDrags = fc.array(
    fc.record({
      event: fc.nat(7),
      quarters: fc.integer({ min: -200, max: 200 }),
      from: fc.nat(1),
      to: fc.constantFrom(null, 'ana', 'ben', 'cleo', 'dev'),
    }),
    { minLength: 1, maxLength: 5 },
  );

  const asSeen = (events) =>
    events.map(({ title, start, end, memberIds, notes }) => ({
      title,
      start,
      end,
      memberIds,
      notes,
    }));
  const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

  async function check(options, expectStored) {
    let saves = 0;
    const property = fc.asyncProperty(anyDrags, async (drags) => {
      disk.reset();
      const { rearrange, events, action } = await open({ now, ...options });
      const before = asSeen(events());
      const undos = [];
      for (const { event: index, quarters, from, to } of drags) {
        const event = events()[index];
        const handOver = { from: event.memberIds[from] ?? null, to };
        const times = from === 1 && to ? {} : later(event, quarters * 15);
        if (await rearrange(event, { ...times, handOver })) undos.unshift(action());
        await pass(1000);
      }
      for (const undo of undos) expect(await undo.onPress()).toBe(true);
      await pass(1000);
      expect(asSeen(events())).toEqual(before);
      expect(disk.records('eventTags')).toEqual(eventTags);
      expectStored();
      saves += undos.length;
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
    expect(saves).toBeGreaterThan(30);
  }

  test('on the device', async () => {
    const notesOf = (records) => stored.map(({ id }) => byId(records)[id].notes ?? '');
    await check({ events: stored, stored: { eventTags } }, () =>
      expect(notesOf(device.events)).toEqual(notesOf(stored)),
    );
  });

  test('in the built-in store, with the very same records', async () => {
    Object.assign(calendar, BUILT_IN_STORE.adapter);
    await check({ stored: { calendars: CALENDARS, events: stored, eventTags } }, () =>
      expect(byId(disk.records('events'))).toEqual(byId(stored)),
    );
  });
});
