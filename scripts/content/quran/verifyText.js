import assert from 'node:assert/strict';
import { readPackageJson } from '../packageFiles.js';

const EXPECTED_ROW_COUNTS = { surahs: 114, verses: 6236, words: 77429 };

const VERSE_TEXTS_QUERY = `
  SELECT v.surah || ':' || v.number,
    ifnull(v.quarter_mark, '') || group_concat(w.text_uthmani, '' ORDER BY w.position)
  FROM verses v JOIN words w ON w.surah = v.surah AND w.verse = v.number
  GROUP BY v.surah, v.number ORDER BY v.surah, v.number
`;

function removeSpaces(text) {
  return text.replace(/\s/g, '');
}

/** Throws unless the stored words equal their source code point for code point, apart from spaces. */
export function verifyText(database) {
  for (const [tableName, expectedCount] of Object.entries(EXPECTED_ROW_COUNTS)) {
    const [[rowCount]] = database.exec(`SELECT count(*) FROM ${tableName}`)[0].values;
    assert.equal(rowCount, expectedCount, `${tableName} has ${rowCount} of ${expectedCount} rows`);
  }

  const sourceTexts = readPackageJson('@ghoran/text/json/quran-text-hafs.json');
  database.exec(VERSE_TEXTS_QUERY)[0].values.forEach(([verseKey, text], index) => {
    const message = `text_uthmani of ${verseKey} differs from its source`;
    assert.equal(removeSpaces(text), removeSpaces(sourceTexts[index]), message);
  });
}
