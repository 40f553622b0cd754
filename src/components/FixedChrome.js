import { createContext } from 'react';
import { MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE } from '../theme';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text size as the system's own bars do, in a region that cannot grow or scroll. */
export function FixedChrome({ children }) {
  return <MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
