import { useUserRefresh } from '../../api/me';
import { useAccountEffects } from '../../hooks/account/useAccountEffects';
import { useLessonEffects } from '../../hooks/lessons/useLessonEffects';
import { usePlaybackEffects } from '../../hooks/listen/usePlaybackEffects';
import { useLanguagePackInstaller } from '../../hooks/reader/useLanguagePackInstaller';
import { useReminderEffects } from '../../hooks/reminders/useReminderEffects';
import { useQueryLifecycle } from '../../hooks/useQueryLifecycle';
import { useWriteQueueSender } from '../../hooks/useWriteQueueSender';

/** Work that continues on every screen. It is a leaf, so its updates re-render nothing else. */
export function AppEffects() {
  useQueryLifecycle();
  useWriteQueueSender();
  useUserRefresh();
  useAccountEffects();
  useLessonEffects();
  usePlaybackEffects();
  useLanguagePackInstaller();
  useReminderEffects();
  return null;
}
