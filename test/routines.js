// Stored routine tasks for the Jest tests, the browser tests and the benchmarks.

/** A column of morning tasks, in this order. `fields` apply to each. */
const storedTasks = (ownerId, titles, fields) =>
  titles.map((title, index) => ({
    id: `${ownerId} ${title}`,
    familyId: 'family',
    section: 'morning',
    ownerId,
    title,
    icon: '🪥',
    sortIndex: (index + 1) * 1024,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  }));

/** "Task 1", "Task 2" and so on. */
const numberedTitles = (count) => Array.from({ length: count }, (_, index) => `Task ${index + 1}`);

module.exports = { numberedTitles, storedTasks };
