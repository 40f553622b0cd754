// The day's work has three streams: "new" (sabaq), "recent" (sabqi) and "older" (manzil).
import { getRunRange, groupConsecutiveVerses, listRuns, MAX_RUN_LENGTH } from './runs.js';
import { isKnown } from './scheduling.js';

const RECENT_DAY_COUNT = 7;
// Due verses with at most this many others between them are revised as one run.
const MAX_BRIDGED_VERSE_COUNT = 3;
// A day's older revision is limited to this share of the known verses: two juz out of thirty.
const OLDER_SHARE = 2 / 30;
const MIN_OLDER_VERSE_LIMIT = 30;

export const STREAM_NAMES = ['new', 'recent', 'older'];

function getStreamName(state, today) {
  if (!isKnown(state)) return 'new';
  if (state.learnedDay >= today && state.status === 'memorized') return 'new';
  return today - state.learnedDay <= RECENT_DAY_COUNT ? 'recent' : 'older';
}

function isDone({ status, reviewedDay }, today) {
  return status === 'memorized' && reviewedDay >= today;
}

/** `group` is consecutive. A short one, such as a short surah, is revised whole. */
function listDueSpans(group, today) {
  const dueStates = group.filter(({ status, dueDay }) => status === 'revision' || dueDay <= today);
  if (dueStates.length > 0 && group.length <= MAX_RUN_LENGTH) return [group];
  return groupConsecutiveVerses(dueStates, MAX_BRIDGED_VERSE_COUNT).map((span) =>
    group.slice(group.indexOf(span[0]), group.indexOf(span.at(-1)) + 1),
  );
}

function listDueRuns(states, today) {
  return groupConsecutiveVerses(states)
    .flatMap((group) => listDueSpans(group, today))
    .flatMap((span) => listRuns(span.filter((state) => !isDone(state, today))))
    .map((run) => ({
      run,
      dueDay: Math.min(...run.map(({ dueDay }) => dueDay)),
      isCorrected: run.some(({ isCorrected }) => isCorrected),
    }));
}

/** What the verse `states` of one segment can contribute to each stream. */
export function listStreamCandidates(states, today) {
  const [newStream, recent, older] = STREAM_NAMES.map((name) => {
    const streamStates = states.filter((state) => getStreamName(state, today) === name);
    const pendingStates = streamStates.filter((state) => !isDone(state, today));
    const doneRuns = listRuns(streamStates.filter((state) => isDone(state, today)));
    return { streamStates, pendingStates, doneRuns };
  });
  return {
    isLearning: states.some(({ status }) => status === 'learning'),
    unlearnedStates: newStream.pendingStates,
    recentRuns: listRuns(recent.pendingStates),
    dueRuns: listDueRuns(older.streamStates, today),
    doneRuns: { new: newStream.doneRuns, recent: recent.doneRuns, older: older.doneRuns },
  };
}

/** A segment outside the plan is revised like any other, but offers no new verses. */
export function omitNewCandidates(candidates) {
  return { ...candidates, unlearnedStates: [], doneRuns: { ...candidates.doneRuns, new: [] } };
}

/** Segments that the learner has begun come before the rest of the plan. */
function selectNewRuns(candidates, verseLimit) {
  const orderedCandidates = [
    ...candidates.filter(({ isLearning }) => isLearning),
    ...candidates.filter(({ isLearning }) => !isLearning),
  ];
  const runs = [];
  let remainingCount = verseLimit;
  for (const { unlearnedStates } of orderedCandidates) {
    if (remainingCount <= 0) break;
    runs.push(...listRuns(unlearnedStates.slice(0, remainingCount)));
    remainingCount -= unlearnedStates.length;
  }
  return runs;
}

/** Every corrected run, then the most overdue runs until `verseLimit` is reached. */
function selectOlderRuns(candidates, verseLimit) {
  const dueRuns = candidates
    .flatMap((candidate) => candidate.dueRuns)
    .sort(
      (first, second) => second.isCorrected - first.isCorrected || first.dueDay - second.dueDay,
    );
  const runs = [];
  let remainingCount = verseLimit;
  for (const { run, isCorrected } of dueRuns) {
    if (remainingCount <= 0 && !isCorrected) break;
    runs.push(run);
    remainingCount -= run.length;
  }
  return runs;
}

/** Maps each stream name to `{ pendingRanges, doneRanges }`. `candidates` are in plan order. */
export function selectStreams(candidates, { newVerseLimit, knownCount }) {
  const listDoneRuns = (name) => candidates.flatMap(({ doneRuns }) => doneRuns[name]);
  const olderVerseLimit = Math.max(MIN_OLDER_VERSE_LIMIT, Math.ceil(knownCount * OLDER_SHARE));
  const pendingRuns = {
    new: selectNewRuns(candidates, newVerseLimit),
    recent: candidates.flatMap(({ recentRuns }) => recentRuns),
    older: selectOlderRuns(candidates, olderVerseLimit - listDoneRuns('older').flat().length),
  };
  const createStream = (name) => ({
    pendingRanges: pendingRuns[name].map(getRunRange),
    doneRanges: listDoneRuns(name).map(getRunRange),
  });
  return Object.fromEntries(STREAM_NAMES.map((name) => [name, createStream(name)]));
}

/** The range that the learner is working on, or undefined when the day has no work. */
export function findCurrentRange(streams) {
  return STREAM_NAMES.map(
    (name) => streams[name].pendingRanges[0] ?? streams[name].doneRanges.at(-1),
  ).find(Boolean);
}
