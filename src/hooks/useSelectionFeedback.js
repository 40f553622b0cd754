import { useServices } from '../services/ServicesContext';

/** Returns `handler` preceded by the selection haptic. */
export function useSelectionFeedback(handler) {
  const { haptics } = useServices();
  return (...args) => {
    haptics.signalSelection();
    handler(...args);
  };
}
