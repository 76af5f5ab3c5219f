// A browser has no say over the backlight.
export const dimBacklight = async () => false;
export const restoreBacklight = async () => {};
