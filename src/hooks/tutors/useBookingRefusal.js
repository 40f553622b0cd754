import { useUser } from '../useSession';

/** Returns the error code with which any booking of `tutor` would be refused, or null. */
export function useBookingRefusal({ id, active, viewer }) {
  if (id === useUser()?.id) return 'own_profile';
  if (viewer.isBlocked) return 'blocked';
  if (!active) return 'tutor_unavailable';
  return viewer.remainingLessonCount === 0 ? 'too_many_lessons' : null;
}
