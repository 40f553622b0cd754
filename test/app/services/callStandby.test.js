import { createFakeSocket } from '../../fakes/fakeWebRtc';
import { startPreview } from '../support/nativeCall';

const { io } = jest.requireMock('socket.io-client');

/** The token of the first request is "first", and that of every later one is "later". */
async function prepareCall() {
  const { call } = await startPreview();
  const socket = createFakeSocket();
  io.mockReturnValue(socket);
  const getCredentials = jest
    .fn()
    .mockResolvedValueOnce({ token: 'first' })
    .mockResolvedValue({ token: 'later' });
  call.prepareJoin({ getCredentials });
  await jest.advanceTimersByTimeAsync(0);
  return { call, socket, joinCall: () => call.joinCall({ role: 'student', getCredentials }) };
}

test('does not enter the room before the join', async () => {
  expect((await prepareCall()).socket.connected).toBe(false);
});

test('sends the handshake synchronously at the join', async () => {
  const { socket, joinCall } = await prepareCall();
  joinCall();
  expect(socket).toMatchObject({ connected: true, auth: { token: 'first' } });
});

test('renews the token after the server closes the idle transport', async () => {
  const { socket, joinCall } = await prepareCall();
  socket.io.emit('close');
  await jest.advanceTimersByTimeAsync(1000);
  joinCall();
  expect(socket.auth.token).toBe('later');
});

test('retries with a new token when the prepared one has expired', async () => {
  const { socket, joinCall } = await prepareCall();
  joinCall();
  socket.receiveEvent('connect_error', { data: { status: 401, code: 'invalid_call_token' } });
  await jest.advanceTimersByTimeAsync(1000);
  expect(socket).toMatchObject({ connected: true, auth: { token: 'later' } });
});

test('leaving stops the renewal', async () => {
  const { call, socket } = await prepareCall();
  socket.io.emit('close');
  call.leaveCall();
  expect(jest.getTimerCount()).toBe(0);
});
