import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { startSession } from '../store/session';

export function useRequestCodeMutation() {
  const { api } = useServices();
  const { i18n } = useTranslation();
  return useMutation({
    mutationFn: (email) => api.post('/auth/request-code', { email, appLang: i18n.language }),
  });
}

export function useVerifyCodeMutation() {
  const services = useServices();
  const { i18n } = useTranslation();
  return useMutation({
    async mutationFn({ email, code }) {
      const body = { email, code, tz: services.locale.getTimeZone(), appLang: i18n.language };
      await startSession(services, await services.api.post('/auth/verify-code', body));
    },
  });
}
