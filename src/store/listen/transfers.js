import { create } from 'zustand';

/**
 * Downloads that have not completed, by recitation key and in order of request. A transfer is
 * `{ reciter, surah, sizeBytes, status, fraction, error }`; `status` is "queued", "downloading" or
 * "failed".
 */
export const useTransferStore = create(() => ({ transfers: {} }));

export function updateTransfer(key, changes) {
  useTransferStore.setState(({ transfers }) => ({
    transfers: { ...transfers, [key]: { ...transfers[key], ...changes } },
  }));
}

export function removeTransfer(key) {
  const transfers = { ...useTransferStore.getState().transfers };
  delete transfers[key];
  useTransferStore.setState({ transfers });
}
