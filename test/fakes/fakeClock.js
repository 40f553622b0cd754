/** Stands still until it is set. */
export function createFakeClock(initialInstant) {
  let now = initialInstant;
  return {
    getNow: () => new Date(now),
    setNow(instant) {
      now = instant;
    },
  };
}
