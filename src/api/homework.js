import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { saveHomeworkList, savePracticeCorrections, useHomeworkStore } from '../store/homework';
import { getServerNowMs } from '../store/serverClock';
import { enqueueWrite, useWriteQueueStore } from '../store/writeQueue';
import { CORRECTIONS_QUERY_KEY } from './corrections';
import { LESSON_POLL_INTERVAL_MS } from './lessons';

// Under "lessons", so that sending a report or blocking someone also refreshes the homework.
const HOMEWORK_QUERY_KEY = ['lessons', 'homework'];

function getAssignmentKey(assignmentId) {
  return [...HOMEWORK_QUERY_KEY, 'assignment', assignmentId];
}

function getCompletionPath(assignment) {
  return `/assignments/${assignment.id}/completion`;
}

/** Returns a function that applies an assignment's queued completion to it. */
function useQueuedCompletion() {
  const writes = useWriteQueueStore((state) => state.writes);
  return (assignment) => {
    const write = writes.findLast(({ path }) => path === getCompletionPath(assignment));
    return write ? { ...assignment, completedAt: write.completedAt } : assignment;
  };
}

function useHomeworkListQuery(path, options) {
  const { api } = useServices();
  const applyQueuedCompletion = useQueuedCompletion();
  return useQuery({
    queryKey: [...HOMEWORK_QUERY_KEY, path],
    queryFn: () => api.get(path),
    select: ({ homework }) => homework.map(applyQueuedCompletion),
    refetchInterval: LESSON_POLL_INTERVAL_MS,
    ...options,
  });
}

/** Starts from the list that is saved on the phone, so that it survives a restart while offline. */
export function useLearnerHomeworkQuery(learnerId) {
  const query = useHomeworkListQuery(`/learners/${learnerId}/homework`, {
    initialData: () => ({
      homework: useHomeworkStore.getState().listsByLearnerId[learnerId] ?? [],
    }),
    initialDataUpdatedAt: 0,
  });
  useEffect(() => saveHomeworkList(learnerId, query.data), [learnerId, query.data]);
  return query;
}

/** The newest page of the learner's open corrections, which is saved like the homework list. */
export function usePracticeCorrectionsQuery(learnerId) {
  const { api } = useServices();
  const query = useQuery({
    queryKey: [...CORRECTIONS_QUERY_KEY, 'practice', learnerId],
    queryFn: async () => (await api.get(`/learners/${learnerId}/corrections`)).corrections,
    initialData: () => useHomeworkStore.getState().correctionsByLearnerId[learnerId],
    initialDataUpdatedAt: 0,
  });
  useEffect(() => {
    if (query.data) savePracticeCorrections(learnerId, query.data);
  }, [learnerId, query.data]);
  return query;
}

export function usePreviousHomeworkQuery(lessonId) {
  return useHomeworkListQuery(`/lessons/${lessonId}/previous-homework`);
}

export function useHomeworkToReviewQuery() {
  return useHomeworkListQuery('/me/homework-to-review');
}

export function useAssignmentQuery(assignmentId) {
  const { api } = useServices();
  return useQuery({
    queryKey: getAssignmentKey(assignmentId),
    queryFn: async () => (await api.get(`/assignments/${assignmentId}`)).assignment,
    select: useQueuedCompletion(),
    refetchInterval: LESSON_POLL_INTERVAL_MS,
  });
}

/** Returns `cacheAssignment(assignment)`, which lets a listed assignment open without a connection. */
export function useAssignmentCache() {
  const queryClient = useQueryClient();
  // `updatedAt: 0` marks the copy as stale, so that it is refetched when there is a connection.
  return (assignment) =>
    queryClient.setQueryData(getAssignmentKey(assignment.id), assignment, { updatedAt: 0 });
}

/** Returns `queueCompletion(isCompleted)`. */
export function useCompletionWriter(assignment) {
  const { identifiers } = useServices();
  return (isCompleted) =>
    enqueueWrite({
      id: identifiers.createId(),
      method: 'PUT',
      path: getCompletionPath(assignment),
      body: { isCompleted },
      completedAt: isCompleted ? new Date(getServerNowMs()).toISOString() : null,
      staleQueryKeys: [['lessons']],
    });
}

export function useWeakPointsQuery(learnerId) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...CORRECTIONS_QUERY_KEY, 'weakPoints', learnerId],
    queryFn: async () => (await api.get(`/learners/${learnerId}/weak-points`)).weakPoints,
  });
}
