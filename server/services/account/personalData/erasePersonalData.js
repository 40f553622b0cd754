import { deleteStoredFile } from '../../../fileStorage.js';
import { resolvePolicies } from './resolvePolicies.js';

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
      await applyErasure(context, policy.model, erasure, transaction);
    }
  }
}
