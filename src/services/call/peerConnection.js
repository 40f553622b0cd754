import { SECOND_MS } from '@rehal/domain/time';
import { startQualityControl } from './qualityControl';

// Long enough for one attempt to finish through a relay on a slow network.
const ICE_RESTART_INTERVAL_MS = 8 * SECOND_MS;
const MEDIA_KINDS = ['audio', 'video'];
const INTERRUPTED_STATES = ['disconnected', 'failed'];

function addLocalMedia(connection, localStream, isOfferer) {
  for (const kind of MEDIA_KINDS) {
    const track = localStream?.getTracks().find((localTrack) => localTrack.kind === kind);
    if (track) connection.addTrack(track, localStream);
    // The offer must list both kinds, or the answerer could not send them.
    else if (isOfferer) connection.addTransceiver(kind, { direction: 'recvonly' });
  }
}

/**
 * One side is always the offerer, so offers never collide. `onChange` receives changes to
 * `isMediaConnected`, `quality`, `remoteStream` and `remoteVideoTrackId`.
 */
export function openPeerConnection(options) {
  const { RTCPeerConnection, iceServers, localStream, isOfferer, sendSignal, onChange } = options;
  const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
  const stopQualityControl = startQualityControl(connection, (quality) => onChange({ quality }));
  let operationQueue = Promise.resolve();
  let latestOfferIndex = 0;
  let restartTimer = null;
  let isClosed = false;

  // The queue keeps a candidate behind its description. A step fails when an earlier signal was
  // lost, and the next ICE restart repeats it.
  function enqueueOperation(runOperation) {
    operationQueue = operationQueue.then(() => isClosed || runOperation()).catch(() => {});
  }

  // Sent before it is applied, because applying it starts the candidates that must follow it.
  function applyLocalDescription({ type, sdp }, offerIndex) {
    sendSignal({ description: { type, sdp }, offerIndex });
    return connection.setLocalDescription({ type, sdp });
  }

  /** The offerer repeats this until the connection is established. */
  function restartIce() {
    clearTimeout(restartTimer);
    if (!isOfferer || connection.connectionState === 'connected') return;
    restartTimer = setTimeout(restartIce, ICE_RESTART_INTERVAL_MS);
    enqueueOperation(async () => {
      const offer = await connection.createOffer({ iceRestart: latestOfferIndex > 0 });
      latestOfferIndex += 1;
      await applyLocalDescription(offer, latestOfferIndex);
    });
  }

  async function applySignal({ description, offerIndex, candidate }) {
    if (candidate) {
      await connection.addIceCandidate(candidate);
    } else if (!isOfferer) {
      await connection.setRemoteDescription(description);
      await applyLocalDescription(await connection.createAnswer(), offerIndex);
    } else if (offerIndex === latestOfferIndex) {
      await connection.setRemoteDescription(description);
    }
  }

  // react-native-webrtc still dispatches events after `close`.
  function addListener(eventName, handleEvent) {
    connection.addEventListener(eventName, (event) => isClosed || handleEvent(event));
  }

  addListener('icecandidate', ({ candidate }) => {
    if (candidate) sendSignal({ candidate: candidate.toJSON() });
  });
  addListener('track', ({ streams: [remoteStream] }) =>
    onChange({ remoteStream, remoteVideoTrackId: remoteStream?.getVideoTracks()[0]?.id }),
  );
  addListener('connectionstatechange', () => {
    onChange({ isMediaConnected: connection.connectionState === 'connected' });
    if (INTERRUPTED_STATES.includes(connection.connectionState)) restartIce();
  });
  addLocalMedia(connection, localStream, isOfferer);
  restartIce();

  return {
    restartIce,
    receiveSignal: (signal) => enqueueOperation(() => applySignal(signal)),
    closeConnection() {
      isClosed = true;
      clearTimeout(restartTimer);
      stopQualityControl();
      connection.close();
    },
  };
}
