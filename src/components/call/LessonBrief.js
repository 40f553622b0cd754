import { useTranslation } from 'react-i18next';
import { useLastLessonText } from '../../hooks/reports/useLastLessonText';
import { ListCard, ListRow } from '../kit';

/** The goal note, and where the learner stopped. */
export function LessonBrief({ lesson: { goalNote, learnerId } }) {
  const { t } = useTranslation('call');
  const lastLessonText = useLastLessonText(learnerId);
  if (!goalNote && !lastLessonText) return null;
  return (
    <ListCard>
      {Boolean(goalNote) && (
        <ListRow icon="flag-outline" tone="accent" title={t('brief.goal')} subtitle={goalNote} />
      )}
      {lastLessonText && (
        <ListRow icon="bookmark-outline" title={t('brief.position')} subtitle={lastLessonText} />
      )}
    </ListCard>
  );
}
