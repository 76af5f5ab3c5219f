const { invitationText, recipes } = require('../test/invitations');
const { button, expect, openApp, openTab, test } = require('./support/app');
const { expectAccessible } = require('./support/axe');
const { download, upload } = require('./support/files');
const { storedRecords } = require('./support/storage');

async function openFamily(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Family,/ }).tap();
}

async function invite(page) {
  const { name, text } = await download(button(page, 'Invite'));
  expect(name).toBe('family-invitation.fccinvite');
  return text;
}

const pick = (page, label, text) => upload(button(page, label), text);

test('sharing: one profile invites, another accepts and answers', async ({ page, browser }) => {
  await openApp(page, '/today', { stored: { recipes: recipes(2) } });
  await openFamily(page);
  await expect(page.getByText(/cannot carry edits to another/)).toBeVisible();
  const invitation = await invite(page);
  await expect(page.getByText(/^Invited 15 Jun 2027/)).toBeVisible();
  await expectAccessible(page);

  const profile = await browser.newContext({ colorScheme: 'dark' });
  const guest = await profile.newPage();
  await openApp(guest, '/', { stored: null, now: '2027-06-16T09:00:00+01:00' });
  await pick(guest, 'Join a family', `\ufeff${invitation}\r\n`);
  await expect(guest.getByText('4 members and 2 recipes')).toBeVisible();
  await button(guest, 'Accept').tap();
  await expect(guest.getByRole('checkbox', { name: 'Family', exact: true })).toBeChecked();
  await expectAccessible(guest);
  await button(guest, 'Finish').tap();
  await expect(guest).toHaveURL('/today');
  await guest.reload();
  expect(await storedRecords(guest, 'recipes')).toEqual(recipes(2));

  await openFamily(guest);
  await guest.getByLabel('Family name').fill('The Sharers');
  await pick(page, 'Open an invitation', await invite(guest));
  await button(page, 'Accept').tap();
  await expect(page.getByLabel('Family name')).toHaveValue('The Sharers');
  await expect(page.getByText(/^Joined 16 Jun 2027/)).toBeVisible();
  await expect(page.getByText(/^Invited/)).toHaveCount(0);
  await profile.close();
});

test('sharing: a real family takes the sample’s place, after a wrong file', async ({ page }) => {
  await openApp(page, '/', { stored: null });
  await button(page, 'Try a sample family').tap();
  await openFamily(page);
  await pick(page, 'Open an invitation', 'milk, eggs');
  await expect(page.getByRole('alert')).toContainText('not an invitation');
  await pick(page, 'Choose another file', invitationText());
  await expect(page.getByText('Replace the sample, or keep it?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Accept').tap();
  await button(page, 'Finish').tap();

  await expect(page.getByText('Nothing planned today')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Family, The Rivers · 2 members' })).toBeVisible();
  await expect(button(page, 'Clear the sample family')).toHaveCount(0);

  await openFamily(page);
  await button(page, 'Delete the copy').tap();
  await button(page, 'Delete').tap();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/sample|Groceries/i);
});

test('sharing: two samples are kept as families of their own, and merge without loss', async ({
  page,
  browser,
}) => {
  const profile = await browser.newContext();
  const guest = await profile.newPage();
  for (const device of [page, guest]) {
    await openApp(device, '/', { stored: null });
    await button(device, 'Try a sample family').tap();
    await openFamily(device);
  }
  await page.getByRole('button', { name: /^Maya/ }).tap();
  await page.getByLabel('Name', { exact: true }).fill('Ngozi');
  await button(page, 'Save').tap();
  await button(page, 'Invite').tap();
  const { text } = await download(button(page, 'Keep it and go on'));
  expect(text).not.toMatch('sample');

  await pick(guest, 'Open an invitation', text);
  await button(guest, 'Keep as our own').tap();
  await expect(guest.getByRole('radio', { name: 'Merge' })).toBeChecked();
  await button(guest, 'Accept').tap();
  await button(guest, 'Finish').tap();
  await openTab(guest, 'Settings');
  await expect(button(guest, 'Clear the sample family')).toHaveCount(0);
  const names = (await storedRecords(guest, 'members')).flatMap(({ name }) => name ?? []);
  expect(names.sort()).toEqual(['Leo', 'Maya', 'Ngozi', 'Tom', 'Zoe']);
  await profile.close();
});
