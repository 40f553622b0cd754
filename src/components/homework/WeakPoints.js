import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWeakPointsQuery } from '../../api/homework';
import { useCorrectionLabels } from '../../hooks/reports/useCorrectionLabels';
import { SPACING } from '../../theme';
import { AppText, Column, ListCard, ProgressBar, Row, Section } from '../kit';
import { UnitLink } from './UnitLink';

function WeakPointRow({ weakPoint }) {
  const { t } = useTranslation('homework');
  const title = useCorrectionLabels().getCorrectionTitle(weakPoint);
  const { openCount, totalCount } = weakPoint;
  const fixedCount = totalCount - openCount;
  return (
    <Column gap="sm" style={styles.row}>
      <Row isWrapping style={styles.labels}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="mutedText">
          {t('weakPoints.fixed', { fixedCount, totalCount })}
        </AppText>
      </Row>
      <ProgressBar label={title} fraction={fixedCount / totalCount} />
    </Column>
  );
}

/** The learner's weakest rules, and the unit that teaches the first of them. */
export function WeakPoints({ learnerId }) {
  const { t } = useTranslation('homework');
  const { data: weakPoints = [] } = useWeakPointsQuery(learnerId);
  if (weakPoints.length === 0) return null;
  return (
    <Section title={t('weakPoints.title')}>
      <ListCard>
        {weakPoints.map((weakPoint) => (
          <WeakPointRow key={weakPoint.ruleId ?? weakPoint.category} weakPoint={weakPoint} />
        ))}
        <UnitLink
          learnerId={learnerId}
          unitId={weakPoints[0].unitId}
          title={t('weakPoints.studyNext')}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  labels: { justifyContent: 'space-between' },
});
