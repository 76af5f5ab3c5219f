// Where everything on the board is, by arithmetic alone, so that a drag needs nothing measured.
// An `order` holds a list of task ids per column, a slot is `{ column, index }`, and a spot is a
// card's top left corner. A worklet can only call those that are defined above it.
import { TOUCH_SIZE } from '../../config/theme';

/** Under a header, room for the first card's shadow. */
const CARDS_INSET = 4;

export function clamp(value, least, most) {
  'worklet';
  return Math.max(least, Math.min(value, most));
}

/**
 * The board in a view of `viewHeight`. Each column has one slot more than it has tasks, for its
 * "Add task" button or a card that is dragged in, so the rows keep their size during a drag.
 * With `fills`, a single row takes the whole view, and so does a last row that is scrolled to.
 */
export function layOut(order, metrics, { viewHeight, fills }) {
  const { across, headerHeight, pitch, padding } = metrics;
  const rows = [];
  let top = 0;
  for (let first = 0; first < order.length; first += across) {
    const slots = Math.max(...order.slice(first, first + across).map((ids) => ids.length)) + 1;
    const height = headerHeight + CARDS_INSET + slots * pitch + padding;
    rows.push({ first, top, height });
    top += height;
  }
  const last = rows.at(-1);
  const isSingle = rows.length === 1;
  // The blank part of the last slot is no reason to scroll.
  const needed = last.height - (isSingle ? pitch - TOUCH_SIZE : 0);
  if (fills && (isSingle || top > viewHeight) && needed <= viewHeight) last.height = viewHeight;
  return { order, metrics, rows, viewHeight, height: last.top + last.height };
}

export function rowOf(column, { rows, metrics }) {
  'worklet';
  return rows[Math.floor(column / metrics.across)];
}

/** The row at a height on the board, or the nearest. */
export function rowAt(y, { rows }) {
  'worklet';
  return rows.find(({ top, height }) => y < top + height) ?? rows[rows.length - 1];
}

export function spotOf({ column, index }, layout) {
  'worklet';
  const { across, left, columnWidth, gap, padding, headerHeight, pitch } = layout.metrics;
  return {
    x: left + (column % across) * (columnWidth + gap) + padding,
    y: rowOf(column, layout).top + headerHeight + CARDS_INSET + index * pitch,
  };
}

/** Null for a task that is not on the board. */
export function slotOf(taskId, { order }) {
  'worklet';
  const column = order.findIndex((ids) => ids.includes(taskId));
  return column < 0 ? null : { column, index: order[column].indexOf(taskId) };
}

/** Each task's spot by its id. A `landing` is a slot with the `taskId` for which to make room. */
export function spotsOf(layout, landing) {
  'worklet';
  const spots = {};
  layout.order.forEach((own, column) => {
    const ids = own.filter((id) => id !== landing?.taskId);
    if (column === landing?.column) ids.splice(landing.index, 0, landing.taskId);
    ids.forEach((id, index) => {
      spots[id] = spotOf({ column, index }, layout);
    });
  });
  return spots;
}

/** The slot nearest to a point. Its index may lie past the column's last task. */
export function slotNear({ x, y }, layout) {
  'worklet';
  const { order, metrics } = layout;
  const { across, left, columnWidth, gap, cardGap, pitch } = metrics;
  const { first } = rowAt(y, layout);
  const inRow = Math.floor((x - left + gap / 2) / (columnWidth + gap));
  const column = Math.min(first + clamp(inRow, 0, across - 1), order.length - 1);
  const top = spotOf({ column, index: 0 }, layout).y - cardGap / 2;
  return { column, index: Math.max(0, Math.floor((y - top) / pitch)) };
}

/** The task whose card has its face under a point, and the `grip`: that point on the card. */
export function cardAt(point, layout) {
  'worklet';
  const slot = slotNear(point, layout);
  const taskId = layout.order[slot.column][slot.index];
  const spot = spotOf(slot, layout);
  const grip = { x: point.x - spot.x, y: point.y - spot.y };
  const { faceWidth, faceHeight } = layout.metrics;
  const isOnFace = grip.x >= 0 && grip.x <= faceWidth && grip.y >= 0 && grip.y <= faceHeight;
  return taskId && isOnFace ? { taskId, grip } : null;
}
