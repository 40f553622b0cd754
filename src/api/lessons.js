import { SECOND_MS } from '@rehal/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useInvalidatingMutation } from './useInvalidatingMutation';
import { usePagedQuery } from './usePagedQuery';

// The other participant and the server's jobs also change a lesson.
export const LESSON_POLL_INTERVAL_MS = 60 * SECOND_MS;
// A change to a lesson also changes its tutor's slots.
export const LESSON_QUERY_ROOTS = ['lessons', 'tutors'];

/** `filters` is `{ role, period, learnerId }`, each optional. */
export function useLessonsQuery(filters, options) {
  return usePagedQuery({
    queryKey: ['lessons', 'list', filters],
    path: '/lessons',
    query: filters,
    itemsKey: 'lessons',
    ...options,
  });
}

export function useLessonQuery(lessonId, options) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['lessons', 'detail', lessonId],
    queryFn: async () => (await api.get(`/lessons/${lessonId}`)).lesson,
    ...options,
  });
}

/** The slots to which the lesson can move. */
export function useLessonSlotsQuery(lessonId) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['lessons', 'slots', lessonId],
    queryFn: () => api.get(`/lessons/${lessonId}/slots`),
  });
}

export function useCancelLessonMutation(lessonId) {
  return useInvalidatingMutation(LESSON_QUERY_ROOTS, (api, expectedTerms) =>
    api.post(`/lessons/${lessonId}/cancel`, expectedTerms),
  );
}

export function useRescheduleLessonMutation(lessonId) {
  return useInvalidatingMutation(LESSON_QUERY_ROOTS, (api, startAt) =>
    api.post(`/lessons/${lessonId}/reschedule`, { startAt }),
  );
}
