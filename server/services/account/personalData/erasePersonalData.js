import { Op } from 'sequelize';
import { deleteStoredFile } from '../../../fileStorage.js';
import { redactIdentity } from './redactIdentity.js';
import { resolvePolicies } from './resolvePolicies.js';

async function applyRedaction(model, { where, redactedAttribute }, user, transaction) {
  const rows = await model.findAll({
    where: { ...where, [redactedAttribute]: { [Op.not]: null } },
    transaction,
  });
  for (const row of rows) {
    const text = redactIdentity(row[redactedAttribute], user.displayName);
    await row.update({ [redactedAttribute]: text }, { transaction });
  }
}

async function applyErasure(context, model, { where, values, getFileKey }, transaction) {
  // Files go before their rows, so that a purge that is interrupted finds them again.
  if (getFileKey) {
    const rows = await model.findAll({ where, transaction });
    const fileKeys = rows.map(getFileKey).filter(Boolean);
    for (const fileKey of fileKeys) await deleteStoredFile(context, fileKey);
  }
  if (values) await model.update(values, { where, transaction });
  else await model.destroy({ where, transaction });
}

/** `stage` is "erasedOnDeletion" or "erasedOnPurge". */
export async function erasePersonalData(context, user, stage, transaction) {
  for (const policy of await resolvePolicies(context, user, transaction)) {
    for (const erasure of policy[stage] ?? []) {
      if (erasure.redactedAttribute) await applyRedaction(policy.model, erasure, user, transaction);
      else await applyErasure(context, policy.model, erasure, transaction);
    }
  }
}
