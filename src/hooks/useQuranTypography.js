import { SCRIPT_METRICS } from '@rehal/domain/readerPreferences';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { QURAN_FONTS } from '../../assets/generated/fonts';
import { usePreferencesStore } from '../store/preferences';

export function isScriptInstalled(script) {
  return script in QURAN_FONTS;
}

/** A script that is not installed falls back to Uthmani. */
export function getInstalledScript(script) {
  return isScriptInstalled(script) ? script : 'uthmani';
}

/** Only the Uthmani script has Tajweed colours. */
export function createQuranTypography({ fontSize, spacing = 1, ...settings }) {
  const script = getInstalledScript(settings.script);
  const showTajweed = script === 'uthmani' && Boolean(settings.showTajweed);
  const lineHeight = Math.ceil(fontSize * SCRIPT_METRICS[script].lineHeight * spacing);
  const styles = StyleSheet.create({ text: { fontFamily: script, fontSize, lineHeight } });
  return { script, fontSize, showTajweed, textStyle: styles.text };
}

/**
 * Returns `{ script, fontSize, showTajweed, textStyle }` from the user's reader settings. Call it
 * once per passage and pass the result to the words.
 */
export function useQuranTypography(overrides = {}) {
  const script = usePreferencesStore((state) => overrides.script ?? state.script);
  const fontSize = usePreferencesStore((state) => overrides.fontSize ?? state.fontSize);
  const spacing = usePreferencesStore((state) => overrides.spacing ?? state.spacing);
  const showTajweed = usePreferencesStore((state) => overrides.showTajweed ?? state.showTajweed);
  return useMemo(
    () => createQuranTypography({ script, fontSize, spacing, showTajweed }),
    [script, fontSize, spacing, showTajweed],
  );
}
