import { useTranslation } from 'react-i18next';
import { useLessonProblemReportsQuery } from '../../api/problemReports';
import { Notice, UserText } from '../kit';

/** The status of each problem that the user has reported about the lesson. */
export function LessonProblemReports({ lessonId }) {
  const { t } = useTranslation('messages');
  const { data: problemReports = [] } = useLessonProblemReportsQuery(lessonId);
  return problemReports.map(({ id, status, reason, resolutionNote }) => (
    <Notice
      key={id}
      icon="flag-outline"
      tone={status === 'open' ? 'warning' : 'neutral'}
      title={t(`report.statuses.${status}`)}
      message={resolutionNote || t(`report.reasons.${reason}`)}
      MessageText={UserText}
    />
  ));
}
