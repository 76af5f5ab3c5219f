import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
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

/** Makes a function that builds a style once for each set of arguments, for many views to share. */
export const sharedStyle = (build) =>
  weakMapMemoize((...values) => StyleSheet.create({ style: build(...values) }).style);

export const textColor = sharedStyle((color) => ({ color }));
export const fillColor = sharedStyle((backgroundColor) => ({ backgroundColor }));
