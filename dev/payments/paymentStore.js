import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FILE_NAME = 'fake-payments.jsonl';

/** Each change appends the whole payment to a file, and the last line of a payment wins. */
export function openPaymentStore(dataDirectory) {
  const filePath = path.join(dataDirectory, FILE_NAME);
  const payments = new Map();
  for (const line of readFileSync(filePath, { encoding: 'utf8', flag: 'a+' }).split('\n')) {
    if (line === '') continue;
    const payment = JSON.parse(line);
    payments.set(payment.paymentId, payment);
  }

  return {
    findPayment: (paymentId) => payments.get(paymentId),
    listPayments: () => [...payments.values()],
    savePayment(payment) {
      payments.set(payment.paymentId, payment);
      appendFileSync(filePath, `${JSON.stringify(payment)}\n`);
    },
  };
}
