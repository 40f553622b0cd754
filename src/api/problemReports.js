import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useInvalidatingMutation } from './useInvalidatingMutation';

export function useLessonProblemReportsQuery(lessonId) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['lessons', 'problemReports', lessonId],
    queryFn: async () => (await api.get(`/lessons/${lessonId}/problem-reports`)).problemReports,
  });
}

export function useReportProblemMutation() {
  return useInvalidatingMutation(['lessons'], (api, report) =>
    api.post('/problem-reports', report),
  );
}
