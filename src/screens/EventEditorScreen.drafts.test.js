import { screen } from '@testing-library/react-native';
import { pick, press, type } from '../../test/app';
import { device, isIos } from '../../test/device';
import { disk } from '../../test/disk';
import { answer, expectText, openEditor, openEvent, save } from '../../test/editor';
import { calendar, CALENDARS, storedEvent } from '../../test/household';
import { blocks } from '../../test/week';

const SENTENCE = /^Describe it/;

const labels = () => blocks().map(({ label }) => label);

async function fillIn(sentence) {
  type(SENTENCE, sentence);
  await answer('Fill in');
}

describe('a starred event', () => {
  beforeEach(async () => {
    const swim = storedEvent('Swim', '2027-06-15T16:00', '2027-06-15T16:30', {
      calendarId: 'school',
      location: 'Lido',
      notes: 'Locker 12\n[family: cleo]',
    });
    await openEditor(/^Swim/, {
      calendars: [...CALENDARS, calendar('school', 'School')],
      stored: { settings: [{ linkedCalendarIds: ['home', 'school'], hour12: false }] },
      events: [swim],
    });
    await answer('Add to favourites', 'Delete event', 'Delete');
    await openEvent('Add event');
  });

  const stored = (start, end, fields) => {
    const { id, ...event } = storedEvent(
      'Swim',
      `2027-06-15T${start}`,
      `2027-06-15T${end}`,
      fields,
    );
    return [event];
  };

  test('fills the form with one tap, calendar included, until it is unstarred', async () => {
    expect(JSON.stringify(disk.records('favorites'))).not.toContain('Locker');
    await answer('Swim', 'Remove from favourites', 'Save');
    expect(device.events).toMatchObject(
      stored('16:00', '16:30', { calendarId: 'school', location: 'Lido', notes: '[family: cleo]' }),
    );
    expect(disk.records('favorites')).toMatchObject([{ deleted: true }]);
  });

  test('is not a namesake for somebody else, which can be starred beside it', async () => {
    type('Title', 'Swim');
    await press('Dev', 'checkbox');
    await answer('Add to favourites', 'Swim (Cleo, 16:00)');
    await press('Dev', 'checkbox');
    await press('Cleo', 'checkbox');
    await press('Remove from favourites');
    expect(disk.records('favorites').map(({ deleted }) => Boolean(deleted))).toEqual([true, false]);
  });

  test('leaves the time, the members and the calendar that the user chose', async () => {
    await pick('Start time', '2027-06-15T11:00');
    await press('Dev', 'checkbox');
    await press('Home', 'radio');
    await answer('Swim', 'Save');
    expect(device.events).toMatchObject(
      stored('11:00', '11:30', { calendarId: 'home', notes: '[family: dev]' }),
    );
  });
});

test('a second sentence keeps nothing of the first', async () => {
  await openEditor('Add event');
  await fillIn('Cleo swim every Thursday 4pm');
  expectText('Every Thursday');
  await fillIn('bins Friday 7pm');
  await save();
  expect(labels()).toEqual(['bins, Fri 18 Jun, 19:00 – 20:00, Everyone']);
});

test('a sentence without a day or a name keeps those that the user chose', async () => {
  await openEditor('Friday 18 June');
  await openEvent('Add event');
  await press('Dev', 'checkbox');
  await fillIn('dentist 3pm');
  await save();
  expect(labels()).toEqual(['dentist, Fri 18 Jun, 15:00 – 16:00, Dev']);
});

test('Save fills in a waiting sentence, and saves only at the next tap', async () => {
  await openEditor('Add event');
  type(SENTENCE, 'swim Thursday 4pm');
  await save();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('swim');
  expect(device.events).toEqual([]);
  await save();
  expect(labels()).toEqual(['swim, Thu 17 Jun, 16:00 – 17:00, Everyone']);
});

test('a sentence is not lost without a question, and one that is refused does not block Save', async () => {
  await openEditor('Add event');
  await fillIn('something sometime');
  await answer('Close', 'Keep editing');
  expectText("Couldn't understand, please fill in manually");
  type('Title', 'Something');
  await save();
  expect(device.events).toMatchObject([{ title: 'Something' }]);
});

test('a sentence beside a typed title is filled in before anything is saved', async () => {
  await openEditor('Add event');
  type('Title', 'Swim');
  type(SENTENCE, 'Cleo Thursday 4pm');
  await save();
  expect(device.events).toEqual([]);
  await save();
  expect(labels()).toEqual(['Swim, Thu 17 Jun, 16:00 – 17:00, Cleo']);
});

test('a refused sentence names the cause', async () => {
  await openEditor('Add event');
  await fillIn('Ben gym Monday 6:30');
  expectText("Couldn't understand, please fill in manually. Add am or pm to the time.");
});

test('a birthday is a yearly all-day series, or goes to the calendar app if the store cannot make one', async () => {
  await openEditor('Add event');
  await fillIn('Gran’s birthday every Aug 30');
  expectText('Every year on 30 August');
  await save();
  if (isIos) {
    expect(device.events).toMatchObject([
      { allDay: true, recurrenceRule: { frequency: 'yearly' } },
    ]);
  } else {
    expectText(/only the calendar app can repeat an all-day event/);
    expect(device.events).toEqual([]);
    await answer('Save and open');
    expect(device.events).toMatchObject([{ allDay: true, startDate: '2027-08-30T00:00:00.000Z' }]);
    expect(device.calls.map(([name]) => name)).toContain('event.editInCalendar');
  }
});
