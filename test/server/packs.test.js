import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { startTestServer } from '../support/testServer.js';

test('offers a guest a pack for each language other than English', async (testContext) => {
  const { guest } = await startTestServer(testContext);
  const { body } = await guest.get('/packs').expect(200);
  const packIds = body.packs.map(({ id }) => id).filter((id) => id.startsWith('language-'));
  assert.deepEqual(packIds, ['language-ar', 'language-ur', 'language-id', 'language-fr']);
});

test('serves a pack with the size and checksum of its catalog entry', async (testContext) => {
  const { guest } = await startTestServer(testContext);
  const [pack] = (await guest.get('/packs')).body.packs;
  const { body } = await guest.get(`/packs/${pack.id}`).responseType('blob').expect(200);
  const sha256 = createHash('sha256').update(body).digest('hex');
  assert.deepEqual({ id: pack.id, sizeBytes: body.length, sha256 }, pack);
});

for (const packId of ['language-xx', 'catalog.json', '..%2Fpacks%2Flanguage-fr']) {
  test(`returns 404 for ${packId}, which is not in the catalog`, async (testContext) => {
    const { guest } = await startTestServer(testContext);
    const { body } = await guest.get(`/packs/${packId}`).expect(404);
    assert.equal(body.error.code, 'not_found');
  });
}
