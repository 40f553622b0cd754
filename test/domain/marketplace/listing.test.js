import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findListingBlocker,
  getVerificationStatus,
  isPayoutAccountMissing,
} from '@rehal/domain/marketplace/listing';

for (const [expectedBlocker, dashboard] of [
  ['suspended', { tutor: { isSuspended: true, active: false }, hasAvailability: false }],
  ['paused', { tutor: { isSuspended: false, active: false }, hasAvailability: false }],
  ['noHours', { tutor: { isSuspended: false, active: true }, hasAvailability: false }],
  [null, { tutor: { isSuspended: false, active: true }, hasAvailability: true }],
]) {
  test(`finds the listing blocker ${expectedBlocker}`, () => {
    assert.equal(findListingBlocker(dashboard), expectedBlocker);
  });
}

test('treats an approval as outdated after the ijazah is edited', () => {
  const tutor = { certificateStatus: 'approved', ijazah: 'Warsh', isIjazahVerified: false };
  assert.equal(getVerificationStatus(tutor), 'outdated');
});

test('keeps the approval of a tutor who claims no ijazah', () => {
  const tutor = { certificateStatus: 'approved', ijazah: '', isIjazahVerified: false };
  assert.equal(getVerificationStatus(tutor), 'approved');
});

test('needs a payout account only when some lesson has a price', () => {
  const freeTutor = { rate30Minor: 0, rate45Minor: 0, rate60Minor: 0, payoutAccountId: '' };
  assert.equal(isPayoutAccountMissing(freeTutor), false);
  assert.equal(isPayoutAccountMissing({ ...freeTutor, rate60Minor: 500 }), true);
});
