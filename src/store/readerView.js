import { isVerseInRange } from '@rehal/domain/verseKeys';
import { createStore } from 'zustand';
import { getDivisionNumber } from '../data/divisions';

// Scroll events within this time after the app started a scroll are not the user's.
const AUTOMATIC_SCROLL_DURATION_MS = 700;
// Following does not resume until the user has stopped scrolling for this long.
const USER_SCROLL_COOLDOWN_MS = 1500;

function getPosition(verseKey) {
  return {
    verseKey,
    pageNumber: getDivisionNumber('page', verseKey),
    juz: getDivisionNumber('juz', verseKey),
    hizb: getDivisionNumber('hizb', verseKey),
  };
}

/**
 * The state of one open Reader. `verseKey` is a verse in view, and the layout reopens at it when
 * `jumpCount` changes. While `isFollowing`, the view moves with the recitation.
 */
export function createReaderViewStore(openingVerseKey) {
  let automaticScrollEndMs = 0;
  let cooldownEndMs = 0;
  let isDragging = false;
  let lastDragMs = 0;

  return createStore((setState, getState) => {
    function stopFollowing() {
      cooldownEndMs = Date.now() + USER_SCROLL_COOLDOWN_MS;
      if (getState().isFollowing) setState({ isFollowing: false });
    }

    function hideTooltip() {
      if (getState().tooltip) setState({ tooltip: null });
    }

    return {
      ...getPosition(openingVerseKey),
      jumpCount: 0,
      isFollowing: false,
      tooltip: null,
      sheetName: null,
      sheetVerseKey: null,

      getPageNumber: () => getState().pageNumber,
      setVisibleRange(range) {
        if (!isVerseInRange(getState().verseKey, range)) setState(getPosition(range.firstVerseKey));
      },
      jumpToVerse: (verseKey, { isFollowing = false } = {}) =>
        setState(({ jumpCount }) => ({
          ...getPosition(verseKey),
          isFollowing,
          jumpCount: jumpCount + 1,
          tooltip: null,
        })),

      stopFollowing,
      startFollowing: () => setState({ isFollowing: true }),
      /** Call when the recited word is in view. */
      resumeFollowing() {
        const isUserScrolling = isDragging || Date.now() < cooldownEndMs;
        if (!isUserScrolling && !getState().isFollowing) setState({ isFollowing: true });
      },
      markAutomaticScroll() {
        automaticScrollEndMs = Date.now() + AUTOMATIC_SCROLL_DURATION_MS;
      },
      recordScroll() {
        hideTooltip();
        if (Date.now() > automaticScrollEndMs) stopFollowing();
      },
      hasDraggedSince: (timeMs) => lastDragMs >= timeMs,
      setDragging(value) {
        isDragging = value;
        lastDragMs = Date.now();
        stopFollowing();
      },

      hideTooltip,
      showTooltip: (word, frame) => setState({ tooltip: { word, frame } }),
      /** `sheetName` is "actions", "tafsir", "playlist" or "picker". */
      openSheet: (sheetName, sheetVerseKey) =>
        setState({ sheetName, sheetVerseKey, tooltip: null }),
      openPicker: () => getState().openSheet('picker', getState().verseKey),
      /** A sheet reports its dismissal late, possibly after the next sheet has opened. */
      closeSheet(sheetName) {
        if (getState().sheetName === sheetName) setState({ sheetName: null });
      },
    };
  });
}
