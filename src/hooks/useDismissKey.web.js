import { useEffect } from 'react';

const listeners = [];

/** Calls back on Escape while `isActive`. The latest caller to become active takes the key. */
export function useDismissKey(isActive, onDismiss) {
  useEffect(() => {
    if (!isActive) return undefined;
    const listener = (event) => {
      // Safari ends the composing before it reports the key, and marks that key with code 229.
      const isComposing = event.isComposing || event.keyCode === 229;
      if (event.key === 'Escape' && !isComposing && listeners.at(-1) === listener) onDismiss();
    };
    listeners.push(listener);
    // In the capture phase, because text inputs stop their keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => {
      listeners.splice(listeners.indexOf(listener), 1);
      document.removeEventListener('keydown', listener, true);
    };
  }, [isActive, onDismiss]);
}
