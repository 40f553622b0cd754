import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

// A captive portal or an error page can arrive with status 200.
const AUDIO_TYPE_PATTERN = /^(audio\/|application\/octet-stream)/;

/** With If-Range, a server whose file has changed sends the whole file instead of its remainder. */
async function getResumeHeaders(partialPath, validatorPath) {
  if (![partialPath, validatorPath].every(existsSync)) return {};
  const { size } = await stat(partialPath);
  const validator = await readFile(validatorPath, 'utf8');
  return validator ? { Range: `bytes=${size}-`, 'If-Range': validator } : {};
}

/**
 * Downloads `url` to `outputPath`, which appears only when it is complete, and continues an
 * interrupted attempt. Returns false for status 404, and throws on any other failure.
 */
export async function downloadFile(url, outputPath) {
  const partialPath = `${outputPath}.partial`;
  const validatorPath = `${outputPath}.validator`;
  const headers = await getResumeHeaders(partialPath, validatorPath);
  const response = await fetch(url, { headers });
  const contentType = response.headers.get('Content-Type');

  if (!response.ok || !AUDIO_TYPE_PATTERN.test(contentType)) {
    await response.body?.cancel();
    if (response.status === 404) return false;
    if (response.status === 416) await rm(partialPath, { force: true });
    throw new Error(`HTTP status ${response.status} with Content-Type ${contentType}`);
  }

  await mkdir(path.dirname(outputPath), { recursive: true });
  if (response.status !== 206) {
    await rm(partialPath, { force: true });
    const validator = response.headers.get('ETag') ?? response.headers.get('Last-Modified');
    await writeFile(validatorPath, validator ?? '');
  }
  await pipeline(response.body, createWriteStream(partialPath, { flags: 'a' }));
  await rename(partialPath, outputPath);
  await rm(validatorPath);
  return true;
}
