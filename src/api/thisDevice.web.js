import { nanoid } from '@reduxjs/toolkit';

const KEY = 'fcc-device-id';

/** What the device is called among the participants until the user names it. */
export const DEVICE_KIND = 'Browser';

export function readDeviceId() {
  if (!localStorage.getItem(KEY)) localStorage.setItem(KEY, nanoid(10));
  return localStorage.getItem(KEY);
}
