import { FAMILY } from '../../../test/household';
import { invitationText } from '../../../test/invitations';
import { readRecord } from '../records/recordTypes';
import { SAMPLE_FAMILY, SAMPLE_MEMBERS } from '../sample/family';
import { readInvitation } from './invitation';
import { findNamesakes, joinFamily, waysToJoin } from './joining';
import { bySharedType, living, sharedPart } from './sharedData';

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
