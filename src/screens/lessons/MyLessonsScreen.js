import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLearnersQuery } from '../../api/learners';
import { LESSON_POLL_INTERVAL_MS, useLessonsQuery } from '../../api/lessons';
import {
  Chip,
  ChipGroup,
  Column,
  EmptyState,
  Header,
  PagedList,
  Screen,
  SegmentedControl,
} from '../../components/kit';
import { AgendaItem } from '../../components/lessons/AgendaItem';
import { LearnerChips } from '../../components/lessons/LearnerChips';
import { LessonCard } from '../../components/lessons/LessonCard';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { SPACING } from '../../theme';

const PERIODS = ['upcoming', 'past'];

function LearnerFilter({ learnerId, onChange }) {
  const { t } = useTranslation('lessons');
  const { data: learners = [] } = useLearnersQuery();
  if (learners.length <= 1) return null;
  return (
    <ChipGroup isScrollable>
      <Chip
        role="radio"
        label={t('list.everyone')}
        isSelected={!learnerId}
        onPress={() => onChange(undefined)}
      />
      <LearnerChips
        learners={learners}
        selectedId={learnerId}
        onSelect={({ id }) => onChange(id)}
      />
    </ChipGroup>
  );
}

/** With the parameter `role` set to "tutor", lists the lessons that the user teaches. */
export function MyLessonsScreen({ navigation, route }) {
  const { t } = useTranslation('lessons');
  const role = route.params?.role === 'tutor' ? 'tutor' : 'student';
  const [period, setPeriod] = useState(PERIODS[0]);
  const [learnerId, setLearnerId] = useState();
  const query = useLessonsQuery(
    { role, period, learnerId },
    { refetchInterval: LESSON_POLL_INTERVAL_MS },
  );
  useRefetchOnFocus(query.refetch);

  function renderLesson(lesson, index) {
    if (role === 'student' || period === 'past') return <LessonCard lesson={lesson} />;
    return <AgendaItem lesson={lesson} previousLesson={query.data.items[index - 1]} />;
  }

  const title = t(`list.titles.${role}`);
  const periodOptions = PERIODS.map((value) => ({ value, label: t(`list.${value}.label`) }));
  const emptyState = (
    <EmptyState
      icon="calendar-outline"
      title={t(`list.${period}.emptyTitle`)}
      message={t(`list.${period}.emptyMessage`)}
      actionLabel={role === 'student' && t('tutors:findTutor')}
      onAction={() => navigation.navigate('TutorBrowse')}
    />
  );
  return (
    <Screen isScrollable={false} header={<Header title={title} />}>
      <Column gap="sm" style={styles.controls}>
        <SegmentedControl
          label={title}
          options={periodOptions}
          value={period}
          onChange={setPeriod}
        />
        {role === 'student' && <LearnerFilter learnerId={learnerId} onChange={setLearnerId} />}
      </Column>
      <PagedList query={query} emptyState={emptyState} renderItem={renderLesson} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
