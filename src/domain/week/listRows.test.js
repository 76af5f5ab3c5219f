import { eventAt, MEMBERS } from '../../../test/weekRules';
import { daysFrom } from '../../utils/days';
import { agendaOf } from '../calendar/events';
import { openingIndex, rowsOfDay, rowsOfWeek } from './listRows';

const VIEW = { rowWidth: 350, fontScale: 1, members: MEMBERS };

const weekWith = (events, today) =>
  daysFrom('2027-06-14', 7).map((day) => ({
    ...agendaOf(events, day, 1),
    meals: [{ slot: 'lunch', title: 'Soup' }],
    isToday: day === today,
  }));

test('a day lists what lasts all day first, then events and meals by time', () => {
  const [, tuesday] = weekWith([
    eventAt('2027-06-14T22:00', '2027-06-15T06:00', { title: 'Shift' }),
    eventAt('2027-06-15T00:00', '2027-06-16T00:00', { title: 'Bins', allDay: true }),
    eventAt('2027-06-15T16:00', '2027-06-15T17:00', { title: 'Swim', memberIds: ['c'] }),
  ]);
  const titles = (chosen) => rowsOfDay(tuesday, chosen).map((row) => (row.event ?? row.meal).title);
  expect(titles()).toEqual(['Bins', 'Shift', 'Soup', 'Swim']);
  expect(titles(MEMBERS[2])).toEqual(['Soup', 'Swim']);
});

test('the list opens at today, or as near as it can scroll', () => {
  const opensAt = (today, height) => {
    const rows = rowsOfWeek(weekWith([], today), VIEW);
    return rows[openingIndex(rows, height)].key;
  };
  expect(opensAt('2027-06-16', 300)).toBe('2027-06-16 heading');
  expect(opensAt('2027-06-20', 312)).toBe('2027-06-18 heading');
  expect(opensAt('2027-06-20', 900)).toBe('2027-06-14 heading');
  expect(opensAt('2027-07-01', 300)).toBe('2027-06-14 heading');
});
