import { getDevicePushTokenAsync } from 'expo-notifications';

export const push = {
  /** Resolves to the APNs or FCM `{ token, platform }`, or to null when the phone cannot get one. */
  async getDeviceToken() {
    try {
      const { type, data } = await getDevicePushTokenAsync();
      return { token: data, platform: type };
    } catch {
      // Android rejects in a build without `googleServicesFile`, and iOS without the entitlement.
      return null;
    }
  },
};
