import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, pass, press, restartApp, setAppState, type } from '../../test/app';
import { device, isIos } from '../../test/device';
import { disk } from '../../test/disk';
import { files } from '../../test/files';
import { FAMILY, storedEvent } from '../../test/household';
import { dinner, invitationText, recipe, recipes } from '../../test/invitations';
import { recordsIn } from '../../test/released';
import releasedBrowser from '../../test/released/browser.json';
import releasedReplaced from '../../test/released/replaced.json';

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const names = () =>
  disk
    .records('members')
    .flatMap(({ name }) => name ?? [])
    .sort();

async function openFamily(options) {
  await openApp(options);
  await press('Settings', 'tab');
  await press(/^Family/);
}

async function pick(text) {
  files.offer(text);
  await press('Open an invitation');
}

async function finishJoining() {
  if (isIos && screen.queryByText('Your shopping lists')) await press('Allow reminders access');
  await press('Continue');
  await press('Finish');
}

test('sharing: Invite hands over the shared records and nothing local', async () => {
  await openFamily({ stored: { family: [{ ...FAMILY.family[0], mealCalendarId: 'home' }] } });
  await press('Invite');
  await press('Invite');
  expect(Object.keys(JSON.parse(files.shared[0]).records).sort().join(' ')).toBe(
    'family favorites mealPlan members participants recipes routineTasks',
  );
  expect(files.shared[0]).not.toMatch(/calendar|home/i);
  shows('Invited 15 Jun 2027 · No answer has reached this device');
  shows('Joined 15 Jun 2027 · This device');

  type('This device’s name', ' Kitchen  wall ');
  await press('Rename');
  shows('Kitchen wall');
  await press(/^Remove Invitation/);
  await press('Remove');
  expect(screen.queryByText(/^Invited/)).toBeNull();
});

test('sharing: joining from the first screen asks for permissions and calendars', async () => {
  device.access = { event: 'undetermined', reminder: 'undetermined' };
  await openApp({ stored: null });
  files.offer(invitationText());
  await press('Join a family');
  shows('ANA and Kit');
  shows('2 members and 1 recipe');
  expect(disk.records('members')).toEqual([]);

  await press('Accept');
  await restartApp();
  shows('You have joined The Rivers.');
  expect(screen.queryByText('Undo the replace')).toBeNull();
  await press('Allow calendar access');
  if (isIos) await press('Allow reminders access');
  await press('Home', 'checkbox');
  await press('Home belongs to Kit', 'checkbox');
  await finishJoining();
  shows('Nothing planned today');
  expect(disk.records('members')[1]).toMatchObject({ name: 'Kit', calendarIds: ['home'] });
});

test('sharing: a merge makes namesakes one, with the events and calendars of both', async () => {
  const at = (title, fields) => storedEvent(title, '2027-06-15T10:00', '2027-06-15T11:00', fields);
  await openFamily({
    events: [
      at('Linked'),
      at('Mine', { calendarId: 'home', notes: '[family: ana]' }),
      at('Theirs', { calendarId: 'home', notes: '[family: r-ana]' }),
    ],
  });
  await pick(invitationText());
  await press('Accept');
  await finishJoining();
  expect(names()).toEqual(['ANA', 'Ben', 'Cleo', 'Dev', 'Kit']);
  expect(screen.getAllByTestId('conflict-mark')).toHaveLength(3);
  expect(disk.records('family')).toMatchObject([{ id: 'rivers' }]);
});

test('sharing: namesakes can stay two people', async () => {
  await openFamily();
  await pick(invitationText());
  await press('Treat Ana as one person', 'checkbox');
  await press('Accept');
  expect(names()).toEqual(['ANA', 'Ana', 'Ben', 'Cleo', 'Dev', 'Kit']);
});

test('sharing: a replace can be undone, also after a restart', async () => {
  await openFamily({ stored: { recipes: [recipe(7)] } });
  await pick(invitationText());
  await press('Replace', 'radio');
  shows(/does not have Ben, Cleo and Dev. Their events stay, but are no longer theirs/);
  await press('Accept');
  expect(names()).toEqual(['ANA', 'Kit']);
  await restartApp();
  await press('Undo the replace');
  await press('Go back');

  shows('The Testers');
  expect(disk.records('members')).toEqual(expect.arrayContaining(FAMILY.members));
  expect(disk.records('members')).toHaveLength(4);
  expect(disk.records('recipes')).toEqual([recipe(7)]);
  expect(disk.records('replacedFamily')).toEqual([]);
});

test('sharing: a file that the app is opened with is shown, at start-up and later', async () => {
  Linking.getInitialURL.mockResolvedValue(files.offer(invitationText()));
  await openApp();
  await pass();
  shows('The Rivers');

  // Android recreates the activity, for a new font size say, and tells of the same file again.
  Linking.addEventListener.mockClear();
  await restartApp();
  Linking.getInitialURL.mockResolvedValue(null);
  expect(screen.queryByText('The Rivers')).toBeNull();

  const url = files.offer('%PDF-1.7', 'file:///inbox/letter.pdf');
  await act(async () =>
    Linking.addEventListener.mock.calls.forEach(([, listen]) => listen({ url })),
  );
  await pass();
  shows(/not an invitation/);
});

test('sharing: an invitation that is too large to read or to store changes nothing', async () => {
  const steps = 'x'.repeat(19_000);
  await openFamily({ stored: { recipes: recipes(40, { steps }) } });
  const before = new Map(disk.values);
  await pick(invitationText().padEnd(5_000_001));
  shows(/at most 5 MB/);

  const others = recipes(40, { steps }).map((one) => ({
    ...one,
    id: `other-${one.id}`,
    name: 'Flan',
  }));
  files.offer(invitationText({ recipes: others }));
  await press('Choose another file');
  await press('Accept');
  shows(/recipes would pass the limit of 1.5 MB/);
  expect(disk.values).toEqual(before);
});

test('sharing: nothing is sent while stored records are out of reach', async () => {
  disk.refuses = (call, key) => key === 'fcc/recipes';
  await openFamily();
  await press('Invite');
  expect(screen.getAllByText(/recipes could not be opened/)).toHaveLength(2);
  expect(files.shared).toEqual([]);
});

test('sharing: syncing starts after a warning, shows no events, and stops cleanly', async () => {
  await openFamily({ stored: { settings: [{}], recipes: recipes(300) } });
  await press('Sync through Home');
  shows(/^Whoever can see this calendar can read/);
  expect(device.events).toEqual([]);
  await press('Use this calendar');
  expect(device.events).toMatchObject([{ calendarId: 'home', availability: 'free', alarms: [] }]);
  expect(disk.records('settings')[0].linkedCalendarIds ?? []).toEqual([]);

  const [{ notes }] = device.events;
  type('Family name', 'The Pocketed');
  await setAppState('background');
  expect(device.events[0].notes).not.toBe(notes);

  await press('Stop syncing');
  await press('Stop');
  expect(device.events).toEqual([]);
  expect(disk.records('recipes')).toHaveLength(300);
});

async function accept(text, way) {
  await pick(text);
  await press(way, 'radio');
  await press('Accept');
}

async function reopenFamily() {
  await finishJoining();
  await press('Settings', 'tab');
  await press(/^Family/);
}

test.each(['Merge', 'Replace'])(
  'sharing: undoing a %s brings back the plan and its events',
  async (way) => {
    const later = { updatedAt: '2027-06-10T00:00:00.000Z' };
    const titles = () => device.events.map(({ title }) => title).sort();
    const family = [{ ...FAMILY.family[0], mealCalendarId: 'home' }];
    await openFamily({ stored: { family, mealPlan: [dinner(16, 'Soup')] } });
    await accept(
      invitationText({ mealPlan: [dinner(16, 'Fish', later), dinner(17, 'Rice', later)] }),
      way,
    );
    await reopenFamily();
    expect(titles()).toEqual(['Fish', 'Rice']);

    await press(`Undo the ${way.toLowerCase()}`);
    await press('Go back');
    expect(disk.records('mealPlan')).toMatchObject([dinner(16, 'Soup')]);
    expect(titles()).toEqual(['Soup']);
  },
);

test('sharing: a clash is named before the merge', async () => {
  await openFamily({ stored: { mealPlan: [dinner(17, 'Pie', { updatedAt: '2027-01-01' })] } });
  await pick(invitationText({ mealPlan: [dinner(17, 'Rice')] }));
  shows(/Thursday 17 June, dinner: Rice replaces Pie/);
});

test('sharing: a second invitation asks before the first family’s copy goes', async () => {
  await openFamily();
  await accept(invitationText(), 'Replace');
  await reopenFamily();
  await accept(invitationText({ family: [{ id: 'woods', name: 'The Woods' }] }), 'Replace');
  shows('Delete the copy of The Testers?');
  await press('Cancel');
  expect(disk.records('replacedFamily')).toMatchObject([{ name: 'The Testers' }]);

  await press('Accept');
  await press('Delete and continue');
  expect(disk.records('replacedFamily')).toMatchObject([{ name: 'The Rivers' }]);
  expect([...disk.values.values()].join()).not.toMatch('Testers');
});

test('sharing: deleting the copy leaves nothing of the replaced family', async () => {
  await openFamily();
  await accept(invitationText(), 'Replace');
  await reopenFamily();
  await press('Delete the copy');
  await press('Delete');
  expect([...disk.values.values()].join()).not.toMatch(/Testers|Cleo/);
});

test('sharing: without room for the snapshot, a replace offers to save a copy and go on', async () => {
  await openFamily({ stored: { recipes: [recipe(7, { steps: 'x'.repeat(2000) })] } });
  const before = new Map(disk.values);
  disk.capacity = disk.used() + 100;
  await accept(invitationText(), 'Replace');
  shows('Storage has no room to keep an Undo for this. Nothing was changed.');
  expect(screen.queryByText(/You can undo/)).toBeNull();
  await press('Save a copy and go on');
  await press('Cancel');
  expect(disk.values).toEqual(before);

  await press('Save a copy and go on');
  await press('Yes, go on');
  expect(files.shared.at(-1)).toMatch('The Testers');
  expect(names()).toEqual(['ANA', 'Kit']);
  expect(screen.queryByText('Undo the replace')).toBeNull();
});

test('sharing: a replace made by version 1.0.0 can be undone', async () => {
  await openFamily({ stored: recordsIn(releasedReplaced) });
  await press('Undo the replace');
  await press('Go back');
  const { family, members, recipes, routineTasks, favorites, mealPlan } =
    recordsIn(releasedBrowser);
  for (const [type, records] of Object.entries({
    family,
    members,
    recipes,
    routineTasks,
    favorites,
  })) {
    expect(disk.records(type)).toEqual(records);
  }
  expect(disk.records('mealPlan')).toMatchObject(
    mealPlan.map(({ calendarEventId, ...meal }) => meal),
  );
});
