import fc from 'fast-check';
import { shiftDay } from '../../utils/days';
import { DAYS_HEARD } from './carriers';
import { mergeData } from './merge';
import { digestOf, lackedBy, oldestSyncedDay, versionsOf } from './syncDigest';

const TODAY = '2027-06-15';

const digestFor = (data, day = TODAY) => digestOf(versionsOf(data), day);

const sent = (from, digest) => lackedBy(digest, versionsOf(from)).map(({ record }) => record);

const recipe = (id, second, name = 'Soup') => ({
  id: `r${id}`,
  name,
  updatedAt: new Date(second * 1000).toISOString(),
});

// More records than buckets and few stamps, so that shared buckets and ties are common.
const device = fc
  .array(fc.tuple(fc.nat(150), fc.nat(3), fc.constantFrom('Soup', 'Pie')), {
    maxLength: 80,
    size: 'max',
  })
  .map((list) => mergeData({ recipes: list.map((fields) => recipe(...fields)) }));

test('sharing: any two devices are equal after two exchanges, and then send nothing', () => {
  const hearing = (own, other) => mergeData(own, { recipes: sent(other, digestFor(own)) });
  const exchange = ([a, b]) => [hearing(a, b), hearing(b, a)];
  const byId = ({ recipes }) => Object.fromEntries(recipes.map((one) => [one.id, one]));
  fc.assert(
    fc.property(device, device, (...devices) => {
      const [a, b] = exchange(exchange(devices));
      for (const data of [a, b]) expect(byId(data)).toEqual(byId(mergeData(...devices)));
      expect(sent(a, digestFor(b))).toEqual([]);
    }),
    { numRuns: 50 },
  );
});

test('sharing: of 300 records, only the edited one is sent', () => {
  const before = mergeData({ recipes: Array.from({ length: 300 }, (_, id) => recipe(id, id)) });
  const edited = recipe(7, 1000, 'Pie');
  expect(sent(mergeData(before, { recipes: [edited] }), digestFor(before))).toEqual([edited]);
});

test('sharing: old meals that a device has cleared are not sent to it again', () => {
  const oldest = oldestSyncedDay(TODAY);
  const mealPlan = [shiftDay(oldest, -1), oldest].map((date) => ({
    id: `${date}:lunch`,
    updatedAt: date,
  }));
  const digest = digestFor(mergeData(), shiftDay(TODAY, -DAYS_HEARD));
  expect(sent(mergeData({ mealPlan }), digest)).toEqual([mealPlan[1]]);
});
