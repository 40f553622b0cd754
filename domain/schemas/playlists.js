import { MAX_PLAYLIST_NAME_LENGTH } from '../playlists.js';
import { createSingleLineField } from './fields.js';
import { object } from './yup.js';

export const playlistSchema = object({
  name: createSingleLineField(MAX_PLAYLIST_NAME_LENGTH).required(),
});
