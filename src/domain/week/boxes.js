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
