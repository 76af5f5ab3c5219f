import { describeCount, describeMeal, describeOnDay } from '../../domain/week/spoken';

const eventParts = ({ piece: { event } }, date, view) => ({
  label: describeOnDay(event, date, view),
  open: () => view.actions.openEvent(event),
});

/** "+N" is yellow where it stands for a conflict. */
export const countColors = (hasConflict, { colors }) =>
  hasConflict
    ? { ground: colors.badge, text: colors.onBadge }
    : { ground: colors.text, text: colors.card };

/** For each kind of tile: its `testID`, its spoken `label`, how to `open` it and its `colors`. */
export const TILE_KINDS = {
  block(tile, date, view) {
    const { fill, tint, ink } = view.palette[tile.person.id];
    return {
      ...eventParts(tile, date, view),
      testID: 'event-block',
      colors: { ground: fill, text: view.theme.colors.onFill, tail: tint, onTail: ink },
    };
  },
  caption(tile, date, view) {
    const { tint, ink } = view.palette[tile.person.id];
    return {
      ...eventParts(tile, date, view),
      testID: 'event-caption',
      colors: { ground: tint, text: view.theme.colors.text, note: ink },
    };
  },
  meal: ({ piece: { meal } }, { day, name }, { theme, hour12, actions }) => ({
    testID: 'meal-slot',
    label: describeMeal(meal, name, hour12),
    open: () => actions.openMeal(day, meal.slot),
    colors: { ground: theme.colors.meal, text: theme.colors.text },
  }),
  count: ({ pieces, hasConflict }, { day, name }, { theme, actions }) => ({
    testID: 'more-events',
    label: describeCount(`+${pieces.length} more`, name, hasConflict),
    open: () => actions.openDay(day),
    colors: countColors(hasConflict, theme),
  }),
};
