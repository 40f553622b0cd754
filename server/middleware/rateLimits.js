import { MINUTE_MS } from '@rehal/domain/time';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors.js';

function limitRequests(requestsPerMinute, options) {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (request, response, next) =>
      next(new ApiError(429, 'rate_limited', `limit is ${requestsPerMinute} requests per minute`)),
    ...options,
  });
}

export function limitRequestsByAddress(requestsPerMinute) {
  return limitRequests(requestsPerMinute);
}

/** Mount after `requireUser`. */
export function limitRequestsByUser(requestsPerMinute) {
  return limitRequests(requestsPerMinute, { keyGenerator: (request) => request.user.id });
}
