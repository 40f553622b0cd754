import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEndRequestToasts } from '../../hooks/call/useEndRequestToasts';
import { usePassageQuery } from '../../hooks/call/usePassageQuery';
import { useSharedPlayer } from '../../hooks/call/useSharedPlayer';
import { useCorrectionActions } from '../../hooks/reports/useCorrectionActions';
import { Chip } from '../kit';
import { CorrectionPanel } from '../reports/panel/CorrectionPanel';
import { TeachingBoard } from '../tajweed/TeachingBoard';
import { BottomPanel } from './BottomPanel';
import { MushafBar } from './MushafBar';
import { RevealButton } from './RevealButton';
import { SharedMushaf } from './SharedMushaf';
import { TutorTools } from './TutorTools';

const STUDENT_STATUSES = {
  hidden: { icon: 'eye-off-outline', tone: 'audio' },
  following: { icon: 'eye-outline', tone: 'primary' },
  away: { icon: 'navigate-outline', tone: 'warning' },
};

function getStudentStatus({ peer, view }) {
  if (view?.concealment.isHidden) return 'hidden';
  return peer && (peer.isFollowing ? 'following' : 'away');
}

export function TutorWorkspace({ call, lesson, view, corrections }) {
  const { t } = useTranslation('call');
  const [selectedWord, setSelectedWord] = useState(null);
  const { verseKey } = view.pointer;
  const board = view.board.content;
  const passageQuery = usePassageQuery(verseKey);
  const actions = useCorrectionActions({ learnerId: lesson.learnerId, lessonId: lesson.id });
  const wordPlayer = useSharedPlayer(call, view.pointer);
  const versePlayer = useSharedPlayer(call, { verseKey });
  const statusName = useStore(call.store, getStudentStatus);
  const status = statusName && {
    ...STUDENT_STATUSES[statusName],
    label: t(`mushaf.student.${statusName}`),
  };
  useEndRequestToasts(call);

  const pointAtWord = useCallback(
    (word) => {
      call.sendPointer({ verseKey: word.verseKey, wordKey: word.wordKey });
      setSelectedWord(word);
    },
    [call],
  );
  const pointAtVerse = useCallback(
    (target) => {
      call.sendPointer({ verseKey: target.verseKey });
      setSelectedWord(null);
    },
    [call],
  );
  const commonProps = { corrections, onNavigate: (key) => pointAtVerse({ verseKey: key }) };
  const playChip = (
    <Chip
      icon={wordPlayer.isPlaying ? 'stop' : 'volume-medium-outline'}
      label={t('tools.playForBoth')}
      onPress={wordPlayer.togglePlayback}
    />
  );

  return (
    <>
      {board ? (
        <TeachingBoard board={board} onChange={call.sendBoard} />
      ) : (
        <>
          <MushafBar
            lesson={lesson}
            verseKey={verseKey}
            status={status}
            actions={actions}
            {...commonProps}
          />
          <SharedMushaf
            isTutor
            passageQuery={passageQuery}
            goalNote={lesson.goalNote}
            view={view}
            onPress={pointAtWord}
            onLongPress={pointAtVerse}
            {...commonProps}
          />
        </>
      )}
      <BottomPanel>
        {selectedWord ? (
          <CorrectionPanel
            word={selectedWord}
            corrections={corrections}
            actions={actions}
            headerAction={playChip}
            onClose={() => setSelectedWord(null)}
          />
        ) : (
          <>
            {view.concealment.isHidden && !board && (
              <RevealButton call={call} view={view} verses={passageQuery.data} />
            )}
            <TutorTools
              call={call}
              learnerId={lesson.learnerId}
              view={view}
              versePlayer={versePlayer}
            />
          </>
        )}
      </BottomPanel>
    </>
  );
}
