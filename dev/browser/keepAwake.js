const lockPromisesByTag = new Map();

export const keepAwake = {
  async acquireWakeLock(tag) {
    // A hidden or headless page is refused the lock.
    lockPromisesByTag.set(
      tag,
      navigator.wakeLock.request().catch(() => null),
    );
  },
  releaseWakeLock: async (tag) => (await lockPromisesByTag.get(tag))?.release(),
};
