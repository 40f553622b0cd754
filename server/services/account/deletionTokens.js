// The deletion page has no session. A token carries the verified account to its last step.
import { createHmac } from 'node:crypto';
import { addMinutes } from '@rehal/domain/time';
import { jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../../errors.js';

const LIFETIME_MINUTES = 10;
const ALGORITHM = 'HS256';

function deriveKey(settings) {
  return createHmac('sha256', settings.serverSecret).update('account-deletion').digest();
}

export function issueDeletionToken({ settings, clock }, userId) {
  return new SignJWT({ sub: userId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(addMinutes(clock.getNow(), LIFETIME_MINUTES))
    .sign(deriveKey(settings));
}

/** Returns the user id. */
export async function verifyDeletionToken({ settings, clock }, token) {
  try {
    const options = { algorithms: [ALGORITHM], currentDate: clock.getNow() };
    return (await jwtVerify(token, deriveKey(settings), options)).payload.sub;
  } catch (error) {
    throw new ApiError(400, 'code_expired', `deletion token was refused: ${error.code}`);
  }
}
