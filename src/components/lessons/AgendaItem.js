import { canJoinLesson } from '@rehal/domain/marketplace/lessons';
import { useLessonNow } from '../../hooks/lessons/useLessonNow';
import { useFormatters } from '../../hooks/useFormatters';
import { ListCard, Section } from '../kit';
import { LessonCard } from './LessonCard';
import { LessonRow } from './LessonRow';

/** One row of a tutor's week, under its date when `previousLesson` is not on the same day. */
export function AgendaItem({ lesson, previousLesson }) {
  const { formatRelativeDay } = useFormatters();
  const nowMs = useLessonNow();
  const formatDay = ({ startAt }) => formatRelativeDay(startAt, nowMs);
  const item = canJoinLesson(lesson, nowMs) ? (
    <LessonCard lesson={lesson} />
  ) : (
    <ListCard>
      <LessonRow showsTimeOnly lesson={lesson} />
    </ListCard>
  );
  if (previousLesson && formatDay(previousLesson) === formatDay(lesson)) return item;
  return <Section title={formatDay(lesson)}>{item}</Section>;
}
