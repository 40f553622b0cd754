import { ApiError } from '../errors.js';

const CODES_BY_STATUS = { 404: 'not_found', 413: 'payload_too_large' };

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  // Express and its body parser give a malformed request a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    const code = CODES_BY_STATUS[error.status] ?? 'invalid_input';
    return new ApiError(error.status, code, error.expose ? error.message : code);
  }
  return new ApiError(500, 'internal_error', 'internal server error');
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const { status, code, message, fields } = convertToApiError(error);
  // pino-http logs `response.err` with the request.
  if (status >= 500) response.err = error;
  return response.status(status).type('json').json({ error: { code, message, fields } });
}
