import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { RateLimiter } from 'limiter';
import { CLIENT_EVENTS } from '../../../server/realtime/events.js';
import {
  connectSocket,
  createLiveLesson,
  createStartingLesson,
  createStatus,
  getCallToken,
  waitForEvent,
} from '../../support/calls.js';
import { listMutations } from '../../support/faults/mutations.js';
import { startTestServer } from '../../support/testServer.js';

const POINTER = { verseKey: '113:2', wordKey: '113:2:4' };
const VALID_PAYLOADS = {
  status: createStatus(),
  signal: {
    senderId: randomUUID(),
    targetId: randomUUID(),
    offerIndex: 0,
    description: { type: 'offer', sdp: 'v=0' },
    candidate: { candidate: '', sdpMid: '0', sdpMLineIndex: 0 },
  },
  pointer: POINTER,
  concealment: { isHidden: true, firstRevealedKey: '113:1:1', lastRevealedKey: '113:2:4' },
  board: { content: { kind: 'unit', unitId: 'madd', pageIndex: 0, pointedItem: 'example:2' } },
  clip: { target: POINTER },
};

/** `sendPayload(payload)` resolves to the server's error, or to undefined when it accepts. */
async function listFailures(validPayload, sendPayload) {
  const failures = [];
  for (const { label, input, mustBeRefused } of listMutations({ payload: validPayload })) {
    const error = await sendPayload(input.payload);
    const isAcceptable = error ? error.status < 500 : !mustBeRefused;
    if (!isAcceptable) failures.push(`${label}: ${error?.message ?? 'accepted'}`);
  }
  return failures;
}

test('each event answers a malformed payload without a server error', async (t) => {
  t.mock.method(RateLimiter.prototype, 'tryRemoveTokens', () => true);
  const { tutorSocket } = await createLiveLesson(await startTestServer(t));
  for (const eventName of CLIENT_EVENTS.keys()) {
    await t.test(eventName, async () => {
      const validPayload = VALID_PAYLOADS[eventName];
      const sendPayload = async (payload) =>
        (await tutorSocket.emitWithAck(eventName, payload)).error;
      if (validPayload) assert.equal(await sendPayload(validPayload), undefined);
      assert.deepEqual(await listFailures(validPayload ?? {}, sendPayload), []);
    });
  }
});

test('the handshake answers a malformed field without a server error', async (t) => {
  const { server, tutor, lesson } = await createStartingLesson(await startTestServer(t));
  const token = await getCallToken(tutor, lesson);
  const handshake = {
    token,
    clientId: randomUUID(),
    isReconnection: false,
    status: createStatus(),
  };
  async function sendHandshake(auth) {
    try {
      // The client library can send only an object.
      (await connectSocket(server, typeof auth === 'object' ? auth : {})).socket.disconnect();
    } catch (error) {
      return error;
    }
  }
  assert.deepEqual(await listFailures(handshake, sendHandshake), []);
});

test('refuses an unknown event name', async (t) => {
  const { tutorSocket } = await createLiveLesson(await startTestServer(t));
  for (const eventName of ['__proto__', 'error', 'ended', 1]) {
    assert.equal((await tutorSocket.emitWithAck(eventName, {})).error.status, 404);
  }
});

test('refuses a binary payload', async (t) => {
  const { tutorSocket } = await createLiveLesson(await startTestServer(t));
  assert.equal((await tutorSocket.emitWithAck('pointer', Buffer.alloc(8))).error.status, 400);
});

for (const [description, packet] of [
  ['an oversized', `2["signal","${'x'.repeat(100_000)}"]`],
  ['a truncated', '2["signal",{'],
]) {
  test(`${description} packet disconnects only its sender`, async (t) => {
    const { tutorSocket, studentSocket } = await createLiveLesson(await startTestServer(t));
    studentSocket.io.engine.send(packet);
    await waitForEvent(studentSocket, 'disconnect');
    assert.deepEqual(await tutorSocket.emitWithAck('pointer', POINTER), {});
  });
}
