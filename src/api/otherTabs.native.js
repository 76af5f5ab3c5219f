/** A phone runs one copy of the app, so there is nothing to watch. */
export const watchOtherTabs = () => () => {};
