import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useLessonQuery } from '../../api/lessons';
import { ActiveCall } from '../../components/call/ActiveCall';
import { ClosedCall } from '../../components/call/ClosedCall';
import { PreJoin } from '../../components/call/PreJoin';
import { QueryScreen } from '../../components/kit';
import { useCallNavigation } from '../../hooks/call/useCallNavigation';
import { useJoinLesson } from '../../hooks/call/useJoinLesson';
import { useLiveCall } from '../../hooks/call/useLiveCall';
import { useKeepAwake } from '../../hooks/useKeepAwake';

function LessonCall({ lesson }) {
  const call = useLiveCall();
  const joinLesson = useJoinLesson(call, lesson);
  const phase = useStore(call.store, (state) => state.phase);
  useCallNavigation(phase, lesson);
  useKeepAwake();

  if (phase === 'preview') return <PreJoin call={call} lesson={lesson} onJoin={joinLesson} />;
  if (phase === 'active') return <ActiveCall call={call} lesson={lesson} />;
  return <ClosedCall call={call} lesson={lesson} onJoin={joinLesson} />;
}

export function CallScreen({ route }) {
  const { t } = useTranslation('call');
  return (
    <QueryScreen query={useLessonQuery(route.params.lessonId)} title={t('title')}>
      {(lesson) => <LessonCall key={lesson.id} lesson={lesson} />}
    </QueryScreen>
  );
}
