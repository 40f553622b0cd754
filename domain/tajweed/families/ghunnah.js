export const NASAL_LETTERS = ['nun', 'mim'];

/** A nun or a mim with shaddah is held in the nose. */
export function findGhunnahRule({ id, hasShaddah }) {
  return hasShaddah && NASAL_LETTERS.includes(id) ? { ruleId: 'ghunnah', cause: 'shaddah' } : null;
}
