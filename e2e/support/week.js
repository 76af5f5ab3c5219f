const SHOWN = ':not([aria-hidden="true"] *)';

/** What one taps to open an event in the grid: its blocks, or its caption. */
const TILE = `button:is([data-testid="event-block"], [data-testid="event-caption"])${SHOWN}`;

/** One for each event on each of its days. */
const SPOKEN_TILE = `${TILE}:not([aria-hidden="true"])`;

const ROW = `[data-testid="event-row"]${SHOWN}`;

const named = (title) => (title ? `[aria-label^="${title}"]` : '');

/** The blocks and captions of the week on screen: all, or those whose name starts with `title`. */
const blocks = (page, title) => page.locator(TILE + named(title));

const rails = (page, title) =>
  page.locator(`div[data-testid="event-block"]${SHOWN}${named(title)}`);

const rows = (page, title) => page.locator(ROW + named(title));

/** The head of a member's column in the wide day. */
const laneHead = (page, memberName) =>
  page.locator(`[data-testid="column-head"][aria-label="${memberName}"]${SHOWN}`);

/** The point in a member's column of the wide day at an hour of the day. */
async function slotPoint(page, memberName, hour) {
  const ground = await page.locator(`[data-testid="empty-slots"]${SHOWN}`).boundingBox();
  const column = await laneHead(page, memberName).boundingBox();
  return { x: column.x + column.width / 2, y: ground.y + (ground.height * hour) / 24 };
}

module.exports = { ROW, SPOKEN_TILE, blocks, laneHead, rails, rows, slotPoint };
