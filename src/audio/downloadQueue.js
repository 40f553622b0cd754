import { getRecitationKey, registerDownload, unregisterDownload } from '../store/listen/library';
import {
  removeTransfer,
  savePendingDownloads,
  updateTransfer,
  usePendingDownloadStore,
  useTransferStore,
} from '../store/listen/transfers';
import { removeRecitationFiles, saveRecitationFiles } from './recitationFiles';
import { fetchRecitation } from './recitations';

// Progress is stored in whole percent, so that a fast download does not re-render for each chunk.
const PROGRESS_STEP_COUNT = 100;

function getTransfers() {
  return useTransferStore.getState().transfers;
}

function findQueuedTransfer() {
  return Object.values(getTransfers()).find(({ status }) => status === 'queued');
}

/** Downloads one recitation at a time. A failure is recorded, and the queue continues. */
export function createDownloadQueue(context) {
  let activeDownload = null;

  async function saveRecitation(item, signal) {
    const key = getRecitationKey(item);
    const recitation = await fetchRecitation(context, item, { staleTime: 0 });
    function onProgress({ bytesWritten }) {
      const stepCount = Math.floor((bytesWritten / recitation.sizeBytes) * PROGRESS_STEP_COUNT);
      const fraction = stepCount / PROGRESS_STEP_COUNT;
      if (!signal.aborted && fraction !== getTransfers()[key].fraction) {
        updateTransfer(key, { fraction });
      }
    }
    await saveRecitationFiles(context, item, recitation, { signal, onProgress });
    if (signal.aborted) throw new Error(`download of ${key} was cancelled`);
    registerDownload({ ...item, sizeBytes: recitation.sizeBytes });
  }

  async function runTransfer(transfer) {
    const key = getRecitationKey(transfer);
    const controller = new AbortController();
    activeDownload = { key, controller };
    updateTransfer(key, { status: 'downloading' });
    try {
      await saveRecitation(transfer, controller.signal);
      removeTransfer(key);
    } catch (error) {
      if (!controller.signal.aborted) updateTransfer(key, { status: 'failed', error });
      await removeRecitationFiles(context.files, transfer);
    } finally {
      activeDownload = null;
    }
  }

  async function runQueue() {
    while (!activeDownload && findQueuedTransfer()) await runTransfer(findQueuedTransfer());
  }

  /** Each item is `{ reciter, surah, sizeBytes }`. A failed one is queued again. */
  function startDownloads(items) {
    for (const { reciter, surah, sizeBytes } of items) {
      const key = getRecitationKey({ reciter, surah });
      if (getTransfers()[key]?.status === 'downloading') continue;
      updateTransfer(key, { reciter, surah, sizeBytes, status: 'queued', fraction: 0 });
    }
    savePendingDownloads();
    return runQueue();
  }

  return {
    startDownloads,
    resumeDownloads: () => startDownloads(usePendingDownloadStore.getState().items),

    cancelDownload(item) {
      const key = getRecitationKey(item);
      if (activeDownload?.key === key) activeDownload.controller.abort();
      removeTransfer(key);
    },

    deleteDownload(item) {
      unregisterDownload(item);
      return removeRecitationFiles(context.files, item);
    },
  };
}
