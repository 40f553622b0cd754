import { MINUTE_MS } from '@rehal/domain/time';
import { MAX_UPLOAD_BYTE_COUNT } from '@rehal/domain/uploads';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { getAccountDirectory, useUserStore } from '../store/session';
import { showErrorToast } from '../utils/errorMessages';
import { sanitizeFileName } from '../utils/fileNames';
import { ApiError, NETWORK_ERROR_CODE } from './ApiError';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** `file` comes from the pickers service. One above the size limit is refused without a request. */
export async function uploadPickedFile(api, { file: { uri, size }, ...request }) {
  if (size > MAX_UPLOAD_BYTE_COUNT) {
    const message = `size must be at most ${MAX_UPLOAD_BYTE_COUNT}; received ${size}`;
    throw new ApiError({ code: 'payload_too_large', message });
  }
  return api.sendRequest({ ...request, file: { uri } });
}

/** Replaces the contents of the account's `directoryName` with the file, and returns its path. */
export async function downloadServerFile({ api, files }, { apiPath, fileName, directoryName }) {
  const directory = `${getAccountDirectory(useUserStore.getState().user)}/${directoryName}`;
  const path = `${directory}/${sanitizeFileName(fileName)}`;
  await files.removeDirectory(directory);
  try {
    await files.downloadFile(`${api.serverUrl}/api${apiPath}`, path, {
      headers: api.getAuthHeaders(),
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
  } catch (error) {
    if (error.code === 'storage_full') throw error;
    throw new ApiError({ code: NETWORK_ERROR_CODE, message: error.message });
  }
  return path;
}

/** A mutation that downloads `{ apiPath, fileName, mimeType }` and opens the share sheet. */
export function useShareServerFile() {
  const services = useServices();
  return useMutation({
    async mutationFn({ mimeType, ...file }) {
      // The receiving app can read a file after the sheet closes, so it stays until the next share.
      const path = await downloadServerFile(services, { ...file, directoryName: 'shared' });
      await services.sharing.shareFile(path, mimeType);
    },
    onError: showErrorToast,
  });
}
