import { useEffect, useState } from 'react';
import { useUserRefresh } from '../../api/me';
import { useAccountEffects } from '../../hooks/account/useAccountEffects';
import { useLessonEffects } from '../../hooks/lessons/useLessonEffects';
import { usePlaybackEffects } from '../../hooks/listen/usePlaybackEffects';
import { useLanguagePackInstaller } from '../../hooks/reader/useLanguagePackInstaller';
import { useNotificationTaps } from '../../hooks/reminders/useNotificationTaps';
import { useReminderScheduler } from '../../hooks/reminders/useReminderScheduler';
import { useQueryLifecycle } from '../../hooks/useQueryLifecycle';
import { useWriteQueueSender } from '../../hooks/useWriteQueueSender';

function DeferredEffects() {
  useWriteQueueSender();
  useUserRefresh();
  useLessonEffects();
  usePlaybackEffects();
  useReminderScheduler();
  return null;
}

/**
 * Work that continues on every screen. It is a leaf, so its updates re-render nothing else. What
 * the first screen does not need starts once the JavaScript thread is idle.
 */
export function AppEffects() {
  const [hasBeenIdle, setHasBeenIdle] = useState(false);
  useQueryLifecycle();
  useAccountEffects();
  useLanguagePackInstaller();
  useNotificationTaps();
  useEffect(() => {
    const handle = requestIdleCallback(() => setHasBeenIdle(true));
    return () => cancelIdleCallback(handle);
  }, []);
  return hasBeenIdle && <DeferredEffects />;
}
