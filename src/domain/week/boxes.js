// A box is `{ left, top, width, height }` in points. A column is a box without top and height.

/** Less than a pixel, and more than rounding can add up to. */
const HAIR = 0.01;

export const rightOf = (box) => box.left + box.width;
export const bottomOf = (box) => box.top + box.height;

export const covers = (a, b) =>
  a.left + HAIR < rightOf(b) &&
  b.left + HAIR < rightOf(a) &&
  a.top + HAIR < bottomOf(b) &&
  b.top + HAIR < bottomOf(a);

/** The first of the boxes that covers none of those `taken`. */
export const firstFree = (boxes, taken) =>
  boxes.find((box) => !taken.some((other) => covers(box, other)));

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Columns side by side, with widths in proportion to the weights. */
export function spread(weights, total, start = 0) {
  const unit = total / sum(weights);
  let right = start;
  return weights.map((weight) => {
    const left = right;
    right += weight * unit;
    return { left, width: weight * unit };
  });
}

const clamp = (value, least, most) => Math.max(least, Math.min(value, most));

const topOfRun = ({ wanted, count, least, most }) => clamp(wanted / count, least, most);

/** Two runs of touching items as one. All its tops are those of its first item. */
const joinRuns = (upper, lower) => ({
  count: upper.count + lower.count,
  height: upper.height + lower.height,
  wanted: upper.wanted + lower.wanted - lower.count * upper.height,
  least: Math.max(upper.least, lower.least - upper.height),
  most: Math.min(upper.most, lower.most - upper.height),
});

/**
 * A top for each item `{ height, wanted, least, most }`, so that they keep their order, do not
 * overlap, and stray from their `wanted` tops as little as they can (by least squares, pooling
 * adjacent violators). There must be a way to keep each top between its `least` and `most`.
 */
export function stack(items) {
  const runs = [];
  for (const { height, wanted, least, most } of items) {
    let run = { count: 1, height, wanted, least, most };
    while (runs.length > 0 && topOfRun(runs.at(-1)) + runs.at(-1).height > topOfRun(run)) {
      run = joinRuns(runs.pop(), run);
    }
    runs.push(run);
  }

  const tops = [];
  for (const run of runs) {
    let top = topOfRun(run);
    for (const { height } of items.slice(tops.length, tops.length + run.count)) {
      tops.push(top);
      top += height;
    }
  }
  return tops;
}
