const ORIGIN = { left: 0, top: 0 };

/** The style that puts a box of `domain/week` in its place, inside the view of a `parent` box. */
export const boxStyle = ({ left, top, width, height }, parent = ORIGIN) => ({
  left: left - parent.left,
  top: top - parent.top,
  width,
  height,
});
