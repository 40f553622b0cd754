import { getOtherRole } from '@rehal/domain/liveLessons/signalling';
import { SECOND_MS } from '@rehal/domain/time';
import { getNextVerseKey, QURAN_RANGE } from '@rehal/domain/verseKeys';
import { createLiveCall } from '../../../src/services/call/liveCall';
import { BROWSER_PLATFORM } from './browserPlatform';

const POINTER_INTERVAL_MS = 6 * SECOND_MS;

async function postAsPeer({ serverUrl, getCredentials }, action) {
  const { token } = await getCredentials();
  const response = await fetch(`${serverUrl}/dev/call-peer/${action}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token }),
  });
  return response.json();
}

function pointAtNextVerse(call) {
  const { view } = call.store.getState();
  if (!view) return;
  const verseKey = getNextVerseKey(view.pointer.verseKey) ?? QURAN_RANGE.firstVerseKey;
  call.sendPointer({ verseKey, wordKey: null });
}

/** Joins in the other role. Returns the stop function. */
function startSimulatedPeer(options) {
  const role = getOtherRole(options.role);
  const call = createLiveCall(BROWSER_PLATFORM);
  call.openMedia(['video']);
  const getCredentials = () => postAsPeer(options, 'call-token');
  call.joinCall({ serverUrl: options.serverUrl, role, getCredentials, onEvent() {} });

  const timer = role === 'tutor' ? setInterval(pointAtNextVerse, POINTER_INTERVAL_MS, call) : null;
  call.store.subscribe((state, previousState) => {
    const isNewRequest = state.isEndRequested && !previousState.isEndRequested;
    if (isNewRequest && role === 'student') postAsPeer(options, 'end-agreement');
  });
  return () => {
    clearInterval(timer);
    call.leaveCall();
  };
}

/**
 * A call for one person: a simulated peer in the same page sends the local camera back. As the
 * tutor it moves the pointer, and as the student it agrees to end early.
 */
export function createLoopbackCall() {
  const call = createLiveCall(BROWSER_PLATFORM);
  let stopPeer = null;

  call.store.subscribe(({ phase }) => {
    if (phase === 'active') return;
    stopPeer?.();
    stopPeer = null;
  });

  function joinCall(options) {
    call.joinCall(options);
    stopPeer ??= startSimulatedPeer(options);
  }

  return { ...call, joinCall };
}
