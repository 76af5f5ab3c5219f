import { lruMemoize } from '@reduxjs/toolkit';
import { isSame } from '../utils/collections';

/** More than the days and weeks that are drawn at one time. */
const DATES_KEPT = 32;

/** A selector's options: its result keeps its identity while its content is the same. */
export const BY_CONTENT = { memoizeOptions: { resultEqualityCheck: isSame } };

/**
 * A selector of `(state, ...dates)`. `makeSelector(...dates)` makes the selector for one date, and
 * only those of the latest dates are kept, so that a wall left running for months does not grow.
 */
export function perDate(makeSelector) {
  const selectorFor = lruMemoize(makeSelector, { maxSize: DATES_KEPT });
  return (state, ...dates) => selectorFor(...dates)(state);
}
