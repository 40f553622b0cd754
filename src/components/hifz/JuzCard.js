import { useNavigation } from '@react-navigation/native';
import { formatVerseKey } from '@rehal/domain/verseKeys';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHifzLabels } from '../../hooks/hifz/useHifzLabels';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { AppText, Column, Icon, ListCard, ListRow, ProgressBar, Row, Touchable } from '../kit';
import { NumberStar } from '../quran/NumberStar';

function describeCounts(t, { knownCount, verseCount, revisionCount }) {
  return joinDetails([
    t('countOfTotal', { number: knownCount, total: verseCount }),
    revisionCount > 0 && t('overview.toRevise', { number: revisionCount }),
  ]);
}

const SegmentRow = memo(function SegmentRow({ segment }) {
  const { t } = useTranslation('hifz');
  const { navigate } = useNavigation();
  const { formatPassage } = useHifzLabels();
  const { surah, firstVerse, lastVerse, knownCount, verseCount, revisionCount } = segment;
  const range = {
    firstVerseKey: formatVerseKey({ surah, verse: firstVerse }),
    lastVerseKey: formatVerseKey({ surah, verse: lastVerse }),
  };
  const isSecure = knownCount === verseCount && revisionCount === 0;
  return (
    <ListRow
      leading={<NumberStar number={surah} />}
      title={formatPassage(range)}
      subtitle={describeCounts(t, segment)}
      trailing={
        isSecure ? <Icon name="checkmark-circle" size="large" color="primary" /> : undefined
      }
      onPress={() => navigate('HifzSurah', { surah, verse: firstVerse })}
    />
  );
});

// A segment's summary keeps its identity until one of its surah's verses changes.
function hasSameSegments({ group: previous }, { group: next }) {
  return (
    previous.segments.length === next.segments.length &&
    previous.segments.every((segment, index) => segment === next.segments[index])
  );
}

/** `group` is from `groupSegmentsByJuz`. Pressing the card lists the juz's surahs. */
export const JuzCard = memo(function JuzCard({ group, isInitiallyExpanded }) {
  const { t } = useTranslation('hifz');
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <ListCard>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.heading}
      >
        <Row>
          <Column isFlexible>
            <AppText variant="header">{t('reader:location.juz', { number: group.juz })}</AppText>
            <AppText variant="caption" color="mutedText">
              {describeCounts(t, group)}
            </AppText>
          </Column>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="mutedText" />
        </Row>
        <ProgressBar label={t('progress')} fraction={group.knownCount / group.verseCount} />
      </Touchable>
      {isExpanded &&
        group.segments.map((segment) => <SegmentRow key={segment.surah} segment={segment} />)}
    </ListCard>
  );
}, hasSameSegments);

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
