import { PAGE_COUNT } from '@rehal/domain/printedPages';
import { useCallback, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { getDivisionNumber, getDivisionRange } from '../../../data/divisions';
import { useReaderView, useReaderViewActions } from '../../../hooks/reader/useReaderView';
import {
  useOpeningVerseKey,
  useRecitedVerseEffect,
  useScrollTracking,
} from '../../../hooks/reader/useRecitationFollowing';
import { DirectionView } from '../../kit';
import { PageFooter } from './PageFooter';
import { PrintedPage } from './PrintedPage';

// Pages turn from right to left in every language, so a left-to-right list holds them in reverse.
const PAGE_NUMBERS = Array.from({ length: PAGE_COUNT }, (_, index) => PAGE_COUNT - index);
// The current page and its two neighbours.
const WINDOW_SIZE = 3;

function PageList({ listRef, pageNumber, size, settings }) {
  const openingVerseKey = useOpeningVerseKey();
  const { setVisibleRange } = useReaderViewActions();
  const scrollProps = useScrollTracking('x', (offset) => {
    const visiblePageNumber = PAGE_NUMBERS[Math.round(offset / size.width)];
    if (visiblePageNumber) setVisibleRange(getDivisionRange('page', visiblePageNumber));
  });

  function renderPage({ item }) {
    return (
      <View testID={`page-${item}`} aria-hidden={item !== pageNumber} style={size}>
        <PrintedPage
          pageNumber={item}
          size={size}
          settings={settings}
          openingVerseKey={openingVerseKey}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="page-list"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={PAGE_NUMBERS}
      keyExtractor={String}
      renderItem={renderPage}
      getItemLayout={(data, index) => ({ index, length: size.width, offset: size.width * index })}
      initialScrollIndex={PAGE_COUNT - getDivisionNumber('page', openingVerseKey)}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={WINDOW_SIZE}
      {...scrollProps}
    />
  );
}

/** The printed layout: one page at a time, turned by a swipe or by the footer's buttons. */
export function PagePager({ settings }) {
  const { jumpToVerse, markAutomaticScroll, stopFollowing } = useReaderViewActions();
  const pageNumber = useReaderView((view) => getDivisionNumber('page', view.verseKey));
  const listRef = useRef(null);
  const [size, setSize] = useState(null);

  const turnToPage = useCallback(
    (number) => {
      markAutomaticScroll();
      listRef.current?.scrollToIndex({ index: PAGE_COUNT - number });
    },
    [markAutomaticScroll],
  );

  useRecitedVerseEffect(
    useCallback(
      (verseKey) => {
        const recitedPageNumber = getDivisionNumber('page', verseKey);
        const distance = Math.abs(recitedPageNumber - pageNumber);
        if (distance === 1) turnToPage(recitedPageNumber);
        if (distance > 1) jumpToVerse(verseKey, { isFollowing: true });
      },
      [pageNumber, turnToPage, jumpToVerse],
    ),
  );

  // A screen that is covered by another can report an empty frame.
  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  function handleTurn(number) {
    stopFollowing();
    turnToPage(number);
  }

  return (
    <DirectionView direction="ltr" style={styles.flexible}>
      <View testID="page-area" style={styles.flexible} onLayout={handleLayout}>
        {size && (
          <PageList
            key={size.width}
            listRef={listRef}
            pageNumber={pageNumber}
            size={size}
            settings={settings}
          />
        )}
      </View>
      <PageFooter pageNumber={pageNumber} onTurn={handleTurn} />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
