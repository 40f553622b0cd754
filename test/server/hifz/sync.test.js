import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_PLAN } from '@rehal/domain/hifz/plan';
import { encodeVerseState } from '@rehal/domain/hifz/records';
import { createPriorState } from '@rehal/domain/hifz/scheduling';
import { FIRST_DAY } from '../../support/hifzLearner.js';
import { createStudent } from '../../support/marketplace.js';
import { createSyncDevice, postSync } from '../../support/syncDevice.js';
import { startTestServer } from '../../support/testServer.js';

const PLAN = { ...DEFAULT_PLAN, startDate: '2027-01-01' };
const VERSE_VALUE = encodeVerseState(createPriorState(FIRST_DAY));
const MILESTONE = {
  collection: 'hifzMilestones',
  key: 'self/114',
  value: { achievedAt: '2027-01-01T10:00:00.000Z' },
};

async function createDevices(testContext) {
  const student = await createStudent(await startTestServer(testContext));
  return Array.from({ length: 2 }, () => createSyncDevice((body) => postSync(student, body)));
}

test('plans created offline on two phones become one plan with the verses of both', async (t) => {
  const [first, second] = await createDevices(t);
  const laterPlan = { ...PLAN, dailyTarget: 5 };
  first.saveValue({ collection: 'hifzPlans', key: 'self/plan', value: PLAN }, 1000);
  first.saveValue({ collection: 'hifzVerses', key: 'self/114/1', value: VERSE_VALUE }, 1000);
  second.saveValue({ collection: 'hifzPlans', key: 'self/plan', value: laterPlan }, 2000);
  second.saveValue({ collection: 'hifzVerses', key: 'self/114/2', value: VERSE_VALUE }, 2000);
  for (const device of [second, first, second]) await device.synchronizeRecords();

  const expectedValues = {
    'hifzPlans/self/plan': laterPlan,
    'hifzVerses/self/114/1': VERSE_VALUE,
    'hifzVerses/self/114/2': VERSE_VALUE,
  };
  assert.deepEqual([first.getValues(), second.getValues()], [expectedValues, expectedValues]);
});

for (const value of [null, { achievedAt: '2027-02-01T10:00:00.000Z' }]) {
  test(`a milestone is not replaced by ${JSON.stringify(value)}`, async (t) => {
    const [first, second] = await createDevices(t);
    first.saveValue(MILESTONE, 1000);
    await first.synchronizeRecords();
    second.saveValue({ ...MILESTONE, value }, 2000);
    await second.synchronizeRecords();
    assert.deepEqual(second.getValues(), { 'hifzMilestones/self/114': MILESTONE.value });
  });
}
