/** A phone runs one copy of the app, so storage is always its own. */
export const claimStorage = ({ onGranted }) => onGranted();
