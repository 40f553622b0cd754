import { CONFIRMED_STATES } from '@rehal/domain/marketplace/lessons';
import { addMinutes } from '@rehal/domain/time';
import createCalendar, { ICalEventStatus } from 'ical-generator';
import { renderNotice } from '../notices/renderNotice.js';
import { getLessonTextValues } from './lessonNotices.js';
import { findParticipantLesson } from './lessons.js';

function getEventStatus({ state }) {
  if (state === 'pending_payment') return ICalEventStatus.TENTATIVE;
  const isConfirmed = [...CONFIRMED_STATES, 'completed'].includes(state);
  return isConfirmed ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED;
}

/** The id is stable and the sequence grows, so importing a moved lesson replaces its old event. */
export async function renderLessonCalendar(context, user, lessonId) {
  const lesson = await findParticipantLesson(context, user.id, lessonId);
  const { subject, text } = renderNotice({
    recipient: user,
    namespace: 'marketplace',
    kind: 'calendarEvent',
    values: getLessonTextValues(lesson, user),
  });
  const event = {
    id: lesson.id,
    sequence: lesson.rescheduleCount,
    stamp: context.clock.getNow(),
    start: lesson.startAt,
    end: addMinutes(lesson.startAt, lesson.durationMin),
    status: getEventStatus(lesson),
    summary: subject,
    description: text,
  };
  return createCalendar({ prodId: '//Rehal//Lessons//EN', events: [event] }).toString();
}
