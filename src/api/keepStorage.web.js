/** Asks the browser not to clear the app's data when it runs short of space. It may say no. */
export const askToKeepStorage = () => navigator.storage?.persist();
