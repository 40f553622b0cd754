import { once } from 'node:events';
import express from 'express';
import supertest from 'supertest';

const METHOD_NAMES = ['createPayment', 'capturePayment', 'refundPayment'];

/**
 * Serves `paymentService` on a loopback port, which it returns, so that the processor and the server
 * can fail separately. `beforeReply(methodName)` is awaited after the processor has acted.
 */
export async function startProcessor(testContext, paymentService, beforeReply) {
  const app = express().post('/:methodName', express.json(), async ({ params, body }, response) => {
    const reply = await paymentService[params.methodName](body);
    await beforeReply?.(params.methodName);
    response.json(reply);
  });
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  testContext.after(() => httpServer.close());
  return httpServer.address().port;
}

/** The PaymentService that calls the processor on `port`. */
export function createProcessorClient(port) {
  const agent = supertest(`http://127.0.0.1:${port}`);
  const createMethod = (methodName) => async (request) =>
    (await agent.post(`/${methodName}`).send(request).expect(200)).body;
  return Object.fromEntries(METHOD_NAMES.map((name) => [name, createMethod(name)]));
}
