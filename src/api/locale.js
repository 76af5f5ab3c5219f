const ONE_IN_THE_AFTERNOON = new Date(2000, 0, 1, 13);

/** Whether the device's locale tells the time in twelve hours. */
export const deviceUsesHour12 = () =>
  !new Intl.DateTimeFormat(undefined, { hour: 'numeric', numberingSystem: 'latn' })
    .format(ONE_IN_THE_AFTERNOON)
    .includes('13');

export const deviceSpeaksEnglish = () =>
  /^en\b/i.test(new Intl.DateTimeFormat().resolvedOptions().locale);
