import sharp from 'sharp';
import { ApiError, createNotFoundError } from '../../errors.js';
import { deleteStoredFile, storeFile } from '../../fileStorage.js';
import { applyProfileChanges, findTutorProfile } from './tutorProfiles.js';

const PHOTO_SIZE_PIXELS = 512;
// A small compressed file can describe an image that fills the memory.
const MAX_PHOTO_PIXEL_COUNT = 64_000_000;

/** sharp writes no metadata unless asked to, so the photo loses its location. */
async function convertPhoto(buffer) {
  try {
    return await sharp(buffer, { autoOrient: true, limitInputPixels: MAX_PHOTO_PIXEL_COUNT })
      .resize(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    const message = `file must be a JPEG, PNG or WebP of at most ${MAX_PHOTO_PIXEL_COUNT} pixels`;
    throw new ApiError(415, 'unsupported_file', message);
  }
}

/** Applies `changes` to the profile, and returns the previous value of `keyAttribute`. */
async function swapFileKey(context, { tutorId, keyAttribute, changes }, transaction) {
  const profile = await findTutorProfile(context, tutorId, transaction);
  const previousKey = profile[keyAttribute];
  await applyProfileChanges(context, profile, changes, transaction);
  return previousKey;
}

async function replaceProfileFile(context, tutorId, { file, keyAttribute, otherChanges }) {
  const saveKey = (fileKey, transaction) => {
    const changes = { ...otherChanges, [keyAttribute]: fileKey };
    return swapFileKey(context, { tutorId, keyAttribute, changes }, transaction);
  };
  const previousKey = file
    ? await storeFile(context, { ...file, ownerId: tutorId }, saveKey)
    : await context.database.runTransaction((transaction) => saveKey(null, transaction));
  if (previousKey) await deleteStoredFile(context, previousKey);
  return findTutorProfile(context, tutorId);
}

export async function savePhoto(context, tutorId, upload) {
  const file = { buffer: await convertPhoto(upload.buffer), extension: 'jpg' };
  return replaceProfileFile(context, tutorId, { file, keyAttribute: 'photoKey' });
}

export function deletePhoto(context, tutorId) {
  return replaceProfileFile(context, tutorId, { file: null, keyAttribute: 'photoKey' });
}

export function saveCertificate(context, tutorId, file) {
  const otherChanges = {
    certificateMimeType: file.mimeType,
    certificateStatus: 'pending',
    certificateNote: null,
  };
  return replaceProfileFile(context, tutorId, {
    file,
    keyAttribute: 'certificateKey',
    otherChanges,
  });
}

/** The file name is random, so only someone who was shown the profile can request its photo. */
export async function findPhoto(context, tutorId, fileName) {
  const { photoKey } = await findTutorProfile(context, tutorId);
  if (photoKey !== `${tutorId}/${fileName}`) throw createNotFoundError('photo');
  return { fileKey: photoKey, mimeType: 'image/jpeg' };
}

export async function findCertificate(context, tutorId) {
  const { certificateKey, certificateMimeType } = await findTutorProfile(context, tutorId);
  if (!certificateKey) throw createNotFoundError('certificate');
  return { fileKey: certificateKey, mimeType: certificateMimeType };
}
