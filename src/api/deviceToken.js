import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';

/** Sends the phone's push token while `isEnabled`, and again on each return to the foreground. */
export function useDeviceTokenRegistration(isEnabled) {
  const { api, push } = useServices();
  useQuery({
    queryKey: ['deviceToken'],
    async queryFn() {
      const deviceToken = await push.getDeviceToken();
      if (deviceToken) await api.put('/me/device-token', deviceToken);
      return deviceToken;
    },
    enabled: isEnabled,
  });
}
