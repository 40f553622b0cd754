import { SECOND_MS } from '@rehal/domain/time';
import { shallow } from 'zustand/shallow';
import { isCameraOn, isMicrophoneOn } from './localMedia';
import { createPeerLink, INITIAL_LINK_STATE } from './peerLink';
import { openSignalling } from './signalling';

const RECONNECTION_TIMEOUT_MS = 30 * SECOND_MS;
const PHASES_BY_ERROR_CODE = { lesson_ended: 'ended', call_replaced: 'replaced' };

export const INITIAL_SESSION_STATE = {
  isSignallingConnected: false,
  // The other person's last status. It outlives a dropped socket, because media may still flow.
  peer: null,
  isPeerPresent: false,
  // The tutor's latest teaching events, by event name. null until the first connection.
  view: null,
  isEndRequested: false,
  ...INITIAL_LINK_STATE,
};

function getVideoStatus(state) {
  if (!isCameraOn(state)) return 'off';
  if (state.isInBackground) return 'paused';
  return state.quality === 'poor' ? 'suspended' : 'on';
}

/** A call whose media flows continues without the server, and so does a wait for the other person. */
function isInterrupted({ isSignallingConnected, isPeerPresent, isMediaConnected }) {
  return !isMediaConnected && (!isSignallingConnected || isPeerPresent);
}

/** One stay in a room. `onEvent(eventName, payload)` receives "joined", "correction" and "clip". */
export function startSession({ platform, store, role, onEvent, onClose, ...connectionOptions }) {
  const { getState, setState } = store;
  const clientId = platform.createId();
  const sharedView = {};
  let connectionId = platform.createId();
  let iceServers = [];
  let sentStatus = null;
  let lossTimer = null;

  function getStatus() {
    const state = getState();
    return {
      connectionId,
      isMicrophoneOn: isMicrophoneOn(state),
      video: getVideoStatus(state),
      isFollowing: state.isFollowing,
      isMediaConnected: state.isMediaConnected,
    };
  }

  function createHandshake(credentials) {
    iceServers = credentials.iceServers;
    const isReconnection = getState().view !== null;
    return { token: credentials.token, clientId, isReconnection, status: getStatus() };
  }

  function publishStatus() {
    const status = getStatus();
    if (shallow(status, sentStatus)) return;
    sentStatus = status;
    sendEvent('status', status);
  }

  function updateLink() {
    const { peer, isMediaReady, localStream } = getState();
    if (!peer || !isMediaReady) link.closeLink();
    else
      link.openLink({
        localId: connectionId,
        remoteId: peer.connectionId,
        iceServers,
        localStream,
      });
  }

  function updateLossTimer() {
    if (isInterrupted(getState())) {
      lossTimer ??= setTimeout(() => onClose('lost'), RECONNECTION_TIMEOUT_MS);
    } else {
      clearTimeout(lossTimer);
      lossTimer = null;
    }
  }

  function handleJoined({ peer, view, isEndRequested }) {
    // The server may have missed any of what this side sent before the reconnection.
    for (const [eventName, payload] of Object.entries(sharedView)) sendEvent(eventName, payload);
    sentStatus = null;
    link.restartIce();
    setState({
      isSignallingConnected: true,
      isPeerPresent: peer !== null,
      peer: peer ?? getState().peer,
      view: { ...view, ...sharedView },
      isEndRequested,
    });
    onEvent('joined');
  }

  function handlePeerJoined(peer) {
    link.restartIce();
    setState({ peer, isPeerPresent: true });
  }

  const { sendEvent, closeSignalling } = openSignalling({
    ...connectionOptions,
    createHandshake,
    onRefusal: (error) => onClose(PHASES_BY_ERROR_CODE[error.code] ?? 'refused', error),
    handlers: {
      joined: handleJoined,
      disconnect: () => setState({ isSignallingConnected: false }),
      peerJoined: handlePeerJoined,
      peerStatus: (peer) => setState({ peer }),
      peerDisconnected: ({ hasLeft }) =>
        setState(({ peer }) => ({ isPeerPresent: false, peer: hasLeft ? null : peer })),
      signal: (signal) => link.receiveSignal(signal),
      view: mergeView,
      endRequest: setState,
      correction: (change) => onEvent('correction', change),
      clip: (clip) => onEvent('clip', clip),
      replaced: () => onClose('replaced'),
      ended: () => onClose('ended'),
    },
  });
  const link = createPeerLink({ platform, store, isOfferer: role === 'tutor', sendEvent });

  function mergeView(changes) {
    setState(({ view }) => ({ view: { ...view, ...changes } }));
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.isMediaReady && !previousState.isMediaReady) connectionId = platform.createId();
    // The other side must learn a new connection id before it receives that connection's offer.
    publishStatus();
    updateLink();
    updateLossTimer();
  });
  updateLossTimer();

  return {
    sendEvent,
    shareView(eventName, payload) {
      sharedView[eventName] = payload;
      sendEvent(eventName, payload);
      mergeView({ [eventName]: payload });
    },
    stopSession() {
      unsubscribe();
      clearTimeout(lossTimer);
      closeSignalling();
      link.closeLink();
    },
  };
}
