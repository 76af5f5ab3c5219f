import { openApp, openWeek, pickerOf, press } from '../../../test/app';

test('in Istanbul the picker opens at an instant whose offset is today’s, the only one Hermes knows', async () => {
  setTimeZone('Europe/Istanbul');
  await openApp();
  await openWeek();
  await press('Add event');
  const { value } = pickerOf('Start time');
  expect([value.getHours(), value.getUTCHours()]).toEqual([10, 7]);
});
