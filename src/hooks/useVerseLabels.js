import { parseVerseKey } from '@rehal/domain/verseKeys';
import { useMemo } from 'react';
import { getSurah } from '../data/surahs';
import { useDirection } from './useDirection';

function createVerseLabels(nameProperty) {
  const getSurahName = (surahNumber) => getSurah(surahNumber)[nameProperty];

  /** "Al-Falaq 2", "Al-Falaq 1–5" or "Al-Falaq 4 – An-Nas 2". */
  function formatVerseRange({ firstVerseKey, lastVerseKey = firstVerseKey }) {
    const first = parseVerseKey(firstVerseKey);
    const last = parseVerseKey(lastVerseKey);
    const start = `${getSurahName(first.surah)} ${first.verse}`;
    if (first.surah !== last.surah) return `${start} – ${getSurahName(last.surah)} ${last.verse}`;
    return first.verse === last.verse ? start : `${start}–${last.verse}`;
  }

  return { getSurahName, formatVerseRange };
}

/** Surah names are in Arabic script for the languages that are written in it. */
export function useVerseLabels() {
  const nameProperty = useDirection() === 'rtl' ? 'nameArabic' : 'nameTranslit';
  return useMemo(() => createVerseLabels(nameProperty), [nameProperty]);
}
