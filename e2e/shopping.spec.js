const { KITCHEN, reminder } = require('../test/kitchen');
const { PHONE, button, expect, openApp, openTab, test } = require('./support/app');
const { centreOf, fingerOn } = require('./support/finger');
const { storedRecords } = require('./support/storage');

const box = (page, name) => page.getByRole('checkbox', { name, exact: true });
const held = (page) => expect.poll(() => storedRecords(page, 'reminders'));

const openList = (page, reminders) =>
  openApp(page, '/shopping', { stored: { ...KITCHEN, reminders } });

test('check 6: milk added to a first list and checked off is completed', async ({ page }) => {
  await openApp(page, '/shopping');
  await button(page, 'Create').tap();
  await expect(page.getByText('List is empty')).toBeVisible();
  const field = page.getByLabel('Add an item');
  await field.fill('milk');
  await field.press('Enter');
  await expect(field).toBeFocused();
  await box(page, 'milk').tap();
  await held(page).toMatchObject([{ title: 'milk', notes: '[dairy]', completed: true }]);

  await page.reload();
  await expect(box(page, 'milk')).toBeChecked();
  await button(page, 'Delete all').tap();
  await button(page, 'Delete').tap();
  await held(page).toEqual([]);
});

test('a check-off survives a reload in the same frame', async ({ page }) => {
  await openList(page, [reminder('Milk')]);
  for (const checked of [true, false, true, false, true]) {
    const reloaded = page.waitForEvent('load');
    await box(page, 'Milk').evaluate((element) => {
      // No frame and no timer comes to this page's help any more.
      window.requestAnimationFrame = window.setTimeout = () => 0;
      element.click();
      window.location.reload();
    });
    await reloaded;
    await expect(box(page, 'Milk')).toBeChecked({ checked });
  }
});

test('a swipe deletes with Undo, while a short one or a scroll does nothing', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await openList(
    page,
    Array.from({ length: 30 }, (_, index) => reminder(`Item ${index + 10}`)),
  );
  const finger = await fingerOn(page);
  const start = await centreOf(box(page, 'Item 11'));
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - 30, start.y, { steps: 30 });
  await page.mouse.up();

  const from = await centreOf(box(page, 'Item 12'));
  await finger.down({ ...from, x: 270 });
  await finger.moveTo({ ...from, x: 60 });
  // It comes to rest first, since Chromium spends the tap after a fling on stopping it.
  await finger.moveTo({ ...from, x: 59 });
  await finger.up();
  await expect(box(page, 'Item 12')).toHaveCount(0);
  await button(page, 'Undo').tap();
  await expect(box(page, 'Item 12')).toBeVisible();

  await finger.swipe({ x: 200, y: 650 }, { x: 195, y: 200 });
  await expect(box(page, 'Item 10')).not.toBeInViewport();
  await held(page).toEqual(Array(30).fill(expect.objectContaining({ completed: false })));
});

test('a starred item is added again with one tap, and shows on Today', async ({ page }) => {
  await openList(page, [reminder('Tea', { notes: '[drinks]', completed: true })]);
  await button(page, 'Star Tea').tap();
  await button(page, 'Add Tea').tap();
  await button(page, 'Add Tea').tap();
  await expect(page.getByRole('status')).toHaveText('“Tea” is already on the list.');
  await held(page).toMatchObject([{ completed: true }, { notes: '[drinks]', completed: false }]);

  await openTab(page, 'Today');
  await button(page, 'Shopping: Tea').tap();
  await button(page, 'Unstar Tea').first().tap();
  await expect(button(page, 'Add Tea')).toHaveCount(0);
});

test('a pasted note is previewed, and only what is confirmed is added', async ({ page }) => {
  await openList(page, [reminder('Milk')]);
  await button(page, 'Paste note').tap();
  const note = `- milk\n- 2 lemons, rice\n${'y'.repeat(201)}`;
  await page.getByLabel('Note', { exact: true }).fill(note);
  await expect(box(page, 'milk, Dairy · already listed')).not.toBeChecked();
  await expect(page.getByRole('alert')).toContainText('at most 200 characters');
  await box(page, 'rice, Pantry').tap();
  await held(page).toHaveLength(1);
  await button(page, 'Add 1 item').tap();
  await held(page).toMatchObject([{ title: 'Milk' }, { title: '2 lemons', notes: '[produce]' }]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
