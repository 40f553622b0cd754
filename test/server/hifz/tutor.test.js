import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDayNumber } from '@rehal/domain/hifz/days';
import { DEFAULT_PLAN } from '@rehal/domain/hifz/plan';
import { encodeVerseState, getLearnerKey } from '@rehal/domain/hifz/records';
import { createPriorState } from '@rehal/domain/hifz/scheduling';
import { HIFZ_ROUTER_FACTORIES } from '../../../server/routes/hifz/index.js';
import { testAccessTable } from '../../support/accessTable.js';
import { addCorrection, createStartingLesson } from '../../support/calls.js';
import { parseRange } from '../../support/hifzLearner.js';
import { bookLesson, createTutor, signInAdministrator } from '../../support/marketplace.js';
import { postSync } from '../../support/syncDevice.js';
import { startTestServer } from '../../support/testServer.js';

const RANGE = parseRange('114:1-114:6');
const FORGOTTEN_WORD = { lessonId: null, wordKey: '113:2:4', category: 'memorization' };

async function createFixture(testContext) {
  const fixture = await createStartingLesson(await startTestServer(testContext));
  const path = `/learners/${fixture.lesson.learnerId}/hifz`;
  return {
    ...fixture,
    postRange: (range) => fixture.tutor.api.post(`${path}/confirmations`).send({ range }),
    getProgress: async () => (await fixture.tutor.api.get(path).expect(200)).body.progress,
    getFeedback: async () => (await fixture.student.api.get(`${path}/feedback`).expect(200)).body,
  };
}

/** Syncs a plan for juz 30 in which only 113:2 is known, and is not due for ten days. */
async function syncPlan(
  { server, student, lesson },
  learnerKey = getLearnerKey(lesson.learnerId, student.user.id),
) {
  const now = server.context.clock.getNow();
  const verseValue = encodeVerseState(createPriorState(getDayNumber(now, 'UTC') + 10));
  const changes = [
    {
      collection: 'hifzPlans',
      key: `${learnerKey}/plan`,
      value: { ...DEFAULT_PLAN, startDate: '2027-01-01' },
    },
    { collection: 'hifzVerses', key: `${learnerKey}/113/2`, value: verseValue },
  ].map((change) => ({ ...change, updatedAt: now.toISOString() }));
  assert.deepEqual((await postSync(student, { changes })).rejections, []);
  await server.advanceClock(1);
}

test("the tutor sees the learner's plan and today's new verses", async (t) => {
  const fixture = await createFixture(t);
  await syncPlan(fixture);
  const { knownCount, verseCount, streams } = await fixture.getProgress();
  assert.deepEqual([knownCount, verseCount], [1, 564]);
  assert.deepEqual(streams.new.pendingRanges, [parseRange('114:1-114:3')]);
});

test("the tutor does not see the plan of the account's other learner", async (t) => {
  const fixture = await createFixture(t);
  await syncPlan(fixture, crypto.randomUUID());
  assert.equal(await fixture.getProgress(), null);
});

test('a memorization correction makes its verse due today', async (t) => {
  const fixture = await createFixture(t);
  await syncPlan(fixture);
  await addCorrection(fixture.tutor, fixture.lesson, FORGOTTEN_WORD);
  const { streams } = await fixture.getProgress();
  assert.deepEqual(streams.older.pendingRanges, [parseRange('113:2')]);
});

test('removing the correction restores the schedule', async (t) => {
  const fixture = await createFixture(t);
  await syncPlan(fixture);
  const { id } = await addCorrection(fixture.tutor, fixture.lesson, FORGOTTEN_WORD);
  await fixture.tutor.api.delete(`/corrections/${id}`).expect(204);
  assert.deepEqual((await fixture.getProgress()).streams.older.pendingRanges, []);
});

test('a pronunciation correction is not Hifz feedback', async (t) => {
  const { tutor, lesson, getFeedback } = await createFixture(t);
  await addCorrection(tutor, lesson, { ...FORGOTTEN_WORD, category: 'makhraj' });
  assert.deepEqual((await getFeedback()).correctedAtByVerseKey, {});
});

test('a range confirmed twice reaches the student once', async (t) => {
  const { postRange, getFeedback } = await createFixture(t);
  await postRange(RANGE).expect(200);
  const { body } = await postRange(RANGE).expect(200);
  assert.deepEqual((await getFeedback()).confirmations, [{ ...body.confirmation, isOwn: false }]);
});

test('rejects a missing, reversed or nonexistent range', async (t) => {
  const { postRange } = await createFixture(t);
  for (const range of [undefined, parseRange('114:6-114:1'), parseRange('114:1-114:7')]) {
    await postRange(range).expect(400);
  }
});

test('a student cannot sync a confirmation', async (t) => {
  const { student, lesson } = await createFixture(t);
  const change = {
    collection: 'hifzConfirmations',
    key: 'self/114',
    value: RANGE,
    updatedAt: lesson.startAt,
  };
  const { rejections } = await postSync(student, { changes: [change] });
  assert.deepEqual(rejections, [{ index: 0, code: 'unknown_collection' }]);
});

test('Hifz routes follow the access table', async (t) => {
  const { server, tutor, student, lesson, postRange } = await createFixture(t);
  const blockedTutor = await createTutor(server);
  await bookLesson(server, student, blockedTutor);
  await student.api.post('/me/blocks').send({ userId: blockedTutor.user.id }).expect(200);
  const secondTutor = await createTutor(server);
  await bookLesson(server, student, secondTutor);
  const { body } = await postRange(RANGE).expect(200);
  const params = { id: lesson.learnerId, confirmationId: body.confirmation.id };

  await testAccessTable(t, {
    routers: HIFZ_ROUTER_FACTORIES.map((createRouter) => createRouter(server.context)),
    clients: {
      guest: server.guest,
      administrator: (await signInAdministrator(server)).api,
      unrelatedTutor: (await createTutor(server)).api,
      blockedTutor: blockedTutor.api,
      student: student.api,
      secondTutor: secondTutor.api,
      tutor: tutor.api,
    },
    rows: [
      { route: 'GET /learners/:id/hifz', expected: [401, 404, 404, 404, 200, 200, 200] },
      { route: 'GET /learners/:id/hifz/feedback', expected: [401, 404, 404, 404, 200, 200, 200] },
      {
        route: 'POST /learners/:id/hifz/confirmations',
        body: { range: RANGE },
        expected: [401, 404, 404, 404, 404, 200, 200],
      },
      {
        route: 'DELETE /learners/:id/hifz/confirmations/:confirmationId',
        expected: [401, 404, 404, 404, 404, 404, 204],
      },
    ].map((row) => ({ ...row, params })),
  });
});
