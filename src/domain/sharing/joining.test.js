import { FAMILY } from '../../../test/household';
import { dinner, invitationText, recipe } from '../../../test/invitations';
import { readRecord } from '../records/recordTypes';
import { SAMPLE_FAMILY, SAMPLE_MEMBERS } from '../sample/family';
import { readInvitation } from './invitation';
import { findNamesakes, joinedRecords, joinFamily, waysToJoin } from './joining';
import { mergeData } from './merge';
import { describeOverwrites } from './overwrites';
import { bySharedType, living } from '../records/everything';
import { sharedPart } from './sharedData';

const holding = (stored) =>
  bySharedType((type) => (stored[type] ?? []).map((record) => readRecord(type, record)));

const testers = holding(FAMILY);
const sample = holding({ family: [SAMPLE_FAMILY], members: SAMPLE_MEMBERS });
const rivers = readInvitation(invitationText()).data;

function join(held, invited, way) {
  const namesakes = findNamesakes(held, invited, way);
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
  ['the sample', sample, rivers, ['replace', 'merge']],
  ['a real family, invited to the sample', testers, sharedPart(sample), ['replace']],
])('sharing: the ways to accept with %s', (name, held, invited, ways) => {
  expect(waysToJoin(held, invited)).toEqual(ways);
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
  const namesakes = findNamesakes(held, invited, 'merge');
  expect(joinedRecords(held, invited, { way: 'merge', namesakes, now: 0 })).toMatchObject({
    routineTasks: [{ id: 'theirs' }, { id: 'bens' }],
    recipes: [{ id: 'recipe-3' }, { id: 'recipe-2' }],
    mealPlan: [{ recipeId: 'recipe-3' }],
    routineCompletions: [{ taskId: 'theirs' }],
  });
});
