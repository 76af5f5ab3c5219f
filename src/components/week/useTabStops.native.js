/** On a phone, `aria-hidden` alone keeps a page out of reach. */
export const useTabStops = () => null;
