import fc from 'fast-check';
import { dayOf, instantOf, lastDayOf } from '../../utils/days';
import { joined, touches } from '../../utils/intervals';
import { findEvents, indexEvents, rangesToSearch } from './findEvents';

const on = (day, title, fields) => ({
  title,
  location: '',
  calendarId: 'home',
  start: instantOf(day, 600),
  end: instantOf(day, 660),
  ...fields,
});

const found = (events, query) =>
  findEvents(indexEvents(events, instantOf('2027-06-15', 630)), query).map(({ event }) => event);

const daysOf = (events) => events.map(({ start }) => dayOf(start).slice(5));

test('what is to come is first, soonest on top, and then what is over, latest on top', () => {
  const days = ['2027-05-20', '2027-06-14', '2027-06-15', '2027-09-01'];
  const events = days.map((day) => on(day, 'Dentist'));
  expect(daysOf(found(events, 'dent'))).toEqual(['06-15', '09-01', '06-14', '05-20']);
});

test('a series is found once, at the next date that matches', () => {
  const series = { repeats: true, seriesId: 'swim' };
  const events = [
    on('2027-06-10', 'Swim', series),
    on('2027-06-17', 'Swim', series),
    on('2027-06-18', 'Swim', { ...series, calendarId: 'other' }),
    on('2027-06-24', 'Swim gala', series),
  ];
  expect(daysOf(found(events, 'swim'))).toEqual(['06-17', '06-18']);
  expect(daysOf(found(events, 'gala'))).toEqual(['06-24']);
});

test.each([
  ['  ZOE ', 'Zoë’s party', ''],
  ["zoë's", 'Zoe\u0308’s party', ''],
  ['hall party', 'Party', 'Town Hall'],
  ['lodz strasse', 'Łódź', 'Hauptstraße'],
  ['шахматы', 'ШАХМАТЫ', ''],
  ['(a+', 'Maths (A+)', ''],
])('“%s” finds “%s” at “%s”, and nothing else', (query, title, location) => {
  const wanted = on('2027-07-01', title, { location });
  expect(found([on('2027-06-30', 'Gym', { notes: query }), wanted], query)).toEqual([wanted]);
});

test('any title finds its event, also typed in lower case', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (title) => {
      expect(found([on('2027-07-01', title)], title.toLowerCase())).toHaveLength(1);
    }),
  );
});

test('it looks from a month back to a year ahead', () => {
  const [range, ...gaps] = joined(rangesToSearch('2027-03-31'));
  expect(gaps).toEqual([]);
  expect([dayOf(range.start), lastDayOf(range)]).toEqual(['2027-02-28', '2028-03-31']);
});

test('read range by range, the index is the one of the whole year', () => {
  const now = instantOf('2027-06-15', 630);
  const events = Array.from({ length: 1200 }, (_, index) => {
    const start = instantOf('2027-05-15', index * 470);
    return { key: index, title: 'Camp', location: '', start, end: start + (index % 5) * 5e7 + 1 };
  });
  const inRanges = rangesToSearch('2027-06-15').reduce(
    (index, range) =>
      indexEvents(
        events.filter((event) => touches(event, range)),
        now,
        index,
      ),
    [],
  );
  const isOverOrNot = ({ event, isOver }) => (isOver ? 'over' : event.key);
  expect(inRanges.map(isOverOrNot)).toEqual(indexEvents(events, now).map(isOverOrNot));
  expect(new Set(inRanges.map(({ event }) => event)).size).toBe(events.length);
});
