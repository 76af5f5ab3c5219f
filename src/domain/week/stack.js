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
