import { summarizeWeek } from './summarizeWeek';

const members = [{ id: 'zoe' }, { id: 'max' }];
const june = (date, hour = 0) => new Date(2027, 5, date, hour).getTime();

const event = (title, start, end, fields) => ({
  key: title,
  title,
  start,
  end,
  allDay: false,
  memberIds: ['zoe'],
  ...fields,
});
const hourLong = (title, date, hour) => event(title, june(date, hour), june(date, hour + 1));

/** Summarises on Wednesday 9 June 2027 at 10:00. */
const summarize = (events, options) =>
  summarizeWeek(events, { now: june(9, 10), members, hour12: false, ...options });

test.each([
  ['Nothing scheduled', [hourLong('Over', 9, 9), hourLong('Too far', 16, 0)]],
  ['1 event: Judo on Tuesday at 23:00.', [hourLong('Judo', 15, 23)]],
  ['1 event: Camp today.', [event('Camp', june(7), june(12), { allDay: true })]],
  ['1 event: Shift today.', [event('Shift', june(8, 22), june(9, 11))]],
  [
    '2 events: Swim today at 16:00 and Judo tomorrow at 9:00.',
    [hourLong('Judo', 10, 9), hourLong('Swim', 9, 16)],
  ],
  [
    '4 events, starting with Swim on Friday at 16:00.',
    [14, 13, 12, 11].map((date) => hourLong('Swim', date, 16)),
  ],
  [
    '2 events; Sleepover conflicts with Swim on Saturday.',
    [hourLong('Swim', 12, 9), event('Sleepover', june(11, 18), june(12, 11))],
  ],
  [
    '4 events; Judo conflicts with Swim tomorrow, plus 1 more conflict.',
    [10, 11].flatMap((date) => [hourLong('Judo', date, 9), hourLong('Swim', date, 9)]),
  ],
  [
    '3 events; X conflicts with Y and Z tomorrow.',
    ['X', 'Y', 'Z'].map((title) => hourLong(title, 10, 10)),
  ],
  [
    '5 events; V conflicts with 4 others tomorrow.',
    ['V', 'W', 'X', 'Y', 'Z'].map((title) => hourLong(title, 10, 10)),
  ],
])('says "%s"', (sentence, events) => {
  expect(summarize(events)).toEqual([
    { memberId: 'zoe', sentence },
    { memberId: 'max', sentence: 'Nothing scheduled' },
  ]);
});

test('a shared event counts for each member, and conflicts only for the one who is busy', () => {
  const trip = event('Trip', june(11, 15), june(11, 18), { memberIds: ['zoe', 'max'] });
  const summaries = summarize([trip, hourLong('Swim', 11, 16)], { hour12: true });
  expect(summaries.map(({ sentence }) => sentence)).toEqual([
    '2 events; Trip conflicts with Swim on Friday.',
    '1 event: Trip on Friday at 3:00 pm.',
  ]);
});

test('an event that is nobody’s in particular is named under Everyone', () => {
  const party = event('Party', june(10, 15), june(10, 16), { memberIds: [] });
  expect(summarize([party]).at(-1)).toEqual({
    memberId: 'everyone',
    sentence: '1 event: Party tomorrow at 15:00.',
  });
});

test('the seventh day ends at midnight in a week when the clocks go back', () => {
  setTimeZone('America/New_York');
  const start = new Date(2027, 10, 9, 23, 30).getTime();
  const [{ sentence }] = summarize([event('Flight', start, start + 1)], {
    now: new Date(2027, 10, 3),
  });
  expect(sentence).toBe('1 event: Flight on Tuesday at 23:30.');
});
