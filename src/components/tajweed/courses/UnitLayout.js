import { locateUnit } from '@rehal/domain/courses/catalog';
import { EXERCISE_COUNT } from '@rehal/domain/courses/progress';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import { joinLabels } from '../../../utils/joinDetails';
import { Header, ProgressBar, Screen } from '../../kit';

/** The screen around one step of a unit: a page, an exercise or, last of all, the result. */
export function UnitLayout({ unit, stepIndex, headerAction, footer, children }) {
  const { t } = useTranslation('courses');
  const { courseId, unitNumber, unitCount } = locateUnit(unit.id);
  const stepCount = unit.pages.length + EXERCISE_COUNT + 1;
  const position = t('unit.position', { number: unitNumber, total: unitCount });
  const header = (
    <>
      <Header title={unit.title} subtitle={joinLabels([t(`${courseId}.shortTitle`), position])}>
        {headerAction}
      </Header>
      <ProgressBar
        label={t('unit.progress')}
        fraction={(stepIndex + 1) / stepCount}
        style={styles.progress}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
