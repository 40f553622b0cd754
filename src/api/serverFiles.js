import { MINUTE_MS } from '@rehal/domain/time';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { getAccountDirectory, useUserStore } from '../store/session';
import { showErrorToast } from '../utils/errorMessages';
import { sanitizeFileName } from '../utils/fileNames';
import { ApiError, NETWORK_ERROR_CODE } from './ApiError';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** A mutation that downloads `{ apiPath, fileName, mimeType }` and opens the share sheet. */
export function useShareServerFile() {
  const { api, files, sharing } = useServices();

  async function downloadFile(apiPath, path) {
    try {
      await files.downloadFile(`${api.serverUrl}/api${apiPath}`, path, {
        headers: api.getAuthHeaders(),
        signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
      });
    } catch (error) {
      throw new ApiError({ code: NETWORK_ERROR_CODE, message: error.message });
    }
  }

  return useMutation({
    async mutationFn({ apiPath, fileName, mimeType }) {
      const directory = `${getAccountDirectory(useUserStore.getState().user)}/shared`;
      const path = `${directory}/${sanitizeFileName(fileName)}`;
      // The receiving app can read a file after the sheet closes, so it stays until the next share.
      await files.removeDirectory(directory);
      await downloadFile(apiPath, path);
      await sharing.shareFile(path, mimeType);
    },
    onError: showErrorToast,
  });
}
