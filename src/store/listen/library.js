import { listReciters } from '@rehal/domain/playback/reciters';
import { createDeviceStore } from '../persistence';

/** The server's last catalog, kept so that the lists work offline. */
export const useCatalogStore = createDeviceStore('audioCatalog', { catalog: null });

/** `downloads` is a list of `{ reciter: { id, name, nameArabic }, surah, sizeBytes }`. */
export const useDownloadStore = createDeviceStore('audioDownloads', { downloads: [] });

export function getReciters() {
  const { catalog } = useCatalogStore.getState();
  return listReciters(catalog?.reciters ?? [], useDownloadStore.getState().downloads);
}

export function getRecitationKey({ reciter, surah }) {
  return `${reciter.id}/${surah}`;
}

export function sumSizeBytes(items) {
  return items.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export function unregisterDownload(item) {
  const key = getRecitationKey(item);
  useDownloadStore.setState(({ downloads }) => ({
    downloads: downloads.filter((download) => getRecitationKey(download) !== key),
  }));
}

/** Omits the reciter's list of surahs, which is too large to store with every item. */
export function createStoredItem({ reciter: { id, name, nameArabic }, surah, sizeBytes }) {
  return { reciter: { id, name, nameArabic }, surah, sizeBytes };
}

export function registerDownload(item) {
  unregisterDownload(item);
  const download = createStoredItem(item);
  useDownloadStore.setState(({ downloads }) => ({ downloads: [...downloads, download] }));
}
