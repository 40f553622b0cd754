import { findWordItem, listVerseBands } from '@rehal/domain/pageLayout';
import { useContext, useRef } from 'react';
import { View } from 'react-native';
import { useReaderView } from '../../../hooks/reader/useReaderView';
import {
  useWordFollowing,
  WordScrollerContext,
} from '../../../hooks/reader/useRecitationFollowing';
import { usePlayerStore } from '../../../store/player';
import { createStyleHook, RADIUS } from '../../../theme';

function getPlacement({ x, y, width, height }) {
  return { left: x, top: y, width, height };
}

/** `highlight` is "active" for the recited word, and "verse" for one line's part of its verse. */
function RecitationFill({ item: { word, frame }, highlight }) {
  const styles = useStyles();
  const viewRef = useRef(null);
  useWordFollowing(viewRef, word, highlight);
  return (
    <View
      ref={viewRef}
      testID={`${highlight}-fill-${word.wordKey}`}
      style={[styles[highlight], getPlacement(frame)]}
    />
  );
}

function RecitedVerse({ layout }) {
  const verseKey = usePlayerStore((player) => player.verseKey);
  if (verseKey === null) return null;
  return listVerseBands(layout, verseKey).map((band) => (
    <RecitationFill key={band.word.wordKey} item={band} highlight="verse" />
  ));
}

function RecitedWord({ layout }) {
  const wordKey = usePlayerStore((player) => player.wordKey);
  const item = wordKey && findWordItem(layout, wordKey);
  return item && <RecitationFill key={wordKey} item={item} highlight="active" />;
}

function SelectedWord({ layout }) {
  const styles = useStyles();
  const wordKey = useReaderView((view) => view.tooltip?.word.wordKey);
  const item = wordKey && findWordItem(layout, wordKey);
  return item && <View testID="selected-fill" style={[styles.active, getPlacement(item.frame)]} />;
}

/** An invisible view that scrolls a page taller than the screen to the verse's first word. */
function OpeningWord({ layout, verseKey }) {
  const styles = useStyles();
  const revealWord = useContext(WordScrollerContext);
  const viewRef = useRef(null);
  const [band] = listVerseBands(layout, verseKey);
  if (!band) return null;
  return (
    <View
      ref={viewRef}
      onLayout={() => revealWord(viewRef.current, { isOpening: true })}
      style={[styles.anchor, getPlacement(band.frame)]}
    />
  );
}

/** The fills behind a printed page's text. Moving one renders no text. */
export function PageHighlights({ layout, openingVerseKey }) {
  return (
    <>
      <OpeningWord layout={layout} verseKey={openingVerseKey} />
      <RecitedVerse layout={layout} />
      <RecitedWord layout={layout} />
      <SelectedWord layout={layout} />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  anchor: { position: 'absolute' },
  verse: { position: 'absolute', backgroundColor: colors.subtleFill },
  active: {
    position: 'absolute',
    borderRadius: RADIUS.small,
    backgroundColor: colors.highlightFill,
  },
}));
