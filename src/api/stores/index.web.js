import { SAVED_STORE } from './savedStore';

/** The store for each kind of entry: its `api` and its `traits`. */
export const STORES = { event: SAVED_STORE, reminder: SAVED_STORE };
