import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { afterPaint } from '../../utils/async';

/** Draws the Week in the background once Today is on screen, so that it opens at once. */
export function useWeekPreload() {
  const { preload } = useNavigation();
  useFocusEffect(useCallback(() => afterPaint(() => preload('Week')), [preload]));
}
