const { storedEvent } = require('../test/household');
const { button, expect, openApp, test } = require('./support/app');
const { expectAccessible } = require('./support/axe');
const { storedRecords } = require('./support/storage');
const { blocks, slotPoint } = require('./support/week');

const CLEOS = { calendarId: 'home', notes: '[family: cleo]' };

const option = (page, name) => page.getByRole('radio', { name, exact: true });
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const repeatRow = (page) => page.getByRole('button', { name: /^Repeat,/ });

async function answer(page, control, choice) {
  await button(page, control).tap();
  await button(page.getByRole('alertdialog'), choice).tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  // The series' other dates come with the read that follows a write.
  await page.clock.runFor(1000);
}

test('a term’s lesson is entered once, then skipped, moved, changed and ended early', async ({
  page,
}) => {
  const piano = storedEvent('Piano', '2027-07-01T16:30+01:00', '2027-07-01T17:00+01:00', {
    ...CLEOS,
    recurrenceRule: { frequency: 'weekly', endDate: '2027-07-15T22:00:00.000Z' },
  });
  await openApp(page, '/week', { now: '2027-06-17T15:30+01:00', stored: { events: [piano] } });
  const lesson = (day) => blocks(page, `Swim, ${day}`);

  await button(page, 'Add event').tap();
  await page.getByLabel('Title').fill('Swim');
  await checkbox(page, 'Cleo').tap();
  await repeatRow(page).tap();
  await option(page, 'Weekly').tap();
  await expect(repeatRow(page)).toHaveAccessibleName('Repeat, Every Thursday');
  await option(page, 'Until a date').tap();
  await page.getByLabel('Repeat until').fill('2027-07-22');
  await expect(
    page.getByText('Clashes with Piano on 3 of 6 dates, first on 1 July.'),
  ).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'the Repeat row');
  await button(page, 'Save').tap();
  await expect(lesson('Thu 17 Jun')).toBeVisible();
  expect(await storedRecords(page, 'events')).toHaveLength(2);

  await button(page, 'Next week').tap();
  await lesson('Thu 24 Jun').tap();
  await answer(page, 'Delete event', 'This event');

  await button(page, 'Next week').tap();
  await lesson('Thu 1 Jul').tap();
  await page.getByLabel('Start date').fill('2027-07-02');
  await answer(page, 'Save', 'This event');

  await button(page, 'Next week').tap();
  await button(page, 'Next week').tap();
  await lesson('Thu 15 Jul').tap();
  await page.getByLabel('Start time').fill('15:30');
  await answer(page, 'Save', 'This and following');

  await button(page, 'Next week').tap();
  await lesson('Thu 22 Jul, 15:30').tap();
  await answer(page, 'Delete event', 'This and following');

  await page.reload();
  for (const shown of [
    'Thu 17 Jun, 16:00 – 17:00, Cleo, repeats',
    null,
    'Fri 2 Jul, 16:00 – 17:00, Cleo, repeats',
    'Thu 8 Jul, 16:00 – 17:00, Cleo, repeats, conflict',
    'Thu 15 Jul, 15:30 – 16:30, Cleo, repeats',
    null,
  ]) {
    if (shown) await expect(lesson(shown)).toHaveAccessibleName(`Swim, ${shown}`);
    await expect(blocks(page, 'Swim')).toHaveCount(shown ? 1 : 0);
    await button(page, 'Next week').tap();
  }
});

test('a series that was changed from a later date on is still one series', async ({ page }) => {
  const swim = storedEvent('Swim', '2027-06-17T16:00+01:00', '2027-06-17T17:00+01:00', {
    ...CLEOS,
    recurrenceRule: { frequency: 'weekly' },
  });
  const piano = storedEvent('Piano', '2027-07-01T17:00+01:00', '2027-07-01T17:30+01:00', CLEOS);
  await openApp(page, '/week', { stored: { events: [swim, piano] } });
  await button(page, 'Next week').tap();
  await blocks(page, 'Swim, Thu 24 Jun').tap();
  await page.getByLabel('Title').fill('Dive');
  await answer(page, 'Save', 'This and following');

  await button(page, 'Previous week').tap();
  await blocks(page, 'Swim, Thu 17 Jun').tap();
  await expect(repeatRow(page)).toHaveAccessibleName('Repeat, Every Thursday');
  await page.getByLabel('Start time').fill('16:30');
  await expect(
    page.getByText(/^The following dates clash with Piano on 1 of 52 dates/),
  ).toBeVisible();
  await answer(page, 'Save', 'This and following');
  await button(page, 'Next week').tap();
  await expect(blocks(page, 'Dive, Thu 24 Jun, 16:30')).toBeVisible();
});

test('a series saved from Today can be shown, and keeps its time over a clock change', async ({
  page,
}) => {
  await openApp(page, '/today');
  await expect(page.getByTestId('week-board')).toBeAttached();
  await button(page, 'Add event').tap();
  await page.getByLabel('Title').fill('Swim');
  await repeatRow(page).tap();
  await option(page, 'Every two weeks').tap();
  await page.getByLabel('Start date').fill('2027-10-21');
  await page.getByLabel('Start time').fill('16:00');
  await button(page, 'Save').tap();

  await expect(page.getByText('Saved for 21 October')).toBeVisible();
  await button(page, 'Show').tap();
  await expect(blocks(page, 'Swim, Thu 21 Oct, 16:00 – 17:00')).toBeVisible();
  await button(page, 'Next week').tap();
  await button(page, 'Next week').tap();
  await expect(blocks(page, 'Swim, Thu 4 Nov, 16:00 – 17:00')).toBeVisible();
});

test('a favourite keeps the member and the time of the slot that was tapped', async ({ page }) => {
  const payload = JSON.stringify({
    memberIds: ['cleo'],
    allDay: false,
    startMinutes: 960,
    length: 30,
  });
  const favorites = [{ id: 'swim', kind: 'event', label: 'Swim', payload }];
  await openApp(page, '/week', { stored: { favorites } });
  const { x, y } = await slotPoint(page, 'Dev', 10.2);
  await page.touchscreen.tap(x, y);
  await button(page, 'Swim').tap();
  await button(page, 'Save').tap();
  await expect(blocks(page)).toHaveAccessibleName('Swim, Tue 15 Jun, 10:00 – 10:30, Dev');
});

test('on a small phone, Save brings a missing title’s message into view', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp(page, '/week');
  await button(page, 'Add event').tap();
  await button(page, 'Add to favourites').scrollIntoViewIfNeeded();
  await expect(page.getByLabel('Title')).not.toBeInViewport();
  await button(page, 'Save').tap();
  await expect(page.getByText('The title cannot be empty.')).toBeInViewport({ ratio: 1 });
});

test('a tablet shows the whole form, and a save can be undone for good', async ({ page }) => {
  const swim = storedEvent('Swim', '2027-06-15T16:00+01:00', '2027-06-15T17:00+01:00', CLEOS);
  const piano = { ...swim, id: 'Piano', title: 'Piano' };
  await openApp(page, '/week', { stored: { events: [swim, piano] } });
  await blocks(page, 'Swim').tap();
  await expect(page.getByText(/^Clashes with Piano/)).toBeVisible();
  await expect(page.getByLabel('Notes')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Delete event')).toBeInViewport({ ratio: 1 });

  await page.getByLabel('Start time').fill('14:00');
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Moved “Swim” to Tue 15 Jun, 14:00 – 15:00')).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(blocks(page, 'Swim, Tue 15 Jun, 16:00 – 17:00')).toBeVisible();
  await page.reload();
  await expect(blocks(page, 'Swim, Tue 15 Jun, 16:00 – 17:00')).toBeVisible();
});

test('Escape leaves the form alone while an input method composes a word', async ({ page }) => {
  await openApp(page, '/week');
  await button(page, 'Add event').tap();
  await page.getByLabel('Title').focus();
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.imeSetComposition', {
    text: 'すい',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await page.keyboard.press('Escape');
  await browser.send('Input.insertText', { text: '水泳' });
  await expect(page.getByLabel('Title')).toHaveValue('水泳');
  await expect(page.getByRole('alertdialog')).toHaveCount(0);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toBeVisible();
});

test('the keyboard’s focus comes back from a question that was left open a while', async ({
  page,
}) => {
  const swim = storedEvent('Swim', '2027-06-15T16:00+01:00', '2027-06-15T17:00+01:00', {
    ...CLEOS,
    recurrenceRule: { frequency: 'weekly' },
  });
  await openApp(page, '/week', { stored: { events: [swim] } });
  await blocks(page, 'Swim').tap();
  await page.getByLabel('Title').fill('Dive');
  await button(page, 'Save').press('Enter');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await page.clock.runFor(2000);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Save')).toBeFocused();
});
