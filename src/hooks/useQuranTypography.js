import { useMemo } from 'react';
import { QURAN_FONTS } from '../../assets/generated/fonts';
import { usePreferencesStore } from '../store/preferences';

// In em. A smaller line height clips vowel marks.
const NATURAL_LINE_HEIGHTS = { uthmani: 1.76, indopak: 2 };

export function isScriptInstalled(script) {
  return script in QURAN_FONTS;
}

/**
 * Returns `{ script, fontSize, showTajweed, textStyle }` from the user's reader settings. Call it once per
 * passage and pass the result to the words.
 */
export function useQuranTypography(overrides = {}) {
  const chosenScript = usePreferencesStore((state) => overrides.script ?? state.script);
  const fontSize = usePreferencesStore((state) => overrides.fontSize ?? state.fontSize);
  const spacing = usePreferencesStore((state) => overrides.spacing ?? state.spacing);
  const script = isScriptInstalled(chosenScript) ? chosenScript : 'uthmani';
  const showTajweed = usePreferencesStore((state) => overrides.showTajweed ?? state.showTajweed);

  return useMemo(() => {
    const lineHeight = Math.ceil(fontSize * NATURAL_LINE_HEIGHTS[script] * spacing);
    return {
      script,
      fontSize,
      showTajweed,
      textStyle: { fontFamily: script, fontSize, lineHeight },
    };
  }, [script, fontSize, spacing, showTajweed]);
}
