import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startProcessor } from '../../fakes/remoteProcessor.js';
import { createApiClient } from '../../support/apiClient.js';
import { createDataDirectory, forkServer } from '../../support/faults/serverProcess.js';
import { buildBookingBody } from '../../support/faults/workload.js';

test('SIGTERM lets a request in progress finish before the process exits', async (t) => {
  const { dataDirectory, pairs, paymentService } = await createDataDirectory(t, 1);
  const [{ tutor, student }] = pairs;
  const server = forkServer(t);
  // The signal arrives while the booking waits for the processor's reply.
  const processorPort = await startProcessor(t, paymentService, server.requestShutdown);
  const url = await server.startListening({ dataDirectory, processorPort });

  await createApiClient(url, student.token)
    .post('/bookings')
    .send(buildBookingBody(tutor))
    .expect(201);

  assert.equal(await server.exited, 0);
});
