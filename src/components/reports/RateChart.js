import { calculateCorrectionRate } from '@rehal/domain/corrections';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWordCountsQuery } from '../../data/wordCounts';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../theme';
import { AppText, Card, Column, FixedChrome, Row } from '../kit';

export const CHART_LESSON_COUNT = 6;
// In points.
const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 3;
// A rate below this is shown with one decimal.
const MIN_WHOLE_RATE = 10;

function RateBar({ startAt, rate, maxRate, isLatest }) {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormatters();
  const date = formatDate(startAt, 'dayMonth');
  const rateText = formatNumber(rate, { maximumFractionDigits: rate < MIN_WHOLE_RATE ? 1 : 0 });
  const height = Math.max(MIN_BAR_HEIGHT, (rate / maxRate) * MAX_BAR_HEIGHT);
  return (
    <Column
      accessible
      role="img"
      aria-label={t('chart.bar', { date, rate: rateText })}
      gap="xs"
      style={styles.column}
    >
      <Column gap="xs" style={styles.plot}>
        <AppText isCentered variant="small" color={isLatest ? 'text' : 'mutedText'}>
          {rateText}
        </AppText>
        <View style={[styles.bar, isLatest && styles.latestBar, { height }]} />
      </Column>
      <AppText isCentered variant="small" color="mutedText" style={styles.date}>
        {date}
      </AppText>
    </Column>
  );
}

/** Corrections in `categories` per 100 words, for `lessons` of a progress reply. */
export function RateChart({ lessons, categories }) {
  const styles = useStyles();
  const { data: wordCounts = [] } = useWordCountsQuery(lessons.map(({ range }) => range));
  const rates = wordCounts.map((wordCount, index) =>
    calculateCorrectionRate({ ...lessons[index], wordCount }, categories),
  );
  return (
    <Card>
      <FixedChrome>
        <Row gap="xs" style={styles.chart}>
          {rates.map((rate, index) => (
            <RateBar
              key={lessons[index].lessonId}
              startAt={lessons[index].startAt}
              rate={rate}
              maxRate={Math.max(1, ...rates)}
              isLatest={index === rates.length - 1}
            />
          ))}
        </Row>
      </FixedChrome>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  chart: { minHeight: MAX_BAR_HEIGHT + 40, alignItems: 'flex-start', justifyContent: 'center' },
  column: { flex: 1, maxWidth: 72 },
  plot: { height: MAX_BAR_HEIGHT + 20, justifyContent: 'flex-end' },
  bar: { marginHorizontal: 3, borderRadius: 6, backgroundColor: colors.highlightFill },
  latestBar: { backgroundColor: colors.primary },
  date: { fontWeight: '400' },
}));
