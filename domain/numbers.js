/** Limits `value` to the range `min` to `max`. Returns `min` when `max` is below it. */
export function clampNumber(value, min, max) {
  return Math.max(min, Math.min(value, max));
}

export function sumNumbers(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}
