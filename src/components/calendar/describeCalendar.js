/** The line under a calendar's name: its account, and anything that limits it. */
export const describeCalendar = (calendar) =>
  [
    calendar.account,
    !calendar.isWritable && 'Read-only',
    calendar.isHidden && 'Turn it on, with sync, in the calendar app to see its events',
  ]
    .filter(Boolean)
    .join(' · ');
