import { storedEvent } from '../../../test/household';
import { dinner } from '../../../test/invitations';
import { recordsBefore, suggestedDay } from './clearing';

const TODAY = '2027-06-20';
const onFirst = (title, fields) =>
  storedEvent(title, '2027-06-01T10:00', '2027-06-01T11:00', fields);
const weekly = (endDate) => ({ recurrenceRule: { frequency: 'weekly', endDate } });

const everything = {
  events: [
    onFirst('Over'),
    onFirst('Ended series', weekly('2027-06-09T00:00:00.000Z')),
    onFirst('Endless series', weekly()),
    storedEvent('Trip', '2027-06-01T10:00', '2027-06-15T11:00'),
  ],
  mealPlan: [dinner(14, 'Soup'), dinner(15, 'Pie'), { id: dinner(13).id, deleted: true }],
  routineCompletions: [{ date: '2027-06-14' }, { date: '2027-06-15' }],
};

test('clearing takes only what is wholly before the day, and no tombstone', () => {
  expect(recordsBefore('2027-06-15', everything, TODAY)).toMatchObject({
    events: [{ title: 'Over' }, { title: 'Ended series' }],
    mealPlan: [{ text: 'Soup' }],
    routineCompletions: [{ date: '2027-06-14' }],
  });
});

test('a device that syncs keeps the meals that would be sent back', () => {
  const syncing = { ...everything, sharing: [{ channel: { calendarId: 'home' } }] };
  expect(recordsBefore('2027-06-15', syncing, TODAY).mealPlan).toEqual([]);
});

test('the suggested day keeps as much as it can while clearing something', () => {
  expect(suggestedDay(everything, TODAY)).toBe('2027-06-13');
  expect(suggestedDay(everything, '2030-01-01')).toBe('2029-01-01');
});
