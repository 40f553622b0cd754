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

  async function selectWord(word, wordView) {
    store.getState().showTooltip(word, await measureWord(wordView));
  }

  function openVerseActions(word) {
    store.getState().openSheet('actions', word.verseKey);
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
