import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import { CELL_HEIGHT, COLUMN_COUNT } from './VerseCell';

// The rows that a small phone shows without scrolling.
const VISIBLE_ROW_COUNT = 5;

/** Scrolls content that includes a VerseGrid, and opens with the row of `initialVerse` in view. */
export function GridScrollView({ initialVerse = 1, children }) {
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const rowIndex = Math.floor((initialVerse - 1) / COLUMN_COUNT);

  function scrollToInitialRow() {
    if (hasScrolledRef.current || rowIndex < VISIBLE_ROW_COUNT) return;
    hasScrolledRef.current = true;
    scrollRef.current.scrollTo({ y: rowIndex * CELL_HEIGHT, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToInitialRow}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
