const { LIFTS_WEEK, SCHOOL_WEEK, recordsOfPlan } = require('../test/weekPlans');
const { PHONE, expect, openApp, test } = require('./support/app');
const { expectAccessible } = require('./support/axe');

const withSixth = (plan) => ({
  ...plan,
  members: [...plan.members, 'Grandad'],
  events: [
    ...plan.events,
    ...plan.dinners.map((_, day) => [day, '20:30', '21:30', 'Chess', ['Grandad']]),
  ],
});

/** Runs in the page: each row's name, with the title of its first solid chip if that is whole. */
function rowsInView() {
  const tabBar = document.querySelector('[role=tablist]').getBoundingClientRect();
  const isWhole = (text) => text.scrollWidth <= text.clientWidth;
  return [...document.querySelectorAll('[data-testid="person-row"]')]
    .filter((row) => row.getBoundingClientRect().bottom <= tabBar.top)
    .map((row) => {
      const texts = [...row.querySelectorAll('[data-testid="current-chip"] > [dir]')].slice(0, 2);
      const name = row.querySelector('button').ariaLabel.split(':')[0];
      return [name, texts.every(isWhole) ? texts[0]?.textContent : 'cut'];
    });
}

function expectedRows({ members, events, allDay }, day, time) {
  const isOf = (name, names) => (name === 'Everyone' ? names.length === 0 : names.includes(name));
  const timed = (name) => events.filter((event) => event[0] === day && isOf(name, event[4]));
  const hasAllDay = allDay.some(
    ([first, last, , names]) => first <= day && day <= last && !names[0],
  );
  const names = hasAllDay || timed('Everyone').length > 0 ? [...members, 'Everyone'] : members;
  return names.map((name) => [name, timed(name).find(([, , end]) => end > time)?.[3]]);
}

for (const [name, plan] of [
  ['the school week', withSixth(SCHOOL_WEEK)],
  ['the week of lifts', withSixth(LIFTS_WEEK)],
]) {
  test(`with six members in ${name}, every row and next event is in view`, async ({ page }) => {
    await openApp(page, '/today', { now: '2027-06-14T06:00+01:00', stored: recordsOfPlan(plan) });
    for (let day = 0; day < 7; day++) {
      for (const time of ['07:00', '15:40', '20:00']) {
        await page.clock.setSystemTime(
          new Date(`2027-06-${14 + day}T${time}+01:00`).getTime() - 60_000,
        );
        await page.clock.fastForward(60_000);
        await expect
          .poll(() => page.evaluate(rowsInView), `day ${day} at ${time}`)
          .toEqual(expectedRows(plan, day, time));
      }
      await expect(page.getByRole('button', { name: /^Tomorrow/ })).toBeInViewport({ ratio: 0.99 });
    }
  });
}

test('a long meal is whole, and on a phone Today scrolls to its last card', async ({ page }) => {
  const meal = 'Slow-cooked lamb shoulder with roast potatoes';
  const stored = recordsOfPlan({ ...LIFTS_WEEK, dinners: ['', '', meal] });
  await openApp(page, '/today', { now: '2027-06-16T15:40+01:00', stored });
  const isWhole = (text) => text.scrollHeight <= text.clientHeight + 1;
  expect(await page.getByText(meal).first().evaluate(isWhole)).toBe(true);
  await expectAccessible(page, 'Today with lifts');

  await page.setViewportSize(PHONE);
  const shopping = page.getByRole('button', { name: /^Shopping:/ });
  await expect(shopping).not.toBeInViewport();
  await shopping.scrollIntoViewIfNeeded();
  await expect(shopping).toBeInViewport({ ratio: 0.99 });
});
