// Selectors ask often and Intl is slow, so each answer is worked out once.
import { lruMemoize as once } from '@reduxjs/toolkit';

/** Whether the device's locale tells the time in twelve hours. */
export const deviceUsesHour12 = once(
  () =>
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric', numberingSystem: 'latn' })
      .format(new Date(2000, 0, 1, 13))
      .includes('13'),
);

// Any of Intl's objects knows the locale, and a collator is by far the cheapest to make.
export const deviceSpeaksEnglish = once(() =>
  /^en\b/i.test(new Intl.Collator().resolvedOptions().locale),
);
