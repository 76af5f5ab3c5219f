// Where everything on the board is, by arithmetic alone, so that the UI thread can lay it out during
// a drag. An `order` holds a list of task ids per column, and a `slot` is `{ column, index }`.
// A worklet can only call those that are defined above it.

export function clamp(value, least, most) {
  'worklet';
  return Math.max(least, Math.min(value, most));
}

/** Columns fill rows from the left, and those of one row are equally tall. */
function framesOf(counts, metrics) {
  'worklet';
  const { across, gap, columnWidth, headerHeight, footerHeight, pitch } = metrics;
  const frames = [];
  let y = metrics.top;
  for (let first = 0; first < counts.length; first += across) {
    const row = counts.slice(first, first + across);
    const needed = headerHeight + Math.max(...row) * pitch + footerHeight;
    const height = Math.max(needed, metrics.leastColumnHeight);
    for (let at = 0; at < row.length; at++) {
      frames.push({ x: metrics.left + at * (columnWidth + gap), y, height });
    }
    y += height + gap;
  }
  return frames;
}

function spotIn(frame, index, metrics) {
  'worklet';
  return {
    x: frame.x + metrics.padding,
    y: frame.y + metrics.headerHeight + index * metrics.pitch,
  };
}

/** The top left corners of the `columns`, of their `footers`, and of the `tasks` by id. */
export function layOut(order, metrics) {
  'worklet';
  const columns = framesOf(
    order.map((ids) => ids.length),
    metrics,
  );
  const tasks = {};
  const footers = order.map((ids, column) => {
    ids.forEach((id, index) => {
      tasks[id] = spotIn(columns[column], index, metrics);
    });
    return spotIn(columns[column], ids.length, metrics);
  });
  const last = columns[columns.length - 1];
  return { columns, footers, tasks, height: last.y + last.height + metrics.gap };
}

/** The id, slot and corner of the card under a point, if there is one. Its arrows do not count. */
export function cardAt({ x, y }, order, metrics) {
  'worklet';
  const { tasks } = layOut(order, metrics);
  const width = metrics.cardWidth - metrics.arrowsWidth;
  for (let column = 0; column < order.length; column++) {
    const index = order[column].findIndex((id) => {
      const spot = tasks[id];
      return x >= spot.x && x <= spot.x + width && y >= spot.y && y <= spot.y + metrics.cardHeight;
    });
    if (index >= 0) {
      const id = order[column][index];
      return { id, slot: { column, index }, spot: tasks[id] };
    }
  }
  return null;
}

export function withTaskAt(order, taskId, slot) {
  'worklet';
  const next = order.map((ids) => ids.filter((id) => id !== taskId));
  next[slot.column].splice(slot.index, 0, taskId);
  return next;
}

/**
 * The slot for a card from column `home` whose corner is held at `spot`. Each column is judged where
 * it would be with the card in it, so making room never changes the answer.
 */
export function nearestSlot(spot, home, order, metrics) {
  'worklet';
  const middle = spot.y + metrics.cardHeight / 2;
  let best = null;
  for (let column = 0; column < order.length; column++) {
    const counts = order.map((ids) => ids.length);
    counts[home] -= 1;
    counts[column] += 1;
    const frame = framesOf(counts, metrics)[column];
    const first = spotIn(frame, 0, metrics);
    const index = clamp(Math.round((spot.y - first.y) / metrics.pitch), 0, counts[column] - 1);
    const toFrame =
      Math.abs(spot.x - first.x) +
      Math.abs(middle - clamp(middle, frame.y, frame.y + frame.height));
    const toSlot = Math.abs(spot.y - first.y - index * metrics.pitch);
    if (!best || toFrame < best.toFrame || (toFrame === best.toFrame && toSlot < best.toSlot)) {
      best = { column, index, toFrame, toSlot };
    }
  }
  return { column: best.column, index: best.index };
}
