import { createContext, useContext } from 'react';

/** A double tap's second touch comes within this time of the first. */
export const DOUBLE_TAP_MS = 350;

export const TapGuardContext = createContext(() => true);

/**
 * `admitTap({ x, y, target, repeatable })` says whether a tap at that point of the window counts: the
 * second of a double tap does not. Taps with one `target`, such as a task's id, are a double tap
 * however far apart they land. A `repeatable` tap never starts a double tap.
 */
export const useTapGuard = () => useContext(TapGuardContext);
