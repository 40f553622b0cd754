import { createAccountStore } from './persistence';

// `listsByLearnerId` and `correctionsByLearnerId` have the homework and the corrections to practise
// that were last loaded, for use without a connection.
// `recordingDrafts` are uploads that the student has not sent yet, at most one per assignment.
export const useHomeworkStore = createAccountStore('homework', {
  listsByLearnerId: {},
  correctionsByLearnerId: {},
  recordingDrafts: [],
});

export function saveHomeworkList(learnerId, homework) {
  useHomeworkStore.setState(({ listsByLearnerId }) => ({
    listsByLearnerId: { ...listsByLearnerId, [learnerId]: homework },
  }));
}

export function savePracticeCorrections(learnerId, corrections) {
  useHomeworkStore.setState(({ correctionsByLearnerId }) => ({
    correctionsByLearnerId: { ...correctionsByLearnerId, [learnerId]: corrections },
  }));
}

export function selectRecordingDraft({ recordingDrafts }, assignmentId) {
  return recordingDrafts.find(({ assignment }) => assignment.id === assignmentId);
}

/** A null `draft` removes the assignment's draft, and leaves its file. */
export function setRecordingDraft(assignmentId, draft) {
  const { recordingDrafts } = useHomeworkStore.getState();
  const otherDrafts = recordingDrafts.filter(({ assignment }) => assignment.id !== assignmentId);
  useHomeworkStore.setState({ recordingDrafts: draft ? [...otherDrafts, draft] : otherDrafts });
}
