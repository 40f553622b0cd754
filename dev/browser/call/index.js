import { createLiveCall } from '../../../src/services/call/liveCall';
import { BROWSER_PLATFORM } from './browserPlatform';
import { isLoopbackEnabled } from './callMode';
import { createLoopbackCall } from './loopbackCall';

export const liveCall = {
  createCall: () => (isLoopbackEnabled() ? createLoopbackCall() : createLiveCall(BROWSER_PLATFORM)),
};
