// A family updates one device at a time, so these phones start from what version 1.1.0 left.
import { createPhone, goOnline, startClock, wait } from '../../../../test/phones';
import { recordsIn, released } from '../../../../test/released';

const [android, iphone] = [createPhone('android', '3'), createPhone('ios', 'A1-F3')];
const [oldAndroid, oldIphone] = [released('1.1.0/android'), released('1.1.0/iphone')];

async function update(phone, { storage, deviceId, events }, others) {
  await phone.install();
  phone.disk.values = new Map(Object.entries(storage));
  phone.files.texts.set(`${phone.files.api.Paths.cache}/device-id`, deviceId);
  const arrived = others.events.map((event) => ({
    ...event,
    calendarId: phone.calendarId,
    origin: others.deviceId,
  }));
  phone.device.events = [...events, ...arrived];
  await phone.restart();
}

beforeEach(() => void startClock('2027-06-15T10:00'));

test('sharing: an updated phone takes in the carriers of version 1.1.0, and finds no difference left', async () => {
  await update(android, oldAndroid, oldIphone);
  await wait([android]);
  const { members, recipes, routineTasks, mealPlan } = recordsIn(oldIphone);
  for (const [type, records] of Object.entries({ members, recipes, routineTasks, mealPlan })) {
    for (const record of records) expect(android.find(type, record.id)).toEqual(record);
  }
  expect(android.select(android.selectSilence)).toBeNull();
  expect(android.writes()).toEqual([]);
});

test('sharing: both phones go on from there once they are updated', async () => {
  await update(android, oldAndroid, oldIphone);
  await update(iphone, oldIphone, oldAndroid);
  const [{ id }] = android.select(android.selectMembers);
  await android.run(android.saveMember({ id, picture: '🦉' }));
  await goOnline([android, iphone]);
  expect(iphone.find('members', id).picture).toBe('🦉');
  expect(android.saved()).toEqual(iphone.saved());
});
