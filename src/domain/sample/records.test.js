import { calendar, storedEvent } from '../../../test/household';
import { recordsIn } from '../../../test/released';
import released from '../../../test/released/sample.json';
import { undoneRecords } from '../records/snapshots';
import { sampleRecords, withoutSampleCollections } from './records';

const dentist = storedEvent('Dentist', '2027-06-15T10:00', '2027-06-15T11:00', {
  calendarId: 'own',
});
const withOwn = (records) => ({
  eventTags: [],
  ...records,
  calendars: [...records.calendars, calendar('own', 'Ours')],
  events: [...records.events, dentist],
});
const sample = sampleRecords({ weekStart: '2027-06-14', today: '2027-06-15', now: 0 });

test.each([
  ['this version', sample],
  ['version 1.0.0', recordsIn(released)],
])('the sample of %s takes its own calendar and lists with it, and no other', (name, records) => {
  expect(withoutSampleCollections(withOwn(records))).toMatchObject({
    calendars: [{ id: 'own' }],
    events: [dentist],
    reminders: [],
    settings: [{ shownCalendarIds: [], linkedListIds: [] }],
  });
});

test('going back to the sample keeps the events that were made since', () => {
  const left = withoutSampleCollections({ ...sample, eventTags: [] });
  const held = { ...withOwn(left), mealPlan: [], replacedFamily: [{ way: 'replace' }] };
  expect(undoneRecords(held, sample).events).toEqual([dentist, ...sample.events]);
});
