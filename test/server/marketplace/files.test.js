import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { MAX_UPLOAD_BYTE_COUNT } from '@rehal/domain/uploads';
import sharp from 'sharp';
import supertest from 'supertest';
import { assertApiError, blockUser, createStudent } from '../../support/marketplace.js';
import { startMarketplace, startWithLesson } from '../../support/marketplaceServer.js';
import { createSampleMedia, createSamplePhoto, SAMPLE_PDF } from '../../support/sampleFiles.js';

function uploadFile(participant, lesson, buffer, name = 'notes.pdf') {
  return participant.api
    .post(`/lessons/${lesson.id}/files`)
    .field({ name })
    .attach('file', buffer, 'upload');
}

function uploadPhoto(tutor, buffer) {
  return tutor.api.put('/me/tutor-profile/photo').attach('file', buffer, 'photo.jpg');
}

function listStoredFiles(server, owner) {
  return readdir(path.join(server.context.settings.dataDirectory, 'uploads', owner.user.id));
}

test('lesson files', async (t) => {
  const { server, tutor, student, lesson } = await startWithLesson(t);

  await t.test('the other participant downloads the same bytes', async () => {
    const { file } = (await uploadFile(tutor, lesson, SAMPLE_PDF)).body;
    const { body } = await student.api
      .get(`/lessons/${lesson.id}/files/${file.id}`)
      .expect('Content-Type', 'application/pdf');
    assert.deepEqual(body, SAMPLE_PDF);
  });

  await t.test('the name has no directory and the extension of the content', async () => {
    const { body } = await uploadFile(student, lesson, SAMPLE_PDF, '../../واجب "1".html');
    assert.equal(body.file.name, 'واجب _1_.pdf');
  });

  await t.test('the content decides the type, not the name', async () => {
    await assertApiError(
      uploadFile(student, lesson, Buffer.from('<html></html>')),
      415,
      'unsupported_file',
    );
  });

  for (const container of ['mp4', 'webm']) {
    await t.test(`accepts ${container} audio`, async () => {
      const audio = await createSampleMedia(container, { hasVideo: false });
      const { body } = await uploadFile(student, lesson, audio);
      assert.equal(body.file.mimeType, `audio/${container}`);
    });

    await t.test(`refuses ${container} video`, async () => {
      const video = await createSampleMedia(container, { hasVideo: true });
      await assertApiError(uploadFile(student, lesson, video), 415, 'unsupported_file');
    });
  }

  await t.test('the size limit is 10 MB inclusive', async () => {
    const padFile = (byteCount) => Buffer.concat([SAMPLE_PDF], byteCount);
    await uploadFile(student, lesson, padFile(MAX_UPLOAD_BYTE_COUNT)).expect(201);
    await assertApiError(
      uploadFile(student, lesson, padFile(MAX_UPLOAD_BYTE_COUNT + 1)),
      413,
      'payload_too_large',
    );
  });

  await t.test('a request without a file is invalid', async () => {
    await assertApiError(student.api.post(`/lessons/${lesson.id}/files`), 400, 'invalid_input');
  });

  await t.test('a refused upload leaves no file', async () => {
    const stranger = await createStudent(server);
    await uploadFile(stranger, lesson, SAMPLE_PDF).expect(404);
    assert.deepEqual(await listStoredFiles(server, stranger), []);
  });
});

test("a blocked tutor cannot read the student's files", async (t) => {
  const { tutor, student, lesson } = await startWithLesson(t);
  const { file } = (await uploadFile(student, lesson, SAMPLE_PDF)).body;
  await blockUser(student, tutor);
  await tutor.api.get(`/lessons/${lesson.id}/files/${file.id}`).expect(404);
});

test('tutor photos', async (t) => {
  const { server, tutor } = await startMarketplace(t);
  const photo = await createSamplePhoto();

  await t.test('a photo is resized and loses its metadata', async () => {
    const { photoUrl } = (await uploadPhoto(tutor, photo)).body.tutor;
    const { body } = await supertest(server.url).get(photoUrl).expect(200);
    const { width, height, exif } = await sharp(body).metadata();
    assert.deepEqual([width, height, exif], [512, 512, undefined]);
  });

  await t.test('a new photo replaces the stored file', async () => {
    await uploadPhoto(tutor, photo);
    await uploadPhoto(tutor, photo);
    assert.equal((await listStoredFiles(server, tutor)).length, 1);
  });

  await t.test('a truncated image is refused', async () => {
    await assertApiError(uploadPhoto(tutor, photo.subarray(0, 100)), 415, 'unsupported_file');
  });
});
