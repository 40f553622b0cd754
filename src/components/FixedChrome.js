import { createContext } from 'react';
import { MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE } from '../theme';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text size in a region that cannot grow or scroll, such as a header or a footer. */
export function FixedChrome({ children }) {
  return <MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
