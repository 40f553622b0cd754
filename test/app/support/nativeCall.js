import { Camera } from 'expo-camera';
import { mediaDevices } from 'react-native-webrtc';
import { io } from 'socket.io-client';
import { liveCall } from '../../../src/services/call';
import { createFakeSocket, createFakeStream, FakePeerConnection } from '../../fakes/fakeWebRtc';

jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  RTCPeerConnection: require('../../fakes/fakeWebRtc').FakePeerConnection,
  RTCView: 'RTCView',
}));
jest.mock('socket.io-client', () => ({ io: jest.fn() }));

export const PEER = { connectionId: 'peer-connection' };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  FakePeerConnection.instances = [];
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
  mediaDevices.getUserMedia.mockImplementation(async (constraints) =>
    createFakeStream(Object.keys(constraints).filter((kind) => constraints[kind])),
  );
});

afterEach(() => jest.clearAllTimers());

export async function startPreview(kinds = ['audio', 'video']) {
  const call = liveCall.createCall();
  await call.openMedia(kinds);
  return { call, getState: call.store.getState, stream: call.store.getState().localStream };
}

/** A call on the native platform, connected to another person. */
export async function startConnectedCall({ role = 'tutor', kinds } = {}) {
  const preview = await startPreview(kinds);
  const socket = createFakeSocket();
  io.mockReturnValue(socket);
  const getCredentials = jest.fn().mockResolvedValue({ token: 'token', iceServers: [] });
  const joinOptions = { role, getCredentials, onEvent() {} };
  preview.call.joinCall(joinOptions);
  await jest.advanceTimersByTimeAsync(0);
  socket.receiveEvent('joined', { peer: PEER, view: {} });
  await jest.advanceTimersByTimeAsync(0);
  const [connection] = FakePeerConnection.instances;
  connection.setConnectionState('connected');

  const getLastSent = (name) =>
    socket.sentEvents.findLast(({ eventName }) => eventName === name).payload;
  return { ...preview, socket, connection, joinOptions, getCredentials, getLastSent };
}
