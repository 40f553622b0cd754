import {
  calculateFinishDay,
  isSegmentPlanned,
  isSegmentSelected,
  listPlanSegments,
  listUnplannedSegments,
} from './plan.js';
import { formatSurahKey, listVerseStates } from './records.js';
import { isKnown } from './scheduling.js';
import { listStreamCandidates, omitNewCandidates, selectStreams } from './streams.js';

function summarizeSegment(source, segment) {
  const states = listVerseStates(source, segment);
  return {
    ...segment,
    verseCount: states.length,
    knownCount: states.filter(isKnown).length,
    revisionCount: states.filter(({ status }) => status === 'revision').length,
    learnedTodayCount: states.filter(({ learnedDay }) => learnedDay >= source.today).length,
    candidates: listStreamCandidates(states, source.today),
  };
}

function sumCounts(segments) {
  const sumCount = (name) => segments.reduce((sum, segment) => sum + segment[name], 0);
  return {
    verseCount: sumCount('verseCount'),
    knownCount: sumCount('knownCount'),
    revisionCount: sumCount('revisionCount'),
    learnedTodayCount: sumCount('learnedTodayCount'),
  };
}

function summarizePlan({ segments, unplannedSegments }, plan, today) {
  const { dailyTarget } = plan;
  const { verseCount, knownCount, learnedTodayCount } = sumCounts(segments);
  const remainingCount = verseCount - knownCount;
  const candidates = [
    ...segments.map((segment) => segment.candidates),
    ...unplannedSegments.map((segment) => omitNewCandidates(segment.candidates)),
  ];
  return {
    plan,
    segments,
    verseCount,
    knownCount,
    finishDay: calculateFinishDay({ remainingCount, learnedTodayCount, dailyTarget, today }),
    streams: selectStreams(candidates, {
      newVerseLimit: dailyTarget - learnedTodayCount,
      knownCount: knownCount + sumCounts(unplannedSegments).knownCount,
    }),
  };
}

/**
 * Returns `calculateProgress(partitions)`, which rereads only the surahs whose partition object has
 * changed since the previous call. See `listVerseStates` for the parameters.
 */
export function createProgressCalculator(plan, { learnerKey, correctedAtByVerseKey, today }) {
  const createEntry = (segment) => ({
    segment,
    partitionName: formatSurahKey(learnerKey, segment.surah),
  });
  const plannedEntries = listPlanSegments(plan).map(createEntry);
  const unplannedEntries = listUnplannedSegments(plan).map(createEntry);

  return function calculateProgress(partitions = {}) {
    const source = { learnerKey, partitions, correctedAtByVerseKey, today };
    function summarizeEntry(entry) {
      const records = partitions[entry.partitionName];
      if (!entry.summary || entry.records !== records) {
        Object.assign(entry, { records, summary: summarizeSegment(source, entry.segment) });
      }
      return entry.summary;
    }
    const segments = plannedEntries.map(summarizeEntry);
    const unplannedSegments = unplannedEntries
      .filter(({ partitionName }) => partitionName in partitions)
      .map(summarizeEntry);
    return summarizePlan({ segments, unplannedSegments }, plan, today);
  };
}

/** Groups the `segments` of a plan's progress by juz, in the plan's `direction`. */
export function groupSegmentsByJuz(segments, direction) {
  const juzOrder = direction === 'backward' ? -1 : 1;
  return [...new Set(segments.map(({ juz }) => juz))]
    .sort((first, second) => (first - second) * juzOrder)
    .map((juz) => {
      const juzSegments = segments.filter((segment) => segment.juz === juz);
      return { juz, segments: juzSegments, ...sumCounts(juzSegments) };
    });
}

/** Previews a plan that is not saved yet. `quranSegments` is the progress in the whole Quran. */
export function estimatePlan(quranSegments, { known, ...plan }, today) {
  const segments = quranSegments.filter((segment) => isSegmentPlanned(segment, plan));
  const { verseCount, learnedTodayCount } = sumCounts(segments);
  const remaining = sumCounts(segments.filter((segment) => !isSegmentSelected(segment, known)));
  const remainingCount = remaining.verseCount - remaining.knownCount;
  const { dailyTarget } = plan;
  const finishDay = calculateFinishDay({ remainingCount, learnedTodayCount, dailyTarget, today });
  return { verseCount, remainingCount, finishDay };
}
