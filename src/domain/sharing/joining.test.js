import { FAMILY } from '../../../test/household';
import { dinner, invitationText, recipe } from '../../../test/invitations';
import { recordsIn, released, releasedText } from '../../../test/released';
import { markedMemberIds, splitMarker } from '../calendar/markers';
import { memberAliases } from '../family/members';
import { editRecord, tombstoneOf } from '../records/stamps';
import { readRecord } from '../records/recordTypes';
import { SAMPLE_FAMILY, SAMPLE_MEMBERS } from '../sample/family';
import { readInvitation } from './invitation';
import {
  findNamesakes,
  joinFamily,
  membersLost,
  planJoining,
  readyToJoin,
  waysToJoin,
} from './joining';
import { mergeData } from './merge';
import { describeOverwrites } from './overwrites';
import { bySharedType, living } from '../records/everything';
import { sharedPart } from './sharedData';

const holding = (stored) =>
  bySharedType((type) => (stored[type] ?? []).map((record) => readRecord(type, record)));

const testers = holding(FAMILY);
const sample = holding({ family: [SAMPLE_FAMILY], members: SAMPLE_MEMBERS });
const rivers = readInvitation(invitationText()).data;

function join(stored, invited, way) {
  const held = readyToJoin(stored, invited);
  const namesakes = findNamesakes(held, invited);
  return joinFamily(held, invited, { way, namesakes, now: Date.parse('2027-06-15') });
}

test.each([
  ['no family', holding({}), rivers, ['replace']],
  ['one member', { ...testers, members: testers.members.slice(0, 1) }, rivers, ['replace']],
  [
    'one member and a recipe',
    { ...testers, members: [], recipes: rivers.recipes },
    rivers,
    ['merge', 'replace'],
  ],
  ['the same family', holding(rivers), rivers, ['merge', 'replace']],
  [
    'one member whom it lacks',
    { ...testers, members: testers.members.slice(1, 2) },
    rivers,
    ['replace', 'merge'],
  ],
  ['the sample', sample, rivers, ['replace']],
])('sharing: the ways to accept with %s', (name, held, invited, ways) => {
  expect(waysToJoin(readyToJoin(held, invited), invited)).toEqual(ways);
});

test('sharing: nothing of the sample stays after a replace', () => {
  const invited = { ...rivers, members: [{ ...rivers.members[0], name: 'Tom' }] };
  const held = { ...sample, family: [{ ...sample.family[0], mealCalendarId: 'sample-calendar' }] };
  expect(JSON.stringify(join(held, invited, 'replace'))).not.toMatch(/sample/);
});

test('sharing: a meal cleared in one family does not clear the other’s', () => {
  const meal = { id: '2027-06-16:lunch', date: '2027-06-16', slot: 'lunch', text: 'Soup' };
  const invited = readInvitation(invitationText({ mealPlan: [meal] })).data;
  const held = holding({
    ...FAMILY,
    mealPlan: [{ id: meal.id, deleted: true, updatedAt: '2027-06-01' }],
  });
  expect(join(held, invited, 'merge').mealPlan).toMatchObject([meal]);
});

test('sharing: two families that accept each other’s invitations keep their namesake', () => {
  const atTesters = join(testers, rivers, 'merge');
  const atRivers = join(holding(rivers), sharedPart(testers), 'merge');
  const { members } = join(atTesters, sharedPart(atRivers), 'merge');
  expect(living(members).filter(({ name }) => /^ana$/i.test(name))).toMatchObject([
    { calendarIds: ['ana-calendar'] },
  ]);
});

const LATER = { updatedAt: '2027-06-10T00:00:00.000Z' };
const invitedWith = (records) => readInvitation(invitationText(records)).data;
const overwrites = (held, invited) =>
  describeOverwrites(held, invited, join(held, invited, 'merge'), false);

test('sharing: another family’s deletion clears nothing here, also when it is heard again', () => {
  const held = holding({ ...FAMILY, mealPlan: [dinner(16, 'Soup')] });
  const invited = invitedWith({ mealPlan: [{ id: dinner(16).id, deleted: true, ...LATER }] });
  const merged = join(held, invited, 'merge');
  expect(living(mergeData(sharedPart(merged), invited).mealPlan)).toMatchObject([{ text: 'Soup' }]);
});

test('sharing: a merge with another family names the clashing meals and the hours', () => {
  const held = holding({
    ...FAMILY,
    family: [{ ...FAMILY.family[0], wakeStart: '05:00', dimAfterSec: 600 }],
    mealPlan: [dinner(17, 'Pie'), dinner(18, 'Stew', LATER), dinner(19, 'Pizza')],
  });
  const mealPlan = [dinner(17, 'Rice', LATER), dinner(18, 'Fish'), dinner(19, 'pizza', LATER)];
  expect(overwrites(held, invitedWith({ mealPlan }))).toEqual([
    'The family name changes from The Testers to The Rivers',
    'Waking hours change from 5:00 – 22:00 to 6:30 – 22:00',
    'The dim delay changes from 10 min to 2 min',
    'Thursday 17 June, dinner: Rice replaces Pie',
    'Friday 18 June, dinner: Stew replaces Fish',
  ]);
});

test('sharing: a merge within a family names what the later edits overwrite', () => {
  const held = holding(
    invitedWith({
      recipes: [1, 2, 3, 4].map((at) => recipe(at, { name: `No. ${at}` })),
      mealPlan: [dinner(16, 'Soup')],
    }),
  );
  const [first, second, third, fourth] = held.recipes;
  const invited = invitedWith({
    recipes: [
      { ...first, name: 'Flan', ...LATER },
      { ...second, steps: 'Fry', ...LATER },
      { id: third.id, deleted: true, ...LATER },
      fourth,
    ],
    mealPlan: [{ id: dinner(16).id, deleted: true, ...LATER }],
  });
  expect(overwrites(held, invited)).toEqual([
    'The recipe No. 1 becomes Flan',
    'The recipe No. 2 is changed',
    'The recipe No. 3 is deleted',
    'Wednesday 16 June, dinner: Soup is cleared',
  ]);
});

test('sharing: what both families have is kept once, with its meals and ticks', () => {
  const brushing = (id, ownerId, title) => ({ id, ownerId, title });
  const held = {
    ...holding({
      ...FAMILY,
      routineTasks: [
        brushing('own', 'ana', 'brush  teeth'),
        brushing('bens', 'ben', 'Brush teeth'),
      ],
      recipes: [recipe(1, { name: 'toast' }), recipe(2, { name: 'Toast', steps: 'Add cheese' })],
      mealPlan: [dinner(16, 'toast', { recipeId: 'recipe-1' })],
    }),
    routineCompletions: [{ taskId: 'own', date: '2027-06-15' }],
  };
  const invited = invitedWith({
    routineTasks: [brushing('theirs', 'r-ana', 'Brush teeth')],
    recipes: [recipe(3, { name: 'Toast' })],
  });
  const namesakes = findNamesakes(held, invited);
  expect(planJoining(held, invited, { way: 'merge', namesakes, now: 0 }).records).toMatchObject({
    routineTasks: [{ id: 'theirs' }, { id: 'own', deleted: true }, { id: 'bens' }],
    recipes: [{ id: 'recipe-3' }, { id: 'recipe-1', deleted: true }, { id: 'recipe-2' }],
    mealPlan: [{ recipeId: 'recipe-3' }],
    routineCompletions: [{ taskId: 'theirs' }],
  });
});

test('sharing: a replace names the members who leave their events', () => {
  const lost = membersLost(testers, join(testers, rivers, 'replace'));
  expect(lost.map(({ name }) => name)).toEqual(['Ben', 'Cleo', 'Dev']);
});

const AFTERWARDS = Date.parse('2027-07-01');
const namesIn = (records) =>
  living(records)
    .map(({ name }) => name)
    .sort();

const deleting = (held, type, id, now = AFTERWARDS) => ({
  ...held,
  [type]: held[type].map((record) => (record.id === id ? tombstoneOf(record, now) : record)),
});

test('sharing: a task that was given to a deleted member is named, and goes', () => {
  const held = holding({
    ...FAMILY,
    routineTasks: [{ id: 'new', title: 'Feed the cat', ownerId: 'dev', ...LATER }],
  });
  const invited = sharedPart(deleting(testers, 'members', 'dev'));
  expect(overwrites(held, invited)).toEqual([
    'The member Dev is deleted',
    'The task Feed the cat is deleted',
  ]);
  expect(living(join(held, invited, 'merge').routineTasks)).toEqual([]);
});

describe('sharing: a second device follows its family into another', () => {
  const ours = holding({
    ...FAMILY,
    recipes: [recipe(1, { name: 'Flan' }), recipe(2, { name: 'Pie' }), recipe(0, { id: 'alike' })],
    mealPlan: [dinner(16, 'Soup')],
  });
  const first = join(ours, rivers, 'merge');
  const following = (second, invited) => join(second, sharedPart(invited), 'merge');

  test('and ends up with the same records', () => {
    expect(sharedPart(following(ours, first))).toEqual(sharedPart(first));
  });

  test.each([
    ['recipes', 'recipe-1'],
    ['recipes', 'recipe-0'],
    ['mealPlan', dinner(16).id],
    ['members', 'ben'],
  ])('without bringing back what was deleted since: %s %s', (type, id) => {
    const invited = deleting(first, type, id);
    expect(living(sharedPart(following(ours, invited))[type])).toEqual(
      living(sharedPart(invited)[type]),
    );
  });

  test('with what either device deleted before', () => {
    const invited = join(deleting(ours, 'recipes', 'recipe-1'), rivers, 'merge');
    const merged = following(deleting(ours, 'recipes', 'recipe-2'), invited);
    expect(namesIn(merged.recipes)).toEqual([recipe(0).name]);
  });
});

describe('sharing: two families that version 1.1.0 kept from the sample', () => {
  const okafors = readInvitation(releasedText('1.1.0/kept-sample-invitation.fccinvite')).data;
  const stored = recordsIn(released('1.1.0/sample'));
  // Their sample is the later one, and untouched.
  const later = (type) =>
    (stored[type] ?? []).map((record) => editRecord(type, undefined, record, AFTERWARDS));
  const parkers = {
    ...stored,
    ...bySharedType(later),
    family: [{ ...stored.family[0], id: 'parkers' }],
    eventTags: [],
  };
  const plan = (held, invited, entries) => {
    const namesakes = findNamesakes(readyToJoin(held, invited), invited);
    return planJoining(held, invited, { way: 'merge', namesakes, entries, now: AFTERWARDS })
      .records;
  };
  const merged = plan(parkers, okafors);

  test('keep the people and recipes of both, and what is alike once', () => {
    expect(namesIn(merged.members)).toEqual(['Ada', 'Leo', 'Maya', 'Ngozi', 'Tom', 'Zoe']);
    const pancakes = living(merged.recipes).filter(({ name }) => name === 'Pancakes');
    expect(pancakes.map(({ steps }) => steps.slice(0, 7))).toEqual(['Grandma', 'Whisk e']);
    expect(living(merged.recipes)).toHaveLength(4);
    for (const type of ['members', 'recipes', 'routineTasks', 'favorites']) {
      expect(sharedPart(merged)[type]).toEqual(expect.arrayContaining(okafors[type]));
    }
  });

  test('leave each event, task and tick with its person', () => {
    const nameIn = ({ members }, id) =>
      members.find((one) => one.id === memberAliases(members).get(id))?.name;
    const peopleIn = (records) => [
      ...records.events.map(({ notes }) =>
        (markedMemberIds(splitMarker(notes)) ?? []).map((id) => nameIn(records, id)),
      ),
      ...records.routineCompletions.map(({ taskId }) =>
        nameIn(records, living(records.routineTasks).find(({ id }) => id === taskId).ownerId),
      ),
    ];
    expect(peopleIn(merged)).toEqual(peopleIn(parkers));
    expect(peopleIn(merged).flat()).toContain('Maya');
  });

  test('are told apart in a device’s calendar by tags', () => {
    const entries = [{ id: '7', calendarId: '3', notes: '[family: sample-maya, other]' }];
    expect(plan(parkers, okafors, entries).eventTags).toMatchObject([
      { eventId: '7', markers: { 'sample-maya, other': ['parkers-maya', 'other'] } },
    ]);
  });

  test.each([
    ['the other', okafors],
    ['a third family', rivers],
  ])('are not doubled when a second device follows a merge into %s', (name, invited) => {
    const first = sharedPart(
      deleting(plan(parkers, invited), 'recipes', 'sample-chickpea-curry', AFTERWARDS + 9),
    );
    const second = sharedPart(plan(parkers, first));
    for (const type of ['members', 'recipes', 'routineTasks', 'favorites']) {
      expect(living(second[type])).toEqual(living(first[type]));
    }
  });
});
