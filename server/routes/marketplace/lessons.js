import {
  cancellationSchema,
  lessonQuerySchema,
  ratingSchema,
  rescheduleSchema,
} from '@rehal/domain/schemas/bookings';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { parseInput } from '../../parseInput.js';
import { renderLessonCalendar } from '../../services/marketplace/calendar.js';
import { cancelLesson } from '../../services/marketplace/cancellations.js';
import { findParticipantLesson, listLessonPage } from '../../services/marketplace/lessons.js';
import { rateLesson } from '../../services/marketplace/ratings.js';
import { getRescheduleOptions, rescheduleLesson } from '../../services/marketplace/rescheduling.js';
import { serializeLesson, serializeLessons } from './serializeLesson.js';
import { serializeSlots } from './serializeTutor.js';

export function createLessonRouter(context) {
  const router = Router();

  router.get('/lessons', requireUser, async ({ user, query }, response) => {
    const filters = parseInput(lessonQuerySchema, query);
    const { lessons, nextCursor } = await listLessonPage(context, user.id, filters);
    response.json({ lessons: serializeLessons(lessons, user.id), nextCursor });
  });

  router.get('/lessons/:id', requireUser, async ({ user, params }, response) => {
    const lesson = await findParticipantLesson(context, user.id, params.id);
    response.json({ lesson: serializeLesson(lesson, user.id) });
  });

  router.post('/lessons/:id/cancel', requireUser, async ({ user, params, body }, response) => {
    const expectedTerms = parseInput(cancellationSchema, body);
    const lesson = await cancelLesson(context, user.id, params.id, expectedTerms);
    response.json({ lesson: serializeLesson(lesson, user.id) });
  });

  router.get('/lessons/:id/slots', requireUser, async ({ user, params }, response) => {
    const { tz, slots } = await getRescheduleOptions(context, user.id, params.id);
    response.json({ tz, slots: serializeSlots(slots) });
  });

  router.post('/lessons/:id/reschedule', requireUser, async ({ user, params, body }, response) => {
    const { startAt } = parseInput(rescheduleSchema, body);
    const lesson = await rescheduleLesson(context, user.id, params.id, startAt);
    response.json({ lesson: serializeLesson(lesson, user.id) });
  });

  router.post('/lessons/:id/rating', requireUser, async ({ user, params, body }, response) => {
    const lesson = await rateLesson(context, user.id, params.id, parseInput(ratingSchema, body));
    response.json({ lesson: serializeLesson(lesson, user.id) });
  });

  router.get('/lessons/:id/calendar.ics', requireUser, async ({ user, params }, response) => {
    const calendar = await renderLessonCalendar(context, user, params.id);
    response.attachment('rehal-lesson.ics').send(calendar);
  });

  return router;
}
