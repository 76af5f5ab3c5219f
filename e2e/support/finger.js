const { setTimeout: sleep } = require('node:timers/promises');

const FRAME_MS = 16;

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Fingers that make real touch events, which scroll and start gestures as on a screen. */
async function handOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const touching = new Map();
  let fingerCount = 0;

  function newFinger() {
    const id = fingerCount++;
    const touch = (type, { x, y }) => send(type, [...touching.set(id, { id, x, y }).values()]);
    const finger = {
      down: (point) => touch('touchStart', point),
      async moveTo({ x, y }, steps = 12) {
        const from = touching.get(id);
        for (let step = 1; step <= steps; step++) {
          const share = step / steps;
          const point = { x: from.x + (x - from.x) * share, y: from.y + (y - from.y) * share };
          await Promise.all([touch('touchMove', point), sleep(FRAME_MS)]);
        }
      },
      up() {
        const point = touching.get(id);
        touching.delete(id);
        return send('touchEnd', [point]);
      },
      async swipe(from, to) {
        await finger.down(from);
        await finger.moveTo(to);
        await finger.up();
      },
    };
    return finger;
  }

  /** Touches all the points in one instant, and leaves them in another. */
  async function tapTogether(points) {
    const touches = points.map((point) => ({ ...point, id: fingerCount++ }));
    await send('touchStart', [...touching.values(), ...touches]);
    await send('touchEnd', touches);
  }

  return { newFinger, tapTogether };
}

const fingerOn = async (page) => (await handOn(page)).newFinger();

module.exports = { centreOf, fingerOn, handOn };
