import { eventAt, MEMBERS } from '../../../test/weekRules';
import { adultsToGiveTo, describeFreeAdults } from './freeAdults';

const [ANA, BEN, CLEO] = MEMBERS;

const at = (title, from, to, ids, fields) =>
  eventAt(`2027-06-15T${from}`, `2027-06-15T${to}`, { title, memberIds: [...ids], ...fields });

const CLASH = [at('Dentist', '10:00', '11:00', 'ac'), at('Call', '10:30', '11:30', 'a')];

const said = (others, members = MEMBERS) =>
  describeFreeAdults({ memberId: 'a', events: CLASH }, [...CLASH, ...others], members);

test.each([
  [[at('Gym', '09:00', '10:00', 'b')], 'Ben is free then.'],
  [[at('Gym', '11:00', '12:00', 'b')], 'Ben is free for Dentist.'],
  [[at('Gym', '10:45', '10:50', 'b'), at('Lunch', '10:00', '12:00', '')], 'No adult is free then.'],
  [
    [at('Fair', '00:00', '24:00', 'b', { allDay: true })],
    'Ben is free then, but has Fair all day.',
  ],
  [[at('Lunch', '11:15', '13:00', '')], 'Ben is free then. Everyone has Lunch at that time.'],
  [
    [at('Bins', '00:00', '24:00', '', { allDay: true }), at('Tea', '10:00', '10:10', '')],
    'Ben is free then. Everyone has Tea at that time, and Bins all day.',
  ],
  [[at('Lunch', '11:30', '13:00', '')], 'Ben is free then.'],
  [
    [at('Lunch', '11:15', '13:00', ''), at('Gym', '11:00', '12:00', 'b')],
    'Ben is free for Dentist.',
  ],
])('%#: names who could step in', (others, words) => {
  expect(said(others)).toBe(words);
});

test('a lone adult is not told that nobody else is free', () => {
  expect(said([], [ANA, CLEO])).toBe('');
});

test('only an adult’s event with a child can be given, to an adult who is free and not in it', () => {
  const [dentist, call] = CLASH;
  const takers = (event, member, ...others) =>
    adultsToGiveTo(event, member, [...CLASH, ...others], MEMBERS);
  expect(takers(dentist, ANA)).toEqual([BEN]);
  expect(takers(dentist, ANA, at('Gym', '10:50', '12:00', 'b'))).toEqual([]);
  expect(takers({ ...dentist, memberIds: ['a', 'b', 'c'] }, ANA)).toEqual([]);
  expect(takers(dentist, CLEO)).toEqual([]);
  expect(takers(call, ANA)).toEqual([]);
});
