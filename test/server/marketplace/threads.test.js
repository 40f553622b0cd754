import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError, blockUser, openThread, sendMessage } from '../../support/marketplace.js';
import { startMarketplace } from '../../support/marketplaceServer.js';

async function startWithThread(testContext) {
  const fixture = await startMarketplace(testContext);
  return { ...fixture, thread: await openThread(fixture.student, fixture.tutor) };
}

async function getUnreadCount({ api }) {
  return (await api.get('/threads/unread-count')).body.unreadCount;
}

test('an account and a tutor have one thread', async (t) => {
  const { tutor, student, thread } = await startWithThread(t);
  assert.equal((await openThread(student, tutor)).id, thread.id);
});

test('a thread is listed once it has a message', async (t) => {
  const { tutor, student, thread } = await startWithThread(t);
  assert.deepEqual((await tutor.api.get('/threads')).body.threads, []);
  await sendMessage(student, thread, 'Hello');
  assert.equal((await tutor.api.get('/threads')).body.threads[0].lastMessage.text, 'Hello');
});

test('a message is unread for its recipient only', async (t) => {
  const { tutor, student, thread } = await startWithThread(t);
  await sendMessage(student, thread, 'Hello');
  assert.deepEqual([await getUnreadCount(tutor), await getUnreadCount(student)], [1, 0]);
});

test('a message after the last one that was read stays unread', async (t) => {
  const { tutor, student, thread } = await startWithThread(t);
  const { message } = (await sendMessage(tutor, thread, 'First')).body;
  await sendMessage(tutor, thread, 'Second');
  await student.api.post(`/threads/${thread.id}/read`).send({ lastMessageId: message.id });
  assert.equal(await getUnreadCount(student), 1);
});

test('a message that is resent with its Idempotency-Key is stored once', async (t) => {
  const { tutor, student, thread } = await startWithThread(t);
  await sendMessage(student, thread, 'Hello').set('Idempotency-Key', 'key-1');
  await sendMessage(student, thread, 'Hello').set('Idempotency-Key', 'key-1').expect(201);
  assert.equal(await getUnreadCount(tutor), 1);
});

test('a new message does not shift the next page', async (t) => {
  const { tutor, student, thread } = await startWithThread(t);
  for (let index = 0; index <= 20; index += 1)
    await sendMessage(student, thread, `Message ${index}`);
  const path = `/threads/${thread.id}/messages`;
  const { nextCursor } = (await tutor.api.get(path)).body;
  await sendMessage(student, thread, 'Newest');
  const { body } = await tutor.api.get(path).query({ cursor: nextCursor });
  assert.deepEqual(
    body.messages.map(({ text }) => text),
    ['Message 0'],
  );
});

test('a block stops messages in both directions until its author removes it', async (t) => {
  const { tutor, student, thread } = await startWithThread(t);
  await blockUser(student, tutor);
  await tutor.api.delete(`/me/blocks/${student.user.id}`);
  for (const sender of [tutor, student])
    await assertApiError(sendMessage(sender, thread, 'Hello'), 403, 'blocked');
  await student.api.delete(`/me/blocks/${tutor.user.id}`);
  await sendMessage(tutor, thread, 'Hello').expect(201);
});
