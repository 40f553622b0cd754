import { pollStats } from './statsPolling';

const SAMPLE_INTERVAL_MS = 150;

async function exchangeDescriptions(sender, receiver) {
  await sender.setLocalDescription();
  await receiver.setRemoteDescription(sender.localDescription);
  await receiver.setLocalDescription();
  await sender.setRemoteDescription(receiver.localDescription);
}

async function connectLocally(sender, receiver) {
  const negotiation = exchangeDescriptions(sender, receiver);
  // The sender learns the receiver's address from its connectivity checks.
  sender.onicecandidate = ({ candidate }) => {
    if (candidate) negotiation.then(() => receiver.addIceCandidate(candidate)).catch(() => {});
  };
  await negotiation;
}

/**
 * Calls `onLevel` with the microphone's amplitude, from 0 to 1. Returns the stop function.
 *
 * A phone has no Web Audio, and WebRTC records only while it sends, so the track is sent to a
 * second, muted connection on the same phone. If that fails the level stays at 0.
 */
export function startMicrophoneMeter({ RTCPeerConnection }, stream, onLevel) {
  const sender = new RTCPeerConnection({});
  const receiver = new RTCPeerConnection({});
  receiver.ontrack = ({ track }) => {
    track.enabled = false;
  };
  sender.addTrack(stream.getAudioTracks()[0], stream);
  connectLocally(sender, receiver).catch(() => {});

  const stopPolling = pollStats(sender, SAMPLE_INTERVAL_MS, (reports) =>
    onLevel(reports.find(({ type }) => type === 'media-source')?.audioLevel ?? 0),
  );
  return () => {
    stopPolling();
    sender.close();
    receiver.close();
  };
}
