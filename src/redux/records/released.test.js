import fs from 'node:fs';
import { openStore, reopenStore } from '../../../test/app';
import { disk } from '../../../test/disk';
import { recordsIn } from '../../../test/released';
import browser from '../../../test/released/browser.json';
import iphone from '../../../test/released/iphone.json';
import replaced from '../../../test/released/replaced.json';
import sample from '../../../test/released/sample.json';
import { readInvitation } from '../../domain/sharing/invitation';
import { selectEvents } from '../slices/calendar/eventSelectors';
import { selectMembers } from '../slices/family/family';
import { readEverything } from './everything';
import { selectReadProblems } from './storageSlice';

test.each(Object.entries({ browser, iphone, replaced, sample }))(
  'the storage of version 1.0.0 opens whole: %s',
  async (name, saved) => {
    await openStore({ stored: null, calendars: [] });
    disk.values = new Map(Object.entries(saved.storage));
    const state = (await reopenStore()).getState();
    expect(selectReadProblems(state)).toEqual({});
    const { sharing, ...expected } = recordsIn(saved);
    expect(await readEverything(state)).toMatchObject(expected);
    expect(disk.records('sharing')[0]?.channel).toEqual(sharing?.[0].channel);
  },
);

test('the markers that version 1.0.0 wrote still name members, meals and carriers', async () => {
  const { calendars, events } = iphone;
  const stored = { ...recordsIn(iphone), eventTags: [], sharing: [] };
  const state = (await openStore({ stored, calendars, events })).getState();
  const ofAna = { memberIds: [selectMembers(state)[0].id], notes: 'Bring the form' };
  expect(selectEvents(state)).toMatchObject([
    { title: 'Dentist', ...ofAna },
    { title: 'Call', ...ofAna },
  ]);
});

test('an invitation of version 1.0.0 opens whole', () => {
  const text = fs.readFileSync('test/released/family-invitation.fccinvite', 'utf8');
  expect(readInvitation(text).data).toMatchObject(JSON.parse(text).records);
});
