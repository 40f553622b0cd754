import { useMutation } from '@tanstack/react-query';
import { usePointLocator } from '../../data/cities';
import { useServices } from '../../services/ServicesContext';

/** Resolves to the phone's location, or to null if permission is denied. */
export function useDeviceLocationMutation() {
  const { location, locale } = useServices();
  const locatePoint = usePointLocator();
  return useMutation({
    async mutationFn() {
      const position = await location.requestPosition();
      return position && locatePoint({ ...position, tz: locale.getTimeZone() });
    },
  });
}
