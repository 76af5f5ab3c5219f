import { calendar, FAMILY, storedEvent } from '../../../../test/household';
import { dinner, invitationText, RIVERS } from '../../../../test/invitations';
import { createPhone, startClock, wait } from '../../../../test/phones';
import { recordsIn, released, releasedText } from '../../../../test/released';
import { readInvitation } from '../../../domain/sharing/invitation';

const phone = createPhone('android', 'home');

const accept = (text, way) =>
  phone.run(phone.acceptInvitation(readInvitation(text), { way, namesakes: [] }));

beforeEach(() => void startClock());

test('sharing: after a replace, the meal calendar has the invitation’s plan alone', async () => {
  await phone.install(FAMILY);
  await phone.run(phone.chooseMealCalendar('home'));
  for (const date of ['2027-06-15', '2027-06-17']) {
    await phone.run(phone.planMeal({ date, slot: 'dinner', text: 'Soup' }));
  }
  await accept(invitationText({ mealPlan: [dinner(15, 'Fish')] }), 'replace');
  await wait([phone]);
  expect(phone.device.events).toMatchObject([{ title: 'Fish' }]);

  await phone.run(phone.restoreSnapshot());
  await wait([phone]);
  expect(phone.device.events).toMatchObject([{ title: 'Soup' }, { title: 'Soup' }]);
});

test('sharing: a picture travels with an invitation', async () => {
  await phone.install({ ...RIVERS, members: [{ ...RIVERS.members[1], picture: '🦊' }] });
  await phone.run(phone.invite());
  const [text] = phone.files.shared;
  await phone.install();
  await accept(text, 'replace');
  expect(phone.select(phone.selectMembers)).toMatchObject([{ name: 'Kit', picture: '🦊' }]);
});

test('sharing: what was linked or renamed since a merge stays shown after its Undo', async () => {
  await phone.install({ ...FAMILY, members: [] });
  await accept(invitationText(), 'merge');
  phone.device.calendars.push(calendar('club', 'Club'));
  await phone.run(phone.showCalendar('club'));
  await phone.run(phone.settingsChanged({ linkedListIds: ['market'] }));
  phone.device.calendars[0] = calendar('home', 'Ours');
  await wait([phone]);
  await phone.run(
    phone.confirmCalendar(phone.select(phone.selectCalendars).find(({ id }) => id === 'home')),
  );

  await phone.run(phone.restoreSnapshot());
  expect(
    phone
      .select(phone.selectShownCalendars)
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Club', 'Ours']);
  expect(phone.select(phone.selectSettings).linkedListIds).toEqual(['market']);
});

test('sharing: undoing a replace of version 1.1.0 shows the calendars that members had then', async () => {
  await phone.install({ ...RIVERS, settings: [{ linkedCalendarIds: ['home'] }] });
  const snapshot = { id: 'old', types: ['family', 'members', 'mealPlan', 'settings'] };
  const settings = [{ linkedCalendarIds: ['home'], untickedCalendarIds: ['ben-calendar'] }];
  phone.disk.fill({
    replacedFamily: [{ name: 'The Testers', way: 'replace', snapshot }],
    'family.before-old': FAMILY.family,
    'members.before-old': FAMILY.members,
    'settings.before-old': settings,
  });
  await phone.restart();
  await phone.run(phone.restoreSnapshot());
  expect(phone.select(phone.selectShownIds)).toEqual(['home', 'ana-calendar']);
});

describe('sharing: a device’s event that is marked with a sample id keeps its person', () => {
  const { family, members } = recordsIn(released('1.1.0/sample'));
  const dentist = storedEvent('Dentist', '2027-06-15T10:00', '2027-06-15T11:00', {
    calendarId: 'home',
    notes: '[family: sample-maya]',
  });

  async function install(id) {
    await phone.install({ family: [{ ...family[0], id }], members, settings: FAMILY.settings });
    phone.device.events = [dentist];
    await wait([phone]);
  }

  function expectMayas() {
    const [{ memberIds }] = phone.select(phone.selectEvents);
    const people = phone.select(phone.selectMembers).filter(({ id }) => memberIds.includes(id));
    expect(people).toMatchObject([{ name: 'Maya' }]);
    expect(phone.writes()).toEqual([]);
  }

  test('through a merge with another family from the sample, and its Undo', async () => {
    await install('parkers');
    await accept(releasedText('1.1.0/kept-sample-invitation.fccinvite'), 'merge');
    expect(phone.find('members', 'sample-maya').name).toBe('Ngozi');
    expectMayas();
    await phone.run(phone.restoreSnapshot());
    expectMayas();
  });

  test('when the sample is kept', async () => {
    await install('sample-family');
    await phone.run(phone.keepSampleFamily());
    expect(phone.find('members', 'sample-maya')).toBeUndefined();
    expectMayas();
  });
});
