import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

const PHOTO_OPTIONS = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1], quality: 0.8 };

// Each function resolves to `{ uri, name, size }`, or to null when the user cancels.
export const pickers = {
  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync(PHOTO_OPTIONS);
    return canceled
      ? null
      : { uri: assets[0].uri, name: assets[0].fileName, size: assets[0].fileSize };
  },

  async pickDocument(mimeTypes) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
    return canceled ? null : { uri: assets[0].uri, name: assets[0].name, size: assets[0].size };
  },
};
