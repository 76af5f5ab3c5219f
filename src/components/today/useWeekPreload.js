import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Somebody who is only passing through has left by then. */
const READING_MS = 1500;

/** Draws the Week in the background while Today is being read, so that it opens at once. */
export function useWeekPreload() {
  const { preload } = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => preload('Week'), READING_MS);
      return () => clearTimeout(timer);
    }, [preload]),
  );
}
