import { useQuranTypography } from '../../../hooks/useQuranTypography';
import { Column } from '../../kit';
import { Basmala } from '../../quran/Basmala';
import { SurahBanner } from '../../quran/SurahBanner';
import { WordFlow } from '../../quran/WordFlow';
import { ReaderWord } from '../ReaderWord';

/** A page's text at a size too large for its printed lines. */
export function ReflowedPage({ page: { lines, verses }, settings, openingVerseKey }) {
  const typography = useQuranTypography(settings);
  // A surah's text is one block, in the position of its first line.
  const blocks = lines.filter((line, index) => line.kind !== lines[index - 1]?.kind);

  function renderWord(word) {
    const isOpening = word.verseKey === openingVerseKey && word.position === 1;
    return <ReaderWord isVerseTinted isOpening={isOpening} word={word} typography={typography} />;
  }

  function renderBlock({ kind, surah, lineNumber }) {
    if (kind === 'banner') return <SurahBanner key={lineNumber} surah={surah} />;
    if (kind === 'basmala')
      return <Basmala key={lineNumber} surah={surah} typography={typography} />;
    const surahVerses = verses.filter((verse) => verse.surah === surah);
    return (
      <WordFlow
        key={lineNumber}
        isCentered
        verses={surahVerses}
        typography={typography}
        renderWord={renderWord}
      />
    );
  }

  return <Column gap="sm">{blocks.map(renderBlock)}</Column>;
}
