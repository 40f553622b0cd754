import { nameSearchSchema } from '@rehal/domain/schemas/tutors';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { parseInput } from '../../parseInput.js';
import { getDashboard } from '../../services/marketplace/dashboard.js';
import { getEarnings } from '../../services/marketplace/earnings.js';
import { findStudent, searchStudents } from '../../services/marketplace/students.js';
import {
  serializeLearner,
  serializeLesson,
  serializeLessons,
  serializePerson,
} from './serializeLesson.js';
import { serializePrivateTutor } from './serializeTutor.js';

function serializeStudent({ learner, ...history }) {
  return {
    learner: serializeLearner(learner),
    name: learner.label ?? learner.user.displayName,
    account: serializePerson(learner.user),
    ...history,
  };
}

export function createTeachingRouter(context) {
  const router = Router();

  router.get('/me/dashboard', requireUser, async ({ user }, response) => {
    const { profile, nextLesson, todayLessons, ...summary } = await getDashboard(context, user);
    response.json({
      ...summary,
      tutor: serializePrivateTutor(profile),
      nextLesson: nextLesson && serializeLesson(nextLesson, user.id),
      todayLessons: serializeLessons(todayLessons, user.id),
    });
  });

  router.get('/me/students', requireUser, async ({ user, query }, response) => {
    const page = await searchStudents(context, user.id, parseInput(nameSearchSchema, query));
    response.json({ ...page, students: page.students.map(serializeStudent) });
  });

  router.get('/me/students/:learnerId', requireUser, async ({ user, params }, response) => {
    const student = await findStudent(context, user.id, params.learnerId);
    response.json({ student: serializeStudent(student) });
  });

  router.get('/me/earnings', requireUser, async ({ user }, response) => {
    response.json(await getEarnings(context, user.id));
  });

  router.get('/platform-fee', (request, response) => {
    response.json({ platformFeePercent: context.settings.platformFeePercent });
  });

  return router;
}
