// Writes to a learner's Hifz records. `source` is the result of `useHifzSource`.
import { listPriorKnowledgeChanges } from '@rehal/domain/hifz/priorKnowledge';
import {
  encodeVerseChanges,
  formatDayKey,
  formatPlanKey,
  formatSurahKey,
  isSurahComplete,
} from '@rehal/domain/hifz/records';
import {
  HIFZ_DAYS_COLLECTION,
  HIFZ_MILESTONES_COLLECTION,
  HIFZ_PLANS_COLLECTION,
  HIFZ_VERSES_COLLECTION,
} from '@rehal/domain/sync/collections/hifz';
import { saveValues, selectRecord, useRecordStore } from './records';
import { getServerNowMs } from './serverClock';

function hasValue({ name }, key) {
  return Boolean(selectRecord(useRecordStore.getState(), name, key)?.value);
}

/** Awards a milestone to each of `surahs` that is complete and has none. Returns those surahs. */
export function awardMilestones(source, surahs) {
  const partitions = useRecordStore.getState().collections[HIFZ_VERSES_COLLECTION.name];
  const getKey = (surah) => formatSurahKey(source.learnerKey, surah);
  const completedSurahs = [...new Set(surahs)]
    .filter((surah) => !hasValue(HIFZ_MILESTONES_COLLECTION, getKey(surah)))
    .filter((surah) => isSurahComplete({ ...source, partitions }, surah));
  if (completedSurahs.length > 0) {
    const milestone = { achievedAt: new Date(getServerNowMs()).toISOString() };
    const entries = completedSurahs.map((surah) => [getKey(surah), milestone]);
    saveValues(HIFZ_MILESTONES_COLLECTION.name, Object.fromEntries(entries));
  }
  return completedSurahs;
}

/** Each of `changes` is `{ surah, verse, state }`. Returns the surahs that earned a milestone. */
export function saveVerseChanges(source, changes) {
  if (changes.length === 0) return [];
  saveValues(HIFZ_VERSES_COLLECTION.name, encodeVerseChanges(source.learnerKey, changes));
  const surahs = changes.map(({ surah }) => surah);
  return awardMilestones(source, surahs);
}

export function recordPracticeDay({ learnerKey, today }) {
  const key = formatDayKey(learnerKey, today);
  if (!hasValue(HIFZ_DAYS_COLLECTION, key)) saveValues(HIFZ_DAYS_COLLECTION.name, { [key]: true });
}

export function savePlan(source, { known, ...plan }) {
  saveVerseChanges(source, listPriorKnowledgeChanges(source, known));
  return saveValues(HIFZ_PLANS_COLLECTION.name, { [formatPlanKey(source.learnerKey)]: plan });
}
