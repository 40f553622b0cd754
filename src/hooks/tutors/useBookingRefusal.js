import { getErrorMessage } from '../../utils/errorMessages';
import { useUser } from '../useSession';

function findRefusalCode({ id, active, viewer }, userId) {
  if (id === userId) return 'own_profile';
  if (viewer.isBlocked) return 'blocked';
  if (!active) return 'tutor_unavailable';
  return viewer.remainingLessonCount === 0 ? 'too_many_lessons' : null;
}

/** Returns why the user cannot book any slot of `tutor`, or null. */
export function useBookingRefusal(tutor) {
  const code = findRefusalCode(tutor, useUser()?.id);
  return code && getErrorMessage({ code });
}
