// A phone that syncs merges, replaces, restores or undoes, and is stopped or runs out of room part of the way.
import fc from 'fast-check';
import { dinner, invitationText, RIVERS } from '../../../test/invitations';
import { list, recipe, reminder } from '../../../test/kitchen';
import { bookmark, createPhone, formFamily, goOnline } from '../../../test/phones';
import { readBackup, writeBackup } from '../../domain/backup/backupFile';
import { readInvitation } from '../../domain/sharing/invitation';

const tester = createPhone('ios', 'at-tester');
const phone = createPhone('android', 'at-phone');
const river = createPhone('ios', 'at-river');

const invitation = readInvitation(invitationText({ mealPlan: [dinner(17, 'Fish')] }));
const copy = readBackup(
  writeBackup(
    { ...RIVERS, calendars: [list('groceries', 'Market')], reminders: [reminder('Figs')] },
    { deviceId: 'none', now: 0 },
  ),
);
const accepting = (way) => phone.acceptInvitation(invitation, { way, namesakes: [] });

const CHANGES = {
  merge: () => accepting('merge'),
  replace: () => accepting('replace'),
  restore: () => phone.restoreBackup(copy),
  undo: () => phone.restoreSnapshot(),
};

/** The names of all that a phone shows. */
async function contentOf(one) {
  const { family, members, recipes, mealPlan, calendars, reminders, replacedFamily } =
    await one.select(one.readEverything);
  return [family, members, recipes, mealPlan, calendars, reminders, replacedFamily].map((records) =>
    records.map((record) => record.name ?? record.title ?? record.text).sort(),
  );
}

async function prepare(change) {
  await formFamily([tester, phone], {
    recipes: [recipe('Pancakes', [])],
    mealPlan: [dinner(16, 'Soup')],
  });
  await river.install({ ...RIVERS, mealPlan: [dinner(17, 'Fish')] });
  await river.startSyncing();
  if (change !== 'undo') return;
  await phone.run(accepting('replace'));
  await phone.startSyncing();
}

/** From that write on, nothing that the app does has any effect. Returns the count so far. */
function stopAfter(writes) {
  let count = 0;
  phone.disk.refuses = (call) => (call === 'getItem' ? count : ++count) > writes;
  phone.device.refuses = () => count > writes;
  return () => count;
}

/** Goes back to just before the change. */
let rewind;

/** Runs a change under a mishap, and checks the phones once it has passed. */
async function survive(change, outcomes, mishap) {
  await rewind();
  const others = () => Promise.all([tester, river].map(contentOf));
  const untouched = await others();

  await mishap(async () => {
    const [{ status }] = await Promise.allSettled([phone.run(CHANGES[change]())]);
    await jest.advanceTimersByTimeAsync(10);
    return status === 'fulfilled';
  });
  stopAfter(Infinity);
  await phone.restart();
  const found = await contentOf(phone);
  expect(outcomes).toContainEqual(found);
  expect(phone.select(phone.selectIsSettled)).toBe(true);

  await goOnline([tester, phone, river]);
  expect(await others()).toEqual(untouched);
  expect(await contentOf(phone)).toEqual(found);
  return JSON.stringify(found);
}

describe.each(Object.keys(CHANGES))(
  'the whole old family or the whole new one after a %s',
  (change) => {
    let outcomes;
    let writes;

    beforeEach(async () => {
      await prepare(change);
      rewind = bookmark([tester, phone, river]);
      await rewind();
      const before = await contentOf(phone);
      const countWrites = stopAfter(Infinity);
      await phone.run(CHANGES[change]());
      writes = countWrites();
      outcomes = [before, await contentOf(phone)];
    });

    test('that is stopped after any write, and again while it is rolled back', async () => {
      const seen = new Set();
      const secondStops = fc.sample(fc.nat(12), writes);
      for (const [first, second] of secondStops.entries()) {
        const mishap = async (attempt) => {
          stopAfter(first);
          await attempt();
          stopAfter(second);
          await phone.restart();
        };
        seen.add(await survive(change, outcomes, mishap));
      }
      expect(seen.size).toBe(2);
    });

    test('with any amount of room', async () => {
      const seen = new Set();
      const withRoom = (room) => async (attempt) => {
        phone.disk.capacity = phone.disk.used() + room;
        const hasWorked = await attempt();
        expect(await contentOf(phone)).toEqual(outcomes[Number(hasWorked)]);
      };
      await fc.assert(
        fc.asyncProperty(
          fc.nat(7000),
          async (room) => void seen.add(await survive(change, outcomes, withRoom(room))),
        ),
        { numRuns: 20, examples: [[0]] },
      );
      // An Undo needs no room, so it always works.
      expect([...seen].sort()).toEqual(
        outcomes
          .slice(Number(change === 'undo'))
          .map((one) => JSON.stringify(one))
          .sort(),
      );
    });
  },
);

test('while a change cannot be rolled back, the old family shows and nothing is synced', async () => {
  await prepare('replace');
  const before = await contentOf(phone);
  let hasFailed = false;
  phone.disk.refuses = (call, key) => call !== 'getItem' && (hasFailed ||= key === 'fcc/recipes');
  await expect(phone.run(accepting('replace'))).rejects.toThrow('Nothing was changed');
  expect(phone.disk.records('members')).toMatchObject(RIVERS.members);

  phone.device.events = [];
  await phone.restart();
  await phone.run(phone.syncRequested());
  expect(await contentOf(phone)).toEqual(before);
  expect(phone.device.events).toEqual([]);

  stopAfter(Infinity);
  await goOnline([tester, phone]);
  expect(phone.disk.records('members')).toHaveLength(4);
  expect(phone.ownCarriers()).not.toEqual([]);
});

test('after an Undo the phone leaves the other family’s calendar and syncs with its own', async () => {
  await prepare('undo');
  await phone.run(phone.restoreSnapshot());
  await tester.run(tester.saveMember({ id: 'ana', name: 'Anna' }));
  await goOnline([tester, phone]);
  expect(phone.select(phone.selectMembers)[0].name).toBe('Anna');
  expect(phone.ownCarriers().filter(({ notes }) => notes.includes('rivers'))).toEqual([]);
});
