import { createHash, randomBytes } from 'node:crypto';
import { addMinutes, MINUTES_PER_DAY } from '@rehal/domain/time';
import { Op } from 'sequelize';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MINUTES = 180 * MINUTES_PER_DAY;

// A token has 256 random bits, so an unkeyed hash cannot be reversed.
export function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

export function getSessionExpiry(startInstant) {
  return addMinutes(startInstant, SESSION_LIFETIME_MINUTES);
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession({ database, clock }, userId, transaction) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = getSessionExpiry(clock.getNow());
  await database.models.Session.create(
    { tokenHash: hashToken(token), userId, expiresAt },
    { transaction },
  );
  return token;
}

/** Returns null when `token` is unknown, revoked or expired. */
export async function findSessionUser({ database, clock }, token) {
  const { User } = database.models;
  // Every request runs this. On SQLite a model finder would also read both tables' definitions.
  const [row] = await database.sequelize.query(
    `SELECT users.* FROM sessions JOIN users ON users.id = user_id
    WHERE token_hash = :tokenHash AND expires_at > :now`,
    {
      replacements: { tokenHash: hashToken(token), now: clock.getNow() },
      model: User,
      mapToModel: true,
      raw: true,
    },
  );
  if (!row) return null;
  const values = { ...row, createdAt: new Date(row.createdAt) };
  return User.build(values, { isNewRecord: false, raw: true });
}

/** The session's device token is deleted with it. */
export async function revokeSession({ database }, tokenHash) {
  await database.runTransaction((transaction) =>
    database.models.Session.destroy({ where: { tokenHash }, transaction }),
  );
}

export async function deleteExpiredSessions({ database, clock }) {
  const where = { expiresAt: { [Op.lte]: clock.getNow() } };
  await database.runTransaction((transaction) =>
    database.models.Session.destroy({ where, transaction }),
  );
}
