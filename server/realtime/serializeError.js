import { ApiError } from '../errors.js';

/** Returns `{ status, code, message }`. An unexpected error is logged and its text withheld. */
export function serializeError({ logger }, error) {
  if (error instanceof ApiError) {
    return { status: error.status, code: error.code, message: error.message };
  }
  logger.error({ err: error }, 'call signalling failed');
  return { status: 500, code: 'internal_error', message: 'internal error' };
}
