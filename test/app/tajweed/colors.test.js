import { PALETTES } from '../../../src/theme';
import { TAJWEED_COLORS } from '../../../src/theme/tajweedColors';

// WCAG 2.2. A highlighted word is held to the minimum for large text.
const MIN_CONTRASTS = { background: 4.5, surface: 4.5, highlightFill: 3, subtleFill: 3 };
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function calculateLuminance(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((total, value, index) => total + value * CHANNEL_WEIGHTS[index], 0);
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.keys(PALETTES))('the %s theme', (themeName) => {
  test.each(Object.entries(MIN_CONTRASTS))(
    'has colours that contrast with %s',
    (token, minContrast) => {
      const faintColors = Object.entries(TAJWEED_COLORS[themeName]).filter(
        ([, color]) => calculateContrast(color, PALETTES[themeName][token]) < minContrast,
      );
      expect(faintColors).toEqual([]);
    },
  );
});
