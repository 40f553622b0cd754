import { DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import { getLanguagePackId } from '@rehal/domain/packs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { installPack } from '../../api/packs';
import { useServices } from '../../services/ServicesContext';

/** Downloads the app language's translation once, and tries again when the connection returns. */
export function useLanguagePackInstaller() {
  const services = useServices();
  const { language } = useTranslation().i18n;

  useEffect(() => {
    if (language === DEFAULT_LANGUAGE) return undefined;
    const packId = getLanguagePackId(language);
    installPack(services, packId);
    return services.network.subscribeToConnection((isOnline) => {
      if (isOnline) installPack(services, packId);
    });
  }, [language, services]);
}
