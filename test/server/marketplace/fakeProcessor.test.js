import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakePaymentService } from '../../../dev/payments/fakePaymentService.js';
import { startWithLesson } from '../../support/marketplaceServer.js';
import { testPaymentServiceContract } from '../../support/paymentServiceContract.js';
import { createTemporaryDirectory, removeDirectory } from '../../support/temporaryDirectory.js';

testPaymentServiceContract(async (testContext) => {
  const dataDirectory = await createTemporaryDirectory();
  testContext.after(() => removeDirectory(dataDirectory));
  const paymentService = createFakePaymentService({ dataDirectory, publicUrl: 'http://localhost' });
  return {
    paymentService,
    submitCheckout: ({ paymentId }, outcome) =>
      paymentService.setCheckoutOutcome(paymentId, outcome),
    readTotals: paymentService.findPayment,
  };
});

test('a new instance reads the payments from the data directory', async (t) => {
  const { server } = await startWithLesson(t);
  const [payment] = createFakePaymentService(server.context.settings).listPayments();
  assert.equal(payment.capturedMinor, 800);
});
