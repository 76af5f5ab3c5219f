import { createContext, useContext } from 'react';

export const IsTabShownContext = createContext(true);

/** Unlike `useIsFocused`, this stays true under a sheet. */
export const useIsTabShown = () => useContext(IsTabShownContext);
