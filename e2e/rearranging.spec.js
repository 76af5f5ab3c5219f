const { storedEvent } = require('../test/household');
const { PHONE, button, expect, openApp, test } = require('./support/app');
const { centreOf, fingerOn, handOn } = require('./support/finger');
const { storedRecords } = require('./support/storage');
const { blocks, laneHead, rails } = require('./support/week');

const SWIM = storedEvent('Swim', '2027-06-15T16:00+01:00', '2027-06-15T17:00+01:00', {
  calendarId: 'home',
  notes: 'Bring goggles\n[family: ana, cleo]',
});
const AT_FIRST = 'Swim, Tue 15 Jun, 16:00 – 17:00, Ana and Cleo';

const openWeek = (page, events = [SWIM], now = undefined) =>
  openApp(page, '/week', { stored: { events }, now });

const swim = (page) => blocks(page, 'Swim').first();
const label = (page) => page.getByTestId('drag-label');
const heading = (page) => page.getByRole('heading', { level: 1 });
const dayHead = (page, date) => page.getByRole('button', { name: new RegExp(`^\\w+day ${date}`) });

/** A finger holds a card until it lifts. A mouse just drags it. */
const POINTERS = {
  async finger(page) {
    const finger = await fingerOn(page);
    async function take(point) {
      await finger.down(point);
      await expect(label(page)).toBeVisible();
    }
    return { ...finger, take };
  },
  mouse: async ({ mouse }) => ({
    async take({ x, y }) {
      await mouse.move(x, y);
      await mouse.down();
    },
    moveTo: ({ x, y }) => mouse.move(x, y, { steps: 6 }),
    up: () => mouse.up(),
  }),
};

/** Carries the first card of Swim sideways to `over`, and down by some `hours`. */
async function carry(page, pointer, { over, hours = 0 }) {
  const from = await centreOf(swim(page));
  const ground = await page.getByTestId('empty-slots').boundingBox();
  const x = over ? (await centreOf(over)).x : from.x;
  await pointer.take(from);
  await pointer.moveTo({ x, y: from.y + (hours * ground.height) / 24 }, 6);
}

async function drag(page, pointer, where) {
  await carry(page, pointer, where);
  await pointer.up();
  await expect(button(page, 'Undo')).toBeVisible();
}

async function undo(page) {
  await button(page, 'Undo').tap();
  await expect(button(page, 'Undo')).toBeHidden();
}

for (const [name, pointerOn] of Object.entries(POINTERS)) {
  test.describe(`with a ${name}`, () => {
    test('an event moves and is handed over, each is undone, and a restart agrees', async ({
      page,
    }) => {
      await openWeek(page);
      const pointer = await pointerOn(page);
      const moves = [
        [{ hours: -2.25 }, 'Tue 15 Jun, 13:45 – 14:45, Ana and Cleo'],
        [{ over: dayHead(page, 19), hours: 1 }, 'Sat 19 Jun, 17:00 – 18:00, Ana and Cleo'],
        [{ over: laneHead(page, 'Ben'), hours: 0.3 }, 'Tue 15 Jun, 16:00 – 17:00, Ben and Cleo'],
      ];
      for (const [where, result] of moves) {
        await drag(page, pointer, where);
        await expect(swim(page)).toHaveAccessibleName(`Swim, ${result}`);
        await undo(page);
        await expect(swim(page)).toHaveAccessibleName(AT_FIRST);
        expect(await storedRecords(page, 'events')).toEqual([SWIM]);
      }

      await drag(page, pointer, moves[1][0]);
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await page.reload();
      await expect(swim(page)).toHaveAccessibleName(`Swim, ${moves[1][1]}`);
    });

    test('one date of a series moves over a clock change, and comes back', async ({ page }) => {
      const series = storedEvent('Swim', '2027-10-23T10:00+01:00', '2027-10-23T11:00+01:00', {
        recurrenceRule: { frequency: 'weekly' },
        timeZone: 'Europe/London',
      });
      await openWeek(page, [series], '2027-10-26T09:00+01:00');
      const pointer = await pointerOn(page);
      await drag(page, pointer, { over: dayHead(page, 31) });
      await expect(swim(page)).toHaveAccessibleName(/^Swim, Sun 31 Oct, 10:00 – 11:00/);
      await undo(page);
      await expect(swim(page)).toHaveAccessibleName(/^Swim, Sat 30 Oct, 10:00 – 11:00/);

      await drag(page, pointer, { over: dayHead(page, 31) });
      await page.reload();
      await expect(swim(page)).toHaveAccessibleName(/^Swim, Sun 31 Oct, 10:00 – 11:00/);
      await button(page, 'Next week').tap();
      await expect(swim(page)).toHaveAccessibleName(/^Swim, Sat 6 Nov, 10:00 – 11:00/);
    });

    test('a drop outside the grid or where it began changes and opens nothing', async ({
      page,
    }) => {
      await openWeek(page);
      const pointer = await pointerOn(page);
      const box = await swim(page).boundingBox();
      await carry(page, pointer, { over: dayHead(page, 20), hours: -13 });
      await expect(label(page)).toContainText('Let go to leave it where it was');
      await pointer.up();

      await carry(page, pointer, { hours: 3 });
      await expect(label(page)).toContainText('19:00 – 20:00');
      await pointer.moveTo(await centreOf(swim(page)));
      await expect(label(page)).toContainText('16:00 – 17:00');
      await pointer.up();

      await expect(label(page)).toBeHidden();
      await expect(heading(page)).toHaveText('14 – 20 June');
      await expect(page.getByRole('dialog')).toHaveCount(0);
      expect(await swim(page).boundingBox()).toEqual(box);
      expect(await storedRecords(page, 'events')).toEqual([SWIM]);
      await swim(page).click();
      await expect(page.getByLabel('Title')).toHaveValue('Swim');
    });
  });
}

test('a quick scroll or swipe that starts on an event only scrolls or turns', async ({ page }) => {
  await openWeek(page);
  const finger = await fingerOn(page);
  /** All sent at once, so that a slow machine cannot make a hold of it. */
  async function flick(x, y) {
    const from = await centreOf(swim(page));
    await Promise.all([
      finger.down(from),
      finger.moveTo({ x: from.x + x / 9, y: from.y + y / 9 }, 1),
    ]);
    await finger.moveTo({ x: from.x + x, y: from.y + y });
    await finger.up();
  }
  const { y } = await swim(page).boundingBox();
  await flick(0, -180);
  await expect.poll(async () => (await swim(page).boundingBox()).y).toBeLessThan(y - 30);
  await page.reload();
  await flick(500, 0);
  await expect(heading(page)).toHaveText('7 – 13 June');
  expect(await storedRecords(page, 'events')).toEqual([SWIM]);
});

test('a second finger neither turns the week nor drops a lifted event', async ({ page }) => {
  await openWeek(page);
  const { newFinger } = await handOn(page);
  const [carrying, other] = [newFinger(), newFinger()];
  const from = await centreOf(swim(page));
  await carrying.down(from);
  await expect(label(page)).toBeVisible();
  await other.swipe({ x: 1000, y: 300 }, { x: 400, y: 300 });
  await carrying.moveTo({ ...from, x: (await centreOf(dayHead(page, 19))).x });
  await expect(label(page)).toContainText('Sat 19');
  await carrying.up();
  await expect(swim(page)).toHaveAccessibleName(/^Swim, Sat 19 Jun, 16:00/);
});

test('after a scroll on a phone, a slim day takes the drop', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await openWeek(page);
  await page.getByRole('group', { name: 'Hours' }).evaluate((hours) => hours.scrollBy(0, 60));
  const finger = await POINTERS.finger(page);
  await carry(page, finger, { over: dayHead(page, 20), hours: 2 });
  await expect(label(page)).toBeInViewport({ ratio: 1 });
  await finger.up();
  await expect(rails(page, 'Swim, Sun 20 Jun, 18:00 – 19:00')).toHaveCount(2);
});
