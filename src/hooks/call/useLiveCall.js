import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import { useLessonAudioMode } from '../listen/useLessonAudioMode';

/** A call that previews the camera at once, and releases every device when the caller unmounts. */
export function useLiveCall() {
  const { t } = useTranslation('call');
  const { liveCall } = useServices();
  const [call] = useState(liveCall.createCall);
  // Declared before the audio mode, so that the call's audio stops before that mode is restored.
  useEffect(() => call.leaveCall, [call]);
  const isAudioModeReady = useLessonAudioMode();
  const isSendingAudio = useStore(
    call.store,
    ({ phase, capturedKinds }) => phase === 'active' && capturedKinds.includes('audio'),
  );

  useEffect(() => {
    if (isAudioModeReady) call.openMedia(call.store.getState().chosenKinds);
  }, [call, isAudioModeReady]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      call.setInBackground(appState === 'background'),
    );
    return () => subscription.remove();
  }, [call]);

  useEffect(() => {
    if (!isSendingAudio) return undefined;
    return call.keepAliveInBackground({ title: t('title'), body: t('backgroundNotice') });
  }, [call, isSendingAudio, t]);

  return call;
}
