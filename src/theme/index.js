export { ICON_SIZE, MIN_TARGET_SIZE, RADIUS, SPACING, TYPOGRAPHY } from './metrics';
export { PALETTES, TONES } from './palettes';
export { createStyleHook, ThemeProvider, useTheme } from './useTheme';
