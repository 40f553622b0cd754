import { UNIT_IDS } from '@rehal/domain/courses/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, QueryScreen, Screen } from '../../components/kit';
import { UnitPages } from '../../components/tajweed/courses/UnitPages';
import { UnitResult } from '../../components/tajweed/courses/UnitResult';
import { UnitExercises } from '../../components/tajweed/exercises/UnitExercises';
import { useExerciseVersesQuery, useUnitsQuery } from '../../data/courses';
import { useCourseProgress } from '../../hooks/tajweed/useCourseProgress';

function UnitStages({ unit }) {
  const versesQuery = useExerciseVersesQuery();
  const { saveScore } = useCourseProgress();
  const [stage, setStage] = useState({ name: 'pages' });
  const startExercises = () => setStage({ name: 'exercises' });

  function finishExercises(score) {
    saveScore(unit.id, score);
    setStage({ name: 'result', score });
  }

  if (stage.name === 'pages') return <UnitPages unit={unit} onFinish={startExercises} />;
  if (stage.name === 'result') {
    return (
      <UnitResult
        unit={unit}
        score={stage.score}
        onRetry={startExercises}
        onReview={() => setStage({ name: 'pages' })}
      />
    );
  }
  return (
    <QueryScreen query={versesQuery}>
      {(verses) => <UnitExercises unit={unit} verses={verses} onFinish={finishExercises} />}
    </QueryScreen>
  );
}

export function CourseUnitScreen({ navigation, route }) {
  const { t } = useTranslation('courses');
  const unitsQuery = useUnitsQuery();
  const { unitId } = route.params;
  if (!UNIT_IDS.includes(unitId)) {
    return (
      <Screen header={<Header />}>
        <EmptyState
          icon="school-outline"
          title={t('unit.notFound')}
          actionLabel={t('unit.seeCourses')}
          onAction={() => navigation.replace('Courses')}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen query={unitsQuery}>
      {(units) => <UnitStages key={unitId} unit={units[unitId]} />}
    </QueryScreen>
  );
}
