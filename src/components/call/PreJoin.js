import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useMushafPreload } from '../../hooks/call/useMushafPreload';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { RADIUS } from '../../theme';
import { Button, Header, Notice, Screen, SegmentedControl } from '../kit';
import { LessonBrief } from './LessonBrief';
import { MicrophoneCheck } from './MicrophoneCheck';
import { MissingMediaNotice } from './MissingMediaNotice';
import { SelfView } from './SelfView';

const KINDS_BY_MODE = { video: ['audio', 'video'], audioOnly: ['audio'], viewOnly: [] };

function getMode(kinds) {
  if (kinds.includes('video')) return 'video';
  return kinds.includes('audio') ? 'audioOnly' : 'viewOnly';
}

export function PreJoin({ call, lesson, onJoin }) {
  const { t } = useTranslation('call');
  const { getLessonTitle, formatLessonTime } = useLessonLabels();
  const { chosenKinds, capturedKinds, isMediaReady, localStream } = useStore(call.store);
  const missingKinds = chosenKinds.filter((kind) => !capturedKinds.includes(kind));
  const joinMode = getMode(isMediaReady ? capturedKinds : chosenKinds);
  useMushafPreload(lesson);

  return (
    <Screen
      header={<Header title={getLessonTitle(lesson)} subtitle={formatLessonTime(lesson)} />}
      footer={
        <Button label={t(`preview.join.${joinMode}`)} isDisabled={!isMediaReady} onPress={onJoin} />
      }
    >
      <SelfView call={call} lesson={lesson} avatarSize="huge" style={styles.preview} />
      <SegmentedControl
        label={t('preview.mode')}
        options={Object.keys(KINDS_BY_MODE).map((value) => ({
          value,
          label: t(`preview.modes.${value}`),
        }))}
        value={getMode(chosenKinds)}
        onChange={(mode) => call.openMedia(KINDS_BY_MODE[mode])}
      />
      {isMediaReady && missingKinds.length > 0 && (
        <MissingMediaNotice call={call} missingKinds={missingKinds} />
      )}
      {chosenKinds.length === 0 && <Notice icon="eye" message={t('preview.viewOnlyHint')} />}
      {capturedKinds.includes('audio') && <MicrophoneCheck call={call} stream={localStream} />}
      <LessonBrief lesson={lesson} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, minHeight: 180, borderRadius: RADIUS.hero },
});
