/** On a phone, an active gesture stops the scrolling and the press beneath it by itself. */
export function useBrowserTouches() {}
