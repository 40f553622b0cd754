import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TIME_OF_DAY_HOURS, TIMES_OF_DAY, WEEKDAYS } from '@rehal/domain/marketplace/timesOfDay';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import {
  createBooking,
  createStudent,
  createTutor,
  listTutorSlots,
} from '../../support/marketplace.js';
import { startMarketplace } from '../../support/marketplaceServer.js';
import { startTestServer } from '../../support/testServer.js';

const TUTORS = [
  {
    displayName: 'Āmina Hassan',
    availability: { tz: 'Africa/Cairo', rules: [{ weekday: 3, startMin: 1140, endMin: 1260 }] },
    profile: { specialities: ['tajweed', 'hifz'], offersTrial: true },
  },
  {
    displayName: 'Bilal Khan',
    isVerified: false,
    availability: { tz: 'Asia/Karachi', rules: [{ weekday: 3, startMin: 60, endMin: 180 }] },
    profile: { gender: 'male', languages: ['ur'], rate30Minor: 500 },
  },
  {
    displayName: 'ليلى أحمد',
    availability: { rules: [] },
    profile: { languages: ['fr'], currency: 'EUR', rate30Minor: 600 },
  },
];
const [AMINA, BILAL, LAYLA] = TUTORS.map(({ displayName }) => displayName);

test('filters and sorts tutors', async (t) => {
  const server = await startTestServer(t);
  const [amina] = await Promise.all(TUTORS.map((options) => createTutor(server, options)));
  await server.context.database.runTransaction((transaction) =>
    server.models.TutorProfile.update(
      { ratingAvg: 4 },
      { where: { userId: amina.user.id }, transaction },
    ),
  );

  for (const [query, expectedNames] of [
    [{}, [BILAL, AMINA, LAYLA]],
    [{ sort: 'rating', currency: 'USD' }, [AMINA, BILAL]],
    [{ sort: 'price', currency: 'USD' }, [BILAL, AMINA]],
    [{ search: ' HASSAN  amin' }, [AMINA]],
    [{ search: 'احمد' }, [LAYLA]],
    [{ language: 'ur,fr' }, [BILAL, LAYLA]],
    [{ speciality: 'tajweed,hifz' }, [AMINA]],
    [{ gender: 'male' }, [BILAL]],
    [{ verified: true }, [AMINA, LAYLA]],
    [{ offersTrial: true }, [AMINA]],
    [{ currency: 'USD', maxPriceMinor: 700 }, [BILAL]],
    [{ weekday: 2, timeOfDay: 'evening', tz: 'Europe/London' }, [BILAL]],
    [{ weekday: 3, tz: 'Europe/London' }, [AMINA]],
    [{ gender: 'female', language: 'ur' }, []],
  ]) {
    await t.test(JSON.stringify(query), async () => {
      const { body } = await server.guest.get('/tutors').query(query).expect(200);
      assert.deepEqual(
        body.tutors.map(({ displayName }) => displayName),
        expectedNames,
      );
      assert.equal(body.totalCount, expectedNames.length);
    });
  }
});

test('a price bound requires a currency', async (t) => {
  const server = await startTestServer(t);
  const { body } = await server.guest.get('/tutors?maxPriceMinor=700').expect(400);
  assert.deepEqual(body.error.fields, { currency: { code: 'required' } });
});

test('paging returns each tutor once', async (t) => {
  const server = await startTestServer(t);
  await Promise.all(Array.from({ length: 21 }, () => createTutor(server)));
  const { body: firstPage } = await server.guest.get('/tutors');
  const { body: lastPage } = await server.guest.get(`/tutors?cursor=${firstPage.nextCursor}`);
  assert.equal(new Set([...firstPage.tutors, ...lastPage.tutors].map(({ id }) => id)).size, 21);
  assert.equal(lastPage.nextCursor, null);
});

function matchesQuery(startAt, { weekday, timeOfDay, tz }) {
  const dateTime = DateTime.fromISO(startAt, { zone: tz });
  const { startHour, endHour } = TIME_OF_DAY_HOURS[timeOfDay];
  return (
    weekday.includes(dateTime.weekday % 7) && dateTime.hour >= startHour && dateTime.hour < endHour
  );
}

test('nextSlotAt is the first listed slot that matches, for any schedule and booking', async (t) => {
  const { server, tutor } = await startMarketplace(t, { profile: { rate30Minor: 0 } });
  const tz = fc.constantFrom('Europe/London', 'America/New_York', 'Asia/Kathmandu');
  const rule = fc
    .record({ weekday: fc.nat(6), startMin: fc.nat(1439), endMin: fc.nat(1440) })
    .filter(({ startMin, endMin }) => startMin !== endMin);
  const scenario = fc.record({
    availability: fc.record({
      tz,
      rules: fc.array(rule, { minLength: 3 }),
      bufferMinutes: fc.nat(40),
      minNoticeMinutes: fc.nat(600),
    }),
    query: fc.record({
      tz,
      weekday: fc.subarray(WEEKDAYS, { minLength: 4 }),
      timeOfDay: fc.constantFrom(...TIMES_OF_DAY),
    }),
    slotIndex: fc.nat(4),
    elapsedMinutes: fc.nat(1600),
  });

  async function checkScenario({ availability, query, slotIndex, elapsedMinutes }) {
    const listMatches = async () =>
      (await listTutorSlots(server, tutor)).filter((startAt) => matchesQuery(startAt, query));
    await tutor.api.put('/me/availability').send(availability).expect(200);
    const startAt = (await listMatches())[slotIndex];
    if (startAt) await createBooking(server, await createStudent(server), tutor, { startAt });
    await server.advanceClock(elapsedMinutes);
    const { body } = await server.guest.get(`/tutors?${new URLSearchParams(query)}`);
    assert.equal(body.tutors[0]?.nextSlotAt, (await listMatches())[0]);
  }

  await fc.assert(fc.asyncProperty(scenario, checkScenario), {
    seed: 114,
    numRuns: 30,
    endOnFailure: true,
  });
});
