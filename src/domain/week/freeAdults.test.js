import { eventAt, MEMBERS } from '../../../test/weekRules';
import { describeFreeAdults } from './freeAdults';

const at = (title, from, to, id, fields) =>
  eventAt(`2027-06-15T${from}`, `2027-06-15T${to}`, { title, memberIds: [id], ...fields });

const CLASH = [at('Dentist', '10:00', '11:00', 'a'), at('Call', '10:30', '11:30', 'a')];

const said = (others, members = MEMBERS) =>
  describeFreeAdults({ memberId: 'a', events: CLASH }, [...CLASH, ...others], members);

test.each([
  [[at('Gym', '09:00', '10:00', 'b')], 'Ben is free then.'],
  [[at('Gym', '11:00', '12:00', 'b')], 'Ben is free for Dentist.'],
  [[at('Gym', '10:45', '10:50', 'b')], 'No adult is free then.'],
  [
    [at('Fair', '00:00', '24:00', 'b', { allDay: true })],
    'Ben is free then, but has Fair all day.',
  ],
])('%#: names who could step in', (others, words) => {
  expect(said(others)).toBe(words);
});

test('a lone adult is not told that nobody else is free', () => {
  expect(said([], [MEMBERS[0], MEMBERS[2]])).toBe('');
});
