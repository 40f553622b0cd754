import { useTranslation } from 'react-i18next';
import { useLearnerSummaryQuery } from '../../api/reports';
import { joinLabels } from '../../utils/joinDetails';
import { useVerseLabels } from '../useVerseLabels';

/** "Last time: Al-Falaq 1–5 · 3 open corrections". null while loading and for a new learner. */
export function useLastLessonText(learnerId) {
  const { t } = useTranslation('reports');
  const { formatVerseRange } = useVerseLabels();
  const { lastRange, openCorrectionCount } = useLearnerSummaryQuery(learnerId).data ?? {};
  const parts = [
    lastRange && t('lastTime', { range: formatVerseRange(lastRange) }),
    openCorrectionCount > 0 && t('openCount', { count: openCorrectionCount }),
  ];
  return joinLabels(parts) || null;
}
