import { useNavigation } from '@react-navigation/native';
import { isOpenCorrection, mapWordHighlights } from '@rehal/domain/corrections';
import { getAssignmentStatus } from '@rehal/domain/homework/assignments';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteRecordingMutation } from '../../../api/recordings';
import { useVerseLabels } from '../../../hooks/useVerseLabels';
import { Button, Field, Header, Notice, Screen } from '../../kit';
import { PassageList } from '../PassageList';
import { ServerAudioBar } from './AudioBar';
import { DeleteRecordingButton } from './DeleteRecordingButton';
import { FeedbackCard } from './FeedbackCard';
import { TimedCorrections } from './TimedCorrections';
import { VERDICT_ICONS } from './verdictIcons';

/** A sent recording and the tutor's feedback on it, as a whole screen. */
export function StudentRecording({ recording }) {
  const { t } = useTranslation('homework');
  const navigation = useNavigation();
  const { formatVerseRange } = useVerseLabels();
  const deleteMutation = useDeleteRecordingMutation(recording.id);
  const playerRef = useRef(null);
  const { assignment, corrections } = recording;
  const highlights = mapWordHighlights(corrections);

  const header = (
    <Header title={formatVerseRange(assignment.range)} subtitle={assignment.learnerName}>
      <DeleteRecordingButton mutation={deleteMutation} onDeleted={() => navigation.goBack()} />
    </Header>
  );
  const footer = (
    <>
      <Field label={t('tajweed:compare.mine')}>
        <ServerAudioBar ref={playerRef} audio={recording.audio} playLabel={t('player.play')} />
      </Field>
      {getAssignmentStatus(assignment) === 'repeat' && (
        <Button
          icon="mic"
          label={t('tajweed:recorder.recordAgain')}
          onPress={() => navigation.popTo('Assignment', { assignmentId: assignment.id })}
        />
      )}
    </>
  );
  const feedback = (
    <>
      {recording.verdict ? (
        <FeedbackCard recording={recording} />
      ) : (
        <Notice
          {...VERDICT_ICONS.submitted}
          title={t('statuses.submitted')}
          message={t('feedback.pending')}
        />
      )}
      <TimedCorrections corrections={corrections} playerRef={playerRef} />
      {corrections.some(isOpenCorrection) && (
        <Button
          variant="tonal"
          icon="repeat"
          label={t('reports:report.practise')}
          onPress={() => navigation.navigate('Practice', { learnerId: assignment.learnerId })}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <PassageList
        range={assignment.range}
        header={feedback}
        getWordProps={({ wordKey }) => ({ highlight: highlights[wordKey] })}
      />
    </Screen>
  );
}
