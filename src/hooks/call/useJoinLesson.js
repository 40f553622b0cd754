import { applyCorrectionChange } from '@rehal/domain/corrections';
import { useQueryClient } from '@tanstack/react-query';
import { getCallCorrectionsKey } from '../../api/corrections';
import { useServices } from '../../services/ServicesContext';
import { useClipPlayer } from '../listen/useClipPlayer';

/** Returns the function that joins or rejoins `lesson` with `call`. */
export function useJoinLesson(call, lesson) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const clipPlayer = useClipPlayer();
  const queryKey = getCallCorrectionsKey(lesson.id);

  async function refetchCorrections() {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  function applyChange(change) {
    const { status, fetchStatus } = queryClient.getQueryState(queryKey) ?? {};
    // A reply that is on its way may predate the change.
    if (status !== 'success' || fetchStatus !== 'idle') refetchCorrections();
    else
      queryClient.setQueryData(queryKey, (corrections) =>
        applyCorrectionChange(corrections, change),
      );
  }

  function playClip({ target }) {
    if (!target) clipPlayer.stopClip();
    else if (target.wordKey) clipPlayer.playWord(target.wordKey);
    else clipPlayer.playVerses({ firstVerseKey: target.verseKey });
  }

  const handlers = { joined: refetchCorrections, correction: applyChange, clip: playClip };
  return () =>
    call.joinCall({
      serverUrl: api.serverUrl,
      role: lesson.role,
      getCredentials: () => api.post(`/lessons/${lesson.id}/call-token`),
      onEvent: (eventName, payload) => handlers[eventName](payload),
    });
}
