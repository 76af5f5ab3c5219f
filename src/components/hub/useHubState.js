import { createContext, useContext } from 'react';

export const HubStateContext = createContext({ isIdle: false, isNight: false });

/** Whether the wall hub `isIdle`, past its dim delay, and whether `isNight` covers the app. */
export const useHubState = () => useContext(HubStateContext);
