import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { joinLabels } from '../../utils/joinDetails';
import { AdaptiveColumn, AdaptiveRow, AppText, Avatar, Card, Column, UserText } from '../kit';
import { GradeBadge } from './GradeBadge';

export function ReportSummaryCard({ lesson: { tutor, durationMin }, report }) {
  const { t } = useTranslation('reports');
  const { formatDuration } = useFormatters();
  const { formatVerseRange } = useVerseLabels();
  const tutorName = tutor.displayName ?? t('lessons:deletedAccount');
  const details = [report.range && formatVerseRange(report.range), formatDuration(durationMin)];
  return (
    <Card>
      <Column gap="sm">
        <AdaptiveRow gap="md">
          <Avatar name={tutorName} photoUrl={tutor.photoUrl} />
          <AdaptiveColumn>
            <AppText variant="bodyStrong">{tutorName}</AppText>
            <AppText variant="caption" color="mutedText">
              {joinLabels(details)}
            </AppText>
          </AdaptiveColumn>
          <GradeBadge grade={report.grade} />
        </AdaptiveRow>
        {Boolean(report.tutorNote) && <UserText>{report.tutorNote}</UserText>}
        {!report.grade && <AppText color="mutedText">{t('report.unfinished')}</AppText>}
        {report.isQueued && (
          <AppText variant="caption" color="warning">
            {t('report.queued')}
          </AppText>
        )}
      </Column>
    </Card>
  );
}
