import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRecordId } from '@rehal/domain/sync/changes';
import { DAY_MS, MINUTE_MS } from '@rehal/domain/time';
import fc from 'fast-check';
import { createStudent } from '../../support/marketplace.js';
import { createSyncDevice, postSync } from '../../support/syncDevice.js';
import { startTestServer } from '../../support/testServer.js';

const DEVICE_COUNT = 3;
const STEP_INTERVAL_MS = MINUTE_MS;
const RUN_OPTIONS = { seed: 6236, numRuns: 25 };

const stepArbitrary = fc.record({
  action: fc.constantFrom('write', 'write', 'sync', 'writeDuringSync', 'dropReply', 'repeat'),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  surah: fc.constantFrom('2', '3'),
  isDeletion: fc.constantFrom(false, false, true),
  requestIndex: fc.nat(),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 30 });

function createSkewsArbitrary(maxSkewMs) {
  const skewArbitrary = fc.integer({ min: -maxSkewMs, max: maxSkewMs });
  return fc.array(skewArbitrary, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT });
}

/**
 * Runs `steps`, then synchronizes every device. A request that is dropped before it reaches the
 * server changes nothing, so it is the same as a step without a request.
 */
async function simulateDevices(server, skewsMs, steps) {
  const { clock } = server.context;
  const account = await createStudent(server);
  const deliveredRequests = [{}];
  const writes = [];

  function deliverRequest(request) {
    deliveredRequests.push(request);
    return postSync(account, request);
  }

  const actions = {
    write(device, { deviceIndex, surah, isDeletion }) {
      const value = isDeletion ? null : { verseKey: `${surah}:${writes.length + 1}` };
      const entry = { collection: 'bookmarks', key: surah, value };
      const recordId = getRecordId(entry);
      writes.push({ recordId, value, replacedValue: device.getValues()[recordId] });
      device.saveValue(entry, clock.getNow().getTime() + skewsMs[deviceIndex]);
    },
    sync: (device) => device.synchronizeRecords(),
    async writeDuringSync(device, step) {
      const request = device.createRequest();
      actions.write(device, step);
      device.receiveReply(request, await deliverRequest(request));
    },
    dropReply: (device) => deliverRequest(device.createRequest()),
    repeat: (device, { requestIndex }) =>
      deliverRequest(deliveredRequests[requestIndex % deliveredRequests.length]),
  };

  const devices = skewsMs.map(() => createSyncDevice(deliverRequest));
  for (const step of steps) {
    await actions[step.action](devices[step.deviceIndex], step);
    clock.setNow(new Date(clock.getNow().getTime() + STEP_INTERVAL_MS));
  }
  for (const device of [...devices, ...devices]) await device.synchronizeRecords();
  return { writes, deviceValues: devices.map((device) => device.getValues()) };
}

test("devices converge on each record's latest write when skew is below the gap between writes", async (t) => {
  const server = await startTestServer(t);
  const skewsArbitrary = createSkewsArbitrary(STEP_INTERVAL_MS / 2 - 1);
  const property = fc.asyncProperty(skewsArbitrary, stepsArbitrary, async (skewsMs, steps) => {
    const { writes, deviceValues } = await simulateDevices(server, skewsMs, steps);
    const expected = Object.fromEntries(writes.map(({ recordId, value }) => [recordId, value]));
    for (const values of deviceValues) assert.deepEqual(values, expected);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('with clocks that are days apart, devices converge and no replaced value returns', async (t) => {
  const server = await startTestServer(t);
  const skewsArbitrary = createSkewsArbitrary(3 * DAY_MS);
  const property = fc.asyncProperty(skewsArbitrary, stepsArbitrary, async (skewsMs, steps) => {
    const { writes, deviceValues } = await simulateDevices(server, skewsMs, steps);
    const [finalValues] = deviceValues;
    for (const values of deviceValues) assert.deepEqual(values, finalValues);
    for (const { recordId, replacedValue } of writes.filter((write) => write.replacedValue)) {
      assert.notDeepEqual(finalValues[recordId], replacedValue);
    }
  });
  await fc.assert(property, RUN_OPTIONS);
});
