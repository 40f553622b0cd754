import express from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { createNotFoundError } from './errors.js';
import { LOG_SERIALIZERS } from './logger.js';
import { identifyUser } from './middleware/authentication.js';
import { handleError } from './middleware/handleError.js';
import { limitRequestsByAddress } from './middleware/rateLimits.js';
import { createDeletionPageRouter } from './routes/account/deletionPage/router.js';
import { createApiRouter } from './routes/index.js';

const MAX_JSON_BODY_SIZE = '256kb';

function logRequests(logger) {
  return pinoHttp({
    logger,
    serializers: LOG_SERIALIZERS,
    wrapSerializers: false,
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}

function setApiHeaders(clock) {
  return (request, response, next) => {
    response.set('Cache-Control', 'no-store');
    // The app measures its clock offset from this header, so that a wrong phone clock moves
    // neither the join window nor a payment countdown.
    response.set('X-Server-Time', clock.getNow().toISOString());
    next();
  };
}

/** `context` is `{ settings, database, logger, clock, mailer, paymentService, pushService }`. */
export function createApp(context) {
  const { settings, logger, clock } = context;
  const app = express();
  app.set('trust proxy', settings.trustedProxies);
  app.set('etag', false);
  app.use(logRequests(logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'same-site' } }));
  app.use(limitRequestsByAddress(settings.requestsPerMinute));
  app.use(
    '/api',
    setApiHeaders(clock),
    express.json({ limit: MAX_JSON_BODY_SIZE }),
    identifyUser(context),
    createApiRouter(context),
  );
  app.use(createDeletionPageRouter(context));
  app.use(() => {
    throw createNotFoundError('route');
  });
  app.use(handleError);
  return app;
}
