import { useTranslation } from 'react-i18next';
import { useLessonQuery } from '../../api/lessons';
import { useReportQuery } from '../../api/reports';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinDetails';
import { QueryScreen } from '../kit';

/** Renders `children({ lesson, report, subtitle })` as a whole screen, once both have loaded. */
export function ReportLoader({ lessonId, children }) {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  const lessonQuery = useLessonQuery(lessonId);
  const reportQuery = useReportQuery(lessonId);
  const lesson = lessonQuery.data;

  function renderScreen(report) {
    const parts = [lesson.learnerName, formatDate(lesson.startAt, 'short')];
    return children({ lesson, report, subtitle: joinLabels(parts) });
  }

  return (
    <QueryScreen query={lesson ? reportQuery : lessonQuery} title={t('report.title')}>
      {renderScreen}
    </QueryScreen>
  );
}
