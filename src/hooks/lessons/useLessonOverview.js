import { canRateLesson, CONFIRMED_STATES } from '@rehal/domain/marketplace/lessons';
import { LESSON_POLL_INTERVAL_MS, useLessonsQuery } from '../../api/lessons';
import { useSelectedLearnerStore } from '../../store/selectedLearner';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

function usePeriodQuery(period) {
  const query = useLessonsQuery(
    { role: 'student', period },
    { refetchInterval: LESSON_POLL_INTERVAL_MS },
  );
  useRefetchOnFocus(query.refetch);
  return query;
}

function isFirstOfBooking(lesson, index, lessons) {
  return lessons.findIndex(({ bookingId }) => bookingId === lesson.bookingId) === index;
}

/**
 * The selected learner's lessons. The account holder sees every learner's, and an unpaid booking is
 * listed whoever is selected, because its hold is about to end.
 */
export function useLessonOverview() {
  const learner = useSelectedLearnerStore((state) => state.learner);
  const upcomingQuery = usePeriodQuery('upcoming');
  const pastQuery = usePeriodQuery('past');
  const upcomingLessons = upcomingQuery.data?.items ?? [];
  const isVisible = (lesson) => !learner || lesson.learnerId === learner.id;
  const lastLesson = pastQuery.data?.items.find(
    (lesson) => isVisible(lesson) && lesson.outcome === 'attended',
  );
  return {
    upcomingQuery,
    confirmedLessons: upcomingLessons.filter(
      (lesson) => isVisible(lesson) && CONFIRMED_STATES.includes(lesson.state),
    ),
    unpaidLessons: upcomingLessons
      .filter(({ state }) => state === 'pending_payment')
      .filter(isFirstOfBooking),
    unratedLesson: lastLesson && canRateLesson(lastLesson, 'student') ? lastLesson : null,
  };
}
