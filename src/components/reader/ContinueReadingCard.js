import { useNavigation } from '@react-navigation/native';
import { getVerseCount, parseVerseKey, QURAN_RANGE } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDivisionNumber } from '../../data/divisions';
import { useBookmarks } from '../../hooks/reader/useBookmarks';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { useReadingStore } from '../../store/reading';
import { AppText, Column, HeroCard, ProgressBar, Row } from '../kit';
import { SurahName } from '../quran/SurahName';

const NAME_FONT_SIZE = 34;

/** Leads to the latest bookmark or, without one, to where the Reader was last left. */
export function ContinueReadingCard() {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const { getSurahName } = useVerseLabels();
  const [latestBookmark] = useBookmarks();
  const savedVerseKey = useReadingStore((state) => latestBookmark?.verseKey ?? state.lastVerseKey);
  const verseKey = savedVerseKey ?? QURAN_RANGE.firstVerseKey;
  const { surah, verse } = parseVerseKey(verseKey);
  const verseCount = getVerseCount(surah);
  return (
    <HeroCard onPress={() => navigation.navigate('Reader', { verseKey })}>
      <Row>
        <Column isFlexible>
          <AppText variant="caption" color="onHeroMuted" style={styles.caption}>
            {t(savedVerseKey ? 'continue.title' : 'continue.start')}
          </AppText>
          <AppText variant="title" color="onHero">
            {getSurahName(surah)}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {t('continue.position', {
              verse,
              verseCount,
              page: getDivisionNumber('page', verseKey),
            })}
          </AppText>
        </Column>
        <SurahName aria-hidden surah={surah} fontSize={NAME_FONT_SIZE} color="gold" />
      </Row>
      <ProgressBar
        label={t('continue.progress')}
        fraction={savedVerseKey ? verse / verseCount : 0}
        color="ornament"
        trackColor="heroTrack"
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  caption: { textTransform: 'uppercase' },
});
