import { useNavigation } from '@react-navigation/native';
import { RECITATION_CATEGORIES } from '@rehal/domain/corrections';
import { useTranslation } from 'react-i18next';
import { useProgressQuery } from '../../api/reports';
import { Section } from '../kit';
import { CHART_LESSON_COUNT, RateChart } from './RateChart';

/** The correction rate of `lesson` and of the lessons before it. */
export function ReportTrend({ lesson: { id, learnerId } }) {
  const { t } = useTranslation('reports');
  const { navigate } = useNavigation();
  const lessons = useProgressQuery(learnerId).data?.lessons ?? [];
  const index = lessons.findIndex(({ lessonId }) => lessonId === id);
  if (index === -1) return null;
  return (
    <Section
      title={t('chart.title')}
      actionLabel={t('progress.title')}
      onAction={() => navigate('Progress', { learnerId })}
    >
      <RateChart
        lessons={lessons.slice(0, index + 1).slice(-CHART_LESSON_COUNT)}
        categories={RECITATION_CATEGORIES}
      />
    </Section>
  );
}
