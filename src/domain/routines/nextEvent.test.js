import { describeStart, nextForChildren } from './nextEvent';

const at = (time) => new Date(`2027-06-15T${time}`).getTime();
const members = [{ id: 'tom' }, { id: 'leo', isChild: true }];
const events = [
  { title: 'Trip', start: at('00:00'), memberIds: ['leo'], allDay: true },
  { title: 'Gym', start: at('07:50'), memberIds: ['tom'] },
  { title: 'School run', start: at('08:20'), memberIds: ['tom', 'leo'] },
  { title: 'Cubs', start: at('17:30'), memberIds: ['leo'] },
];

test.each([
  ['00:00:00', 'School run at 8:20 am'],
  ['07:20:00', 'School run at 8:20 am'],
  ['07:40:00', 'School run in 40 min'],
  ['08:19:30', 'School run in 1 min'],
  ['08:20:30', 'School run now'],
  ['08:21:00', 'Cubs at 5:30 pm'],
  ['17:31:00', undefined],
])('at %s the board says: %s', (time, line) => {
  const next = nextForChildren(events, members, at(time));
  expect(next && `${next.title} ${describeStart(next, at(time), true)}`).toBe(line);
});
