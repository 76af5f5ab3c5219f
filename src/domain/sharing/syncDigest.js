// A digest says in about a kilobyte what a device holds, so that the others can tell what it lacks.
// Records fall into buckets by their id. A bucket is summed up as "<newest stamp>.<hash>".
import { weakMapMemoize } from '@reduxjs/toolkit';
import { shiftDay } from '../../utils/days';
import { dateOfMeal } from '../meals/plan';
import { checksumOf } from './carrierNotes';
import { DAYS_HEARD } from './carriers';
import { contentOf } from './merge';
import { SHARED_TYPES } from '../records/everything';
import { withoutLocalFields } from './sharedData';

const BUCKETS = 64;

/** Older meals are not synced, so that each device can clear its own. */
const DAYS_OF_MEALS = 90;

/** A meal from this day on that a device drops is sent to it again. */
export const oldestSyncedDay = (today) => shiftDay(today, -DAYS_OF_MEALS - DAYS_HEARD);

const toVersion = weakMapMemoize((held, type) => {
  const record = withoutLocalFields(type, held);
  const key = `${type} ${record.id}`;
  const content = contentOf(record);
  const hash = checksumOf(content);
  return {
    type,
    record,
    key,
    id: `${key} ${hash}`,
    hash,
    size: content.length,
    time: Date.parse(record.updatedAt),
    bucket: checksumOf(key) % BUCKETS,
  };
});

/** Each record as it now stands, with a `key` for the record and an `id` for this version of it. */
export const versionsOf = (data) =>
  SHARED_TYPES.flatMap((type) => data[type].map((record) => toVersion(record, type)));

const withMealsFrom = (day, versions) =>
  versions.filter(({ type, record }) => type !== 'mealPlan' || dateOfMeal(record) >= day);

function bucketsOf(versions, mealsFrom) {
  const buckets = Array.from({ length: BUCKETS }, () => ({ time: 0, hash: 0 }));
  for (const { bucket, time, hash } of withMealsFrom(mealsFrom, versions)) {
    const sum = buckets[bucket];
    buckets[bucket] = { time: Math.max(sum.time, time), hash: (sum.hash + hash) >>> 0 };
  }
  return buckets.map(({ time, hash }) => `${time.toString(36)}.${hash.toString(36)}`);
}

const newestIn = (bucket) => parseInt(bucket, 36);

export function digestOf(versions, today) {
  const mealsFrom = shiftDay(today, -DAYS_OF_MEALS);
  return { mealsFrom, buckets: bucketsOf(versions, mealsFrom) };
}

/**
 * What to send to a device with this digest. Where a bucket differs, the side with newer records
 * sends just those. If it still differs once both are equally new, both send all of it.
 */
export function lackedBy({ mealsFrom, buckets: theirs }, versions) {
  const ours = bucketsOf(versions, mealsFrom);
  return withMealsFrom(mealsFrom, versions).filter(({ bucket, time }) => {
    if (ours[bucket] === theirs[bucket]) return false;
    const theirNewest = newestIn(theirs[bucket]);
    return time > theirNewest || newestIn(ours[bucket]) === theirNewest;
  });
}

/** Whether a device with this digest has records that are newer than these versions. */
export const isAheadOf = ({ mealsFrom, buckets }, versions) =>
  bucketsOf(versions, mealsFrom).some((ours, index) => newestIn(buckets[index]) > newestIn(ours));

/** Whether some bucket of these versions is as none of the digests has it. */
export function differsFromAll(digests, versions) {
  const differences = digests.map(({ mealsFrom, buckets }) =>
    bucketsOf(versions, mealsFrom).map((bucket, index) => bucket !== buckets[index]),
  );
  return differences[0].some((_, index) => differences.every((differs) => differs[index]));
}
