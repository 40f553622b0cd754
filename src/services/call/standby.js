import { createSocket, RETRY_DELAY_MS } from './signalling';

/**
 * Holds a token and an open transport before the join, which then takes one round trip. The socket
 * has not entered the room, so the other person sees nothing and no attendance is counted.
 */
export function startStandby({ serverUrl, getCredentials }) {
  const socket = createSocket(serverUrl);
  let credentials = null;
  let renewalTimer = null;

  async function renewStandby() {
    socket.io.open();
    // The join repeats a failed request, and reports its error.
    credentials = await getCredentials().catch(() => null);
  }

  function scheduleRenewal() {
    renewalTimer = setTimeout(renewStandby, RETRY_DELAY_MS);
  }

  function stopRenewal() {
    clearTimeout(renewalTimer);
    socket.io.off('close', scheduleRenewal);
  }

  // The server closes an idle transport long before the token expires.
  socket.io.on('close', scheduleRenewal);
  renewStandby();

  return {
    /** The caller becomes the owner of `socket`. `credentials` can be null. */
    takeConnection() {
      stopRenewal();
      return { socket, credentials };
    },
    closeStandby() {
      stopRenewal();
      socket.disconnect();
    },
  };
}
