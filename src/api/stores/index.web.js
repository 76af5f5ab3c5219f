import { SAVED_STORE } from './savedStore';

/** The store for each kind of entry. plainStore.js says what a store is. */
export const STORES = { event: SAVED_STORE, reminder: SAVED_STORE };
