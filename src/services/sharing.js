import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { getFile } from './files';

export const sharing = {
  copyText: (text) => setStringAsync(text),
  shareText: (text) => Share.share({ message: text }),
  /** `path` is a path in the files service. */
  shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
};
