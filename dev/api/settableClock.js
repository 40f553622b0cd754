/** Keeps running from the instant that it is set to. */
export function createSettableClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
  };
}
