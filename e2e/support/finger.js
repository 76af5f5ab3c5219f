const { setTimeout: sleep } = require('node:timers/promises');

const FRAME_MS = 16;

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger that makes real touch events, which scroll and start gestures as on a screen. */
async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position;

  const finger = {
    down(point) {
      position = point;
      return send('touchStart', [point]);
    },
    async moveTo({ x, y }, steps = 12) {
      const from = position;
      for (let step = 1; step <= steps; step++) {
        const share = step / steps;
        position = { x: from.x + (x - from.x) * share, y: from.y + (y - from.y) * share };
        await Promise.all([send('touchMove', [position]), sleep(FRAME_MS)]);
      }
    },
    up: () => send('touchEnd', []),
    async swipe(from, to) {
      await finger.down(from);
      await finger.moveTo(to);
      await finger.up();
    },
  };
  return finger;
}

module.exports = { centreOf, fingerOn };
