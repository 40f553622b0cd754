import { render, screen } from '@testing-library/react-native';
import { createFakeStream } from '../../fakes/fakeWebRtc';
import { startConnectedCall, startPreview } from '../support/nativeCall';

const { Camera } = jest.requireMock('expo-camera');
const InCallManager = jest.requireMock('react-native-incall-manager');
const { mediaDevices } = jest.requireMock('react-native-webrtc');

function listEnabledKinds(stream) {
  return stream
    .getTracks()
    .filter(({ enabled }) => enabled)
    .map(({ kind }) => kind);
}

test('starts on the loudspeaker', async () => {
  await startPreview();
  expect(InCallManager.start.mock.calls).toEqual([[{ media: 'video' }]]);
});

test('switches to the earpiece', async () => {
  (await startPreview()).call.setSpeakerEnabled(false);
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(false);
});

test('restores the default route, which prefers a headset, when the loudspeaker is turned on', async () => {
  const { call } = await startPreview();
  call.setSpeakerEnabled(false);
  call.setSpeakerEnabled(true);
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(null);
});

test('captures audio without noise suppression', async () => {
  await startPreview();
  const [{ audio }] = mediaDevices.getUserMedia.mock.lastCall;
  expect(audio).toMatchObject({ noiseSuppression: false, googNoiseSuppression: false });
});

test('captures audio only when the camera is denied', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect((await startPreview()).getState().capturedKinds).toEqual(['audio']);
});

test('captures audio only when the camera is busy', async () => {
  mediaDevices.getUserMedia.mockRejectedValueOnce(new Error('camera is in use'));
  expect((await startPreview()).getState().capturedKinds).toEqual(['audio']);
});

test('reports the tracks that were returned, not those that were requested', async () => {
  mediaDevices.getUserMedia.mockResolvedValueOnce(createFakeStream(['video']));
  expect((await startPreview()).getState().capturedKinds).toEqual(['video']);
});

test('is ready to join without a stream when both permissions are denied', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
  expect((await startPreview()).getState()).toMatchObject({
    isMediaReady: true,
    localStream: null,
  });
});

test('a camera denial during a call keeps the audio connection', async () => {
  const { call, connection } = await startConnectedCall({ kinds: ['audio'] });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await call.setCameraEnabled(true)).toBe(false);
  expect(connection.connectionState).toBe('connected');
});

test('muting disables the audio track and tells the other person', async () => {
  const { call, stream, getLastSent } = await startConnectedCall();
  await call.setMicrophoneMuted(true);
  expect(listEnabledKinds(stream)).toEqual(['video']);
  expect(getLastSent('status').isMicrophoneOn).toBe(false);
});

test('the background pauses video and keeps audio', async () => {
  const { call, stream, getLastSent } = await startConnectedCall();
  call.setInBackground(true);
  expect(listEnabledKinds(stream)).toEqual(['audio']);
  expect(getLastSent('status').video).toBe('paused');
});

test('a camera that was off stays off after the background', async () => {
  const { call, stream } = await startPreview();
  await call.setCameraEnabled(false);
  call.setInBackground(true);
  call.setInBackground(false);
  expect(listEnabledKinds(stream)).toEqual(['audio']);
});

test('a muted microphone stays muted after a rejoin', async () => {
  const { call, socket, joinOptions, getState } = await startConnectedCall();
  await call.setMicrophoneMuted(true);
  socket.receiveEvent('replaced');
  call.joinCall(joinOptions);
  await jest.advanceTimersByTimeAsync(0);
  expect(listEnabledKinds(getState().localStream)).toEqual(['video']);
});

test('flipping the camera keeps the capture size', async () => {
  const { call, stream } = await startPreview();
  await call.flipCamera();
  expect(stream.getVideoTracks()[0].constraints).toMatchObject({
    facingMode: 'environment',
    width: 640,
    height: 480,
  });
});

test('releases a stream that arrives after leaving', async () => {
  const { call } = await startPreview([]);
  const stream = createFakeStream(['audio']);
  mediaDevices.getUserMedia.mockImplementationOnce(async () => {
    call.leaveCall();
    return stream;
  });
  await call.openMedia(['audio']);
  expect(stream.isReleased).toBe(true);
});

test('draws the self-view above the other video', async () => {
  const { call, stream } = await startPreview();
  render(<call.VideoView isSelfView isMirrored stream={stream} />);
  expect(screen.root.props).toMatchObject({ streamURL: 'stream-tag', zOrder: 1, mirror: true });
});
