import { PAGE_COUNT } from '@rehal/domain/printedPages';
import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getDivisionRange } from '../../../data/divisions';
import { usePrintedPageQuery } from '../../../data/printedPages';
import { useReaderViewActions } from '../../../hooks/reader/useReaderView';
import {
  useOpeningVerseKey,
  useScrollTracking,
} from '../../../hooks/reader/useRecitationFollowing';
import { PrintedPage } from './PrintedPage';

// In pages, on each side of the current one.
const RENDER_DISTANCE = 1;
const PRELOAD_DISTANCE = 2;
const SLOT_COUNT = 2 * RENDER_DISTANCE + 1;

function isPageNumber(number) {
  return number >= 1 && number <= PAGE_COUNT;
}

function listNearbyPages(pageNumber, distance) {
  const length = 2 * distance + 1;
  return Array.from({ length }, (_, index) => pageNumber - distance + index).filter(isPageNumber);
}

function getSlotIndex(pageNumber) {
  return pageNumber % SLOT_COUNT;
}

/** Keeps a page's data cached, because a loading state would unmount the words of its slot. */
function PagePreloader({ pageNumber }) {
  usePrintedPageQuery(pageNumber);
  return null;
}

/**
 * All pages side by side, each of `size`, with the last on the left. The page that enters the
 * rendered range reuses the views of the one that leaves it. `ref` receives `scrollToPage(number)`.
 */
export function PageList({ ref, pageNumber, size, settings }) {
  const openingVerseKey = useOpeningVerseKey();
  const { setVisibleRange } = useReaderViewActions();
  const scrollViewRef = useRef(null);
  const [isPositioned, setIsPositioned] = useState(false);
  const scrollProps = useScrollTracking('x', (offset) => {
    const number = PAGE_COUNT - Math.round(offset / size.width);
    if (isPageNumber(number)) setVisibleRange(getDivisionRange('page', number));
  });
  const getPageOffset = (number) => (PAGE_COUNT - number) * size.width;

  function scrollToPage(number, { animated = true } = {}) {
    scrollViewRef.current.scrollTo({ x: getPageOffset(number), animated });
  }
  useImperativeHandle(ref, () => ({ scrollToPage }));

  function handleContentSizeChange() {
    if (!isPositioned) scrollToPage(pageNumber, { animated: false });
    setIsPositioned(true);
  }

  function renderPage(number) {
    return (
      <View
        key={getSlotIndex(number)}
        testID={`page-${number}`}
        aria-hidden={number !== pageNumber}
        style={[styles.page, size, { left: getPageOffset(number) }]}
      >
        <PrintedPage
          pageNumber={number}
          size={size}
          settings={settings}
          openingVerseKey={openingVerseKey}
        />
      </View>
    );
  }

  // The opening page renders alone. Slots keep their order, so that no view is detached to move it.
  const renderedPages = listNearbyPages(pageNumber, isPositioned ? RENDER_DISTANCE : 0).sort(
    (first, second) => getSlotIndex(first) - getSlotIndex(second),
  );
  const preloadedPages = isPositioned ? listNearbyPages(pageNumber, PRELOAD_DISTANCE) : [];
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
        {renderedPages.map(renderPage)}
      </ScrollView>
      {preloadedPages.map((number) => (
        <PagePreloader key={number} pageNumber={number} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute' },
});
