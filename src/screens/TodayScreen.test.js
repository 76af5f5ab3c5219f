import { fireEvent, screen, within } from '@testing-library/react-native';
import { openApp, openKitchen, openWeek, pass, press, type } from '../../test/app';
import { storedEvent } from '../../test/household';
import { reminder } from '../../test/kitchen';
import { labelOf } from '../../test/week';
import * as dayPlan from '../domain/today/dayPlan';
import { MINUTE } from '../utils/days';

const event = (title, day, from, to, fields) =>
  storedEvent(title, `2027-06-${day}T${from}`, `2027-06-${day}T${to}`, fields);

const BENS = { calendarId: 'ben-calendar' };
const RUN = event('Run', 15, '08:00', '09:02');
const CUBS = event('Cubs', 15, '18:00', '19:15', { notes: '[family: dev]' });
const YOGA = event('Yoga', 15, '18:30', '19:30');
const GYM = event('Gym', 15, '12:00', '13:00', { ...BENS, location: 'Town hall' });

const chips = (stage) => screen.queryAllByTestId(`${stage}-chip`).map(labelOf);

test('each person’s next event stands out, and a tick redraws only a row that changes', async () => {
  await openApp({ events: [RUN, GYM, CUBS] });
  const others = ['Gym, 12:00 – 13:00 · Town hall', 'Cubs, 18:00 – 19:15 with Ana'];
  expect(chips('current')).toEqual(['Run, 8:00 – 9:02', ...others]);
  expect(chips('later')).toEqual(['Cubs, 18:00 – 19:15 with Dev']);

  const drawRow = jest.spyOn(dayPlan, 'fitChips');
  await pass(MINUTE);
  expect(drawRow).not.toHaveBeenCalled();
  await pass(MINUTE);
  expect(drawRow).toHaveBeenCalledTimes(1);
  drawRow.mockRestore();
  expect(chips('over')).toEqual(['Run, 8:00, over']);
  expect(chips('current')).toEqual(['Cubs, 18:00 – 19:15 with Dev', ...others]);
});

test('only whoever is double-booked has badges; a chip opens its event, and a row the Week', async () => {
  await openApp({ events: [CUBS, YOGA] });
  const badges = (row) => within(row).queryAllByTestId('conflict-mark').length;
  expect(screen.getAllByTestId('person-row').map(badges)).toEqual([2, 0, 0, 0]);
  await press(/^Yoga/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Yoga');
  await press('Close');
  await pass(1000);
  fireEvent.press(screen.getAllByTestId('person-row')[1]);
  await pass();
  expect(screen.getByRole('heading', { name: '14 – 20 June' })).toBeOnTheScreen();
});

test('a row without room counts the rest, which opens that person’s day', async () => {
  const lessons = [...'0123456789'].map((hour) =>
    event(`Driving lesson ${hour}`, 15, `1${hour}:00`, `1${hour}:30`, BENS),
  );
  await openApp({ events: [RUN, ...lessons] });
  await press(`+${10 - screen.getAllByText(/^Driving lesson/).length} more for Ben`);
  expect(screen.getByRole('heading', { name: '10 events for Ben' })).toBeOnTheScreen();
});

test('on a Sunday, tomorrow’s line leads into next week, and Add is always there', async () => {
  const events = [
    event('Walk', 20, '10:00', '11:00'),
    event('Swim', 21, '08:00', '09:00'),
    event('Call', 21, '08:30', '09:00'),
  ];
  await openApp({ now: '2027-06-20T09:00', events });
  await press('Add an event today');
  type('Title', 'Picnic');
  await press('Save');
  await pass(1000);
  expect(screen.getByRole('button', { name: /^Everyone: Picnic/ })).toBeOnTheScreen();

  await press('Tomorrow: 8:00 Swim, 8:30 Call, conflict');
  await openWeek();
  expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName('Monday 21 June');
});

test('the shopping card says how many there are to buy', async () => {
  await openKitchen('Today', { reminders: [...'ABCDEF'].map((title) => reminder(title)) });
  expect(screen.getByText('Shopping · 6 to buy')).toBeOnTheScreen();
});
