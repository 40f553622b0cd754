import { sumNumbers } from '@rehal/domain/numbers';
import { MAX_PRINTED_FONT_SIZE } from '@rehal/domain/pageLayout';
import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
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
const FRAME_WIDTH = sumNumbers(Object.values(FRAME));

/** The number of the page that a PrintedPage shows. A new number renders only the page's text. */
export const PageNumberContext = createContext(null);

function PageText({ onPageChange, ...textProps }) {
  const pageNumber = useContext(PageNumberContext);
  const isReflowed = textProps.settings.fontSize > MAX_PRINTED_FONT_SIZE;
  useEffect(onPageChange, [onPageChange, pageNumber]);
  return (
    <QueryView query={usePrintedPageQuery(pageNumber)}>
      {(page) =>
        isReflowed ? (
          <ReflowedPage key={pageNumber} page={page} {...textProps} />
        ) : (
          <PrintedLines page={page} {...textProps} />
        )
      }
    </QueryView>
  );
}

/** One framed page of `size`, a `{ width, height }`. It scrolls when its text is taller. */
export function PrintedPage({ size, settings, openingVerseKey }) {
  const styles = useStyles();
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
  const scrollToTop = useCallback(() => {
    if (offsetRef.current === 0) return;
    markAutomaticScroll();
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [markAutomaticScroll]);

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
            <PageText
              area={{ width: size.width - 2 * FRAME_WIDTH, height: size.height - 2 * FRAME_WIDTH }}
              settings={settings}
              openingVerseKey={openingVerseKey}
              onPageChange={scrollToTop}
            />
          </WordScrollerContext>
        </ScrollView>
      </View>
    </View>
  );
}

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
