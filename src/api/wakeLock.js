import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createQueue } from '../utils/async';

const TAG = 'wall-hub';

const enqueue = createQueue();
let isHeld = false;

/** Keeps the screen on, or lets it sleep again. */
export const keepScreenOn = (shouldHold) =>
  enqueue(async () => {
    if (shouldHold === isHeld) return;
    isHeld = false;
    await (shouldHold ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG));
    isHeld = shouldHold;
  });
