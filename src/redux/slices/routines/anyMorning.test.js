// Plays random days on the store and on a plain model of the board, which must agree throughout.
import fc from 'fast-check';
import { openStore, pass } from '../../../../test/app';
import { disk } from '../../../../test/disk';
import { storedTasks } from '../../../../test/routines';
import { clockTicked } from '../clock/clockSlice';
import { selectColumns, selectDoneCount, selectIsDone } from './routineSelectors';
import { changeTask, deleteTask, moveTask } from './routineTasks';
import { toggleTask } from './routineTicks';

const OWNERS = ['cleo', 'dev', 'shared'];
const SECTIONS = ['morning', 'evening'];
const routineTasks = [...storedTasks('cleo', [...'ABCD']), ...storedTasks('dev', [...'EF'])];

const isDue = ({ weekdays }) => weekdays?.includes(new Date().getDay() || 7) ?? true;
const idsOf = (tasks) => tasks.map(({ id }) => id);
const columnOf = (tasks, { ownerId, section }) =>
  tasks.filter((task) => task.ownerId === ownerId && task.section === section);

/** The model is one list of tasks, in the order in which the columns show them. */
function newGame({ dispatch }) {
  const tasks = routineTasks.map((task) => ({ ...task, isDone: false }));
  let undoLast = null;

  const remove = (task) => tasks.includes(task) && tasks.splice(tasks.indexOf(task), 1);

  function put(task, { ownerId, section }, index) {
    remove(task);
    task.isDone &&= task.ownerId === ownerId && task.section === section;
    const next = columnOf(tasks, Object.assign(task, { ownerId, section }))[index];
    tasks.splice(next ? tasks.indexOf(next) : tasks.length, 0, task);
  }

  function undoably(task, change) {
    const [was, index, day] = [{ ...task }, columnOf(tasks, task).indexOf(task), Date.now()];
    const { undo } = dispatch(change);
    if (!undo) return;
    undoLast = () => {
      dispatch(undo);
      const hasLeft = columnOf([task], was).length === 0;
      put(task, was, index);
      if (hasLeft) task.isDone = was.isDone && day === Date.now();
    };
  }

  const plays = {
    tick(task) {
      dispatch(toggleTask(task.id));
      task.isDone = !task.isDone;
    },
    drag(task, { ownerId, index }) {
      if (!isDue(task)) return;
      const column = columnOf(tasks, { ...task, ownerId });
      const displaced = column.filter(isDue)[index];
      undoably(task, moveTask(task.id, ownerId, index));
      put(task, { ...task, ownerId }, column.indexOf(displaced));
      const shown = columnOf(tasks, task).filter(isDue);
      expect(shown.indexOf(task)).toBe(Math.min(index, shown.length - 1));
    },
    switchSection(task) {
      const section = SECTIONS.find((other) => other !== task.section);
      undoably(task, changeTask(task.id, { section }));
      put(task, { ...task, section }, Infinity);
    },
    setDays(task, { weekdays }) {
      dispatch(changeTask(task.id, { weekdays }));
      task.weekdays = weekdays;
    },
    delete(task) {
      undoably(task, deleteTask(task.id));
      remove(task);
    },
    undo() {
      undoLast?.();
      undoLast = null;
    },
    midnight() {
      jest.setSystemTime(new Date().setHours(24, 0));
      dispatch(clockTicked());
      for (const task of everyTask) task.isDone = false;
    },
  };
  const everyTask = [...tasks];
  return { tasks, plays };
}

function expectSameBoard(state, model) {
  for (const section of SECTIONS) {
    for (const { owner, tasks, due } of selectColumns(state, section)) {
      const expected = columnOf(model, { ownerId: owner.id, section });
      const ticked = expected.filter((task) => isDue(task) && task.isDone);
      expect({
        tasks: idsOf(tasks),
        due: idsOf(due),
        ticked: idsOf(due).filter((id) => selectIsDone(state, id)),
        count: selectDoneCount(state, due),
      }).toEqual({
        tasks: idsOf(expected),
        due: idsOf(expected.filter(isDue)),
        ticked: idsOf(ticked),
        count: ticked.length,
      });
    }
  }
}

const step = fc.record({
  play: fc.constantFrom(
    ...'tick tick drag drag undo undo switchSection setDays delete midnight'.split(' '),
  ),
  pick: fc.nat(5),
  ownerId: fc.constantFrom(...OWNERS),
  index: fc.nat(4),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
});

test('no mix of changes loses, doubles or strands a task, and each count equals the ticks on show', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      disk.reset();
      const store = await openStore({ stored: { routineTasks } });
      const { tasks, plays } = newGame(store);
      for (const { play, pick, ...details } of steps) {
        if (tasks.length > 0) plays[play](tasks[pick % tasks.length], details);
        expectSameBoard(store.getState(), tasks);
      }
      await pass();
      const saved = disk.records('routineTasks').filter(({ deleted }) => !deleted);
      expect(idsOf(saved).sort()).toEqual(idsOf(tasks).sort());
    }),
    { seed: 15062027, numRuns: 60 },
  ));
