import { addMinutes } from '@rehal/domain/time';
import { insertLessons } from '../../dev/seed/marketplace/insertLessons.js';
import { findOwnLearner } from '../../server/services/marketplace/learners.js';
import { test } from '../support/bookingSteps.js';
import { expect } from '../support/browserFixtures.js';
import { getButton } from '../support/pageControls.js';

const LESSON_COUNT = 25;
const LESSON_INTERVAL_MINUTES = 360;

test.beforeEach(async ({ server: { context }, tutor, student }) => {
  const profile = await context.database.models.TutorProfile.findByPk(tutor.user.id);
  const learner = await findOwnLearner(context, student.user.id, student.user.id);
  const plans = Array.from({ length: LESSON_COUNT }, (_, index) => ({
    profile,
    learner,
    startAt: addMinutes(context.clock.getNow(), (index + 1) * LESSON_INTERVAL_MINUTES),
    durationMin: 30,
  }));
  await context.database.runTransaction((transaction) =>
    insertLessons(context, plans, transaction),
  );
});

test("scrolling loads the second page of a tutor's week", async ({ openPhone, tutor }) => {
  const page = await openPhone('/lessons?role=tutor', { email: tutor.user.email });
  const lessonRows = getButton(page, /Layla Noor/);
  await expect(async () => {
    await lessonRows.last().scrollIntoViewIfNeeded();
    expect(await lessonRows.count()).toBe(LESSON_COUNT);
  }).toPass();
});
