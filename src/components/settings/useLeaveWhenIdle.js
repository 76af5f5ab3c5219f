import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsTabShown } from '../../hooks/useIsTabShown';
import { useHubState } from '../hub/useHubState';

/** These save each change as it is made. Any other sheet may hold a form, and stays open. */
const CLOSABLE_SHEETS = ['Family', 'Calendars', 'ShoppingLists'];

/** Takes an idle wall from Settings to Today. */
export function useLeaveWhenIdle() {
  const navigation = useNavigation();
  const isShown = useIsTabShown(useRoute());
  const { isIdle } = useHubState();

  useEffect(() => {
    if (!isIdle || !isShown) return;
    const stack = navigation.getParent();
    const sheets = stack.getState().routes.slice(1);
    const canClose = sheets.every(({ name }) => CLOSABLE_SHEETS.includes(name));
    if (sheets.length > 0 && canClose) stack.popToTop();
    navigation.jumpTo('Today');
  }, [isIdle, isShown, navigation]);
}
