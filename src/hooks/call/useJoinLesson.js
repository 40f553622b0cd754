import { applyCorrectionChange } from '@rehal/domain/corrections';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getCallCorrectionsKey } from '../../api/corrections';
import { useServices } from '../../services/ServicesContext';
import { useClipPlayer } from '../listen/useClipPlayer';

function getConnectionOptions(api, lessonId) {
  return {
    serverUrl: api.serverUrl,
    getCredentials: () => api.post(`/lessons/${lessonId}/call-token`),
  };
}

/** Returns the function that joins or rejoins `lesson` with `call`. */
export function useJoinLesson(call, lesson) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const clipPlayer = useClipPlayer();
  const queryKey = getCallCorrectionsKey(lesson.id);

  useEffect(() => {
    call.prepareJoin(getConnectionOptions(api, lesson.id));
  }, [api, call, lesson.id]);

  async function refetchCorrections() {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  function applyChange(change) {
    const { status, fetchStatus } = queryClient.getQueryState(queryKey) ?? {};
    queryClient.setQueryData(
      queryKey,
      (corrections) => corrections && applyCorrectionChange(corrections, change),
    );
    // A reply that is on its way may predate the change.
    if (status !== 'success' || fetchStatus !== 'idle') refetchCorrections();
  }

  function playClip({ target }) {
    if (!target) clipPlayer.stopClip();
    else if (target.wordKey) clipPlayer.playWord(target.wordKey);
    else clipPlayer.playVerses({ firstVerseKey: target.verseKey });
  }

  const handlers = { joined: refetchCorrections, correction: applyChange, clip: playClip };
  return () =>
    call.joinCall({
      ...getConnectionOptions(api, lesson.id),
      role: lesson.role,
      onEvent: (eventName, payload) => handlers[eventName](payload),
    });
}
