import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTES_PER_DAY } from '@rehal/domain/time';
import { assertApiError, signInAdministrator } from '../../support/marketplace.js';
import { startWithHistory } from '../../support/personalData.js';

test("a tutor's unpaid balance", async (t) => {
  const { server, student, tutor } = await startWithHistory(t);
  const administrator = await signInAdministrator(server);
  const listBalances = async () =>
    (await administrator.api.get('/admin/deleted-tutors').expect(200)).body.balances;
  const settleBalance = (person, amountMinor) =>
    person.api
      .post(`/admin/deleted-tutors/${tutor.user.id}/settlement`)
      .send({ currency: 'USD', amountMinor });

  await t.test('cannot be settled while the account exists', () =>
    assertApiError(settleBalance(administrator, 800), 404, 'not_found'),
  );

  await tutor.api.delete('/me').expect(204);
  await server.advanceClock(30 * MINUTES_PER_DAY);

  await t.test('is still listed after the purge', async () => {
    const [{ tutorId, balanceMinor }] = await listBalances();
    assert.deepEqual([tutorId, balanceMinor], [tutor.user.id, 800]);
  });

  await t.test('is for administrators only', async () => {
    await assertApiError(student.api.get('/admin/deleted-tutors'), 404, 'not_found');
    await assertApiError(settleBalance(student, 800), 404, 'not_found');
  });

  await t.test('leaves the list once it is settled', async () => {
    await settleBalance(administrator, 800).expect(204);
    assert.deepEqual(await listBalances(), []);
  });

  await t.test('cannot be settled twice', () =>
    assertApiError(settleBalance(administrator, 800), 409, 'balance_changed'),
  );
});
