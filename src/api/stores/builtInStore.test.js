import { BUILT_IN_STORE, eventInA, timesOn, whenOf } from '../../../test/calendarStores';

const { adapter, fill, list, stored } = BUILT_IN_STORE;

const on = async (day) => (await list(day))[0];
const change = async (day, changes, scope) =>
  adapter.updateEntry(await on(day), () => changes, scope);
const remove = async (day, scope) => adapter.deleteEntry(await on(day), scope);
const shown = async () =>
  (await list('2027-06-14', 28)).map((entry) => `${entry.title} ${whenOf(entry)}`);

beforeEach(() => fill([eventInA('Swim', { recurrenceRule: { frequency: 'weekly' } })]));

test('a skipped week and a moved one stay so when the series goes to another day', async () => {
  await remove('2027-06-29');
  await change('2027-07-06', timesOn('2027-07-10', '09:00', '10:00'));
  expect(stored()).toHaveLength(1);
  await change(
    '2027-06-22',
    { title: 'Dive', ...timesOn('2027-06-23', '16:00', '17:00') },
    'following',
  );
  expect(await shown()).toEqual([
    'Swim 15 Jun 10:00-11:00',
    'Dive 23 Jun 16:00-17:00',
    'Dive 10 Jul 09:00-10:00',
  ]);
});

test('an occurrence that was moved to before the edited one does not follow it', async () => {
  await change('2027-06-29', timesOn('2027-06-16', '09:00', '10:00'));
  await change('2027-06-22', { title: 'Dive' }, 'following');
  expect(await shown()).toEqual([
    'Swim 15 Jun 10:00-11:00',
    'Swim 16 Jun 09:00-10:00',
    'Dive 22 Jun 10:00-11:00',
    'Dive 6 Jul 10:00-11:00',
  ]);
});

test('ending at an occurrence that was put off keeps those that now come before it', async () => {
  await change('2027-06-15', timesOn('2027-06-23', '09:00', '10:00'));
  await remove('2027-06-23', 'following');
  expect(await shown()).toEqual(['Swim 22 Jun 10:00-11:00']);
});

test('a new end leaves one series, without the changed days beyond it', async () => {
  await change('2027-07-06', { title: 'Gala' });
  const { rule } = await on('2027-06-22');
  await change('2027-06-22', { rule: { ...rule, until: '2027-06-22' } }, 'following');
  expect(await shown()).toEqual(['Swim 15 Jun 10:00-11:00', 'Swim 22 Jun 10:00-11:00']);
  expect(stored()).toHaveLength(1);
});

test('the rest of a series can move to another calendar', async () => {
  await change('2027-06-22', { calendarId: 'b' }, 'following');
  expect(await shown()).toEqual(['Swim 15 Jun 10:00-11:00']);
  expect(stored().map(({ calendarId }) => calendarId)).toEqual(['a', 'b']);
});

test('giving up one of two weekdays does not move its skipped dates to the other', async () => {
  const { rule } = await on('2027-06-15');
  await change('2027-06-15', { rule: { ...rule, weekdays: [2, 4] } }, 'following');
  await remove('2027-06-29');
  await change('2027-06-15', { rule: { ...rule, weekdays: [4] } }, 'following');
  expect(await shown()).toContain('Swim 1 Jul 10:00-11:00');
});

test.each([
  ['a note', 'Goggles', '[family: tom]', 'Goggles\n[family: tom]'],
  ['members', '[family: zoe]', 'Goggles', 'Goggles\n[family: zoe]'],
  ['other members', '[family: zoe]', '[family: tom]', '[family: zoe, tom]'],
])('a date with %s of its own also takes what the following get', async (name, own, all, both) => {
  await change('2027-06-29', { notes: own });
  await change('2027-06-22', { notes: all }, 'following');
  expect((await list('2027-06-22', 15)).map(({ notes }) => notes)).toEqual([all, both, all]);
});

test('a changed date that a new rule lacks is named, and does not turn up on another day', async () => {
  await change('2027-06-22', { title: 'Gala' });
  const target = await on('2027-06-15');
  const changes = { rule: { ...target.rule, interval: 2, weekdays: [2, 5] } };
  expect(await adapter.replacedChanges(target, () => changes)).toMatchObject([
    { day: '2027-06-22' },
  ]);
  await change('2027-06-15', changes, 'following');
  expect((await shown()).join()).not.toContain('Gala');
});

test('a date that is changed back has no exception', async () => {
  const before = stored();
  const changes = { notes: '[family: tom]', ...timesOn('2027-06-23', '09:00', '10:00') };
  await adapter.restoreEntry((await change('2027-06-22', changes)).snapshot);
  expect(stored()).toEqual(before);
});

test('a series from a far zone has its rule in this zone’s days, and can be changed', async () => {
  setTimeZone('Pacific/Auckland');
  fill();
  const rule = { frequency: 'weekly', interval: 2, weekdays: [1, 4], until: '2027-07-01' };
  await adapter.createEntry('a', {
    title: 'Call',
    ...timesOn('2027-06-14', '09:00', '10:00'),
    rule,
  });
  setTimeZone('Europe/London');
  const here = { ...rule, weekdays: [3, 7], weekStart: 7, until: '2027-06-30' };
  expect((await on('2027-06-16')).rule).toEqual(here);
  await change('2027-06-16', { rule: { ...here, until: '2027-07-11' } }, 'following');
  await change('2027-06-30', timesOn('2027-06-30', '10:00', '11:00'), 'following');
  expect(await shown()).toEqual([
    'Call 16 Jun 22:00-23:00',
    'Call 27 Jun 22:00-23:00',
    'Call 30 Jun 10:00-11:00',
    'Call 11 Jul 10:00-11:00',
  ]);
});

describe('a series that was changed from 29 June on', () => {
  const endOn = async (until) => {
    const { rule } = await on('2027-06-15');
    await change('2027-06-15', { rule: { ...rule, until } }, 'following');
  };

  beforeEach(() => {
    const changes = { title: 'Dive', notes: 'Goggles', ...timesOn('2027-06-29', '16:00', '17:00') };
    return change('2027-06-29', changes, 'following');
  });

  test('is deleted to its end from an earlier date', async () => {
    await change('2027-07-06', { calendarId: 'b' }, 'following');
    await remove('2027-06-22', 'following');
    expect(await shown()).toEqual(['Swim 15 Jun 10:00-11:00']);
    expect(stored()).toHaveLength(1);
  });

  test('keeps what comes before an occurrence that was put off past the change', async () => {
    await change('2027-06-22', timesOn('2027-06-30', '09:00', '10:00'));
    await remove('2027-06-30', 'following');
    expect(await shown()).toEqual(['Swim 15 Jun 10:00-11:00', 'Dive 29 Jun 16:00-17:00']);
  });

  test('takes a new member to its end, and keeps the later title, notes and time', async () => {
    await change('2027-06-22', { notes: '[family: cleo]' }, 'following');
    expect((await on('2027-07-06')).notes).toBe('Goggles\n[family: cleo]');
    expect(await shown()).toContain('Dive 6 Jul 16:00-17:00');
  });

  test('takes a new day and time to its end, and keeps the later title and skips', async () => {
    await remove('2027-06-29');
    await change('2027-06-22', timesOn('2027-06-23', '08:00', '09:00'), 'following');
    expect(await shown()).toEqual([
      'Swim 15 Jun 10:00-11:00',
      'Swim 23 Jun 08:00-09:00',
      'Dive 7 Jul 08:00-09:00',
    ]);
  });

  const replacedBy = async (changes) =>
    adapter.replacedChanges(await on('2027-06-22'), () => changes);

  test('takes a new length, and keeps the later start', async () => {
    const changes = timesOn('2027-06-22', '10:00', '10:45');
    expect(await replacedBy(changes)).toEqual([]);
    await change('2027-06-22', changes, 'following');
    expect((await shown()).slice(1, 3)).toEqual([
      'Swim 22 Jun 10:00-10:45',
      'Dive 29 Jun 16:00-16:45',
    ]);
  });

  test('takes another weekday, and keeps the later time', async () => {
    const changes = { rule: { ...(await on('2027-06-22')).rule, weekdays: [2, 5] } };
    expect(await replacedBy(changes)).toEqual([]);
    await change('2027-06-22', changes, 'following');
    expect((await shown()).slice(2, 5)).toEqual([
      'Swim 25 Jun 10:00-11:00',
      'Dive 29 Jun 16:00-17:00',
      'Dive 2 Jul 16:00-17:00',
    ]);
  });

  test.each([
    ['title', { title: 'Gala' }],
    ['notes', { notes: 'Towel' }],
    ['start', timesOn('2027-06-22', '09:00', '10:00')],
    ['end of the repeat', { rule: null }],
  ])('says that an earlier %s replaces that change', async (name, changes) => {
    expect(await replacedBy(changes)).toEqual([{ day: '2027-06-29', andFollowing: true }]);
  });

  test('names its real end at an earlier date, where it can be changed', async () => {
    expect((await on('2027-06-15')).rule.until).toBeNull();
    await remove('2027-07-06', 'following');
    expect((await on('2027-06-15')).rule.until).toBe('2027-07-05');
    await endOn('2027-07-06');
    expect((await shown()).slice(2)).toEqual(['Dive 29 Jun 16:00-17:00', 'Dive 6 Jul 16:00-17:00']);
    await endOn('2027-06-20');
    expect(await shown()).toEqual(['Swim 15 Jun 10:00-11:00']);
  });
});

test.each([
  { recurrenceRule: { frequency: 'hourly' } },
  { recurrenceRule: { frequency: 'daily', interval: -1 } },
  { recurrenceRule: { frequency: 'daily' }, timeZone: 'Moon/Tycho' },
  { recurrenceRule: { frequency: 'daily' }, exceptions: { soon: { title: 'X' } } },
])('a damaged series costs only itself: %j', async (fields) => {
  fill([eventInA('Damaged', fields), eventInA('Fine')]);
  expect(await shown()).toEqual(['Fine 15 Jun 10:00-11:00']);
});

test('a calendar is renamed, and deleted with its events alone', async () => {
  fill([eventInA('Mine'), eventInA('Theirs', { calendarId: 'b' })]);
  await adapter.renameCollection('b', 'School');
  await adapter.deleteCollection('a');
  expect(await adapter.listCollections()).toMatchObject([{ title: 'School' }, { title: 'Locked' }]);
  expect(stored()).toMatchObject([{ title: 'Theirs' }]);
});
