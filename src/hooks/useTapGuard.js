import { createContext, useContext } from 'react';

export const TapGuardContext = createContext(() => true);

/**
 * `admitTap({ x, y, repeatable })` says whether a tap at that point of the window counts: the
 * second of a double tap does not. A `repeatable` tap never starts a double tap.
 */
export const useTapGuard = () => useContext(TapGuardContext);
