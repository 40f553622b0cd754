export {
  ICON_SIZE,
  MAX_CHROME_FONT_SCALE,
  MAX_FONT_SCALE,
  MAX_TOOLBAR_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
} from './metrics';
export { PALETTES, TONES } from './palettes';
export { createStyleHook, ThemeProvider, useTheme } from './useTheme';
