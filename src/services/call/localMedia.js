// Noise suppression takes a held madd or ghunnah for steady noise and fades it out. Android reads
// only the "goog" names.
const AUDIO_CONSTRAINTS = {
  echoCancellation: true,
  noiseSuppression: false,
  googEchoCancellation: true,
  googNoiseSuppression: false,
};
const VIDEO_FORMAT = { width: 640, height: 480, frameRate: 24 };

// A kind is "audio" or "video".
export const INITIAL_MEDIA_STATE = {
  chosenKinds: ['audio', 'video'],
  capturedKinds: [],
  // True once capture has settled, which it can do with no stream.
  isMediaReady: false,
  localStream: null,
  isMicrophoneMuted: false,
  isCameraEnabled: true,
  isFrontCamera: true,
  isInBackground: false,
};

export function isMicrophoneOn(state) {
  return state.capturedKinds.includes('audio') && !state.isMicrophoneMuted;
}

export function isCameraOn(state) {
  return state.capturedKinds.includes('video') && state.isCameraEnabled;
}

function getVideoConstraints(isFrontCamera) {
  return { ...VIDEO_FORMAT, facingMode: isFrontCamera ? 'user' : 'environment' };
}

/** Continues without a camera that is missing or busy, and then without a microphone. */
async function captureStream(mediaDevices, kinds, isFrontCamera) {
  if (kinds.length === 0) return null;
  try {
    return await mediaDevices.getUserMedia({
      audio: kinds.includes('audio') && AUDIO_CONSTRAINTS,
      video: kinds.includes('video') && getVideoConstraints(isFrontCamera),
    });
  } catch {
    return captureStream(mediaDevices, kinds.length > 1 ? ['audio'] : []);
  }
}

export function createLocalMedia(platform, { getState, setState }) {
  let latestRequest = null;
  let isAudioSessionActive = false;

  function updateTracks(changes) {
    const state = { ...getState(), ...changes };
    const isVideoEnabled = state.isCameraEnabled && !state.isInBackground;
    for (const track of state.localStream?.getTracks() ?? []) {
      track.enabled = track.kind === 'audio' ? !state.isMicrophoneMuted : isVideoEnabled;
    }
    setState(changes);
  }

  function releaseStream() {
    const { localStream } = getState();
    // Subscribers close their peer connection before its tracks are released.
    setState({ localStream: null, capturedKinds: [], isMediaReady: false });
    if (localStream) platform.releaseStream(localStream);
  }

  async function listPermittedKinds(kinds) {
    const permittedKinds = [];
    // One at a time: the system shows one permission dialog.
    for (const kind of kinds) if (await platform.requestPermission(kind)) permittedKinds.push(kind);
    return permittedKinds;
  }

  function startAudioSession() {
    if (isAudioSessionActive) return;
    isAudioSessionActive = true;
    platform.startAudioSession();
    if (!getState().isSpeakerOn) platform.setSpeakerEnabled(false);
  }

  /** Replaces the captured stream with one that has as many of `chosenKinds` as are available. */
  async function openMedia(chosenKinds) {
    const request = Symbol('media request');
    latestRequest = request;
    releaseStream();
    setState({ chosenKinds });
    const permittedKinds = await listPermittedKinds(chosenKinds);
    if (request !== latestRequest) return;

    startAudioSession();
    const { isFrontCamera } = getState();
    const localStream = await captureStream(platform.mediaDevices, permittedKinds, isFrontCamera);
    if (request === latestRequest) {
      // react-native-webrtc can resolve with fewer tracks than were requested.
      const capturedKinds = localStream?.getTracks().map(({ kind }) => kind) ?? [];
      updateTracks({ localStream, capturedKinds, isMediaReady: true });
    } else if (localStream) {
      platform.releaseStream(localStream);
    }
  }

  function closeMedia() {
    latestRequest = null;
    releaseStream();
    if (isAudioSessionActive) platform.stopAudioSession();
    isAudioSessionActive = false;
  }

  /** Resolves to whether `kind` is captured. A denial leaves the current stream untouched. */
  async function ensureCaptured(kind) {
    const { capturedKinds, isMediaReady } = getState();
    if (capturedKinds.includes(kind) || !isMediaReady) return true;
    const request = latestRequest;
    const permittedKinds = await listPermittedKinds([kind]);
    if (permittedKinds.length === 0 || request !== latestRequest) return false;
    await openMedia([...capturedKinds, kind]);
    return getState().capturedKinds.includes(kind);
  }

  return {
    openMedia,
    closeMedia,
    setInBackground: (isInBackground) => updateTracks({ isInBackground }),

    /** This and `setCameraEnabled` resolve to false when the device could not be turned on. */
    async setMicrophoneMuted(isMicrophoneMuted) {
      updateTracks({ isMicrophoneMuted });
      return isMicrophoneMuted || ensureCaptured('audio');
    },

    async setCameraEnabled(isCameraEnabled) {
      updateTracks({ isCameraEnabled });
      return !isCameraEnabled || ensureCaptured('video');
    },

    async flipCamera() {
      const { localStream, isFrontCamera } = getState();
      await localStream.getVideoTracks()[0].applyConstraints(getVideoConstraints(!isFrontCamera));
      setState({ isFrontCamera: !isFrontCamera });
    },
  };
}
