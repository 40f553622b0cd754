import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MemoryStore } from 'express-rate-limit';
import { createDeletionPageRouter } from '../../../server/routes/account/deletionPage/router.js';
import { createApiRouter } from '../../../server/routes/index.js';
import { listRoutes } from '../../support/accessTable.js';
import { joinRoom } from '../../support/calls.js';
import { createDataSnapshot } from '../../support/faults/dataSnapshot.js';
import { listInvalidRequests } from '../../support/faults/invalidRequests.js';
import { sendRequest } from '../../support/faults/sendRequest.js';
import { createValidRequests, getDefaultParams } from '../../support/faults/validRequests.js';
import { startPopulatedServer } from '../../support/populatedServer.js';

// Node refuses an oversized URL itself, without a body.
const HEADERS_TOO_LARGE_STATUS = 431;

// Otherwise a rate limit would refuse most requests before their input is read.
MemoryStore.prototype.increment = async () => ({ totalHits: 1, resetTime: new Date() });

function listAllRoutes({ context }) {
  const apiRoutes = listRoutes([createApiRouter(context)]).map((route) =>
    route.replace(' ', ' /api'),
  );
  return [...new Set([...apiRoutes, ...listRoutes([createDeletionPageRouter(context)])])];
}

function buildRequest(route, defaultParams, { id, ...parts } = {}) {
  const [method, pattern] = route.replace(/[{}]/g, '').split(' ');
  const resourceName = /([\w-]+)\/:id\b/.exec(pattern)?.[1];
  const values = { ...defaultParams, id: id ?? defaultParams[resourceName] };
  const names = [...pattern.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const params = Object.fromEntries(names.map((name) => [name, values[name] ?? randomUUID()]));
  return { method, pattern, params, ...parts };
}

function isAcceptableResponse({ pattern, mustBeRefused }, { status, reply }) {
  // The sync route refuses single changes within a successful reply.
  if (status < 400) return !mustBeRefused || reply?.rejections?.length > 0;
  const needsErrorCode = pattern.startsWith('/api') && status !== HEADERS_TOO_LARGE_STATUS;
  return status < 500 && (!needsErrorCode || typeof reply?.error.code === 'string');
}

test('each route answers malformed and oversized input without a server error', async (t) => {
  // A scheduled job must not run across a restore of the database.
  t.mock.timers.enable({ apis: ['setInterval'] });
  const fixture = await startPopulatedServer(t);
  const { server, student, tutor, administrator, startingLesson } = fixture;
  // The processor is not restored, and would refuse to refund the same lesson again.
  server.context.paymentService.refundPayment = async () => ({ status: 'refunded' });
  await joinRoom(server, tutor, startingLesson);
  await joinRoom(server, student, startingLesson);
  const validRequests = await createValidRequests(fixture);
  const { restoreDatabase, restoreUploads } = await createDataSnapshot(server);
  const routes = listAllRoutes(server);

  /** Undoes a successful write, which would turn the next request into a conflict. */
  async function sendAndRestore(request) {
    const response = await sendRequest(server.url, request);
    if (request.method !== 'GET' && response.status < 400) await restoreDatabase();
    return response;
  }

  async function findAcceptedUser(request) {
    for (const user of [student, tutor, administrator]) {
      if ((await sendAndRestore({ ...request, token: user.token })).status < 400) return user;
    }
    return null;
  }

  await t.test('each valid request belongs to a route', () => {
    assert.deepEqual(
      Object.keys(validRequests).filter((route) => !routes.includes(route)),
      [],
    );
  });

  for (const route of routes) {
    await t.test(route, async () => {
      await restoreUploads();
      const validRequest = buildRequest(route, getDefaultParams(fixture), validRequests[route]);
      const user = await findAcceptedUser(validRequest);
      assert.ok(user || !validRequests[route], 'the valid request must succeed for some user');

      const failures = [];
      for (const request of listInvalidRequests({
        ...validRequest,
        token: (user ?? tutor).token,
      })) {
        const response = await sendAndRestore(request);
        if (!isAcceptableResponse(request, response))
          failures.push(`${request.label}: ${response.status}`);
      }
      assert.deepEqual(failures, []);
    });
  }

  await t.test('no request or job logged an error', () => {
    assert.deepEqual(
      server.logLines.filter((line) => JSON.parse(line).err),
      [],
    );
  });
});
