import { useNavigation } from '@react-navigation/native';
import { STREAM_NAMES } from '@rehal/domain/hifz/streams';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHifzFeedbackRefresh } from '../../hooks/hifz/useHifzFeedback';
import { useHifzLabels } from '../../hooks/hifz/useHifzLabels';
import { useHifzPlan, useHifzProgress } from '../../hooks/hifz/useHifzRecords';
import { SPACING } from '../../theme';
import { AppText, Card, Column, IconTile, ProgressBar } from '../kit';

function Tile({ caption, fraction }) {
  const { t } = useTranslation('hifz');
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Hifz')} style={styles.tile}>
      <IconTile icon="ribbon-outline" tone="accent" />
      <Column style={styles.text}>
        <AppText variant="header">{t('title')}</AppText>
        <AppText variant="caption" color="mutedText">
          {caption}
        </AppText>
      </Column>
      <ProgressBar label={t('progress')} fraction={fraction} />
    </Card>
  );
}

function PlanTile({ plan }) {
  const { t } = useTranslation('hifz');
  const { formatPassage } = useHifzLabels();
  const { streams, knownCount, verseCount } = useHifzProgress(plan);
  useHifzFeedbackRefresh();
  const [nextRange] = STREAM_NAMES.flatMap((name) => streams[name].pendingRanges);
  return (
    <Tile
      caption={nextRange ? formatPassage(nextRange) : t('streams.done')}
      fraction={knownCount / verseCount}
    />
  );
}

/** The selected learner's next passage. It fills its parent. */
export function HifzTile() {
  const { t } = useTranslation('hifz');
  const plan = useHifzPlan();
  return plan ? <PlanTile plan={plan} /> : <Tile caption={t('welcome.action')} fraction={0} />;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.sm },
  text: { flexGrow: 1 },
});
