// Where everything on the board is, by arithmetic alone, so that a drag needs nothing measured.
// An `order` holds a list of task ids per column, a slot is `{ column, index }`, and a spot is a
// card's top left corner. A worklet can only call those that are defined above it.
import { MESSAGE_ROOM } from '../../config/messages';
import { SPACE, TOUCH_SIZE } from '../../config/theme';

/** Under a header, room for the first card's shadow. */
const CARDS_INSET = 8;

export function clamp(value, least, most) {
  'worklet';
  return Math.max(least, Math.min(value, most));
}

/**
 * The board in a view of `viewHeight`. Each column has one slot more than it has tasks, for its
 * "Add task" button or a card that is dragged in, so the rows keep their size during a drag. The
 * board ends with a hint of `hintHeight`, or else its last row can be scrolled clear of a message.
 */
export function layOut(order, metrics, { viewHeight, hintHeight = 0 }) {
  const { across, headerHeight, pitch, padding } = metrics;
  const rows = [];
  let top = 0;
  for (let first = 0; first < order.length; first += across) {
    const tasks = Math.max(...order.slice(first, first + across).map((ids) => ids.length));
    const isLast = first + across >= order.length;
    const foot =
      isLast && !hintHeight ? TOUCH_SIZE * metrics.scale + MESSAGE_ROOM : pitch + padding;
    const height = headerHeight + CARDS_INSET + tasks * pitch + foot;
    rows.push({ first, top, height, tasks });
    top += height;
  }
  // The last row fills the view. On a board that scrolls, it can then be brought to the top.
  const last = rows.at(-1);
  const filling = top > viewHeight ? viewHeight : viewHeight - last.top;
  if (!hintHeight) last.height = Math.max(last.height, filling);
  const height = last.top + last.height + hintHeight;
  return { order, metrics, rows, viewHeight, height, spareHeight: viewHeight - top - hintHeight };
}

/** By how much every card could grow before the board had to scroll, in steps of 4 points. */
export function sparePerCard({ rows, spareHeight }) {
  const slots = rows.reduce((sum, { tasks }) => sum + tasks, rows.length - 1);
  return slots > 0 ? Math.max(0, Math.floor(spareHeight / slots / 4) * 4) : 0;
}

export function furthestScroll({ height, viewHeight }) {
  'worklet';
  return Math.max(0, height - viewHeight);
}

export function clampedScroll(offset, layout) {
  'worklet';
  return clamp(offset, 0, furthestScroll(layout));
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

/** Whether a point, measured from a card's spot, is on the card's face. */
export function isOnFace({ x, y }, { faceWidth, faceHeight }) {
  'worklet';
  return x >= 0 && x <= faceWidth && y >= 0 && y <= faceHeight;
}

/**
 * The task whose face is drawn at a point of the view, and the `grip`: that point on its card.
 * `drawn` has each card's spot by id, also on its way to another. Where cards overlap, that of
 * `topId` lies on top, and otherwise the later one.
 */
export function cardAt({ x, y }, { layout, scrolled, drawn, topId }) {
  'worklet';
  if (y < layout.metrics.headerHeight) return null;
  const ids = layout.order.flat().reverse();
  for (const taskId of ids.includes(topId) ? [topId, ...ids] : ids) {
    const spot = drawn[taskId];
    const grip = spot && { x: x - spot.x, y: y + scrolled - spot.y };
    if (grip && isOnFace(grip, layout.metrics)) return { taskId, grip };
  }
  return null;
}

/** The column whose button in the pinned row of names, just above the view, is at a point. */
export function columnNamedAt({ x, y }, { order, metrics }) {
  'worklet';
  if (!metrics.nameRow || y >= 0) return null;
  const { lines, across, width, height, gap } = metrics.nameRow;
  const line = lines + Math.floor(y / (height + gap));
  const inLine = clamp(Math.floor((x - SPACE.m + gap / 2) / (width + gap)), 0, across - 1);
  const column = line * across + inLine;
  return line >= 0 && column < order.length ? column : null;
}

/** The scroll offset that brings a task into view, clear of a message, or null if none is needed. */
export function scrollToShow(taskId, { layout, scrolled }) {
  const slot = slotOf(taskId, layout);
  if (!slot) return null;
  const { headerHeight, cardHeight } = layout.metrics;
  const { y } = spotOf(slot, layout);
  const bottom = y + cardHeight - layout.viewHeight;
  if (y - headerHeight < scrolled) return clampedScroll(y - headerHeight - CARDS_INSET, layout);
  return bottom > scrolled ? clampedScroll(bottom + MESSAGE_ROOM + cardHeight / 2, layout) : null;
}
