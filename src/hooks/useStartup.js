import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { QURAN_FONTS } from '../../assets/generated/fonts';
import { useDatabaseOpener } from '../data/useContentQuery';
import { QURAN_DATABASE } from '../data/verses';
import { applyLanguagePreference, followLanguagePreference } from '../i18n/languagePreference';
import { useServices } from '../services/ServicesContext';
import { loadStoredData } from '../store/session';

/** Returns true once the fonts, the stored data and the language are loaded, behind the splash screen. */
export function useStartup() {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isReady, setIsReady] = useState(false);
  const openQuranDatabase = useDatabaseOpener(QURAN_DATABASE);

  useEffect(() => followLanguagePreference(services), [services]);

  // The first launch copies this database, which can overlap the rest of the startup. After a
  // failure, the first query opens it again and reports the error.
  useEffect(() => {
    openQuranDatabase().catch(() => {});
  }, [openQuranDatabase]);

  useEffect(() => {
    Promise.all([
      loadFonts({ ...Ionicons.font, ...QURAN_FONTS }),
      // The error screen needs the language too.
      loadStoredData(services).finally(() => applyLanguagePreference(services)),
    ])
      .then(() => setIsReady(true), showBoundary)
      .finally(services.splashScreen.hideSplashScreen);
  }, [services, showBoundary]);

  return isReady;
}
