import { QueryClient } from '@tanstack/react-query';
import { ApiError, NETWORK_ERROR_CODE } from '../../src/api/ApiError';
import { sendQueuedWrites } from '../../src/api/sendQueuedWrites';
import { startSession } from '../../src/store/session';
import {
  enqueueWrite,
  retryUpload,
  UPLOAD_LANE,
  useWriteQueueStore,
} from '../../src/store/writeQueue';
import { createFakeServices } from './support/fakeServices';

const UPLOAD = { id: 'upload', lane: UPLOAD_LANE, file: { path: 'recordings/1.m4a' } };
const REFUSAL = new ApiError({ status: 403, code: 'blocked' });

function createClients(sendRequest) {
  const files = { removeFile: jest.fn().mockResolvedValue() };
  return { api: { sendRequest }, files, queryClient: new QueryClient() };
}

async function sendUploads(sendRequest) {
  const clients = createClients(sendRequest);
  await sendQueuedWrites(clients, UPLOAD_LANE);
  return { ...useWriteQueueStore.getState(), removeFile: clients.files.removeFile };
}

beforeEach(async () => {
  await startSession(createFakeServices(), { user: { id: 'user-1' }, token: 'token-1' });
  enqueueWrite(UPLOAD);
});

test('an upload in progress does not delay a later write', async () => {
  const clients = createClients(({ file }) => new Promise((resolve) => !file && resolve()));
  enqueueWrite({ id: 'correction' });
  sendQueuedWrites(clients, UPLOAD_LANE);
  await sendQueuedWrites(clients);
  expect(useWriteQueueStore.getState().writes).toEqual([UPLOAD]);
});

test('deletes the file once the server has it', async () => {
  const { removeFile } = await sendUploads(async () => ({}));
  expect(removeFile).toHaveBeenCalledWith(UPLOAD.file.path);
});

test('keeps the upload queued while the server is unreachable', async () => {
  const { writes, removeFile } = await sendUploads(() =>
    Promise.reject(new ApiError({ code: NETWORK_ERROR_CODE })),
  );
  expect(writes).toEqual([UPLOAD]);
  expect(removeFile).not.toHaveBeenCalled();
});

test('keeps a refused upload and its file', async () => {
  const { rejectedUploads, removeFile } = await sendUploads(() => Promise.reject(REFUSAL));
  expect(rejectedUploads).toEqual([{ ...UPLOAD, errorCode: 'blocked' }]);
  expect(removeFile).not.toHaveBeenCalled();
});

test('a retry returns a refused upload to the queue', async () => {
  const { rejectedUploads } = await sendUploads(() => Promise.reject(REFUSAL));
  retryUpload(rejectedUploads[0]);
  expect(useWriteQueueStore.getState()).toEqual({ writes: [UPLOAD], rejectedUploads: [] });
});
