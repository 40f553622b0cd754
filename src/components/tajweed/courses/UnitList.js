import { COURSE_UNIT_IDS } from '@rehal/domain/courses/catalog';
import { EXERCISE_COUNT, isUnitCompleted } from '@rehal/domain/courses/progress';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnitsQuery } from '../../../data/courses';
import { createStyleHook, RADIUS } from '../../../theme';
import { isolateText } from '../../../utils/joinDetails';
import { AppText, Icon, ListCard, ListRow, QueryView } from '../../kit';

function UnitRow({ unit, unitNumber, unitProgress, onPress }) {
  const { t } = useTranslation('courses');
  const styles = useStyles();
  const isCompleted = isUnitCompleted(unitProgress);
  const marker = (
    <View style={[styles.marker, isCompleted && styles.completedMarker]}>
      {isCompleted ? (
        <Icon name="checkmark" color="onPrimary" />
      ) : (
        <AppText variant="bodyStrong" color="primary">
          {unitNumber}
        </AppText>
      )}
    </View>
  );
  const subtitle = isCompleted
    ? t('unit.completed', { score: unitProgress.bestScore, total: EXERCISE_COUNT })
    : isolateText(unit.summary);
  return <ListRow title={unit.title} subtitle={subtitle} leading={marker} onPress={onPress} />;
}

export function UnitList({ courseId, progressByUnitId = {}, onSelect }) {
  return (
    <QueryView query={useUnitsQuery()}>
      {(units) => (
        <ListCard>
          {COURSE_UNIT_IDS[courseId].map((unitId, index) => (
            <UnitRow
              key={unitId}
              unit={units[unitId]}
              unitNumber={index + 1}
              unitProgress={progressByUnitId[unitId]}
              onPress={() => onSelect(unitId)}
            />
          ))}
        </ListCard>
      )}
    </QueryView>
  );
}

const useStyles = createStyleHook((colors) => ({
  marker: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.selectedFill,
  },
  completedMarker: { backgroundColor: colors.primary },
}));
