import { invitationText } from '../../../test/invitations';
import { storedTasks } from '../../../test/routines';
import { daysFrom } from '../../utils/days';
import { readInvitation, writeInvitation } from '../sharing/invitation';
import { describeDays, dueOn } from './weekdays';

test.each([
  [undefined, 'Every day'],
  [[5, 4, 3, 2, 1, 1], 'School days'],
  [[7, 6], 'Weekend'],
  [[1, 2, 3, 4, 5, 6], 'Mon–Sat'],
  [[1, 2, 4, 5, 6], 'Mon, Tue, Thu–Sat'],
])('the days %j are called “%s”', (weekdays, name) => {
  expect(describeDays({ weekdays })).toBe(name);
});

test.each(['America/Denver', 'Pacific/Auckland'])('in %s, 1 is Monday and 7 is Sunday', (zone) => {
  setTimeZone(zone);
  const tasks = [{ title: 'Daily' }, { weekdays: [1, 7] }];
  const counts = daysFrom('2027-06-14', 7).map((day) => dueOn(day, tasks).length);
  expect(counts).toEqual([2, 1, 1, 1, 1, 1, 2]);
});

test('a task’s days travel in an invitation', () => {
  const routineTasks = storedTasks('shared', ['Bins'], { id: 'bins', weekdays: [2] });
  const passedOn = writeInvitation(readInvitation(invitationText({ routineTasks })));
  expect(readInvitation(passedOn).data.routineTasks).toMatchObject([{ weekdays: [2] }]);
});
