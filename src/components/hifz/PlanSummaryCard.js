import { getIsoDate } from '@rehal/domain/hifz/days';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText, Card, Column, ProgressRing, Row } from '../kit';

const RING_SIZE = { diameter: 84, strokeWidth: 8 };

/** `children` are badges below the figures. */
export function PlanSummaryCard({
  progress: { plan, knownCount, verseCount, finishDay },
  children,
}) {
  const { t } = useTranslation('hifz');
  const { formatDate, formatNumber } = useFormatters();
  const hasLargeText = useHasLargeText();
  const Layout = hasLargeText ? Column : Row;
  const countText = t('summary.verses', {
    known: formatNumber(knownCount),
    total: formatNumber(verseCount),
  });
  // Rounded down, so that 100% means that nothing is left.
  const fraction = Math.floor((knownCount * 100) / verseCount) / 100;
  const paceText = finishDay
    ? t('summary.pace', {
        target: plan.dailyTarget,
        date: formatDate(getIsoDate(finishDay), 'full', 'UTC'),
      })
    : t('summary.complete');
  return (
    <Card>
      <Layout gap="lg">
        <ProgressRing label={countText} fraction={fraction} {...RING_SIZE}>
          <AppText variant="title" allowFontScaling={false}>
            {formatNumber(fraction, { style: 'percent' })}
          </AppText>
        </ProgressRing>
        <Column isFlexible={!hasLargeText} gap="xs">
          <AppText variant="header">{countText}</AppText>
          <AppText variant="caption" color="mutedText">
            {paceText}
          </AppText>
          <Row>{children}</Row>
        </Column>
      </Layout>
    </Card>
  );
}
