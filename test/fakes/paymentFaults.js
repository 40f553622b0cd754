function createTimeoutError() {
  return new Error('payment processor request timed out');
}

// Each takes the function that delivers the request to the processor.
export const PAYMENT_FAULTS = {
  none: (sendRequest) => sendRequest(),
  lostRequest: () => Promise.reject(createTimeoutError()),
  async lostReply(sendRequest) {
    await sendRequest();
    throw createTimeoutError();
  },
  async duplicateRequest(sendRequest) {
    await sendRequest();
    return sendRequest();
  },
};

/** Returns a queue. Each call to the server's processor passes through the next function in it. */
export function injectPaymentFaults({ context }) {
  const faults = [];
  for (const methodName of ['createPayment', 'capturePayment', 'refundPayment']) {
    const callMethod = context.paymentService[methodName];
    context.paymentService[methodName] = (request) => {
      const applyFault = faults.shift() ?? PAYMENT_FAULTS.none;
      return applyFault(() => callMethod(request));
    };
  }
  return faults;
}
