// What dragging a task and dragging an event have in common.

/** How long a finger keeps still on a card before the card lifts. */
export const HOLD_MS = 350;

/** A lifted card's `transform`, left out under reduced motion. Its shadow is `liftedShadow`. */
export const LIFTED_TRANSFORM = [{ rotate: '-1.5deg' }, { scale: 1.04 }];
