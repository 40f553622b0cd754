import { getIsoDate } from '@rehal/domain/hifz/days';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Card, Column, Row } from '../kit';
import { ProgressRing } from './ProgressRing';

/** `children` are badges below the figures. */
export function PlanSummaryCard({
  progress: { plan, knownCount, verseCount, finishDay },
  children,
}) {
  const { t } = useTranslation('hifz');
  const { formatDate, formatNumber } = useFormatters();
  const countText = t('summary.verses', {
    known: formatNumber(knownCount),
    total: formatNumber(verseCount),
  });
  const paceText = finishDay
    ? t('summary.pace', {
        target: plan.dailyTarget,
        date: formatDate(getIsoDate(finishDay), 'full', 'UTC'),
      })
    : t('summary.complete');
  return (
    <Card>
      <Row gap="lg">
        <ProgressRing label={countText} count={knownCount} total={verseCount} />
        <Column isFlexible gap="xs">
          <AppText variant="header">{countText}</AppText>
          <AppText variant="caption" color="mutedText">
            {paceText}
          </AppText>
          <Row>{children}</Row>
        </Column>
      </Row>
    </Card>
  );
}
