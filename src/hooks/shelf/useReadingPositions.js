import { FINISHED_POSITION, resolveBlockIndex } from '@rehal/domain/shelf/progress';
import { ARTICLE_POSITIONS_COLLECTION } from '@rehal/domain/sync/collections/articlePositions';
import { useRef, useState } from 'react';
import { saveValues, selectRecord, useRecordStore } from '../../store/records';
import { useCollectionRecords, useRecordValue } from '../useRecords';

const COLLECTION_NAME = ARTICLE_POSITIONS_COLLECTION.name;

export function usePositionRecords() {
  return useCollectionRecords(COLLECTION_NAME);
}

/** Returns null for an article that was never opened. */
export function useReadingPosition(articleId) {
  return useRecordValue(COLLECTION_NAME, articleId);
}

function getStoredPosition(articleId) {
  return selectRecord(useRecordStore.getState(), COLLECTION_NAME, articleId)?.value;
}

/**
 * Tracks one visit to `article`, which opens at `requestedBlockIndex` or else at the stored
 * position. It does not subscribe to the position, so saving one does not re-render the article.
 */
export function usePositionTracker(article, requestedBlockIndex) {
  const [initialBlockIndex] = useState(() =>
    resolveBlockIndex(article, requestedBlockIndex ?? getStoredPosition(article.id)?.blockIndex),
  );
  // Scrolling back after the end must not turn a finished article into a half-read one.
  const hasReachedEnd = useRef(false);

  function saveBlockIndex(blockIndex) {
    if (hasReachedEnd.current) return;
    const isFinished = getStoredPosition(article.id)?.isFinished ?? false;
    saveValues(COLLECTION_NAME, { [article.id]: { blockIndex, isFinished } });
  }

  function markFinished() {
    if (hasReachedEnd.current) return;
    hasReachedEnd.current = true;
    saveValues(COLLECTION_NAME, { [article.id]: FINISHED_POSITION });
  }

  return { initialBlockIndex, saveBlockIndex, markFinished };
}
