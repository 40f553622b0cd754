import { ApiError, createNotFoundError } from '../errors.js';
import { findSessionUser } from '../services/account/sessions.js';
import { isAdministrator } from '../services/account/users.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Sets `request.user`, which is null for a guest or an invalid token. */
export function identifyUser(context) {
  return async (request, response, next) => {
    const token = BEARER_PATTERN.exec(request.get('Authorization') ?? '')?.[1];
    request.sessionToken = token;
    request.user = token ? await findSessionUser(context, token) : null;
    request.isAdministrator = request.user !== null && isAdministrator(context, request.user);
    next();
  };
}

function assertSignedIn(request) {
  if (!request.user) {
    throw new ApiError(401, 'unauthorized', 'Authorization must carry a valid bearer token');
  }
}

export function requireUser(request, response, next) {
  assertSignedIn(request);
  next();
}

export function requireAdministrator(request, response, next) {
  assertSignedIn(request);
  if (!request.isAdministrator) throw createNotFoundError('route');
  next();
}
