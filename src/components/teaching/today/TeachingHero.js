import { useTranslation } from 'react-i18next';
import { useLastLessonText } from '../../../hooks/reports/useLastLessonText';
import { AppText, Column, HeroCard } from '../../kit';
import { NextLessonHero } from '../../lessons/NextLessonHero';

/** Where the learner stopped last time or, for a new learner, the goal given with the booking. */
function LessonContext({ lesson }) {
  const text = useLastLessonText(lesson.learnerId) ?? lesson.goalNote;
  if (!text) return null;
  return (
    <AppText variant="caption" color="onHero" numberOfLines={2}>
      {text}
    </AppText>
  );
}

export function TeachingHero({ lesson }) {
  const { t } = useTranslation('teaching');
  if (lesson) {
    return (
      <NextLessonHero lesson={lesson}>
        <LessonContext lesson={lesson} />
      </NextLessonHero>
    );
  }
  return (
    <HeroCard>
      <Column gap="xs">
        <AppText role="heading" variant="title" color="onHero">
          {t('today.emptyTitle')}
        </AppText>
        <AppText color="onHeroMuted">{t('today.emptyMessage')}</AppText>
      </Column>
    </HeroCard>
  );
}
