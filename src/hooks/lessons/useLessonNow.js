import { SECOND_MS } from '@rehal/domain/time';
import { useServerNow } from '../useNow';

const UPDATE_INTERVAL_MS = 5 * SECOND_MS;

/** The server's time, for deciding which actions a lesson offers. */
export function useLessonNow() {
  return useServerNow(UPDATE_INTERVAL_MS);
}
