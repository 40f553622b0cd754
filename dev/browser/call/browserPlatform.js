import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { identifiers } from '../../../src/services/identifiers';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' };
const PERMISSION_NAMES = { audio: 'microphone', video: 'camera' };

// In a browser this element also plays the other person's audio.
function VideoView({ stream, isSelfView, isMirrored, objectFit, style, testID }) {
  const videoRef = useRef(null);
  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);
  const videoStyle = { ...VIDEO_STYLE, objectFit, scale: isMirrored ? '-1 1' : 'none' };
  return (
    <View style={style}>
      <video
        ref={videoRef}
        data-testid={testID}
        autoPlay
        playsInline
        muted={isSelfView}
        style={videoStyle}
      />
    </View>
  );
}

// getUserMedia shows the browser's prompt.
async function requestPermission(kind) {
  const { state } = await navigator.permissions.query({ name: PERMISSION_NAMES[kind] });
  return state !== 'denied';
}

function setSpeakerEnabled(isEnabled) {
  for (const video of document.querySelectorAll('video')) video.volume = isEnabled ? 1 : 0.2;
}

export const BROWSER_PLATFORM = {
  RTCPeerConnection: globalThis.RTCPeerConnection,
  mediaDevices: navigator.mediaDevices,
  VideoView,
  createId: identifiers.createId,
  requestPermission,
  openSettings: () => window.alert('Allow the camera and the microphone in the site settings.'),
  releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
  keepAliveInBackground: () => () => {},
  startAudioSession() {},
  stopAudioSession() {},
  setSpeakerEnabled,
};
