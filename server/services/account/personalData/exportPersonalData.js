import { UNPAID_STATES } from '@rehal/domain/marketplace/lessons';
import { Op, Utils } from 'sequelize';
import { listDetailedLessons } from '../../marketplace/lessons.js';
import { findRecords } from '../recordRows.js';
import { resolvePolicies } from './resolvePolicies.js';

/** A tutor is never shown a lesson that was not paid for. */
function listVisibleLessons(context, userId) {
  const taughtLessons = { tutorId: userId, state: { [Op.notIn]: UNPAID_STATES } };
  return listDetailedLessons(context, { [Op.or]: [{ studentId: userId }, taughtLessons] });
}

/** Returns `lessons`, `records`, and the rows of each other exported table under its name. */
export async function exportPersonalData(context, user) {
  const where = { userId: user.id };
  const records = await findRecords(context, { where, order: ['collection', 'key'] });
  const data = {
    lessons: await listVisibleLessons(context, user.id),
    records: records.filter(({ value }) => value !== null),
  };
  for (const { model, exported } of await resolvePolicies(context, user)) {
    if (exported) data[Utils.camelize(model.tableName)] = await model.findAll(exported);
  }
  return data;
}
