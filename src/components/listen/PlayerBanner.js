import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlayingReciter, useReciterNameFormatter } from '../../hooks/listen/useReciters';
import { useDirection } from '../../hooks/useDirection';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { AppText, Column, HeroCard, Icon, Row } from '../kit';
import { SurahName } from '../quran/SurahName';
import { ReciterSheet } from './ReciterSheet';

const NAME_FONT_SIZE = 32;

function Emblem({ surah }) {
  const hasLatinTitle = useDirection() === 'ltr';
  if (!hasLatinTitle) return <Icon name="headset-outline" size="huge" color="gold" />;
  return <SurahName aria-hidden surah={surah} fontSize={NAME_FONT_SIZE} color="gold" />;
}

/** Names the surah and its reciter, and opens the list of reciters. */
export function PlayerBanner({ surah }) {
  const { t } = useTranslation('listen');
  const { getSurahName } = useVerseLabels();
  const getReciterName = useReciterNameFormatter();
  const reciter = usePlayingReciter();
  const hasLargeText = useHasLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <HeroCard
        accessibilityHint={t('reciters.title')}
        onPress={reciter ? () => setIsSheetOpen(true) : undefined}
      >
        <Row>
          <Column isFlexible gap="xs">
            <AppText variant={hasLargeText ? 'header' : 'title'} color="onHero" numberOfLines={1}>
              {getSurahName(surah)}
            </AppText>
            {reciter && (
              <Row gap="xs">
                <AppText color="gold" numberOfLines={1} style={styles.reciter}>
                  {getReciterName(reciter)}
                </AppText>
                <Icon name="chevron-down" size="small" color="gold" />
              </Row>
            )}
          </Column>
          {!hasLargeText && <Emblem surah={surah} />}
        </Row>
      </HeroCard>
      <ReciterSheet
        selectedId={reciter?.id}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reciter: { flexShrink: 1 },
});
