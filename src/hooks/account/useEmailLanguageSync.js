import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateUserMutation } from '../../api/me';
import { useLastSyncStore } from '../../store/sync';
import { useHasCompletedSignIn, useUser } from '../useSession';

/** The server writes emails in the user's `appLang`. After each sync, it is set to the app's. */
export function useEmailLanguageSync() {
  const { i18n } = useTranslation();
  const user = useUser();
  const hasCompletedSignIn = useHasCompletedSignIn();
  const updateUser = useUpdateUserMutation();
  const sendLanguage = useEffectEvent(() => {
    if (hasCompletedSignIn && user.appLang !== i18n.language) {
      updateUser.mutate({ appLang: i18n.language });
    }
  });
  useEffect(
    () =>
      useLastSyncStore.subscribe(({ syncedAtMs }) => {
        if (syncedAtMs !== null) sendLanguage();
      }),
    [],
  );
}
