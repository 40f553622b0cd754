import { MISTAKE_CATEGORIES, sumCorrectionCounts } from '@rehal/domain/corrections';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { AdaptiveColumn, AppText, Card, Column, ProgressBar, Row, Section } from '../kit';

export function CategoryTotals({ lessons }) {
  const { t } = useTranslation('reports');
  const { formatNumber } = useFormatters();
  const totals = MISTAKE_CATEGORIES.map((category) => ({
    label: t(`categories.${category}`),
    count: sumCorrectionCounts(lessons, [category]),
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
  if (totals.length === 0) return null;
  return (
    <Section title={t('progress.byCategory')}>
      <Card>
        <Column gap="sm">
          {totals.map(({ label, count }) => (
            <Row key={label} gap="md">
              <AdaptiveColumn>
                <AppText>{label}</AppText>
              </AdaptiveColumn>
              <ProgressBar label={label} fraction={count / totals[0].count} style={styles.bar} />
              <AppText isCentered variant="bodyStrong" style={styles.count}>
                {formatNumber(count)}
              </AppText>
            </Row>
          ))}
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 2 },
  count: { minWidth: 28 },
});
