// A copy is restored on another Android phone, where the same numbers name other things.
import { calendar } from '../../../../test/household';
import { dinner } from '../../../../test/invitations';
import { createPhone, formFamily, wait } from '../../../../test/phones';
import { readBackup } from '../../../domain/backup/backupFile';

const [old, fresh] = [createPhone('android', '3'), createPhone('android', '3')];

async function restoreOn(phone) {
  await phone.run(phone.restoreBackup(readBackup(old.files.shared.at(-1))));
  await wait([phone]);
}

test('members tagged on one phone’s events are not put on another’s', async () => {
  const eventTags = [{ eventId: '42', calendarId: '3', memberIds: ['cleo'] }];
  await formFamily([old], { eventTags });
  await old.run(old.saveBackup());
  await fresh.install();
  for (const phone of [old, fresh]) await restoreOn(phone);
  expect(old.disk.records('eventTags')).toEqual(eventTags);
  expect(fresh.disk.records('eventTags')).toEqual([]);
});

test('ticking a calendar that has the id of the copy’s unticked meal calendar sends it no meals', async () => {
  await formFamily([old], { mealPlan: [dinner(16, 'Soup')] });
  await old.run(old.chooseMealCalendar('3'));
  await old.run(old.hideCalendar('3'));
  await old.run(old.saveBackup());
  await fresh.install();
  fresh.device.calendars = [calendar('3', 'Work')];
  await restoreOn(fresh);
  await fresh.run(fresh.showCalendar('3'));
  await wait([fresh]);
  expect(fresh.device.events).toEqual([]);
  expect(fresh.select(fresh.selectDoubtfulCalendars)).toMatchObject([{ title: 'Work' }]);
});
