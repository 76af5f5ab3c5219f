/** A phone needs no help: an active gesture stops the scrolling, and no click follows a touch. */
export function useBrowserDrag() {}
