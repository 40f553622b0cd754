export const SCRIPTS = ['uthmani', 'indopak'];
export const LAYOUTS = ['word', 'card', 'page'];
// In points.
export const FONT_SIZE_RANGE = { min: 18, max: 48 };
// A multiple of the font's natural line height.
export const SPACING_RANGE = { min: 1, max: 2.5 };

// In em, from each script's font. A line that is shorter than `lineHeight` clips vowel marks.
export const SCRIPT_METRICS = {
  uthmani: { lineHeight: 1.86, spaceWidth: 0.22 },
  indopak: { lineHeight: 2.5, spaceWidth: 0.2 },
};

export const DEFAULT_READER_PREFERENCES = {
  script: 'uthmani',
  layout: 'card',
  fontSize: 28,
  spacing: 1,
  showTranslit: true,
  showTranslation: true,
  showTajweed: false,
  reciterId: 'mishary_alafasi',
  // null follows the phone's language.
  appLang: null,
};
