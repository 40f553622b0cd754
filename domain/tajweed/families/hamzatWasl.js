/** Hamzat al-wasl has a vowel only at the start of the reading. */
export function findHamzatWaslRule({ id, vowel }) {
  if (id !== 'wasl') return null;
  return { ruleId: 'hamzat_wasl', cause: vowel ? `start_${vowel}` : 'joined' };
}
