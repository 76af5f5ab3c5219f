import { Platform } from 'react-native';
import { createStandIn } from './standIn';

/** The calendar store behind `expo-calendar`, in the flavour of the Jest preset. */
export const device = createStandIn(Platform.OS);

export const isIos = Platform.OS === 'ios';

/** Who listens for the app's moves to the background and back. */
export const appStateListeners = new Set();
