import { useWindowDimensions } from 'react-native';
import { MAX_CHROME_FONT_SCALE } from '../theme';

/** Whether the phone's text size is too large for text to sit side by side. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale > MAX_CHROME_FONT_SCALE;
}
