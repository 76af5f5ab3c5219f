const { storedEvent } = require('../test/household');
const { button, expect, openApp, openTab, test } = require('./support/app');
const { storedRecords } = require('./support/storage');
const { blocks } = require('./support/week');

const sentenceField = (page) => page.getByLabel(/^Describe it/);

async function describe(page, sentence) {
  await button(page, 'Add event').tap();
  await sentenceField(page).fill(sentence);
  await button(page, 'Fill in').tap();
}

test('check 11: offline, a sentence fills the form, and no event exists until Save', async ({
  page,
  context,
}) => {
  await openApp(page, '/week');
  await context.setOffline(true);
  await describe(page, 'swim practice Thursday 4pm');

  await expect(page.getByLabel('Title')).toHaveValue('swim practice');
  await expect(page.getByLabel('Start date')).toHaveValue('2027-06-17');
  await expect(page.getByLabel('Start time')).toHaveValue('16:00');
  await expect(page.getByText('This is a draft.')).toBeVisible();
  expect(await storedRecords(page, 'events')).toEqual([]);

  await button(page, 'Save').tap();
  await expect(blocks(page, 'swim practice, Thu 17 Jun, 16:00 – 17:00')).toBeVisible();
});

test('a sentence that cannot be placed is kept, with a message', async ({ page }) => {
  await openApp(page, '/week');
  await describe(page, 'something sometime');
  await expect(page.getByText("Couldn't understand, please fill in manually")).toBeVisible();
  await expect(sentenceField(page)).toHaveValue('something sometime');
  await expect(page.getByLabel('Title')).toHaveValue('');
});

test('"This week" gives a sentence per member', async ({ page }) => {
  const events = [
    storedEvent('Dentist', '2027-06-17T09:00Z', '2027-06-17T10:00Z'),
    storedEvent('Call', '2027-06-17T09:30Z', '2027-06-17T10:30Z'),
  ];
  await openApp(page, '/week', { stored: { events } });
  await button(page, 'This week').tap();
  await expect(page.getByRole('dialog').getByText(/Dentist.*Call/)).toBeVisible();
  await expect(page.getByText('Nothing scheduled')).toHaveCount(3);
});

async function expectManualEntryOnly(page) {
  await openTab(page, 'Week');
  await expect(button(page, 'Add event')).toBeVisible();
  await expect(button(page, 'This week')).toHaveCount(0);
  await button(page, 'Add event').tap();
  await page.getByLabel('Title').fill('Swim');
  await expect(sentenceField(page)).toHaveCount(0);
  await button(page, 'Save').tap();
  await expect(blocks(page, 'Swim')).toBeVisible();
}

test('check 12: with the helpers off, none of their controls exist and manual entry works', async ({
  page,
}) => {
  await openApp(page, '/settings');
  await page.getByRole('switch', { name: /^AI helpers.*built-in rules/ }).tap();
  await expectManualEntryOnly(page);
});

test.describe('on a device in another language', () => {
  test.use({ locale: 'de-DE' });

  test('the helpers and their setting do not exist', async ({ page }) => {
    await openApp(page, '/settings');
    await expect(page.getByRole('switch')).toHaveText([/Wall hub mode/]);
    await expectManualEntryOnly(page);
  });
});
