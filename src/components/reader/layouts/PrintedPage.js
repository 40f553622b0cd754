import { MAX_PRINTED_FONT_SIZE } from '@rehal/domain/pageLayout';
import { memo, useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { usePrintedPageQuery } from '../../../data/printedPages';
import { useReaderViewActions } from '../../../hooks/reader/useReaderView';
import {
  useScrollTracking,
  useWordScroller,
  WordScrollerContext,
} from '../../../hooks/reader/useRecitationFollowing';
import { createStyleHook } from '../../../theme';
import { QueryView } from '../../kit';
import { PrintedLines } from './PrintedLines';
import { ReflowedPage } from './ReflowedPage';

// In points, from the edge of the page inwards.
const FRAME = { margin: 4, outerBorder: 2, gap: 2, innerBorder: 1, padding: 5 };
const FRAME_WIDTH = Object.values(FRAME).reduce((total, width) => total + width);

/** One framed page of `size`, a `{ width, height }`. It scrolls when its text is taller. */
export const PrintedPage = memo(function PrintedPage({
  pageNumber,
  size,
  settings,
  openingVerseKey,
}) {
  const styles = useStyles();
  const query = usePrintedPageQuery(pageNumber);
  const { markAutomaticScroll } = useReaderViewActions();
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const scrollProps = useScrollTracking('y', (offset) => {
    offsetRef.current = offset;
  });
  const revealWord = useWordScroller(
    useCallback((distance, animated) => {
      scrollViewRef.current?.scrollTo({ y: offsetRef.current + distance, animated });
    }, []),
  );
  const area = { width: size.width - 2 * FRAME_WIDTH, height: size.height - 2 * FRAME_WIDTH };

  // This instance is reused for another page, which must start at its top.
  useEffect(() => {
    if (offsetRef.current === 0) return;
    markAutomaticScroll();
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [pageNumber, markAutomaticScroll]);

  function renderPage(page) {
    return settings.fontSize > MAX_PRINTED_FONT_SIZE ? (
      <ReflowedPage
        key={pageNumber}
        page={page}
        settings={settings}
        openingVerseKey={openingVerseKey}
      />
    ) : (
      <PrintedLines page={page} area={area} settings={settings} openingVerseKey={openingVerseKey} />
    );
  }

  return (
    <View style={styles.outerFrame}>
      <View style={styles.innerFrame}>
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
          {...scrollProps}
        >
          <WordScrollerContext value={revealWord}>
            <QueryView query={query}>{renderPage}</QueryView>
          </WordScrollerContext>
        </ScrollView>
      </View>
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  outerFrame: {
    flex: 1,
    margin: FRAME.margin,
    padding: FRAME.gap,
    borderWidth: FRAME.outerBorder,
    borderRadius: 7,
    borderColor: colors.ornament,
  },
  innerFrame: {
    flex: 1,
    borderWidth: FRAME.innerBorder,
    borderRadius: 4,
    borderColor: colors.ornament,
  },
  content: { flexGrow: 1, padding: FRAME.padding },
}));
