import { create } from 'zustand';
import { createDeviceStore } from '../persistence';
import { createStoredItem } from './library';

/**
 * Downloads that have not completed, by recitation key and in order of request. A transfer is
 * `{ reciter, surah, sizeBytes, status, fraction, error }`; `status` is "queued", "downloading" or
 * "failed".
 */
export const useTransferStore = create(() => ({ transfers: {} }));

/** The transfers without their progress, saved so that they start again at the next launch. */
export const usePendingDownloadStore = createDeviceStore('pendingAudioDownloads', { items: [] });

export function savePendingDownloads() {
  const items = Object.values(useTransferStore.getState().transfers).map(createStoredItem);
  usePendingDownloadStore.setState({ items });
}

export function updateTransfer(key, changes) {
  useTransferStore.setState(({ transfers }) => ({
    transfers: { ...transfers, [key]: { ...transfers[key], ...changes } },
  }));
}

export function removeTransfer(key) {
  const transfers = { ...useTransferStore.getState().transfers };
  delete transfers[key];
  useTransferStore.setState({ transfers });
  savePendingDownloads();
}
