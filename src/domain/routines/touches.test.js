import fc from 'fast-check';
import { layOut, spotsOf } from './boardLayout';
import { boardMetrics } from './boardMetrics';
import { scrolledByEdge } from './carrying';
import { holderOf, NO_TOUCHES, outcomeOf, touchesAfter } from './touches';

const metrics = boardMetrics({ width: 1180, fontScale: 1, columnCount: 2, isTablet: true });
const layoutOf = (order) => layOut(order, metrics, { viewHeight: 700, fills: true });
const layout = layoutOf([[...'abcdefghijkl'], [...'xyz']]);
const on = (id, right = 0, down = 0) => {
  const { x, y } = spotsOf(layout)[id];
  return { x: x + 30 + right, y: y + 30 + down };
};
const tap = (taskId) => ({ type: 'tap', taskId });

/** A board and its clock. Each finger is named after the card that it lands on. */
function newBoard(scrolled = 0) {
  const view = { layout, scrolled };
  let touches = NO_TOUCHES;
  let now = 0;
  function send(type, fields) {
    touches = touchesAfter(touches, { type, now, ...fields }, view);
  }
  return {
    view,
    send,
    holder: () => holderOf(touches),
    down: (id, fields) => send('down', { id, at: on(id), ...fields }),
    move: (id, at) => send('move', { id, at }),
    wait(ms) {
      now += ms;
      send('time');
    },
    letGo(id) {
      const outcome = outcomeOf(touches, id, view);
      send('end', { id });
      return outcome;
    },
  };
}

function holding(id) {
  const board = newBoard();
  board.down(id);
  board.wait(500);
  return board;
}

test('presses that stray less than 16 pt are all taps, however long they last and overlap', () => {
  const ids = [...'abxy'];
  const wobble = fc.integer({ min: -11, max: 11 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...ids), wobble, wobble, fc.nat(600))),
      fc.shuffledSubarray(ids, { minLength: ids.length }),
      (moves, leaving) => {
        const board = newBoard();
        for (const id of ids) board.down(id);
        for (const [id, right, down, ms] of moves) {
          board.move(id, on(id, right, down));
          board.wait(ms);
        }
        expect(leaving.map(board.letGo)).toEqual(leaving.map(tap));
      },
    ),
  );
});

test.each([4, 10, 30, 50, 900])('a finger moving at %i pt/s lifts and ticks nothing', (speed) => {
  const board = newBoard();
  board.down('e');
  for (let up = 0; up < 100; up += speed / 50) {
    board.move('e', on('e', 0, -up));
    board.wait(20);
    expect(board.holder()).toBeUndefined();
  }
  expect(board.letGo('e')).toBeNull();
});

test('a trembling finger still lifts its card', () => {
  const board = newBoard();
  board.down('a');
  for (let frame = 0; frame < 25; frame++) {
    board.move('a', on('a', frame % 2 ? 4 : -4));
    board.wait(20);
  }
  expect(board.holder().taskId).toBe('a');
});

test('a mouse carries without a hold', () => {
  const board = newBoard();
  board.down('a', { isMouse: true });
  board.move('a', on('y'));
  expect(board.letGo('a')).toEqual({ type: 'drop', taskId: 'a', slot: { column: 1, index: 1 } });
});

test('a card that is carried away and back is not tapped', () => {
  const board = holding('a');
  board.move('a', on('c'));
  board.move('a', on('a'));
  expect(board.letGo('a')).toMatchObject({ type: 'drop', slot: { column: 0, index: 0 } });
});

test('a hold takes over from a resting hand, but not from a drag', () => {
  const board = holding('x');
  board.down('a');
  board.wait(500);
  board.move('a', on('b'));
  board.down('y');
  board.wait(500);
  expect(board.holder().taskId).toBe('a');
  expect([...'xya'].map(board.letGo)).toMatchObject([tap('x'), tap('y'), { type: 'drop' }]);
});

test.each([
  [-11, { column: 1, index: 0 }],
  [711, { column: 1, index: 3 }],
  [-60, undefined],
  [760, undefined],
])('a drop at the height %i lands in %j', (y, slot) => {
  const board = holding('c');
  board.move('c', { x: on('x').x, y });
  expect(board.letGo('c')?.slot).toEqual(slot);
});

test('a task that leaves the board is no longer in hand', () => {
  const board = holding('a');
  board.view.layout = layoutOf([['b'], []]);
  board.wait(16);
  expect(board.letGo('a')).toBeNull();
});

test('a card cannot be touched through the pinned names', () => {
  const board = newBoard(100);
  board.down('a', { at: on('a', 0, -100) });
  expect(board.letGo('a')).toBeNull();
});

test('a touch only stops a moving board, but counts after a single jump', () => {
  const board = newBoard();
  function tapAfterScroll(ms) {
    board.send('scroll');
    board.wait(ms);
    board.down('a');
    return board.letGo('a');
  }
  expect([16, 16, 200].map(tapAfterScroll)).toEqual([tap('a'), null, tap('a')]);
});

test('a carried card scrolls faster nearer an edge, but not by the edge that it began at', () => {
  function stepAt(id, y) {
    const board = holding(id);
    board.move(id, { x: on(id).x, y });
    return scrolledByEdge(board.holder(), { layout, scrolled: 100 }, 16) - 100;
  }
  expect(stepAt('a', 350)).toBe(0);
  expect(stepAt('a', 10)).toBeLessThan(0);
  expect(stepAt('a', 695)).toBeGreaterThan(stepAt('a', 660));
  expect(stepAt('a', on('g').y)).toBeGreaterThan(0);
  expect(stepAt('g', on('g').y)).toBe(0);
});
