import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@rehal/domain/time';
import {
  assertApiError,
  attendLesson,
  bookLesson,
  signInAdministrator,
  TUTOR_PROFILE,
} from '../../support/marketplace.js';
import { startMarketplace, startWithLesson } from '../../support/marketplaceServer.js';

test("the dashboard's day is the tutor's own", async (t) => {
  const { server, tutor, student } = await startMarketplace(t, { tz: 'Asia/Karachi' });
  const lesson = await bookLesson(server, student, tutor, { startAt: '2027-03-01T18:30:00Z' });
  await bookLesson(server, student, tutor, { startAt: '2027-03-01T19:00:00Z' });
  const { body } = await tutor.api.get('/me/dashboard');
  assert.deepEqual(
    body.todayLessons.map(({ id }) => id),
    [lesson.id],
  );
});

test("the dashboard's next lesson can be on a later day", async (t) => {
  const { tutor, lesson } = await startWithLesson(t);
  const { body } = await tutor.api.get('/me/dashboard');
  assert.deepEqual([body.nextLesson.id, body.todayLessons], [lesson.id, []]);
});

test('after one attended and one refunded week of four', async (t) => {
  const { server, tutor, student, lesson } = await startWithLesson(t, {
    serverOptions: { settings: { platformFeePercent: 10 } },
    bookingFields: { startAt: '2027-03-12T08:00:00Z', weekCount: 4 },
  });
  await attendLesson(server, lesson);
  const [second, third] = (await student.api.get('/lessons?period=upcoming')).body.lessons;
  await student.api.post(`/lessons/${second.id}/cancel`);

  await t.test('earnings are split by month, after the platform fee', async () => {
    const sharedFields = { currency: 'USD', upcomingMinor: 720, paidOutMinor: 0 };
    assert.deepEqual((await tutor.api.get('/me/earnings')).body.months, [
      { ...sharedFields, month: '2027-04', earnedMinor: 0, refundedMinor: 0 },
      { ...sharedFields, month: '2027-03', earnedMinor: 720, refundedMinor: 800 },
    ]);
  });

  await t.test("the dashboard has this month's and the upcoming earnings", async () => {
    const { body } = await tutor.api.get('/me/dashboard');
    assert.deepEqual(body.earnings, [
      { currency: 'USD', earnedThisMonthMinor: 720, upcomingMinor: 1440 },
    ]);
  });

  await t.test('the student has a last and a next lesson', async () => {
    const [{ attendedLessonCount, lastLessonAt, nextLessonAt }] = (
      await tutor.api.get('/me/students')
    ).body.students;
    assert.deepEqual(
      [attendedLessonCount, lastLessonAt, nextLessonAt],
      [1, lesson.startAt, third.startAt],
    );
  });
});

test('the tutor earns from a late cancellation', async (t) => {
  const { server, tutor, student, lesson } = await startWithLesson(t);
  await server.setClock(addMinutes(lesson.startAt, -60));
  await student.api.post(`/lessons/${lesson.id}/cancel`);
  assert.equal((await tutor.api.get('/me/earnings')).body.totals[0].balanceMinor, 800);
});

test('earnings in different currencies are not added together', async (t) => {
  const { tutor } = await startWithLesson(t);
  await tutor.api.put('/me/tutor-profile').send({ ...TUTOR_PROFILE, currency: 'GBP' });
  const { totals } = (await tutor.api.get('/me/earnings')).body;
  assert.deepEqual(
    totals.map(({ currency, upcomingMinor }) => [currency, upcomingMinor]),
    [
      ['GBP', 0],
      ['USD', 800],
    ],
  );
});

test('after a payout of 500 from earnings of 800', async (t) => {
  const { server, lesson } = await startWithLesson(t);
  await attendLesson(server, lesson);
  const { api } = await signInAdministrator(server);
  const recordPayout = (amountMinor, reference) =>
    api
      .post(`/admin/tutors/${lesson.tutorId}/payouts`)
      .send({ amountMinor, currency: 'USD', reference });
  await recordPayout(500, 'Transfer 1').expect(201);

  await t.test('the tutor is payable with a balance of 300', async () => {
    const { body } = await api.get('/admin/tutors?status=payable');
    assert.deepEqual(body.tutors[0].balances, [{ currency: 'USD', balanceMinor: 300 }]);
  });

  await t.test('a payout above the balance is refused', async () => {
    await assertApiError(recordPayout(301, 'Transfer 2'), 409, 'payout_exceeds_balance');
  });

  await t.test('the same reference is refused', async () => {
    await assertApiError(recordPayout(100, 'Transfer 1'), 409, 'payout_already_recorded');
  });
});

test('searches students', async (t) => {
  const { server, tutor, student } = await startWithLesson(t, {
    bookingFields: { learnerLabel: 'Yūsuf' },
  });
  await bookLesson(server, student, tutor, { startAt: '2027-03-04T08:00:00Z' });

  for (const [search, expectedNames] of [
    [' YUS', ['Yūsuf']],
    ['noor', ['Yūsuf', 'Layla Noor']],
    ['maryam', []],
  ]) {
    await t.test(search, async () => {
      const { students } = (await tutor.api.get('/me/students').query({ search })).body;
      assert.deepEqual(
        students.map(({ name }) => name),
        expectedNames,
      );
    });
  }
});
