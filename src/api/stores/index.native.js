import { isRunningInExpoGo } from 'expo';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { androidStore, iosStore } from './deviceStores';
import { SAVED_STORE } from './savedStore';

function chooseStores() {
  // Expo Go lacks the object API, and Android has no reminders store.
  if (isRunningInExpoGo()) return { event: SAVED_STORE, reminder: SAVED_STORE };
  return Platform.OS === 'ios'
    ? { event: iosStore(Calendar), reminder: iosStore(Calendar) }
    : { event: androidStore(Calendar), reminder: SAVED_STORE };
}

/** The store for each kind of entry: its `api` and its `traits`. */
export const STORES = chooseStores();
