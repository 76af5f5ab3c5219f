// Counts what React draws, through the hook of its developer tools. Import this before React Native.
const PERFORMED_WORK = 1;

const counts = { commits: 0, components: 0 };
let afterCommit;

function countFrom(first) {
  for (let fiber = first; fiber; fiber = fiber.sibling) {
    const isComponent = typeof (fiber.type?.render ?? fiber.type) === 'function';
    if (isComponent && fiber.flags & PERFORMED_WORK) counts.components += 1;
    if (fiber.child !== fiber.alternate?.child) countFrom(fiber.child);
  }
}

global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot(renderer, root) {
    counts.commits += 1;
    countFrom(root.current);
    afterCommit?.();
  },
};

/** The `commits` that an action causes, and the `components` that they draw. `onCommit` sees each. */
export async function rendersDuring(action, onCommit) {
  afterCommit = onCommit;
  Object.assign(counts, { commits: 0, components: 0 });
  await action();
  afterCommit = undefined;
  return { ...counts };
}
