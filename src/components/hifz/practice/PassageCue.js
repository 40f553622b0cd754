import { getPreviousVerseKey } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { useVersesQuery } from '../../../data/verses';
import { AppText, Column } from '../../kit';
import { Basmala } from '../../quran/Basmala';
import { WordFlow } from '../../quran/WordFlow';

const CUE_WORD_COUNT = 4;

function VerseEnding({ verseKey, typography }) {
  const { t } = useTranslation('hifz');
  const { data: verses = [] } = useVersesQuery({ firstVerseKey: verseKey });
  const endings = verses.map((verse) => ({
    ...verse,
    quarterMark: null,
    words: verse.words.slice(-CUE_WORD_COUNT),
  }));
  return (
    <Column>
      <AppText isCentered variant="captionStrong" color="accentText">
        {t('practice.cue')}
      </AppText>
      <Column style={{ minHeight: typography.textStyle.lineHeight }}>
        <WordFlow isCentered verses={endings} typography={typography} />
      </Column>
    </Column>
  );
}

/** What precedes `firstVerse`. A learner recalls a verse from that, and not from its number. */
export function PassageCue({ firstVerse: { surah, verse, verseKey }, typography }) {
  if (verse === 1) return <Basmala surah={surah} typography={typography} />;
  return <VerseEnding verseKey={getPreviousVerseKey(verseKey)} typography={typography} />;
}
