import { UNIT_IDS } from '@rehal/domain/courses/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, QueryView, Screen } from '../../components/kit';
import { UnitPages } from '../../components/tajweed/courses/UnitPages';
import { UnitResult } from '../../components/tajweed/courses/UnitResult';
import { UnitExercises } from '../../components/tajweed/exercises/UnitExercises';
import { useExerciseVersesQuery, useUnitsQuery } from '../../data/courses';
import { useCourseProgress } from '../../hooks/tajweed/useCourseProgress';

function PendingScreen({ query }) {
  return (
    <Screen header={<Header />}>
      <QueryView query={query} />
    </Screen>
  );
}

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
  if (!versesQuery.data) return <PendingScreen query={versesQuery} />;
  return <UnitExercises unit={unit} verses={versesQuery.data} onFinish={finishExercises} />;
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
  if (!unitsQuery.data) return <PendingScreen query={unitsQuery} />;
  return <UnitStages key={unitId} unit={unitsQuery.data[unitId]} />;
}
