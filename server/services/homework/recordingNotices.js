import { getLessonTextValues } from '../marketplace/lessonNotices.js';
import { queueNotices } from '../notices/outbox.js';

export function queueRecordingNotice(
  context,
  { kind, recipient, lesson, recordingId },
  transaction,
) {
  const values = getLessonTextValues(lesson, recipient);
  const notice = { recipient, namespace: 'homework', kind, values, data: { recordingId } };
  return queueNotices(context, [notice], transaction);
}
