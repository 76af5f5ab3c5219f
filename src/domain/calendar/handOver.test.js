import { handOver } from './handOver';

const owners = new Map([['ana-calendar', ['ana']]]);

test.each([
  [['cleo', 'ana'], 'ana', 'ben', ['cleo', 'ben']],
  [[], null, 'ben', ['ben']],
  [['cleo', 'ana'], 'ana', null, ['cleo', 'ana']],
  [['cleo', 'ana'], 'ana', 'cleo', ['cleo', 'ana']],
])('an event of %j, carried from %s to %s, is for %j', (memberIds, from, to, expected) => {
  expect(handOver({ calendarId: 'home', memberIds }, { from, to }, owners)).toEqual({
    memberIds: expected,
    isChanged: expected.join() !== memberIds.join(),
    isLinked: false,
  });
});

test('a member stays if any copy is in their calendar', () => {
  const copies = [{ calendarId: 'home' }, { calendarId: 'ana-calendar' }];
  const event = { ...copies[0], copies, memberIds: ['ana'] };
  expect(handOver(event, { from: 'ana', to: 'ben' }, owners)).toEqual({
    memberIds: ['ana'],
    isChanged: false,
    isLinked: true,
  });
});
