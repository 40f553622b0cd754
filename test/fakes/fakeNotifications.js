/** `launchTap` is the data of a notification whose tap launched the app. */
export function createFakeNotifications({ permission = 'granted', launchTap, ...overrides } = {}) {
  const pendingById = new Map();
  return {
    listPending: () => [...pendingById.values()],
    getPermission: async () => permission,
    hasExactAlarmSetting: () => false,
    setChannels: async () => {},
    scheduleNotification: async (notification) => pendingById.set(notification.id, notification),
    listScheduledIds: async () => [...pendingById.keys()],
    cancelNotification: async (id) => pendingById.delete(id),
    dismissDeliveredNotifications: async () => {},
    subscribeToTaps(listener) {
      if (launchTap) listener(launchTap);
      return () => {};
    },
    ...overrides,
  };
}
