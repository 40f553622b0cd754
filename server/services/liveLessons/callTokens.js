import { createHmac } from 'node:crypto';
import { getLessonDeadlines } from '@rehal/domain/marketplace/lessons';
import { addMinutes, SECOND_MS } from '@rehal/domain/time';
import { jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../../errors.js';
import { findJoinableLesson } from './lessonAccess.js';

// The app requests a new token for every connection attempt.
const TOKEN_LIFETIME_MINUTES = 2;
const TOKEN_ALGORITHM = 'HS256';

function deriveSigningKey({ serverSecret }) {
  return createHmac('sha256', serverSecret).update('call-token').digest();
}

/** Credentials for coturn's `use-auth-secret`. They expire when the lesson's room closes. */
function createIceServers({ turnUrls, turnSecret }, lesson, userId) {
  if (turnUrls.length === 0) return [];
  const expirySeconds = Math.ceil(getLessonDeadlines(lesson).joinClosesAt / SECOND_MS);
  const username = `${expirySeconds}:${userId}`;
  const credential = createHmac('sha1', turnSecret).update(username).digest('base64');
  return [{ urls: turnUrls, username, credential }];
}

export async function issueCallCredentials(context, userId, lessonId) {
  const { settings, clock } = context;
  const lesson = await findJoinableLesson(context, userId, lessonId);
  const token = await new SignJWT({ lessonId: lesson.id })
    .setProtectedHeader({ alg: TOKEN_ALGORITHM })
    .setSubject(userId)
    .setExpirationTime(addMinutes(clock.getNow(), TOKEN_LIFETIME_MINUTES))
    .sign(deriveSigningKey(settings));
  const iceServers = createIceServers(settings, lesson, userId);
  return { roomName: lesson.roomName, token, iceServers };
}

/** Returns `{ userId, lessonId }`. */
export async function verifyCallToken({ settings, clock }, token) {
  const options = { algorithms: [TOKEN_ALGORITHM], currentDate: clock.getNow() };
  try {
    const { payload } = await jwtVerify(token, deriveSigningKey(settings), options);
    return { userId: payload.sub, lessonId: payload.lessonId };
  } catch (error) {
    throw new ApiError(401, 'invalid_call_token', `token was refused: ${error.code}`);
  }
}
