import { createAccountStore } from './persistence';

// `listsByLearnerId` has the last homework list that was loaded, for use without a connection.
// `recordingDrafts` are uploads that the student has not sent yet, at most one per assignment.
export const useHomeworkStore = createAccountStore('homework', {
  listsByLearnerId: {},
  recordingDrafts: [],
});

export function saveHomeworkList(learnerId, homework) {
  useHomeworkStore.setState(({ listsByLearnerId }) => ({
    listsByLearnerId: { ...listsByLearnerId, [learnerId]: homework },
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
