export const NETWORK_ERROR_CODE = 'network_unreachable';

/** `status` is undefined when no response arrived. */
export class ApiError extends Error {
  constructor({ status, code, message, fields }) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** True when the same request can succeed later without a change. */
export function isTransientError(error) {
  return error.code === NETWORK_ERROR_CODE || error.status === 429 || error.status >= 500;
}
