import { addMinutes, getEpochMs, MINUTE_MS } from '../time.js';

const TUTOR_GRACE_MINUTES = 5;

/** Returns "attended", "student_absent" or "missed". `tutorFirstJoinedAt` can be null. */
export function determineOutcome({
  startAt,
  durationMin,
  tutorFirstJoinedAt,
  tutorPresentMs,
  studentPresentMs,
  mediaConnectedMs,
  hasStudentAgreedToEnd,
}) {
  const halfDurationMs = (durationMin * MINUTE_MS) / 2;
  if (hasStudentAgreedToEnd || mediaConnectedMs >= halfDurationMs) return 'attended';

  const wasTutorPresent =
    Boolean(tutorFirstJoinedAt) &&
    getEpochMs(tutorFirstJoinedAt) <= addMinutes(startAt, TUTOR_GRACE_MINUTES) &&
    tutorPresentMs >= halfDurationMs;
  return wasTutorPresent && studentPresentMs < halfDurationMs ? 'student_absent' : 'missed';
}
