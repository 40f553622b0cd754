import { createIdField } from '@rehal/domain/schemas/fields';
import { Op } from 'sequelize';
import { createNotFoundError } from './errors.js';

export const PAGE_SIZE = 20;

const idField = createIdField().required();

/** Returns the row with the UUID `id` that also matches `where`, or throws 404. */
export async function findRecord(model, id, { where = {}, ...options } = {}) {
  const conditions = [{ [model.primaryKeyAttribute]: id }, where];
  const record =
    idField.isValidSync(id) &&
    (await model.findOne({ where: { [Op.and]: conditions }, ...options }));
  if (!record) throw createNotFoundError(model.name);
  return record;
}

/** Returns `{ rows, nextCursor }`. The cursor is a row offset, so `options.order` must be total. */
export async function findPage(model, { cursor = 0, ...options }) {
  const rows = await model.findAll({ ...options, offset: cursor, limit: PAGE_SIZE + 1 });
  const nextCursor = rows.length > PAGE_SIZE ? String(cursor + PAGE_SIZE) : null;
  return { rows: rows.slice(0, PAGE_SIZE), nextCursor };
}
