const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** Blends two "#RRGGBB" colours: `share` of the first, the rest of the second. */
export function mix(first, second, share) {
  const others = channels(second);
  const blended = channels(first).map((value, index) =>
    Math.round(value * share + others[index] * (1 - share)),
  );
  return `#${blended.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** A member's colour, adjusted so that it reads as text on the theme's surfaces. */
export const inkOf = (color, theme) =>
  theme.isDark ? mix(color, theme.colors.onFill, 0.55) : mix(color, theme.colors.text, 0.85);

/** A member's colour for a thin line, which on a dark surface must be lighter to show. */
export const lineOf = (color, theme) =>
  theme.isDark ? mix(color, theme.colors.onFill, 0.75) : color;

/** A pale surface in a member's colour. */
export const tintOf = (color, theme) => mix(color, theme.colors.card, theme.isDark ? 0.26 : 0.13);
