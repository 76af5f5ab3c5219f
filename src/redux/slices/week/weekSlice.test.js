import { openStore, pass } from '../../../../test/app';
import { storedEvent } from '../../../../test/household';
import { entryWritten, selectHasRead } from '../calendar/calendarSlice';
import { selectEventsAround } from '../calendar/eventSelectors';
import { clockTicked } from '../clock/clockSlice';
import { selectShownAgenda } from './weekSelectors';
import {
  goToDay,
  returnedToToday,
  selectShownWeek,
  selectWidenedIndex,
  turnWeek,
  weekReset,
  widenOverlap,
} from './weekSlice';

const thursday = (title, from, to, fields) =>
  storedEvent(title, `2027-06-17T${from}`, `2027-06-17T${to}`, fields);

const timesOf = ({ startDate, endDate }) => ({
  start: Date.parse(startDate),
  end: Date.parse(endDate),
});

test('going to a day widens it, also when it is today', async () => {
  const { dispatch, getState } = await openStore();
  dispatch(goToDay('2027-06-15'));
  expect(selectWidenedIndex(getState())).toBe(1);
  dispatch(turnWeek(1));
  expect(selectWidenedIndex(getState())).toBe(1);
});

test.each([
  ['Today', returnedToToday(), '2027-06-14'],
  ['an idle hub', weekReset(), '2027-06-14'],
  ['midnight', null, '2027-07-05'],
])('a widened day goes back on %s', async (cause, action, week) => {
  const { dispatch, getState } = await openStore();
  dispatch(goToDay('2027-07-09'));
  jest.setSystemTime(new Date('2027-06-16T00:00'));
  dispatch(action ?? clockTicked());
  await pass();
  expect(selectWidenedIndex(getState())).toBeNull();
  expect(selectShownWeek(getState())).toBe(week);
});

test('a week that is turned to is read, whichever screen turns it', async () => {
  const { dispatch, getState } = await openStore();
  dispatch(turnWeek(20));
  await pass();
  expect(selectHasRead(getState(), selectShownAgenda(getState()))).toBe(true);
});

const HOME = { calendarId: 'home' };

test.each([
  ['another of the member’s', 3, {}, thursday('Call', '10:30', '11:30')],
  ['another of Everyone’s', 3, HOME, thursday('Call', '10:30', '11:30', HOME)],
  ['one at the very same times', 3, {}, thursday('Call', '10:00', '11:00')],
  ['an event in another column', null, {}, thursday('Call', '10:30', '11:30', HOME)],
  ['one that only touches it', null, {}, thursday('Call', '11:00', '12:00')],
  ['a banner', null, {}, storedEvent('Trip', '2027-06-16T09:00', '2027-06-18T09:00')],
])('a save beside %s makes the wide day %s', async (other, index, fields, event) => {
  const saved = thursday('Dentist', '10:00', '11:00', fields);
  const { dispatch, getState } = await openStore({ events: [saved, event] });
  dispatch(widenOverlap(timesOf(saved)));
  expect(selectWidenedIndex(getState())).toBe(index);
});

test('an overlap in another week widens nothing', async () => {
  const events = [thursday('Dentist', '10:00', '11:00'), thursday('Call', '10:30', '11:30')];
  const { dispatch, getState } = await openStore({ events });
  dispatch(turnWeek(1));
  dispatch(widenOverlap(timesOf(events[0])));
  expect(selectWidenedIndex(getState())).toBeNull();
});

test('an edit derives the events of its own week again, and of no other', async () => {
  const later = storedEvent('Later', '2027-06-24T10:00', '2027-06-24T11:00');
  const { dispatch, getState } = await openStore({
    events: [thursday('Swim', '10:00', '11:00'), later],
  });
  const weeks = () =>
    ['2027-06-14', '2027-06-21'].map((week) => selectEventsAround(getState(), week, 7));
  const [, untouched] = weeks();
  const [entry] = getState().calendar.entries;
  dispatch(entryWritten({ entry: { ...entry, title: 'Dive' } }));
  expect(weeks().flat()).toMatchObject([{ title: 'Dive' }, { title: 'Later' }]);
  expect(weeks()[1]).toBe(untouched);
});
