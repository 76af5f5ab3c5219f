/**
 * Runs in the page: the names of the events, among the elements that match `selector`, whose title
 * can be read. It is whole, level, at least 12 pt, on screen, and clear of all other text.
 */
function readableEvents(selector) {
  const inset = ({ left, top, right, bottom }, x, y) => ({
    left: left + x,
    top: top + y,
    right: right - x,
    bottom: bottom - y,
  });
  const crosses = (a, b) =>
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  const holds = (outer, inner) =>
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom;

  /** The boxes of each word's letters. A word has several if it is broken. */
  const wordsOf = (node) =>
    [...node.data.matchAll(/[^\s-]+/g)].map(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return [...range.getClientRects()].map((box) => inset(box, 0.5, box.height * 0.17));
    });

  const board = document.querySelector('[data-testid="week-board"]');
  const walker = document.createTreeWalker(board, NodeFilter.SHOW_TEXT);
  const texts = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    texts.push({ node, words: wordsOf(node) });
  }

  function isUncut(element, boxes) {
    for (let frame = element; frame; frame = frame.parentElement) {
      const { overflow, transform } = getComputedStyle(frame);
      const isLevel = new DOMMatrix(transform).b === 0;
      const isClipped =
        overflow !== 'visible' && !boxes.every((box) => holds(frame.getBoundingClientRect(), box));
      if (!isLevel || isClipped) return false;
    }
    return true;
  }

  function canRead(tile) {
    const title = texts.find(
      ({ node }) => tile.contains(node) && tile.ariaLabel.startsWith(`${node.data},`),
    );
    if (!title || title.words.some((boxes) => boxes.length !== 1)) return false;
    const element = title.node.parentElement;
    const boxes = title.words.flat();
    const others = texts.filter((text) => text !== title).flatMap(({ words }) => words.flat());
    const isOnTop = ({ left, top, right, bottom }) =>
      tile.contains(document.elementFromPoint((left + right) / 2, (top + bottom) / 2));
    return (
      parseFloat(getComputedStyle(element).fontSize) >= 12 &&
      isUncut(element, boxes) &&
      boxes.every((box) => isOnTop(box) && !others.some((other) => crosses(box, other)))
    );
  }

  return [...board.querySelectorAll(selector)].filter(canRead).map((tile) => tile.ariaLabel);
}

module.exports = { readableEvents };
