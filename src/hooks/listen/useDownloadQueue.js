import { useAudioEngine } from './useAudioEngine';

/** Returns `{ startDownloads, cancelDownload, deleteDownload }`. */
export function useDownloadQueue() {
  return useAudioEngine().downloadQueue;
}
