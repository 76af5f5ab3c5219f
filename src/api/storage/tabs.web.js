// Each tab reads localStorage from a cache that hears of other tabs' writes a moment late. A lock
// around a write would therefore only delay it: two tabs could still start from the same value.
import { nanoid } from '@reduxjs/toolkit';

/** Far longer than a write takes to reach the other tabs. */
const LOGGED_MS = 10_000;
const WRITERS_KEPT = 6;

/** Runs a task while no other tab runs one. Browsers have locks only on HTTPS and localhost. */
export const inOneTab = (task) => navigator.locks?.request('fcc', task) ?? task();

/**
 * This tab's latest writes. A value's `writers` give the number of each tab's last write in it,
 * so a tab can tell which of its changes a value was made without.
 */
export function createWriteLog() {
  const thisTab = nanoid(6);
  let count = 0;
  let writes = [];
  const recent = () => writes.filter(({ at }) => Math.abs(Date.now() - at) < LOGGED_MS);

  return {
    has: (type) => recent().some((write) => write.type === type),
    lostFrom(type, writers) {
      if (!writers) return [];
      const lastKept = writers[thisTab] ?? 0;
      return recent()
        .filter((write) => write.type === type && write.number > lastKept)
        .map((write) => write.changes);
    },
    /** The `writers` of the value that this tab writes next. */
    sign(writers) {
      const latest = Object.entries({ [thisTab]: 0, ...writers }).slice(0, WRITERS_KEPT);
      return { ...Object.fromEntries(latest), [thisTab]: count + 1 };
    },
    add(type, changes) {
      writes = [...recent(), { type, changes, number: ++count, at: Date.now() }];
    },
  };
}
