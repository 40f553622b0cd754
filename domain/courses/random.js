// The constants of the Park–Miller generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** The same non-negative integer `seed` gives the same sequence of picks. */
export function createRandomPicker(seed) {
  let state = (seed % (MODULUS - 1)) + 1;

  function pickIndex(length) {
    state = (state * MULTIPLIER) % MODULUS;
    return state % length;
  }

  /** Up to `count` distinct items, in random order. */
  function pickItems(items, count = items.length) {
    const remaining = [...items];
    const length = Math.min(count, items.length);
    return Array.from({ length }, () => remaining.splice(pickIndex(remaining.length), 1)[0]);
  }

  return { pickItems, pickItem: (items) => items[pickIndex(items.length)] };
}
