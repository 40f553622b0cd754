import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createNotFoundError } from '../../errors.js';

// Written by `npm run content:build`.
const PACKS_DIRECTORY = path.resolve(import.meta.dirname, '../../generated/packs');

/** Returns `{ id, sizeBytes, sha256 }` for each pack. */
export async function listPacks() {
  return JSON.parse(await readFile(path.join(PACKS_DIRECTORY, 'catalog.json')));
}

export async function getPackFile(packId) {
  if (!(await listPacks()).some(({ id }) => id === packId)) throw createNotFoundError('pack');
  return { directory: PACKS_DIRECTORY, fileName: `${packId}.db` };
}
