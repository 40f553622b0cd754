import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ALWAYS_AVAILABLE,
  assertApiError,
  getStartAfterHours,
  requestBooking,
  TUTOR_PROFILE,
} from '../../support/marketplace.js';
import { startMarketplace, startWithLesson } from '../../support/marketplaceServer.js';

test('publishing a profile adds the tutor role', async (t) => {
  const { tutor } = await startMarketplace(t);
  assert.deepEqual((await tutor.api.get('/me')).body.user.role, ['student', 'tutor']);
});

test('a tutor cannot set the verification or the rating', async (t) => {
  const { tutor } = await startMarketplace(t, { isVerified: false });
  const { body } = await tutor.api
    .put('/me/tutor-profile')
    .send({ ...TUTOR_PROFILE, isVerified: true, ratingAvg: 5 });
  assert.deepEqual([body.tutor.isVerified, body.tutor.ratingAvg], [false, null]);
});

test('an omitted optional field keeps its value', async (t) => {
  const { tutor } = await startMarketplace(t, { profile: { payoutAccountId: 'GB00 1234' } });
  const { body } = await tutor.api.put('/me/tutor-profile').send(TUTOR_PROFILE);
  assert.equal(body.tutor.payoutAccountId, 'GB00 1234');
});

test('the public profile has neither the payout account nor the email address', async (t) => {
  const { server, tutor } = await startMarketplace(t, {
    profile: { payoutAccountId: 'GB00 1234' },
  });
  assert.doesNotMatch(
    (await server.guest.get(`/tutors/${tutor.user.id}`).expect(200)).text,
    /GB00|@/,
  );
});

test('names each invalid field of a profile', async (t) => {
  const { tutor } = await startMarketplace(t);
  const changes = { bio: 'x'.repeat(1001), rate30Minor: -1, languages: [] };
  const { body } = await tutor.api
    .put('/me/tutor-profile')
    .send({ ...TUTOR_PROFILE, ...changes })
    .expect(400);
  assert.deepEqual(Object.keys(body.error.fields).sort(), ['bio', 'languages', 'rate30Minor']);
});

test('a renamed tutor is found by the new name', async (t) => {
  const { server, tutor } = await startMarketplace(t);
  await tutor.api.patch('/me').send({ displayName: 'Umm Salma' });
  assert.equal((await server.guest.get('/tutors?search=salma')).body.totalCount, 1);
});

test('a paused tutor', async (t) => {
  const { server, tutor, student } = await startWithLesson(t);
  await tutor.api.put('/me/tutor-profile').send({ ...TUTOR_PROFILE, active: false });

  await t.test('is not listed', async () => {
    assert.deepEqual((await server.guest.get('/tutors')).body.tutors, []);
  });

  await t.test('is visible to an existing student only', async () => {
    await server.guest.get(`/tutors/${tutor.user.id}`).expect(404);
    await student.api.get(`/tutors/${tutor.user.id}`).expect(200);
  });

  await t.test('cannot be booked', async () => {
    const request = requestBooking(server, student, tutor, {
      startAt: getStartAfterHours(server, 5),
    });
    await assertApiError(request, 409, 'tutor_unavailable');
  });
});

test('the profile tells a viewer about the trial and the lesson limit', async (t) => {
  const { tutor, student } = await startWithLesson(t, {
    profile: { offersTrial: true },
    bookingFields: { isTrial: true },
  });
  const { body } = await student.api.get(`/tutors/${tutor.user.id}`);
  assert.deepEqual(body.tutor.viewer, {
    isTrialAvailable: false,
    isBlocked: false,
    remainingLessonCount: 4,
  });
});

test('new hours list the lessons outside them, which stay booked', async (t) => {
  const { tutor, lesson } = await startWithLesson(t, { bookingFields: { weekCount: 2 } });
  const { body } = await tutor.api
    .put('/me/availability')
    .send({ ...ALWAYS_AVAILABLE, blockedDates: ['2027-03-03'] });
  assert.deepEqual(
    body.affectedLessons.map(({ id, state }) => [id, state]),
    [[lesson.id, 'booked']],
  );
});

test('new hours do not list a lesson that was already outside the old ones', async (t) => {
  const { tutor } = await startWithLesson(t);
  const schedule = { ...ALWAYS_AVAILABLE, blockedDates: ['2027-03-03'] };
  await tutor.api.put('/me/availability').send(schedule);
  const { body } = await tutor.api.put('/me/availability').send({ ...schedule, bufferMinutes: 5 });
  assert.deepEqual(body.affectedLessons, []);
});

test('a new day off lists a lesson that was already outside the hours', async (t) => {
  const { tutor, lesson } = await startWithLesson(t);
  const schedule = { ...ALWAYS_AVAILABLE, rules: [] };
  await tutor.api.put('/me/availability').send(schedule).expect(200);
  const { body } = await tutor.api
    .put('/me/availability')
    .send({ ...schedule, blockedDates: ['2027-03-03'] });
  assert.deepEqual(
    body.affectedLessons.map(({ id }) => id),
    [lesson.id],
  );
});

test('refuses a rule that is empty or malformed', async (t) => {
  const { tutor } = await startMarketplace(t);
  for (const rule of [
    { weekday: 1, startMin: 60, endMin: 60 },
    { weekday: 7, startMin: 0, endMin: 60 },
    null,
  ]) {
    await assertApiError(
      tutor.api.put('/me/availability').send({ tz: 'UTC', rules: [rule] }),
      400,
      'invalid_input',
    );
  }
});

test('changing the gender removes the verification', async (t) => {
  const { tutor } = await startMarketplace(t);
  const { body } = await tutor.api
    .put('/me/tutor-profile')
    .send({ ...TUTOR_PROFILE, gender: 'male' });
  assert.equal(body.tutor.isVerified, false);
});

for (const [displayName, isVerified] of [
  ['Khalid Omar', false],
  ['Fatima ZAHRA', true],
]) {
  test(`renaming Fatima Zahra to ${displayName} sets isVerified to ${isVerified}`, async (t) => {
    const { tutor } = await startMarketplace(t);
    await tutor.api.patch('/me').send({ displayName }).expect(200);
    assert.equal((await tutor.api.get('/me/tutor-profile')).body.tutor.isVerified, isVerified);
  });
}
