import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CHECKOUT_RETURN_URL } from '@rehal/domain/marketplace/payments';

const AMOUNT_MINOR = 2400;

/**
 * Declares the tests that every PaymentService must pass. `connectProcessor(testContext)` returns
 * `{ paymentService, submitCheckout(payment, outcome), readTotals(paymentId) }`. `outcome` is
 * "approve" or "decline", and the totals are the processor's `{ capturedMinor, refundedMinor }`.
 */
export function testPaymentServiceContract(connectProcessor) {
  async function startPayment(testContext, ...outcomes) {
    const { paymentService, submitCheckout, readTotals } = await connectProcessor(testContext);
    const request = {
      bookingId: randomUUID(),
      amountMinor: AMOUNT_MINOR,
      currency: 'USD',
      returnUrl: CHECKOUT_RETURN_URL,
      idempotencyKey: randomUUID(),
    };
    const payment = await paymentService.createPayment(request);
    const { paymentId } = payment;
    for (const outcome of outcomes) await submitCheckout(payment, outcome);
    return {
      payment,
      repeatCreation: () => paymentService.createPayment(request),
      approvePayment: () => submitCheckout(payment, 'approve'),
      capturePayment: (idempotencyKey = randomUUID()) =>
        paymentService.capturePayment({ paymentId, idempotencyKey }),
      refundPayment: (amountMinor, idempotencyKey = randomUUID()) =>
        paymentService.refundPayment({ paymentId, amountMinor, idempotencyKey }),
      readTotals: () => readTotals(paymentId),
    };
  }

  test('createPayment returns a web address for the checkout page', async (t) => {
    const { payment } = await startPayment(t);
    assert.match(payment.checkoutUrl, /^https?:\/\//);
  });

  test('createPayment returns the same payment for a repeated key', async (t) => {
    const { payment, repeatCreation } = await startPayment(t);
    assert.deepEqual(await repeatCreation(), payment);
  });

  test('approval alone captures nothing', async (t) => {
    const { readTotals } = await startPayment(t, 'approve');
    assert.equal((await readTotals()).capturedMinor, 0);
  });

  for (const [outcomes, expectedStatus, expectedMinor] of [
    [[], 'incomplete', 0],
    [['decline'], 'declined', 0],
    [['approve'], 'captured', AMOUNT_MINOR],
  ]) {
    test(`capturePayment takes ${expectedMinor} when it reports ${expectedStatus}`, async (t) => {
      const { capturePayment, readTotals } = await startPayment(t, ...outcomes);
      assert.equal((await capturePayment()).status, expectedStatus);
      assert.equal((await readTotals()).capturedMinor, expectedMinor);
    });
  }

  test('a declined payment can be approved and captured with a new key', async (t) => {
    const { approvePayment, capturePayment } = await startPayment(t, 'decline');
    await capturePayment();
    await approvePayment();
    assert.equal((await capturePayment()).status, 'captured');
  });

  test('concurrent captures with one key both succeed and charge once', async (t) => {
    const { capturePayment, readTotals } = await startPayment(t, 'approve');
    const key = randomUUID();
    const replies = await Promise.all([capturePayment(key), capturePayment(key)]);
    assert.deepEqual(replies, [{ status: 'captured' }, { status: 'captured' }]);
    assert.equal((await readTotals()).capturedMinor, AMOUNT_MINOR);
  });

  test('concurrent refunds with one key both succeed and refund once', async (t) => {
    const { capturePayment, refundPayment, readTotals } = await startPayment(t, 'approve');
    await capturePayment();
    const key = randomUUID();
    const replies = await Promise.all([refundPayment(800, key), refundPayment(800, key)]);
    assert.deepEqual(replies, [{ status: 'refunded' }, { status: 'refunded' }]);
    assert.equal((await readTotals()).refundedMinor, 800);
  });

  test('partial refunds with different keys add up', async (t) => {
    const { capturePayment, refundPayment, readTotals } = await startPayment(t, 'approve');
    await capturePayment();
    await refundPayment(800);
    await refundPayment(800);
    assert.equal((await readTotals()).refundedMinor, 1600);
  });

  test('refundPayment rejects more than was captured', async (t) => {
    const { capturePayment, refundPayment } = await startPayment(t, 'approve');
    await capturePayment();
    await assert.rejects(refundPayment(AMOUNT_MINOR + 1));
  });
}
