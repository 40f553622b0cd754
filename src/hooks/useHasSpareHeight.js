import { useWindowDimensions } from 'react-native';
import { useHasLargeText } from './useHasLargeText';

// In points.
const MIN_WINDOW_HEIGHT = 780;

/** Whether a large element fits above a screen's controls without pushing them out of view. */
export function useHasSpareHeight() {
  const hasLargeText = useHasLargeText();
  return useWindowDimensions().height >= MIN_WINDOW_HEIGHT && !hasLargeText;
}
