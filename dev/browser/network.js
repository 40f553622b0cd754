import { network as deviceNetwork } from '../../src/services/network';
import { SERVER_URL } from '../preview/serverUrl';

async function isServerReachable() {
  try {
    return (await fetch(`${SERVER_URL}/api/health`)).ok;
  } catch {
    return false;
  }
}

export const network = {
  ...deviceNetwork,
  // A computer without a network still reaches the development server over loopback.
  isOnline: async () => (await deviceNetwork.isOnline()) || isServerReachable(),
};
