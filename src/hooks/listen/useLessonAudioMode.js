import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { interruptAudio } from '../../store/listen/audioFocus';
import { showErrorToast } from '../../utils/errorMessages';
import { usePlayerControls } from './usePlayerControls';

/**
 * While the caller is mounted, the recitation is paused and clips mix with the call. Start the
 * call's audio only once this returns true: changing the mode later resets Android's call routing.
 */
export function useLessonAudioMode() {
  const { audio } = useServices();
  const { hideLockScreenControls } = usePlayerControls();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    interruptAudio();
    hideLockScreenControls();
    const modeChange = audio
      .setSessionMode('call')
      .catch(showErrorToast)
      .then(() => setIsReady(true));
    return () => {
      // This runs after the caller's other cleanups, which stop the call's audio.
      modeChange.then(() => audio.setSessionMode('playback')).catch(showErrorToast);
    };
  }, [audio, hideLockScreenControls]);

  return isReady;
}
