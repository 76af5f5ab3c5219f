import { RECORD_TYPES } from '../domain/records/recordTypes';
import { storageKey } from './storage/values';
import { PENDING_KEY } from './storage/transactions';

/** Calls back with the record types that another tab saved. Returns the way to stop. */
export function watchOtherTabs(onSaved) {
  function listener({ key }) {
    const isAffected = (type) => key === storageKey(type) || key === PENDING_KEY;
    const types = Object.keys(RECORD_TYPES).filter(isAffected);
    if (types.length > 0) onSaved(types);
  }
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
