import { openPeerConnection } from './peerConnection';

export const INITIAL_LINK_STATE = {
  isMediaConnected: false,
  quality: 'good',
  remoteStream: null,
  remoteVideoTrackId: null,
};

/**
 * Keeps at most one peer connection, for the current pair of connection ids. Either side changes
 * its id when it joins or captures a new stream, and both then start a new connection.
 */
export function createPeerLink({ platform, store, isOfferer, sendEvent }) {
  let current = null;

  function isLinked(localId, remoteId) {
    return current?.localId === localId && current?.remoteId === remoteId;
  }

  function closeLink() {
    if (!current) return;
    current.closeConnection();
    current = null;
    store.setState(INITIAL_LINK_STATE);
  }

  function openLink({ localId, remoteId, iceServers, localStream }) {
    if (isLinked(localId, remoteId)) return;
    current?.closeConnection();
    const connection = openPeerConnection({
      RTCPeerConnection: platform.RTCPeerConnection,
      iceServers,
      localStream,
      isOfferer,
      sendSignal: (signal) =>
        sendEvent('signal', { ...signal, senderId: localId, targetId: remoteId }),
      onChange: store.setState,
    });
    current = { localId, remoteId, ...connection };
    store.setState(INITIAL_LINK_STATE);
  }

  return {
    openLink,
    closeLink,
    restartIce: () => current?.restartIce(),
    receiveSignal(signal) {
      if (isLinked(signal.targetId, signal.senderId)) current.receiveSignal(signal);
    },
  };
}
