import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { openApp, pass, PHONE, press, restartApp, setAppState, TABLET, type } from '../../test/app';
import { disk } from '../../test/disk';
import { FAMILY } from '../../test/household';
import { storedTasks } from '../../test/routines';

const routineTasks = [...storedTasks('cleo', ['Wash', 'Dress']), ...storedTasks('dev', ['Eat'])];
const AT_START = ['Wash, Cleo', 'Dress, Cleo', 'Eat, Dev'];

async function openBoard({ stored, ...options } = {}) {
  await openApp({ stored: { routineTasks, ...stored }, ...options });
  await press('Routines', 'tab');
}

const task = (name) => screen.getByRole('checkbox', { name });
const cards = () => screen.queryAllByTestId('routine-task');
const shownTasks = () => cards().map(({ props }) => props.accessibilityLabel);

/** A touch inside a control, found by where the board has put it. */
function touchOn(control, down = 0) {
  let view = control;
  while (!view.props.jestAnimatedStyle) view = view.parent;
  const [{ translateX }, { translateY }] = getAnimatedStyle(view).transform;
  const [x, y] = [translateX + 40, translateY + 30 + down];
  return { x, y, absoluteX: x, absoluteY: y };
}

async function drag(from, to, lastState = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('hold-task'), [
      { state: State.BEGAN, ...from },
      { state: State.ACTIVE, ...from },
      { state: State.ACTIVE, ...to },
      { state: lastState, ...to },
    ]),
  );
  await pass(400);
}

test.each([TABLET, PHONE])(
  'dragging reorders, and fills an empty column, at $width',
  async (size) => {
    await openBoard({ size });
    await drag(touchOn(task('Dress, Cleo')), touchOn(task('Wash, Cleo')));
    const emptyPlace = touchOn(screen.getByRole('button', { name: 'Add task for Shared' }));
    await drag(touchOn(task('Eat, Dev')), emptyPlace);

    await restartApp();
    await press('Routines', 'tab');
    expect(shownTasks()).toEqual(['Dress, Cleo', 'Wash, Cleo', 'Eat, Shared']);
    expect(disk.records('routineCompletions')).toEqual([]);
  },
);

test('a still hold ticks; a cancelled drag, or one let go outside, changes nothing', async () => {
  await openBoard();
  const wash = touchOn(task('Wash, Cleo'));
  await drag(wash, touchOn(task('Wash, Cleo'), 3));
  await drag(wash, touchOn(task('Eat, Dev')), State.CANCELLED);
  await drag(wash, touchOn(task('Eat, Dev'), -400));

  expect(task('Wash, Cleo')).toBeChecked();
  expect(shownTasks()).toEqual(AT_START);
  expect(touchOn(task('Wash, Cleo'))).toEqual(wash);
});

test('the gesture reaches only worklets, apart from the two calls that it sends to React', async () => {
  await openBoard();
  const plain = new Set();
  function visit(value, name) {
    if (typeof value !== 'function') return;
    if (!value.__workletHash) plain.add(name);
    for (const [inner, held] of Object.entries(value.__closure ?? {})) visit(held, inner);
  }
  for (const [name, handler] of Object.entries(getByGestureTestId('hold-task').handlers)) {
    visit(handler, name);
  }
  // Under Jest, `scheduleOnRN` is the browser's version, which is not a worklet.
  expect([...plain].sort()).toEqual(['letGo', 'scheduleOnRN', 'setLifted']);
});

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
    'Wash is now 1 of 2 for Dev',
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

test('the minute tick redraws no task, and ticking one redraws no other', async () => {
  await openBoard();
  const before = cards().map(({ props }) => props);
  await pass(61_000);
  await press('Wash, Cleo', 'checkbox');
  expect(cards().map(({ props }, index) => props === before[index])).toEqual([false, true, true]);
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
