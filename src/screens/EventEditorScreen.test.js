import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, openWeek, pass, pick, press, restartApp, type } from '../../test/app';
import { device, isIos } from '../../test/device';
import { disk } from '../../test/disk';
import { calendar, CALENDARS, storedEvent } from '../../test/household';
import { bannerLabels, blocks } from '../../test/week';

const dentist = (fields) => storedEvent('Dentist', '2027-06-15T10:00', '2027-06-15T11:00', fields);

async function openEditor(button, options) {
  await openApp(options);
  await openWeek();
  await press(button);
}

async function save(label = 'Save') {
  await press(label);
  await pass(1000);
}

const callsOf = (wanted) =>
  device.calls.filter(([name]) => name === wanted).map(([, fields]) => fields);
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

test('an empty title and an end before the start get messages, and the form stays', async () => {
  await openEditor('Add event');
  type('Notes', 'Bring the form');
  await pick('End time', '2001-01-15T10:00');
  await save();
  expectText('The title cannot be empty.');
  expectText('The end must be after the start.');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring the form');
  expect(device.events).toEqual([]);
});

test('a clash is named before saving, also on a day far from the week on screen', async () => {
  await openEditor('Add event', {
    events: [storedEvent('Gala', '2027-12-03T10:30', '2027-12-03T12:00')],
  });
  await press('Ana', 'checkbox');
  expect(screen.queryByText(/Clashes/)).toBeNull();
  await pick('Start date', '2027-12-03T12:00');
  expectText('Clashes with Gala (Ana, Fri 3 Dec, 10:30 – 12:00).');
});

test('a refused save keeps the form, and a double tap saves once', async () => {
  await openEditor('Add event');
  type('Title', 'Swim');
  device.refuses = (name) => name === 'createEvent';
  await save();
  expectText('The store refused createEvent.');

  device.refuses = () => false;
  device.delay = () => 200;
  const button = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(button);
  fireEvent.press(button);
  await pass(3000);
  expect(device.events).toMatchObject([{ title: 'Swim', calendarId: 'home', notes: '' }]);
});

test('only the changed fields are sent', async () => {
  const stored = dentist({
    alarms: [{ relativeOffset: -30 }],
    location: 'High St',
    notes: 'Floss',
  });
  await openEditor(/^Dentist/, { events: [stored] });
  type('Title', 'Hygienist');
  await save();
  expect(callsOf('event.update')).toEqual([{ title: 'Hygienist' }]);
  expect(device.events).toEqual([{ ...stored, title: 'Hygienist' }]);
});

test('changing the end leaves the start to the second', async () => {
  await openEditor(/^Dentist/, {
    events: [storedEvent('Dentist', '2027-06-15T10:00:30', '2027-06-15T11:00')],
  });
  await pick('End time', '2001-01-15T11:30');
  await save();
  expect(callsOf('event.update')).toEqual([{ endDate: '2027-06-15T10:30:00.000Z' }]);
});

test('changing members keeps unknown ids, and notes that were edited elsewhere meanwhile', async () => {
  await openEditor(/^Dentist.*Ana/, {
    events: [dentist({ notes: 'Floss<br>[family:&nbsp;stranger]' })],
  });
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Floss');
  expect(screen.getByRole('checkbox', { name: 'Ana', checked: true })).toBeDisabled();
  expectText('Locked for Ana, because the event is in their calendar.');

  device.events = [dentist({ notes: 'Floss twice\n[family: stranger]' })];
  await press('Cleo', 'checkbox');
  await save();
  expect(device.events[0].notes).toBe('Floss twice\n[family: cleo, stranger]');
});

test('an event deleted elsewhere is reported, and can be saved as a new one', async () => {
  await openEditor(/^Dentist/, { events: [dentist()] });
  device.events = [];
  type('Title', 'Hygienist');
  await save();
  expectText('This event was deleted or moved in another app.');
  await save('Save as a new event');
  expect(device.events).toMatchObject([{ title: 'Hygienist', calendarId: 'ana-calendar' }]);
});

test('deleting asks first', async () => {
  await openEditor(/^Dentist/, { events: [dentist()] });
  await press('Delete event');
  await press('Cancel');
  expect(device.events).toHaveLength(1);
  await press('Delete event');
  await save('Delete');
  expect(device.events).toEqual([]);
  expect(blocks()).toEqual([]);
});

test('all-day can be switched on and off again', async () => {
  setTimeZone('Asia/Tokyo');
  await openEditor(/^Dentist/, { events: [dentist()] });
  await press('All day', 'switch');
  await save();
  expect(bannerLabels()).toEqual(['Dentist, Tue 15 Jun, all day, Ana']);

  await press(/^Dentist/);
  await press('All day', 'switch');
  await save();
  expect(blocks()[0].label).toBe('Dentist, Tue 15 Jun, 9:00 – 10:00, Ana');
});

test('an event changes calendar only where the store can move it whole', async () => {
  await openEditor(/^Dentist/, { events: [dentist()] });
  if (isIos) await press('Home', 'radio');
  else expect(screen.queryByRole('radio')).toBeNull();
  await save();
  expect(device.events[0].calendarId).toBe(isIos ? 'home' : 'ana-calendar');
});

test('of a read-only event only the members change, on this device', async () => {
  const calendars = [
    calendar('home', 'School', { allowsModifications: false }),
    ...CALENDARS.slice(1),
  ];
  await openEditor(/^Dentist/, { calendars, events: [dentist({ calendarId: 'home' })] });
  expect(screen.getByLabelText('Title').props.readOnly).toBe(true);
  expect(screen.queryByRole('button', { name: 'Delete event' })).toBeNull();
  await press('Cleo', 'checkbox');
  await save();
  expect(callsOf('event.update')).toEqual([]);

  await restartApp();
  await openWeek();
  expect(blocks()[0].label).toMatch(/, Cleo$/);
  await press('Add event');
  expect(screen.queryByRole('radio', { name: 'School' })).toBeNull();
});

test('the editor names the copy that it changes', async () => {
  const events = [dentist(), dentist({ id: 'copy', calendarId: 'ben-calendar' })];
  await openApp({ events });
  await openWeek();
  fireEvent.press(blocks()[0].element);
  await pass();
  expectText('This changes the copy in Ana’s calendar, not the one in Ben’s calendar.');
  expect(screen.getByRole('checkbox', { name: 'Ben', checked: true })).toBeDisabled();
});

describe('a weekly event', () => {
  const series = () =>
    ['01', '08', '15'].map((day) =>
      storedEvent('Piano', `2027-06-${day}T16:00`, `2027-06-${day}T17:00`, {
        id: day,
        seriesId: 'piano',
        calendarId: 'home',
      }),
    );
  const starts = () => device.events.map(({ startDate }) => startDate.slice(8, 16));

  beforeEach(() => setTimeZone('America/New_York'));

  if (isIos) {
    test('moves, takes members and is deleted one occurrence at a time', async () => {
      await openEditor(/^Piano/, { now: '2027-06-08T09:00', events: series() });
      await pick('Start time', '2001-01-15T17:00');
      await press('Cleo', 'checkbox');
      await save();
      await press('Next week');
      await press('Piano, Tue 15 Jun, 16:00 – 17:00, Everyone');
      await press('Delete event');
      await save('Delete');
      expect(starts()).toEqual(['01T20:00', '08T21:00']);
    });
  } else {
    test('is renamed as a series, and is moved and deleted only by the calendar app', async () => {
      await openEditor(/^Piano/, { now: '2027-06-08T09:00', events: series() });
      expect(screen.getByLabelText('Start time')).toBeDisabled();
      expect(screen.queryByRole('button', { name: 'Delete event' })).toBeNull();
      await press('Open in the calendar app');
      expect(callsOf('event.editInCalendar')).toHaveLength(1);

      type('Title', 'Violin');
      await save('Save all events');
      expect(callsOf('event.update')).toEqual([{ title: 'Violin' }]);
      expect(starts()).toEqual(['01T20:00', '08T20:00', '15T20:00']);
    });
  }
});

test('a starred event fills the form with one tap, until it is unstarred', async () => {
  await openEditor(/^Dentist/, { events: [dentist({ notes: 'Private' })] });
  await press('Add to favourites');
  await save('Close');
  expect(JSON.stringify(disk.records('favorites'))).not.toContain('Private');

  await press('Next week');
  await press('Add event');
  await press('Dentist');
  await press('Remove from favourites');
  await save();
  expect(blocks()[0].label).toBe('Dentist, Tue 22 Jun, 10:00 – 11:00, Ana');
  expect(disk.records('favorites')).toMatchObject([{ deleted: true }]);
});
