import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext';

function openNotificationScreen(navigation, { lessonId, threadId, recordingId, prayerKey }) {
  // Leaving the call screen would interrupt the lesson.
  if (navigation.getCurrentRoute().name === 'Call') return;
  if (lessonId) navigation.navigate('LessonDetail', { lessonId });
  if (threadId) navigation.navigate('Thread', { threadId });
  if (recordingId) navigation.navigate('Recording', { recordingId });
  if (prayerKey) navigation.navigate('Home', { screen: 'Prayer' }, { pop: true });
}

/** Opens the screen of a tapped notification. A tap that launched the app waits for the navigator. */
export function useNotificationTaps() {
  const { notifications } = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const isNavigationReady = useSyncExternalStore(
    (onChange) => navigation.addListener('ready', onChange),
    () => navigation.isReady(),
  );

  useEffect(() => {
    if (!isNavigationReady) return undefined;
    return notifications.subscribeToTaps((data) => openNotificationScreen(navigation, data));
  }, [isNavigationReady, navigation, notifications]);
}
