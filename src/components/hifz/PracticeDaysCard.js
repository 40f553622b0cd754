import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePracticeDays } from '../../hooks/hifz/useHifzRecords';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Badge, Card, Column, Icon, Row } from '../kit';

const MAX_FONT_SCALE = 1.2;

function PracticeDay({ date, isPractised }) {
  const { t } = useTranslation('hifz');
  const { formatDate } = useFormatters();
  const label = t(isPractised ? 'days.practised' : 'days.missed', {
    date: formatDate(date, 'long', 'UTC'),
  });
  return (
    <Column accessible isFlexible role="img" aria-label={label} gap="xs" style={styles.day}>
      <Icon
        name={isPractised ? 'checkmark-circle' : 'ellipse-outline'}
        size="large"
        color={isPractised ? 'primary' : 'strongBorder'}
      />
      <AppText
        variant="small"
        color="mutedText"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'shortWeekday', 'UTC')}
      </AppText>
    </Column>
  );
}

export const PracticeDaysCard = memo(function PracticeDaysCard() {
  const { t } = useTranslation('hifz');
  const { dayCount, streakDayCount, lastWeek } = usePracticeDays();
  return (
    <Card>
      <Row isWrapping style={styles.heading}>
        <AppText variant="bodyStrong">{t('days.total', { count: dayCount })}</AppText>
        {streakDayCount > 1 && (
          <Badge icon="flame" tone="accent" label={t('days.streak', { number: streakDayCount })} />
        )}
      </Row>
      <Row style={styles.week}>
        {lastWeek.map((day) => (
          <PracticeDay key={day.date} {...day} />
        ))}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  week: { gap: 0, marginHorizontal: -10 },
  day: { alignItems: 'center' },
});
