import { randomUUID } from 'node:crypto';
import { postSync } from './syncDevice.js';

/** Saves a playlist as another of the account's devices. Returns the change. */
export async function pushPlaylist(account, name) {
  const updatedAt = new Date().toISOString();
  const change = { collection: 'playlists', key: randomUUID(), value: { name }, updatedAt };
  await postSync(account, { changes: [change] });
  return change;
}

/** A deleted playlist is null. */
export async function pullPlaylists(account) {
  const { changes } = await postSync(account, {});
  return changes.filter(({ collection }) => collection === 'playlists').map(({ value }) => value);
}
