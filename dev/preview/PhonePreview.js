import { APP_LANGUAGES } from '@rehal/domain/languages';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createApp } from '../../App';
import { BROWSER_SERVICES } from '../browser/browserServices';
import { SERVER_URL } from './serverUrl';

// In points: a phone with a notch and a home indicator, and a short phone with only a status bar.
const TALL_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SHORT_PHONE_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };
const MIN_TALL_PHONE_HEIGHT = 780;

const App = createApp({ ...BROWSER_SERVICES, serverUrl: SERVER_URL });

export function PhonePreview() {
  const { language } = useTranslation().i18n;
  const frame = useWindowDimensions();
  const insets = frame.height >= MIN_TALL_PHONE_HEIGHT ? TALL_PHONE_INSETS : SHORT_PHONE_INSETS;

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  // react-native-web resolves start and end from `dir`, not from the `direction` style.
  return (
    <View dir={APP_LANGUAGES[language].direction} style={styles.phone}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>
          <App />
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // "hidden" would let the browser scroll the whole app to reach a sheet that is still opening.
  phone: { flex: 1, overflow: 'clip' },
});
