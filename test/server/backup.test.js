import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { createApiClient } from '../support/apiClient.js';
import { bookLesson, createStudent, createTutor } from '../support/marketplace.js';
import { SAMPLE_PDF } from '../support/sampleFiles.js';
import { createTemporaryDirectory, removeDirectory } from '../support/temporaryDirectory.js';
import { startTestServer } from '../support/testServer.js';

function runBackupCommand(server, outputDirectory) {
  const env = { DATA_DIRECTORY: server.context.settings.dataDirectory };
  return promisify(execFile)(process.execPath, ['scripts/backup.js', outputDirectory], { env });
}

/** Backs up the running `server`, and returns `account`'s client for a server on that backup. */
async function connectToRestoredServer(testContext, server, account) {
  const parentDirectory = await createTemporaryDirectory();
  const dataDirectory = path.join(parentDirectory, 'backup');
  await runBackupCommand(server, dataDirectory);
  const { url } = await startTestServer(testContext, { settings: { dataDirectory } });
  testContext.after(() => removeDirectory(parentDirectory));
  return createApiClient(url, account.token);
}

test('a restored server has the paid lesson and its file', async (t) => {
  const server = await startTestServer(t);
  const student = await createStudent(server);
  const lesson = await bookLesson(server, student, await createTutor(server));
  const filesPath = `/lessons/${lesson.id}/files`;
  const { body } = await student.api.post(filesPath).attach('file', SAMPLE_PDF, 'notes.pdf');

  const restoredApi = await connectToRestoredServer(t, server, student);

  assert.deepEqual((await restoredApi.get(`/lessons/${lesson.id}`)).body.lesson, lesson);
  assert.deepEqual((await restoredApi.get(`${filesPath}/${body.file.id}`)).body, SAMPLE_PDF);
});

test('refuses to write into an existing directory', async (t) => {
  const server = await startTestServer(t);
  const backup = runBackupCommand(server, server.context.settings.dataDirectory);
  await assert.rejects(backup, /outputDirectory already exists/);
});
