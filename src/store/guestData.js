import { mergeGuestEntries } from '@rehal/domain/sync/deviceMerge';
import { createAccountStore } from './persistence';
import { findRecord, putEntries, removeStoredRecords } from './records';
import { GUEST_SCOPE } from './storage';

export const useGuestMergeStore = createAccountStore('guestMerge', { hasAsked: false });

/** Returns whether the entries were saved. The guest's copy is removed only when they were. */
export async function moveGuestEntries(guestEntries) {
  const isSaved = await putEntries(mergeGuestEntries(findRecord, guestEntries));
  if (isSaved) await removeStoredRecords(GUEST_SCOPE);
  return isSaved;
}
