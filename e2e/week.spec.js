const { storedEvent } = require('../test/household');
const { PHONE, button, expect, openApp, openTab, test } = require('./support/app');
const { centreOf, fingerOn } = require('./support/finger');
const { storedRecords } = require('./support/storage');
const { blocks, rails, slotPoint } = require('./support/week');

const event = (title, day, start, end, fields) =>
  storedEvent(title, `2027-06-${day}T${start}+01:00`, `2027-06-${day}T${end}+01:00`, fields);

const DENTIST = event('Dentist', 15, '10:00', '11:00');
const CALL = event('Call', 15, '10:30', '11:30');

const openWeek = (page, ...events) => openApp(page, '/week', { stored: { events } });
const title = (page) => page.getByRole('heading', { level: 1 });

const afterFrames = (page, count) =>
  page.evaluate(async (frames) => {
    for (let frame = 0; frame < frames; frame++) await new Promise(requestAnimationFrame);
  }, count);

test('the week on screen does not wait for its neighbours to be drawn', async ({ page }) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const pages = [...document.querySelectorAll('[data-testid="week-page"]')];
      if (pages.length > 0) window.hadNeighbours ??= pages.some((one) => one.ariaHidden);
    }).observe(document, { subtree: true, childList: true });
  });
  await openWeek(page, DENTIST);
  await expect(page.locator('[data-testid="week-page"][aria-hidden]').first()).toBeAttached();
  expect(await page.evaluate('window.hadNeighbours')).toBe(false);
});

test('a tap in a member’s column starts their event at that time', async ({ page }) => {
  await openWeek(page);
  const { x, y } = await slotPoint(page, 'Cleo', 10.2);
  await page.touchscreen.tap(x, y);
  await expect(page.getByLabel('Start time')).toHaveValue('10:00');
  await expect(page.getByRole('checkbox', { name: 'Cleo', exact: true })).toBeChecked();
});

for (const [form, viewport, bars] of [
  ['a wide day', { width: 1180, height: 820 }, blocks],
  ['a captioned day', { width: 820, height: 1180 }, rails],
]) {
  test.describe(`on ${form}`, () => {
    test.use({ viewport });

    test('check 2: two overlapping events sit side by side, each with a badge', async ({
      page,
    }) => {
      async function draftForCleo(name, start) {
        await button(page, 'Add event').tap();
        await page.getByLabel('Title').fill(name);
        await page.getByLabel('Start time').fill(start);
        await page.getByRole('checkbox', { name: 'Cleo', exact: true }).tap();
      }
      const cleos = { calendarId: 'home', notes: '[family: cleo]' };
      await openWeek(page, event('Gym', 15, '14:00', '15:00', cleos));
      await draftForCleo('Dentist', '10:00');
      await button(page, 'Save').tap();
      await draftForCleo('Piano', '10:30');
      await expect(page.getByLabel('End time')).toHaveValue('11:30');
      await expect(
        page.getByText('Clashes with Dentist (Cleo, Tue 15 Jun, 10:00 – 11:00).'),
      ).toBeVisible();
      await button(page, 'Save').tap();

      await expect(blocks(page).getByTestId('conflict-badge')).toHaveCount(2);
      // The save has widened the day. Upright, a tap on its header brings the rails back.
      await page.getByRole('button', { name: /^Tuesday 15/, expanded: true }).tap();
      const [first, second, alone] = await Promise.all(
        ['Dentist', 'Piano', 'Gym'].map((name) => bars(page, name).boundingBox()),
      );
      const gap = second.x - first.x - first.width;
      expect(Math.abs(first.width - (alone.width - gap) / 2)).toBeLessThan(1);
      expect(gap).toBeLessThan(4);
      expect(second.x).toBeGreaterThanOrEqual(first.x + first.width);
      expect(second.x + second.width).toBeCloseTo(alone.x + alone.width, 0);
      expect(await storedRecords(page, 'events')).toHaveLength(3);
    });

    test('check 3: moving one event clear of the other removes both badges', async ({ page }) => {
      await openWeek(page, DENTIST, CALL);
      await expect(button(page, '1 conflict')).toBeVisible();
      await blocks(page, 'Call').tap();
      await page.getByLabel('Start time').fill('11:00');
      await button(page, 'Save').tap();

      await expect(blocks(page, 'Call')).toHaveAccessibleName(
        'Call, Tue 15 Jun, 11:00 – 12:00, Ana',
      );
      await expect(page.getByTestId('conflict-badge')).toHaveCount(0);
      await expect(button(page, '1 conflict')).toHaveCount(0);
    });
  });
}

test('the hours stay where they were when the week’s first day changes', async ({ page }) => {
  await openWeek(page, event('Shift', 15, '04:00', '12:00'), event('Late', 15, '21:00', '22:00'));
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Sunday' }).tap();
  await openTab(page, 'Week');
  await expect(title(page)).toHaveText('13 – 19 June');
  await expect(blocks(page, 'Shift').getByText('Shift')).toBeInViewport({ ratio: 0.99 });
  await expect(blocks(page, 'Late')).toBeInViewport({ ratio: 0.99 });
});

test('more rows of banners shorten the part that scrolls, and a hint leads on', async ({
  page,
}) => {
  const banners = [...'ABC'].map((name) =>
    storedEvent(name, '2027-06-22', '2027-06-23', { allDay: true }),
  );
  await openWeek(
    page,
    ...banners,
    event('Early', 22, '06:00', '07:00'),
    event('Late', 22, '21:30', '22:00'),
  );
  await button(page, 'Next week').tap();
  await expect(page.getByRole('button', { name: /^C, / })).toBeInViewport({ ratio: 0.95 });
  await expect(blocks(page, 'Early')).toBeInViewport({ ratio: 0.95 });
  await button(page, '1 later event on Tuesday').tap();
  await expect(blocks(page, 'Late')).toBeInViewport({ ratio: 0.95 });
});

for (const path of ['/week', '/today']) {
  test(`turning the tablet and back on ${path} keeps the daytime in view`, async ({ page }) => {
    const events = [event('Early', 15, '06:00', '07:00'), event('Late', 15, '21:00', '22:00')];
    await openApp(page, path, { stored: { events } });
    await expect(page.getByTestId('week-page').first()).toBeAttached();
    const { width, height } = page.viewportSize();
    for (const size of [
      { width: height, height: width },
      { width, height },
    ]) {
      await page.setViewportSize(size);
      await afterFrames(page, 10);
    }
    await openTab(page, 'Week');
    await expect(blocks(page, 'Early')).toBeInViewport({ ratio: 0.99 });
    await expect(blocks(page, 'Late')).toBeInViewport({ ratio: 0.99 });
  });
}

test('an arrow shows the next week before React hears of it', async ({ page }) => {
  await openWeek(page, event('Later', 22, '10:00', '11:00'));
  const later = page.locator('button[aria-label^="Later"]');
  await expect(later).toBeAttached();
  await afterFrames(page, 2);
  await later.evaluate((card) => {
    const note = () => {
      const isInView = card.getBoundingClientRect().right < window.innerWidth;
      window.firstFrame = { isInView, heading: document.querySelector('h1').textContent };
    };
    window.addEventListener('pointerup', () => requestAnimationFrame(note));
  });
  await button(page, 'Next week').tap();
  await expect(title(page)).toHaveText('21 – 27 June');
  expect(await page.evaluate('window.firstFrame')).toEqual({
    isInView: true,
    heading: '14 – 20 June',
  });
});

test('each tap, click and key press on an arrow turns one week', async ({ page }) => {
  const july = storedEvent('Fair', '2027-07-20T10:00+01:00', '2027-07-20T11:00+01:00');
  await openWeek(page, DENTIST, july);
  const finger = await fingerOn(page);
  const next = await centreOf(button(page, 'Next week'));
  await Promise.all([1, 2, 3, 4, 5].flatMap(() => [finger.down(next), finger.up()]));
  await expect(title(page)).toHaveText('19 – 25 July');
  await expect(blocks(page, 'Fair')).toBeInViewport();

  const previous = button(page, 'Previous week');
  await previous.dblclick();
  await expect(title(page)).toHaveText('5 – 11 July');
  await previous.press('Enter');
  await previous.press('Space');
  await expect(title(page)).toHaveText('21 – 27 June');
  await previous.evaluate((element) => element.click());
  await expect(blocks(page, 'Dentist')).toBeInViewport();
});

test('06:00 to 22:00 is in view, and a hint leads to what lies outside', async ({ page }) => {
  await openWeek(
    page,
    event('Flight', 16, '04:00', '05:30'),
    event('Early', 15, '06:00', '07:00'),
    event('Late', 15, '21:00', '22:00'),
  );
  await expect(blocks(page, 'Early')).toBeInViewport({ ratio: 0.99 });
  await expect(blocks(page, 'Late')).toBeInViewport({ ratio: 0.99 });
  await expect(blocks(page, 'Flight')).not.toBeInViewport();
  await button(page, '1 earlier event on Wednesday').tap();
  await expect(blocks(page, 'Flight')).toBeInViewport({ ratio: 0.99 });
  await expect(button(page, '1 later event on Tuesday')).toBeVisible();
});

test('a header widens its day, and a chip shows one member in seven equal columns', async ({
  page,
}) => {
  await openWeek(page, DENTIST, event('Gym', 17, '08:00', '09:00', { calendarId: 'ben-calendar' }));
  const widthOf = async (day) =>
    Math.round((await page.getByRole('button', { name: `day ${day} June` }).boundingBox()).width);
  const wide = await widthOf(15);
  await button(page, 'Thursday 17 June').tap();
  // The days' edges are rounded to whole points.
  await expect.poll(async () => Math.abs((await widthOf(17)) - wide)).toBeLessThanOrEqual(1);

  await page.getByRole('checkbox', { name: 'Only Ben' }).tap();
  await expect(blocks(page)).toHaveText([/Gym/]);
  expect(Math.abs((await widthOf(17)) - (await widthOf(15)))).toBeLessThanOrEqual(1);
});

for (const [name, viewport] of Object.entries({
  tablet: { width: 1180, height: 820 },
  phone: PHONE,
})) {
  test(`on a ${name}, a sideways swipe turns the week and an upward one scrolls`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openWeek(page, DENTIST, event('Later', 22, '10:00', '11:00'));
    const finger = await fingerOn(page);
    const start = await centreOf(blocks(page, 'Dentist'));
    const monday = await button(page, 'Monday 14 June').boundingBox();
    const from = { x: viewport.width * 0.9, y: 500 };

    await finger.swipe(from, { x: viewport.width * 0.3, y: 510 });
    await expect(title(page)).toHaveText(/21 – 27 Jun/);
    await expect
      .poll(async () => (await button(page, 'Monday 21 June').boundingBox()).x)
      .toBeCloseTo(monday.x, 0);
    await expect(blocks(page)).toHaveCount(1);

    await finger.swipe(from, { ...from, y: 420 });
    await expect
      .poll(async () => (await centreOf(blocks(page, 'Later'))).y)
      .toBeLessThan(start.y - 40);
    await expect(title(page)).toHaveText(/21 – 27 Jun/);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}

test('a mouse drag turns the week without opening what it started on', async ({ page }) => {
  await openWeek(page, storedEvent('Trip', '2027-06-15', '2027-06-16', { allDay: true }));
  for (const [grip, distance, week] of [
    [await centreOf(page.getByTestId('all-day-banner')), 400, '7 – 13 June'],
    [{ x: 900, y: 500 }, -400, '14 – 20 June'],
  ]) {
    await page.mouse.move(grip.x, grip.y);
    await page.mouse.down();
    await page.mouse.move(grip.x + distance, grip.y, { steps: 15 });
    await page.mouse.up();
    await expect(title(page)).toHaveText(week);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});

test.describe('in an American browser', () => {
  test.use({ locale: 'en-US' });

  test('the clock follows the device until Settings changes it everywhere', async ({ page }) => {
    const stored = {
      events: [event('Tea', 15, '17:00', '18:00')],
      settings: [{ linkedCalendarIds: ['home'] }],
    };
    await openApp(page, '/today', { stored });
    await expect(page.getByText('5:00 pm – 6:00 pm')).toBeVisible();
    await openTab(page, 'Settings');
    await page.getByRole('radio', { name: '24-hour' }).tap();

    await openTab(page, 'Today');
    await expect(page.getByText('17:00 – 18:00')).toBeVisible();
    await openTab(page, 'Week');
    await blocks(page, 'Tea, Tue 15 Jun, 17:00 – 18:00').tap();
    await expect(page.getByRole('dialog').getByText('17:00')).toBeVisible();
  });
});

test('titles and notes that look like markup or markers stay text', async ({ page }) => {
  const text = '<img src=x onerror=alert(1)> [family: ben]';
  const notes = '[meal: 2027-06-15 dinner]';
  await openWeek(page);
  await button(page, 'Add event').tap();
  await page.getByLabel('Title').fill(text);
  await page.getByLabel('Notes').fill(notes);
  await button(page, 'Save').tap();
  await expect(blocks(page)).toHaveCount(1);
  await page.reload();

  await expect(blocks(page)).toHaveAccessibleName(`${text}, Tue 15 Jun, 10:00 – 11:00, Everyone`);
  await blocks(page).tap();
  await expect(page.getByLabel('Notes')).toHaveValue(notes);
});
