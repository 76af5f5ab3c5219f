import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls back on Android's back button while `isActive`. */
export function useDismissKey(isActive, onDismiss) {
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onDismiss]);
}
