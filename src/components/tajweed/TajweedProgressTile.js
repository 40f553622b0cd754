import { useNavigation } from '@react-navigation/native';
import { locateUnit } from '@rehal/domain/courses/catalog';
import { getCurrentCourseId, summarizeCourse } from '@rehal/domain/courses/progress';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCourseProgress } from '../../hooks/tajweed/useCourseProgress';
import { SPACING } from '../../theme';
import { AppText, Card, Column, IconTile, ProgressBar } from '../kit';

function describeProgress(t, { isStarted, nextUnitId, unitCount }) {
  if (!isStarted) return t('course.invitation');
  if (!nextUnitId) return t('course.completed');
  return t('unit.position', { number: locateUnit(nextUnitId).unitNumber, total: unitCount });
}

/** The selected learner's current course. It fills its parent. */
export function TajweedProgressTile() {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const { progressByUnitId } = useCourseProgress();
  const courseId = getCurrentCourseId(progressByUnitId);
  const summary = summarizeCourse(courseId, progressByUnitId);
  const { completedCount, unitCount } = summary;
  return (
    <Card onPress={() => navigation.navigate('Courses')} style={styles.tile}>
      <IconTile icon="color-palette-outline" />
      <Column>
        <AppText variant="header">{t(`${courseId}.shortTitle`)}</AppText>
        <AppText variant="caption" color="mutedText">
          {describeProgress(t, summary)}
        </AppText>
      </Column>
      <ProgressBar
        label={t('course.progress', { number: completedCount, total: unitCount })}
        fraction={completedCount / unitCount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.sm },
});
