import { recordsIn, released, releasedText } from '../../../test/released';
import { readBackup, writeBackup } from '../backup/backupFile';
import { familyOf } from '../records/everything';
import { readInvitation } from '../sharing/invitation';
import { mergeData } from '../sharing/merge';
import { asOwnFamily, isSample, withoutSample } from './leaving';
import { sampleRecords } from './records';

const SAMPLES = [
  ['this version', sampleRecords({ weekStart: '2027-06-14', today: '2027-06-15', now: 0 })],
  ['version 1.0.0', recordsIn(released('sample'))],
  ['version 1.1.0', recordsIn(released('1.1.0/sample'))],
].map(([name, records]) => [name, { ...mergeData(), eventTags: [], sharing: [], ...records }]);

test.each(SAMPLES)(
  'the sample of %s is kept under new ids, which all its parts follow',
  (name, sample) => {
    const kept = asOwnFamily(sample, 'ours');
    const { members, routineTasks, recipes, favorites } = kept;
    const ids = [members, routineTasks, recipes, favorites].flat().map(({ id }) => id);
    expect(ids.length).toBeGreaterThan(30);
    expect(ids.filter((id) => !id.startsWith('ours-'))).toEqual([]);
    const named = JSON.stringify(kept).match(/sample-(?!calendar|list)[\w-]+/g);
    expect(named).toBeNull();
    const asBefore = JSON.stringify(kept)
      .replaceAll('"ours"', '"sample-family"')
      .replaceAll('ours-shared-', 'shared-')
      .replaceAll('ours-', 'sample-');
    expect(JSON.parse(asBefore)).toEqual(sample);
  },
);

test.each(SAMPLES)(
  'nothing is left of the sample of %s for a family that replaces it',
  (name, sample) => {
    const { settings, ...others } = withoutSample(sample);
    expect(Object.values(others).flat()).toEqual([]);
    expect(settings).toMatchObject([{ shownCalendarIds: [], linkedListIds: [] }]);
  },
);

test('a sample in an older file is an ordinary family, the same wherever it is opened', () => {
  const text = releasedText('1.1.0/sample-invitation.fccinvite');
  const { data } = readInvitation(text);
  const backup = readBackup(writeBackup(SAMPLES[2][1], { deviceId: 'none', now: 0 })).records;
  expect([data, backup].map(isSample)).toEqual([false, false]);
  expect(data.members[0].familyId).toBe(familyOf(data).id);
  expect(readInvitation(`\ufeff${text}\r\n`).data).toEqual(data);
});
