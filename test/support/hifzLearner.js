import { DEFAULT_PLAN } from '@rehal/domain/hifz/plan';
import { listPriorKnowledgeChanges } from '@rehal/domain/hifz/priorKnowledge';
import { createProgressCalculator } from '@rehal/domain/hifz/progress';
import { encodeVerseChanges, formatSurahKey, listVerseStates } from '@rehal/domain/hifz/records';
import { applyGrade, applyStatus } from '@rehal/domain/hifz/scheduling';
import { DAY_MS } from '@rehal/domain/time';
import { listVerseKeys, parseVerseKey } from '@rehal/domain/verseKeys';

// 1 January 2027.
export const FIRST_DAY = 20_819;

/** `rangeText` is "114:1" or "114:1-114:6". */
export function parseRange(rangeText) {
  const [firstVerseKey, lastVerseKey = firstVerseKey] = rangeText.split('-');
  return { firstVerseKey, lastVerseKey };
}

/** A learner's records in memory. Change `source.today` to advance the time. */
export function createHifzLearner(planFields) {
  const plan = { ...DEFAULT_PLAN, ...planFields };
  const source = {
    learnerKey: 'self',
    partitions: {},
    correctedAtByVerseKey: {},
    today: FIRST_DAY,
  };

  function saveChanges(changes) {
    for (const change of changes) {
      const [[key, value]] = Object.entries(encodeVerseChanges('self', [change]));
      const name = formatSurahKey('self', change.surah);
      const record = { value, updatedAt: source.today * DAY_MS };
      source.partitions[name] = { ...source.partitions[name], [key]: record };
    }
  }

  function getState(verseKey) {
    const { surah, verse } = parseVerseKey(verseKey);
    return listVerseStates(source, { surah, firstVerse: verse, lastVerse: verse })[0];
  }

  function updateRange(rangeText, applyChange, value) {
    const states = listVerseKeys(parseRange(rangeText)).map(getState);
    saveChanges(
      states.map((state) => ({ ...state, state: applyChange(state, value, source.today) })),
    );
  }

  const getProgress = () => createProgressCalculator(plan, source)(source.partitions);
  return {
    plan,
    source,
    getState,
    getProgress,
    gradeRange: (rangeText, grade = 'good') => updateRange(rangeText, applyGrade, grade),
    setStatus: (rangeText, status) => updateRange(rangeText, applyStatus, status),
    markKnown: (selection) =>
      saveChanges(listPriorKnowledgeChanges(source, { juzNumbers: [], surahs: [], ...selection })),
    listPendingRanges: (streamName) =>
      getProgress().streams[streamName].pendingRanges.map(
        ({ firstVerseKey, lastVerseKey }) => `${firstVerseKey}-${lastVerseKey}`,
      ),
  };
}
