import { DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import { getTafsirPackId } from '@rehal/domain/packs';
import { formatVerseKey, parseVerseKey } from '@rehal/domain/verseKeys';
import TAFSIR_DATABASE from '../../assets/generated/tafsir.db';
import TAFSIR_WORKS from '../../assets/generated/tafsirWorks.json';
import { usePackQuery } from './packDatabases';

const ENTRY_QUERY = 'SELECT * FROM tafsir WHERE surah = ? AND ? BETWEEN first_verse AND last_verse';

/** Returns `{ id, title, language, isBundled }` for each work: `language` first, then English. */
export function listTafsirWorks(language) {
  const languages = new Set([
    language,
    DEFAULT_LANGUAGE,
    ...TAFSIR_WORKS.map((work) => work.language),
  ]);
  return [...languages].flatMap((code) => TAFSIR_WORKS.filter((work) => work.language === code));
}

async function findEntry(database, verseKey) {
  const { surah, verse } = parseVerseKey(verseKey);
  const [row] = (await database?.getRows(ENTRY_QUERY, [surah, verse])) ?? [];
  if (!row) return null;
  return {
    firstVerseKey: formatVerseKey({ surah, verse: row.first_verse }),
    lastVerseKey: formatVerseKey({ surah, verse: row.last_verse }),
    blocks: JSON.parse(row.blocks),
  };
}

/** Gives `{ firstVerseKey, lastVerseKey, blocks }`, or null when the work has no such entry. */
export function useTafsirEntryQuery(work, verseKey) {
  return usePackQuery(
    getTafsirPackId(work.id),
    ['entry', verseKey],
    (database, packDatabase) => findEntry(work.isBundled ? database : packDatabase, verseKey),
    { databaseAsset: TAFSIR_DATABASE },
  );
}
