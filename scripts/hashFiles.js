import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths.js';

function listFiles(absolutePath) {
  if (statSync(absolutePath).isFile()) return [absolutePath];
  return readdirSync(absolutePath).flatMap((name) => listFiles(path.join(absolutePath, name)));
}

/** Returns one SHA-256 over the names and contents of files and directories under the root. */
export function hashFiles(relativePaths) {
  const hash = createHash('sha256');
  const filePaths = relativePaths.flatMap((name) => listFiles(path.join(ROOT_DIRECTORY, name)));
  for (const filePath of filePaths.sort()) {
    hash.update(path.relative(ROOT_DIRECTORY, filePath)).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}
