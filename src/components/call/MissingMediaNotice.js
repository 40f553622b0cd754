import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Notice } from '../kit';

/** Links to the system settings, and captures `missingKinds` again on the return from there. */
export function MissingMediaNotice({ call, missingKinds }) {
  const { t } = useTranslation('call');
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);

  useEffect(() => {
    // Android's permission dialog also changes the app state, so retrying always would loop.
    if (!hasOpenedSettings) return undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      setHasOpenedSettings(false);
      call.openMedia(call.store.getState().chosenKinds);
    });
    return () => subscription.remove();
  }, [call, hasOpenedSettings]);

  function openSettings() {
    setHasOpenedSettings(true);
    call.openSettings();
  }

  return (
    <Notice
      tone="warning"
      message={t(`unavailable.${missingKinds.length > 1 ? 'both' : missingKinds[0]}`)}
      actionLabel={t('openSettings')}
      onAction={openSettings}
    />
  );
}
