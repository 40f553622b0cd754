import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClipPlayer } from '../../../hooks/listen/useClipPlayer';
import { useArticle } from '../../../hooks/shelf/useArticle';
import { useDirection } from '../../../hooks/useDirection';
import { useQuranTypography } from '../../../hooks/useQuranTypography';
import { useVerseLabels } from '../../../hooks/useVerseLabels';
import { useShelfPreferencesStore } from '../../../store/shelfPreferences';
import { createStyleHook, SPACING } from '../../../theme';
import { AppText, Card, Column, DirectionView, IconButton } from '../../kit';
import { WordFlow } from '../../quran/WordFlow';
import { ArticleText } from '../ArticleText';

// The size of Quran text relative to the article's text.
const QURAN_TEXT_SCALE = 1.45;

function VerseText({ verses }) {
  const fontSize = useShelfPreferencesStore((state) =>
    Math.round(state.fontSize * QURAN_TEXT_SCALE),
  );
  const typography = useQuranTypography({ fontSize, spacing: 1 });
  const [{ translationLanguage }] = verses;
  // In Arabic, `translation` is a commentary that can span many verses besides these.
  const showsTranslation = useArticle().language !== 'ar';
  return (
    <>
      <WordFlow isCentered verses={verses} typography={typography} />
      {showsTranslation && (
        <ArticleText kind="secondary" language={translationLanguage} color="mutedText">
          {verses.map(({ translation }) => translation).join('\n')}
        </ArticleText>
      )}
    </>
  );
}

function VerseActions({ range }) {
  const { t } = useTranslation('shelf');
  const styles = useStyles();
  const navigation = useNavigation();
  const appDirection = useDirection();
  const reference = useVerseLabels().formatVerseRange(range);
  const { playVerses, stopClip } = useClipPlayer();
  const [isPlaying, setIsPlaying] = useState(false);

  async function handlePlay() {
    setIsPlaying(true);
    await playVerses(range);
    setIsPlaying(false);
  }

  function handleOpen() {
    stopClip();
    navigation.navigate('Reader', { verseKey: range.firstVerseKey });
  }

  return (
    <DirectionView direction={appDirection} style={styles.actions}>
      <Column isFlexible>
        <AppText variant="captionStrong" color="accentText">
          {reference}
        </AppText>
      </Column>
      <IconButton
        icon={isPlaying ? 'stop-circle' : 'play-circle'}
        color="audio"
        label={t(isPlaying ? 'verse.stop' : 'verse.play', { reference })}
        onPress={isPlaying ? stopClip : handlePlay}
      />
      <IconButton
        icon="book-outline"
        color="primary"
        label={t('verse.open', { reference })}
        onPress={handleOpen}
      />
    </DirectionView>
  );
}

export function VerseBlock({ range, verses }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {/* The key stops the clip when a list recycles this block for another verse. */}
      <VerseActions key={range.firstVerseKey} range={range} />
      <VerseText verses={verses} />
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs, borderColor: colors.ornament },
  actions: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.sm },
}));
