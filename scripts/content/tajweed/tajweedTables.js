import { assignColorGroups } from '@rehal/domain/tajweed/colorGroups';
import { findSpans } from '@rehal/domain/tajweed/findSpans';
import { insertRows } from '../sqliteFiles.js';
import { createSegmentCalculator } from './wordSegments.js';

export const TAJWEED_INPUT_PATHS = [
  'domain/tajweed',
  'scripts/content/tajweed',
  'scripts/content/textShaping.js',
];

// `span_index` is the reading order within the verse. `trigger_letter` is the following letter
// that brings the rule about, and `trigger_position` is its word.
const SCHEMA = `
  CREATE TABLE tajweed_spans (
    surah INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    position INTEGER NOT NULL,
    span_index INTEGER NOT NULL,
    rule_id TEXT NOT NULL,
    cause TEXT NOT NULL,
    letter TEXT NOT NULL,
    trigger_letter TEXT,
    trigger_position INTEGER,
    PRIMARY KEY (surah, verse, position, span_index)
  ) WITHOUT ROWID;
  ALTER TABLE words ADD COLUMN tajweed_segments TEXT;
`;

const SEGMENTS_UPDATE =
  'UPDATE words SET tajweed_segments = ? WHERE surah = ? AND verse = ? AND position = ?';

function createSpanRows({ surah, verse }, spans) {
  return spans.map(({ ruleId, cause, letter, trigger }, index) => ({
    surah,
    verse,
    position: letter.position,
    span_index: index,
    rule_id: ruleId,
    cause,
    letter: letter.id,
    trigger_letter: trigger?.id,
    trigger_position: trigger?.position,
  }));
}

export function writeTajweedTables(database, uthmaniVerses) {
  database.run(SCHEMA);
  const calculateSegments = createSegmentCalculator();
  const segmentsUpdate = database.prepare(SEGMENTS_UPDATE);
  for (const uthmaniVerse of uthmaniVerses) {
    const { surah, verse, words } = uthmaniVerse;
    const spans = findSpans(uthmaniVerse);
    insertRows(database, 'tajweed_spans', createSpanRows(uthmaniVerse, spans));
    assignColorGroups(words, spans).forEach((colorGroups, wordIndex) => {
      const segments = calculateSegments(words[wordIndex], colorGroups);
      if (segments) segmentsUpdate.run([segments, surah, verse, wordIndex + 1]);
    });
  }
  segmentsUpdate.free();
}
