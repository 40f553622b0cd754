import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { startProcessor } from '../../fakes/remoteProcessor.js';
import { createApiClient } from '../../support/apiClient.js';
import { createDataDirectory, startRestartableServer } from '../../support/faults/serverProcess.js';
import { runWorkload } from '../../support/faults/workload.js';
import { findPayment } from '../../support/marketplace.js';
import { SAMPLE_PDF } from '../../support/sampleFiles.js';
import { startTestServer } from '../../support/testServer.js';

const KILL_COUNT = 50;
const PAIR_COUNT = 3;
const DELAY_STEP_MS = 3;
// Each kill follows one of the workload's requests or one of the server's calls to the processor.
const KILL_EVENTS = [
  'book',
  'createPayment',
  'confirm',
  'capturePayment',
  'upload',
  'sync',
  'cancel',
  'refundPayment',
];

async function killRepeatedly(server, events) {
  for (let index = 0; index < KILL_COUNT; index += 1) {
    await once(events, KILL_EVENTS[index % KILL_EVENTS.length]);
    // Each pass through the events interrupts a later part of the request.
    const delayMs = Math.floor(index / KILL_EVENTS.length) * DELAY_STEP_MS;
    if (delayMs > 0) await setTimeout(delayMs);
    await server.killAndRestart();
  }
}

/** Returns the acknowledged cycles. The last process is killed too. */
async function runWorkloadWithKills(testContext, { dataDirectory, pairs, paymentService }) {
  const events = new EventEmitter();
  const processorPort = await startProcessor(testContext, paymentService, (methodName) =>
    events.emit(methodName),
  );
  const server = startRestartableServer(testContext, { dataDirectory, processorPort });
  const controller = new AbortController();
  const options = { server, paymentService, events, signal: controller.signal };
  const [cyclesByPair] = await Promise.all([
    Promise.all(pairs.map((pair) => runWorkload(options, pair))),
    killRepeatedly(server, events).finally(() => controller.abort()),
  ]);
  await server.killServer();
  return cyclesByPair.flat();
}

async function testRecoveredData(t, { dataDirectory, paymentService }, cycles) {
  const server = await startTestServer(t, { settings: { dataDirectory }, paymentService });
  const { Booking, LedgerEntry, Lesson, PaymentOperation, SyncRecord } = server.models;
  await server.runDueJobs();

  await t.test('each acknowledged lesson is booked or cancelled', async () => {
    for (const { lessonId, isCancelled } of cycles) {
      const { state } = await Lesson.findByPk(lessonId);
      assert.equal(state, isCancelled ? 'cancelled_student' : 'booked');
    }
  });

  await t.test('no repeated request created a second booking or payment', async () => {
    assert.equal(await Booking.count(), cycles.length);
    assert.equal(paymentService.listPayments().length, cycles.length);
  });

  await t.test('each acknowledged upload is complete', async () => {
    for (const { student, lessonId, fileId } of cycles) {
      const api = createApiClient(server.url, student.token);
      assert.deepEqual((await api.get(`/lessons/${lessonId}/files/${fileId}`)).body, SAMPLE_PDF);
    }
  });

  await t.test('each acknowledged record is stored', async () => {
    const storedKeys = (await SyncRecord.findAll()).map(({ key }) => key);
    assert.deepEqual(storedKeys.sort(), cycles.map(({ playlistId }) => playlistId).sort());
  });

  await t.test('no capture or refund is pending', async () => {
    assert.equal(await PaymentOperation.count({ where: { status: 'pending' } }), 0);
  });

  await t.test('the processor and the ledger have each charge and refund once', async () => {
    for (const { booking, lessonId, isCancelled } of cycles) {
      const expectedAmounts = [booking.amountMinor, isCancelled ? booking.amountMinor : 0];
      const { capturedMinor, refundedMinor } = findPayment(server, booking.id);
      const sumEntries = async (kind) =>
        (await LedgerEntry.sum('amountMinor', { where: { lessonId, kind } })) ?? 0;
      assert.deepEqual([capturedMinor, refundedMinor], expectedAmounts);
      assert.deepEqual([await sumEntries('charge'), await sumEntries('refund')], expectedAmounts);
    }
  });
}

test(`a server that is killed ${KILL_COUNT} times during requests`, async (t) => {
  const fixture = await createDataDirectory(t, PAIR_COUNT);
  const cycles = await runWorkloadWithKills(t, fixture);
  await t.test('after one more start', (subtest) => testRecoveredData(subtest, fixture, cycles));
});
