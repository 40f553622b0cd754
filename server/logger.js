import pino from 'pino';

// Allow lists: headers carry tokens, query strings carry names, and a Sequelize error carries
// the values bound to its statement.
export const LOG_SERIALIZERS = {
  req: (request) => ({ method: request.method, path: request.originalUrl.split('?')[0] }),
  res: (response) => ({ statusCode: response.statusCode }),
  err: (error) => ({ type: error.name, message: error.message, stack: error.stack }),
};

export function createLogger({ logLevel }, destination) {
  return pino({ level: logLevel, serializers: LOG_SERIALIZERS }, destination);
}
