import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDivisionNumber } from '../../../data/divisions';
import { useReaderViewActions } from '../../../hooks/reader/useReaderView';
import { useRecitedVerseEffect } from '../../../hooks/reader/useRecitationFollowing';
import { DirectionView } from '../../kit';
import { PageFooter } from './PageFooter';
import { PageList } from './PageList';

/** The printed layout: one page at a time, turned by a swipe or by the footer's buttons. */
export function PagePager({ settings }) {
  const { getPageNumber, jumpToVerse, markAutomaticScroll, stopFollowing } = useReaderViewActions();
  const listRef = useRef(null);
  const [size, setSize] = useState(null);

  const turnPages = useCallback(
    (pageCount) => {
      markAutomaticScroll();
      listRef.current?.scrollToPage(getPageNumber() + pageCount);
    },
    [getPageNumber, markAutomaticScroll],
  );

  useRecitedVerseEffect(
    useCallback(
      (verseKey) => {
        const distance = getDivisionNumber('page', verseKey) - getPageNumber();
        if (Math.abs(distance) === 1) turnPages(distance);
        if (Math.abs(distance) > 1) jumpToVerse(verseKey, { isFollowing: true });
      },
      [getPageNumber, turnPages, jumpToVerse],
    ),
  );

  // A screen that is covered by another can report an empty frame.
  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  function handleTurn(pageCount) {
    stopFollowing();
    turnPages(pageCount);
  }

  return (
    <DirectionView direction="ltr" style={styles.flexible}>
      <View testID="page-area" style={styles.flexible} onLayout={handleLayout}>
        {size && <PageList ref={listRef} size={size} settings={settings} />}
      </View>
      <PageFooter onTurn={handleTurn} />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
