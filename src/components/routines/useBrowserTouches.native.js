/** A phone needs no help: an active gesture stops the scrolling and the press beneath it. */
export function useBrowserTouches() {}
