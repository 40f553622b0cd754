import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_COUNTED_TUTORS } from '@rehal/domain/marketplace/tutors';
import { buildSlotRuns } from '../../../server/services/marketplace/slotIndex.js';
import { TUTOR_PROFILE } from '../../support/marketplace.js';
import { startTestServer, TEST_START_INSTANT } from '../../support/testServer.js';

const TUTOR_COUNT = MAX_COUNTED_TUTORS + 100;
const START_TIME_COUNT = 40;

/** Ratings fall as `index` grows, and each start on a Tuesday morning is shared by many tutors. */
function buildProfile(index) {
  const startMin = (index % START_TIME_COUNT) * 15;
  return {
    ...TUTOR_PROFILE,
    userId: randomUUID(),
    searchName: '',
    ratingAvg: 5 - index / TUTOR_COUNT,
    tz: 'UTC',
    rules: [{ weekday: 2, startMin, endMin: startMin + 30 }],
    slotsIndexedAt: TEST_START_INSTANT,
    createdAt: TEST_START_INSTANT,
  };
}

function insertTutors({ context, models }, profileRows) {
  const userRows = profileRows.map(({ userId: id, createdAt }) => ({ id, email: id, createdAt }));
  return context.database.runTransaction(async (transaction) => {
    await models.User.bulkCreate(userRows, { transaction });
    const profiles = await models.TutorProfile.bulkCreate(profileRows, { transaction });
    const runs = profiles.flatMap((profile) => buildSlotRuns(context, profile, []));
    await models.SlotRun.bulkCreate(runs, { transaction });
  });
}

test('with more tutors than a search counts', async (t) => {
  const server = await startTestServer(t);
  const profiles = Array.from({ length: TUTOR_COUNT }, (_, index) => buildProfile(index));
  await insertTutors(server, profiles);
  const soonestProfiles = profiles.toSorted(
    (first, second) => first.rules[0].startMin - second.rules[0].startMin,
  );
  const morningProfiles = soonestProfiles.filter(({ rules }) => rules[0].startMin >= 5 * 60);

  for (const cursor of [0, 60]) {
    await t.test(`totalCount stops at the limit with cursor ${cursor}`, async () => {
      const { body } = await server.guest.get('/tutors').query({ sort: 'soonest', cursor });
      assert.equal(body.totalCount, MAX_COUNTED_TUTORS);
    });
  }

  for (const [query, expectedProfiles] of [
    [{ sort: 'soonest', cursor: 0 }, soonestProfiles],
    [{ sort: 'soonest', cursor: 60 }, soonestProfiles],
    [{ sort: 'soonest', cursor: 560 }, soonestProfiles],
    [{ sort: 'soonest', cursor: 580 }, soonestProfiles],
    [{ sort: 'soonest', cursor: 20, timeOfDay: 'morning' }, morningProfiles],
    [{ sort: 'rating', cursor: 560 }, profiles],
  ]) {
    await t.test(`${JSON.stringify(query)} sorts all of them`, async () => {
      const { body } = await server.guest.get('/tutors').query(query);
      assert.deepEqual(
        body.tutors.map(({ id }) => id),
        expectedProfiles.slice(query.cursor, query.cursor + 20).map(({ userId }) => userId),
      );
    });
  }
});
