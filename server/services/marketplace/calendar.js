import { CONFIRMED_STATES } from '@rehal/domain/marketplace/lessons';
import { addMinutes } from '@rehal/domain/time';
import createCalendar, { ICalEventStatus } from 'ical-generator';
import { renderNotice } from '../notices/renderNotice.js';
import { getOwnBookingDetails } from './checkout.js';
import { getLessonTextValues } from './lessonNotices.js';
import { findParticipantLesson } from './lessons.js';

function getEventStatus({ state }) {
  if (state === 'pending_payment') return ICalEventStatus.TENTATIVE;
  const isConfirmed = [...CONFIRMED_STATES, 'completed'].includes(state);
  return isConfirmed ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED;
}

/** The id is stable and the sequence grows, so importing a moved lesson replaces its old event. */
function buildEvent({ clock }, user, lesson) {
  const { subject, text } = renderNotice({
    recipient: user,
    namespace: 'marketplace',
    kind: 'calendarEvent',
    values: getLessonTextValues(lesson, user),
  });
  return {
    id: lesson.id,
    sequence: lesson.rescheduleCount,
    stamp: clock.getNow(),
    start: lesson.startAt,
    end: addMinutes(lesson.startAt, lesson.durationMin),
    status: getEventStatus(lesson),
    summary: subject,
    description: text,
  };
}

function renderCalendar(context, user, lessons) {
  const events = lessons.map((lesson) => buildEvent(context, user, lesson));
  return createCalendar({ prodId: '//Rehal//Lessons//EN', events }).toString();
}

export async function renderLessonCalendar(context, user, lessonId) {
  return renderCalendar(context, user, [await findParticipantLesson(context, user.id, lessonId)]);
}

export async function renderBookingCalendar(context, user, bookingId) {
  const { lessons } = await getOwnBookingDetails(context, user.id, bookingId);
  return renderCalendar(context, user, lessons);
}
