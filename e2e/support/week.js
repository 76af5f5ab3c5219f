/** The blocks of the week on screen: all, or those whose name starts with `title`. */
function blocks(page, title) {
  const named = title ? `[aria-label^="${title}"]` : '';
  return page.locator(`[data-testid="event-block"]${named}:not([aria-hidden="true"] *)`);
}

/** The point in a member's column of the wide day at an hour of the day. */
async function slotPoint(page, memberName, hour) {
  const ground = await page
    .getByTestId('empty-slots')
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .boundingBox();
  const column = await page
    .getByRole('button', { name: /, today$/ })
    .getByText(memberName)
    .boundingBox();
  return { x: column.x + column.width / 2, y: ground.y + (ground.height * hour) / 24 };
}

module.exports = { blocks, slotPoint };
