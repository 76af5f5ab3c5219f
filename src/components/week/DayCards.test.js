import { rendersDuring } from '../../../test/renders';
import { act, screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { openApp, openWeek, pass, press, TABLET } from '../../../test/app';
import { device } from '../../../test/device';
import { CALENDARS } from '../../../test/household';
import { blocks, labelOf } from '../../../test/week';
import { crowdedWeek, LIFTS_WEEK, recordsOfPlan } from '../../../test/weekPlans';
import { MINUTE } from '../../utils/days';

const HIDDEN = { includeHiddenElements: true };

async function showPlan(plan) {
  const { events, ...stored } = recordsOfPlan({ ...plan, allDay: [] });
  await openApp({ now: '2027-06-16T12:20', stored, calendars: CALENDARS, events });
  await openWeek();
}

/** A text is one view, whatever is nested in it. */
function viewsIn(node) {
  if (node.type === 'Text') return 1;
  const own = typeof node.type === 'string' ? 1 : 0;
  return node.children.reduce((count, child) => count + viewsIn(child), own);
}

const viewsOnScreen = () =>
  screen.getAllByTestId('week-page').reduce((count, page) => count + viewsIn(page), 0);

const headNames = () => screen.getAllByTestId('column-head').map(labelOf);

test('the wide day has a headed column for each member, in every week', async () => {
  await showPlan(LIFTS_WEEK);
  expect(headNames()).toEqual([...LIFTS_WEEK.members, 'Everyone']);
  await press('Next week');
  expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName('Wednesday 23 June');
  expect(headNames()).toEqual([...LIFTS_WEEK.members, 'Everyone']);
});

test('a screen reader meets each event once, and hears who is in it', async () => {
  await showPlan(LIFTS_WEEK);
  const labels = screen.getAllByTestId(/^event-(block|caption)$/).map(labelOf);
  expect(labels).toHaveLength(LIFTS_WEEK.events.length);
  expect(labels).toContain('School run, Wed 16 Jun, 8:15 – 8:50, Maya, Leo and Lily');
  expect(labels).toContain('Orthodontist, Thu 17 Jun, 11:00 – 11:30, Tom and Zoe');
});

test('a name’s accent has room above its line, and every text a number of lines', async () => {
  await showPlan({ members: ['Émile'], events: [[0, '10:00', '11:00', 'Échecs', ['Émile']]] });
  const texts = within(blocks()[0].element).getAllByText(/É/);
  expect(texts).toHaveLength(2);
  for (const { props } of texts) {
    const { fontSize, paddingTop } = StyleSheet.flatten(props.style);
    expect(paddingTop).toBeGreaterThanOrEqual(0.2 * fontSize);
    expect(props.numberOfLines).toBe(1);
  }
});

test('with eight members and text at 200%, the columns keep their heads and count what has no room', async () => {
  const plan = crowdedWeek(150, 8);
  await showPlan(plan);
  act(() => Dimensions.set({ window: { ...TABLET, scale: 2, fontScale: 2 } }));
  await pass();
  expect(headNames()).toEqual([...plan.members, 'Everyone']);
  expect(screen.getAllByTestId('more-events').length).toBeGreaterThan(0);
  expect(within(blocks()[0].element).getAllByText(/./, HIDDEN)[0]).toHaveStyle({ fontSize: 24 });
});

describe('counts', () => {
  test('a card is a view for its title, its time, each avatar and its bar', async () => {
    await showPlan(LIFTS_WEEK);
    const viewsOf = (title) => viewsIn(blocks(title)[0].element);
    expect(['Piano', 'Orthodontist', 'Guitar'].map(viewsOf)).toEqual([3, 5, 4]);
    expect(viewsOnScreen()).toBeLessThanOrEqual(280);
  });

  test('600 events a week draw no more than fits', async () => {
    await showPlan(crowdedWeek(600, 5));
    expect(viewsOnScreen()).toBeLessThanOrEqual(580);
  });

  test('a changed title draws only its card and its rail', async () => {
    await showPlan(LIFTS_WEEK);
    const idle = await rendersDuring(() => pass(MINUTE));
    device.events = device.events.map((event) =>
      event.title === 'Piano' ? { ...event, title: 'Violin' } : event,
    );
    const edit = await rendersDuring(() => pass(MINUTE));
    expect(blocks('Violin')).toHaveLength(1);
    expect(edit.components - idle.components).toBeLessThanOrEqual(14);
  });
});
