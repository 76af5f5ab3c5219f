import fc from 'fast-check';
import { anyEvents, eventAt, MEMBERS } from '../../../test/weekRules';
import { instantOf, rangeOfDays } from '../../utils/days';
import { touches } from '../../utils/intervals';
import { flagConflicts } from '../calendar/conflicts';
import { agendaOf } from '../calendar/events';
import { EVERYONE } from '../family/members';
import { fitChips, notesOf, plansOf, previewOf, stagesOf } from './dayPlan';
import { roomOf } from './room';

const DATE = '2027-06-15';
const DAY = rangeOfDays(DATE);
const [ANA, , CLEO] = MEMBERS;
const ROOM = roomOf({ width: 765, height: 640 }, MEMBERS.slice(0, 6), true, 1);

const at = (title, from, to, fields) =>
  eventAt(`${DATE}T${from}`, `${DATE}T${to}`, { title, ...fields });

const EVENTS = [
  at('Bins', '00:00', '24:00', { allDay: true }),
  at('Run', '08:00', '09:00'),
  at('Office', '09:30', '17:00', { location: 'Mill Lane' }),
  at('Call', '15:00', '16:00'),
  at('Choir', '19:00', '20:00'),
];

const notesFor = (event, stage, person = ANA) =>
  notesOf(event, stage, { person, members: MEMBERS, day: DAY, hour12: false });

function fit(events, now, width) {
  const stages = stagesOf(events, DAY, now);
  const chips = events.map((event, index) => ({
    event,
    stage: stages[index],
    ...notesFor(event, stages[index]),
  }));
  return { chips, ...fitChips(chips, { ...ROOM, width }) };
}

test.each([
  ['07:00', 'current later later later'],
  ['09:00', 'over current later later'],
  ['15:40', 'over current current later'],
  ['20:00', 'over over over over'],
])('at %s the running events, or else the next, are current', (time, stages) => {
  expect(stagesOf(EVENTS, DAY, +new Date(`${DATE}T${time}`)).join(' ')).toBe(`allDay ${stages}`);
});

test.each([
  ['abcd', ANA, 'later', '16:00 – 17:00 with Cleo and Dev'],
  ['abcd', CLEO, 'current', '16:00 – 17:00 with Ana and Ben'],
  ['ab', ANA, 'current', '16:00 – 17:00 with Ben'],
  ['', EVERYONE, 'current', '16:00 – 17:00'],
  ['ac', ANA, 'over', '16:00'],
])('%#: a chip says who comes, until it is over', (ids, person, stage, note) => {
  expect(notesFor(at('Swim', '16:00', '17:00', { memberIds: [...ids] }), stage, person).note).toBe(
    note,
  );
});

test.each([
  [900, 'Bins Run Office(Mill Lane) Call Choir', 0],
  [620, 'Bins Run Office Call Choir', 0],
  [540, 'Bins Office Call Choir', 0],
  [390, 'Bins Office Call Choir', 0],
  [300, 'Bins Office', 2],
  [60, 'Office', 3],
])('in %d pt, places give way first, then what is over, then the rest', (width, titles, count) => {
  const { shown, more } = fit(EVENTS, instantOf(DATE, 10 * 60), width);
  const named = shown.map(({ event, note }) =>
    note.includes('·') ? `${event.title}(${event.location})` : event.title,
  );
  expect([named.join(' '), more]).toEqual([titles, count]);
});

test('whatever is to come is shown or counted, the next event shows, and a line fits', () => {
  let crowdedRows = 0;
  const minutes = fc.noBias(fc.nat(1439));
  fc.assert(
    fc.property(
      anyEvents(DATE, 300, 14),
      minutes,
      fc.integer({ min: 200, max: 900 }),
      (some, minute, width) => {
        const events = some.filter((event) => touches(event, DAY));
        const { chips, shown, more } = fit(events, instantOf(DATE, minute), width);
        const ahead = (list) => list.filter(({ stage }) => stage !== 'over');
        const firstCurrent = (list) => list.find(({ stage }) => stage === 'current')?.event;
        expect(ahead(shown).length + more).toBe(ahead(chips).length);
        expect(firstCurrent(shown)).toBe(firstCurrent(chips));
        const taken = shown.reduce(
          (sum, chip) => sum + chip.width + ROOM.sizes.gap,
          -ROOM.sizes.gap,
        );
        expect(shown.length <= 1 || taken <= width).toBe(true);
        crowdedRows += Number(more > 0);
      },
    ),
  );
  expect(crowdedRows).toBeGreaterThan(10);
});

test('a badge is in the row of whoever is double-booked, on the day of the clash', () => {
  const events = flagConflicts([
    eventAt('2027-06-14T22:00', `${DATE}T06:00`, { title: 'Shift', memberIds: ['b'] }),
    eventAt('2027-06-14T22:30', '2027-06-14T23:00', { memberIds: ['b'] }),
    at('Cubs', '18:00', '19:15', { memberIds: ['a', 'c'] }),
    at('Yoga', '18:30', '19:30'),
  ]);
  const plans = plansOf(agendaOf(events, DATE, 1), MEMBERS.slice(0, 3));
  expect(plans.map(({ clashing }) => [...clashing].map(({ title }) => title))).toEqual([
    ['Cubs', 'Yoga'],
    [],
    [],
  ]);
});

test('a day in one line names what lasts all day first, and counts what does not fit', () => {
  const flight = eventAt('2027-06-14T22:00', `${DATE}T06:00`, { title: 'Flight' });
  const lineOf = (events, width) => {
    const { named, rest } = previewOf({ ...DAY, events }, false, { width, size: 18 });
    return [...named.map(({ event, time }) => `${time} ${event.title}`.trim()), rest];
  };
  expect(lineOf([flight, ...EVENTS], 380)).toEqual(['Bins', 'Flight', '8:00 Run', '3 more']);
  expect(lineOf(EVENTS, 10)).toEqual(['Bins', '4 more']);
  expect(lineOf([], 380)).toEqual(['No events']);
});
