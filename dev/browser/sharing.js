import { setStringAsync } from 'expo-clipboard';
import { readBlob } from './files';

function downloadBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

// A desktop browser has no share sheet, so whatever is shared becomes a download.
export const sharing = {
  copyText: (text) => setStringAsync(text),
  shareText: async (text) => downloadBlob(new Blob([text]), 'shared.txt'),
  shareFile: async (path) => downloadBlob(await readBlob(path), path.split('/').at(-1)),
};
