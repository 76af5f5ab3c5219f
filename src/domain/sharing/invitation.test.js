import { invitationText, recipe, RIVERS } from '../../../test/invitations';
import { readInvitation, writeInvitation } from './invitation';

const text = invitationText();
const indented = JSON.stringify(JSON.parse(text), null, '\t');
const withMember = (fields) => invitationText({ members: [{ ...RIVERS.members[0], ...fields }] });

test.each([
  ['a byte-order mark', `\ufeff${text}`],
  ['indentation', indented],
  ['Windows line ends', `${indented}\n\n`.replaceAll('\n', '\r\n')],
])('sharing: an invitation re-saved with %s opens as usual', (name, resaved) => {
  expect(readInvitation(resaved)).toEqual(readInvitation(text));
});

test.each([
  [' \n', 'is empty'],
  ['BEGIN:VCALENDAR', 'not an invitation'],
  ['null', 'not an invitation'],
  ['{"v":1,"records":[]}', 'not an invitation'],
  [text.slice(0, -20), 'cut short'],
  [text.replace('è', '\ufffd'), 'another encoding'],
  [invitationText({}, { v: 2 }), 'newer version'],
  [invitationText({}, { v: '1' }), 'no valid version'],
  [invitationText({}, { records: null }), 'no family'],
  [invitationText({ family: [] }), 'exactly one family'],
  [invitationText({ family: [{ id: 'rivers', deleted: true }] }), 'entry 1 of its family'],
  [invitationText({ family: [{ id: 'a]b', name: 'A' }] }), 'entry 1 of its family'],
  [invitationText({ recipes: {} }), 'recipes cannot be read'],
  [invitationText({ recipes: [recipe(1), null] }), 'entry 2 of its recipes'],
  [invitationText({ mealPlan: [{ id: 'x', date: '2027-06-15', slot: 'lunch' }] }), 'meal plan'],
  [withMember({ name: 'x'.repeat(25) }), 'entry 1 of its members'],
  [withMember({ updatedAt: '+275760-09-13T00:00:00.000Z' }), 'entry 1 of its members'],
])('sharing: faulty file %# is refused with its cause', (faulty, cause) => {
  expect(() => readInvitation(faulty)).toThrow(cause);
});

test('sharing: unknown fields come in, but local fields and local types do not', () => {
  const members = [{ ...RIVERS.members[0], calendarIds: ['3'], nickname: 'Annie' }];
  const { data } = readInvitation(invitationText({ members, settings: [{ theme: 'dark' }] }));
  expect(data.members[0].nickname).toBe('Annie');
  expect(data.members[0]).not.toHaveProperty('calendarIds');
  expect(data).not.toHaveProperty('settings');
});

test('sharing: any text survives an invitation', () => {
  const steps = '<b>"Stir"</b>\r\n\ufffd \u2028 米 🍚 [sync: 1]';
  const invitation = readInvitation(text);
  invitation.data.recipes[0].steps = steps;
  expect(readInvitation(writeInvitation(invitation))).toEqual(invitation);
});

test('sharing: a task that version 1.0.0 saved with an invisible title does not spoil the file', () => {
  const routineTasks = [{ id: 'blank', title: '\u200b' }];
  expect(readInvitation(invitationText({ routineTasks })).data).toMatchObject({ routineTasks });
});
