// A browser has no APNs or FCM token.
export const push = { getDeviceToken: async () => null };
