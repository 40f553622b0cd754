import { locateUnit } from '@rehal/domain/courses/catalog';
import { summarizeCourse } from '@rehal/domain/courses/progress';
import { useTranslation } from 'react-i18next';
import { useUnitsQuery } from '../../../data/courses';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { AppText, Button, Column, HeroCard, ProgressBar, Row } from '../../kit';
import { Glyphs } from '../study/Glyphs';

const EMBLEMS = { reading: 'أ ب ت', tajweed: 'تجويد' };
const EMBLEM_FONT_SIZE = 36;

/** The learner's next unit in a course, or its completion. */
export function CourseHero({ courseId, progressByUnitId, onOpenUnit }) {
  const { t } = useTranslation('courses');
  const hasLargeText = useHasLargeText();
  const units = useUnitsQuery().data;
  const { unitCount, completedCount, isStarted, nextUnitId } = summarizeCourse(
    courseId,
    progressByUnitId,
  );
  const progressLabel = t('course.progress', { number: completedCount, total: unitCount });
  return (
    <HeroCard>
      <Row>
        <Column isFlexible>
          {nextUnitId && (
            <AppText variant="captionStrong" color="onHeroMuted">
              {t('unit.position', { number: locateUnit(nextUnitId).unitNumber, total: unitCount })}
            </AppText>
          )}
          <AppText variant="title" color="onHero">
            {nextUnitId ? units?.[nextUnitId].title : t('course.completed')}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {isStarted ? progressLabel : t(`${courseId}.description`)}
          </AppText>
        </Column>
        {!hasLargeText && (
          <Glyphs aria-hidden text={EMBLEMS[courseId]} fontSize={EMBLEM_FONT_SIZE} color="gold" />
        )}
      </Row>
      {isStarted && (
        <ProgressBar
          label={progressLabel}
          fraction={completedCount / unitCount}
          color="gold"
          trackColor="heroTrack"
        />
      )}
      {nextUnitId && (
        <Button
          variant="gold"
          label={t(isStarted ? 'course.resume' : 'course.start')}
          onPress={() => onOpenUnit(nextUnitId)}
        />
      )}
    </HeroCard>
  );
}
