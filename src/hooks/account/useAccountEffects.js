import { useEffect } from 'react';
import { mirrorPreferences } from '../../store/preferenceRecords';
import { useEmailLanguageSync } from './useEmailLanguageSync';
import { useGuestMergePrompt } from './useGuestMergePrompt';
import { useSyncTriggers } from './useSyncTriggers';

export function useAccountEffects() {
  useEffect(() => mirrorPreferences(), []);
  useSyncTriggers();
  useEmailLanguageSync();
  useGuestMergePrompt();
}
