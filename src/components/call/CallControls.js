import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEndLessonMutation } from '../../hooks/call/useEndLessonMutation';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { isCameraOn, isMicrophoneOn } from '../../services/call/localMedia';
import { showToast } from '../../store/toast';
import {
  createStyleHook,
  MAX_TOOLBAR_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '../../theme';
import { AppText, IconButton, Row, Touchable } from '../kit';

function RoundButton({ isOff, onPress, ...buttonProps }) {
  const styles = useStyles();
  return (
    <IconButton
      size="medium"
      color={isOff ? 'stage' : 'onStage'}
      onPress={useSelectionFeedback(onPress)}
      style={[styles.control, isOff && styles.off]}
      {...buttonProps}
    />
  );
}

function TextButton({ label, isDestructive, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.control, styles.textButton, isDestructive && styles.destructive]}
      {...touchableProps}
    >
      <AppText
        isCentered
        variant="captionStrong"
        color="onStage"
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function EndLessonButton({ call, lesson }) {
  const { t } = useTranslation('call');
  const { mutate: endLesson, isPending } = useEndLessonMutation(call, lesson);
  return (
    <TextButton
      isDestructive
      label={t('end.action')}
      isDisabled={isPending}
      onPress={() => endLesson()}
    />
  );
}

export function CallControls({ call, lesson }) {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const navigation = useNavigation();
  const hasAudio = useStore(call.store, isMicrophoneOn);
  const hasVideo = useStore(call.store, isCameraOn);
  const isSpeakerOn = useStore(call.store, (state) => state.isSpeakerOn);
  const isTutor = lesson.role === 'tutor';

  function reportUnavailable(kind) {
    showToast(t(`unavailable.${kind}`), { label: t('openSettings'), onPress: call.openSettings });
  }

  async function toggleMicrophone() {
    if (!(await call.setMicrophoneMuted(hasAudio))) reportUnavailable('audio');
  }

  async function toggleCamera() {
    if (!(await call.setCameraEnabled(!hasVideo))) reportUnavailable('video');
  }

  return (
    <Row isWrapping style={styles.controls}>
      <RoundButton
        icon={hasAudio ? 'mic' : 'mic-off'}
        label={t(hasAudio ? 'mute' : 'unmute')}
        isOff={!hasAudio}
        onPress={toggleMicrophone}
      />
      <RoundButton
        icon={hasVideo ? 'videocam' : 'videocam-off'}
        label={t(hasVideo ? 'cameraOff' : 'cameraOn')}
        isOff={!hasVideo}
        onPress={toggleCamera}
      />
      <RoundButton
        icon="camera-reverse"
        label={t('flipCamera')}
        isDisabled={!hasVideo}
        onPress={() => call.flipCamera().catch(() => showToast(t('flipFailed')))}
      />
      <RoundButton
        icon={isSpeakerOn ? 'volume-high' : 'ear'}
        label={t(isSpeakerOn ? 'speakerOff' : 'speakerOn')}
        isOff={!isSpeakerOn}
        onPress={() => call.setSpeakerEnabled(!isSpeakerOn)}
      />
      <TextButton
        label={t('leave.action')}
        isDestructive={!isTutor}
        onPress={() => navigation.goBack()}
      />
      {isTutor && <EndLessonButton call={call} lesson={lesson} />}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: { gap: 5 },
  control: { borderRadius: RADIUS.full, backgroundColor: colors.stageSurface },
  off: { backgroundColor: colors.onStage },
  textButton: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  destructive: { backgroundColor: colors.stageDanger },
}));
