import { screen } from '@testing-library/react-native';
import { openApp, pass, press, type } from '../../test/app';
import { device } from '../../test/device';
import { disk } from '../../test/disk';
import { calendar, CALENDARS, FAMILY, storedEvent } from '../../test/household';
import { MINUTE } from '../utils/days';

const DENTIST = storedEvent('Dentist', '2027-06-15T10:00', '2027-06-15T11:00');
const stored = (id) => disk.records('members').find((member) => member.id === id);

async function openSetting(name, options) {
  await openApp(options);
  await press('Settings', 'tab');
  await press(name);
}

test('the family is renamed as it is typed, and an emptied field keeps the old name', async () => {
  await openSetting(/^Family/);
  for (const text of ['The', 'Th', 'T', '']) type('Family name', text);
  await pass();
  expect(screen.getByText('The family name cannot be empty.')).toBeOnTheScreen();
  expect(disk.records('family')).toMatchObject([{ name: 'The Testers' }]);
  type('Family name', 'The Bakers ');
  await pass();
  expect(disk.records('family')).toMatchObject([{ name: 'The Bakers' }]);
});

test('a member is added in an unused colour, and a name that is taken is refused', async () => {
  await openSetting(/^Family/);
  await press('Add member');
  type('Name', ' ANA');
  await press('Save');
  expect(screen.getByText(/Ana is already in the family/)).toBeOnTheScreen();
  for (const name of ['everyone ', 'Shared']) {
    type('Name', name);
    await press('Save');
    expect(screen.getByText(/is the whole family’s column/)).toBeOnTheScreen();
  }
  type('Name', 'Eli');
  await press(/^Child/, 'switch');
  await press('Save');
  expect(disk.records('members').at(-1)).toMatchObject({
    name: 'Eli',
    isChild: true,
    color: '#B02A6B',
  });
});

test('linking a calendar does not stamp the member', async () => {
  await openSetting(/^Calendars/);
  await press('Home belongs to Cleo', 'checkbox');
  expect(stored('cleo')).toEqual({ ...FAMILY.members[2], calendarIds: ['home'] });
});

test('deleting a member asks first and leaves their events, shown as Everyone’s', async () => {
  await openSetting(/^Family/, { events: [DENTIST] });
  await press(/^Ana/);
  await press('Delete member');
  expect(stored('ana').deleted).toBeUndefined();
  await press('Delete');
  expect(stored('ana').deleted).toBe(true);
  expect(device.events).toEqual([DENTIST]);
  await press('Close');
  await pass(1000);
  await press('Today', 'tab');
  expect(screen.getByText('Everyone')).toBeOnTheScreen();
  expect(screen.getByText('Dentist')).toBeOnTheScreen();
});

test('unticking a calendar takes its events off the wall', async () => {
  await openSetting(/^Calendars/, { events: [DENTIST] });
  await press('Ana’s calendar', 'checkbox');
  await press('Close');
  await pass(1000);
  await press('Today', 'tab');
  expect(screen.getByText('Nothing planned today')).toBeOnTheScreen();
});

test('a calendar that is ticked again is still its owner’s, and still takes the meals', async () => {
  const family = [{ ...FAMILY.family[0], mealCalendarId: 'ana-calendar' }];
  await openSetting(/^Calendars/, { stored: { family } });
  await press('Ana’s calendar', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Ana’s calendar' })).not.toBeChecked();
  await press('Ana’s calendar', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Ana’s calendar belongs to Ana' })).toBeChecked();
  await press('Close');
  expect(screen.getByRole('radio', { name: 'Ana’s calendar' })).toBeChecked();
});

test('an unticked calendar stays so when its owner goes, and shows once it gets another', async () => {
  const settings = [{ untickedCalendarIds: ['ana-calendar'] }];
  await openSetting(/^Family/, { stored: { settings } });
  await press(/^Ana/);
  await press('Delete member');
  await press('Delete');
  await press('Close');
  expect(screen.getByRole('button', { name: 'Calendars, Ben’s calendar' })).toBeOnTheScreen();

  await press(/^Family/);
  await press(/^Cleo/);
  await press('Ana’s calendar', 'checkbox');
  await press('Save');
  await press('Close');
  expect(screen.getByRole('button', { name: /^Calendars, Ana’s calendar and/ })).toBeOnTheScreen();
});

test('a link whose id now names another calendar is not read until it is confirmed', async () => {
  await openApp();
  device.calendars = CALENDARS.map((one) => (one.id === 'home' ? calendar('home', 'Work') : one));
  device.events = [{ ...DENTIST, title: 'Layoffs', calendarId: 'home' }];
  await pass(MINUTE);
  expect(screen.queryByText('Layoffs')).toBeNull();

  await press('Choose calendars');
  await press('Show it');
  await press('Close');
  await pass(1000);
  expect(screen.getByText('Layoffs')).toBeOnTheScreen();
});
