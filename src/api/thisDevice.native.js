import { nanoid } from '@reduxjs/toolkit';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const APPLE_KIND = Platform.isPad ? 'iPad' : 'iPhone';

/** What the device is called among the participants until the user names it. */
export const DEVICE_KIND = Platform.OS === 'ios' ? APPLE_KIND : 'Android device';

/** The id lives in the cache, which backups leave out, so a restored device takes a new one. */
export function readDeviceId() {
  const file = new File(Paths.cache, 'device-id');
  if (!file.exists || file.size === 0) file.write(nanoid(10));
  return file.textSync();
}
