import { getLessonPrice, LESSON_DURATIONS } from './tutors.js';

/** Why students cannot book the tutor: "suspended", "paused" or "noHours". null when they can. */
export function findListingBlocker({ tutor, hasAvailability }) {
  if (tutor.isSuspended) return 'suspended';
  if (!tutor.active) return 'paused';
  return hasAvailability ? null : 'noHours';
}

/** `certificateStatus`, or "outdated" when the ijazah was edited after the approval. */
export function getVerificationStatus({ certificateStatus, ijazah, isIjazahVerified }) {
  const isOutdated = certificateStatus === 'approved' && ijazah !== '' && !isIjazahVerified;
  return isOutdated ? 'outdated' : certificateStatus;
}

export function isPayoutAccountMissing(tutor) {
  const hasPaidRate = LESSON_DURATIONS.some(
    (durationMin) => getLessonPrice(tutor, { durationMin }) > 0,
  );
  return hasPaidRate && !tutor.payoutAccountId;
}
