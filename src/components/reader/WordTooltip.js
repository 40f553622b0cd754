import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useWordRulesQuery } from '../../data/tajweedSpans';
import { useClipPlayer } from '../../hooks/listen/useClipPlayer';
import { useReaderView } from '../../hooks/reader/useReaderView';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { AppText, Column, Icon, Touchable } from '../kit';
import { ContentText } from '../quran/ContentText';
import { WordRules } from '../tajweed/WordRules';
import { Tooltip } from './Tooltip';

// In points.
const PREFERRED_HEIGHTS = { collapsed: 110, expanded: 360 };
const RULE_LIST_WIDTH = 300;

function WordSummary({ word }) {
  const { t, i18n } = useTranslation('reader');
  return (
    <Column style={styles.summary}>
      <AppText isCentered variant="bodyStrong" color="onInverse" style={styles.transliteration}>
        {word.transliteration}
      </AppText>
      <ContentText isCentered language={word.meaningLanguage} color="onInverse">
        {word.meaning}
      </ContentText>
      {word.meaningLanguage !== i18n.language && (
        <AppText isCentered variant="caption" color="onInverse">
          {t('word.englishMeaning')}
        </AppText>
      )}
    </Column>
  );
}

function WordDetails({ word, frame, isInitiallyExpanded }) {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const { data: spans, isPending } = useWordRulesQuery(word.wordKey);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (isPending) return null;

  const hasRules = spans?.length > 0;
  const showsRules = hasRules && isExpanded;
  return (
    <Tooltip
      frame={frame}
      preferredHeight={PREFERRED_HEIGHTS[showsRules ? 'expanded' : 'collapsed']}
    >
      <WordSummary word={word} />
      {hasRules && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="captionStrong" color="onInverse">
            {t('word.rules')}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="tiny" color="onInverse" />
        </Touchable>
      )}
      {showsRules && (
        <Column style={styles.rules}>
          <WordRules
            word={word}
            onOpenUnit={(unitId) => navigation.navigate('CourseUnit', { unitId })}
          />
        </Column>
      )}
    </Tooltip>
  );
}

/** Plays the tapped word and shows its meaning. With Tajweed colours on, its rules start open. */
export function WordTooltip({ showTajweed }) {
  const tooltip = useReaderView((view) => view.tooltip);
  const { playWord } = useClipPlayer();

  useEffect(() => {
    if (!tooltip) return;
    playWord(tooltip.word.wordKey);
    AccessibilityInfo.announceForAccessibility(tooltip.word.meaning);
  }, [tooltip, playWord]);

  return (
    tooltip && (
      <WordDetails key={tooltip.word.wordKey} {...tooltip} isInitiallyExpanded={showTajweed} />
    )
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.xs },
  transliteration: { writingDirection: 'ltr' },
  toggle: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  rules: { width: RULE_LIST_WIDTH, marginTop: SPACING.xs },
});
