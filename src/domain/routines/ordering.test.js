import fc from 'fast-check';
import { storedTasks } from '../../../test/routines';
import { editsForMove } from './ordering';
import { columnsOf, SHARED } from './tasks';

const OWNERS = [{ id: 'cleo' }, { id: 'dev' }, SHARED];
const columnsFor = (tasks) => columnsOf(tasks, OWNERS, new Map(), 'morning', '2027-06-15');
const idsIn = (tasks) => columnsFor(tasks).map((column) => column.tasks.map(({ id }) => id));

function move(tasks, id, column, index) {
  const edits = editsForMove(id, columnsFor(tasks)[column], index);
  return tasks.map((task) => ({ ...task, ...edits.find((edit) => edit.id === task.id) }));
}

test('any sequence of moves puts each task where it was sent, and loses or doubles none', () => {
  const column = fc.nat(OWNERS.length - 1);
  // Ties, neighbours without a gap, and numbers too large to count on from.
  const sortIndex = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.constantFrom(0.5, 1024, 1e300));
  fc.assert(
    fc.property(
      fc.array(fc.tuple(column, sortIndex), { minLength: 1, maxLength: 12 }),
      fc.array(fc.tuple(fc.nat(), column, fc.nat(12)), { maxLength: 40, size: 'max' }),
      (starts, moves) => {
        let tasks = starts.flatMap(([at, number], index) =>
          storedTasks(OWNERS[at].id, [`Task ${index}`], { sortIndex: number }),
        );
        for (const [pick, to, index] of moves) {
          const { id } = tasks[pick % tasks.length];
          const expected = idsIn(tasks).map((ids) => ids.filter((other) => other !== id));
          expected[to].splice(index, 0, id);
          tasks = move(tasks, id, to, index);
          expect(idsIn(tasks)).toEqual(expected);
        }
        expect(new Set(idsIn(tasks).flat()).size).toBe(starts.length);
      },
    ),
  );
});

test('a move edits one record, and none if the task is there already', () => {
  const [cleo, dev] = columnsFor(storedTasks('cleo', ['A', 'B', 'C']));
  expect(editsForMove('cleo C', cleo, 1)).toEqual([
    { id: 'cleo C', ownerId: 'cleo', sortIndex: 1536 },
  ]);
  expect(editsForMove('cleo C', cleo, 0)).toHaveLength(1);
  expect(editsForMove('cleo C', dev, 0)).toMatchObject([{ ownerId: 'dev' }]);
  expect(editsForMove('cleo B', cleo, 1)).toEqual([]);
  expect(editsForMove('cleo C', cleo, Infinity)).toEqual([]);
});
