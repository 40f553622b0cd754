import { SECOND_MS } from '@rehal/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { enqueueWrite, useWriteQueueStore } from '../store/writeQueue';

// Under "lessons", so that whatever changes a lesson also refreshes its report and the progress.
export const REPORTS_QUERY_KEY = ['lessons', 'reports'];
// A student often waits on the lesson's screen while the tutor writes the report.
const UNSENT_REPORT_POLL_INTERVAL_MS = 10 * SECOND_MS;

function getReportPath(lessonId) {
  return `/lessons/${lessonId}/report`;
}

function useReportResourceQuery(path, select, options) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...REPORTS_QUERY_KEY, path],
    queryFn: () => api.get(path),
    select,
    ...options,
  });
}

/** A report that is waiting in the write queue has its queued values and `isQueued`. */
export function useReportQuery(lessonId) {
  const path = getReportPath(lessonId);
  const write = useWriteQueueStore((state) => state.writes.findLast((item) => item.path === path));
  const selectReport = ({ report }) => ({
    ...report,
    ...write?.body,
    isQueued: write !== undefined,
  });
  return useReportResourceQuery(path, selectReport, {
    refetchInterval: ({ state }) =>
      state.data?.report.submittedAt === null && UNSENT_REPORT_POLL_INTERVAL_MS,
  });
}

/** Returns `queueReport(values)`. */
export function useReportWriter(lessonId) {
  const { identifiers } = useServices();
  return (body) =>
    enqueueWrite({
      id: identifiers.createId(),
      method: 'PUT',
      path: getReportPath(lessonId),
      body,
      staleQueryKeys: [['lessons']],
    });
}

/** `data` lists the tutor's lessons whose report is still to be written, latest first. */
export function useUnfinishedReportsQuery() {
  const writes = useWriteQueueStore((state) => state.writes);
  return useReportResourceQuery('/me/unfinished-reports', ({ lessons }) =>
    lessons.filter(({ id }) => !writes.some(({ path }) => path === getReportPath(id))),
  );
}

export function useLearnerSummaryQuery(learnerId) {
  return useReportResourceQuery(`/learners/${learnerId}/summary`, (reply) => reply.summary);
}

export function useProgressQuery(learnerId) {
  return useReportResourceQuery(`/learners/${learnerId}/progress`, (reply) => reply.progress);
}
