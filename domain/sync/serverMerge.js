import { mergeRecordValues } from './mergeValues.js';
import { findCollection } from './registry.js';

const MAX_CLAMPED_FINGERPRINT_COUNT = 20;

function isChangeAccepted(stored, change) {
  const { isDeletionFinal, isWriteOnce } = findCollection(change.collection);
  if (isWriteOnce) return stored.value === null;
  if (isDeletionFinal) {
    if (stored.value === null) return false;
    if (change.value === null) return true;
  }
  const isReplay = stored.clampedFingerprints.includes(change.fingerprint);
  return change.updatedAt > stored.updatedAt && !isReplay;
}

/**
 * A time in the future is clamped to `nowMs`. A replay of that change would be clamped to a later
 * time and overwrite the writes made in between, so the record keeps the change's `fingerprint`.
 */
function createRecord(stored, change, nowMs) {
  const { fingerprint, ...record } = change;
  const maxUpdatedAt = Math.max(nowMs, (stored?.updatedAt ?? 0) + 1);
  const fingerprints = stored?.clampedFingerprints ?? [];
  if (change.updatedAt <= maxUpdatedAt) return { ...record, clampedFingerprints: fingerprints };
  const clampedFingerprints = [...fingerprints, fingerprint].slice(-MAX_CLAMPED_FINGERPRINT_COUNT);
  return { ...record, updatedAt: maxUpdatedAt, clampedFingerprints };
}

/** Last write wins. Returns the record to keep, which is `stored` itself when nothing changes. */
export function mergeChange(stored, change, nowMs) {
  if (stored && !isChangeAccepted(stored, change)) {
    return mergeRecordValues(change.collection, stored, change);
  }
  return mergeRecordValues(change.collection, createRecord(stored, change, nowMs), stored);
}
