import { findCollection } from './registry.js';

/** Returns `winner` itself, or a copy with what `collectionName` keeps of the record `loser`. */
export function mergeRecordValues(collectionName, winner, loser) {
  const { mergeValues } = findCollection(collectionName) ?? {};
  if (!mergeValues || !winner.value || !loser?.value) return winner;
  const value = mergeValues(winner.value, loser.value);
  return value === winner.value ? winner : { ...winner, value };
}
