import { describeChecklistTask, describeMove } from './messages';

const column = (name, ...tasks) => ({ owner: { name }, tasks });
const bed = (weekdays) => ({ title: ' make the  BED', weekdays });

test.each([
  [[column('Leo')], undefined],
  [
    [column('Leo', bed()), column('Zoe', bed([1, 2, 3, 4, 5]), bed([6, 7]))],
    'Already there for Leo and Zoe',
  ],
  [[column('Leo', bed([6]))], 'Leo’s is for Saturday only'],
  [
    [column('Leo', bed([1, 2, 3])), column('Zoe', bed())],
    'Already there for Zoe. Leo’s is for Mon–Wed only',
  ],
])('a checklist says who has its daily task, and on which days (%#)', (columns, text) => {
  expect(describeChecklistTask({ title: 'Make the bed' }, columns)).toBe(text);
});

test('a move warns of a duplicate that is not on the board today', () => {
  const [moved, hidden] = [
    { id: 'a', title: 'Piano' },
    { id: 'b', title: 'piano', weekdays: [4] },
  ];
  expect(describeMove(moved, { ...column('Leo', hidden, moved), shown: [moved] })).toBe(
    'Moved “Piano” to 1st for Leo. It is there twice now.',
  );
});
