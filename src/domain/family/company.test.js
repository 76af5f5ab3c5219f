import { companionsOf, describeCompany, peopleIn } from './company';

const person = (name, isChild) => ({ id: name, name, isChild });
const MEMBERS = [person('Maya'), person('Tom'), person('Zoe', true), person('Leo', true)];
const names = (people) => people.map(({ name }) => name);

test.each([
  [['Tom', 'Leo'], ['Leo', 'Tom'], 'Leo with Tom'],
  [['Leo', 'Maya', 'Zoe'], ['Zoe', 'Leo', 'Maya'], 'Zoe and Leo with Maya'],
  [['Tom', 'Maya'], ['Maya', 'Tom'], 'Maya and Tom'],
  [['Zoe'], ['Zoe'], 'Zoe'],
  [[], ['Everyone'], 'Everyone'],
])('an event of %j shows %j and reads “%s”', (memberIds, shown, words) => {
  expect(names(peopleIn({ memberIds }, MEMBERS))).toEqual(shown);
  expect(describeCompany({ memberIds }, MEMBERS)).toBe(words);
});

test('a child’s column shows the adults who come, and an adult’s the children', () => {
  const event = { memberIds: ['Maya', 'Zoe', 'Leo'] };
  const [maya, , zoe] = MEMBERS;
  expect(names(companionsOf(event, zoe, MEMBERS))).toEqual(['Maya']);
  expect(names(companionsOf(event, maya, MEMBERS))).toEqual(['Zoe', 'Leo']);
});
