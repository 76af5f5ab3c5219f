import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openWeek, pass, pick, press, restartApp, type } from '../../test/app';
import { device, isIos } from '../../test/device';
import { answer, expectText, openEditor, openEvent, save, sentUpdates } from '../../test/editor';
import { storedEvent } from '../../test/household';
import { blocks } from '../../test/week';
import { MINUTE } from '../utils/days';
import { DAY_MS } from '../utils/zones';

const STORY_MS = 120_000;
const FADE_MS = 120;
/** Six weeks, and a day's margin either side. */
const DAYS_IN_REACH = 44;
const CLEOS = { calendarId: 'home', notes: '[family: cleo]' };

const piano = (fields) =>
  storedEvent('Piano', '2027-07-01T16:30', '2027-07-01T17:00', {
    ...CLEOS,
    recurrenceRule: { frequency: 'weekly', endDate: '2027-07-15T22:00:00.000Z' },
    ...fields,
  });

/** Fills in Cleo's lesson for six Thursdays at 16:00. Her piano overlaps the third to the fifth. */
async function enterLesson(events = [piano()]) {
  await openEditor('Add event', { now: '2027-06-17T15:30', events });
  type('Title', 'Swim');
  await press('Cleo', 'checkbox');
  await press('Repeat, Never');
  await press('Weekly', 'radio');
  await press('Until a date', 'radio');
  await pick('Repeat until', '2027-07-22T12:00');
}

async function openNextLesson(weeks = 1) {
  await answer(...Array(weeks).fill('Next week'));
  await openEvent(/^Swim/);
}

/** After a restart, the lessons of this week and of the six after it. */
async function lessonsOfTerm() {
  await restartApp();
  await openWeek();
  const lessons = [];
  for (let week = 0; week < 7; week++) {
    lessons.push(...blocks('Swim').map(({ label }) => label));
    await answer('Next week');
  }
  return lessons;
}

test('the clash line looks along the series, for a year at most', async () => {
  await enterLesson();
  expectText('Every Thursday until 22 July');
  expectText('Clashes with Piano on 3 of 6 dates, first on 1 July.');
  await press('No end', 'radio');
  expectText('Clashes with Piano on 3 of 53 dates in a year, first on 1 July.');
});

/** The days that the device was asked for since the last call, in each reading of one calendar. */
function takeReadings() {
  const readings = device.calls.filter((call) => call[0] === 'listEvents' && call[3] === 'home');
  device.calls = [];
  return readings.map(([, start, end]) => Math.round((end - start) / DAY_MS));
}

test('the clash line reads around its dates, and once; Save reads the weeks in reach', async () => {
  await enterLesson();
  // Weekly had no end at first. Of its 53 dates four are in reach; the others are read a day each.
  expect(takeReadings().filter((days) => days !== DAYS_IN_REACH)).toEqual(Array(49).fill(1));

  await press('No end', 'radio');
  await pick('Start time', '2027-06-17T16:15');
  await press('Ana', 'checkbox');
  expect(takeReadings()).toEqual([]);
  await pass(MINUTE);
  expect(takeReadings()).toEqual([DAYS_IN_REACH]);

  await press('Save');
  await pass(FADE_MS);
  expect(takeReadings()).toEqual([]);
  await pass(1000);
  expect(takeReadings()).toEqual([DAYS_IN_REACH]);
});

test('a declined meeting beyond the weeks in reach is no clash, and a failed read is told', async () => {
  const meeting = piano({
    reply: 'declined',
    startDate: '2027-09-02T15:00:00.000Z',
    endDate: '2027-09-02T16:00:00.000Z',
    recurrenceRule: null,
  });
  await enterLesson([meeting]);
  await press('No end', 'radio');
  expect(screen.queryByText(/clash/i)).toBeNull();
  device.refuses = (name) => name === 'listEvents';
  await press('Monday', 'checkbox');
  expectText(/could not be read/);
});

test('a rule made elsewhere is shown in words, and is not rewritten', async () => {
  const recurrenceRule = { frequency: 'weekly', interval: 3 };
  await openEditor(/^Piano/, { now: '2027-07-01T09:00', events: [piano({ recurrenceRule })] });
  expectText('Every 3 weeks, as set in the calendar app');
  expect(screen.queryByRole('button', { name: /^Repeat/ })).toBeNull();
  type('Title', 'Violin');
  await (isIos ? save('This and following') : answer('Save all events'));
  expect(sentUpdates()).toEqual([{ title: 'Violin' }]);
  expect(device.events).toMatchObject([{ title: 'Violin', recurrenceRule }]);
});

if (isIos) {
  test('Never ends a series with that date, once the question has named what goes', async () => {
    const events = [piano({ exceptions: { '2027-07-15': { title: 'Exam' } } })];
    await openEditor(/^Piano/, { now: '2027-07-08T09:00', events });
    await press(/^Repeat/);
    await press('Never', 'radio');
    await save();
    expectText(/replaces what was changed for 15 July\./);
    await answer('This and following', 'Previous week');
    expect(blocks('Piano')).toHaveLength(1);
    await answer('Next week');
    expect(blocks('Piano')).toHaveLength(1);
    await answer('Next week');
    expect([...blocks('Piano'), ...blocks('Exam')]).toEqual([]);
  });

  test(
    'a term’s lesson is entered once, then skipped, moved, changed and ended early',
    async () => {
      await enterLesson();
      await save();
      expect(device.events).toHaveLength(2);

      await openNextLesson();
      await answer('Delete event', 'This event');
      await openNextLesson();
      await pick('Start date', '2027-07-02T12:00');
      await save('This event');
      await openNextLesson(2);
      await pick('Start time', '2027-07-15T15:30');
      expect(screen.queryByText(/clash/i)).toBeNull();
      await save('This and following');
      await openEvent(/^Swim/);
      await press(/^Repeat/);
      await pick('Repeat until', '2027-07-16T12:00');
      await save('This and following');

      expect(await lessonsOfTerm()).toEqual([
        'Swim, Thu 17 Jun, 16:00 – 17:00, Cleo, repeats',
        'Swim, Fri 2 Jul, 16:00 – 17:00, Cleo, repeats',
        'Swim, Thu 8 Jul, 16:00 – 17:00, Cleo, repeats, conflict',
        'Swim, Thu 15 Jul, 15:30 – 16:30, Cleo, repeats',
      ]);
    },
    STORY_MS,
  );
} else {
  test(
    'a term’s lesson is entered once, renamed and ended early; the calendar app does the rest',
    async () => {
      await enterLesson();
      await save();
      expect(device.events).toHaveLength(2);

      await openNextLesson();
      expect(screen.getByLabelText('Start time')).toBeDisabled();
      await press('Open in the calendar app');
      expect(Linking.openURL).toHaveBeenLastCalledWith(
        `content://com.android.calendar/time/${Date.parse('2027-06-24T16:00')}`,
      );
      type('Title', 'Swimming');
      await answer('Save all events');
      await openNextLesson(2);
      await press('Delete event');
      expect(screen.queryByRole('button', { name: 'This event' })).toBeNull();
      await answer('This and following');

      expect(await lessonsOfTerm()).toEqual([
        'Swimming, Thu 17 Jun, 16:00 – 17:00, Cleo, repeats',
        'Swimming, Thu 24 Jun, 16:00 – 17:00, Cleo, repeats',
        'Swimming, Thu 1 Jul, 16:00 – 17:00, Cleo, repeats, conflict',
      ]);
    },
    STORY_MS,
  );

  test('a lesson on two weekdays says that a change is for one of them', async () => {
    await enterLesson();
    await press('Monday', 'checkbox');
    await save();
    await openEvent(/^Swim/);
    expectText(/This is the series of the Thursdays; the Mondays stay as they are\./);
  });

  test('an occurrence that was moved says that only it changes, and only it does', async () => {
    const moved = { startDate: '2027-07-09T15:30:00.000Z', endDate: '2027-07-09T16:00:00.000Z' };
    const events = [piano({ exceptions: { '2027-07-08': moved } })];
    await openEditor(/^Piano/, { now: '2027-07-09T09:00', events });
    expectText(/a change here affects only this one/);
    type('Title', 'Exam');
    await save();
    expect(blocks('Exam')).toHaveLength(1);
    await answer('Next week');
    expect(blocks('Piano')).toHaveLength(1);
  });
}
