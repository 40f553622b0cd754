import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { EXPO_ENVIRONMENT } from '../../dev/expoEnvironment.js';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 6_400_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|benchmarks)\/|node_modules\/(sql\.js|react-native-web)\//;

function getBundlePath(platform) {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
  return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
}

before(() => {
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: 'https://rehal.example' },
  });
});

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle contains no development code`, () => {
    const { sources } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`));
    assert.ok(sources.includes('/App.js'), 'source paths must be relative to the repository root');
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );
  });
}

test('the Android bytecode is under 6.4 MB', (t) => {
  const { size } = statSync(getBundlePath('android'));
  t.diagnostic(`Android bytecode: ${size} bytes`);
  assert.ok(
    size < MAX_BYTECODE_BYTES,
    `size must be under ${MAX_BYTECODE_BYTES}; received ${size}`,
  );
});
