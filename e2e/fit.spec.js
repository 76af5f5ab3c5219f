const { PHONE, expect, test } = require('./support/app');
const { TOURS, openSample, walk } = require('./support/tour');

/** What an on-screen keyboard leaves of a phone, and of a tablet on its side. */
const ABOVE_KEYBOARD = [
  { width: 390, height: 400 },
  { width: 1180, height: 360 },
];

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

/** Runs in the page: doubles all text but the icons, as a phone's text size setting does. */
function doubleText() {
  const texts = [...document.querySelectorAll('[dir=auto]:not([aria-hidden], [data-doubled])')];
  const sizes = texts.map((text) => parseFloat(getComputedStyle(text).fontSize));
  texts.forEach((text, index) => {
    text.style.fontSize = `${2 * sizes[index]}px`;
    text.dataset.doubled = '';
  });
}

/** Runs in the page: the names of the fields in reach, each with whether it shows once focused. */
function focusEachField() {
  const fields = document.querySelectorAll(':is(input, textarea):not([aria-hidden="true"] *)');
  return [...fields].map((field) => {
    field.focus();
    const { left, top } = field.getBoundingClientRect();
    // A field of several lines is typed in from its first.
    const line = document.elementFromPoint(left + 20, top + 22);
    return { name: field.ariaLabel, isShown: field.parentElement.contains(line) };
  });
}

/** Walks a tour at each of the sizes, each time on a new sample family. */
async function walkAt(page, sizes, stops, visit) {
  for (const size of sizes) {
    await page.setViewportSize(size);
    await openSample(page);
    await walk(page, stops, visit);
    await page.evaluate(() => localStorage.clear());
  }
}

for (const [tour, stops] of Object.entries(TOURS)) {
  // A browser's zoom to 200% halves the window.
  test(`zoomed to 200%, the ${tour} screens lose no control`, ({ page }) => {
    const sizes = [
      { width: 590, height: 410 },
      { width: 320, height: 568 },
    ];
    return walkAt(page, sizes, stops, async (name) =>
      expect.soft(await page.evaluate(lostControls), name).toEqual([]),
    );
  });

  test(`with text at 200%, the ${tour} screens lose no control`, ({ page }) =>
    walkAt(page, [PHONE], stops, async (name) => {
      await page.evaluate(doubleText);
      expect.soft(await page.evaluate(lostControls), name).toEqual([]);
    }));

  test(`above a keyboard, the ${tour} screens show the field being typed in`, async ({ page }) => {
    const fields = [];
    await walkAt(page, ABOVE_KEYBOARD, stops, async () =>
      fields.push(...(await page.evaluate(focusEachField))),
    );
    expect(fields.length).toBeGreaterThan(8);
    expect(fields.filter(({ isShown }) => !isShown)).toEqual([]);
  });
}
