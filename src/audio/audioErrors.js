export const AUDIO_OFFLINE_CODE = 'audio_offline';
export const RECITATION_MISSING_CODE = 'recitation_missing';
const REMOTE_URI_PATTERN = /^https?:/;

export function createAudioError(code, message) {
  return Object.assign(new Error(message), { code });
}

export function isStream(uri) {
  return REMOTE_URI_PATTERN.test(uri);
}

/** Players report every failure alike, so the connection tells which message applies. */
export async function classifyPlayerError({ network }, error, uri) {
  if (isStream(uri) && !(await network.isOnline())) {
    return createAudioError(AUDIO_OFFLINE_CODE, error.message);
  }
  return error.code ? error : createAudioError('playback_failed', error.message);
}
