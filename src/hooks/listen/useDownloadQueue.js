import { useAudioEngine } from './useAudioEngine';

/** Returns `{ startDownloads, resumeDownloads, cancelDownload, deleteDownload }`. */
export function useDownloadQueue() {
  return useAudioEngine().downloadQueue;
}
