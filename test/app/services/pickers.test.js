import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickers } from '../../../src/services/pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const CANCELLED_RESULT = { canceled: true, assets: null };
const EXPECTED_FILE = { uri: 'file:///cache/ijazah.jpg', name: 'ijazah.jpg', size: 2048 };

test('returns the picked photo', async () => {
  const asset = { uri: EXPECTED_FILE.uri, fileName: 'ijazah.jpg', fileSize: 2048 };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await pickers.pickPhoto()).toEqual(EXPECTED_FILE);
});

test('returns the picked document', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...EXPECTED_FILE, mimeType: 'image/jpeg' }],
  });
  expect(await pickers.pickDocument(['image/*'])).toEqual(EXPECTED_FILE);
});

test('returns null when the photo picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  expect(await pickers.pickPhoto()).toBeNull();
});

test('returns null when the document picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);
  expect(await pickers.pickDocument(['image/*'])).toBeNull();
});
