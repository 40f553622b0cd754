import { createAccountStore } from './persistence';

// The form values of each unsent report, by lesson id.
const useReportDraftStore = createAccountStore('reportDrafts', { drafts: {} });

export function getReportDraft(lessonId) {
  return useReportDraftStore.getState().drafts[lessonId];
}

/** Undefined `values` remove the draft. */
export function setReportDraft(lessonId, values) {
  useReportDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [lessonId]: values } }));
}

export function useReportDraftCount() {
  return useReportDraftStore(({ drafts }) => Object.values(drafts).filter(Boolean).length);
}
