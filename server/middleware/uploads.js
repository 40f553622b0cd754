import path from 'node:path';
import { promisify } from 'node:util';
import { object, string } from '@rehal/domain/schemas/yup';
import { normalizeSingleLineText } from '@rehal/domain/textInput';
import { MAX_UPLOAD_BYTE_COUNT } from '@rehal/domain/uploads';
import { fileTypeFromBuffer } from 'file-type';
import { BufferSource, Input, MP4, WEBM } from 'mediabunny';
import multer from 'multer';
import { ApiError } from '../errors.js';
import { parseInput } from '../parseInput.js';
import { limitRequestsByUser } from './rateLimits.js';

const UPLOADS_PER_MINUTE = 30;
const MAX_FIELD_COUNT = 20;
const MAX_FIELD_BYTE_COUNT = 16 * 1024;
const MAX_BASE_NAME_LENGTH = 80;
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|]/g;

const MP4_AUDIO = { kind: 'audio', mimeType: 'audio/mp4', extension: 'm4a' };
const OGG_AUDIO = { kind: 'audio', mimeType: 'audio/ogg', extension: 'ogg' };
// Keyed by the extension that file-type detects.
const FILE_TYPES = {
  pdf: { kind: 'pdf', mimeType: 'application/pdf', extension: 'pdf' },
  jpg: { kind: 'image', mimeType: 'image/jpeg', extension: 'jpg' },
  png: { kind: 'image', mimeType: 'image/png', extension: 'png' },
  webp: { kind: 'image', mimeType: 'image/webp', extension: 'webp' },
  heic: { kind: 'image', mimeType: 'image/heic', extension: 'heic' },
  mp3: { kind: 'audio', mimeType: 'audio/mpeg', extension: 'mp3' },
  aac: { kind: 'audio', mimeType: 'audio/aac', extension: 'aac' },
  wav: { kind: 'audio', mimeType: 'audio/wav', extension: 'wav' },
  webm: { kind: 'audio', mimeType: 'audio/webm', extension: 'webm' },
  m4a: MP4_AUDIO,
  mp4: MP4_AUDIO,
  ogg: OGG_AUDIO,
  opus: OGG_AUDIO,
};
// Android and browsers record audio in these containers, whose signature is the same for video.
const GENERIC_CONTAINER_TYPES = ['audio/mp4', 'audio/webm'];

const nameSchema = object({ name: string() });

function convertParserError(error, maxByteCount) {
  return error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError(413, 'payload_too_large', `file must have at most ${maxByteCount} bytes`)
    : new ApiError(400, 'invalid_input', `multipart body is invalid: ${error.message}`);
}

/** The name is safe to save on a phone, and its extension matches the content. */
function sanitizeFileName(originalName, extension) {
  const baseName = normalizeSingleLineText(path.parse(originalName).name)
    .replace(RESERVED_CHARACTER_PATTERN, '_')
    .slice(0, MAX_BASE_NAME_LENGTH)
    .toWellFormed();
  return `${baseName || 'file'}.${extension}`;
}

async function hasOnlyAudioTracks(buffer) {
  const input = new Input({ source: new BufferSource(buffer), formats: [MP4, WEBM] });
  // A malformed container has no readable track.
  const tracks = await input.getTracks().catch(() => []);
  return tracks.length > 0 && tracks.every((track) => track.isAudioTrack());
}

/** Returns an entry of FILE_TYPES, or undefined. */
async function detectFileType(buffer) {
  const fileType = FILE_TYPES[(await fileTypeFromBuffer(buffer))?.ext];
  if (!GENERIC_CONTAINER_TYPES.includes(fileType?.mimeType)) return fileType;
  return (await hasOnlyAudioTracks(buffer)) ? fileType : undefined;
}

async function describeUpload({ file: { buffer, originalname }, body }, kinds) {
  const fileType = await detectFileType(buffer);
  if (!kinds.includes(fileType?.kind)) {
    throw new ApiError(415, 'unsupported_file', `file content must be one of ${kinds.join(', ')}`);
  }
  // A phone's picker copies the file under a random name, so the field "name" can give the real one.
  const name = sanitizeFileName(
    parseInput(nameSchema, body).name ?? originalname,
    fileType.extension,
  );
  return { ...fileType, buffer, name, byteCount: buffer.length };
}

/**
 * Reads the multipart field "file" into `request.upload`, as `{ buffer, kind, mimeType, extension,
 * name, byteCount }`, and the other fields into `request.body`. `kinds` lists "pdf", "image" or
 * "audio", and is checked against the content. Mount after `requireUser`.
 */
export function acceptUpload({ kinds, maxByteCount = MAX_UPLOAD_BYTE_COUNT }) {
  const limits = {
    fileSize: maxByteCount,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTE_COUNT,
  };
  const parseMultipart = promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'));

  async function readUpload(request, response, next) {
    await parseMultipart(request, response).catch((error) => {
      throw convertParserError(error, maxByteCount);
    });
    if (!request.file) throw new ApiError(400, 'invalid_input', 'multipart field file is required');
    request.upload = await describeUpload(request, kinds);
    next();
  }

  return [limitRequestsByUser(UPLOADS_PER_MINUTE), readUpload];
}
