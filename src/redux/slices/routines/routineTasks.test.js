import { openStore, pass, reopenStore } from '../../../../test/app';
import { disk } from '../../../../test/disk';
import { FAMILY } from '../../../../test/household';
import { storedTasks } from '../../../../test/routines';
import { STARTER_CHECKLISTS, TASK_ICONS } from '../../../config/routines';
import { daysFrom } from '../../../utils/days';
import { selectShownSection, showSection } from './routinesSlice';
import { clockTicked } from '../clock/clockSlice';
import { saveMember } from '../family/family';
import { addChecklist, changeTask, moveTask, selectColumns, tasksDeleted } from './routineTasks';
import { selectIsDone, toggleTask } from './routineTicks';

const routineTasks = [...storedTasks('cleo', ['Wash', 'Dress']), ...storedTasks('dev', ['Eat'])];

const board = (store, section = 'morning') =>
  Object.fromEntries(
    selectColumns(store.getState(), section).map(({ owner, tasks }) => [
      owner.name,
      tasks.map((task) => task.title),
    ]),
  );

function tickAt(store, time) {
  jest.setSystemTime(new Date(time));
  store.dispatch(clockTicked());
}

test('a move stamps one record, and takes the tick along', async () => {
  const store = await openStore({ stored: { routineTasks } });
  store.dispatch(toggleTask('cleo Wash'));
  store.dispatch(moveTask('cleo Wash', 'dev', 0));
  await pass();

  const stamped = disk.records('routineTasks').filter((task) => task.updatedAt > '2027-06');
  expect(stamped).toMatchObject([{ id: 'cleo Wash' }]);
  const reopened = await reopenStore();
  expect(board(reopened)).toEqual({ Cleo: ['Dress'], Dev: ['Wash', 'Eat'], Shared: [] });
  expect(selectIsDone(reopened.getState(), 'cleo Wash')).toBe(true);
});

test('tasks follow a joined member, and are hidden but kept without a child to own them', async () => {
  const joined = { id: 'old', deleted: true, mergedInto: 'dev' };
  const strays = [
    ...storedTasks('old', ['Read'], { sortIndex: 5000 }),
    ...storedTasks('gone', ['Run']),
  ];
  const store = await openStore({
    stored: { members: [...FAMILY.members, joined], routineTasks: [...routineTasks, ...strays] },
  });
  store.dispatch(saveMember({ id: 'cleo', isChild: false }));
  expect(board(store)).toEqual({ Dev: ['Eat', 'Read'], Shared: [] });

  store.dispatch(saveMember({ id: 'cleo', isChild: true }));
  await pass();
  expect(board(store).Cleo).toEqual(['Wash', 'Dress']);
  expect(disk.records('routineTasks').filter((task) => !task.deleted)).toHaveLength(5);
});

test('a checklist skips what each column has, however it was typed', async () => {
  const store = await openStore({
    stored: { routineTasks: storedTasks('cleo', [' brush  TEETH']) },
  });
  const list = {
    section: 'morning',
    titles: ['Brush teeth', 'Pack bag'],
    ownerIds: ['cleo', 'dev'],
  };
  expect(store.dispatch(addChecklist(list))).toHaveLength(3);
  expect(store.dispatch(addChecklist(list))).toEqual([]);
  expect(board(store)).toMatchObject({ Cleo: [' brush  TEETH', 'Pack bag'], Dev: list.titles });
});

test.each(STARTER_CHECKLISTS)('each task of $name has a picture of its own', async (checklist) => {
  const store = await openStore();
  store.dispatch(addChecklist({ ...checklist, ownerIds: ['cleo'] }));
  const [{ tasks }] = selectColumns(store.getState(), checklist.section);
  const icons = new Set([TASK_ICONS.Star, ...tasks.map((task) => task.icon)]);
  expect(icons.size).toBe(checklist.titles.length + 1);
});

test('changing a deleted task, or giving one to an adult, says why it fails', async () => {
  const store = await openStore({ stored: { routineTasks } });
  store.dispatch(tasksDeleted('dev Eat'));
  expect(() => store.dispatch(changeTask('dev Eat', { title: 'X' }))).toThrow('has been deleted');
  expect(() => store.dispatch(moveTask('cleo Wash', 'ana', 0))).toThrow('no longer on the board');
});

test('a tick has the local date, and the latest 60 dates are kept', async () => {
  setTimeZone('America/Denver');
  const routineCompletions = daysFrom('2027-04-06', 70).map((date) => ({
    taskId: 'dev Eat',
    date,
  }));
  const store = await openStore({
    now: '2027-06-15T20:00',
    stored: { routineTasks, routineCompletions },
  });
  store.dispatch(toggleTask('cleo Wash'));
  await pass();
  const kept = disk.records('routineCompletions');
  expect(kept.map(({ date }) => date)).toEqual(daysFrom('2027-04-17', 60));
  expect(kept.at(-1)).toMatchObject({ memberId: 'cleo', doneAt: expect.stringMatching('-16T02') });
});

test('a tick holds after the clock was set back past every kept date', async () => {
  const routineCompletions = daysFrom('2030-01-01', 60).map((date) => ({
    taskId: 'dev Eat',
    date,
  }));
  const store = await openStore({ stored: { routineTasks, routineCompletions } });
  store.dispatch(toggleTask('cleo Wash'));
  expect(selectIsDone(store.getState(), 'cleo Wash')).toBe(true);
});

test('the board follows the time of day, and a chosen section stays while it is in use', async () => {
  const store = await openStore({ now: '2027-06-15T13:59', stored: { routineTasks } });
  const shown = () => selectShownSection(store.getState());
  expect(shown()).toBe('morning');
  tickAt(store, '2027-06-15T14:00');
  expect(shown()).toBe('evening');

  store.dispatch(showSection('morning'));
  tickAt(store, '2027-06-15T14:09');
  store.dispatch(toggleTask('cleo Wash'));
  tickAt(store, '2027-06-15T14:18');
  expect(shown()).toBe('morning');
  tickAt(store, '2027-06-15T14:19');
  expect(shown()).toBe('evening');
  tickAt(store, '2027-06-16T00:00');
  expect(shown()).toBe('morning');
});
