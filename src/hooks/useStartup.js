import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { QURAN_FONTS } from '../../assets/generated/fonts';
import { followLanguagePreference } from '../i18n';
import { useServices } from '../services/ServicesContext';
import { loadStoredData } from '../store/session';

/** Returns true once the fonts and the stored data are loaded. The splash screen covers the wait. */
export function useStartup() {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => followLanguagePreference(services.locale), [services]);

  useEffect(() => {
    Promise.all([loadFonts({ ...Ionicons.font, ...QURAN_FONTS }), loadStoredData(services)])
      .then(() => setIsReady(true), showBoundary)
      .finally(services.splashScreen.hideSplashScreen);
  }, [services, showBoundary]);

  return isReady;
}
