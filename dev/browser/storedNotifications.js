// The localStorage keys of the preview's notification service, which browser tests also use.
export const NOTIFICATION_PERMISSION_KEY = 'preview/notificationPermission';
export const SCHEDULED_NOTIFICATIONS_KEY = 'preview/scheduledNotifications';
