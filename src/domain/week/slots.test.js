import { eventAt, viewWith } from '../../../test/weekRules';
import { agendaOf } from '../calendar/events';
import { placeDay } from './placeDay';
import { countOutside, slotAt } from './slots';

const VIEW = viewWith();
const HOUR = 60 * VIEW.minuteHeight;

const EVENTS = [
  eventAt('2027-06-15T05:00', '2027-06-15T06:00'),
  eventAt('2027-06-15T21:00', '2027-06-15T23:00'),
];

const DAYS = [
  { left: 0, width: 444, form: 'wide' },
  { left: 444, width: 111, form: 'captioned' },
].map((column) => placeDay({ ...agendaOf(EVENTS, '2027-06-15', 1), meals: [] }, column, VIEW));

test('a tap means its half hour and its column, or the rail that it is on', () => {
  const slot = (x, hours) => slotAt(DAYS, x, hours * HOUR, VIEW);
  expect(slot(20, 10.8)).toMatchObject({ index: 0, person: { id: 'a' }, start: 630 });
  expect(slot(520, 10.8)).toMatchObject({ index: 1, person: undefined, card: undefined });
  expect(slot(444 + DAYS[1].rails[1].left + 1, 22.9).card.event).toBe(EVENTS[1]);
});

test('events wholly out of view are counted', () => {
  expect(countOutside(DAYS[0].pieces, { start: 360, end: 1320 })).toEqual({ earlier: 1, later: 0 });
});
