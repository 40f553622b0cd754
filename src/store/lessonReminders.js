import { createAccountStore } from './persistence';

// Saved, so that the background task can reschedule without a request to the server.
export const useLessonRemindersStore = createAccountStore('lessonReminders', { lessons: [] });

/** Replaces the account's upcoming lessons, each `{ lessonId, startAt, otherPersonName }`. */
export function setLessonReminders(lessons) {
  const storedLessons = useLessonRemindersStore.getState().lessons;
  if (JSON.stringify(lessons) === JSON.stringify(storedLessons)) return;
  useLessonRemindersStore.setState({ lessons });
}
