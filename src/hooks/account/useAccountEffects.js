import { useEffect } from 'react';
import { mirrorPreferences } from '../../store/preferenceRecords';
import { useAccountCleanup } from './useAccountCleanup';
import { useEmailLanguageSync } from './useEmailLanguageSync';
import { useGuestMergePrompt } from './useGuestMergePrompt';
import { useSyncTriggers } from './useSyncTriggers';

export function useAccountEffects() {
  useEffect(() => mirrorPreferences(), []);
  useAccountCleanup();
  useSyncTriggers();
  useEmailLanguageSync();
  useGuestMergePrompt();
}
