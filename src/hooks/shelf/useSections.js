import { findSectionIndex, splitIntoSections } from '@rehal/domain/shelf/articles';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useArticle } from './useArticle';

/** The open article's sections, of which one is displayed. Selecting one saves the position. */
export function useSections(tracker) {
  const sections = splitIntoSections(useArticle().blocks);
  const [sectionIndex, setSectionIndex] = useState(() =>
    findSectionIndex(sections, tracker.initialBlockIndex),
  );

  function selectSection(index) {
    setSectionIndex(index);
    tracker.saveBlockIndex(sections[index].blockIndex);
    AccessibilityInfo.announceForAccessibility(sections[index].title);
  }

  return { sections, sectionIndex, selectSection };
}
