import { MAX_REMINDER_COUNT } from '@rehal/domain/reminders';
import { useEffect, useEffectEvent } from 'react';
import { useDeviceTokenRegistration } from '../../api/deviceToken';
import { useLearnersQuery } from '../../api/learners';
import { LESSON_POLL_INTERVAL_MS, useLessonsQuery } from '../../api/lessons';
import { useLearnTabStore } from '../../store/learnTab';
import { setLessonReminders } from '../../store/lessonReminders';
import { selectLearner, useSelectedLearnerStore } from '../../store/selectedLearner';
import { useNotificationPermission } from '../reminders/useNotificationPermission';
import { useIsSignedIn } from '../useSession';
import { useLessonLabels } from './useLessonLabels';

/** Loads pages until there are more lessons than the phone can hold reminders for. */
function useUpcomingLessonData(isSignedIn) {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useLessonsQuery(
    { period: 'upcoming' },
    { enabled: isSignedIn, refetchInterval: LESSON_POLL_INTERVAL_MS },
  );
  const needsNextPage = isSignedIn && hasNextPage && data.items.length < MAX_REMINDER_COUNT;
  useEffect(() => {
    if (needsNextPage && !isFetching && !isError) fetchNextPage();
  }, [needsNextPage, isFetching, isError, fetchNextPage]);
  return data;
}

function useLessonReminderSync(isSignedIn) {
  const { getOtherPerson } = useLessonLabels();
  const data = useUpcomingLessonData(isSignedIn);
  const storeReminders = useEffectEvent((lessons) => {
    const reminders = lessons
      .filter(({ state }) => state === 'booked')
      .map((lesson) => ({
        lessonId: lesson.id,
        startAt: lesson.startAt,
        otherPersonName: getOtherPerson(lesson).name,
      }));
    setLessonReminders(reminders);
  });
  useEffect(() => {
    if (data) storeReminders(data.items);
  }, [data]);
}

/** Saves the account's learners, and applies a rename or a removal to the selected one. */
function useLearnerSync(isSignedIn) {
  const { data: learners } = useLearnersQuery({ enabled: isSignedIn });
  useEffect(() => {
    if (!learners) return;
    useLearnTabStore.setState({ learners });
    const { learner } = useSelectedLearnerStore.getState();
    if (learner) selectLearner(learners.find(({ id }) => id === learner.id) ?? null);
  }, [learners]);
}

export function useLessonEffects() {
  const isSignedIn = useIsSignedIn();
  const { isGranted } = useNotificationPermission();
  useLessonReminderSync(isSignedIn);
  useLearnerSync(isSignedIn);
  useDeviceTokenRegistration(isSignedIn && isGranted);
}
