import { nanoid } from '@reduxjs/toolkit';

const KEY = 'fcc-device-id';

/** What the device is called among the participants until the user names it. */
export const DEVICE_KIND = 'Browser';

export function takeNewDeviceId() {
  const id = nanoid(10);
  localStorage.setItem(KEY, id);
  return id;
}

export const readDeviceId = () => localStorage.getItem(KEY) || takeNewDeviceId();

/** No backup brings a browser's id to another. */
export const mayBeRestored = () => false;
