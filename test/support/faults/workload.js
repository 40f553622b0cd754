import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addMinutes, MINUTES_PER_DAY } from '@rehal/domain/time';
import { createApiClient } from '../apiClient.js';
import { submitCheckout } from '../marketplace.js';
import { SAMPLE_PDF } from '../sampleFiles.js';
import { TEST_START_INSTANT } from '../testServer.js';

// Two slots alternate, and both are early enough to cancel with a refund.
const LEAD_DAY_COUNTS = [2, 3];

export function buildBookingBody(tutor, index = 0) {
  const leadMinutes = LEAD_DAY_COUNTS[index % LEAD_DAY_COUNTS.length] * MINUTES_PER_DAY;
  const startAt = addMinutes(TEST_START_INSTANT, leadMinutes);
  return { tutorId: tutor.user.id, startAt, durationMin: 30 };
}

/**
 * Books, pays, uploads, syncs and cancels the previous lesson until `signal` aborts. `events` emits
 * the name of each request. Resolves to one `{ booking, lessonId, fileId, playlistId, isCancelled }`
 * per cycle, all of which the server acknowledged.
 */
export async function runWorkload({ server, paymentService, events, signal }, { tutor, student }) {
  /** Repeats a request that a restart interrupted, as the app or its user would. */
  async function sendRequest(name, expectedStatuses, createRequest) {
    const api = createApiClient(await server.getUrl(), student.token);
    const restartCount = server.getRestartCount();
    events.emit(name);
    const response = await createRequest(api).catch((error) => {
      if (server.getRestartCount() === restartCount) throw error;
    });
    if (!response) return sendRequest(name, expectedStatuses, createRequest);
    assert.ok(expectedStatuses.includes(response.status), `${name} received ${response.text}`);
    return response.body;
  }

  async function runCycle(index) {
    const idempotencyKey = randomUUID();
    const { booking } = await sendRequest('book', [201], (api) =>
      api
        .post('/bookings')
        .set('Idempotency-Key', idempotencyKey)
        .send(buildBookingBody(tutor, index)),
    );
    submitCheckout({ context: { paymentService } }, booking, 'approve');
    await sendRequest('confirm', [200], (api) => api.post(`/bookings/${booking.id}/confirm`));

    const lessonId = booking.lessons[0].id;
    const { file } = await sendRequest('upload', [201], (api) =>
      api.post(`/lessons/${lessonId}/files`).attach('file', SAMPLE_PDF, 'notes.pdf'),
    );

    const playlist = { collection: 'playlists', key: randomUUID(), value: { name: 'Morning' } };
    const changes = [{ ...playlist, updatedAt: TEST_START_INSTANT }];
    await sendRequest('sync', [200], (api) => api.post('/sync').send({ changes }));
    return { booking, lessonId, fileId: file.id, playlistId: playlist.key, isCancelled: false };
  }

  async function cancelLesson(cycle) {
    // 409 is the reply to a repeated request whose first attempt had committed.
    await sendRequest('cancel', [200, 409], (api) => api.post(`/lessons/${cycle.lessonId}/cancel`));
    cycle.isCancelled = true;
  }

  const cycles = [await runCycle(0)];
  while (!signal.aborted) {
    cycles.push(await runCycle(cycles.length));
    await cancelLesson(cycles.at(-2));
  }
  return cycles.map((cycle) => ({ ...cycle, student }));
}
