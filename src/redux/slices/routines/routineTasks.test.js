import { openStore, pass, reopenStore } from '../../../../test/app';
import { disk } from '../../../../test/disk';
import { FAMILY } from '../../../../test/household';
import { storedTasks } from '../../../../test/routines';
import { STARTER_CHECKLISTS, TASK_ICONS } from '../../../config/routines';
import { daysFrom } from '../../../utils/days';
import { recordsReplaced } from '../../records/recordSlice';
import { selectShownSection, setEditing, showSection } from './routinesSlice';
import { clockTicked } from '../clock/clockSlice';
import { deleteMember, saveMember } from '../family/family';
import { selectColumns, selectIsDone } from './routineSelectors';
import { addChecklist, changeTask, deleteTask, moveTask } from './routineTasks';
import { toggleTask } from './routineTicks';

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

test('a move stamps one record, and leaves the tick behind', async () => {
  const store = await openStore({ stored: { routineTasks } });
  store.dispatch(toggleTask('cleo Wash'));
  store.dispatch(moveTask('cleo Wash', 'dev', 0));
  await pass();

  const stamped = disk.records('routineTasks').filter((task) => task.updatedAt > '2027-06');
  expect(stamped).toMatchObject([{ id: 'cleo Wash' }]);
  const reopened = await reopenStore();
  expect(board(reopened)).toEqual({ Cleo: ['Dress'], Dev: ['Wash', 'Eat'], Shared: [] });
  expect(selectIsDone(reopened.getState(), 'cleo Wash')).toBe(false);
});

test('a tick survives a new place or title, but not a move made on another device', async () => {
  const store = await openStore({ stored: { routineTasks } });
  const isDone = () => selectIsDone(store.getState(), 'cleo Wash');
  store.dispatch(toggleTask('cleo Wash'));
  store.dispatch(moveTask('cleo Wash', 'cleo', 1));
  store.dispatch(changeTask('cleo Wash', { title: 'Scrub' }));
  expect(isDone()).toBe(true);
  store.dispatch(recordsReplaced({ routineTasks: [{ ...routineTasks[0], ownerId: 'dev' }] }));
  expect(isDone()).toBe(false);
});

test('a deletion is not undone for a child who has been deleted since', async () => {
  const store = await openStore({ stored: { routineTasks } });
  const { undo } = store.dispatch(deleteTask('cleo Wash'));
  store.dispatch(deleteMember('cleo'));
  expect(() => store.dispatch(undo)).toThrow('no longer on the board');
  await pass();
  expect(disk.records('routineTasks').filter((task) => !task.deleted)).toEqual([routineTasks[2]]);
});

test('Edit keeps its section past 14:00', async () => {
  const store = await openStore({ now: '2027-06-15T13:59', stored: { routineTasks } });
  store.dispatch(setEditing(true));
  store.dispatch(changeTask('cleo Wash', { title: 'Scrub' }));
  tickAt(store, '2027-06-15T14:00');
  expect(selectShownSection(store.getState())).toBe('morning');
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
    tasks: [{ title: 'Brush teeth' }, { title: 'Pack bag' }],
    ownerIds: ['cleo', 'dev'],
  };
  expect(store.dispatch(addChecklist(list)).message).toBe('Added 3 tasks');
  expect(store.dispatch(addChecklist(list)).message).toBe('Those tasks are on the board already');
  expect(board(store)).toMatchObject({
    Cleo: [' brush  TEETH', 'Pack bag'],
    Dev: ['Brush teeth', 'Pack bag'],
  });
});

test.each(STARTER_CHECKLISTS)('each task of $name has a picture of its own', async (checklist) => {
  const store = await openStore();
  store.dispatch(addChecklist({ ...checklist, ownerIds: ['cleo'] }));
  const [{ tasks }] = selectColumns(store.getState(), checklist.section);
  const icons = new Set([TASK_ICONS.Star, ...tasks.map((task) => task.icon)]);
  expect(icons.size).toBe(checklist.tasks.length + 1);
});

test('changing a deleted task, or giving one to an adult, says why it fails', async () => {
  const store = await openStore({ stored: { routineTasks } });
  store.dispatch(deleteTask('dev Eat'));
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
