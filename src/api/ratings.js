import { useQueuedPosts } from './useQueuedPosts';

/** `review` is the lesson's `{ rating, comment }`, also while it is unsent, or undefined. */
export function useLessonReview(lesson) {
  const { queuedPosts, enqueuePost } = useQueuedPosts(`/lessons/${lesson.id}/rating`, [
    ['lessons'],
    ['tutors'],
  ]);
  const review = lesson.rating
    ? { rating: lesson.rating, comment: lesson.ratingComment }
    : queuedPosts[0]?.body;
  return { review, submitReview: enqueuePost };
}
