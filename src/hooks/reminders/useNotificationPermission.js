import { useCallback } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useNotificationPermissionStore } from '../../store/notificationSettings';
import { getChannelNames } from '../../utils/reminders/reminderNotifications';

/** `requestPermission()` shows the system prompt if it can, and resolves to whether it is granted. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const permission = useNotificationPermissionStore((state) => state.permission);

  const requestPermission = useCallback(async () => {
    // Android shows the prompt only for an app that has a channel.
    await notifications.setChannels(getChannelNames());
    const newPermission = await notifications.requestPermission();
    useNotificationPermissionStore.setState({ permission: newPermission });
    return newPermission === 'granted';
  }, [notifications]);

  return {
    isGranted: permission === 'granted',
    isDenied: permission === 'denied',
    requestPermission,
  };
}
