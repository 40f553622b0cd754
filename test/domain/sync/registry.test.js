import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { DEFAULT_READER_PREFERENCES } from '@rehal/domain/readerPreferences';
import { validateInput } from '@rehal/domain/schemas/validateInput';
import { findCollection } from '@rehal/domain/sync/registry';

const COLLECTIONS_URL = new URL('../../../domain/sync/collections/', import.meta.url);

for (const fileName of readdirSync(COLLECTIONS_URL).filter((name) => name.endsWith('.js'))) {
  test(`the registry lists the collections of ${fileName}`, async () => {
    const moduleExports = Object.values(await import(new URL(fileName, COLLECTIONS_URL)));
    const collections = moduleExports.filter((value) => value.valueSchema);
    assert.notEqual(collections.length, 0);
    for (const { name } of collections) assert.equal(findCollection(name)?.name, name);
  });
}

test('the preferences collection has a field for every reader preference', () => {
  const { valueSchema } = findCollection('preferences');
  const { value } = validateInput(valueSchema, DEFAULT_READER_PREFERENCES);
  assert.deepEqual(value, DEFAULT_READER_PREFERENCES);
});
