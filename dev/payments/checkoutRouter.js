import { readFileSync } from 'node:fs';
import path from 'node:path';
import { convertToMajorUnits } from '@rehal/domain/money';
import { object, string } from '@rehal/domain/schemas/yup';
import { createNotFoundError } from '@rehal/server/errors.js';
import { parseInput } from '@rehal/server/parseInput.js';
import { json, Router } from 'express';

const PAGE_TEMPLATE = readFileSync(path.join(import.meta.dirname, 'checkout.html'), 'utf8');

const outcomeSchema = object({ outcome: string().oneOf(['approve', 'decline']).required() });

function renderCheckoutPage({ amountMinor, currency }) {
  const amount = convertToMajorUnits(amountMinor, currency);
  const amountText = amount.toLocaleString('en', { style: 'currency', currency });
  return PAGE_TEMPLATE.replace('{{amount}}', () => amountText);
}

/** The fake processor's own site. */
export function createCheckoutRouter(paymentService) {
  const router = Router();

  router.param('paymentId', (request, response, next, paymentId) => {
    request.payment = paymentService.findPayment(paymentId);
    if (!request.payment) throw createNotFoundError('payment');
    next();
  });

  router.get('/dev/checkout/:paymentId', ({ payment }, response) => {
    response.send(renderCheckoutPage(payment));
  });

  router.post('/dev/checkout/:paymentId', json(), ({ payment, body }, response) => {
    const { outcome } = parseInput(outcomeSchema, body);
    paymentService.setCheckoutOutcome(payment.paymentId, outcome);
    response.json({ outcome, returnUrl: payment.returnUrl });
  });

  router.get('/dev/payments', (request, response) => {
    const payments = paymentService
      .listPayments()
      .map(({ bookingId, capturedMinor, refundedMinor }) => ({
        bookingId,
        capturedMinor,
        refundedMinor,
      }));
    response.json({ payments });
  });

  return router;
}
