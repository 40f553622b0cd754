// Every hook here reads the records of the selected learner.
import { getDayNumber, summarizePracticeDays } from '@rehal/domain/hifz/days';
import { createProgressCalculator } from '@rehal/domain/hifz/progress';
import { formatPlanKey, getKeySuffix, getLearnerKey } from '@rehal/domain/hifz/records';
import {
  HIFZ_DAYS_COLLECTION,
  HIFZ_MILESTONES_COLLECTION,
  HIFZ_PLANS_COLLECTION,
  HIFZ_VERSES_COLLECTION,
} from '@rehal/domain/sync/collections/hifz';
import { getEpochMs, MINUTE_MS } from '@rehal/domain/time';
import { useMemo } from 'react';
import { useRecordStore } from '../../store/records';
import { useSelectedLearner } from '../lessons/useSelectedLearner';
import { useFormatters } from '../useFormatters';
import { useServerNow } from '../useNow';
import { usePartitionRecords, useRecordValue } from '../useRecords';
import { useUser } from '../useSession';
import { useHifzFeedback } from './useHifzFeedback';

function useLearnerKey() {
  return getLearnerKey(useSelectedLearner().learnerId, useUser()?.id ?? null);
}

function useCurrentDayNumber() {
  const { viewerTz } = useFormatters();
  const nowMs = useServerNow(MINUTE_MS);
  return useMemo(() => getDayNumber(nowMs, viewerTz), [nowMs, viewerTz]);
}

/** The `source` parameter of the rules in domain/hifz and of the writes in store/hifz.js. */
export function useHifzSource() {
  const learnerKey = useLearnerKey();
  const partitions = useRecordStore((state) => state.collections[HIFZ_VERSES_COLLECTION.name]);
  const { correctedAtByVerseKey } = useHifzFeedback();
  const today = useCurrentDayNumber();
  return useMemo(
    () => ({ learnerKey, partitions, correctedAtByVerseKey, today }),
    [learnerKey, partitions, correctedAtByVerseKey, today],
  );
}

/** Returns null before a plan is made. */
export function useHifzPlan() {
  return useRecordValue(HIFZ_PLANS_COLLECTION.name, formatPlanKey(useLearnerKey()));
}

export function useHifzProgress(plan) {
  const { learnerKey, partitions, correctedAtByVerseKey, today } = useHifzSource();
  const calculateProgress = useMemo(
    () => createProgressCalculator(plan, { learnerKey, correctedAtByVerseKey, today }),
    [plan, learnerKey, correctedAtByVerseKey, today],
  );
  return useMemo(() => calculateProgress(partitions), [calculateProgress, partitions]);
}

/** Returns `{ surah, achievedAt }` for each milestone, newest first. */
export function useMilestones() {
  const records = usePartitionRecords(HIFZ_MILESTONES_COLLECTION.name, useLearnerKey());
  return useMemo(
    () =>
      records
        .map(({ key, value }) => ({ surah: Number(getKeySuffix(key)), ...value }))
        .sort(
          (first, second) =>
            getEpochMs(second.achievedAt) - getEpochMs(first.achievedAt) ||
            first.surah - second.surah,
        ),
    [records],
  );
}

export function usePracticeDays() {
  const records = usePartitionRecords(HIFZ_DAYS_COLLECTION.name, useLearnerKey());
  const today = useCurrentDayNumber();
  return useMemo(
    () => summarizePracticeDays(new Set(records.map(({ key }) => getKeySuffix(key))), today),
    [records, today],
  );
}
