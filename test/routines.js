// Stored routine tasks for the Jest tests, the browser tests and the benchmarks.
const { FAMILY } = require('./household');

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

const CHILDREN = {
  Cleo: '#7A47B8',
  Dev: '#17796B',
  Eli: '#B02A6B',
  Fern: '#9A5B00',
  Gus: '#4D7A1F',
  Hana: '#4A5568',
};

/** Stored members: so many children, beginning with the test family's two. */
const storedChildren = (count) =>
  Object.entries(CHILDREN)
    .slice(0, count)
    .map(([name, color], index) => ({
      ...FAMILY.members.find(({ isChild }) => isChild),
      id: name.toLowerCase(),
      name,
      color,
      sortIndex: (index + 1) * 1024,
    }));

/** Stored records by type: so many children, who all have these tasks. */
function childrenWith(count, titles) {
  const members = storedChildren(count);
  return { members, routineTasks: members.flatMap(({ id }) => storedTasks(id, titles)) };
}

module.exports = { childrenWith, numberedTitles, storedTasks };
