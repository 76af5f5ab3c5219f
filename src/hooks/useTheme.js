import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext } from 'react';
import { LIGHT } from '../config/theme';

export const ThemeContext = createContext(LIGHT);
export const TabletContext = createContext(false);
export const ReducedMotionContext = createContext(false);

export const useTheme = () => useContext(ThemeContext);

/** Whether the window is wide enough for the tablet layouts. */
export const useIsTablet = () => useContext(TabletContext);

/** Follows the system setting, also when it changes while the app runs. */
export const useReducedMotion = () => useContext(ReducedMotionContext);

/** Makes the hook for a component's styles, which are built once per theme. */
export function themedStyles(build) {
  const stylesFor = weakMapMemoize(build);
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
