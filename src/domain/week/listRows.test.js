import fc from 'fast-check';
import { anyEvents, eventAt, MEMBERS } from '../../../test/weekRules';
import { flagConflicts } from '../calendar/conflicts';
import { agendaOf } from '../calendar/events';
import { belongsTo } from '../family/members';
import { cellsOfDay, listOfDay } from './listRows';

const tuesdayWith = (events) => ({
  ...agendaOf(flagConflicts(events), '2027-06-15', 1),
  meals: [{ slot: 'lunch', title: 'Soup' }],
});

const titlesOf = ({ rows }) => rows.map((row) => (row.event ?? row.meal).title);

const TUESDAY = tuesdayWith([
  eventAt('2027-06-14T22:00', '2027-06-15T06:00', { title: 'Shift' }),
  eventAt('2027-06-15T00:00', '2027-06-16T00:00', { title: 'Bins', allDay: true, memberIds: [] }),
  eventAt('2027-06-15T16:00', '2027-06-15T17:00', { title: 'Swim', memberIds: ['a', 'c'] }),
]);

test('a day lists what lasts all day first, then events and meals by time', () => {
  expect(titlesOf(listOfDay(TUESDAY))).toEqual(['Bins', 'Shift', 'Soup', 'Swim']);
  expect(titlesOf(listOfDay(TUESDAY, MEMBERS[2]))).toEqual(['Soup', 'Swim']);
});

test('the planner has an event in each of its members’ cells, and the meals under Everyone', () => {
  expect(cellsOfDay(TUESDAY, MEMBERS.slice(0, 3)).map(titlesOf)).toEqual([
    ['Shift', 'Swim'],
    [],
    ['Swim'],
    ['Bins', 'Soup'],
  ]);
});

test('a cell draws or counts each of its events, and what is drawn is read out once', () => {
  const seen = { whole: 0, crowded: 0 };
  fc.assert(
    fc.property(anyEvents('2027-06-15', 120, 70), (events) => {
      const agenda = tuesdayWith(events);
      const cells = cellsOfDay(agenda, MEMBERS);
      const keysOf = (rows) => rows.flatMap(({ event }) => event?.key ?? []).sort();
      for (const { person, rows, counted } of cells) {
        const own = agenda.events.filter((event) => belongsTo(event, person.id));
        expect(keysOf([...rows, ...counted])).toEqual(own.map(({ key }) => key).sort());
      }
      const drawn = cells.flatMap(({ rows }) => rows);
      expect(keysOf(drawn.filter((row) => row.isSpoken))).toEqual([...new Set(keysOf(drawn))]);

      const isCrowded = agenda.events.length > 30;
      seen[isCrowded ? 'crowded' : 'whole'] += 1;
      expect(
        cells.every(({ rows, counted }) => (isCrowded ? rows.length <= 4 : counted.length === 0)),
      ).toBe(true);
    }),
  );
  expect(Math.min(seen.whole, seen.crowded)).toBeGreaterThan(5);
});
