import { calendar, FAMILY } from '../../../../test/household';
import { dinner, fullMealPlan, recipes } from '../../../../test/invitations';
import { createPhone, formFamily, goOnline, startClock, wait } from '../../../../test/phones';
import { readBackup } from '../../../domain/backup/backupFile';

// Android phones, on which the same numbers name other things.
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

const namesOn = (phone) =>
  ['members', 'recipes', 'routineTasks'].flatMap((type) =>
    phone.saved()[type].flatMap((record) => record.name ?? record.title ?? []),
  );

test('a restore brings back on every phone what one of them deleted, and Undo deletes it again', async () => {
  const [flan, pie] = recipes(2);
  const routineTasks = [{ id: 'wash', title: 'Wash', ownerId: 'dev' }];
  await formFamily([old, fresh], { recipes: [flan, pie], routineTasks });
  await old.run(old.saveMember({ id: 'dev', picture: '🦖' }));
  await old.run(old.saveBackup());
  await fresh.run(fresh.deleteMember('dev'));
  await fresh.run(fresh.deleteRecipe(flan));
  await fresh.run(fresh.saveRecipe({ id: pie.id, name: 'Tart' }));
  await goOnline([old, fresh]);

  await restoreOn(old);
  await goOnline([old, fresh]);
  expect(namesOn(fresh)).toEqual(['Ana', 'Ben', 'Cleo', 'Dev', flan.name, 'Tart', 'Wash']);
  expect(fresh.find('members', 'dev').picture).toBe('🦖');
  expect(old.saved()).toEqual(fresh.saved());

  await old.run(old.restoreSnapshot());
  await goOnline([old, fresh]);
  expect(namesOn(fresh)).toEqual(['Ana', 'Ben', 'Cleo', 'Tart']);
  expect(old.saved()).toEqual(fresh.saved());
});

test('a restore takes the later meals out of the meal calendar', async () => {
  await formFamily([old], { mealPlan: [dinner(16, 'Soup')] });
  await old.run(old.stopSync());
  await old.run(old.chooseMealCalendar('3'));
  await old.run(old.saveBackup());
  for (const date of ['2027-06-16', '2027-06-17']) {
    await old.run(old.planMeal({ date, slot: 'dinner', text: 'Pie' }));
  }
  await restoreOn(old);
  expect(old.device.events).toMatchObject([{ title: 'Soup' }]);
});

test('the backup of a full meal plan restores, with the meal that could not be saved', async () => {
  startClock();
  await old.install({ ...FAMILY, mealPlan: fullMealPlan() });
  await old.run(old.planMeal({ date: '2027-06-16', slot: 'dinner', text: 'Soup' }));
  expect(old.select(old.selectIsFull)).toBe(true);
  await old.run(old.saveBackup());

  await fresh.install();
  await restoreOn(fresh);
  await old.run(old.restoreBackup(readBackup(old.files.shared.at(-1)), { withoutUndo: true }));
  for (const phone of [fresh, old]) {
    expect(phone.disk.records('mealPlan')).toHaveLength(fullMealPlan().length + 1);
    expect(phone.select(phone.selectSaveError)).toBeNull();
  }
});
