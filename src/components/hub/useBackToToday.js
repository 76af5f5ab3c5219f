import { StackActions, TabActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { StayingContext } from '../../hooks/useIdle';
import { useHubState } from './useHubState';

/** The other tabs are worth seeing from across the room. */
const TABS_TO_LEAVE = ['Settings', 'Shopping', 'Meals'];

/**
 * When the wall goes idle, closes the sheets and goes back to Today, as far as `useStayWhileIdle`
 * allows. `navigation` is the container, or null until it is ready.
 */
export function useBackToToday(navigation) {
  const { isIdle } = useHubState();
  const staying = useContext(StayingContext);

  useEffect(() => {
    if (!isIdle || !navigation) return;
    const stays = (route) => [...staying].some(({ routeKey }) => routeKey === route.key);
    const [, ...sheets] = navigation.getRootState().routes;
    const closable = sheets.length - (sheets.findLastIndex(stays) + 1);
    if (closable > 0) navigation.dispatch(StackActions.pop(closable));

    const shown = navigation.getCurrentRoute();
    if (TABS_TO_LEAVE.includes(shown.name) && !stays(shown)) {
      navigation.dispatch(TabActions.jumpTo('Today'));
    }
  }, [isIdle, navigation, staying]);
}
