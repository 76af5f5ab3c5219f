import { suggestCalendar } from './calendarLinks';

const OWNERS = new Map([
  ['work', ['a']],
  ['home', ['b']],
]);

test.each([
  [['a'], ['home', 'family', 'work'], 'work'],
  [['a', 'b'], ['work', 'home', 'family'], 'family'],
  [[], ['work', 'family'], 'family'],
  [['zoe'], ['work', 'family'], 'family'],
  [['b', 'zoe'], ['work', 'home'], 'home'],
  [['zoe'], ['work', 'home'], 'work'],
])('an event for %j, with the calendars %j, goes to %s', (memberIds, ids, expected) => {
  const calendars = ids.map((id) => ({ id }));
  expect(suggestCalendar(calendars, OWNERS, memberIds).id).toBe(expected);
});
