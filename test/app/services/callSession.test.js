import { ApiError, NETWORK_ERROR_CODE } from '../../../src/api/ApiError';
import { FakePeerConnection } from '../../fakes/fakeWebRtc';
import { PEER, startConnectedCall } from '../support/nativeCall';

const InCallManager = jest.requireMock('react-native-incall-manager');

const POINTER = { verseKey: '113:2', wordKey: '113:2:4' };

function dropSocket({ socket, getCredentials }, error = { code: NETWORK_ERROR_CODE }) {
  getCredentials.mockRejectedValue(new ApiError(error));
  socket.disconnect();
}

function dropNetwork(session) {
  dropSocket(session);
  session.connection.setConnectionState('disconnected');
}

function receiveSignal({ socket, getLastSent }, signal) {
  const targetId = getLastSent('status').connectionId;
  socket.receiveEvent('signal', { senderId: PEER.connectionId, targetId, ...signal });
}

test.each([
  ['preview', ({ call }) => call.leaveCall()],
  ['ended', ({ socket }) => socket.receiveEvent('ended')],
  ['replaced', ({ socket }) => socket.receiveEvent('replaced')],
  ['lost', dropNetwork],
  ['refused', (session) => dropSocket(session, { status: 403, code: 'blocked' })],
])('releases every device when the phase becomes %s', async (expectedPhase, closeCall) => {
  const session = await startConnectedCall();
  closeCall(session);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(session.getState().phase).toBe(expectedPhase);
  expect(session.stream.isReleased).toBe(true);
  expect(session.connection.connectionState).toBe('closed');
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('continues without the server while media flows', async () => {
  const session = await startConnectedCall();
  dropSocket(session);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(session.getState().phase).toBe('active');
});

test('reconnects after 28 s without a network', async () => {
  const session = await startConnectedCall();
  dropNetwork(session);
  await jest.advanceTimersByTimeAsync(28_000);
  session.getCredentials.mockResolvedValue({ token: 'new-token', iceServers: [] });
  await jest.advanceTimersByTimeAsync(1000);
  session.socket.receiveEvent('joined', { peer: PEER, view: {} });
  session.connection.setConnectionState('connected');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(session.socket.auth).toMatchObject({ token: 'new-token', isReconnection: true });
  expect(session.getState().phase).toBe('active');
});

test('a lesson that ended during an outage closes the call as ended', async () => {
  const session = await startConnectedCall();
  dropSocket(session, { status: 409, code: 'lesson_ended' });
  await jest.advanceTimersByTimeAsync(1000);
  expect(session.getState().phase).toBe('ended');
});

test('sends a pointer that moved during an outage', async () => {
  const { call, socket, getLastSent } = await startConnectedCall();
  socket.disconnect();
  call.sendPointer(POINTER);
  await jest.advanceTimersByTimeAsync(1000);
  socket.receiveEvent('joined', { peer: PEER, view: { pointer: { verseKey: '1:1' } } });
  expect(getLastSent('pointer')).toEqual(POINTER);
});

test('repeats an ICE restart while media is interrupted', async () => {
  const { connection, getLastSent } = await startConnectedCall();
  connection.setConnectionState('disconnected');
  await jest.advanceTimersByTimeAsync(8000);
  expect(getLastSent('signal')).toMatchObject({ description: { sdp: 'restart' }, offerIndex: 3 });
});

test('the call is lost after 30 s without media', async () => {
  const { connection, getState } = await startConnectedCall();
  connection.setConnectionState('failed');
  await jest.advanceTimersByTimeAsync(30_000);
  expect(getState().phase).toBe('lost');
});

test("keeps waiting when it is the other person's connection that dropped", async () => {
  const { socket, connection, getState } = await startConnectedCall();
  connection.setConnectionState('disconnected');
  socket.receiveEvent('peerDisconnected', { hasLeft: false });
  await jest.advanceTimersByTimeAsync(120_000);
  expect(getState().phase).toBe('active');
});

test('opens a new connection when the other person changes phones', async () => {
  const { socket } = await startConnectedCall();
  socket.receiveEvent('peerJoined', { connectionId: 'second-phone' });
  const states = FakePeerConnection.instances.map(({ connectionState }) => connectionState);
  expect(states).toEqual(['closed', 'new']);
});

test('holds a candidate until the offer has been applied', async () => {
  const session = await startConnectedCall({ role: 'student' });
  receiveSignal(session, { description: { type: 'offer', sdp: 'first' }, offerIndex: 1 });
  receiveSignal(session, { candidate: 'host' });
  await jest.advanceTimersByTimeAsync(0);
  expect(session.connection.candidates).toEqual(['host']);
});

test('ignores the answer to a superseded offer', async () => {
  const session = await startConnectedCall();
  session.connection.setConnectionState('disconnected');
  receiveSignal(session, { description: { type: 'answer', sdp: 'stale' }, offerIndex: 1 });
  await jest.advanceTimersByTimeAsync(0);
  expect(session.connection.remoteDescription).toBeUndefined();
});

test('heavy packet loss suspends video and leaves audio unlimited', async () => {
  const { connection, getLastSent } = await startConnectedCall();
  connection.reports = [{ type: 'remote-inbound-rtp', kind: 'audio', fractionLost: 0.3 }];
  await jest.advanceTimersByTimeAsync(2000);
  expect(connection.senders.map(({ encoding }) => encoding)).toEqual([
    undefined,
    { active: false },
  ]);
  expect(getLastSent('status').video).toBe('suspended');
});

test('video resumes when the packet loss ends', async () => {
  const { connection } = await startConnectedCall();
  connection.reports = [{ type: 'remote-inbound-rtp', kind: 'audio', fractionLost: 0.3 }];
  await jest.advanceTimersByTimeAsync(2000);
  connection.reports = [];
  await jest.advanceTimersByTimeAsync(8000);
  expect(connection.senders[1].encoding).toMatchObject({ active: true, scaleResolutionDownBy: 1 });
});
