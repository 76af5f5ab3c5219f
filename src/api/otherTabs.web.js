import { KEY_PREFIX } from './storage';

/** Calls back with the record type that another tab saved. Returns the way to stop. */
export function watchOtherTabs(onSaved) {
  const listener = ({ key }) => {
    if (key?.startsWith(KEY_PREFIX)) onSaved(key.slice(KEY_PREFIX.length));
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
