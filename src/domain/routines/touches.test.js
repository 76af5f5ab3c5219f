import fc from 'fast-check';
import { layOut, spotsOf } from './boardLayout';
import { boardMetrics } from './boardMetrics';
import { holderOf, NO_TOUCHES, outcomeOf, touchesAfter } from './touches';

const metrics = boardMetrics({ width: 1180, fontScale: 1, columnCount: 2, isTablet: true });
const layoutOf = (order) => layOut(order, metrics, { viewHeight: 700 });
const layout = layoutOf([[...'abcdefghijkl'], [...'xyz']]);
const on = (id, right = 0, down = 0) => {
  const { x, y } = spotsOf(layout)[id];
  return { x: x + 30 + right, y: y + 30 + down };
};
const tap = (taskId) => ({ type: 'tap', taskId });

/** A board and its clock. Each finger is named after the card that it lands on. */
function newBoard(scrolled = 0) {
  const view = { layout, scrolled, drawn: spotsOf(layout) };
  let touches = NO_TOUCHES;
  let now = 0;
  function send(type, fields) {
    touches = touchesAfter(touches, { type, now, ...fields }, view);
    view.scrolled = touches.scrolled;
  }
  return {
    view,
    holder: () => holderOf(touches),
    down: (id, fields) => send('down', { id, at: on(id), ...fields }),
    move: (id, at) => send('move', { id, at }),
    wait(ms) {
      now += ms;
      send('frame', { elapsed: ms });
    },
    letGo(id) {
      const outcome = outcomeOf(touches, { id, now }, view);
      send('up', { id });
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

test('presses that wobble for up to two seconds are all taps, however they overlap, and later none is', () => {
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
        const lasted = moves.reduce((sum, move) => sum + move[3], 0);
        expect(leaving.map(board.letGo)).toEqual(leaving.map(lasted <= 2000 ? tap : () => null));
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

test.each([
  ['20 pt sideways', [20, 0], 'a'],
  ['20 pt down, where there is nothing to scroll to', [0, 20], 'a'],
  ['20 pt up, which scrolls', [0, -20], undefined],
  ['30 pt sideways', [30, 0], undefined],
])('a press that slides %s taps %s', (name, slide, taskId) => {
  const board = newBoard();
  board.down('a');
  board.move('a', on('a', ...slide));
  expect(board.letGo('a')?.taskId).toBe(taskId);
});

test('a press that slides off its card is no tap', () => {
  const board = newBoard();
  board.down('a', { at: on('a', -25) });
  board.move('a', on('a', -35));
  expect(board.letGo('a')).toBeNull();
});

test('a finger that scrolled and then rests hinders no tap, drag or scroll', () => {
  const board = newBoard();
  board.down('e');
  board.move('e', on('e', 0, -20));
  board.down('x');
  expect(board.letGo('x')).toEqual(tap('x'));

  board.down('y');
  board.wait(500);
  board.move('y', on('z'));
  expect(board.letGo('y')).toMatchObject({ type: 'drop', slot: { column: 1, index: 2 } });

  board.down('z');
  for (const up of [20, 70]) board.move('z', on('z', 0, -up));
  expect(board.view.scrolled).toBe(50);
});

test('two fingers that move together scroll no faster than one', () => {
  const board = newBoard();
  for (const id of 'ef') board.down(id);
  for (let up = 4; up <= 200; up += 4) for (const id of 'ef') board.move(id, on(id, 0, -up));
  expect(board.view.scrolled).toBeGreaterThan(120);
  expect(board.view.scrolled).toBeLessThanOrEqual(200);
});

test('a card that is scrolled from under a resting hand is no longer in hand', () => {
  const board = holding('a');
  board.down('z');
  for (const up of [20, 90]) board.move('z', on('z', 0, -up));
  board.move('a', on('a', 200));
  expect(board.holder()).toBeUndefined();
});

test('a held task can still be dragged after a sibling’s slow press', () => {
  const board = holding('a');
  board.down('x');
  board.wait(600);
  expect(board.letGo('x')).toEqual(tap('x'));
  board.move('a', on('c'));
  expect(board.letGo('a')).toMatchObject({ type: 'drop', taskId: 'a' });
});

test('a tap reaches the card that is drawn under it, wherever that card belongs', () => {
  const board = newBoard();
  const { a, b } = board.view.drawn;
  board.view.drawn = { a: b, b: a, x: a };
  board.view.topId = 'b';
  board.down('a');
  expect(board.letGo('a')).toEqual(tap('b'));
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

test('a card that has scrolled the board from over the tab bar lands there', () => {
  const board = holding('a');
  board.move('a', { x: on('a').x, y: 750 });
  for (let frame = 0; frame < 60; frame++) board.wait(16);
  expect(board.letGo('a').slot).toEqual({ column: 0, index: 11 });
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

describe('after a swipe', () => {
  function swiped(pauseMs) {
    const board = newBoard();
    board.down('f');
    for (const up of [20, 30, 40, 50]) {
      board.wait(16);
      board.move('f', on('f', 0, -up));
    }
    board.wait(pauseMs);
    board.letGo('f');
    return board;
  }
  function scrolledAfter(board, frames) {
    for (let frame = 0; frame < frames; frame++) board.wait(16);
    return board.view.scrolled;
  }

  test('the board runs on and comes to rest, unless the finger had stopped', () => {
    const board = swiped(0);
    const end = scrolledAfter(board, 100);
    expect(end).toBeGreaterThan(150);
    expect(scrolledAfter(board, 10)).toBe(end);
    expect(scrolledAfter(swiped(150), 100)).toBe(30);
  });

  test('a touch only stops the board, and the next one is a tap', () => {
    const board = swiped(0);
    const offset = scrolledAfter(board, 2);
    const touch = () => {
      board.down('e', { at: on('e', 0, -offset) });
      return board.letGo('e');
    };
    expect([touch(), touch()]).toEqual([null, tap('e')]);
    expect(scrolledAfter(board, 10)).toBe(offset);
  });
});

test('a carried card scrolls faster nearer an edge, but not by the edge that it began at', () => {
  function stepAt(id, y) {
    const board = holding(id);
    board.move(id, { x: on(id).x + 30, y });
    board.view.scrolled = 100;
    board.wait(16);
    return board.view.scrolled - 100;
  }
  expect(stepAt('a', 350)).toBe(0);
  expect(stepAt('a', 10)).toBeLessThan(0);
  expect(stepAt('a', 695)).toBeGreaterThan(stepAt('a', 660));
  expect(stepAt('a', on('g').y)).toBeGreaterThan(0);
  expect(stepAt('g', on('g').y)).toBe(0);
});
