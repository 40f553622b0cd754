import { createContext, createRef, useContext } from 'react';
import { useStore } from 'zustand';
import { createReaderViewStore } from '../../store/readerView';

export const ReaderViewContext = createContext(null);

function measureView(view) {
  return new Promise((resolve) => {
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
  });
}

/** Returns the value of ReaderViewContext. Attach `viewportRef` to the view that holds the text. */
export function createReaderView(verseKey) {
  const store = createReaderViewStore(verseKey);
  const viewportRef = createRef();

  /** Resolves to the word's frame relative to the viewport, with the viewport's size. */
  async function measureWord(wordView) {
    const [word, viewport] = await Promise.all([wordView, viewportRef.current].map(measureView));
    return { ...word, x: word.x - viewport.x, y: word.y - viewport.y, viewport };
  }

  /** `innerFrame` locates the word within a view that holds more than the word. */
  async function selectWord(word, view, innerFrame = { x: 0, y: 0 }) {
    const frame = await measureWord(view);
    const position = { x: frame.x + innerFrame.x, y: frame.y + innerFrame.y };
    store.getState().showTooltip(word, { ...frame, ...innerFrame, ...position });
  }

  function openVerseActions({ verseKey }) {
    store.getState().openSheet('actions', verseKey);
  }

  return { store, viewportRef, measureWord, selectWord, openVerseActions };
}

export function useReaderView(selector) {
  return useStore(useContext(ReaderViewContext).store, selector);
}

/** Returns the store's functions, without subscribing to its state. */
export function useReaderViewActions() {
  return useContext(ReaderViewContext).store.getInitialState();
}
