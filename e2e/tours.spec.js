// Walks through every screen once. At each stop it checks both themes and the sizes that are tight.
const { PHONE, expect, pageSettled, test } = require('./support/app');
const { expectAccessible } = require('./support/axe');
const { TOURS, openSample, walk } = require('./support/tour');

/** A browser's zoom to 200% halves the window. */
const ZOOMED = [
  { width: 590, height: 410 },
  { width: 320, height: 568 },
];

/** What an on-screen keyboard leaves of a phone, and of a tablet on its side. */
const ABOVE_KEYBOARD = [
  { width: 390, height: 400 },
  { width: 1180, height: 360 },
];

const FIELDS = ':is(input, textarea):not([aria-hidden="true"] *)';

/** Runs in the page: the controls in reach that no scrolling can bring into the window. */
function lostControls() {
  const controls = document.querySelectorAll(
    ':is(input, textarea, [tabindex="0"][role]):not([aria-hidden="true"] *, [role=group])',
  );
  return [...controls]
    .filter((control) => control.checkVisibility())
    .filter((control) => {
      for (let box = control.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        const [inner, outer] = [control, box].map((element) => element.getBoundingClientRect());
        if (overflowX === 'auto') box.scrollLeft += inner.left - outer.left;
        if (overflowY === 'auto') box.scrollTop += inner.top - outer.top;
      }
      const { left, right, top, width } = control.getBoundingClientRect();
      return (
        width === 0 || left < -1 || right > innerWidth + 1 || top < -1 || top > innerHeight - 20
      );
    })
    .map((control) => control.ariaLabel);
}

/** Runs in the page: doubles all text but the icons, as a phone's setting does, until `undoDoubling()`. */
function doubleText() {
  const texts = [...document.querySelectorAll('[dir=auto]:not([aria-hidden])')];
  const ownSizes = texts.map((text) => text.style.fontSize);
  const doubled = texts.map((text) => `${2 * parseFloat(getComputedStyle(text).fontSize)}px`);
  const setSizes = (sizes) => texts.forEach((text, index) => (text.style.fontSize = sizes[index]));
  setSizes(doubled);
  window.undoDoubling = () => setSizes(ownSizes);
}

/** Runs in the page: the names of the fields in reach, each with whether it shows once focused. */
function focusEachField(selector) {
  return [...document.querySelectorAll(selector)].map((field) => {
    field.blur();
    field.focus();
    const { left, top } = field.getBoundingClientRect();
    // A field of several lines is typed in from its first.
    const line = document.elementFromPoint(left + 20, top + 22);
    return { name: field.ariaLabel, isShown: field.parentElement.contains(line) };
  });
}

for (const [tour, stops] of Object.entries(TOURS)) {
  test(`the ${tour} screens pass axe, and lose no control when zoomed, in large text or above a keyboard`, async ({
    page,
  }) => {
    test.slow();
    const tablet = page.viewportSize();
    const fields = [];
    const expectNoneLost = async (name) =>
      expect.soft(await page.evaluate(lostControls), name).toEqual([]);

    async function resize(size) {
      await page.setViewportSize(size);
      await pageSettled(page);
    }

    await openSample(page);
    await walk(page, stops, async (name) => {
      await expectAccessible(page, name);
      for (const size of ZOOMED) {
        await resize(size);
        await expectNoneLost(`${name} at ${size.width} pt`);
      }

      await resize(PHONE);
      await page.evaluate(doubleText);
      await expectNoneLost(`${name} with text at 200%`);
      await page.evaluate('undoDoubling()');

      for (const size of (await page.locator(FIELDS).count()) > 0 ? ABOVE_KEYBOARD : []) {
        await resize(size);
        fields.push(...(await page.evaluate(focusEachField, FIELDS)));
      }
      await resize(tablet);
    });
    expect(fields.length).toBeGreaterThan(8);
    expect(fields.filter(({ isShown }) => !isShown)).toEqual([]);
  });
}
