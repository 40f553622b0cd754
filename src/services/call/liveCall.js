import { createStore } from 'zustand';
import { INITIAL_SESSION_STATE, startSession } from './callSession';
import { createLocalMedia, INITIAL_MEDIA_STATE } from './localMedia';
import { startMicrophoneMeter } from './microphoneMeter';
import { startStandby } from './standby';

const INITIAL_STATE = {
  // "preview", then "active", then why the call closed: "lost", "replaced", "ended" or "refused".
  // A refusal also sets `error`.
  phase: 'preview',
  error: null,
  isSpeakerOn: true,
  isFollowing: true,
  ...INITIAL_MEDIA_STATE,
  ...INITIAL_SESSION_STATE,
};

/**
 * The LiveCallService. `platform` is `{ RTCPeerConnection, mediaDevices, VideoView }` and the
 * device functions of nativePlatform.js. Read the call's state from the zustand store `store`.
 */
export function createLiveCall(platform) {
  const store = createStore(() => INITIAL_STATE);
  const { closeMedia, ...mediaControls } = createLocalMedia(platform, store);
  let standby = null;
  let session = null;

  function closeStandby() {
    standby?.closeStandby();
    standby = null;
  }

  /** Shortens the next `joinCall`. `options` is `{ serverUrl, getCredentials }`. */
  function prepareJoin(options) {
    closeStandby();
    standby = startStandby(options);
  }

  function closeCall(phase, error = null) {
    closeStandby();
    session?.stopSession();
    session = null;
    store.setState({ ...INITIAL_SESSION_STATE, phase, error });
    closeMedia();
  }

  /** `options` is `{ serverUrl, role, getCredentials, onEvent }`. It also rejoins a closed call. */
  function joinCall(options) {
    if (session) return;
    if (store.getState().phase !== 'preview') mediaControls.openMedia(store.getState().chosenKinds);
    store.setState({ phase: 'active', error: null });
    const standbyConnection = standby?.takeConnection();
    standby = null;
    session = startSession({ platform, store, standbyConnection, ...options, onClose: closeCall });
  }

  function setSpeakerEnabled(isSpeakerOn) {
    platform.setSpeakerEnabled(isSpeakerOn);
    store.setState({ isSpeakerOn });
  }

  return {
    store,
    VideoView: platform.VideoView,
    openSettings: platform.openSettings,
    keepAliveInBackground: platform.keepAliveInBackground,
    ...mediaControls,
    prepareJoin,
    joinCall,
    leaveCall: () => closeCall('preview'),
    setSpeakerEnabled,
    setFollowing: (isFollowing) => store.setState({ isFollowing }),
    startMicrophoneMeter: (stream, onLevel) => startMicrophoneMeter(platform, stream, onLevel),
    sendPointer: (pointer) => session?.shareView('pointer', pointer),
    sendConcealment: (concealment) => session?.shareView('concealment', concealment),
    sendBoard: (content) => session?.shareView('board', { content }),
    sendClip: (target) => session?.sendEvent('clip', { target }),
  };
}
