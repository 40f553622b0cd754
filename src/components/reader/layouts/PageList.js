import { isPageNumber, listNearbyPages, PAGE_COUNT } from '@rehal/domain/printedPages';
import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getDivisionRange } from '../../../data/divisions';
import { getBlockIndex, usePageBlockQuery } from '../../../data/printedPages';
import { useReaderView, useReaderViewActions } from '../../../hooks/reader/useReaderView';
import {
  useOpeningVerseKey,
  useScrollTracking,
} from '../../../hooks/reader/useRecitationFollowing';
import { PageNumberContext, PrintedPage } from './PrintedPage';

// In pages, on each side of the current one.
const RENDER_DISTANCE = 1;
const PRELOAD_OFFSETS = [-RENDER_DISTANCE - 1, RENDER_DISTANCE + 1];
const SLOT_INDEXES = Array.from({ length: 2 * RENDER_DISTANCE + 1 }, (_, index) => index);

function getPageOffset(pageNumber, size) {
  return (PAGE_COUNT - pageNumber) * size.width;
}

function findSlotPage(slotIndex, pageNumber, distance) {
  return listNearbyPages(pageNumber, distance).find(
    (number) => number % SLOT_INDEXES.length === slotIndex,
  );
}

/** Reads the page at `offset` from the current one. A loading state would unmount a slot's views. */
function PagePreloader({ offset }) {
  usePageBlockQuery(useReaderView((view) => getBlockIndex(view.pageNumber + offset)));
  return null;
}

/** Shows every third page, while that is within `distance` of the current page. */
function PageSlot({ slotIndex, distance, size, children }) {
  const pageNumber = useReaderView((view) => findSlotPage(slotIndex, view.pageNumber, distance));
  const isCurrent = useReaderView((view) => view.pageNumber === pageNumber);
  if (!pageNumber) return null;
  return (
    <View
      testID={`page-${pageNumber}`}
      aria-hidden={!isCurrent}
      style={[styles.page, size, { left: getPageOffset(pageNumber, size) }]}
    >
      <PageNumberContext value={pageNumber}>{children}</PageNumberContext>
    </View>
  );
}

/**
 * All pages side by side, each of `size`, with the last on the left. The page that enters the
 * rendered range reuses the views of the one that leaves it. `ref` receives `scrollToPage(number)`.
 */
export function PageList({ ref, size, settings }) {
  const openingVerseKey = useOpeningVerseKey();
  const { getPageNumber, setVisibleRange } = useReaderViewActions();
  const scrollViewRef = useRef(null);
  const [isPositioned, setIsPositioned] = useState(false);
  const scrollProps = useScrollTracking('x', (offset) => {
    const number = PAGE_COUNT - Math.round(offset / size.width);
    if (isPageNumber(number)) setVisibleRange(getDivisionRange('page', number));
  });

  function scrollToPage(number, { animated = true } = {}) {
    scrollViewRef.current.scrollTo({ x: getPageOffset(number, size), animated });
  }
  useImperativeHandle(ref, () => ({ scrollToPage }));

  function handleContentSizeChange() {
    if (!isPositioned) scrollToPage(getPageNumber(), { animated: false });
    setIsPositioned(true);
  }

  // The opening page renders alone.
  const distance = isPositioned ? RENDER_DISTANCE : 0;
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        testID="page-list"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ width: PAGE_COUNT * size.width, height: size.height }}
        onContentSizeChange={handleContentSizeChange}
        {...scrollProps}
      >
        {SLOT_INDEXES.map((slotIndex) => (
          <PageSlot key={slotIndex} slotIndex={slotIndex} distance={distance} size={size}>
            <PrintedPage size={size} settings={settings} openingVerseKey={openingVerseKey} />
          </PageSlot>
        ))}
      </ScrollView>
      {isPositioned &&
        PRELOAD_OFFSETS.map((offset) => <PagePreloader key={offset} offset={offset} />)}
    </>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute' },
});
