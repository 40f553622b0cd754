import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { usePreferencesStore } from '../../store/preferences';

function selectSettings(preferences) {
  const { layout, script, fontSize, spacing, showTranslit, showTranslation, showTajweed } =
    preferences;
  return { layout, script, fontSize, spacing, showTranslit, showTranslation, showTajweed };
}

/**
 * The preferences that shape the text. They do not change while another screen covers the caller,
 * so dragging a slider in Reader Settings does not lay the hidden text out at every step.
 */
export function useReaderSettings() {
  const currentSettings = usePreferencesStore(useShallow(selectSettings));
  const [settings, setSettings] = useState(currentSettings);
  if (useIsFocused() && settings !== currentSettings) setSettings(currentSettings);
  return settings;
}
