import { createPushService } from '../../server/pushService.js';

/** Stores tokens as production does, and records each notification. */
export function createFakePushService(database) {
  const notifications = [];
  return {
    ...createPushService(database),
    async sendNotification(notification) {
      notifications.push(notification);
    },
    /** Newest first. */
    listNotifications: (recipientId) =>
      notifications.filter(({ userId }) => userId === recipientId).reverse(),
  };
}
