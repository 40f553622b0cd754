import { UNPAID_STATES } from '@rehal/domain/marketplace/lessons';
import { queueNotices } from '../notices/outbox.js';
import { formatUserName } from '../notices/renderNotice.js';

/** The values that every text about `lesson` can use, from the point of view of `recipient`. */
export function getLessonTextValues({ tutor, student, learner, startAt, durationMin }, recipient) {
  return {
    otherName: formatUserName(recipient.id === tutor.id ? student : tutor, recipient),
    learnerName: learner.label ?? formatUserName(student, recipient),
    startAt,
    durationMin,
  };
}

/** The tutor is not told about a lesson that was never confirmed. */
export function notifyParticipants(context, lesson, { kind, values }, transaction) {
  const { student, tutor } = lesson;
  const recipients = UNPAID_STATES.includes(lesson.state) ? [student] : [student, tutor];
  const notices = recipients.map((recipient) => ({
    recipient,
    namespace: 'marketplace',
    kind,
    values: { ...getLessonTextValues(lesson, recipient), ...values },
    data: { lessonId: lesson.id },
  }));
  return queueNotices(context, notices, transaction);
}
