// The id is kept twice: among the documents, which survive a cleared cache, and in the cache,
// which backups leave out.
import { nanoid } from '@reduxjs/toolkit';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const APPLE_KIND = Platform.isPad ? 'iPad' : 'iPhone';

/** What the device is called among the participants until the user names it. */
export const DEVICE_KIND = Platform.OS === 'ios' ? APPLE_KIND : 'Android device';

const fileIn = (folder) => new File(folder, 'device-id');

const idIn = (folder) => (fileIn(folder).exists ? fileIn(folder).textSync() : '');

export function takeNewDeviceId() {
  const id = nanoid(10);
  for (const folder of [Paths.cache, Paths.document]) fileIn(folder).write(id);
  return id;
}

export function readDeviceId() {
  const id = idIn(Paths.cache) || idIn(Paths.document) || takeNewDeviceId();
  if (idIn(Paths.document) !== id) fileIn(Paths.document).write(id);
  return id;
}

/** True after a cleared cache too, which a device cannot tell from being restored from a backup. */
export const mayBeRestored = () => !idIn(Paths.cache);
