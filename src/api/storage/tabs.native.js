// A phone runs one copy of the app, so nothing else writes to its storage.

export const inOneTab = (task) => task();

export const createWriteLog = () => ({
  has: () => false,
  lostFrom: () => [],
  sign: () => undefined,
  add() {},
});
