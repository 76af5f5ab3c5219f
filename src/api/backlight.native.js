import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { DIMMED_SHARE } from '../domain/hub/hub';
import { createQueue } from '../utils/async';

// In order, so that a restore that is asked for while dimming is under way comes after it.
const enqueue = createQueue();
let earlierLevel = null;

/** Resolves with whether the backlight is dimmed. Where its level cannot be trusted, it is not. */
export const dimBacklight = () =>
  enqueue(async () => {
    if ((await Brightness.getSystemBrightnessModeAsync()) === Brightness.BrightnessMode.AUTOMATIC)
      return false;
    const level = earlierLevel ?? (await Brightness.getBrightnessAsync());
    // Some Android phones use a larger scale than the library assumes.
    if (level > 1) return false;
    earlierLevel = level;
    await Brightness.setBrightnessAsync(level * DIMMED_SHARE);
    return true;
  });

export const restoreBacklight = () =>
  enqueue(async () => {
    if (earlierLevel === null) return;
    // On Android, setting the old level would keep overriding the system's.
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(earlierLevel);
    earlierLevel = null;
  });
