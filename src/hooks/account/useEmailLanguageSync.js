import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateUserMutation } from '../../api/me';
import { usePreferencesStore } from '../../store/preferences';
import { useLastSyncStore } from '../../store/sync';
import { useHasCompletedSignIn, useUser } from '../useSession';

/** The server writes emails in the user's `appLang`. After each sync, it is set to the app's. */
export function useEmailLanguageSync() {
  const { i18n } = useTranslation();
  const user = useUser();
  const hasCompletedSignIn = useHasCompletedSignIn();
  const updateUser = useUpdateUserMutation();
  const sendLanguage = useEffectEvent(() => {
    // A language that this sync delivered can still be loading.
    const appLang = usePreferencesStore.getState().appLang ?? i18n.language;
    if (hasCompletedSignIn && user.appLang !== appLang) updateUser.mutate({ appLang });
  });
  useEffect(
    () =>
      useLastSyncStore.subscribe(({ syncedAtMs }) => {
        if (syncedAtMs !== null) sendLanguage();
      }),
    [],
  );
}
