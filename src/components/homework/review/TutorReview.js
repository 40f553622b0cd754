import { useNavigation } from '@react-navigation/native';
import { mapWordHighlights } from '@rehal/domain/corrections';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useQueuedCorrections } from '../../../api/corrections';
import { useCorrectionActions } from '../../../hooks/reports/useCorrectionActions';
import { useVerseLabels } from '../../../hooks/useVerseLabels';
import { SPACING } from '../../../theme';
import { BottomPanel } from '../../call/BottomPanel';
import { Button, Column, Header, Screen } from '../../kit';
import { CorrectionPanel } from '../../reports/panel/CorrectionPanel';
import { Instructions } from '../Instructions';
import { PassageList } from '../PassageList';
import { ServerAudioBar } from '../recordings/AudioBar';
import { FeedbackCard } from '../recordings/FeedbackCard';
import { TimedCorrections } from '../recordings/TimedCorrections';
import { EarlierCorrections } from './EarlierCorrections';

/** The tutor listens beside the text. Tapping a word pauses, and corrects it at that time. */
export function TutorReview({ recording }) {
  const { t } = useTranslation('homework');
  const { navigate } = useNavigation();
  const { formatVerseRange } = useVerseLabels();
  const { id: recordingId, assignment, verdict } = recording;
  const { learnerId, learnerName, range, focusRuleId } = assignment;
  // BottomPanel and Screen both pad for the home indicator.
  const panelInsetStyle = { marginBottom: -useSafeAreaInsets().bottom };
  const playerRef = useRef(null);
  const [selectedWord, setSelectedWord] = useState(null);
  const actions = useCorrectionActions({ learnerId, recordingId });
  const corrections = useQueuedCorrections(learnerId, [
    ...recording.earlierCorrections,
    ...recording.corrections,
  ]);
  const highlights = {
    ...(selectedWord && { [selectedWord.wordKey]: 'active' }),
    ...mapWordHighlights(corrections),
  };

  const selectWord = useCallback((word) => {
    playerRef.current.pausePlayback();
    setSelectedWord(word);
  }, []);

  const addCorrection = (fields) =>
    actions.addCorrection({ ...fields, positionMs: playerRef.current.positionMs });

  function openReply() {
    playerRef.current.pausePlayback();
    navigate('RecordingReply', { recordingId });
  }

  const correctionLists = (
    <>
      <TimedCorrections
        corrections={corrections.filter((item) => item.recordingId === recordingId)}
        playerRef={playerRef}
      />
      <EarlierCorrections
        corrections={corrections.filter((item) => item.recordingId !== recordingId)}
        actions={actions}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={formatVerseRange(range)} subtitle={learnerName} />}
      footer={
        !verdict && !selectedWord && <Button label={t('review.finish')} onPress={openReply} />
      }
      isScrollable={false}
    >
      <Column style={styles.player}>
        <ServerAudioBar ref={playerRef} audio={recording.audio} playLabel={t('player.play')} />
      </Column>
      <Column isFlexible style={selectedWord && panelInsetStyle}>
        <PassageList
          range={range}
          focusRuleId={verdict ? null : focusRuleId}
          selectedWordKey={selectedWord?.wordKey}
          getWordProps={({ wordKey }) => ({ highlight: highlights[wordKey], onPress: selectWord })}
          header={
            verdict ? (
              <FeedbackCard recording={recording} />
            ) : (
              <Instructions text={t('review.instructions')} focusRuleId={focusRuleId} />
            )
          }
          footer={correctionLists}
        />
        {selectedWord && (
          <BottomPanel>
            <CorrectionPanel
              word={selectedWord}
              corrections={corrections}
              actions={{ ...actions, addCorrection }}
              onClose={() => setSelectedWord(null)}
            />
          </BottomPanel>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
