// What screens tell the wall hub, so that it knows when it is idle and what it may then close.
import { useRoute } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';

/** Text fields call this, since a keyboard on the screen is no touch that the app can see. */
export const InputContext = createContext(undefined);

/** A Set with a `{ routeKey }` for each reason to leave a sheet or tab open. */
export const StayingContext = createContext(null);

/** While `stays`, an idle wall neither closes this sheet nor leaves this tab. */
export function useStayWhileIdle(stays) {
  const staying = useContext(StayingContext);
  const routeKey = useRoute().key;
  useEffect(() => {
    if (!stays) return undefined;
    const reason = { routeKey };
    staying.add(reason);
    return () => void staying.delete(reason);
  }, [staying, routeKey, stays]);
}
