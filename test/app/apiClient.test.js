import { createApiClient } from '../../src/api/client';
import { createFakeServices } from './support/fakeServices';

test('an upload omits the null name that an image picker can return', async () => {
  globalThis.fetch = jest.fn(async () => ({ ok: true, status: 204, headers: new Map() }));
  const api = createApiClient(createFakeServices({ files: { openUploadFile: () => 'contents' } }));
  await api.sendRequest({ method: 'POST', path: '/files', body: { name: null }, file: {} });
  const [, { body }] = fetch.mock.lastCall;
  expect([...body.keys()]).toEqual(['file']);
});
