import { createIdField } from '../../schemas/fields.js';
import { playlistSchema } from '../../schemas/playlists.js';

const idSchema = createIdField().required();

/** The key is the playlist's id. The id of a deleted playlist is never used again. */
export const PLAYLISTS_COLLECTION = {
  name: 'playlists',
  isKey: (key) => idSchema.isValidSync(key),
  valueSchema: playlistSchema,
  isDeletionFinal: true,
};
