// The sample family never mixes with a real one: it is erased, or it becomes one.
import { bySharedType, familyOf, SHARED_TYPES, singleOf } from '../records/everything';
import { tagsForMarkers, withNewIds } from '../records/newIds';
import { SAMPLE_FAMILY } from './family';

/** Every sample has the same ids, and version 1.1.0 left them to the families that it kept. */
const SAMPLE_ID = /^(sample|shared)-/;

export const isSample = (records) => familyOf(records)?.id === SAMPLE_FAMILY.id;

/** The sharing settings stay, so that this device's carriers can still be found and removed. */
export const emptied = ({ sharing, ...held }) =>
  Object.fromEntries(Object.keys(held).map((type) => [type, []]));

/** What is left for a family that replaces the sample: the settings, less their links. */
export function withoutSample({ replacedFamily, ...held }) {
  const links = { shownCalendarIds: [], linkedListIds: [] };
  const settings = [{ ...singleOf(held, 'settings'), ...links }];
  return { ...emptied(held), sharing: held.sharing ?? [], settings };
}

export const withFamilyId = (records, familyId) => ({
  ...records,
  ...bySharedType((type) =>
    records[type].map((one) => (one.familyId ? { ...one, familyId } : one)),
  ),
  family: [{ ...familyOf(records), id: familyId }],
});

export const sharedIdsOf = (records) =>
  SHARED_TYPES.flatMap((type) => records[type].map(({ id }) => id));

export const sampleIdsOf = (records) =>
  sharedIdsOf({ ...records, family: [] }).filter((id) => SAMPLE_ID.test(id));

/** Made from the family's id, so that each of its devices arrives at the same one. */
export const ownIdOf = (sampleId, familyId) => `${familyId}-${sampleId.replace(/^sample-/, '')}`;

/** The records with these sample ids made the family's own. `entries` are the device calendars'. */
export function withOwnIds(held, sampleIds, entries = []) {
  const newIds = new Map(sampleIds.map((id) => [id, ownIdOf(id, familyOf(held).id)]));
  const renamed = withNewIds(held, newIds);
  return { ...renamed, eventTags: tagsForMarkers(renamed.eventTags ?? [], entries, newIds) };
}

export const asOwnFamily = (held, familyId, entries) =>
  withOwnIds(withFamilyId(held, familyId), sampleIdsOf(held), entries);
