import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@rehal/domain/schemas/account';
import { addMinutes } from '@rehal/domain/time';
import { Op } from 'sequelize';
import { ApiError, createNotFoundError } from '../../errors.js';
import { getTranslator } from '../../translations.js';
import { createSession } from './sessions.js';

const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_WINDOW = 5;
const RATE_WINDOW_MINUTES = 30;

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

// Keyed, because all one million codes can be tried against a plain hash in a second.
function hashCode({ serverSecret }, email, code) {
  return createHmac('sha256', serverSecret).update(`sign-in:${email}:${code}`).digest('hex');
}

function getRateWindowStart(clock) {
  return addMinutes(clock.getNow(), -RATE_WINDOW_MINUTES);
}

function storeCode({ database, clock, settings }, email, code) {
  const { SignInCode } = database.models;
  return database.runTransaction(async (transaction) => {
    const where = { email, createdAt: { [Op.gt]: getRateWindowStart(clock) } };
    if ((await SignInCode.count({ where, transaction })) >= MAX_CODES_PER_WINDOW) {
      const limit = `${MAX_CODES_PER_WINDOW} codes in ${RATE_WINDOW_MINUTES} minutes`;
      throw new ApiError(429, 'too_many_codes', `email has reached the limit of ${limit}`);
    }
    const codeHash = hashCode(settings, email, code);
    return SignInCode.create({ email, codeHash, createdAt: clock.getNow() }, { transaction });
  });
}

/** Does not read the users table, so neither the reply nor its timing reveals who has an account. */
export async function sendSignInCode(context, { email, appLang }) {
  const code = generateCode();
  const storedCode = await storeCode(context, email, code);
  const t = getTranslator(appLang, 'signIn');
  try {
    await context.mailer.sendEmail({
      to: email,
      subject: t('subject', { code }),
      text: t('text', { code, minutes: SIGN_IN_CODE_LIFETIME_MINUTES }),
    });
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its code is logged.
    context.logger.error({ smtpErrorCode: error.code }, 'sign-in email was not sent');
    await context.database.runTransaction((transaction) => storedCode.destroy({ transaction }));
    throw new ApiError(503, 'email_unavailable', 'the mail server did not accept the email');
  }
}

function isCodeUsable(storedCode, now) {
  const expiresAt = addMinutes(storedCode.createdAt, SIGN_IN_CODE_LIFETIME_MINUTES);
  return storedCode.attemptCount < MAX_ATTEMPT_COUNT && now < expiresAt;
}

/** Returns an error instead of throwing it, because a rollback would undo the attempt count. */
async function consumeCode({ database, clock, settings }, { email, code }, transaction) {
  const { SignInCode } = database.models;
  const where = { email };
  const newestCode = await SignInCode.findOne({ where, order: [['id', 'DESC']], transaction });
  if (!newestCode || !isCodeUsable(newestCode, clock.getNow())) {
    return new ApiError(400, 'code_expired', 'email has no usable code; request a new one');
  }
  const codeHash = hashCode(settings, email, code);
  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(newestCode.codeHash))) {
    await newestCode.increment('attemptCount', { transaction });
    return new ApiError(400, 'code_incorrect', 'code does not match the newest code for email');
  }
  await SignInCode.destroy({ where, transaction });
  return null;
}

/** Creates the account on its first sign-in. `tz` and `appLang` apply to a new account only. */
export async function signInWithCode(context, { email, code, tz, appLang }) {
  const { database, clock } = context;
  const { User } = database.models;
  const { error, ...session } = await database.runTransaction(async (transaction) => {
    const codeError = await consumeCode(context, { email, code }, transaction);
    if (codeError) return { error: codeError };
    const user =
      (await User.findOne({ where: { email }, transaction })) ??
      (await User.create({ email, tz, appLang, createdAt: clock.getNow() }, { transaction }));
    return { user, token: await createSession(context, user.id, transaction) };
  });
  if (error) throw error;
  return session;
}

/** Consumes the code, and creates neither an account nor a session. */
export async function findUserWithCode(context, { email, code }) {
  const { models, runTransaction } = context.database;
  const error = await runTransaction((transaction) =>
    consumeCode(context, { email, code }, transaction),
  );
  if (error) throw error;
  const user = await models.User.findOne({ where: { email } });
  if (!user) throw createNotFoundError(models.User.name);
  return user;
}

/** A code outlives its validity, because the rate limit counts the stored codes. */
export async function deleteOldSignInCodes({ database, clock }) {
  const where = { createdAt: { [Op.lte]: getRateWindowStart(clock) } };
  await database.runTransaction((transaction) =>
    database.models.SignInCode.destroy({ where, transaction }),
  );
}
