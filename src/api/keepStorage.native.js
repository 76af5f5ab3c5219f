/** A phone keeps an app's data without being asked. */
export const askToKeepStorage = () => {};
