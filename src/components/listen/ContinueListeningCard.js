import {
  getSurahRange,
  getVerseCount,
  parseVerseKey,
  SURAH_NUMBERS,
} from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlayerControls } from '../../hooks/listen/usePlayerControls';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { useLastPlayedStore } from '../../store/listen/listenSettings';
import { usePlayerStore } from '../../store/player';
import { createStyleHook, RADIUS } from '../../theme';
import { AppText, Column, HeroCard, Icon, ProgressBar, Row } from '../kit';

const BUTTON_SIZE = 56;

/** The last verse heard or, when `reciter` lacks its surah, the reciter's next surah. */
function findStartVerseKey({ surahs }, lastVerseKey) {
  const lastSurah = lastVerseKey ? parseVerseKey(lastVerseKey).surah : 0;
  if (lastSurah in surahs) return lastVerseKey;
  const availableSurahs = SURAH_NUMBERS.filter((surah) => surah in surahs);
  const surah = availableSurahs.find((number) => number > lastSurah) ?? availableSurahs[0];
  return getSurahRange(surah).firstVerseKey;
}

export function ContinueListeningCard({ reciter }) {
  const { t } = useTranslation('listen');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { getSurahName } = useVerseLabels();
  const { playFromVerse, togglePlayback } = usePlayerControls();
  const isPlaying = usePlayerStore((state) => state.isPlaying);
  const lastVerseKey = useLastPlayedStore((state) => state.verseKey);
  const playerVerseKey = usePlayerStore((state) => state.verseKey);

  const verseKey = playerVerseKey ?? findStartVerseKey(reciter, lastVerseKey);
  const { surah, verse } = parseVerseKey(verseKey);
  const total = getVerseCount(surah);
  const idleCaption = t(playerVerseKey || lastVerseKey ? 'home.continue' : 'home.start');
  return (
    <HeroCard onPress={playerVerseKey ? togglePlayback : () => playFromVerse(verseKey)}>
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="caption" color="onHeroMuted" style={styles.caption}>
            {isPlaying ? t('player.title') : idleCaption}
          </AppText>
          <AppText variant={hasLargeText ? 'header' : 'title'} color="onHero">
            {getSurahName(surah)}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {t('player.position', { number: verse, total })}
          </AppText>
        </Column>
        <View style={styles.button}>
          <Icon name={isPlaying ? 'pause' : 'play'} size="large" color="onGold" />
        </View>
      </Row>
      <ProgressBar
        label={t('player.progress')}
        fraction={(verse - 1) / total}
        color="ornament"
        trackColor="heroTrack"
      />
    </HeroCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  caption: { textTransform: 'uppercase' },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.gold,
  },
}));
