import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE_MS } from '@rehal/domain/time';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../paths.js';

const DEFAULT_BASE_URL = 'https://raw.githubusercontent.com';
const DEFAULT_MIRROR_DIRECTORY = path.join(ROOT_DIRECTORY, '../shared/content');
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
const SOURCE_GROUPS = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'content/sources.json')));

/** Lists the pinned files of one `kind`. `path` is `<owner>/<name>/<commit>/<file>`. */
export function listSources(kind) {
  return SOURCE_GROUPS.filter((group) => group.kind === kind).flatMap(
    ({ repository, commit, files }) =>
      files.map((file) => ({ ...file, kind, path: `${repository}/${commit}/${file.path}` })),
  );
}

function hasChecksum(contents, sha256) {
  return createHash('sha256').update(contents).digest('hex') === sha256;
}

function readVerifiedFile(directory, source) {
  const filePath = path.join(directory, source.path);
  if (!existsSync(filePath)) return null;
  const contents = readFileSync(filePath);
  return hasChecksum(contents, source.sha256) ? contents : null;
}

/**
 * `readSource` returns a verified Buffer from the cache, the mirror or the URL. When none has the
 * file it returns null and appends `{ source, reason }` to `failures`.
 */
export function createSourceReader({
  cacheDirectory = path.join(CACHE_DIRECTORY, 'sources'),
  mirrorDirectory = process.env.CONTENT_MIRROR_DIRECTORY ?? DEFAULT_MIRROR_DIRECTORY,
  baseUrl = DEFAULT_BASE_URL,
} = {}) {
  const failures = [];
  // One connection failure ends all downloads, so an offline build waits once, not once per file.
  let connectionError = null;

  async function fetchSource(source) {
    if (connectionError) throw connectionError;
    const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
    try {
      return await fetch(`${baseUrl}/${encodeURI(source.path)}`, { signal });
    } catch (cause) {
      connectionError = new Error(`${baseUrl} is unreachable`, { cause });
      throw connectionError;
    }
  }

  async function downloadSource(source) {
    const response = await fetchSource(source);
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    const contents = Buffer.from(await response.arrayBuffer());
    if (!hasChecksum(contents, source.sha256)) throw new Error(`SHA-256 is not ${source.sha256}`);
    const filePath = path.join(cacheDirectory, source.path);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, contents);
    return contents;
  }

  async function readSource(source) {
    try {
      return (
        readVerifiedFile(cacheDirectory, source) ??
        readVerifiedFile(mirrorDirectory, source) ??
        (await downloadSource(source))
      );
    } catch (error) {
      failures.push({ source, reason: error.message });
      return null;
    }
  }

  return { readSource, failures };
}
