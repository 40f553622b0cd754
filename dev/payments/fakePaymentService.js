import { createHash } from 'node:crypto';
import { openPaymentStore } from './paymentStore.js';

const PAYMENT_ID_LENGTH = 16;
const CAPTURE_STATUSES = { approve: 'captured', decline: 'declined' };

function derivePaymentId(idempotencyKey) {
  const digest = createHash('sha256').update(idempotencyKey).digest('hex');
  return `pay_${digest.slice(0, PAYMENT_ID_LENGTH)}`;
}

/** A PaymentService that moves no money, plus what its checkout page and the tests need. */
export function createFakePaymentService(settings) {
  const { findPayment, listPayments, savePayment } = openPaymentStore(settings.dataDirectory);

  /** `processRequest(payment)` returns `{ status, ...changes }` and runs once for each key. */
  function processOnce({ paymentId, idempotencyKey }, processRequest) {
    const payment = findPayment(paymentId);
    if (!payment) throw new Error(`paymentId ${paymentId} is unknown`);
    if (payment.replies[idempotencyKey]) return payment.replies[idempotencyKey];
    const { status, ...changes } = processRequest(payment);
    const replies = { ...payment.replies, [idempotencyKey]: { status } };
    savePayment({ ...payment, ...changes, replies });
    return { status };
  }

  return {
    async createPayment({ idempotencyKey, ...request }) {
      const paymentId = derivePaymentId(idempotencyKey);
      if (!findPayment(paymentId)) {
        savePayment({ ...request, paymentId, capturedMinor: 0, refundedMinor: 0, replies: {} });
      }
      return { paymentId, checkoutUrl: `${settings.publicUrl}/dev/checkout/${paymentId}` };
    },

    async capturePayment(request) {
      return processOnce(request, ({ outcome, amountMinor }) => ({
        status: CAPTURE_STATUSES[outcome] ?? 'incomplete',
        capturedMinor: outcome === 'approve' ? amountMinor : 0,
      }));
    },

    async refundPayment(request) {
      return processOnce(request, (payment) => {
        const refundedMinor = payment.refundedMinor + request.amountMinor;
        if (refundedMinor > payment.capturedMinor) {
          throw new Error(
            `refunds of ${refundedMinor} exceed capturedMinor ${payment.capturedMinor}`,
          );
        }
        return { status: 'refunded', refundedMinor };
      });
    },

    /** Records the cardholder's choice, "approve" or "decline". It is final once captured. */
    setCheckoutOutcome(paymentId, outcome) {
      const payment = findPayment(paymentId);
      if (payment.capturedMinor === 0) savePayment({ ...payment, outcome });
    },
    findPayment,
    listPayments,
  };
}
