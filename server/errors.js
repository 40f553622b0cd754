/** An error that the client is meant to receive. The app translates `code`. */
export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** Also the reply for another user's record, so that its existence is not disclosed. */
export function createNotFoundError(resourceName) {
  return new ApiError(404, 'not_found', `${resourceName} not found`);
}
