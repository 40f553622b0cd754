import { useState } from 'react';
import { usePassagePlayer } from './usePassagePlayer';

/** The value in an item such as "letter:qaf", or null when the item is of another `kind`. */
export function getSelectedValue({ item }, kind) {
  const [itemKind, value] = item?.split(':') ?? [];
  return itemKind === kind ? value : null;
}

/**
 * The `selection` that study material takes: `{ item, selectItem(item, passage) }`. Here selecting
 * also plays the item's passage. TeachingBoard passes a selection of its own, shared over the call,
 * which adds an `itemRef` for the selected view.
 */
export function useStudySelection() {
  const [item, setItem] = useState(null);
  const { playPassage } = usePassagePlayer();

  function selectItem(nextItem, passage) {
    setItem(nextItem);
    if (passage) playPassage(passage);
  }

  return { item, selectItem };
}
