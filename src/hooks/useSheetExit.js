import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { afterPaint } from '../utils/afterPaint';

/** Makes the surrounding sheet invisible. */
export const HideSheetContext = createContext(null);

/** Closes a sheet. It vanishes first, so that what was saved shows before the slower unmounting. */
export function useSheetExit() {
  const navigation = useNavigation();
  const hide = useContext(HideSheetContext);
  return async () => {
    if (!navigation.isFocused()) return;
    hide();
    await new Promise(afterPaint);
    if (navigation.isFocused()) navigation.goBack();
  };
}
