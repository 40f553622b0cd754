import { createAccountStore } from './persistence';

/** Where the Reader was last left, and the tafsir work last chosen. Neither is synchronized. */
export const useReadingStore = createAccountStore('reading', {
  lastVerseKey: null,
  tafsirWorkId: null,
});
