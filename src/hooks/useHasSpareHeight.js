import { useWindowDimensions } from 'react-native';
import { useHasLargeText } from './useHasLargeText';

// In points.
const MIN_WINDOW_HEIGHT = 780;

/** Whether a decoration fits above a form without pushing its controls out of view. */
export function useHasSpareHeight() {
  const hasLargeText = useHasLargeText();
  return useWindowDimensions().height >= MIN_WINDOW_HEIGHT && !hasLargeText;
}
