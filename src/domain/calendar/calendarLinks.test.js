import { shownCalendarIdsOf, suggestCalendar } from './calendarLinks';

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

test.each([
  [{}, ['own', 'meals']],
  [{ linkedCalendarIds: ['school'] }, ['school', 'own', 'meals']],
  [{ untickedCalendarIds: ['own', 'meals'] }, []],
  [{ linkedCalendarIds: ['own'], untickedCalendarIds: ['own'] }, ['own', 'meals']],
  [{ shownCalendarIds: ['school'], linkedCalendarIds: ['work'] }, ['school']],
])('the settings %j show the calendars %j', (settings, expected) => {
  const members = [{ calendarIds: ['own'] }];
  expect(shownCalendarIdsOf(settings, members, { mealCalendarId: 'meals' })).toEqual(expected);
});
