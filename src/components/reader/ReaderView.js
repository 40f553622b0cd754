import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlayback } from '../../hooks/listen/usePlayback';
import { useReaderSettings } from '../../hooks/reader/useReaderSettings';
import {
  createReaderView,
  ReaderViewContext,
  useReaderView,
  useReaderViewActions,
} from '../../hooks/reader/useReaderView';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useReadingStore } from '../../store/reading';
import { createStyleHook } from '../../theme';
import { Column, FixedChrome } from '../kit';
import { MiniPlayer } from '../listen/MiniPlayer';
import { FallbackNotice } from './FallbackNotice';
import { FollowButton } from './FollowButton';
import { PagePager } from './layouts/PagePager';
import { VerseList } from './layouts/VerseList';
import { ReaderHeader } from './ReaderHeader';
import { ReaderSheets } from './ReaderSheets';
import { WordTooltip } from './WordTooltip';

function ReaderText({ settings }) {
  const { hideTooltip } = useReaderViewActions();
  const jumpCount = useReaderView((view) => view.jumpCount);
  const { width, fontScale } = useWindowDimensions();
  const layoutKey = JSON.stringify([jumpCount, settings, width, fontScale]);
  const Layout = settings.layout === 'page' ? PagePager : VerseList;
  useEffect(hideTooltip, [hideTooltip, layoutKey]);

  // Any touch closes the tooltip. Returning false leaves the touch to its target.
  function handleTouchStart() {
    hideTooltip();
    return false;
  }

  // A new key reopens the layout at the verse in view, whose offset depends on all of these.
  return (
    <Column isFlexible onStartShouldSetResponderCapture={handleTouchStart}>
      <Layout key={layoutKey} settings={settings} />
    </Column>
  );
}

function savePosition({ verseKey }, previousView) {
  if (verseKey !== previousView?.verseKey) useReadingStore.setState({ lastVerseKey: verseKey });
}

function usePositionSaving(store) {
  useEffect(() => {
    savePosition(store.getState());
    return store.subscribe(savePosition);
  }, [store]);
}

function PlayerDock() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isPlayerOpen = usePlayback(() => true);
  return (
    <View style={[isPlayerOpen && styles.dock, { paddingBottom: insets.bottom }]}>
      <MiniPlayer />
    </View>
  );
}

/** The Reader, opened at `verseKey`. */
export function ReaderView({ verseKey }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const settings = useReaderSettings();
  const [readerView] = useState(() => createReaderView(verseKey));
  const { store, viewportRef } = readerView;
  const showsTranslation = settings.showTranslation && settings.layout !== 'page';
  useKeepAwake();
  usePositionSaving(store);
  return (
    <ReaderViewContext value={readerView}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        <FixedChrome>
          <ReaderHeader layout={settings.layout} />
        </FixedChrome>
        {showsTranslation && <FallbackNotice layout={settings.layout} />}
        <Column isFlexible ref={viewportRef} collapsable={false}>
          <ReaderText settings={settings} />
          <FollowButton />
          <WordTooltip showTajweed={settings.showTajweed} />
        </Column>
        <PlayerDock />
      </View>
      <ReaderSheets />
    </ReaderViewContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  dock: { backgroundColor: colors.surface },
}));
