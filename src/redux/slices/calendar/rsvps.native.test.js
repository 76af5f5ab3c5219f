import { openStore, pass } from '../../../../test/app';
import { device, isIos } from '../../../../test/device';
import { storedEvent } from '../../../../test/household';
import { MINUTE } from '../../../utils/days';
import { clockTicked } from '../clock/clockSlice';
import { selectEvents } from './eventSelectors';

const event = (title, fields) =>
  storedEvent(title, '2027-06-15T15:00', '2027-06-15T16:00', {
    lastModifiedDate: '2027-06-01T00:00:00.000Z',
    ...fields,
  });
const meetings = (count, fields) =>
  Array.from({ length: count }, (_, index) =>
    event(`Meeting ${index}`, { reply: 'accepted', ...fields }),
  );
const titlesIn = (store) => selectEvents(store.getState()).map(({ title }) => title);
const questions = () => device.calls.filter(([name]) => name === 'getAttendees').length;

async function passMinutes(store, count) {
  for (let minute = 0; minute < count; minute++) {
    await pass(MINUTE);
    store.dispatch(clockTicked());
    await pass();
  }
}

function answer(title, reply) {
  const answered = { reply, lastModifiedDate: new Date().toISOString() };
  device.events = device.events.map((one) => (one.title === title ? { ...one, ...answered } : one));
}

test('only meetings are asked about, and a series only once', async () => {
  const standUp = event('Stand-up', { reply: 'declined', recurrenceRule: { frequency: 'daily' } });
  const store = await openStore({ events: [event('School run'), standUp] });
  expect(titlesIn(store)).toEqual(['School run']);
  expect(questions()).toBe(1);
});

test('one declined day of a series hides only that day', async () => {
  const standUp = event('Stand-up', {
    reply: 'accepted',
    recurrenceRule: { frequency: 'daily', occurrence: 3 },
    exceptions: { '2027-06-16': { reply: 'declined' } },
  });
  const store = await openStore({ events: [standUp] });
  expect(selectEvents(store.getState()).map(({ start }) => new Date(start).getDate())).toEqual([
    15, 17,
  ]);
});

test('no read waits for the answers', async () => {
  device.delay = (name) => (name === 'getAttendees' ? 1.5 * MINUTE : 0);
  const store = await openStore({ events: [event('Review', { reply: 'declined' })] });
  device.events.push(event('School run'));
  await passMinutes(store, 1);
  expect(titlesIn(store)).toEqual(['Review', 'School run']);
  device.delay = () => 0;
  await passMinutes(store, 1);
  expect(titlesIn(store)).toEqual(['School run']);
});

test.each([
  ['with', {}],
  ['without', { lastModifiedDate: null }],
])(
  'a refresh of 40 unchanged meetings %s a date of change asks about two',
  async (name, fields) => {
    const store = await openStore({ events: meetings(40, fields) });
    expect(questions()).toBe(40);
    const events = selectEvents(store.getState());
    device.calls = [];
    await passMinutes(store, 1);
    expect(questions()).toBe(2);
    expect(selectEvents(store.getState())).toBe(events);
  },
);

test('a changed RSVP is noticed: on iOS at the next refresh, on Android in its turn', async () => {
  const wait = isIos ? 1 : 5;
  const store = await openStore({ events: meetings(10) });
  answer('Meeting 9', 'declined');
  await passMinutes(store, wait);
  expect(titlesIn(store)).not.toContain('Meeting 9');
  answer('Meeting 9', 'accepted');
  await passMinutes(store, wait);
  expect(titlesIn(store)).toContain('Meeting 9');
});
