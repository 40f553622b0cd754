import { canJoinLesson, canReportLesson, UNPAID_STATES } from '@rehal/domain/marketplace/lessons';
import { useTranslation } from 'react-i18next';
import { LESSON_POLL_INTERVAL_MS, useLessonQuery } from '../../api/lessons';
import {
  AppText,
  Card,
  Header,
  Notice,
  QueryScreen,
  Screen,
  Section,
  UserText,
} from '../../components/kit';
import { LessonActions } from '../../components/lessons/LessonActions';
import { LessonFiles } from '../../components/lessons/LessonFiles';
import { LessonHeading } from '../../components/lessons/LessonHeading';
import { hasMainButton, LessonMainButton } from '../../components/lessons/LessonMainButton';
import { LessonProblemReports } from '../../components/lessons/LessonProblemReports';
import { LessonRating } from '../../components/lessons/LessonRating';
import { LessonReceipt } from '../../components/lessons/LessonReceipt';
import { LessonSummary } from '../../components/lessons/LessonSummary';
import { ReminderPrompt } from '../../components/lessons/ReminderPrompt';
import { SafetyMenu } from '../../components/messages/SafetyMenu';
import { LessonReportSection } from '../../components/reports/LessonReportSection';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useLessonNow } from '../../hooks/lessons/useLessonNow';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRefreshActiveQueries } from '../../hooks/useRefreshActiveQueries';

const ABSENCE_OUTCOMES = ['student_absent', 'missed'];

function LessonHeader({ lesson }) {
  const { t } = useTranslation('lessons');
  const { getOtherAccount } = useLessonLabels();
  const person = getOtherAccount(lesson);
  // After the lesson's own deadline, the person can still be reported.
  const reportSubject = canReportLesson(lesson, useLessonNow())
    ? { lessonId: lesson.id }
    : { userId: person.id };
  return (
    <Header title={t('detail.title')}>
      <SafetyMenu person={person} reportSubject={reportSubject} />
    </Header>
  );
}

function LessonFooter({ lesson }) {
  const { t } = useTranslation('lessons');
  const { formatDateTime } = useLessonLabels();
  const canJoin = canJoinLesson(lesson, useLessonNow());
  return (
    <>
      {lesson.state === 'booked' && !canJoin && (
        <AppText isCentered variant="caption" color="mutedText">
          {t('detail.joinOpens', { time: formatDateTime(lesson.joinOpensAt) })}
        </AppText>
      )}
      <LessonMainButton lesson={lesson} />
    </>
  );
}

function LessonDetail({ lesson }) {
  const { t } = useTranslation('lessons');
  const isConfirmed = !UNPAID_STATES.includes(lesson.state);
  return (
    <Screen
      header={<LessonHeader lesson={lesson} />}
      footer={hasMainButton(lesson) && <LessonFooter lesson={lesson} />}
      onRefresh={useRefreshActiveQueries()}
    >
      <LessonHeading lesson={lesson} />
      <LessonRating lesson={lesson} />
      {ABSENCE_OUTCOMES.includes(lesson.outcome) && (
        <Notice tone="warning" message={t(`detail.outcomes.${lesson.outcome}`)} />
      )}
      <LessonProblemReports lessonId={lesson.id} />
      <LessonSummary lesson={lesson} />
      <LessonReportSection lesson={lesson} />
      {lesson.goalNote && (
        <Section title={t('detail.goalNote')}>
          <Card>
            <UserText>{lesson.goalNote}</UserText>
          </Card>
        </Section>
      )}
      <LessonActions lesson={lesson} />
      {lesson.state === 'booked' && <ReminderPrompt />}
      {isConfirmed && <LessonFiles lessonId={lesson.id} />}
      {isConfirmed && <LessonReceipt lesson={lesson} />}
    </Screen>
  );
}

export function LessonDetailScreen({ route }) {
  const { t } = useTranslation('lessons');
  const query = useLessonQuery(route.params.lessonId, { refetchInterval: LESSON_POLL_INTERVAL_MS });
  useRefetchOnFocus(query.refetch);
  return (
    <QueryScreen query={query} title={t('detail.title')}>
      {(lesson) => <LessonDetail key={lesson.id} lesson={lesson} />}
    </QueryScreen>
  );
}
