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
// The spans share about 700 kinds, so storing each kind once saves 3.5 MB.
const SCHEMA = `
  CREATE TABLE tajweed_kinds (
    kind_id INTEGER PRIMARY KEY,
    rule_id TEXT NOT NULL,
    cause TEXT NOT NULL,
    letter TEXT NOT NULL,
    trigger_letter TEXT
  );
  CREATE TABLE tajweed_occurrences (
    surah INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    position INTEGER NOT NULL,
    span_index INTEGER NOT NULL,
    kind_id INTEGER NOT NULL,
    trigger_position INTEGER,
    PRIMARY KEY (surah, verse, position, span_index)
  ) WITHOUT ROWID;
  CREATE VIEW tajweed_spans AS SELECT * FROM tajweed_occurrences JOIN tajweed_kinds USING (kind_id);
  ALTER TABLE words ADD COLUMN tajweed_segments TEXT;
`;

const SEGMENTS_UPDATE =
  'UPDATE words SET tajweed_segments = ? WHERE surah = ? AND verse = ? AND position = ?';

/** `kindRows` maps a key to the row of each kind so far, and receives the row of a new kind. */
function getKindId(kindRows, { ruleId, cause, letter, trigger }) {
  const row = { rule_id: ruleId, cause, letter: letter.id, trigger_letter: trigger?.id };
  const key = JSON.stringify(row);
  if (!kindRows.has(key)) kindRows.set(key, { kind_id: kindRows.size, ...row });
  return kindRows.get(key).kind_id;
}

function createOccurrenceRows({ surah, verse }, spans, kindRows) {
  return spans.map((span, index) => ({
    surah,
    verse,
    position: span.letter.position,
    span_index: index,
    kind_id: getKindId(kindRows, span),
    trigger_position: span.trigger?.position,
  }));
}

export function writeTajweedTables(database, uthmaniVerses) {
  database.run(SCHEMA);
  const calculateSegments = createSegmentCalculator();
  const segmentsUpdate = database.prepare(SEGMENTS_UPDATE);
  const kindRows = new Map();
  for (const uthmaniVerse of uthmaniVerses) {
    const { surah, verse, words } = uthmaniVerse;
    const spans = findSpans(uthmaniVerse);
    insertRows(
      database,
      'tajweed_occurrences',
      createOccurrenceRows(uthmaniVerse, spans, kindRows),
    );
    assignColorGroups(words, spans).forEach((colorGroups, wordIndex) => {
      const segments = calculateSegments(words[wordIndex], colorGroups);
      if (segments) segmentsUpdate.run([segments, surah, verse, wordIndex + 1]);
    });
  }
  segmentsUpdate.free();
  insertRows(database, 'tajweed_kinds', [...kindRows.values()]);
}
