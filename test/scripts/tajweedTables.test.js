import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { TAJWEED_RULE_IDS } from '@rehal/domain/tajweed/rules';
import { readBundledDatabase } from '../support/bundledDatabases.js';

const database = await readBundledDatabase('quran.db');
const MESSAGES = JSON.parse(readFileSync('src/i18n/locales/en/tajweed.json'));

function listDistinctValues(column, condition = 'TRUE') {
  const query = `SELECT DISTINCT ${column} FROM tajweed_spans WHERE ${condition}`;
  return database.exec(query)[0].values.flat().sort();
}

test('every rule occurs in the stored spans', () => {
  assert.deepEqual(listDistinctValues('rule_id'), TAJWEED_RULE_IDS.toSorted());
});

test('the stored causes are exactly those that have an explanation', () => {
  assert.deepEqual(listDistinctValues('cause'), Object.keys(MESSAGES.causes).sort());
});

test('no explanation names a trigger that its span lacks', () => {
  const causes = listDistinctValues('cause', 'trigger_letter IS NULL');
  assert.deepEqual(
    causes.filter((cause) => MESSAGES.causes[cause].includes('{{trigger}}')),
    [],
  );
});
