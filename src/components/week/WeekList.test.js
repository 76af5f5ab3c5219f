import { fireEvent, screen, within } from '@testing-library/react-native';
import { openApp, openWeek, pass, PHONE, press, restartApp, type } from '../../../test/app';
import { device } from '../../../test/device';
import { FAMILY, storedEvent } from '../../../test/household';
import { blocks, rows } from '../../../test/week';
import { LIGHT } from '../../config/theme';
import * as listRows from '../../domain/week/listRows';
import { tintOf } from '../../utils/color';
import { MINUTE } from '../../utils/days';

const [ANA, , CLEO] = FAMILY.members;

const event = (title, day, from, to, fields) =>
  storedEvent(title, `2027-06-${day}T${from}`, `2027-06-${day}T${to}`, fields);

const SWIM = event('Swim', 15, '16:00', '17:00', { notes: '[family: cleo]', location: 'Lido' });
const CALL = event('Call', 15, '16:00', '17:00');
const LATER = event('Later', 22, '10:00', '11:00');
const SOUP = { id: '2027-06-15:lunch', date: '2027-06-15', slot: 'lunch', text: 'Soup' };

async function showSecondView({ events, size }) {
  await openApp({ events, size, stored: { mealPlan: [SOUP] } });
  await openWeek();
  await press(size ? 'Show as a list' : 'Show as a planner');
}

const titlesOf = (boxes) => boxes.map(({ label }) => label.split(',')[0]);
const heads = () => screen.queryAllByTestId('column-head').map(({ props }) => props['aria-label']);
const inside = ({ element }, text) =>
  within(element).queryByText(text, { includeHiddenElements: true });

test('the list says who takes whom, follows the chips and the paging, and is remembered', async () => {
  await showSecondView({ size: PHONE, events: [SWIM, CALL, LATER] });
  expect(
    rows()
      .map(({ label, hasBadge }) => [label, hasBadge])
      .sort(),
  ).toEqual([
    ['Call, Tue 15 Jun, 16:00 – 17:00, Ana, conflict', true],
    ['Soup, lunch, Tue 15 Jun, 12:30', false],
    ['Swim, Tue 15 Jun, 16:00 – 17:00, Cleo with Ana, Lido, conflict', true],
  ]);
  expect(screen.getByText('Cleo with Ana · Lido')).toBeOnTheScreen();
  expect(rows('Swim')[0].backgroundColor).toBe(tintOf(CLEO.color, LIGHT));
  await press('Only Cleo', 'checkbox');
  expect(titlesOf(rows())).toEqual(['Soup', 'Swim']);
  expect(rows('Swim')[0].hasBadge).toBe(false);

  await restartApp();
  await openWeek();
  await press('Next week');
  await press(/^Later/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Later');
  expect(blocks()).toEqual([]);
});

describe('the planner', () => {
  test('shows a shared event in each column, with who comes along, and reads it out once', async () => {
    await showSecondView({ events: [SWIM, CALL, LATER] });
    expect(heads()).toEqual(['Ana', 'Ben', 'Cleo', 'Dev', 'Everyone']);
    const [anas, cleos] = rows('Swim');
    expect(anas).toMatchObject({ hasBadge: true, backgroundColor: tintOf(ANA.color, LIGHT) });
    expect(cleos).toMatchObject({ hasBadge: false, backgroundColor: tintOf(CLEO.color, LIGHT) });
    expect([inside(anas, 'C'), inside(cleos, 'A')]).not.toContain(null);
    expect(screen.getAllByRole('button', { name: /^Swim/ })).toHaveLength(1);
    expect(rows('Soup')).toHaveLength(1);

    await press('Next week');
    expect(titlesOf(rows())).toEqual(['Later']);
    await press('Only Ana', 'checkbox');
    expect(heads()).toEqual([]);
    expect(titlesOf(rows())).toEqual(['Later']);
  });

  test('starts an event for the member and day of a cell', async () => {
    await showSecondView({ events: [] });
    const [friday, cleo] = [4, 2];
    const page = screen.getByTestId('week-page');
    const cells = within(page).getAllByTestId('planner-cell', { includeHiddenElements: true });
    fireEvent.press(cells[friday * 5 + cleo]);
    await pass();
    type('Title', 'Piano');
    await press('Save');
    await pass(1000);
    expect(rows('Piano')[0].label).toMatch(/^Piano, Fri 18 Jun, .*, Cleo$/);
  });

  test('counts most of a crowded day, and the count opens that member’s day', async () => {
    const events = Array.from({ length: 40 }, (_, index) =>
      event(`Job ${index}`, 17, '10:00', '11:00', index < 30 ? {} : { calendarId: 'ben-calendar' }),
    );
    await showSecondView({ events });
    expect(rows('Job')).toHaveLength(6);
    await press('+7 more, Thu 17 Jun, Ben, conflict');
    expect(screen.getByRole('heading', { name: '10 events for Ben' })).toBeOnTheScreen();
  });

  test('draws nothing at a minute’s tick, and only the day of a change', async () => {
    await showSecondView({ events: [SWIM, event('Choir', 18, '19:00', '20:00')] });
    const drawDay = jest.spyOn(listRows, 'cellsOfDay');
    await pass(MINUTE);
    device.events = [SWIM, { ...device.events[1], title: 'Concert' }];
    await pass(MINUTE);
    expect(drawDay.mock.calls.map(([{ day }]) => day)).toEqual(['2027-06-18']);
    drawDay.mockRestore();
  });
});
