/** Hermes remembers the offsets of 32 stretches of time. */
const MONTHS = 36;

/**
 * Makes dates follow the device's zone as it is now. Hermes keeps the offsets that it has worked
 * out and looks at the zone again only for a new date, so this asks for more than it can keep.
 */
export function refreshTimeZone() {
  const year = new Date().getUTCFullYear();
  for (let month = 0; month < MONTHS; month++) {
    new Date(Date.UTC(year + 2, month)).getTimezoneOffset();
  }
}
