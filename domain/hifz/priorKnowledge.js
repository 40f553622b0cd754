import { listSelectedSegments } from './plan.js';
import { listVerseStates } from './records.js';
import { listRuns } from './runs.js';
import { createPriorState, isKnown, PRIOR_ROTATION_DAYS } from './scheduling.js';

const MIN_DAILY_VERSE_COUNT = 15;

/**
 * Returns the changes that mark `selection` as already known. The first revisions are spread over
 * one rotation, in whole runs. A verse that is known already keeps its history.
 */
export function listPriorKnowledgeChanges(source, selection) {
  const runs = listSelectedSegments(selection).flatMap((segment) =>
    listRuns(listVerseStates(source, segment).filter((state) => !isKnown(state))),
  );
  const dailyVerseCount = Math.max(MIN_DAILY_VERSE_COUNT, runs.flat().length / PRIOR_ROTATION_DAYS);
  const changes = [];
  for (const run of runs) {
    const state = createPriorState(source.today + Math.floor(changes.length / dailyVerseCount));
    changes.push(...run.map(({ surah, verse }) => ({ surah, verse, state })));
  }
  return changes;
}
