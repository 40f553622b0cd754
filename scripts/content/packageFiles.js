import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths.js';

// The data packages' export maps omit their JSON and font files, so `import` cannot reach them.
export function getPackageFilePath(relativePath) {
  return path.join(ROOT_DIRECTORY, 'node_modules', relativePath);
}

export function readPackageJson(relativePath) {
  return JSON.parse(readFileSync(getPackageFilePath(relativePath)));
}
