import { Camera } from 'expo-camera';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView } from 'react-native-webrtc';
import { identifiers } from '../identifiers';
import { keepAliveInBackground } from './foregroundService';

// Android 12.
const BLUETOOTH_PERMISSION_API_LEVEL = 31;

/** RTCView selects its track only when its URL changes, so `trackId` remounts it. */
function VideoView({ stream, trackId, isSelfView, isMirrored, objectFit, ...viewProps }) {
  return (
    <RTCView
      key={trackId}
      streamURL={stream.toURL()}
      objectFit={objectFit}
      mirror={isMirrored}
      zOrder={isSelfView ? 1 : 0}
      {...viewProps}
    />
  );
}

async function requestPermission(kind) {
  if (kind === 'video') return (await Camera.requestCameraPermissionsAsync()).granted;
  const { granted } = await Camera.requestMicrophonePermissionsAsync();
  // Without this permission the call works, but not through a Bluetooth headset.
  if (granted && Platform.OS === 'android' && Platform.Version >= BLUETOOTH_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
  return granted;
}

function releaseStream(stream) {
  // `stop` only disables a track. `release` frees the camera and the microphone.
  for (const track of stream.getTracks()) track.stop();
  stream.release();
}

export const NATIVE_PLATFORM = {
  RTCPeerConnection,
  mediaDevices,
  VideoView,
  createId: identifiers.createId,
  requestPermission,
  openSettings: () => Linking.openSettings(),
  releaseStream,
  keepAliveInBackground,
  // "video" routes to a headset when there is one, and otherwise to the loudspeaker.
  startAudioSession: () => InCallManager.start({ media: 'video' }),
  stopAudioSession: () => InCallManager.stop(),
  // null restores that route. true would force the loudspeaker, with no way back to a headset.
  setSpeakerEnabled: (isEnabled) => InCallManager.setForceSpeakerphoneOn(isEnabled ? null : false),
};
