// An interval is `{ start, end }`; the end is not part of it.

export const byStart = (a, b) => a.start - b.start || a.end - b.end;

export const overlaps = (a, b) => a.start < b.end && b.start < a.end;

/** Like `overlaps`, but an interval without length counts when it lies at the range's start. */
export const touches = (interval, range) =>
  interval.start < range.end && (interval.end > range.start || interval.start === range.start);

/** Splits intervals, sorted `byStart`, into the groups that overlaps link, directly or not. */
export function clustersOf(sorted) {
  const clusters = [];
  let cluster;
  let reach = -Infinity;
  for (const interval of sorted) {
    if (interval.start < reach) cluster.push(interval);
    else clusters.push((cluster = [interval]));
    if (interval.end > reach) reach = interval.end;
  }
  return clusters;
}

/** The smallest interval that holds a whole cluster. */
export const spanOf = (cluster) => ({
  start: cluster[0].start,
  end: cluster.reduce((latest, { end }) => Math.max(latest, end), -Infinity),
});

/** The same time in the fewest intervals: those that overlap or adjoin become one. */
export function joined(intervals) {
  const runs = [];
  for (const { start, end } of [...intervals].sort(byStart)) {
    const last = runs.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else runs.push({ start, end });
  }
  return runs;
}
