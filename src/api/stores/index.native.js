import { isRunningInExpoGo } from 'expo';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { androidStore } from './androidStore';
import { iosStore } from './iosStore';
import { SAVED_STORE } from './savedStore';

function chooseStores() {
  // Expo Go lacks the object API, and Android has no reminders store.
  if (isRunningInExpoGo()) return { event: SAVED_STORE, reminder: SAVED_STORE };
  return Platform.OS === 'ios'
    ? { event: iosStore(Calendar), reminder: iosStore(Calendar) }
    : { event: androidStore(Calendar), reminder: SAVED_STORE };
}

/** The store for each kind of entry. plainStore.js says what a store is. */
export const STORES = chooseStores();
