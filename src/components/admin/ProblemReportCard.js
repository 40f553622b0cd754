import { useTranslation } from 'react-i18next';
import { useReportLabels } from '../../hooks/admin/useReportLabels';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { AppText, Card, Column, Icon, IconTile, Row, UserText } from '../kit';

const SUMMARY_LINE_COUNT = 2;

/** With `onPress` it is an item of a list, and shortens the details. */
export function ProblemReportCard({ report, onPress }) {
  const { t } = useTranslation('admin');
  const { formatDateTime } = useLessonLabels();
  const { getPersonName, getReasonLabel } = useReportLabels();
  const names = {
    reporter: getPersonName(report.reporter),
    reported: getPersonName(report.reportedUser),
  };
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon="flag-outline" tone={report.reason === 'safety' ? 'danger' : 'warning'} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{getReasonLabel(report.reason)}</AppText>
          <AppText variant="caption" color="mutedText">
            {formatDateTime(report.createdAt)}
          </AppText>
        </Column>
        {onPress && <Icon name="chevron-forward" color="mutedText" />}
      </Row>
      <Column gap="xs">
        <AppText variant="captionStrong" color="mutedText">
          {t('reports.parties', names)}
        </AppText>
        {Boolean(report.details) && (
          <UserText numberOfLines={onPress && SUMMARY_LINE_COUNT}>{report.details}</UserText>
        )}
      </Column>
    </Card>
  );
}
