import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// The screen stays on while any `tag` holds a lock.
export const keepAwake = {
  acquireWakeLock: (tag) => activateKeepAwakeAsync(tag),
  releaseWakeLock: (tag) => deactivateKeepAwake(tag),
};
