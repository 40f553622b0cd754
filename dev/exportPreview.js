// Exports the minified preview that browser tests, screenshots and benchmarks load.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { hashFiles } from '../scripts/hashFiles.js';
import { ROOT_DIRECTORY } from '../scripts/paths.js';
import { EXPO_ENVIRONMENT } from './expoEnvironment.js';

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const STAMP_PATH = path.join(PREVIEW_DIRECTORY, 'input-hash.txt');
const INPUT_PATHS = [
  'App.js',
  'assets',
  'babel.config.cjs',
  'src',
  'domain',
  'dev/babel.config.cjs',
  'dev/browser',
  'dev/index.js',
  'dev/metro.config.cjs',
  'dev/preview',
  'dev/testLogins.js',
  'metro.config.cjs',
  'package-lock.json',
];

export default function exportPreview() {
  const inputHash = hashFiles(INPUT_PATHS);
  if (existsSync(STAMP_PATH) && readFileSync(STAMP_PATH, 'utf8') === inputHash) return;
  execFileSync('npx', ['expo', 'export', 'dev', '--platform', 'web'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(STAMP_PATH, inputHash);
}
