import { useEffect, useRef, useState } from 'react';

const TAB_STOPS =
  ':is(button, input, textarea, [tabindex]):not(:disabled, [tabindex="-1"], [inert] *)';

/** Open dialogs, the topmost last. */
const dialogs = [];

/** Making the rest of the page `inert` would do the same, but restyles every element in it. */
function keepTabInside(event) {
  if (event.key !== 'Tab') return;
  const dialog = dialogs.at(-1);
  const stops = [...dialog.querySelectorAll(TAB_STOPS)];
  if (event.shiftKey) stops.reverse();
  const { activeElement } = document;
  if (
    activeElement === stops.at(-1) ||
    activeElement === dialog ||
    !dialog.contains(activeElement)
  ) {
    event.preventDefault();
    stops[0]?.focus();
  }
}

/** A ref for a dialog: the keyboard focus moves into it, stays there, and returns afterwards. */
export function useTakeFocus() {
  const ref = useRef(null);
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    const dialog = ref.current;
    dialogs.push(dialog);
    document.addEventListener('keydown', keepTabInside, true);
    dialog.tabIndex = -1;
    if (!dialog.contains(document.activeElement)) dialog.focus({ preventScroll: true });
    return () => {
      dialogs.splice(dialogs.indexOf(dialog), 1);
      if (dialogs.length === 0) document.removeEventListener('keydown', keepTabInside, true);
      opener?.focus({ preventScroll: true });
    };
  }, [opener]);
  return ref;
}
