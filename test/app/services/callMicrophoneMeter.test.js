import { startMicrophoneMeter } from '../../../src/services/call/microphoneMeter';
import { createFakeStream, FakePeerConnection } from '../../fakes/fakeWebRtc';

function startMeter() {
  FakePeerConnection.instances = [];
  const onLevel = jest.fn();
  const platform = { RTCPeerConnection: FakePeerConnection };
  const stopMeter = startMicrophoneMeter(platform, createFakeStream(['audio']), onLevel);
  const [sender, receiver] = FakePeerConnection.instances;
  return { onLevel, stopMeter, sender, receiver };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => jest.clearAllTimers());

test("reports the level of the sender's media source", async () => {
  const { onLevel, sender } = startMeter();
  sender.reports = [{ type: 'transport' }, { type: 'media-source', audioLevel: 0.4 }];
  await jest.advanceTimersToNextTimerAsync();
  expect(onLevel.mock.calls).toEqual([[0.4]]);
});

test('mutes the track that the local receiver gets', () => {
  const [track] = createFakeStream(['audio']).getTracks();
  startMeter().receiver.ontrack({ track });
  expect(track.enabled).toBe(false);
});

test('closes both connections when it stops', () => {
  const { stopMeter, sender, receiver } = startMeter();
  stopMeter();
  expect([sender.connectionState, receiver.connectionState]).toEqual(['closed', 'closed']);
});

test('discards a sample that is pending when it stops', async () => {
  const { onLevel, stopMeter } = startMeter();
  jest.advanceTimersToNextTimer();
  stopMeter();
  await jest.runAllTimersAsync();
  expect(onLevel).not.toHaveBeenCalled();
});
