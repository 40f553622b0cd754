import path from 'node:path';
import { normalizeEmail } from '@rehal/domain/schemas/account';
import { cleanEnv, host, makeValidator, num, port, url } from 'envalid';

const MIN_SECRET_LENGTH = 32;
const MAX_PERCENT = 100;

function parseNonEmptyText(text) {
  if (text.trim() === '') throw new Error('must not be empty');
  return text.trim();
}

const textValidator = makeValidator(parseNonEmptyText);
const listValidator = makeValidator((text) => text.split(',').map(parseNonEmptyText));

const secretValidator = makeValidator((text) => {
  if (text.length >= MIN_SECRET_LENGTH) return text;
  throw new Error(`must have at least ${MIN_SECRET_LENGTH} characters; received ${text.length}`);
});

const percentValidator = makeValidator((text) => {
  const percent = Number(text);
  if (percent >= 0 && percent <= MAX_PERCENT) return percent;
  throw new Error(`must be a number from 0 to ${MAX_PERCENT}; received ${text}`);
});

const VARIABLES = {
  PUBLIC_URL: url({ desc: 'HTTPS address at which phones reach this server' }),
  DATA_DIRECTORY: textValidator({ desc: 'Directory for the database, uploads and audio' }),
  SERVER_SECRET: secretValidator({ desc: 'Key for sign-in code hashes and call tokens' }),
  SMTP_URL: url({ desc: 'Mail server, such as smtps://user:password@mail.example.com' }),
  MAIL_FROM: textValidator({ desc: 'Sender address of every email' }),
  TURN_URLS: listValidator({ desc: 'Comma-separated turn: or turns: URLs' }),
  TURN_SECRET: secretValidator({ desc: "coturn's static-auth-secret" }),
  ADMIN_EMAILS: listValidator({ desc: "Comma-separated administrators' email addresses" }),
  HOST: host({ default: '127.0.0.1' }),
  PORT: port({ default: 3000 }),
  TRUSTED_PROXIES: listValidator({ default: ['loopback'] }),
  PLATFORM_FEE_PERCENT: percentValidator({ default: 0 }),
  REQUESTS_PER_MINUTE: num({ default: 600 }),
  SIGN_IN_REQUESTS_PER_MINUTE: num({ default: 10 }),
  LOG_LEVEL: textValidator({
    default: 'info',
    choices: ['debug', 'info', 'warn', 'error', 'silent'],
  }),
};

/** Exits the process, naming each variable that is missing or invalid. */
export function readSettings(environment) {
  const variables = cleanEnv(environment, VARIABLES);
  return {
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    dataDirectory: path.resolve(variables.DATA_DIRECTORY),
    serverSecret: variables.SERVER_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    turnUrls: variables.TURN_URLS,
    turnSecret: variables.TURN_SECRET,
    adminEmails: variables.ADMIN_EMAILS.map(normalizeEmail),
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    platformFeePercent: variables.PLATFORM_FEE_PERCENT,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    signInRequestsPerMinute: variables.SIGN_IN_REQUESTS_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
  };
}
