import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { APP_LANGUAGE_CODES } from '@rehal/domain/languages';
import { createSearchTerms } from '@rehal/domain/shelf/search';
import { findArticle, searchArticles } from '../../../src/data/shelfQueries.js';
import { openBundledDatabase } from '../../support/bundledDatabases.js';

const database = await openBundledDatabase('shelf.db');

async function listMatchingIds(language, query) {
  const results = await searchArticles(database, language, createSearchTerms(query));
  return results.map(({ article }) => article.id);
}

const FIRST_RESULT_CASES = [
  ['en', '  NUH ', 'nuh'],
  ['en', 'Moses', 'musa'],
  ['en', "Shu'ayb", 'shuayb'],
  ['en', 'hoop', 'sulayman'],
  ['en', 'musa magicians', 'musa'],
  ['ar', 'ابراهيم', 'ibrahim'],
  ['ar', 'يُونُس', 'yunus'],
  ['ar', 'الهدهد', 'sulayman'],
  ['ar', 'bilal', 'bilal'],
  ['ur', 'خدیجہ', 'khadijah'],
];

for (const [language, query, expectedId] of FIRST_RESULT_CASES) {
  test(`"${query}" finds ${expectedId} first in ${language}`, async () => {
    assert.equal((await listMatchingIds(language, query))[0], expectedId);
  });
}

test('a Latin term does not match the middle of a word', async () => {
  assert.deepEqual(await listMatchingIds('en', 'ark'), ['nuh']);
});

test('a match in the text gives the index of its block', async () => {
  const [{ article, match }] = await searchArticles(database, 'en', createSearchTerms('Judi'));
  const { blocks } = await findArticle(database, 'en', article.id);
  assert.match(blocks[match.blockIndex].text, /Mount Judi/);
});

for (const language of APP_LANGUAGE_CODES) {
  test(`every suggested search has a result in ${language}`, async () => {
    const messages = JSON.parse(readFileSync(`src/i18n/locales/${language}/shelf.json`));
    for (const example of Object.values(messages.search.examples)) {
      assert.notDeepEqual(await listMatchingIds(language, example), [], example);
    }
  });
}

for (const [language, expectedLanguage] of Object.entries({ ar: 'ar', fr: 'en' })) {
  test(`an article requested in ${language} is returned in ${expectedLanguage}`, async () => {
    assert.equal((await findArticle(database, language, 'nuh')).language, expectedLanguage);
  });
}
