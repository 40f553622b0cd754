import { useCallback, useState } from 'react';

function getNextSelection(selection, verse) {
  const isSingleVerse = selection && selection.firstVerse === selection.lastVerse;
  if (!isSingleVerse) return { firstVerse: verse, lastVerse: verse };
  if (selection.firstVerse === verse) return null;
  return {
    firstVerse: Math.min(selection.firstVerse, verse),
    lastVerse: Math.max(selection.firstVerse, verse),
  };
}

/** One press selects a verse, a second extends the selection to a range, and a third starts again. */
export function useVerseSelection() {
  const [selection, setSelection] = useState(null);
  const selectVerse = useCallback(
    (verse) => setSelection((current) => getNextSelection(current, verse)),
    [],
  );
  return { selection, selectVerse, setSelection };
}
