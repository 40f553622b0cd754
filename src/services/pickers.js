import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

// "compatible" makes an iPhone convert HEIC to JPEG.
const IMAGE_OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.8,
  preferredAssetRepresentationMode: 'compatible',
};
const SQUARE_CROP_OPTIONS = { allowsEditing: true, aspect: [1, 1] };

async function pickFromImageLibrary(cropOptions) {
  const { canceled, assets } = await launchImageLibraryAsync({ ...IMAGE_OPTIONS, ...cropOptions });
  if (canceled) return null;
  return { uri: assets[0].uri, name: assets[0].fileName, size: assets[0].fileSize };
}

// Each function resolves to `{ uri, name, size }`, or to null when the user cancels.
export const pickers = {
  pickPhoto: () => pickFromImageLibrary(SQUARE_CROP_OPTIONS),
  pickImage: () => pickFromImageLibrary(),

  async pickDocument(mimeTypes) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
    return canceled ? null : { uri: assets[0].uri, name: assets[0].name, size: assets[0].size };
  },
};
