// Builds each stale target in content/targets. A target module exports `inputPaths` (relative to
// the root), `outputPaths` and `buildTarget({ readSource })`.
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createSourceReader } from './content/sources.js';
import { hashFiles } from './hashFiles.js';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './paths.js';

const TARGETS_PATH = 'scripts/content/targets';
// A data package's manifest changes with its version.
const DATA_PACKAGE_NAMES = [
  '@ghoran/text',
  '@ghoran/translation',
  '@kmaslesa/holy-quran-word-by-word-full-data',
  'city-timezones',
  'quran-json',
  'quran-meta',
];
const COMMON_INPUT_PATHS = [
  'content/sources.json',
  ...DATA_PACKAGE_NAMES.map((name) => `node_modules/${name}/package.json`),
];
const STAMP_DIRECTORY = path.join(CACHE_DIRECTORY, 'content');

const { values: options } = parseArgs({ options: { strict: { type: 'boolean' } } });
const { readSource, failures } = createSourceReader();

async function isTargetCurrent(target, stampPath, inputHash) {
  if (![stampPath, ...target.outputPaths].every(existsSync)) return false;
  const stamp = JSON.parse(await readFile(stampPath));
  if (stamp.inputHash !== inputHash) return false;
  for (const source of stamp.missingSources) {
    if (await readSource(source)) return false;
  }
  return true;
}

async function updateTarget(fileName) {
  const target = await import(`./content/targets/${fileName}`);
  const { name } = path.parse(fileName);
  const stampPath = path.join(STAMP_DIRECTORY, `${name}.json`);
  const inputHash = hashFiles([
    `${TARGETS_PATH}/${fileName}`,
    ...COMMON_INPUT_PATHS,
    ...target.inputPaths,
  ]);
  if (await isTargetCurrent(target, stampPath, inputHash)) return;

  console.log(`Building ${name}`);
  await rm(stampPath, { force: true });
  const previousFailureCount = failures.length;
  await target.buildTarget({ readSource });
  const missingSources = failures.slice(previousFailureCount).map(({ source }) => source);
  await writeFile(stampPath, JSON.stringify({ inputHash, missingSources }));
}

await mkdir(STAMP_DIRECTORY, { recursive: true });
const fileNames = await readdir(path.join(ROOT_DIRECTORY, TARGETS_PATH));
for (const fileName of fileNames.filter((name) => name.endsWith('.js'))) {
  await updateTarget(fileName);
}

for (const { source, reason } of failures) {
  console.warn(`Not installed: ${source.kind} ${path.basename(source.path)} (${reason})`);
}
if (options.strict && failures.length > 0) process.exit(1);
console.log('Content is up to date');
