import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDivisionNumber } from '../../../data/divisions';
import { useReaderView, useReaderViewActions } from '../../../hooks/reader/useReaderView';
import { useRecitedVerseEffect } from '../../../hooks/reader/useRecitationFollowing';
import { DirectionView } from '../../kit';
import { PageFooter } from './PageFooter';
import { PageList } from './PageList';

/** The printed layout: one page at a time, turned by a swipe or by the footer's buttons. */
export function PagePager({ settings }) {
  const { jumpToVerse, markAutomaticScroll, stopFollowing } = useReaderViewActions();
  const pageNumber = useReaderView((view) => getDivisionNumber('page', view.verseKey));
  const listRef = useRef(null);
  const [size, setSize] = useState(null);

  const turnToPage = useCallback(
    (number) => {
      markAutomaticScroll();
      listRef.current?.scrollToPage(number);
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
            ref={listRef}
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
