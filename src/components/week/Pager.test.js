import { rendersDuring } from '../../../test/renders';
import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { openApp, openWeek, pass, press } from '../../../test/app';
import { storedEvent } from '../../../test/household';
import { bannerLabels, blocks } from '../../../test/week';
import { WEEKS_DRAWN } from '../../config/week';
import { shiftDay } from '../../utils/days';

const eventOn = (title, day, hour = 10) =>
  storedEvent(title, `${day}T${hour}:00`, `${day}T${hour}:30`);

/** "Week 0" is on this Tuesday, "Week 1" on the next, and so on. */
const WEEKLY = [0, 1, 2, 3, 4, 5].map((week) =>
  eventOn(`Week ${week}`, shiftDay('2027-06-15', 7 * week)),
);

async function showWeek(events) {
  await openApp({ events });
  await openWeek();
  await pass(1000);
}

const heading = () => screen.getByRole('heading', { name: /\d/ });
const pages = () => screen.getAllByTestId('week-page', { includeHiddenElements: true });
const offsetOf = (page) => getAnimatedStyle(page).transform[0].translateX;

/** The events on the pages that have been slid into view, whatever React takes to be shown. */
const inView = () => [
  ...new Set(
    pages()
      .filter((page) => offsetOf(page) === 0)
      .flatMap((page) => page.findAll(({ props }) => /^Week \d/.test(props['aria-label'])))
      .map(({ props }) => props['aria-label'].split(',')[0]),
  ),
];

/** A finger's tap reaches the gesture, and then the button too. */
async function tapNext() {
  await act(async () => fireGestureHandler(getByGestureTestId('next-week')));
  const nativeEvent = { pageX: 80, pageY: 30 };
  fireEvent.press(screen.getByRole('button', { name: 'Next week' }), { nativeEvent });
}

test('an arrow slides the next week into view before React draws anything', async () => {
  await showWeek(WEEKLY);
  expect(await rendersDuring(tapNext)).toEqual({ commits: 0, components: 0 });
  expect(inView()).toEqual(['Week 1']);
  await pass();
  expect(heading()).toHaveTextContent('21 – 27 June');
  expect(blocks('Week 1')).toHaveLength(1);
});

test('quick taps all count, and the pages wait for a week that is not drawn yet', async () => {
  await showWeek(WEEKLY);
  const seen = [];
  while (seen.length < 5) {
    await tapNext();
    seen.push(...inView());
  }
  expect(seen).toEqual(['Week 1', 'Week 2', 'Week 2', 'Week 2', 'Week 2']);
  await pass();
  await pass();
  expect(heading()).toHaveTextContent('19 – 25 July');
  expect(inView()).toEqual(['Week 5']);

  await press('Back to today');
  await pass();
  expect(inView()).toEqual(['Week 0']);
  await press('Next week');
  await pass();
  expect(inView()).toEqual(['Week 1']);
});

test('the page on screen lies in its parent, where Android lets it be touched', async () => {
  await showWeek(WEEKLY);
  await press(/^Show as a/);
  await press('Next week');
  await pass();
  const [page] = pages().filter((one) => !isHiddenFromAccessibility(one));
  expect(page).toHaveStyle({ left: 0 });
  expect(offsetOf(page)).toBe(0);
});

test('behind another tab only the week on screen is drawn, and its neighbours once it shows', async () => {
  await openApp({ events: WEEKLY });
  await pass(2000);
  const board = screen.getByTestId('week-board', { includeHiddenElements: true });
  fireEvent(board, 'layout', { nativeEvent: { layout: { width: 1156, height: 680 } } });
  await pass();
  await pass();
  const pagesOfOneWeek = 2;
  expect(pages()).toHaveLength(pagesOfOneWeek);
  await press('Week', 'tab');
  await pass();
  expect(pages()).toHaveLength(WEEKS_DRAWN.length * pagesOfOneWeek);
});

describe('what a turn draws', () => {
  const EIGHT_A_DAY = Array.from({ length: 56 * 7 }, (_, index) =>
    eventOn(`Club ${index}`, shiftDay('2027-06-07', Math.floor(index / 8)), 10 + (index % 8)),
  );
  const TRIPS = [...'ABC'].map((title) =>
    storedEvent(title, '2027-06-22T09:00', '2027-06-24T09:00', { calendarId: 'home' }),
  );

  async function countTurn(events) {
    await showWeek(events);
    return rendersDuring(async () => {
      await tapNext();
      await pass(1000);
    });
  }

  test('a week with three rows of banners costs no more than a plain one', async () => {
    const plain = await countTurn(WEEKLY);
    screen.unmount();
    const withBanners = await countTurn([...WEEKLY, ...TRIPS]);
    expect(bannerLabels()).toHaveLength(3);
    expect(plain.commits).toBe(2);
    expect(plain.components).toBeLessThan(160);
    expect(withBanners.components).toBeLessThanOrEqual(plain.components);
  });

  test('with 56 events a week, only the week that comes into reach is drawn', async () => {
    const { commits, components } = await countTurn(EIGHT_A_DAY);
    expect(commits).toBe(2);
    expect(components).toBeLessThan(660);
  });
});
