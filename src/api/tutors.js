import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useUserStore } from '../store/session';
import { usePagedQuery } from './usePagedQuery';

export function useTutorsQuery(searchQuery) {
  return usePagedQuery({
    queryKey: ['tutors', 'list', searchQuery],
    path: '/tutors',
    query: searchQuery,
    itemsKey: 'tutors',
    placeholderData: keepPreviousData,
  });
}

export function useTutorQuery(tutorId) {
  const { api } = useServices();
  // `tutor.viewer` depends on the account, and the screen stays mounted while a guest signs in.
  const viewerId = useUserStore((state) => state.user?.id);
  return useQuery({
    queryKey: ['tutors', 'detail', tutorId, viewerId],
    queryFn: async () => (await api.get(`/tutors/${tutorId}`)).tutor,
  });
}

/** `slotQuery` is `{ durationMin, learnerId, includeLaterWeeks }`. */
export function useTutorSlotsQuery(tutorId, slotQuery) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['tutors', 'slots', tutorId, slotQuery],
    queryFn: () => api.get(`/tutors/${tutorId}/slots`, slotQuery),
    placeholderData: keepPreviousData,
  });
}

export function useTutorReviewsQuery(tutorId) {
  return usePagedQuery({
    queryKey: ['tutors', 'reviews', tutorId],
    path: `/tutors/${tutorId}/reviews`,
    itemsKey: 'reviews',
  });
}
