import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, openWeek, pass, pick, press, restartApp, type } from '../../test/app';
import { device, isIos } from '../../test/device';
import { disk } from '../../test/disk';
import { answer, expectText, openEditor, openEvent, save, sentUpdates } from '../../test/editor';
import { calendar, CALENDARS, storedEvent } from '../../test/household';
import { bannerLabels, blocks } from '../../test/week';

const dentist = (fields) => storedEvent('Dentist', '2027-06-15T10:00', '2027-06-15T11:00', fields);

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
  expect(sentUpdates()).toEqual([{ title: 'Hygienist' }]);
  expect(device.events).toEqual([{ ...stored, title: 'Hygienist' }]);
});

test('changing the end leaves the start to the second', async () => {
  await openEditor(/^Dentist/, {
    events: [storedEvent('Dentist', '2027-06-15T10:00:30', '2027-06-15T11:00')],
  });
  await pick('End time', '2001-01-15T11:30');
  await save();
  expect(device.events).toMatchObject([
    { startDate: '2027-06-15T09:00:30.000Z', endDate: '2027-06-15T10:30:00.000Z' },
  ]);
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
  await answer('Save as a new event');
  expect(device.events).toMatchObject([{ title: 'Hygienist', calendarId: 'ana-calendar' }]);
});

test('deleting asks first', async () => {
  await openEditor(/^Dentist/, { events: [dentist()] });
  await press('Delete event');
  await press('Cancel');
  expect(device.events).toHaveLength(1);
  await press('Delete event');
  await answer('Delete');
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

test('all-day cannot be switched on a date of a series, and the calendar app is offered', async () => {
  await openEditor(/^Dentist/, { events: [dentist({ recurrenceRule: { frequency: 'weekly' } })] });
  expect(screen.getByRole('switch', { name: /^All day/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Open in the calendar app' })).toBeOnTheScreen();
});

test('a calendar is no choice while it is the only one', async () => {
  await openEditor('Add event', { calendars: CALENDARS.slice(0, 1) });
  expectText('Home');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('an event changes calendar only where the store can move it whole', async () => {
  await openEditor(/^Dentist/, { events: [dentist()] });
  if (isIos) await press('Home', 'radio');
  else expect(screen.queryByRole('radio')).toBeNull();
  await save();
  expect(device.events[0].calendarId).toBe(isIos ? 'home' : 'ana-calendar');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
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
  await answer('Undo');
  expect(blocks()[0].label).toMatch(/, Everyone$/);
  await openEvent(/^Dentist/);
  await press('Cleo', 'checkbox');
  await save();
  expect(sentUpdates()).toEqual([]);

  await restartApp();
  await openWeek();
  expect(blocks()[0].label).toMatch(/, Cleo$/);
  await press('Add event');
  expect(screen.queryByRole('radio', { name: 'School' })).toBeNull();
});

test('a location shows on Today and in the editor, and is written only when edited', async () => {
  await openApp({ events: [dentist({ location: 'Smile\n1 High St' })] });
  expectText(/Smile, 1 High St$/);
  expect(screen.getByLabelText('Ana: Dentist, 10:00 – 11:00, Smile, 1 High St')).toBeOnTheScreen();

  await openWeek();
  await openEvent(/^Dentist/);
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Smile, 1 High St');
  type('Location', ' 2 Low St ');
  await save();
  expect(sentUpdates()).toEqual([{ location: '2 Low St' }]);
});

test.each([
  ['<p>Bring <b>kit</b></p>', 'Bring kit'],
  ['[Family: bring cake]', '[Family: bring cake]'],
  ['Lunch\n[Meal: Vegetarian]', 'Lunch\n[Meal: Vegetarian]'],
  ['Kit <TBC>, ask <ann@example.com>', 'Kit <TBC>, ask <ann@example.com>'],
])('the notes %j show as %j, and choosing a member keeps them', async (notes, shown) => {
  await openEditor(/^Dentist/, { events: [dentist({ notes })] });
  expect(screen.getByLabelText('Notes').props.value).toBe(shown);
  await press('Cleo', 'checkbox');
  await save();
  expect(device.events[0].notes).toBe(`${notes}\n[family: cleo]`);
});

// iOS does not tell apps which events are private.
if (!isIos) {
  test('a private event shows none of its words, and keeps them all through an edit', async () => {
    const words = { title: 'Therapy', notes: 'Dr Low', location: 'Clinic' };
    const expectNoWords = () => {
      const secrets = /Therapy|Dr Low|Clinic/;
      for (const query of ['queryAllByText', 'queryAllByLabelText', 'queryAllByDisplayValue']) {
        expect(screen[query](secrets, { includeHiddenElements: true })).toHaveLength(0);
      }
    };
    const events = [dentist({ id: 'secret', ...words, accessLevel: 'private' }), dentist()];
    await openEditor(/^Dentist/, { events });
    expectText('Clashes with Private (Ana, Tue 15 Jun, 10:00 – 11:00).');
    for (const sheet of ['1 conflict', 'This week', /^Private/]) {
      await answer('Close', sheet);
      expectNoWords();
    }

    expect(screen.getByLabelText('Title').props.readOnly).toBe(true);
    await pick('Start time', '2027-06-15T12:00');
    await press('Cleo', 'checkbox');
    await save();
    expectNoWords();
    expect(device.events[0]).toMatchObject({
      ...words,
      notes: 'Dr Low\n[family: cleo]',
      startDate: '2027-06-15T11:00:00.000Z',
    });
  });
}

describe('an event in two calendars', () => {
  const events = [dentist(), dentist({ id: 'copy', title: 'dentist', calendarId: 'ben-calendar' })];
  const hourOf = ({ id }) =>
    new Date(device.events.find((one) => one.id === id).startDate).getHours();
  const hours = () => events.map(hourOf);

  async function openAndMove(options) {
    await openEditor(/^Dentist/, { events, ...options });
    await pick('Start time', '2027-06-15T14:00');
  }

  test.each([
    ['In all calendars', [14, 14]],
    ['Only in Ben’s calendar', [10, 14]],
    ['Cancel', [10, 10]],
  ])('is moved as the answer "%s" says', async (choice, expected) => {
    await openAndMove();
    expect(screen.getByRole('checkbox', { name: 'Ben', checked: true })).toBeDisabled();
    await save();
    expectText('It is in Ana’s calendar and Ben’s calendar.');
    await answer(choice);
    expect(hours()).toEqual(expected);
    expect(device.events).toMatchObject([{ title: 'Dentist' }, { title: 'dentist' }]);
  });

  test.each([
    ['In all calendars', []],
    ['Only in Ben’s calendar', [events[0]]],
  ])('is deleted as the answer "%s" says', async (choice, left) => {
    await openEditor(/^Dentist/, { events });
    await answer('Delete event', choice);
    expect(device.events).toEqual(left);
  });

  test('warns before notes that the editor did not show are replaced', async () => {
    const noted = [dentist({ notes: 'Floss' }), { ...events[1], notes: 'Park\n[family: ana]' }];
    await openEditor(/^Dentist/, { events: noted });
    type('Notes', 'Floss twice');
    await save();
    expectText(/They differ in their notes, which this replaces/);
    await answer('Only in Ana’s calendar');
    expect(sentUpdates()).toEqual([{ notes: 'Floss twice' }]);
  });

  test('says which copy is read-only', async () => {
    const readOnly = calendar('ben-calendar', 'School', { allowsModifications: false });
    await openAndMove({ calendars: [...CALENDARS.slice(0, 2), readOnly] });
    await save();
    expectText(/In School it cannot be changed from here/);
    await answer('Only in Ana’s calendar');
    expect(hours()).toEqual([14, 10]);
  });

  test('says which copy was refused, and the next try saves that one', async () => {
    await openAndMove();
    device.refuses = (name) => name === 'event.update' && hours().includes(14);
    await save('In all calendars');
    expectText(/^Done, except in Ben’s calendar: /);
    device.refuses = () => false;
    await save();
    expect(hours()).toEqual([14, 14]);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

test('a save outside the shown week says where it went, and leads there', async () => {
  await openEditor('Add event');
  type('Title', 'Swim');
  await save();
  expect(screen.queryByText(/^Saved for/)).toBeNull();

  await openEvent('Add event');
  type('Title', 'Fair');
  await pick('Start date', '2027-10-12T12:00');
  await save();
  expectText('Saved for 12 October');
  await answer('Show');
  expect(blocks()).toMatchObject([{ label: 'Fair, Tue 12 Oct, 10:00 – 11:00, Everyone' }]);
});

test('a save that the chosen member’s week hides says whose it is, and leads there', async () => {
  await openApp();
  await openWeek();
  await press('Only Cleo', 'checkbox');
  await openEvent('Add event');
  type('Title', 'Gym');
  await press('Cleo', 'checkbox');
  await press('Ben', 'checkbox');
  await save();
  expectText('Saved for Ben on 15 June');
  await answer('Show');
  expect(blocks()).toMatchObject([{ label: 'Gym, Tue 15 Jun, 10:00 – 11:00, Ben' }]);
});

test('a save that leaves an overlap shows both side by side, on any day', async () => {
  const gala = storedEvent('Gala', '2027-06-18T10:30', '2027-06-18T12:00');
  await openEditor(/^Dentist/, { events: [dentist(), gala] });
  await pick('Start date', '2027-06-18T12:00');
  await save();
  expect(screen.getByRole('button', { name: /^Friday 18 June/, expanded: true })).toBeOnTheScreen();
});

test('a save says what changed, and Undo brings back what was stored', async () => {
  const stored = dentist({
    notes: '<p>Floss</p>',
    location: 'Smile\n1 High St',
    alarms: [{ relativeOffset: -30 }],
  });
  await openEditor(/^Dentist/, { events: [stored] });
  type('Location', 'Clinic');
  type('Notes', 'Brush');
  await press('Cleo', 'checkbox');
  await pick('Start date', '2027-10-12T12:00');
  await save();
  expectText(
    'Changed the members, location and notes of “Dentist”, and moved it to Tue 12 Oct, 10:00 – 11:00',
  );
  expect(screen.getByRole('button', { name: 'Show' })).toBeOnTheScreen();
  await answer('Undo');
  expect(device.events).toEqual([stored]);
  expect(blocks()[0].label).toMatch(/^Dentist, Tue 15 Jun, 10:00 – 11:00, Ana/);
});

test('old tags that only back up a marker go, but none of a read-only or a shown event', async () => {
  const tag = (eventId, calendarId) => ({ eventId, calendarId, memberIds: ['cleo'] });
  const needed = [tag('trip', 'school'), tag('Dentist', 'ana-calendar')];
  const backups = Array.from({ length: 1500 }, (_, index) => tag(`old-${index}`, 'home'));
  await openEditor('Add event', {
    calendars: [...CALENDARS, calendar('school', 'School', { allowsModifications: false })],
    events: [dentist()],
    stored: { eventTags: [...needed, ...backups] },
  });
  type('Title', 'Swim');
  await press('Dev', 'checkbox');
  await save();
  const tags = disk.records('eventTags');
  expect(tags).toHaveLength(1003);
  expect(tags).toEqual(expect.arrayContaining([...needed, backups.at(-1)]));
});
