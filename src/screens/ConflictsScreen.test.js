import { screen } from '@testing-library/react-native';
import { openApp, openWeek, pass, press } from '../../test/app';
import { device, isIos } from '../../test/device';
import { FAMILY, storedEvent } from '../../test/household';

const onFriday = (title, from, to, fields) =>
  storedEvent(title, `2027-06-18T${from}`, `2027-06-18T${to}`, fields);

const CALL = onFriday('Call', '16:30', '17:30');
const SWIM = onFriday('Swim', '16:00', '17:00', {
  calendarId: 'home',
  notes: 'Goggles\n[family: ana, cleo]',
});

async function openConflicts(options) {
  await openApp(options);
  await openWeek();
  await press('1 conflict');
}

const wideDay = () => screen.getByRole('button', { expanded: true });
const storedSwim = () => device.events.find(({ id }) => id === 'Swim');

test('it says who is double-booked and who is free, and opening an event widens its day', async () => {
  await openConflicts({ events: [SWIM, CALL] });
  expect(screen.getByRole('heading', { name: 'Ana is double-booked' })).toBeOnTheScreen();
  expect(screen.getByText('Ben is free then.')).toBeOnTheScreen();
  await press('Call, Fri 18 Jun, 16:30 – 17:30, Ana, conflict');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call');
  for (let sheets = 2; sheets > 0; sheets--) {
    await press('Close');
    await pass(1000);
  }
  expect(wideDay()).toHaveAccessibleName('Friday 18 June');
});

test('Show leads to the day, side by side', async () => {
  await openConflicts({ events: [SWIM, CALL], size: { width: 820, height: 1180 } });
  await press('Show Ana, Fri 18 Jun, 16:00 – 17:30');
  await pass(1000);
  expect(wideDay()).toHaveAccessibleName('Friday 18 June');
});

test('the event with a child can be given to a free adult, and taken back', async () => {
  await openConflicts({ events: [SWIM, CALL] });
  expect(screen.getAllByRole('button', { name: /^Give to/ })).toHaveLength(1);
  await press('Give to Ben: Swim');
  expect(storedSwim()).toEqual({ ...SWIM, notes: 'Goggles\n[family: ben, cleo]' });
  expect(screen.getByText('No conflicts this week')).toBeOnTheScreen();
  await pass(1000);
  await press('Undo');
  expect(storedSwim()).toEqual(SWIM);
  expect(screen.getByRole('heading', { name: 'Ana is double-booked' })).toBeOnTheScreen();
});

test('of a series only that date is given, or none where the store cannot do so safely', async () => {
  const series = { ...SWIM, recurrenceRule: { frequency: 'weekly' }, timeZone: 'Europe/London' };
  await openConflicts({ events: [series, CALL] });
  await press('Give to Ben: Swim');
  expect(storedSwim().notes).toBe(SWIM.notes);
  expect(
    screen.getByRole('button', { name: isIos ? 'Undo' : 'Open calendar app' }),
  ).toBeOnTheScreen();
});

test('an event in the adult’s own calendar leads to the editor instead', async () => {
  await openConflicts({ events: [{ ...SWIM, calendarId: 'ana-calendar' }, CALL] });
  expect(screen.queryByRole('button', { name: /^Give to/ })).toBeNull();
  expect(screen.getByText(/^This is in Ana’s own calendar/)).toBeOnTheScreen();
  await press('Edit Swim');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Swim');
});

test('sentences that begin with a Hebrew name are marked as left to right', async () => {
  const names = { ana: 'נועה', ben: 'דוד' };
  const members = FAMILY.members.map((one) => ({ ...one, name: names[one.id] ?? one.name }));
  await openConflicts({ events: [SWIM, CALL], stored: { members } });
  expect(screen.getByText('\u200eנועה\u200e is double-booked')).toBeOnTheScreen();
  expect(screen.getByText('\u200eדוד\u200e is free then.')).toBeOnTheScreen();
});
