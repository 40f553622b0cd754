import { createLiveCall } from './liveCall';

export const liveCall = {
  // Importing react-native-webrtc starts its native module, so it waits for the first call.
  createCall: () => createLiveCall(require('./nativePlatform').NATIVE_PLATFORM),
};
