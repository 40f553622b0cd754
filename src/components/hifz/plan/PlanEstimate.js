import { getIsoDate } from '@rehal/domain/hifz/days';
import { DEFAULT_PLAN } from '@rehal/domain/hifz/plan';
import { estimatePlan } from '@rehal/domain/hifz/progress';
import { useTranslation } from 'react-i18next';
import { useHifzProgress } from '../../../hooks/hifz/useHifzRecords';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText, Column, FixedChrome, IconTile, Row } from '../../kit';

const WHOLE_QURAN_PLAN = { ...DEFAULT_PLAN, scope: 'quran' };

/** The finish date for the form's current `values`. */
export function PlanEstimate({ values, today }) {
  const { t } = useTranslation('hifz');
  const { formatDate, formatNumber } = useFormatters();
  const { segments } = useHifzProgress(WHOLE_QURAN_PLAN);
  const { verseCount, remainingCount, finishDay } = estimatePlan(segments, values, today);
  if (verseCount === 0) return null;
  return (
    <FixedChrome>
      <Row gap="md">
        <IconTile icon="flag-outline" tone="accent" />
        <Column isFlexible aria-live="polite">
          <AppText variant="bodyStrong">
            {finishDay
              ? t('plan.finish', { date: formatDate(getIsoDate(finishDay), 'full', 'UTC') })
              : t('summary.complete')}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {t('plan.remaining', {
              remaining: formatNumber(remainingCount),
              total: formatNumber(verseCount),
            })}
          </AppText>
        </Column>
      </Row>
    </FixedChrome>
  );
}
