import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Provider } from 'react-redux';
import { openApp, pass, PHONE, press, restartApp, setAppState, type } from '../../test/app';
import { disk } from '../../test/disk';
import { FAMILY, storedEvent } from '../../test/household';
import { childrenWith, numberedTitles, storedTasks } from '../../test/routines';
import {
  AT_START,
  openBoard,
  redrawnBy,
  routineTasks,
  shownTasks,
  task,
} from '../../test/routinesBoard';
import { addTask } from '../redux/slices/routines/routineTasks';

test('a screen reader moves a task by its actions, and hears where it went', async () => {
  await openBoard();
  async function perform(name, actionName) {
    fireEvent(task(name), 'accessibilityAction', { nativeEvent: { actionName } });
    await pass();
  }
  expect(task('Wash, Cleo').props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Move down',
    'Move to Dev',
    'Move to Shared',
    'Edit',
  ]);
  await perform('Wash, Cleo', 'Move to Dev');
  await perform('Wash, Dev', 'Move up');
  expect(shownTasks()).toEqual(['Dress, Cleo', 'Wash, Dev', 'Eat, Dev']);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Moved “Wash” to 1st for Dev',
  );
});

test('suspended overnight with no timer fired, the board shows the new day unticked', async () => {
  await openBoard({ now: '2027-06-15T22:00' });
  await press('Morning', 'radio');
  await press('Eat, Dev', 'checkbox');
  expect(screen.getByText('All done!')).toBeOnTheScreen();

  await setAppState('background');
  jest.setSystemTime(new Date('2027-06-16T07:00'));
  await setAppState('active');
  expect(screen.getByRole('heading', { name: 'Wednesday 16 June' })).toBeOnTheScreen();
  expect(task('Eat, Dev')).not.toBeChecked();
});

const textsOf = (nodes) =>
  nodes
    .filter(({ type }) => type === 'Text')
    .flatMap(({ props }) => props.children)
    .filter((text) => /\w/.test(text ?? ''));

test('the header has the time and the children’s next event, and a minute redraws only those', async () => {
  const events = [
    storedEvent('Gym', '2027-06-15T07:50', '2027-06-15T08:50', { notes: '[family: ana]' }),
    storedEvent('School run', '2027-06-15T08:20', '2027-06-15T08:50', { notes: '[family: cleo]' }),
  ];
  await openBoard({ now: '2027-06-15T07:40', events });
  expect(screen.getByTestId('next-event')).toHaveTextContent('School run in 40 min');
  const redrawn = await redrawnBy(() => pass(60_000));
  expect(textsOf(redrawn)).toEqual(['7:41', 'Tuesday 15 June', 'School run', '\u00a0in 39 min']);
  expect(redrawn.length).toBeLessThanOrEqual(19);
});

test('a tick redraws its own card and its column’s count, however long the board', async () => {
  await openBoard({ stored: childrenWith(3, numberedTitles(8)) });
  const redrawn = await redrawnBy(() => press('Task 2, Dev', 'checkbox'));
  expect(textsOf(redrawn)).toEqual(['1 of 8', 'Task 2']);
  expect(redrawn.length).toBeLessThanOrEqual(31);
});

test('a finished column is filled with its colour, also after a restart', async () => {
  await openBoard();
  await press('Eat, Dev', 'checkbox');
  await restartApp();
  await press('Routines', 'tab');
  let head = screen.getByText('All done!');
  while (!StyleSheet.flatten(head.props.style)?.backgroundColor) head = head.parent;
  const dev = FAMILY.members.find(({ id }) => id === 'dev');
  expect(StyleSheet.flatten(head.props.style).backgroundColor).toBe(dev.color);
  expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
});

test('a new task goes to several children at once, and a tap on Tue picks Tuesday alone', async () => {
  await openBoard();
  await press('Add task for Dev');
  type('Title', 'wash');
  await press('Cleo', 'checkbox');
  await press('Tuesday', 'checkbox');
  await press('Save');
  expect(screen.getByText('Cleo already has “Wash” in the morning.')).toBeOnTheScreen();

  type('Title', 'Swim kit');
  await press('Save');
  expect(screen.getByText('Added “Swim kit” for Cleo and Dev')).toBeOnTheScreen();
  expect(disk.records('routineTasks').slice(3)).toMatchObject([
    { ownerId: 'cleo', weekdays: [2] },
    { ownerId: 'dev', weekdays: [2] },
  ]);
  await press('Undo');
  expect(shownTasks()).toEqual(AT_START);
});

test('Undo takes back all that one Save changed', async () => {
  await openBoard();
  await press('Edit');
  await press('Edit Wash, Cleo');
  type('Title', 'Scrub');
  await press('Dev', 'radio');
  await press('Weekend', 'radio');
  await press('Save');
  expect(screen.getByText('Changed “Scrub” and moved it to the morning for Dev')).toBeOnTheScreen();
  await press('Undo');
  await press('Done');
  expect(shownTasks()).toEqual(AT_START);
  expect(disk.records('routineTasks')[0]).not.toHaveProperty('weekdays');
});

test('an Undo goes when the tasks change again, even without a message', async () => {
  await openBoard();
  await press('Edit');
  await press('Edit Wash, Cleo');
  await press('Delete task');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  const { store } = screen.UNSAFE_getByType(Provider).props;
  act(
    () => void store.dispatch(addTask({ title: 'Wash', section: 'morning', ownerIds: ['cleo'] })),
  );
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('an Undo goes when a form opens, but outlasts a tick', async () => {
  await openBoard();
  await press('Edit');
  await press('Move Wash down, Cleo');
  await press('Done');
  await press('Eat, Dev', 'checkbox');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await press('Add task for Cleo');
  expect(screen.queryByText('Undo', { includeHiddenElements: true })).toBeNull();
});

test('Edit has the ways to fill the board, and each checklist starts whole', async () => {
  await openBoard();
  expect(screen.queryByRole('button', { name: 'Use starter checklist' })).toBeNull();
  await press('Edit');
  expect(screen.getByRole('button', { name: 'Add a child' })).toBeOnTheScreen();
  await press('Use starter checklist');
  await press('Brush teeth', 'checkbox');
  await press('Slow morning', 'radio');
  await press('Add');
  expect(screen.getByText('Added 10 tasks')).toBeOnTheScreen();
});

test.each([
  [
    ['Anna-Lena', 'Anna-Maria'],
    ['Anna-Lena', 'Anna-Maria'],
  ],
  [
    ['Anna-Lena', 'Anna-Maria', 'Bo', 'Cy', 'Di'],
    ['AL', 'AM'],
  ],
])('on a phone, the pinned row tells %j apart', async (names, labels) => {
  const members = childrenWith(names.length, []).members.map((child, at) => ({
    ...child,
    name: names[at],
  }));
  await openBoard({ size: PHONE, stored: { members } });
  labels.forEach((label, at) => {
    const button = screen.getByRole('button', { name: new RegExp(`^Go to ${names[at]}`) });
    expect(within(button).getByText(label, { includeHiddenElements: true })).toBeTruthy();
  });
});

test('a new task needs a title of 1 to 40 characters, and shows where it was put', async () => {
  await openBoard();
  await press('Add task for Dev');
  await press('Save');
  expect(screen.getByText('The title cannot be empty.')).toBeOnTheScreen();
  type('Title', 'x'.repeat(41));
  expect(screen.getByText('The title can have at most 40 characters.')).toBeOnTheScreen();

  type('Title', '  Walk the   DOG ');
  await press('Evening', 'radio');
  await press('Save');
  expect(shownTasks()).toEqual(['Walk the DOG, Dev']);
  expect(disk.records('routineTasks').at(-1)).toMatchObject({ icon: '🐶', section: 'evening' });
});

test('a long title takes smaller text before it is cut', async () => {
  const titles = ['Brush teeth', 'Put the reading book back in the red bag', 'W'.repeat(40)];
  await openBoard({ stored: childrenWith(3, titles) });
  const sizeOf = (title) => StyleSheet.flatten(screen.getAllByText(title)[0].props.style).fontSize;
  expect(titles.map(sizeOf)).toEqual([18, 14, 12]);
});

test('a task is changed in edit mode, and its deletion can be undone', async () => {
  await openBoard();
  await press('Edit');
  await press('Edit Wash, Cleo');
  type('Title', 'Scrub');
  await press('Bath', 'radio');
  await press('Dev', 'radio');
  await press('Save');
  await press('Edit Eat, Dev');
  await press('Delete task');
  await press('Done');
  expect(shownTasks()).toEqual(['Dress, Cleo', 'Scrub, Dev']);

  await press('Undo');
  expect(shownTasks()).toEqual(['Dress, Cleo', 'Eat, Dev', 'Scrub, Dev']);
  expect(disk.records('routineTasks')[0]).toMatchObject({ title: 'Scrub', icon: '🛁' });
});

test('deleting a member asks first, then deletes their tasks alone', async () => {
  await openApp({ stored: { routineTasks } });
  await press('Settings', 'tab');
  await press(/^Family/);
  await press(/^Cleo/);
  await press('Delete member');
  expect(screen.getByText(/also deletes their 2 routine tasks/)).toBeOnTheScreen();
  await press('Delete');
  expect(disk.records('routineTasks').filter(({ deleted }) => !deleted)).toEqual([routineTasks[2]]);
});

test('with no children, the board says how to add one and a checklist goes to Shared', async () => {
  await openBoard({ stored: { members: FAMILY.members.slice(0, 2), routineTasks: [] } });
  expect(screen.getByRole('button', { name: 'Add a child' })).toBeOnTheScreen();
  await press('Use starter checklist');
  await press('Shared', 'checkbox');
  await press('Add');
  expect(screen.getByText('Choose at least one column.')).toBeOnTheScreen();

  await press('Shared', 'checkbox');
  await press('Shoes on', 'checkbox');
  await press('Add');
  expect(shownTasks()).toHaveLength(4);
  expect(shownTasks()).toContain('Brush teeth, Shared');
  await press('Undo');
  expect(shownTasks()).toEqual([]);
});

test('Today shows the current section’s progress, and opens the board on it', async () => {
  await openBoard();
  await press('Wash, Cleo', 'checkbox');
  await press('Evening', 'radio');
  await press('Today', 'tab');
  await press('Morning routine: Cleo 1 of 2, Dev 0 of 1');
  expect(shownTasks()).toEqual(AT_START);
});

test('a title that is invisible, or that the child has on the same day, is refused', async () => {
  await openBoard({
    stored: { routineTasks: storedTasks('cleo', ['Brush teeth'], { weekdays: [2] }) },
  });
  await press('Add task for Cleo');
  type('Title', '\u200b');
  await press('Save');
  expect(screen.getByText('The title cannot be empty.')).toBeOnTheScreen();
  type('Title', ' brush  TEETH');
  expect(screen.getByText('Cleo already has “Brush teeth” in the morning.')).toBeOnTheScreen();

  await press('Weekend', 'radio');
  await press('Save');
  expect(disk.records('routineTasks')).toHaveLength(2);
});

test('a task that the editor moves to the evening is unticked there, until that is undone', async () => {
  await openBoard();
  await press('Wash, Cleo', 'checkbox');
  await press('Edit');
  await press('Edit Wash, Cleo');
  await press('Evening', 'radio');
  await press('Save');
  await press('Done');
  expect(task('Wash, Cleo')).not.toBeChecked();
  expect(screen.getByText('Moved “Wash” to the evening for Cleo')).toBeOnTheScreen();

  await press('Undo');
  await press('Morning', 'radio');
  expect(shownTasks()).toEqual(AT_START);
  expect(task('Wash, Cleo')).toBeChecked();
});

describe('on a Sunday', () => {
  const now = '2027-06-20T09:00';

  test('a task for other days leaves the board, its progress and Today, but not Edit', async () => {
    await openBoard({ now });
    await press('Edit');
    await press('Edit Eat, Dev');
    expect(screen.getByRole('radio', { name: 'Every day' })).toBeChecked();
    await press('School days', 'radio');
    await press('Thursday', 'checkbox');
    await press('Save');
    expect(screen.getByText('Mon–Wed, Fri')).toBeOnTheScreen();
    expect(disk.records('routineTasks')[2].weekdays).toEqual([1, 2, 3, 5]);

    await restartApp();
    await press('Morning routine: Cleo 0 of 2');
    expect(shownTasks()).toEqual(['Wash, Cleo', 'Dress, Cleo']);
    expect(screen.getAllByText('Nothing today')).toHaveLength(2);
    expect(screen.queryByText('All done!')).toBeNull();
  });

  test('a task needs a day, and a daily one is stored without any', async () => {
    await openBoard({
      now,
      stored: { routineTasks: storedTasks('dev', ['Eat'], { weekdays: [1] }) },
    });
    await press('Edit');
    await press('Edit Eat, Dev, Mon');
    await press('Monday', 'checkbox');
    await press('Save');
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    await press('Every day', 'radio');
    await press('Save');
    expect(disk.records('routineTasks')[0]).not.toHaveProperty('weekdays');
  });

  test('new tasks for school days say why they are not on the board', async () => {
    await openBoard({ now, stored: { routineTasks: [] } });
    await press('Use starter checklist');
    await press('Add');
    expect(screen.getByText('Added 10 tasks, 4 for other days')).toBeOnTheScreen();
    expect(shownTasks()).not.toContain('Pack bag, Cleo');

    await press('Add task for Dev');
    type('Title', 'Lunch box');
    await press('School days', 'radio');
    await press('Save');
    expect(screen.getByText(/^Saved “Lunch box” \(School days\)/)).toBeOnTheScreen();
  });
});
