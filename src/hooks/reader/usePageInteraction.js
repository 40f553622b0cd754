import { findItemAtPoint, findWordItem } from '@rehal/domain/pageLayout';
import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ReaderViewContext } from './useReaderView';

// In points. The Pressable covers the page, so a vertical swipe never leaves it and ends as a press.
const MAX_TAP_DISTANCE = 10;

/**
 * A printed word has no view of its own. `pressableProps`, for the Pressable that holds the lines,
 * find the item under a touch in `layout`. `getAccessibilityProps(line)` give a screen reader one
 * action for each word of the line, and one for each of its verses.
 */
export function usePageInteraction(layout) {
  const { t } = useTranslation('reader');
  const { selectWord, openVerseActions } = useContext(ReaderViewContext);
  const viewRef = useRef(null);
  const touchStartYRef = useRef(null);
  const verseActionsLabel = t('word.verseActions');

  function selectItem({ kind, word, frame }) {
    if (kind === 'word') selectWord(word, viewRef.current, frame);
    else openVerseActions(word);
  }

  // `locationX` is relative to whichever descendant was touched, so the page position is used.
  function handleTouch({ nativeEvent: { pageX, pageY } }, onItem) {
    viewRef.current.measure((x, y, width, height, viewPageX, viewPageY) => {
      const item = findItemAtPoint(layout, { x: pageX - viewPageX, y: pageY - viewPageY });
      if (item) onItem(item);
    });
  }

  function handlePressIn({ nativeEvent }) {
    touchStartYRef.current = nativeEvent.pageY;
  }

  function handlePress(event) {
    const isSwipe = Math.abs(event.nativeEvent.pageY - touchStartYRef.current) > MAX_TAP_DISTANCE;
    if (!isSwipe) handleTouch(event, selectItem);
  }

  // An action is named by a word key or a verse key.
  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const item = findWordItem(layout, actionName);
    if (item) selectItem(item);
    else openVerseActions({ verseKey: actionName });
  }

  function getAccessibilityProps({ items }) {
    const wordActions = items
      .filter(({ kind }) => kind === 'word')
      .map(({ word, text }) => ({ name: word.wordKey, label: text }));
    const verseActions = [...new Set(items.map(({ word }) => word.verseKey))].map((verseKey) => ({
      name: verseKey,
      label: `${verseActionsLabel}, ${verseKey}`,
    }));
    return {
      accessible: true,
      accessibilityLanguage: 'ar',
      accessibilityActions: [...verseActions, ...wordActions],
      onAccessibilityAction: handleAccessibilityAction,
    };
  }

  const pressableProps = {
    ref: viewRef,
    accessible: false,
    tabIndex: -1,
    onPressIn: handlePressIn,
    onPress: handlePress,
    onLongPress: (event) => handleTouch(event, ({ word }) => openVerseActions(word)),
  };
  return { pressableProps, getAccessibilityProps };
}
