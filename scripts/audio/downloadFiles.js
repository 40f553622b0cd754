import { existsSync } from 'node:fs';
import path from 'node:path';
import { downloadFile } from './downloadFile.js';

const CONCURRENT_DOWNLOAD_COUNT = 4;
const MAX_ATTEMPT_COUNT = 3;
// Past this, the host or the connection is down, and the remaining files would fail too.
const MAX_CONSECUTIVE_FAILURE_COUNT = 10;

async function downloadWithRetries(url, outputPath, attemptNumber = 1) {
  try {
    return await downloadFile(url, outputPath);
  } catch (error) {
    if (attemptNumber === MAX_ATTEMPT_COUNT) throw error;
    return downloadWithRetries(url, outputPath, attemptNumber + 1);
  }
}

/**
 * Downloads each of `files` (`{ url, path }`) that the library lacks. Calls
 * `onProgress(finishedCount)` after each, and returns
 * `{ presentCount, downloadedCount, missingUrls, failures }`.
 */
export async function downloadFiles(files, { libraryDirectory, onProgress }) {
  const getOutputPath = (file) => path.join(libraryDirectory, file.path);
  const absentFiles = files.filter((file) => !existsSync(getOutputPath(file)));
  const presentCount = files.length - absentFiles.length;
  const report = { presentCount, downloadedCount: 0, missingUrls: [], failures: [] };
  // The workers share this iterator, so each file goes to one of them.
  const pendingFiles = absentFiles.values();
  let finishedCount = presentCount;
  let consecutiveFailureCount = 0;

  async function runWorker() {
    for (const file of pendingFiles) {
      if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) return;
      try {
        if (await downloadWithRetries(file.url, getOutputPath(file))) report.downloadedCount += 1;
        else report.missingUrls.push(file.url);
        consecutiveFailureCount = 0;
      } catch (error) {
        report.failures.push({ url: file.url, reason: (error.cause ?? error).message });
        consecutiveFailureCount += 1;
      }
      finishedCount += 1;
      onProgress(finishedCount);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, runWorker));
  return report;
}
